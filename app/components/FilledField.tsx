import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {space, themed, useLargeText} from './theme';

interface Props {
  label: string;
  icon: IconName;
  focused?: boolean;
  error?: string;
  /** Shown below while there is no error. */
  hint?: string;
  /** The text input or dropdown button, which fills the rest of the row. */
  children: ReactNode;
}

export function FilledField({
  label,
  icon,
  focused,
  error,
  hint,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const largeText = useLargeText();
  return (
    <View style={styles.field}>
      <AppText variant="small" color="muted">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          !!error && styles.wrong,
        ]}>
        {!largeText && <Icon name={icon} size={22} />}
        {children}
      </View>
      {error ? (
        <AppText variant="small" color="error" role="alert">
          {error}
        </AppText>
      ) : hint ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    field: {gap: space.xs},
    box: {
      minHeight: 52,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingLeft: space.md,
      borderWidth: 1.5,
      borderRadius: space.xs,
      borderColor: colors.fill,
      backgroundColor: colors.fill,
    },
    focused: {borderColor: colors.accent},
    wrong: {borderColor: colors.error},
  }),
);
