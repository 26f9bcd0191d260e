import MaterialDesignIcons, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';
import {useColors, type Colors} from './theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** Decoration only: screen readers pass over it. */
export function Icon({name, size = 24, color = 'muted'}: Props): ReactElement {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      aria-hidden
    />
  );
}
