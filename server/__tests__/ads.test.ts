import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {dropOldCrashGroups, KEPT_CRASH_GROUPS} from '../src/ads/installs';
import {dropPastShowings} from '../src/ads/showings';
import {testServer} from './support/testServer';

const DAY_MS = 86_400_000;
const post = (server, url, payload) =>
  server.inject({method: 'POST', url, payload});

async function adServer(env?) {
  const running = await testServer(env);
  const time = {now: Date.parse('2027-01-06T23:59:00+09:00')};
  running.context.now = () => time.now;
  const next = async (deviceId, more = {}) => {
    const answer = await post(running.server, '/ads/next', {deviceId, ...more});
    return answer.statusCode === 204 ? null : answer.json().id;
  };
  return {...running, db: running.context.db, time, next};
}

test('fifty simultaneous requests over two servers get the starter ad three times', async () => {
  const first = await adServer();
  const second = await adServer(first.env);
  const deviceId = randomUUID();
  const shown = await Promise.all(
    Array.from({length: 50}, (_, index) =>
      (index % 2 ? second : first).next(deviceId),
    ),
  );
  expect(shown.filter(Boolean)).toEqual(Array(3).fill('calculators'));
  expect(await second.next(deviceId.toUpperCase())).toBeNull();
  expect(await first.next(randomUUID())).toBe('calculators');

  first.time.now += 60_000;
  expect(await first.next(deviceId)).toBe('calculators');
  await dropPastShowings(first.context);
  expect(
    await first.db.selectFrom('adShowing').select('day').execute(),
  ).toEqual([{day: '2027-01-07'}]);
  expect(await first.db.selectFrom('ad').select('showings').execute()).toEqual([
    {showings: 5},
  ]);
});

test('running ads rotate; others and hidden ones never show', async () => {
  const {db, next, time} = await adServer();
  const starter = await db.selectFrom('ad').selectAll().executeTakeFirst();
  await db
    .insertInto('ad')
    .values([
      {...starter, id: 'second'},
      {...starter, id: 'draft', published: 0},
      {...starter, id: 'over', endsAt: new Date(time.now).toISOString()},
      {
        ...starter,
        id: 'later',
        startsAt: new Date(time.now + DAY_MS).toISOString(),
      },
    ])
    .execute();
  const deviceId = randomUUID();
  const shown = [];
  for (let turn = 0; turn < 7; turn++) {
    shown.push(await next(deviceId));
  }
  expect(shown.slice(0, 2).sort()).toEqual(['calculators', 'second']);
  expect(shown.filter(id => id === 'second')).toHaveLength(3);
  expect(shown[6]).toBeNull();
  expect(
    await next(randomUUID(), {hiddenAdIds: ['calculators', 'second']}),
  ).toBeNull();
});

test('taps and reports count once a showing, and a reported ad stays away', async () => {
  const {server, db, next} = await adServer();
  const deviceId = randomUUID();
  await next(deviceId);
  for (const total of ['taps', 'taps', 'reports', 'reports']) {
    await post(server, `/ads/calculators/${total}`, {deviceId});
  }
  expect(await db.selectFrom('ad').selectAll().execute()).toMatchObject([
    {showings: 1, taps: 1, reports: 1},
  ]);
  expect(await next(deviceId)).toBeNull();
});

test.each(['/installs', '/ads/next', '/ads/calculators/taps', '/crashes'])(
  '%s refuses a malformed device id',
  async url => {
    const {server} = await testServer();
    const answer = await post(server, url, {
      deviceId: "1' or 1=1",
      kind: 'Error',
      stack: '',
    });
    expect(answer.statusCode).toBe(400);
    expect(answer.json().message).toContain('deviceId');
  },
);

test('an install registers once, and crashes group by kind and stack', async () => {
  const {server, db} = await adServer();
  const [one, two] = [randomUUID(), randomUUID()];
  for (const [deviceId, kind] of [
    [one, 'TypeError'],
    [one, 'TypeError'],
    [two, 'TypeError'],
    [two, 'RangeError'],
  ]) {
    expect((await post(server, '/installs', {deviceId})).statusCode).toBe(204);
    await post(server, '/crashes', {deviceId, kind, stack: 'at a (index:1:2)'});
  }
  expect(
    await db.selectFrom('deviceInstall').selectAll().execute(),
  ).toHaveLength(2);
  expect(
    await db
      .selectFrom('crashGroup')
      .select(['kind', 'crashes'])
      .orderBy('kind')
      .execute(),
  ).toEqual([
    {kind: 'RangeError', crashes: 1},
    {kind: 'TypeError', crashes: 3},
  ]);
  expect(
    await db.selectFrom('crashInstall').selectAll().execute(),
  ).toHaveLength(3);
});

test('a stack with a control character is refused', async () => {
  const {server} = await testServer();
  const answer = await post(server, '/crashes', {
    deviceId: randomUUID(),
    kind: 'Error',
    stack: 'at a\0',
  });
  expect(answer.statusCode).toBe(400);
  expect(answer.json().message).toBe('stack: must hold no control characters');
});

test('past the limit, the crash group seen longest ago goes with its installs', async () => {
  const {server, db, context} = await adServer();
  await post(server, '/crashes', {
    deviceId: randomUUID(),
    kind: 'Oldest',
    stack: '',
  });
  const later = '2027-02-01T00:00:00.000Z';
  const groups = Array.from({length: KEPT_CRASH_GROUPS}, (_, id) => ({
    id: `${id}`,
    kind: 'Later',
    stack: '',
    crashes: 1,
    firstSeen: later,
    lastSeen: later,
  }));
  await db.insertInto('crashGroup').values(groups).execute();
  await dropOldCrashGroups(context);
  expect(await db.selectFrom('crashGroup').select('kind').execute()).toEqual(
    groups.map(({kind}) => ({kind})),
  );
  expect(await db.selectFrom('crashInstall').selectAll().execute()).toEqual([]);
});
