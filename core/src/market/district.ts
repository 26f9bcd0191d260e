import {compareNames, comparePlaceNames} from '../order';
import type {Category, District, MarketSnapshot} from './records';

type Dong = District['dongs'][number];

/** A dong beside the rest of its district, all of one data month. */
export interface DistrictContext {
  snapshot: MarketSnapshot;
  own: Dong;
  dongs: Dong[];
  restStores: number;
  /** Stores by type in the other dongs. */
  restCounts: Map<string, number>;
}

export type ExpectedType = Category & {count: number; expected: number};

export interface RankedDong {
  code: string;
  name: string;
  count: number;
  /** Equal counts share a rank. */
  rank: number;
}

const MANY = {stores: 10, times: 2, deviations: 3};
const MISSING_EXPECTED = 3;

/** Null unless the district's figures hold this very snapshot, and others. */
export function districtContext(
  snapshot: MarketSnapshot,
  {dataDate, dongs}: District,
): DistrictContext | null {
  const own = dongs.find(dong => dong.code === snapshot.dongCode);
  if (
    dataDate !== snapshot.dataDate ||
    own?.totalStores !== snapshot.totalStores
  ) {
    return null;
  }
  const restCounts = new Map<string, number>();
  let restStores = 0;
  for (const dong of dongs.filter(other => other !== own)) {
    restStores += dong.totalStores;
    for (const [subCode, count] of Object.entries(dong.counts)) {
      restCounts.set(subCode, (restCounts.get(subCode) ?? 0) + count);
    }
  }
  return restStores > 0 ? {snapshot, own, dongs, restStores, restCounts} : null;
}

/** The dong's stores times the type's share in the rest of the district. */
export function expectedCount(
  {own, restCounts, restStores}: DistrictContext,
  subCode: string,
): number {
  return (own.totalStores * (restCounts.get(subCode) ?? 0)) / restStores;
}

/** The district's dongs by their stores of one type. */
export function rankDongs(
  {dongs}: DistrictContext,
  subCode: string,
): RankedDong[] {
  const sorted = dongs
    .map(({code, name, counts}) => ({
      code,
      name,
      count: counts[subCode] ?? 0,
    }))
    .sort((a, b) => b.count - a.count || comparePlaceNames(a.name, b.name));
  return sorted.map(dong => ({
    ...dong,
    rank: 1 + sorted.findIndex(other => other.count === dong.count),
  }));
}

export function ownRank(context: DistrictContext): number {
  const {dongs, own} = context;
  return 1 + dongs.filter(dong => dong.totalStores > own.totalStores).length;
}

// A count strays from its expectation by about the square root of it.
const deviations = ({count, expected}: ExpectedType): number =>
  (count - expected) / Math.sqrt(Math.max(expected, 1));

/** Types far above their expected count, the most striking first. */
export function unusuallyMany(context: DistrictContext): ExpectedType[] {
  return context.snapshot.subCategories
    .map(type => ({...type, expected: expectedCount(context, type.subCode)}))
    .filter(
      type =>
        type.count >= MANY.stores &&
        type.count >= MANY.times * type.expected &&
        deviations(type) >= MANY.deviations,
    )
    .sort(
      (a, b) =>
        deviations(b) - deviations(a) || compareNames(a.subName, b.subName),
    );
}

/** Types that at least half of the other dongs have, with none listed here. */
export function missingTypes(
  context: DistrictContext,
  categories: Category[],
): ExpectedType[] {
  const {own, dongs} = context;
  const isWidespread = (subCode: string): boolean =>
    2 * dongs.filter(dong => dong.counts[subCode]).length >= dongs.length - 1;
  return categories
    .filter(({subCode}) => !own.counts[subCode] && isWidespread(subCode))
    .map(type => ({
      ...type,
      count: 0,
      expected: expectedCount(context, type.subCode),
    }))
    .filter(type => type.expected >= MISSING_EXPECTED)
    .sort(
      (a, b) => b.expected - a.expected || compareNames(a.subName, b.subName),
    );
}
