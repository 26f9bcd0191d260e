import {expect, onTestFinished, test} from 'vitest';
import {CallBudget} from '../../src/storeService/callBudget';
import {Pacer, type Priority} from '../../src/storeService/pacer';
import {serveCli} from '../support/cli';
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
import {stall} from '../support/storeServiceFaults';
import {testContext} from '../support/testServer';

test('two servers and 50 callers of one cold dong cause one build', async () => {
  const first = await serverWithStandIn({latencyMs: 50});
  withTimings({lease: 60_000});
  const servers = [first, await marketServer(first.env)];
  const answers = await Promise.all(
    Array.from({length: 50}, (_, index) => servers[index % 2].report(BIG)),
  );

  expect(answers.map(({body}) => body.totalStores)).toEqual(
    Array(50).fill(2006),
  );
  expect(first.standIn.pagesOf(BIG.code)).toEqual([1, 2, 3]);
  await Promise.all(servers.map(({get}) => get(`/districts/${DISTRICT}`)));
  expect(first.standIn.pagesOf(DISTRICT)).toEqual([1, 2, 3]);
});

test("a server shows the progress of another's build", async () => {
  const lastPage = gate();
  const {standIn, env, report} = await serverWithStandIn({
    intercept: call => (call.page === 3 ? lastPage.opened : undefined),
  });
  withTimings({firstWait: 50, shortWait: 50, call: 50_000});
  const other = await marketServer(env);
  await report(BIG);
  await expect.poll(() => standIn.calls, EVENTUALLY).toHaveLength(3);

  await expect
    .poll(() => other.report(BIG), EVENTUALLY)
    .toEqual({status: 202, body: {pagesDone: 2, pagesTotal: 3}});
  lastPage.open();
});

test('kill -9 during a build stores nothing and blocks nobody', async () => {
  const {standIn, env, context, report} = await serverWithStandIn({
    intercept: call => (call.page === 3 ? stall : undefined),
  });
  const doomed = await serveCli(env);
  onTestFinished(async () => {
    await doomed.stop('SIGKILL');
  });
  const cutOff = fetch(`${doomed.url}/market/${BIG.code}`).catch(() => {});
  await expect.poll(() => standIn.calls, EVENTUALLY).toHaveLength(3);
  await doomed.stop('SIGKILL');
  await cutOff;
  standIn.intercept = undefined;

  const stored = await context.db.selectFrom('snapshot').selectAll().execute();
  expect(stored).toEqual([]);
  expect((await report(BIG)).body.totalStores).toBe(2006);
});

test('the budget is shared, keeps a fifth for users, and renews at Korean midnight', async () => {
  const first = await testContext({STORE_API_DAILY_CALLS: '10'});
  const contexts = [first.context, (await testContext(first.env)).context];
  async function granted(priority: Priority, at: string) {
    const results = await Promise.allSettled(
      Array.from({length: 20}, (_, index) =>
        new CallBudget({
          ...contexts[index % 2],
          now: () => Date.parse(at),
        }).take(priority),
      ),
    );
    return results.filter(({status}) => status === 'fulfilled').length;
  }

  expect(await granted('background', '2027-03-01T00:00:00+09:00')).toBe(8);
  expect(await granted('user', '2027-03-01T23:59:59+09:00')).toBe(2);
  expect(await granted('user', '2027-03-02T00:00:00+09:00')).toBe(10);
});

test('a spent budget stops the calls, and stored reports are still served', async () => {
  const {standIn, report, clock} = await serverWithStandIn(
    {},
    {STORE_API_DAILY_CALLS: '1'},
  );
  expect((await report(SMALL)).status).toBe(200);
  expect((await report(ELSEWHERE)).status).toBe(503);
  expect((await report(SMALL)).status).toBe(200);
  expect(standIn.calls).toHaveLength(1);

  clock.offset = DAY_MS;
  expect((await report(ELSEWHERE)).status).toBe(200);
});

test("a user's call goes ahead of background calls that were waiting", async () => {
  const pacer = new Pacer();
  const {signal} = new AbortController();
  const order: Priority[] = [];
  pacer.slowDown(performance.now(), 500);
  await Promise.all(
    (['background', 'background', 'user'] as const).map(async priority => {
      await pacer.turn({priority, signal});
      order.push(priority);
    }),
  );

  expect(order).toEqual(['user', 'background', 'background']);
});
