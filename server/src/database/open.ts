import {resolve} from 'node:path';
import {Kysely} from 'kysely';
import type {Logger} from 'pino';
import {causeOf} from '../causeOf';
import type {Settings} from '../settings';
import {migrate} from './migrate';
import {postgresDialect} from './postgres';
import {sqliteDialect} from './sqlite';
import type {Tables} from './tables';

export type Db = Kysely<Tables>;

/** Opens the configured database and brings it up to date. */
export async function openDatabase(
  {DATABASE_URL, DATA_DIR}: Settings,
  log: Logger,
): Promise<Db> {
  const file = resolve(DATA_DIR, 'sba.sqlite');
  let db: Db | undefined;
  try {
    db = new Kysely<Tables>({
      dialect: DATABASE_URL
        ? postgresDialect(DATABASE_URL, log)
        : await sqliteDialect(file),
    });
    await migrate(db, DATABASE_URL ? 'postgres' : 'sqlite');
    return db;
  } catch (error) {
    await db?.destroy();
    // The address itself holds the password.
    const where = DATABASE_URL ? 'at DATABASE_URL' : `${file} (DATA_DIR)`;
    throw new Error(`cannot open the database ${where}: ${causeOf(error)}`);
  }
}
