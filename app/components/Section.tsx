import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {space, themed} from './theme';

interface Props {
  title?: string;
  /** Small print at the foot. */
  note?: string;
  children?: ReactNode;
}

/** One part of a report or of a calculation, under a rule. */
export function Section({title, note, children}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      ) : null}
      {children}
      {note ? (
        <AppText variant="small" color="muted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    section: {
      gap: 12,
      marginTop: space.sm,
      paddingTop: space.md,
      borderTopWidth: 1,
      borderColor: colors.line,
    },
  }),
);
