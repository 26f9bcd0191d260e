import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {AppText} from './AppText';
import {space, themed, TOUCH_SIZE} from './theme';

interface Props<Value> {
  /** The group's name for screen readers. */
  label: string;
  options: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice of a few. It wraps where Paper's segments would cut text off. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  // Over three make two even rows, so that no option is left alone on the second.
  const evenRows = options.length > 3 && {
    minWidth: `${90 / Math.ceil(options.length / 2)}%` as const,
  };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <TouchableRipple
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            borderless
            onPress={() => onChange(option.value)}
            style={[styles.segment, evenRows, chosen && styles.chosen]}>
            <AppText
              variant="strong"
              color={chosen ? 'onSolid' : 'muted'}
              style={styles.label}>
              {option.label}
            </AppText>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = themed(colors =>
  StyleSheet.create({
    group: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
    segment: {
      flexGrow: 1,
      minWidth: TOUCH_SIZE,
      maxWidth: '100%',
      minHeight: TOUCH_SIZE,
      justifyContent: 'center',
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
      borderRadius: space.xs,
      backgroundColor: colors.fill,
    },
    chosen: {backgroundColor: colors.indigo},
    label: {textAlign: 'center'},
  }),
);
