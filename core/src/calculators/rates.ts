import {BUNDLED_RATES} from './bundledRates';
import type {RatesConfig} from './ratesConfig';

/** The set of that year, else the nearest; of two as near, the earlier. */
export function nearestRates(sets: RatesConfig[], year: number): RatesConfig {
  const distance = (set: RatesConfig): number =>
    Math.abs(set.year - year + 0.25);
  return sets.reduce((best, set) =>
    distance(set) < distance(best) ? set : best,
  );
}

export function ratesFor(year: number): RatesConfig {
  return nearestRates(BUNDLED_RATES, year);
}

/** Puts a set in its year's place, unless the one there was checked later. */
export function withRates(
  sets: RatesConfig[],
  offered: RatesConfig,
): RatesConfig[] {
  const held = sets.find(set => set.year === offered.year);
  return held && held.checkedOn > offered.checkedOn
    ? sets
    : [...sets.filter(set => set !== held), offered];
}

/** Whether two sets give the same amounts, whenever each was checked. */
export function sameFigures(a: RatesConfig, b: RatesConfig): boolean {
  const figures = (set: RatesConfig): string =>
    JSON.stringify({...a, ...set, checkedOn: '', provisional: []});
  return figures(a) === figures(b);
}
