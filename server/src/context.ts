import {pino, type DestinationStream, type Logger} from 'pino';
import {openDatabase, type Db} from './database/open';
import type {Settings} from './settings';

/** What every route and command works with. */
export interface Context {
  settings: Settings;
  db: Db;
  log: Logger;
  /** Milliseconds since 1970; tests move it. */
  now: () => number;
}

export async function openContext(
  settings: Settings,
  logTo: DestinationStream = process.stdout,
): Promise<Context> {
  const log = pino({level: settings.LOG_LEVEL}, logTo);
  return {settings, log, db: await openDatabase(settings, log), now: Date.now};
}
