import {execFileSync} from 'node:child_process';
import {copyFileSync} from 'node:fs';
import {join} from 'node:path';
import {expect, test} from 'vitest';
import which from 'which';
import {runCli} from '../support/cli';
import {databaseForTest, POSTGRES_URL} from '../support/database';
import {madeDong, tempFolder} from '../support/importing';
import {runningServer} from '../support/running';
import {writeStoreFile} from '../support/storeFiles';
import {testContext} from '../support/testServer';

// The commands of docs/operating.md.
const {tool, backUp, restore} = POSTGRES_URL
  ? {
      tool: 'pg_dump',
      backUp: ({DATABASE_URL}, file: string) =>
        execFileSync('pg_dump', [
          '--format=custom',
          `--file=${file}`,
          DATABASE_URL,
        ]),
      restore: ({DATABASE_URL}, file: string) =>
        execFileSync('pg_restore', [
          '--no-owner',
          '--single-transaction',
          `--dbname=${DATABASE_URL}`,
          file,
        ]),
    }
  : {
      tool: 'sqlite3',
      backUp: ({DATA_DIR}, file: string) =>
        execFileSync('sqlite3', [
          join(DATA_DIR, 'sba.sqlite'),
          `VACUUM INTO '${file}'`,
        ]),
      restore: ({DATA_DIR}, file: string) =>
        copyFileSync(file, join(DATA_DIR, 'sba.sqlite')),
    };

test.skipIf(!which.sync(tool, {nothrow: true}))(
  `a backup that ${tool} takes beside a running server restores whole`,
  async () => {
    const folder = tempFolder();
    const env = await databaseForTest();
    const original = await runningServer(env);
    await runCli(['import', writeStoreFile(folder, [madeDong(1, 4)])], env);
    await original.install();
    backUp(env, join(folder, 'backup'));

    const restoredEnv = await databaseForTest();
    restore(restoredEnv, join(folder, 'backup'));
    const restored = await runningServer(restoredEnv);
    const reference = await runningServer(env);
    for (const path of [
      '/regions',
      '/market/90110501',
      '/tips',
      '/qa',
      '/rates',
    ]) {
      expect(await restored.status(path)).toBe(200);
      expect(await restored.json(path)).toEqual(await reference.json(path));
    }
    expect(await restored.install()).toBe(204);
    const {context} = await testContext(restoredEnv);
    expect(
      await context.db.selectFrom('deviceInstall').selectAll().execute(),
    ).toHaveLength(2);
  },
);
