import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {Segments} from './Segments';
import {space} from './theme';

/** Segments with a label above and a hint below, to match a filled field. */
export function ChoiceField<Value>({
  hint,
  ...segments
}: ComponentProps<typeof Segments<Value>> & {hint?: string}): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="small" color="muted">
        {segments.label}
      </AppText>
      <Segments {...segments} />
      {hint ? (
        <AppText variant="small" color="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({field: {gap: space.xs}});
