import {randomUUID} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';
import {onTestFinished} from 'vitest';

/** With this set, every test that asks for a database gets a PostgreSQL one. */
export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export async function runSql(statement: string, url = POSTGRES_URL) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement);
  await client.end();
}

/** The settings that point at a new, empty database, and its removal. */
export async function createDatabase() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'sba-'));
  const name = `sba_${randomUUID().replaceAll('-', '')}`;
  if (POSTGRES_URL) {
    await runSql(`create database ${name}`);
  }
  return {
    env: {
      DATA_DIR,
      DATABASE_URL: POSTGRES_URL ? new URL(name, POSTGRES_URL).href : '',
    },
    async drop() {
      rmSync(DATA_DIR, {recursive: true, force: true});
      if (POSTGRES_URL) {
        await runSql(`drop database ${name} with (force)`);
      }
    },
  };
}

/** The settings of a new database that goes when the test ends. */
export async function databaseForTest() {
  const {env, drop} = await createDatabase();
  onTestFinished(drop);
  return env;
}
