import {comparePlaceNames, type District, type Region} from '@sba/core';
import type {Db} from '../database/open';
import {readListedAt, readRegions} from './regionStore';
import {readSnapshots} from './snapshotStore';
import type {MarketTables} from './tables';

type Held = Omit<MarketTables['snapshot'], 'sectors' | 'subCategories'>;

export interface DistrictHolding {
  dongs: Region[];
  held: Held[];
  /** The newest data date among the dongs that have stores. */
  dataDate: string | undefined;
  /** Those of that date, and the empty ones, which belong to no month. */
  current: Held[];
}

/** How much of a district is stored. Retired dongs are no part of it. */
export async function readDistrictHolding(
  db: Db,
  code: string,
): Promise<DistrictHolding> {
  const dongs = await readRegions(db, code);
  const held = await db
    .selectFrom('snapshot')
    .innerJoin('region', 'region.code', 'snapshot.dongCode')
    .select(['dongCode', 'dataDate', 'totalStores', 'fetchedAt', 'source'])
    .where('parentCode', '=', code)
    .where('retired', '=', 0)
    .execute();
  const dataDate = held
    .filter(snapshot => snapshot.totalStores > 0)
    .map(snapshot => snapshot.dataDate)
    .sort()
    .at(-1);
  const current = held.filter(
    snapshot => snapshot.totalStores === 0 || snapshot.dataDate === dataDate,
  );
  return {dongs, held, dataDate, current};
}

/** The dongs that may stand for the district: none unless it is whole. */
function dongsToCompare(
  {dongs, current}: DistrictHolding,
  isListed: boolean,
  canFetch: boolean,
): Held[] {
  if (isListed && current.length === dongs.length) {
    return current;
  }
  if (isListed && canFetch) {
    return [];
  }
  // Files come with no list. When the newest holds most of the known dongs,
  // the few that it lacks are codes that have been retired since.
  const imported = current.filter(snapshot => snapshot.source === 'file');
  return imported.length > dongs.length / 2 ? imported : [];
}

/** A district's dongs side by side, if it is whole and has more than one. */
export async function readDistrict(
  db: Db,
  code: string,
  canFetch: boolean,
): Promise<District | undefined> {
  const holding = await readDistrictHolding(db, code);
  const isListed = (await readListedAt(db, code)) !== undefined;
  const codes = dongsToCompare(holding, isListed, canFetch).map(
    snapshot => snapshot.dongCode,
  );
  const {dataDate} = holding;
  if (!dataDate || codes.length < 2) {
    return undefined;
  }
  const snapshots = await readSnapshots(db, codes);
  if (snapshots.some(one => one.totalStores > 0 && one.dataDate !== dataDate)) {
    // A new month was stored between the two reads.
    return readDistrict(db, code, canFetch);
  }
  const names = new Map(holding.dongs.map(dong => [dong.code, dong.name]));
  const dongs = snapshots
    .map(({dongCode, totalStores, subCategories}) => ({
      code: dongCode,
      name: names.get(dongCode) ?? dongCode,
      totalStores,
      counts: Object.fromEntries(
        subCategories.map(type => [type.subCode, type.count]),
      ),
    }))
    .sort((a, b) => comparePlaceNames(a.name, b.name));
  const totalStores = dongs.reduce((sum, dong) => sum + dong.totalStores, 0);
  return {dataDate, totalStores, dongs};
}
