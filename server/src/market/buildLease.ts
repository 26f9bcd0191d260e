import {randomUUID} from 'node:crypto';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Context} from '../context';
import type {CountJob} from '../storeService/countArea';
import {timings} from '../storeService/timings';

async function acquire(
  {db, now}: Context,
  code: string,
  owner: string,
): Promise<boolean> {
  const lease = {
    owner,
    leasedUntil: now() + timings.lease,
    pagesDone: 0,
    pagesTotal: 0,
  };
  const acquired = await db
    .insertInto('build')
    .values({code, ...lease})
    .onConflict(conflict =>
      conflict
        .column('code')
        .doUpdateSet(lease)
        .where('build.leasedUntil', '<=', now()),
    )
    .returning('code')
    .executeTakeFirst();
  return acquired !== undefined;
}

/**
 * Runs work on a dong or district while no other server or command does, and
 * mirrors their progress until then. A lease lapses unless its holder keeps
 * extending it, so a dead server blocks nothing. Storing is safe without it:
 * it only saves calls.
 */
export async function withBuildLease(
  context: Context,
  code: string,
  {progress, signal}: CountJob,
  work: () => Promise<void>,
): Promise<void> {
  const {db, now} = context;
  const owner = randomUUID();
  while (!(await acquire(context, code, owner))) {
    const theirs = await db
      .selectFrom('build')
      .select(['pagesDone', 'pagesTotal'])
      .where('code', '=', code)
      .executeTakeFirst();
    Object.assign(progress, theirs);
    await sleep(timings.leasePoll, null, {signal});
  }
  const ours = db
    .updateTable('build')
    .where('code', '=', code)
    .where('owner', '=', owner);
  const heartbeat = setInterval(() => {
    ours
      .set({leasedUntil: now() + timings.lease, ...progress})
      .execute()
      // If the database is away, the work itself will say so.
      .catch(() => undefined);
  }, timings.lease / 5);
  try {
    await work();
  } finally {
    clearInterval(heartbeat);
    await ours.set({owner: '', leasedUntil: 0}).execute();
  }
}

/** When the whole of a dong or district was last fetched, or 0. */
export async function readFinishedAt(
  {db}: Context,
  code: string,
): Promise<number> {
  const build = await db
    .selectFrom('build')
    .select('finishedAt')
    .where('code', '=', code)
    .executeTakeFirst();
  return build?.finishedAt ?? 0;
}
