import {koreanDate, type Ad} from '@sba/core';
import type {Context} from '../context';
import type {Db} from '../database/open';

type Total = 'showings' | 'taps' | 'reports';

async function addToTotal(db: Db, adId: string, total: Total): Promise<void> {
  await db
    .updateTable('ad')
    .set(eb => ({[total]: eb(total, '+', 1)}))
    .where('id', '=', adId)
    .execute();
}

/** One statement tests the cap and counts, so simultaneous callers cannot pass it. */
function claimShowing(
  db: Db,
  key: {day: string; deviceId: string; adId: string},
  dailyCap: number,
): Promise<boolean> {
  return db.transaction().execute(async transaction => {
    const claimed = await transaction
      .insertInto('adShowing')
      .values({...key, showings: 1})
      .onConflict(conflict =>
        conflict
          .columns(['day', 'deviceId', 'adId'])
          .doUpdateSet(eb => ({showings: eb('adShowing.showings', '+', 1)}))
          .where('adShowing.showings', '<', dailyCap),
      )
      .returning('adId')
      .executeTakeFirst();
    if (claimed) {
      await addToTotal(transaction, key.adId, 'showings');
    }
    return claimed !== undefined;
  });
}

/** Counts and returns the running ad that this install has seen least today. */
export async function showNextAd(
  {db, now}: Context,
  deviceId: string,
  hiddenAdIds: string[],
): Promise<Ad | undefined> {
  const day = koreanDate(now());
  const moment = new Date(now()).toISOString();
  const running = await db
    .selectFrom('ad')
    .leftJoin('adShowing as today', join =>
      join
        .onRef('today.adId', '=', 'ad.id')
        .on('today.day', '=', day)
        .on('today.deviceId', '=', deviceId),
    )
    .select(['id', 'imageUrl', 'linkUrl', 'altText', 'dailyCap'])
    .select(eb => eb.fn.coalesce('today.showings', eb.lit(0)).as('seen'))
    .where('published', '=', 1)
    .where(eb => eb('startsAt', 'is', null).or('startsAt', '<=', moment))
    .where(eb => eb('endsAt', 'is', null).or('endsAt', '>', moment))
    .where(eb => eb('today.reports', 'is', null).or('today.reports', '=', 0))
    .orderBy('seen')
    .orderBy('ad.showings')
    .execute();
  for (const {dailyCap, seen, ...ad} of running) {
    if (
      seen < dailyCap &&
      !hiddenAdIds.includes(ad.id) &&
      (await claimShowing(db, {day, deviceId, adId: ad.id}, dailyCap))
    ) {
      return ad;
    }
  }
  return undefined;
}

/** Counts a tap or a report, at most once for each of today's showings. */
export function countResponse(
  {db, now}: Context,
  adId: string,
  deviceId: string,
  total: 'taps' | 'reports',
): Promise<void> {
  return db.transaction().execute(async transaction => {
    const {numUpdatedRows} = await transaction
      .updateTable('adShowing')
      .set(eb => ({[total]: eb(total, '+', 1)}))
      .where('day', '=', koreanDate(now()))
      .where('deviceId', '=', deviceId)
      .where('adId', '=', adId)
      .whereRef(total, '<', 'showings')
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) {
      await addToTotal(transaction, adId, total);
    }
  });
}

export async function dropPastShowings({db, now}: Context): Promise<void> {
  await db
    .deleteFrom('adShowing')
    .where('day', '<', koreanDate(now()))
    .execute();
}
