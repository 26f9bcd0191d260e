import type {Region} from '@sba/core';
import type {Db} from '../database/open';
import {announceChange} from '../database/revisions';
import {COUNTRY, lineageOf} from './regionCodes';
import {districtTopic, lockMarket, REGIONS_TOPIC} from './topics';

/** The regions in use: the parts of one region, or with no code all of them. */
export async function readRegions(
  db: Db,
  parentCode?: string,
): Promise<Region[]> {
  let query = db
    .selectFrom('region')
    .select(['code', 'level', 'parentCode', 'name'])
    .where('retired', '=', 0);
  if (parentCode === COUNTRY) {
    query = query.where('parentCode', 'is', null);
  } else if (parentCode !== undefined) {
    query = query.where('parentCode', '=', parentCode);
  }
  return query.execute();
}

export async function isInUse(db: Db, code: string): Promise<boolean> {
  const region = await db
    .selectFrom('region')
    .select('retired')
    .where('code', '=', code)
    .executeTakeFirst();
  return region?.retired === 0;
}

/** Whether the service has dropped this region, or one that it lies in. */
export async function isRetired(db: Db, code: string): Promise<boolean> {
  const retired = await db
    .selectFrom('region')
    .select('code')
    .where('code', 'in', [COUNTRY, ...lineageOf(code)])
    .where('retired', '=', 1)
    .executeTakeFirst();
  return retired !== undefined;
}

/** When the service last listed the parts of a region, if it ever has. */
export async function readListedAt(
  db: Db,
  parentCode: string,
): Promise<number | undefined> {
  const list = await db
    .selectFrom('regionList')
    .select('listedAt')
    .where('parentCode', '=', parentCode)
    .executeTakeFirst();
  return list?.listedAt;
}

/** Adds or renames regions, and returns those that were new. */
async function writeRegions(db: Db, regions: Region[]): Promise<Region[]> {
  const named = new Map(
    regions.filter(region => region.name).map(region => [region.code, region]),
  );
  if (named.size === 0) {
    return [];
  }
  const rows = await db
    .selectFrom('region')
    .select(['code', 'name'])
    .where('code', 'in', [...named.keys()])
    .execute();
  const heldNames = new Map(rows.map(row => [row.code, row.name]));
  const changed = [...named.values()].filter(
    region => heldNames.get(region.code) !== region.name,
  );
  for (const {code, level, parentCode, name} of changed) {
    await db
      .insertInto('region')
      .values({code, level, parentCode, name})
      .onConflict(conflict => conflict.column('code').doUpdateSet({name}))
      .execute();
  }
  if (changed.length > 0) {
    await announceChange(db, REGIONS_TOPIC);
  }
  return changed.filter(region => !heldNames.has(region.code));
}

/** Stores the regions that store rows name. A retired code stays retired. */
export async function learnRegions(db: Db, regions: Region[]): Promise<void> {
  const added = await writeRegions(db, regions);
  if (added.length > 0) {
    // The service's list lacked them: either they are new or they are retired.
    await db
      .updateTable('regionList')
      .set({listedAt: 0})
      .where('parentCode', 'in', [
        ...new Set(added.map(region => region.parentCode ?? COUNTRY)),
      ])
      .execute();
  }
}

async function retire(db: Db, code: string): Promise<void> {
  const retired = await db
    .updateTable('region')
    .set({retired: 1})
    .where('code', 'like', `${code}%`)
    .returning(['code', 'level'])
    .execute();
  await db
    .deleteFrom('regionList')
    .where('parentCode', 'like', `${code}%`)
    .execute();
  for (const district of retired.filter(region => region.level === 2)) {
    await announceChange(db, districtTopic(district.code));
  }
}

/** Stores the service's list of a region's parts, and retires any others. */
export async function storeRegionList(
  db: Db,
  parentCode: string,
  parts: Region[],
  listedAt: number,
): Promise<void> {
  const codes = parts.map(part => part.code);
  await db.transaction().execute(async transaction => {
    await lockMarket(transaction);
    await writeRegions(transaction, parts);
    await transaction
      .updateTable('region')
      .set({retired: 0})
      .where('code', 'in', codes)
      .execute();
    for (const {code} of await readRegions(transaction, parentCode)) {
      if (!codes.includes(code)) {
        await retire(transaction, code);
      }
    }
    await transaction
      .insertInto('regionList')
      .values({parentCode, listedAt})
      .onConflict(conflict =>
        conflict.column('parentCode').doUpdateSet({listedAt}),
      )
      .execute();
    await announceChange(transaction, REGIONS_TOPIC);
    if (parts[0]?.level === 3) {
      await announceChange(transaction, districtTopic(parentCode));
    }
  });
}
