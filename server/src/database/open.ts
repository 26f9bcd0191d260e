import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {Kysely, PostgresDialect, SqliteDialect, type Dialect} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Settings} from '../settings';
import {migrate} from './migrate';
import type {Tables} from './tables';

export type Db = Kysely<Tables>;

function postgres(connectionString: string, log: Logger): Dialect {
  // Counts and times fit a double, and SQLite returns them as numbers too.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({connectionString, connectionTimeoutMillis: 5000});
  pool.on('error', error => log.warn(`Database connection lost: ${error}`));
  return new PostgresDialect({pool});
}

function sqlite(dataDir: string): Dialect {
  mkdirSync(dataDir, {recursive: true});
  const database = new Sqlite(join(dataDir, 'sba.sqlite'), {timeout: 15_000});
  database.pragma('journal_mode = WAL');
  database.pragma('foreign_keys = ON');
  return new SqliteDialect({database});
}

/** Opens the configured database and brings it up to date. */
export async function openDatabase(
  settings: Settings,
  log: Logger,
): Promise<Db> {
  const db = new Kysely<Tables>({
    dialect: settings.DATABASE_URL
      ? postgres(settings.DATABASE_URL, log)
      : sqlite(settings.DATA_DIR),
  });
  await migrate(db, settings.DATABASE_URL ? 'postgres' : 'sqlite');
  return db;
}
