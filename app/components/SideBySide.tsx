import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ComparisonTable} from '../services/comparisonTables';
import {AppText} from './AppText';
import {Bar} from './Bar';
import {FigureRow} from './FigureRow';
import {Section} from './Section';
import {space, useTextWidth} from './theme';

const LEAST_COLUMN_WIDTH = 90;

interface Props {
  table: ComparisonTable;
  /** The areas' names, one a column. */
  names: string[];
}

/** A column for each area, or a line for each where columns would not fit. */
export function SideBySide({table, names}: Props): ReactElement {
  const stacked = useTextWidth() / names.length < LEAST_COLUMN_WIDTH;
  return (
    <Section title={table.title} note={table.hint}>
      {!stacked && (
        <View aria-hidden style={styles.columns}>
          {names.map((name, column) => (
            <AppText
              key={column}
              variant="smallStrong"
              color="accent"
              style={styles.cell}>
              {name}
            </AppText>
          ))}
        </View>
      )}
      {table.rows.map(({name: measure, cells}, row) => {
        const most = Math.max(...cells.map(cell => cell.size ?? 0)) || 1;
        return (
          <View key={row} style={styles.row}>
            {measure ? (
              <AppText
                variant={stacked ? 'strong' : 'small'}
                color={stacked ? 'text' : 'muted'}>
                {measure}
              </AppText>
            ) : null}
            <View style={stacked ? styles.row : styles.columns}>
              {cells.map(({text, size}, column) => {
                const name = names[column] ?? '';
                const bar = size !== undefined && (
                  <Bar fraction={size / most} color="indigo" />
                );
                return stacked ? (
                  <FigureRow key={column} name={name} figure={text}>
                    {bar}
                  </FigureRow>
                ) : (
                  <View
                    key={column}
                    accessible
                    aria-label={`${name}, ${measure ?? table.title}: ${text}`}
                    style={styles.cell}>
                    <AppText variant="strong">{text}</AppText>
                    {bar}
                  </View>
                );
              })}
            </View>
          </View>
        );
      })}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {gap: space.xs},
  columns: {flexDirection: 'row', gap: 12},
  cell: {flex: 1},
});
