import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {space, themed} from './theme';

/** A titled group of WorkingLines. */
export function Working({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View>
      {title ? (
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

interface LineProps {
  label: string;
  value: string;
  /** How the value came about. */
  note?: string;
  /** A part of the sum on a later line. */
  minor?: boolean;
  testID?: string;
}

export const WorkingLine = memo(function Line({
  label,
  value,
  note,
  minor,
  testID,
}: LineProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={minor ? styles.minor : styles.line}>
      <View style={styles.pair}>
        <AppText color={minor ? 'muted' : 'text'} style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant={minor ? 'body' : 'strong'}
          testID={testID}
          style={styles.value}>
          {value}
        </AppText>
      </View>
      {note ? (
        <AppText variant="small" color="muted">
          {note}
        </AppText>
      ) : null}
    </View>
  );
});

const useStyles = themed(colors =>
  StyleSheet.create({
    title: {paddingVertical: space.xs},
    line: {
      paddingVertical: space.sm,
      borderBottomWidth: 1,
      borderColor: colors.line,
    },
    minor: {paddingVertical: 2},
    pair: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
    label: {flexShrink: 1},
    value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
  }),
);
