import {compareNames} from '../order';
import {expectedCount, type DistrictContext} from './district';
import {
  RARE_MAX_STORES,
  type MarketSnapshot,
  type SubCategory,
} from './records';

/** `expected` is known only with district context. */
export type RareType = SubCategory & {expected?: number};

const WELL_UNDER = {expected: 5, times: 3};

/** Types with one or two stores: by sector name, then count, then name. */
export function rareTypes(
  snapshot: MarketSnapshot,
  context: DistrictContext | null = null,
): RareType[] {
  return snapshot.subCategories
    .filter(({count}) => count > 0 && count <= RARE_MAX_STORES)
    .map(type =>
      context
        ? {...type, expected: expectedCount(context, type.subCode)}
        : type,
    )
    .sort(
      (a, b) =>
        compareNames(a.mainName, b.mainName) ||
        a.count - b.count ||
        compareNames(a.subName, b.subName),
    );
}

export function isWellUnder({count, expected = 0}: RareType): boolean {
  return (
    expected >= WELL_UNDER.expected && expected >= WELL_UNDER.times * count
  );
}

export interface SectorGroup {
  name: string;
  types: RareType[];
}

/** Keeps the order of the types, within and between the groups. */
export function groupBySector(types: RareType[]): SectorGroup[] {
  return [...new Set(types.map(type => type.mainName))].map(name => ({
    name,
    types: types.filter(type => type.mainName === name),
  }));
}
