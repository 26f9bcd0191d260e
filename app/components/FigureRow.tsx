import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {space} from './theme';

const TONES = {
  plain: {name: {}, figure: {color: 'muted'}},
  strong: {
    name: {variant: 'strong'},
    figure: {variant: 'strong', color: 'accent'},
  },
  title: {name: {variant: 'strong'}, figure: {color: 'muted'}},
  amount: {name: {}, figure: {variant: 'strong'}},
  /** A part of the amount on a later row. */
  part: {name: {color: 'muted'}, figure: {}},
} as const;

interface Props {
  name: string;
  figure: string;
  tone?: keyof typeof TONES;
  testID?: string;
  /** A bar or a note under the text. */
  children?: ReactNode;
}

/** A name and its figure, which drops to a line of its own when it must. */
export function FigureRow({
  name,
  figure,
  tone = 'plain',
  testID,
  children,
}: Props): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText {...TONES[tone].name} style={styles.name}>
          {name}
        </AppText>
        <AppText {...TONES[tone].figure} testID={testID} style={styles.figure}>
          {figure}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.xs},
  text: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  name: {flexShrink: 1},
  figure: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});
