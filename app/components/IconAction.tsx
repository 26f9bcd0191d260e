import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {Icon, type IconName} from './Icon';
import {TOUCH_SIZE} from './theme';

interface Props {
  icon: IconName;
  /** Says what a tap does now, so a toggle changes its label. */
  label: string;
  onPress: () => void;
  active?: boolean;
}

/** An action shown as an icon alone, as at the right of the header. */
export function IconAction({
  icon,
  label,
  onPress,
  active,
}: Props): ReactElement {
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      onPress={onPress}
      style={styles.target}>
      <Icon name={icon} color={active ? 'accent' : 'text'} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
