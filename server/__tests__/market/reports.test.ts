import {gunzipSync} from 'node:zlib';
import {koreanDate} from '@sba/core';
import {describe, expect, test} from 'vitest';
import {runCli} from '../support/cli';
import {
  BIG,
  DAY_MS,
  DISTRICT,
  ELSEWHERE,
  EVENTUALLY,
  gate,
  marketServer,
  serverWithStandIn,
  SMALL,
  withTimings,
} from '../support/market';
import {storeRows, writeStoreFile} from '../support/storeFiles';
import {noData, stall} from '../support/storeServiceFaults';

test('a first report is built from every page', async () => {
  const {report, get} = await serverWithStandIn();
  const {status, body} = await report(BIG);

  expect(status).toBe(200);
  expect(body).toMatchObject({
    dongCode: BIG.code,
    dataDate: '2026-03-31',
    totalStores: 2006,
    stale: false,
    sample: false,
  });
  expect(body.sectors[0]).toEqual({code: 'I2', name: '음식', count: 1200});
  expect(body.subCategories.map(type => type.shops?.length)).toEqual([
    undefined,
    undefined,
    undefined,
    2,
    1,
  ]);
  expect(body.subCategories[4].shops).toEqual([
    {name: '보기 한의원 1', address: '보기시 서구 보기로 1'},
  ]);
  expect((await get('/categories')).body).toHaveLength(5);
});

test('a report is compressed, and not sent again to a phone that has it', async () => {
  const {server, report} = await serverWithStandIn();
  const {body} = await report(ELSEWHERE);
  const url = `/market/${ELSEWHERE.code}`;
  const zipped = await server.inject({
    url,
    headers: {'accept-encoding': 'gzip, deflate'},
  });

  expect(JSON.parse(gunzipSync(zipped.rawPayload).toString())).toEqual(body);
  const again = await server.inject({
    url,
    headers: {'if-none-match': String(zipped.headers.etag)},
  });
  expect([again.statusCode, again.body]).toEqual([304, '']);
});

test('a snapshot is reused until it is 30 days old, to the millisecond', async () => {
  const {standIn, report, get, context} = await serverWithStandIn();
  const start = Date.now();
  context.now = () => start;
  await report(SMALL);
  await get(`/districts/${DISTRICT}`);
  standIn.dataMonth = '202606';

  context.now = () => start + 30 * DAY_MS - 1;
  expect((await report(SMALL)).body.dataDate).toBe('2026-03-31');
  expect(standIn.pagesOf(SMALL.code)).toEqual([1]);
  context.now = () => start + 30 * DAY_MS;
  expect((await report(SMALL)).body).toMatchObject({
    dataDate: '2026-06-30',
    stale: false,
  });
});

test('a slow first build answers 202 with its pages, and carries on', async () => {
  const lastPage = gate();
  const {standIn, report} = await serverWithStandIn({
    intercept: call => (call.page === 3 ? lastPage.opened : undefined),
  });
  withTimings({firstWait: 50, shortWait: 50, call: 50_000});

  await expect
    .poll(() => report(BIG), EVENTUALLY)
    .toEqual({status: 202, body: {pagesDone: 2, pagesTotal: 3}});
  lastPage.open();
  await expect
    .poll(async () => (await report(BIG)).body.totalStores, EVENTUALLY)
    .toBe(2006);
  expect(standIn.pagesOf(BIG.code)).toEqual([1, 2, 3]);
});

test('a slow rebuild serves the old snapshot as stale, and carries on', async () => {
  const {standIn, report, get, clock} = await serverWithStandIn();
  await report(SMALL);
  await get(`/districts/${DISTRICT}`);
  const service = gate();
  Object.assign(standIn, {
    dataMonth: '202606',
    intercept: () => service.opened,
  });
  clock.offset = 31 * DAY_MS;
  withTimings({firstWait: 50, shortWait: 50});

  expect((await report(SMALL)).body).toMatchObject({
    dataDate: '2026-03-31',
    stale: true,
  });
  service.open();
  await expect
    .poll(async () => (await report(SMALL)).body, EVENTUALLY)
    .toMatchObject({dataDate: '2026-06-30', stale: false});
});

test('50 callers of one dong cause one build', async () => {
  const {standIn, report} = await serverWithStandIn({latencyMs: 50});
  const answers = await Promise.all(
    Array.from({length: 50}, () => report(BIG)),
  );

  expect(answers.map(({body}) => body.totalStores)).toEqual(
    Array(50).fill(2006),
  );
  expect(standIn.pagesOf(BIG.code)).toEqual([1, 2, 3]);
});

test('an older data month never replaces a newer', async () => {
  const {standIn, report, clock} = await serverWithStandIn({
    dataMonth: '202606',
  });
  await report(ELSEWHERE);
  standIn.dataMonth = '202603';
  standIn.rows = standIn.rows.slice(0, -1);
  clock.offset = 31 * DAY_MS;

  await report(ELSEWHERE);
  expect((await report(ELSEWHERE)).body).toMatchObject({
    dataDate: '2026-06-30',
    totalStores: 4,
  });
  expect(standIn.pagesOf(ELSEWHERE.code).length).toBeLessThanOrEqual(2);
});

test('with no key, an imported snapshot is served as it is at any age', async () => {
  const {env, report, clock} = await marketServer();
  await runCli(['import', writeStoreFile(env.DATA_DIR, [SMALL])], env);
  clock.offset = 400 * DAY_MS;

  expect((await report(SMALL)).body).toMatchObject({
    totalStores: 5,
    stale: false,
  });
  expect((await report(BIG)).status).toBe(404);
});

test('a server that shuts down answers those who wait for a build', async () => {
  const {standIn, server, report} = await serverWithStandIn({
    intercept: () => stall,
  });
  const waiting = report(BIG);
  await expect.poll(() => standIn.calls, EVENTUALLY).toHaveLength(1);
  await server.close();

  expect((await waiting).status).toBe(503);
});

describe.each(['03', '00'] as const)('with %s for no data', emptyResult => {
  const EMPTY = {code: '30170999'};

  test('a listed dong with no stores reports zero, dated like the rest', async () => {
    const {standIn, report} = await serverWithStandIn({emptyResult});
    standIn.regions.set(EMPTY.code, '빈동');
    await report(ELSEWHERE);

    expect((await report(EMPTY)).body).toMatchObject({
      totalStores: 0,
      sectors: [],
      subCategories: [],
      dataDate: '2026-03-31',
    });
  });

  test('zero with nothing else held takes the fetch date, and yields to stores', async () => {
    const {standIn, report, get, clock} = await serverWithStandIn({
      emptyResult,
    });
    standIn.rows = [];
    const {body} = await report(SMALL);
    expect(body.dataDate).toBe(koreanDate(Date.parse(body.fetchedAt)));
    await get(`/districts/${DISTRICT}`);

    standIn.rows = storeRows([SMALL]);
    clock.offset = 31 * DAY_MS;
    expect((await report(SMALL)).body.totalStores).toBe(5);
  });

  test('a dong retired since the list was fetched is 404, not zero', async () => {
    const {standIn, report, get} = await serverWithStandIn({emptyResult});
    standIn.regions.set(EMPTY.code, '빈동');
    expect((await get(`/regions?parent=${DISTRICT}`)).body).toHaveLength(3);
    standIn.regions.delete(EMPTY.code);

    expect((await report(EMPTY)).status).toBe(404);
    expect((await get(`/regions?parent=${DISTRICT}`)).body).toHaveLength(2);
  });
});

test('an empty answer never replaces a snapshot with stores', async () => {
  const {standIn, report, clock} = await serverWithStandIn();
  await report(SMALL);
  standIn.intercept = call => (call.kind === 'stores' ? noData : undefined);
  clock.offset = 31 * DAY_MS;

  expect((await report(SMALL)).body).toMatchObject({
    totalStores: 5,
    stale: true,
  });
});

test('codes that are no dong are 404, and soon cost no calls', async () => {
  const {standIn, report} = await serverWithStandIn();
  for (const code of ['30170', '3017064000', 'abcdefgh', "3017064'"]) {
    expect((await report({code})).status).toBe(404);
  }
  expect(standIn.calls).toEqual([]);

  expect((await report({code: '30170111'})).status).toBe(404);
  const {length} = standIn.calls;
  for (const code of ['30170112', '30999111', '99999999']) {
    expect((await report({code})).status).toBe(404);
  }
  expect(standIn.calls).toHaveLength(length);
});
