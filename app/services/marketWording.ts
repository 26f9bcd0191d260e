import {
  groupDigits,
  ownRank,
  particleFor,
  rankSectors,
  rareTypes,
  sharePercent,
  type DistrictContext,
  type MarketSnapshot,
} from '@sba/core';
import type {TFunction} from 'i18next';
import type {market} from '../assets/languages/en/market';
import {districtPathOf, dongNameOf, type Place} from '../models/Place';

export type MarketT = TFunction<'market'>;

export interface Report {
  place: Place;
  snapshot: MarketSnapshot;
  context: DistrictContext | null;
}

export function monthText(t: MarketT, dataDate: string): string {
  const month = `m${dataDate.slice(5, 7)}` as keyof typeof market.months;
  return t('month', {
    year: dataDate.slice(0, 4),
    month: t(`months.${month}`),
  });
}

export const storesText = (t: MarketT, count: number): string =>
  t('stores', {count, number: groupDigits(count)});

export const shareText = (count: number, total: number): string =>
  `${sharePercent(count, total)}%`;

export const storesAndShare = (
  t: MarketT,
  count: number,
  total: number,
): string => `${storesText(t, count)} · ${shareText(count, total)}`;

export const expectedFigure = (expected: number): string =>
  groupDigits(expected.toFixed(1));

export function expectationText(
  t: MarketT,
  count: number,
  expected: number,
): string {
  return t(expected < 1 ? 'underOneExpected' : 'aboutExpected', {
    number: groupDigits(count),
    expected: groupDigits(Math.round(expected)),
  });
}

/** Made-up figures are never credited to the publisher. */
export function sourceText(t: MarketT, snapshots: MarketSnapshot[]): string {
  if (snapshots.some(snapshot => snapshot.sample)) {
    return `${t('sample.title')}: ${t('sample.text')}`;
  }
  const dates = [...new Set(snapshots.map(snapshot => snapshot.dataDate))];
  return t('source', {
    date: dates
      .sort()
      .map(date => monthText(t, date))
      .join(', '),
  });
}

export function headline(t: MarketT, {place, snapshot}: Report): string {
  const sectors = rankSectors(snapshot.sectors);
  const most = sectors[0]?.count ?? 0;
  const leaders = sectors.filter(({count}) => count === most);
  const sector = leaders.map(({name}) => name).join(', ');
  const dong = dongNameOf(place);
  return t(leaders.length > 1 ? 'report.headlineTied' : 'report.headline', {
    dong,
    topic: particleFor(dong, '은/는'),
    sector,
    subject: particleFor(sector, '이/가'),
    share: sharePercent(most, snapshot.totalStores),
  });
}

/** The sentences under the headline. */
export function briefFacts(
  t: MarketT,
  {place, snapshot, context}: Report,
): string[] {
  const count = rareTypes(snapshot).length;
  const facts: string[] = [];
  if (context) {
    facts.push(
      t('report.rank', {
        rank: ownRank(context),
        dongs: context.dongs.length,
        district: districtPathOf(place),
      }),
    );
  }
  if (count > 0) {
    facts.push(
      t('report.rareCount', {count, types: snapshot.subCategories.length}),
    );
  }
  return facts;
}
