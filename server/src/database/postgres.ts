import {Socket} from 'node:net';
import {PostgresDialect, type Dialect} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';

const CONNECT_MS = 5000;
const MAX_SILENCE_MS = 60_000;

/** Idle connections close far sooner, so silence means a host that is gone. */
function impatientSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(MAX_SILENCE_MS, () =>
    socket.destroy(new Error('The database stopped answering')),
  );
}

export function postgresDialect(
  connectionString: string,
  log: Logger,
): Dialect {
  // Counts and times fit a double, and SQLite returns them as numbers too.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_MS,
    stream: impatientSocket,
    // Frees the locks of a server whose machine died in a transaction.
    idle_in_transaction_session_timeout: MAX_SILENCE_MS,
  });
  // The pool listens to idle clients only; unheard, an error ends the process.
  pool.on('connect', client =>
    client.on('error', error =>
      log.warn(`Database connection lost: ${error.message}`),
    ),
  );
  pool.on('error', () => undefined);
  return new PostgresDialect({pool});
}
