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
import {altered, noData, PASSING_FAULTS} from '../support/storeServiceFaults';

const URL = `/districts/${DISTRICT}`;
const THIRD = {...SMALL, code: '30170650'};
const totalsOf = ({body}) => body.dongs.map(dong => dong.totalStores);

test("asking for a dong fetches its district, and so its neighbours' reports", async () => {
  const {standIn, report, get} = await serverWithStandIn();
  await report(SMALL);
  await expect
    .poll(() => standIn.pagesOf(DISTRICT), EVENTUALLY)
    .toEqual([1, 2, 3]);

  expect((await get(URL)).body).toEqual({
    dataDate: '2026-03-31',
    totalStores: 2011,
    dongs: [
      {code: SMALL.code, name: '보기2동', totalStores: 5, counts: {I21201: 5}},
      {
        code: BIG.code,
        name: '보기10동',
        totalStores: 2006,
        counts: {I21201: 1200, G20405: 800, S20701: 3, P10609: 2, Q10211: 1},
      },
    ],
  });
  expect((await report(BIG)).body.totalStores).toBe(2006);
  expect(standIn.pagesOf(BIG.code)).toEqual([]);
  expect(standIn.pagesOf(DISTRICT)).toEqual([1, 2, 3]);
});

test('no report waits for a district, which answers 202 meanwhile', async () => {
  const lastPage = gate();
  const {report, get} = await serverWithStandIn({
    intercept: ({code, page}) =>
      code === DISTRICT && page === 3 ? lastPage.opened : undefined,
  });
  withTimings({shortWait: 50, call: 50_000});
  expect((await report(SMALL)).status).toBe(200);
  await expect
    .poll(() => get(URL), EVENTUALLY)
    .toEqual({status: 202, body: {pagesDone: 2, pagesTotal: 3}});

  expect((await report(BIG)).status).toBe(200);
  expect((await report(ELSEWHERE)).status).toBe(200);
  lastPage.open();
});

test('a district with a dong missing is 404, however many are held', async () => {
  const {report, get} = await serverWithStandIn({
    rows: storeRows([BIG, SMALL, THIRD]),
    intercept: ({kind, code}) =>
      kind === 'stores' && code === DISTRICT
        ? PASSING_FAULTS['a cut-off answer']
        : undefined,
  });
  await report(SMALL);
  await report(BIG);
  expect((await get(URL)).status).toBe(404);

  await report(THIRD);
  expect((await get(URL)).body.totalStores).toBe(2016);
});

test('unknown districts and those of one dong are 404', async () => {
  const {get} = await serverWithStandIn();
  for (const code of ['31110', '30999', '99999', BIG.code, 'x']) {
    expect((await get(`/districts/${code}`)).status).toBe(404);
  }
});

test('a listed dong with no stores is part of its district', async () => {
  const {standIn, get} = await serverWithStandIn();
  standIn.regions.set('30170999', '빈동');

  expect(totalsOf(await get(URL))).toEqual([5, 2006, 0]);
});

test('an empty answer for a whole district makes no dong zero', async () => {
  const {get, report} = await serverWithStandIn({
    intercept: ({kind, code}) =>
      kind === 'stores' && code === DISTRICT ? noData : undefined,
  });

  expect((await get(URL)).status).toBe(404);
  expect((await report(SMALL)).body.totalStores).toBe(5);
});

test('a new data month renews the whole district, less its retired dongs', async () => {
  const {standIn, report, get, clock} = await serverWithStandIn({
    rows: storeRows([BIG, SMALL, THIRD]),
  });
  await get(URL);
  standIn.rows = storeRows([BIG, SMALL]).slice(6);
  standIn.regions.delete(THIRD.code);
  standIn.dataMonth = '202606';
  clock.offset = 31 * DAY_MS;
  await report(SMALL);

  const district = await get(URL);
  expect(district.body.dataDate).toBe('2026-06-30');
  expect(totalsOf(district)).toEqual([5, 2000]);
  expect((await report(THIRD)).status).toBe(404);
});

test('a district that cannot be made whole is not fetched over and over', async () => {
  const {standIn, env, get} = await serverWithStandIn();
  const file = writeStoreFile(env.DATA_DIR, [SMALL], 'stores_202606.csv');
  await runCli(['import', file], env);

  expect((await get(URL)).status).toBe(404);
  expect((await get(URL)).status).toBe(404);
  expect(standIn.pagesOf(DISTRICT)).toEqual([1, 2, 3]);
});

test('rows that name no dong are counted by asking for each dong', async () => {
  const {get} = await serverWithStandIn({
    intercept: ({kind, code}) =>
      kind === 'stores' && code === DISTRICT
        ? altered(({body}) => (body.items[0].adongCd = ''))
        : undefined,
  });

  expect(totalsOf(await get(URL))).toEqual([5, 2006]);
});

describe('with files alone', () => {
  async function afterImporting(...editions) {
    const {env, get} = await marketServer();
    for (const [month, dongs] of editions) {
      const file = writeStoreFile(env.DATA_DIR, dongs, `stores_${month}.csv`);
      expect((await runCli(['import', file], env)).code).toBe(0);
    }
    return get(URL);
  }

  test('one dong is no district', async () => {
    expect((await afterImporting([202603, [SMALL]])).status).toBe(404);
  });

  test('months are never mixed', async () => {
    const district = await afterImporting(
      [202603, [BIG, SMALL, THIRD]],
      [202606, [SMALL]],
    );
    expect(district.status).toBe(404);
  });

  test('a dong that a later file has dropped is left out', async () => {
    const district = await afterImporting(
      [202603, [BIG, SMALL, THIRD]],
      [202606, [BIG, SMALL]],
    );
    expect(district.body.dataDate).toBe('2026-06-30');
    expect(totalsOf(district)).toEqual([5, 2006]);
  });
});
