import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {space, themed, TOUCH_SIZE} from './theme';

interface Props {
  label: string;
  onPress: () => void;
  /** `primary` ends a form; a screen has one at most. */
  kind?: 'primary' | 'secondary' | 'text';
  icon?: IconName;
  disabled?: boolean;
}

/** Built on Paper's ripple, as its Button cuts a long label off. */
export function ActionButton({
  label,
  onPress,
  kind = 'primary',
  icon,
  disabled = false,
}: Props): ReactElement {
  const styles = useStyles();
  const enabledColor = kind === 'primary' ? 'onSolid' : 'accent';
  const color = disabled ? 'muted' : enabledColor;
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      borderless
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[kind], disabled && styles.disabled]}>
      <View style={styles.content}>
        {icon && <Icon name={icon} color={color} />}
        <AppText
          variant={kind === 'primary' ? 'heading' : 'strong'}
          color={color}
          style={styles.label}>
          {label}
        </AppText>
      </View>
    </TouchableRipple>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    button: {
      minHeight: TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: space.md,
      paddingVertical: space.sm,
      borderRadius: space.xs,
    },
    primary: {minHeight: 55, backgroundColor: colors.indigo},
    secondary: {backgroundColor: colors.fill},
    text: {paddingHorizontal: space.sm},
    disabled: {backgroundColor: colors.line},
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.sm,
    },
    label: {flexShrink: 1, textAlign: 'center'},
  }),
);
