import {
  adDraftSchema,
  BUNDLED_RATES,
  koreanDate,
  qaDraftSchema,
  ratesConfigSchema,
  ratesDraftSchema,
  tipDraftSchema,
  type AdDraft,
  type QaDraft,
  type RatesConfig,
  type RatesDraft,
  type TipDraft,
} from '@sba/core';
import type {Selectable} from 'kysely';
import type {ZodType} from 'zod';
import type {Tables} from '../database/tables';
import type {EditedRow, QaRow, RatesRow, TipRow} from './tables';

/** One kind of record that editors keep, and how it lies in its table. */
export interface Kind<Draft, Row extends EditedRow> {
  /** Also the topic that a change is announced under. */
  table: 'tip' | 'qa' | 'ad' | 'rates';
  draftSchema: ZodType<Draft>;
  /** The id, where the draft settles it. */
  idOf?(draft: Draft): string;
  imagesOf?(draft: Draft): string[];
  /** The columns that a save writes. */
  toColumns(draft: Draft, now: Date, previous?: Row): Partial<Row>;
  /** The draft, with whatever else the console shows beside it. */
  toRecord(row: Row): Draft;
}

const flag = (on: boolean): 0 | 1 => (on ? 1 : 0);

export const tipKind: Kind<TipDraft, TipRow> = {
  table: 'tip',
  draftSchema: tipDraftSchema,
  imagesOf: tip =>
    [tip.thumbnailUrl, ...tip.cards.map(card => card.imageUrl)].filter(Boolean),
  toColumns: (tip, now, previous) => ({
    ...tip,
    cards: JSON.stringify(tip.cards),
    published: flag(tip.published),
    publishedAt:
      previous?.publishedAt ?? (tip.published ? now.toISOString() : null),
    updatedAt: now.toISOString(),
  }),
  toRecord: row => ({
    ...row,
    cards: JSON.parse(row.cards),
    published: row.published === 1,
  }),
};

export const qaKind: Kind<QaDraft, QaRow> = {
  table: 'qa',
  draftSchema: qaDraftSchema,
  toColumns: (entry, now, previous) => ({
    ...entry,
    lines: JSON.stringify(entry.lines),
    published: flag(entry.published),
    createdAt: previous?.createdAt ?? now.toISOString(),
    updatedAt: now.toISOString(),
  }),
  toRecord: row => ({
    ...row,
    lines: JSON.parse(row.lines),
    published: row.published === 1,
  }),
};

const toUtc = (koreanMinute: string): string | null =>
  koreanMinute ? new Date(`${koreanMinute}+09:00`).toISOString() : null;

// Swedish writes a moment as YYYY-MM-DD HH:mm:ss.
const toKoreanMinute = (utc: string | null): string =>
  utc
    ? new Date(utc)
        .toLocaleString('sv', {timeZone: 'Asia/Seoul'})
        .replace(' ', 'T')
        .slice(0, 16)
    : '';

export const adKind: Kind<AdDraft, Selectable<Tables['ad']>> = {
  table: 'ad',
  draftSchema: adDraftSchema,
  imagesOf: ad => [ad.imageUrl],
  toColumns: ad => ({
    ...ad,
    startsAt: toUtc(ad.startsAt),
    endsAt: toUtc(ad.endsAt),
    published: flag(ad.published),
  }),
  toRecord: row => ({
    ...row,
    startsAt: toKoreanMinute(row.startsAt),
    endsAt: toKoreanMinute(row.endsAt),
    published: row.published === 1,
  }),
};

export const ratesColumns = (
  rates: RatesConfig,
): Pick<RatesRow, 'config' | 'checkedOn'> => ({
  config: JSON.stringify(rates),
  checkedOn: rates.checkedOn,
});

export const ratesKind: Kind<RatesDraft, RatesRow> = {
  table: 'rates',
  draftSchema: ratesDraftSchema,
  idOf: rates => String(rates.year),
  toColumns(rates, now, previous) {
    // A phone ignores a set that is older than the one it holds.
    const checkedOn = [
      previous?.checkedOn ?? '',
      BUNDLED_RATES.find(set => set.year === rates.year)?.checkedOn ?? '',
    ].reduce((latest, day) => (day > latest ? day : latest), koreanDate(now));
    const config = ratesConfigSchema.parse({...rates, checkedOn});
    return {...ratesColumns(config), edited: 1};
  },
  toRecord: row => JSON.parse(row.config),
};
