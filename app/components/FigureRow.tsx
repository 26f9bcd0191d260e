import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {space} from './theme';

interface Props {
  name: string;
  figure: string;
  strong?: boolean;
  /** A bar under the text. */
  children?: ReactNode;
}

/** A name and its figure, which drops to a line of its own when it must. */
export function FigureRow({
  name,
  figure,
  strong,
  children,
}: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant={strong ? 'strong' : 'body'} style={styles.part}>
          {name}
        </AppText>
        <AppText
          variant={strong ? 'strong' : 'body'}
          color={strong ? 'accent' : 'muted'}
          style={styles.part}>
          {figure}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.xs},
  text: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  part: {flexShrink: 1},
});
