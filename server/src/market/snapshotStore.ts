import {
  koreanDate,
  marketSnapshotSchema,
  type Category,
  type MarketSnapshot,
} from '@sba/core';
import type {Db} from '../database/open';
import {announceChange} from '../database/revisions';
import {learnRegions} from './regionStore';
import type {DongCount} from './storeCounter';
import type {MarketTables, SnapshotSource} from './tables';
import {districtTopic, lockMarket} from './topics';

export interface HeldSnapshot {
  /** YYYYMM */
  dataMonth: string;
  totalStores: number;
  fetchedAt: number;
}

export interface Edition {
  /** YYYYMM */
  dataMonth: string;
  fetchedAt: number;
  source: SnapshotSource;
}

const codeOf = (count: DongCount): string => count.regions[2].code;

function lastDayOf(dataMonth: string): string {
  const year = Number(dataMonth.slice(0, 4));
  const month = Number(dataMonth.slice(4));
  return new Date(Date.UTC(year, month, 0)).toISOString().slice(0, 10);
}

/** What is stored for these dongs, by dong code. */
export async function heldSnapshots(
  db: Db,
  dongCodes: string[],
): Promise<Map<string, HeldSnapshot>> {
  if (dongCodes.length === 0) {
    return new Map();
  }
  const rows = await db
    .selectFrom('snapshot')
    .select(['dongCode', 'dataDate', 'totalStores', 'fetchedAt'])
    .where('dongCode', 'in', dongCodes)
    .execute();
  return new Map(
    rows.map(({dongCode, dataDate, ...held}) => [
      dongCode,
      {...held, dataMonth: dataDate.slice(0, 7).replace('-', '')},
    ]),
  );
}

export async function readSnapshots(
  db: Db,
  dongCodes: string[],
): Promise<MarketSnapshot[]> {
  const rows = await db
    .selectFrom('snapshot')
    .selectAll()
    .where('dongCode', 'in', dongCodes)
    .execute();
  return rows.map(row =>
    marketSnapshotSchema.parse({
      ...row,
      sectors: JSON.parse(row.sectors),
      subCategories: JSON.parse(row.subCategories),
      fetchedAt: new Date(row.fetchedAt).toISOString(),
    }),
  );
}

async function announceDongs(db: Db, dongCodes: string[]): Promise<void> {
  for (const topic of new Set(dongCodes.map(districtTopic))) {
    await announceChange(db, topic);
  }
}

async function writeSnapshot(
  db: Db,
  row: MarketTables['snapshot'],
): Promise<void> {
  await db
    .insertInto('snapshot')
    .values(row)
    .onConflict(conflict => conflict.column('dongCode').doUpdateSet(row))
    .execute();
}

async function learnCategories(db: Db, counts: DongCount[]): Promise<void> {
  const seen = new Map<string, Category>();
  for (const type of counts.flatMap(count => count.subCategories)) {
    const {mainCode, mainName, subCode, subName} = type;
    seen.set(subCode, {mainCode, mainName, subCode, subName});
  }
  for (const category of seen.values()) {
    await db
      .insertInto('category')
      .values(category)
      .onConflict(conflict => conflict.column('subCode').doUpdateSet(category))
      .execute();
  }
}

/**
 * Stores the counts of one data month, with their regions and business types,
 * inside the caller's transaction. Returns the counts that it stored: a dong
 * held for a later month is left as it is, and so is one counted as empty.
 */
export async function storeCounts(
  transaction: Db,
  counts: DongCount[],
  {dataMonth, fetchedAt, source}: Edition,
): Promise<DongCount[]> {
  await lockMarket(transaction);
  const held = await heldSnapshots(transaction, counts.map(codeOf));
  const stored = counts.filter(count => {
    const before = held.get(codeOf(count));
    return (
      count.totalStores > 0 &&
      (!before?.totalStores || before.dataMonth <= dataMonth)
    );
  });
  await learnRegions(
    transaction,
    stored.flatMap(count => count.regions),
  );
  await learnCategories(transaction, stored);
  for (const count of stored) {
    await writeSnapshot(transaction, {
      dongCode: codeOf(count),
      dataDate: lastDayOf(dataMonth),
      totalStores: count.totalStores,
      fetchedAt,
      source,
      sectors: JSON.stringify(count.sectors),
      subCategories: JSON.stringify(count.subCategories),
    });
  }
  await announceDongs(transaction, stored.map(codeOf));
  return stored;
}

/**
 * Restarts the age of dongs held for a later month than the service has just
 * given: they are the newest there is, and asking again would only cost calls.
 */
export async function confirmNewer(
  transaction: Db,
  counts: DongCount[],
  {dataMonth, fetchedAt}: Edition,
): Promise<void> {
  if (counts.length > 0) {
    await transaction
      .updateTable('snapshot')
      .set({fetchedAt})
      .where('dongCode', 'in', counts.map(codeOf))
      .where('dataDate', '>', lastDayOf(dataMonth))
      .execute();
    await announceDongs(transaction, counts.map(codeOf));
  }
}

/** Stores that the service lists no stores in these dongs, unless some are held. */
export async function storeEmpty(
  transaction: Db,
  dongCodes: string[],
  fetchedAt: number,
): Promise<void> {
  if (dongCodes.length === 0) {
    return;
  }
  await lockMarket(transaction);
  const held = await heldSnapshots(transaction, dongCodes);
  const {newest} = await transaction
    .selectFrom('snapshot')
    .select(eb => eb.fn.max<string | null>('dataDate').as('newest'))
    .where('totalStores', '>', 0)
    .executeTakeFirstOrThrow();
  const empty = dongCodes.filter(code => !held.get(code)?.totalStores);
  for (const dongCode of empty) {
    await writeSnapshot(transaction, {
      dongCode,
      // An empty answer names no month.
      dataDate: newest ?? koreanDate(fetchedAt),
      totalStores: 0,
      fetchedAt,
      source: 'service',
      sectors: '[]',
      subCategories: '[]',
    });
  }
  await announceDongs(transaction, empty);
}
