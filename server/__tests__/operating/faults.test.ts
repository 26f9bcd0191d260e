import {randomUUID} from 'node:crypto';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {runCli} from '../support/cli';
import {databaseForTest, POSTGRES_URL} from '../support/database';
import {madeDong, tempFolder} from '../support/importing';
import {PATIENCE, runningServer} from '../support/running';
import {writeStoreFile, type MadeDong} from '../support/storeFiles';
import {testContext} from '../support/testServer';

const importDongs = (env, dongs: MadeDong[], name: string) =>
  runCli(['import', writeStoreFile(tempFolder(), dongs, name)], env);

const totalsAt = (server, dongs: MadeDong[]) =>
  Promise.all(
    dongs.map(
      async ({code}) => (await server.json(`/market/${code}`)).totalStores,
    ),
  );

// Strikes as the marked dong is about to be written, with others written before it.
const KILL_AT_MARK = `const {stringify} = JSON;
  JSON.stringify = (value, ...rest) => {
    if (value?.[0]?.subName === 'mark') process.kill(process.pid, 'SIGKILL');
    return stringify(value, ...rest);
  };`;

test('kill -9 in the middle of an import leaves none of the file', async () => {
  const env = await databaseForTest();
  const server = await runningServer(env);
  const before = [madeDong(1, 4), madeDong(2, 4)];
  await importDongs(env, before, 'a_202603.csv');
  const after: MadeDong[] = [
    madeDong(1, 14),
    {...madeDong(2, 0), types: [['I20101', 'mark', 30]]},
  ];

  const NODE_OPTIONS = `--import=data:text/javascript,${encodeURIComponent(KILL_AT_MARK)}`;
  const killed = await importDongs(
    {...env, NODE_OPTIONS},
    after,
    'a_202606.csv',
  );
  expect(killed.code).toBeNull();
  expect(await totalsAt(await runningServer(env), before)).toEqual([10, 10]);

  expect(await server.install()).toBe(204);
  expect((await importDongs(env, after, 'a_202606.csv')).code).toBe(0);
  await expect.poll(() => totalsAt(server, after), PATIENCE).toEqual([20, 30]);
});

test('running servers drop their sample data and ready answers after an import', async () => {
  const env = await databaseForTest();
  const servers = await Promise.all([runningServer(env), runningServer(env)]);
  expect(await servers[0].json('/regions')).toMatchObject([{sample: true}]);
  for (const [name, cafes] of [
    ['a_202603.csv', 4],
    ['a_202606.csv', 9],
  ] as const) {
    const dongs = [madeDong(1, cafes)];
    await importDongs(env, dongs, name);
    for (const server of servers) {
      await expect
        .poll(() => totalsAt(server, dongs), PATIENCE)
        .toEqual([cafes + 6]);
      await expect
        .poll(() => server.json('/regions'), PATIENCE)
        .toMatchObject([{code: '90'}]);
    }
  }
});

test('servers that start at once on an empty database migrate it once', async () => {
  const env = await databaseForTest();
  const servers = await Promise.all([1, 2, 3, 4].map(() => runningServer(env)));
  const {context} = await testContext(env);
  const {rows} = await sql<{
    name: string;
  }>`select name from kysely_migration`.execute(context.db);
  expect(rows.filter(row => row.name === '001-revisions')).toHaveLength(1);
  const alone = await (
    await runningServer(await databaseForTest())
  ).json('/tips');
  for (const server of servers) {
    expect(await server.json('/tips')).toHaveLength(alone.length);
  }
});

test('writes that two servers acknowledged during an import survive kill -9', async () => {
  const {context, env} = await testContext();
  const servers = await Promise.all([runningServer(env), runningServer(env)]);
  const dongs = Array.from({length: 200}, (_, number) => madeDong(number, 3));
  let importing = true;
  const imported = importDongs(env, dongs, 'a_202603.csv').finally(
    () => (importing = false),
  );
  const acknowledged: string[] = [];
  await Promise.all(
    servers.map(async server => {
      for (let sent = 0; sent < 20 || (importing && sent < 1000); sent++) {
        const deviceId = randomUUID();
        expect(await server.install(deviceId)).toBe(204);
        acknowledged.push(deviceId);
      }
      await server.stop('SIGKILL');
    }),
  );
  expect((await imported).stdout).toContain('1,800 stores in 200 dongs');
  const stored = await context.db
    .selectFrom('deviceInstall')
    .select('deviceId')
    .execute();
  expect(stored.map(row => row.deviceId).sort()).toEqual(acknowledged.sort());
});

test.skipIf(POSTGRES_URL)(
  'SQLite flushes every commit to the disk',
  async () => {
    const {context} = await testContext();
    const {rows} = await sql`pragma synchronous`.execute(context.db);
    expect(rows).toEqual([{synchronous: 2}]);
  },
);

test.skipIf(POSTGRES_URL)(
  'a write waits for SQLite’s other writer without stopping the process',
  async () => {
    const first = await testContext();
    const second = await testContext(first.env);
    const held = await first.context.db.startTransaction().execute();
    await held
      .insertInto('revision')
      .values({topic: 'turn', revision: 1})
      .execute();
    const waiting = second.context.db
      .transaction()
      .execute(transaction =>
        transaction
          .selectFrom('revision')
          .select('revision')
          .where('topic', '=', 'turn')
          .execute(),
      );
    await new Promise(setImmediate);
    await held.commit().execute();
    expect(await waiting).toEqual([{revision: 1}]);
  },
);
