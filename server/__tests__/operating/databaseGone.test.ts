import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {sql} from 'kysely';
import {expect, onTestFinished, test} from 'vitest';
import {runCli} from '../support/cli';
import {POSTGRES_URL} from '../support/database';
import {madeDong, tempFolder} from '../support/importing';
import {PATIENCE, runningServer} from '../support/running';
import {writeStoreFile} from '../support/storeFiles';
import {testContext} from '../support/testServer';

/** A loopback relay to the test database, which can be cut and mended. */
async function cuttableLink(databaseUrl: string) {
  const {hostname, port} = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let isCut = false;
  const relay = createServer(near => {
    if (isCut) {
      return near.destroy();
    }
    const far = connect(Number(port || 5432), hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy()).pipe(to);
    }
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  function cut() {
    isCut = true;
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => {
    cut();
    relay.close();
  });
  return {url: url.href, cut, mend: () => (isCut = false)};
}

test.skipIf(!POSTGRES_URL)(
  'a server outlives PostgreSQL going away in the middle of a write',
  async () => {
    const {context, env} = await testContext();
    const dongs = [madeDong(1, 4), madeDong(2, 9)];
    await runCli(['import', writeStoreFile(tempFolder(), dongs)], env);
    const link = await cuttableLink(env.DATABASE_URL);
    const server = await runningServer({...env, DATABASE_URL: link.url});
    const ready = await server.json('/market/90110501');

    // A lock holds the write on its connection until the link is cut.
    const lock = await context.db.startTransaction().execute();
    await sql`lock table "deviceInstall"`.execute(lock);
    const write = server.install();
    const waiting = sql`select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await waiting.execute(context.db)).rows, PATIENCE)
      .toHaveLength(1);
    link.cut();
    expect(await write).toBe(503);
    await lock.rollback().execute();

    expect(await server.status('/health')).toBe(503);
    expect(await server.status('/market/90110502')).toBe(503);
    expect(await server.json('/market/90110501')).toEqual(ready);

    link.mend();
    await expect.poll(() => server.status('/health'), PATIENCE).toBe(200);
    expect(await server.install()).toBe(204);
    expect((await server.json('/market/90110502')).totalStores).toBe(15);
    const {code, stdout} = await server.stop();
    expect(code).toBe(0);
    expect(stdout).toContain('Database connection lost');
  },
);
