import {expect, test} from 'vitest';
import {runCli} from '../support/cli';
import {
  BIG,
  DISTRICT,
  ELSEWHERE,
  serverWithStandIn,
  SMALL,
} from '../support/market';
import {MISMATCHES, QUOTA_FAULTS} from '../support/storeServiceFaults';

const LAST_DISTRICT = '31110';

async function refreshable() {
  const opened = await serverWithStandIn();
  const refresh = (codes: string[], settings = {}) =>
    runCli(['refresh', ...codes], {...opened.env, ...settings});
  return {...opened, refresh};
}

test('with no code it rebuilds the country by district, so that no user waits', async () => {
  const {standIn, refresh, report, get} = await refreshable();

  expect(await refresh([])).toEqual({
    code: 0,
    stdout:
      '[1/2] 서구 (30170): rebuilt\n[2/2] 중구 (31110): rebuilt\n2 of 2 rebuilt.\n',
    stderr: '',
  });
  const calls = [...standIn.calls];
  expect(calls.filter(call => call.kind === 'stores')).toHaveLength(4);
  expect((await report(BIG)).body.totalStores).toBe(2006);
  expect((await report(ELSEWHERE)).body.totalStores).toBe(4);
  expect((await get(`/districts/${DISTRICT}`)).status).toBe(200);
  expect(standIn.calls).toEqual(calls);
});

test.each(['31', LAST_DISTRICT, ELSEWHERE.code])(
  '%s is rebuilt however new it is, and a running server shows it',
  async code => {
    const {standIn, refresh, report} = await refreshable();
    await refresh([code]);
    await report(ELSEWHERE);
    standIn.rows.pop();

    expect((await refresh([code])).code).toBe(0);
    await expect
      .poll(async () => (await report(ELSEWHERE)).body.totalStores, {
        timeout: 20_000,
      })
      .toBe(3);
    expect(standIn.pagesOf(DISTRICT)).toEqual([]);
  },
);

test("it stops short of the users' fifth of the budget, and carries on from there", async () => {
  const {standIn, refresh} = await refreshable();
  // Four lists and three pages complete the first district.
  const stopped = await refresh([], {STORE_API_DAILY_CALLS: '9'});

  expect(stopped.code).toBe(1);
  expect(stopped.stderr).toMatch(/^sba: 1 of 2 rebuilt: .*budget.*again.*\n$/);
  expect(standIn.calls).toHaveLength(7);
  expect((await refresh([])).code).toBe(0);
  expect(standIn.pagesOf(DISTRICT)).toEqual([1, 2, 3]);
  expect(standIn.pagesOf(LAST_DISTRICT)).toEqual([1]);
});

test('it does not start on pages that the budget cannot finish', async () => {
  const {standIn, refresh} = await refreshable();
  await refresh([], {STORE_API_DAILY_CALLS: '8'});

  expect(standIn.pagesOf(DISTRICT)).toEqual([1]);
});

test("it stops at once when the service's quota is spent", async () => {
  const {standIn, refresh} = await refreshable();
  standIn.intercept = call =>
    call.kind === 'stores' ? QUOTA_FAULTS['reason 22 as JSON'] : undefined;

  expect((await refresh([])).stderr).toMatch(/^sba: 0 of 2 .*quota.*\n$/);
  expect(standIn.pagesOf(LAST_DISTRICT)).toEqual([]);
});

test('a district that fails stores nothing, holds up no other and alone is redone', async () => {
  const {standIn, refresh, context} = await refreshable();
  standIn.intercept = call =>
    call.page === 2 ? MISMATCHES['a short page'] : undefined;
  const failed = await refresh([]);

  expect(failed.code).toBe(1);
  expect(failed.stderr).toMatch(/^sba: 1 of 2 rebuilt: 30170 failed.*\n$/);
  expect(
    await context.db.selectFrom('snapshot').select('dongCode').execute(),
  ).toEqual([{dongCode: ELSEWHERE.code}]);
  standIn.intercept = undefined;
  expect((await refresh([])).code).toBe(0);
  expect(standIn.pagesOf(LAST_DISTRICT)).toEqual([1]);
});

test.each([
  [[], {STORE_API_KEY: ''}, 'STORE_API_KEY is not set'],
  [[], {STORE_API_KEY: 'another key'}, 'does not know the key'],
  [['3017'], {}, '"3017" is not a region code'],
  [[SMALL.code, '30999'], {}, 'no region with code 30999'],
])('%j with %j fails in one line', async (codes, settings, cause) => {
  const {refresh} = await refreshable();
  const {code, stdout, stderr} = await refresh(codes, settings);

  expect([code, stdout]).toEqual([1, '']);
  expect(stderr.trim().split('\n')).toEqual([expect.stringContaining(cause)]);
});
