import {describe, expect, test} from 'vitest';
import {
  BIG,
  DAY_MS,
  marketServer,
  serverWithStandIn,
  SMALL,
  withTimings,
} from '../support/market';
import {
  altered,
  MISMATCHES,
  noData,
  OPERATOR_FAULTS,
  PASSING_FAULTS,
  QUOTA_FAULTS,
} from '../support/storeServiceFaults';
import {STAND_IN_KEY} from '../support/storeServiceStandIn';

const RIGHT_COUNTS = BIG.types.map(([subCode, , count]) => ({subCode, count}));
const RIGHT = {totalStores: 2006, subCategories: RIGHT_COUNTS};
const SECRET = STAND_IN_KEY.split('+')[0];
const isLastPage = call => call.code === BIG.code && call.page === 3;

describe.each(Object.entries({...PASSING_FAULTS, ...MISMATCHES}))(
  '%s',
  (name, fault) => {
    test('gives 503 while it lasts, and right figures when it strikes once', async () => {
      const {standIn, report, logLines} = await serverWithStandIn();
      const stalls = /stall|no answer/.test(name);
      withTimings({call: stalls ? 300 : 30_000});
      standIn.intercept = call => (isLastPage(call) ? fault : undefined);
      const failed = await report(BIG);
      expect(failed.status).toBe(503);
      expect(logLines.join()).toContain(`Could not build dong ${BIG.code}`);

      withTimings({call: stalls ? 3000 : 30_000});
      let strikes = 1;
      standIn.intercept = call =>
        isLastPage(call) && strikes-- > 0 ? fault : undefined;
      expect((await report(BIG)).body).toMatchObject({...RIGHT, stale: false});
      expect(JSON.stringify([failed, logLines])).not.toContain(SECRET);
    });
  },
);

test.each(Object.entries({...OPERATOR_FAULTS, ...QUOTA_FAULTS}))(
  '%s is not retried, and the log names the setting to check',
  async (_name, fault) => {
    const {standIn, report, logLines} = await serverWithStandIn({
      intercept: () => fault,
    });
    const failed = await report(BIG);

    expect(failed.status).toBe(503);
    expect(standIn.calls).toHaveLength(1);
    expect(logLines.join()).toMatch(/STORE_API_(KEY|URL|DAILY_CALLS)/);
    expect(JSON.stringify([failed, logLines])).not.toContain(SECRET);
  },
);

test.each([
  ['a passing fault', PASSING_FAULTS['a cut-off answer']],
  ['pages that do not add up', MISMATCHES['a short page']],
  ['a refused key', OPERATOR_FAULTS['reason 30']],
  ['a spent quota', QUOTA_FAULTS['reason 22 as JSON']],
])('after %s the old snapshot is served, marked stale', async (_, fault) => {
  const {standIn, report, clock} = await serverWithStandIn();
  const before = await report(BIG);
  standIn.intercept = call => (call.kind === 'stores' ? fault : undefined);
  clock.offset = 31 * DAY_MS;

  expect((await report(BIG)).body).toMatchObject({
    ...RIGHT,
    dataDate: before.body.dataDate,
    stale: true,
  });
});

test('a quarter that turns between pages gives the new month whole', async () => {
  const {standIn, report} = await serverWithStandIn();
  standIn.intercept = call => {
    if (call.page === 2 && standIn.dataMonth === '202603') {
      standIn.dataMonth = '202606';
      standIn.rows = standIn.rows.slice(100);
    }
  };

  expect((await report(BIG)).body).toMatchObject({
    dataDate: '2026-06-30',
    totalStores: 1906,
  });
});

test('one stray empty answer is not reported as zero stores', async () => {
  const {standIn, report} = await serverWithStandIn();
  standIn.intercept = () => (standIn.calls.length === 1 ? noData : undefined);

  expect((await report(BIG)).body).toMatchObject(RIGHT);
});

test('a service that has no data for anything gives 503, not zero or 404', async () => {
  const {report, get} = await serverWithStandIn({intercept: () => noData});

  expect((await report(BIG)).status).toBe(503);
  expect((await get('/regions')).status).toBe(503);
});

test('a dong of over 100,000 stores fails after one call', async () => {
  const {standIn, report, logLines} = await serverWithStandIn({
    intercept: () => altered(({body}) => (body.totalCount = 100_001)),
  });

  expect((await report(BIG)).status).toBe(503);
  expect(standIn.calls).toHaveLength(1);
  expect(logLines.join()).toContain('over the limit');
});

test('rows need no more than an id, a name and a type', async () => {
  const {report} = await serverWithStandIn({
    intercept: call =>
      call.kind === 'regions'
        ? undefined
        : altered(({body}) => {
            body.items = body.items.map(item => ({
              bizesId: item.bizesId,
              bizesNm: item.bizesNm,
              indsLclsCd: item.indsLclsCd,
              indsLclsNm: `${item.indsLclsNm} `,
              indsSclsCd: item.indsSclsCd,
              indsSclsNm: `${item.indsSclsNm} `,
              rdnmAdr: null,
            }));
          }),
  });
  const {body} = await report(BIG);

  expect(body).toMatchObject(RIGHT);
  expect(body.subCategories.at(-1)).toMatchObject({
    mainName: '보건의료',
    subName: '한의원',
    shops: [{name: '보기 한의원 1', address: ''}],
  });
});

test('the key works in its percent-encoded form too', async () => {
  const {report} = await serverWithStandIn(
    {},
    {STORE_API_KEY: encodeURIComponent(STAND_IN_KEY)},
  );

  expect((await report(SMALL)).status).toBe(200);
});

test('a spent quota stops every server until the next Korean day', async () => {
  const {standIn, env, report} = await serverWithStandIn({
    intercept: () => QUOTA_FAULTS['reason 22 as JSON'],
  });
  await report(BIG);
  standIn.intercept = undefined;
  const other = await marketServer(env);

  expect((await other.report(SMALL)).status).toBe(503);
  expect(standIn.calls).toHaveLength(1);
  other.clock.offset = DAY_MS;
  expect((await other.report(SMALL)).status).toBe(200);
});

test('a key that keeps being refused is given a rest', async () => {
  const {standIn, report, clock} = await serverWithStandIn(
    {},
    {STORE_API_KEY: 'another key'},
  );
  withTimings({longestRest: 600_000});
  for (let minutes = 0; minutes < 20; minutes += 0.5) {
    clock.offset = minutes * 60_000;
    expect((await report({code: `30170${100 + minutes * 2}`})).status).toBe(
      503,
    );
  }

  expect(standIn.calls.length).toBeLessThan(20);
});

test('a per-second limit slows a build down, and it still ends whole', async () => {
  const {standIn, report} = await serverWithStandIn({callsPerSecond: 1});
  withTimings({throttle: 1000});

  expect((await report(BIG)).body).toMatchObject(RIGHT);
  expect(standIn.throttled).toBeLessThan(8);
});
