import type {ReactElement} from 'react';
import Svg, {Rect} from 'react-native-svg';
import {useColors, type Colors} from './theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  height?: number;
  color?: keyof Colors;
}

/** Its figure is always written beside it, so screen readers pass over it. */
export function Bar({
  fraction,
  height = 6,
  color = 'softIndigo',
}: Props): ReactElement {
  const colors = useColors();
  const shape = {height, rx: height / 2};
  return (
    <Svg width="100%" height={height} aria-hidden>
      <Rect {...shape} width="100%" fill={colors.fill} />
      <Rect {...shape} width={`${100 * fraction}%`} fill={colors[color]} />
    </Svg>
  );
}
