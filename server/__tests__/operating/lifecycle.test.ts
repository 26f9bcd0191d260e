import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {request} from 'node:http';
import {join} from 'node:path';
import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {runCli} from '../support/cli';
import {databaseForTest} from '../support/database';
import {tempFolder} from '../support/importing';
import {PATIENCE, runningServer} from '../support/running';
import {testContext} from '../support/testServer';

async function failureOf(env: Record<string, string>) {
  const {code, stderr} = await runCli(['serve'], {PORT: '0', ...env});
  expect(code).toBe(1);
  expect(stderr).toMatch(/^sba: [^\n]+\n$/);
  return stderr;
}

test('a busy port is named in one line', async () => {
  const env = await databaseForTest();
  const {port: PORT} = new URL((await runningServer(env)).url);
  expect(await failureOf({...env, PORT})).toMatch(
    `PORT ${PORT}: listen EADDRINUSE: address already in use`,
  );
});

test('so is an unreachable database, without its password', async () => {
  const line = await failureOf({
    DATABASE_URL: 'postgres://sba:secret@127.0.0.1:9/sba',
  });
  expect(line).toContain(
    'cannot open the database at DATABASE_URL: connect ECONNREFUSED',
  );
  expect(line).not.toContain('secret');
});

test('so is a file that is no database', async () => {
  const DATA_DIR = tempFolder();
  writeFileSync(join(DATA_DIR, 'sba.sqlite'), 'not a database');
  expect(await failureOf({DATA_DIR})).toContain(
    'sba.sqlite (DATA_DIR): file is not a database',
  );
});

test('so is a database that a newer release wrote', async () => {
  const {context, env} = await testContext();
  await sql`insert into kysely_migration values ('999-later', '2999-01-01T00:00:00.000Z')`.execute(
    context.db,
  );
  expect(await failureOf(env)).toContain(
    'a newer release wrote it (migration 999-later)',
  );
});

test('on a signal, a request under way is finished and the exit is clean', async () => {
  const server = await runningServer(await databaseForTest());
  const upload = request(`${server.url}/installs`, {
    method: 'POST',
    headers: {'content-type': 'application/json', expect: '100-continue'},
  });
  await once(upload, 'continue');
  server.child.kill('SIGINT');
  await expect
    .poll(() => server.output.stdout, PATIENCE)
    .toContain('Shutting down');
  server.child.kill('SIGINT');
  upload.end(JSON.stringify({deviceId: randomUUID()}));
  const [answer] = await once(upload, 'response');
  expect(answer.statusCode).toBe(204);
  expect(await server.finished).toMatchObject({code: 0, stderr: ''});
});

test.each([
  ['info', false],
  ['debug', true],
])(
  'at level %s, the log is JSON lines; requests in it: %s',
  async (LOG_LEVEL, hasRequests) => {
    const server = await runningServer({
      ...(await databaseForTest()),
      LOG_LEVEL,
    });
    await server.status('/health');
    const entries = (await server.stop()).stdout
      .trimEnd()
      .split('\n')
      .filter(line => !/^(App|Console): /.test(line))
      .map(line => JSON.parse(line));
    expect(entries.at(-1)).toMatchObject({
      level: 30,
      time: expect.any(Number),
      msg: 'Shutting down',
    });
    expect(entries.some(entry => entry.req?.url === '/health')).toBe(
      hasRequests,
    );
  },
);
