import {compareNames} from '../order';
import type {MarketSnapshot} from './records';

export const MAX_COMPARED = 4;
const DIFFERING_TYPES = 8;
const DIFFERING_MIN_STORES = 10;

export interface ComparedRow {
  code: string;
  name: string;
  /** One for each snapshot, in their order. */
  counts: number[];
}

export interface Comparison {
  sectors: ComparedRow[];
  differingTypes: ComparedRow[];
}

function alignRows(
  lists: {code: string; name: string; count: number}[][],
): ComparedRow[] {
  const rows = new Map<string, ComparedRow>();
  lists.forEach((list, column) => {
    for (const {code, name, count} of list) {
      const row = rows.get(code) ?? {code, name, counts: lists.map(() => 0)};
      row.counts[column] = count;
      rows.set(code, row);
    }
  });
  return [...rows.values()];
}

function largestFirst(
  rows: ComparedRow[],
  measure: (row: ComparedRow) => number,
): ComparedRow[] {
  return rows.sort(
    (a, b) => measure(b) - measure(a) || compareNames(a.name, b.name),
  );
}

/** Sectors by size, and the types whose shares lie furthest apart. */
export function compareSnapshots(snapshots: MarketSnapshot[]): Comparison {
  // A dong without stores has no shares to differ from.
  const shares = ({counts}: ComparedRow): number[] =>
    snapshots.flatMap(({totalStores}, column) =>
      totalStores > 0 ? [(counts[column] ?? 0) / totalStores] : [],
    );
  const spread = (row: ComparedRow): number =>
    Math.max(...shares(row)) - Math.min(...shares(row));
  const types = alignRows(
    snapshots.map(({subCategories}) =>
      subCategories.map(({subCode, subName, count}) => ({
        code: subCode,
        name: subName,
        count,
      })),
    ),
  ).filter(
    row => Math.max(...row.counts) >= DIFFERING_MIN_STORES && spread(row) > 0,
  );
  return {
    sectors: largestFirst(
      alignRows(snapshots.map(snapshot => snapshot.sectors)),
      row => row.counts.reduce((sum, count) => sum + count),
    ),
    differingTypes: largestFirst(types, spread).slice(0, DIFFERING_TYPES),
  };
}

export const monthsDiffer = (snapshots: MarketSnapshot[]): boolean =>
  new Set(snapshots.map(snapshot => snapshot.dataDate)).size > 1;
