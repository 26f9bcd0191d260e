import type {Db} from '../database/open';
import type {Tables} from '../database/tables';

const MAX_GROUPS = 500;

/** The groups seen last, each with the number of installs that it hit. */
export function listCrashGroups(
  db: Db,
): Promise<(Tables['crashGroup'] & {installs: number | null})[]> {
  return db
    .selectFrom('crashGroup')
    .selectAll()
    .select(eb =>
      eb
        .selectFrom('crashInstall')
        .select(eb.fn.countAll<number>().as('installs'))
        .whereRef('groupId', '=', 'crashGroup.id')
        .as('installs'),
    )
    .orderBy('lastSeen', 'desc')
    .limit(MAX_GROUPS)
    .execute();
}
