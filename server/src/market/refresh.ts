import type {Context} from '../context';
import type {CountJob} from '../storeService/countArea';
import {ServiceFailure} from '../storeService/failure';
import {DAY_MS} from '../storeService/timings';
import {Builder} from './builder';
import {readFinishedAt} from './buildLease';
import {COUNTRY, levelOf, parentOf} from './regionCodes';
import {isInUse, readRegions} from './regionStore';

/** An unfinished run older than this starts over. */
const RESUME_WITHIN_MS = 7 * DAY_MS;
/** This many unanswered areas in a row mean that the service is down. */
const OUTAGE_AREAS = 3;

/** The dongs and districts that the codes stand for. */
async function areasOf(
  {db}: Context,
  {lists}: Builder,
  codes: string[],
  job: CountJob,
): Promise<string[]> {
  const areas: string[] = [];
  for (const code of codes) {
    await lists.renewDownTo(parentOf(code), job);
    if (code !== COUNTRY && !(await isInUse(db, code))) {
      throw new Error(`the store service lists no region with code ${code}`);
    }
    const isArea = (levelOf(code) ?? 0) >= 2;
    areas.push(...(isArea ? [code] : await lists.districtsIn(code, job)));
  }
  return [...new Set(areas)];
}

/** When this run began, which is earlier than now if it is being resumed. */
async function openRun({db, now}: Context, target: string): Promise<number> {
  await db
    .deleteFrom('refreshRun')
    .where('startedAt', '<', now() - RESUME_WITHIN_MS)
    .execute();
  const run = await db
    .insertInto('refreshRun')
    .values({target, startedAt: now()})
    .onConflict(conflict => conflict.column('target').doUpdateSet({target}))
    .returning('startedAt')
    .executeTakeFirstOrThrow();
  return run.startedAt;
}

/**
 * Rebuilds regions from the service, the whole country if none is named. It
 * throws unless all were rebuilt; the same call then carries on with the rest.
 */
export async function refresh(
  context: Context,
  codes: string[],
  print: (line: string) => void,
): Promise<void> {
  const builder = new Builder(context);
  const job: CountJob = {
    priority: 'background',
    signal: new AbortController().signal,
    progress: {pagesDone: 0, pagesTotal: 0},
  };
  const targets = codes.length > 0 ? [...codes].sort() : [COUNTRY];
  const areas = await areasOf(context, builder, targets, job);
  const names = new Map(
    (await readRegions(context.db)).map(region => [region.code, region.name]),
  );
  const target = targets.join(' ');
  const startedAt = await openRun(context, target);
  const failures: string[] = [];
  let done = 0;
  let unanswered = 0;
  const stop = (cause: string): Error =>
    new Error(
      `${done} of ${areas.length} rebuilt: ${cause}. Run the same command again to carry on`,
    );

  for (const [index, code] of areas.entries()) {
    const label = `[${index + 1}/${areas.length}] ${names.get(code)} (${code})`;
    const isNeeded = async (): Promise<boolean> =>
      (await readFinishedAt(context, code)) < startedAt;
    try {
      const wasDone = !(await isNeeded());
      await builder.build(code, job, isNeeded);
      print(`${label}: ${wasDone ? 'done earlier in this run' : 'rebuilt'}`);
      done += 1;
      unanswered = 0;
    } catch (error) {
      if (!(error instanceof ServiceFailure)) {
        throw error;
      }
      unanswered = error.kind === 'unusable' ? 0 : unanswered + 1;
      if (error.stopsAllCalls || unanswered === OUTAGE_AREAS) {
        throw stop(error.message);
      }
      print(`${label}: failed, as ${error.message}`);
      failures.push(`${code} failed, as ${error.message}`);
    }
  }
  if (failures[0]) {
    throw stop(failures[0]);
  }
  await context.db
    .deleteFrom('refreshRun')
    .where('target', '=', target)
    .execute();
  print(`${done} of ${areas.length} rebuilt.`);
}
