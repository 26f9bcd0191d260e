import type {QaEntry, RatesConfig, TipCard} from '@sba/core';
import type {Db} from '../database/open';
import {qaKind, tipKind} from './kinds';

/** Newest first; with an id, only that tip. */
export async function publishedTips(db: Db, id?: string): Promise<TipCard[]> {
  const rows = await db
    .selectFrom('tip')
    .selectAll()
    .where(eb => eb.and({published: 1, id}))
    .orderBy('publishedAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(row => {
    const {title, thumbnailUrl, cards} = tipKind.toRecord(row);
    return {
      id: row.id,
      title,
      thumbnailUrl: thumbnailUrl || (cards[0]?.imageUrl ?? ''),
      cards,
      published: true,
      publishedAt: row.publishedAt ?? row.updatedAt,
    };
  });
}

/** Newest first; with an id, only that entry. */
export async function publishedQa(db: Db, id?: string): Promise<QaEntry[]> {
  const rows = await db
    .selectFrom('qa')
    .selectAll()
    .where(eb => eb.and({published: 1, id}))
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    id: row.id,
    category: row.category,
    question: row.question,
    lines: qaKind.toRecord(row).lines,
    cautions: row.cautions,
    published: true,
    updatedAt: row.updatedAt,
    source: row.source,
    asOf: row.asOf,
  }));
}

/** The set of that year (`=`), or the latest up to that year (`<=`). */
export async function storedRates(
  db: Db,
  comparison: '=' | '<=',
  year: number,
): Promise<RatesConfig | undefined> {
  const row = await db
    .selectFrom('rates')
    .select('config')
    .where('id', comparison, String(year))
    .orderBy('id', 'desc')
    .executeTakeFirst();
  return row && JSON.parse(row.config);
}
