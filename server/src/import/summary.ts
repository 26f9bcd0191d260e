import {showMonth} from './dataMonth';

export interface Imported {
  month: string;
  stores: number;
  dongs: number;
  /** Dongs left as they were, being held for a later month. */
  newerDongs: number;
  repeated: number;
  unplaced: number;
}

export type Outcome = {name: string} & (
  {imported: Imported} | {refusal: string}
);

export const showCount = (count: number, noun: string): string =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

const storesInDongs = (stores: number, dongs: number): string =>
  `${showCount(stores, 'store')} in ${showCount(dongs, 'dong')}`;

export function describeOutcome(outcome: Outcome): string {
  if ('refusal' in outcome) {
    return `${outcome.name} ${outcome.refusal}`;
  }
  const {month, stores, dongs, newerDongs, repeated, unplaced} =
    outcome.imported;
  return [
    `${outcome.name}: ${storesInDongs(stores, dongs)}, data month ${showMonth(month)}`,
    repeated && `${showCount(repeated, 'repeated store id')} counted once`,
    unplaced && `${showCount(unplaced, 'row')} with no dong left out`,
    newerDongs && `${showCount(newerDongs, 'dong')} kept at a later month`,
  ]
    .filter(Boolean)
    .join('; ');
}

export function describeTotal(outcomes: Outcome[]): string {
  const files = outcomes.flatMap(outcome =>
    'imported' in outcome ? [outcome.imported] : [],
  );
  const sum = (field: 'stores' | 'dongs'): number =>
    files.reduce((total, file) => total + file[field], 0);
  return `Imported ${files.length} of ${showCount(outcomes.length, 'file')}: ${storesInDongs(sum('stores'), sum('dongs'))}`;
}
