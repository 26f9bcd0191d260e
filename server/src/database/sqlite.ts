import {mkdirSync} from 'node:fs';
import {dirname} from 'node:path';
import {setTimeout} from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type DialectAdapter,
  type Driver,
} from 'kysely';

const MAX_WAIT_MS = 30_000;
export const RETRY_MS = 5;

/**
 * Waits for another process's write to end. SQLite's own busy timeout would
 * stop the event loop, and with it every answer that is ready in memory.
 */
async function whenFree<T>(work: () => T | Promise<T>): Promise<T> {
  const deadline = performance.now() + MAX_WAIT_MS;
  for (;;) {
    try {
      return await work();
    } catch (error) {
      const isBusy =
        error instanceof Sqlite.SqliteError &&
        error.code.startsWith('SQLITE_BUSY');
      if (!isBusy || performance.now() > deadline) {
        throw error;
      }
    }
    await setTimeout(RETRY_MS);
  }
}

class SharedFileDriver extends SqliteDriver {
  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await super.acquireConnection();
    return {
      executeQuery: query => whenFree(() => connection.executeQuery(query)),
      streamQuery: query => connection.streamQuery(query),
    };
  }

  /** One that took the write lock only later would fail, not wait, for it. */
  override async beginTransaction(
    connection: DatabaseConnection,
  ): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Migrations then run whole or not at all, and in one process at a time. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** SQLite for a file that a server and commands use at the same time. */
export async function sqliteDialect(path: string): Promise<Dialect> {
  mkdirSync(dirname(path), {recursive: true, mode: 0o700});
  const database = new Sqlite(path, {timeout: 0});
  await whenFree(() => {
    database.pragma('journal_mode = WAL');
    // The default in WAL mode can lose the last commits in a power cut.
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
  });
  return new (class extends SqliteDialect {
    override createDriver(): Driver {
      return new SharedFileDriver({database});
    }
    override createAdapter(): DialectAdapter {
      return new TransactionalAdapter();
    }
  })({database});
}
