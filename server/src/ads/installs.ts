import {createHash} from 'node:crypto';
import type {CrashReport} from '@sba/core';
import type {Context} from '../context';

const GROUPING_FRAMES = 5;
export const KEPT_CRASH_GROUPS = 2000;

export async function registerInstall(
  {db, now}: Context,
  deviceId: string,
): Promise<void> {
  await db
    .insertInto('deviceInstall')
    .values({deviceId, firstSeen: new Date(now()).toISOString()})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Crashes of one kind with the same innermost frames form a group. */
export function recordCrash(
  {db, now}: Context,
  {deviceId, kind, stack}: CrashReport,
): Promise<void> {
  const id = createHash('sha1')
    .update([kind, ...stack.split('\n', GROUPING_FRAMES)].join('\n'))
    .digest('hex');
  const lastSeen = new Date(now()).toISOString();
  return db.transaction().execute(async transaction => {
    await transaction
      .insertInto('crashGroup')
      .values({id, kind, stack, crashes: 1, firstSeen: lastSeen, lastSeen})
      .onConflict(conflict =>
        conflict.column('id').doUpdateSet(eb => ({
          crashes: eb('crashGroup.crashes', '+', 1),
          lastSeen,
        })),
      )
      .execute();
    await transaction
      .insertInto('crashInstall')
      .values({groupId: id, deviceId})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  });
}

/** Anyone may report a crash, so the groups must not be able to fill the disk. */
export async function dropOldCrashGroups({db}: Context): Promise<void> {
  const latest = db
    .selectFrom('crashGroup')
    .select('id')
    .orderBy('lastSeen', 'desc')
    .limit(KEPT_CRASH_GROUPS);
  await db.deleteFrom('crashGroup').where('id', 'not in', latest).execute();
}
