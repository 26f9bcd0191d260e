import {BUNDLED_RATES} from '@sba/core';
import {expect, test} from 'vitest';
import {loadStarterContent} from '../src/content/starter/load';
import {editorServer} from './support/editor';
import {testContext, testServer} from './support/testServer';

test('the starter content is complete and passes the editing rules', async () => {
  const {read, call} = await editorServer();
  const entries = await read('qa');
  for (const category of ['labor', 'tax']) {
    expect(
      entries.filter(entry => entry.category === category).length,
    ).toBeGreaterThanOrEqual(12);
  }
  for (const entry of entries) {
    expect(entry).toMatchObject({
      source: expect.stringMatching(/제\d+조/),
      asOf: expect.stringMatching(/^20/),
    });
  }
  expect(
    (await read('tips')).filter(tip => tip.cards.length >= 4),
  ).toHaveLength(8);
  expect(await read('ads')).toMatchObject([
    {
      linkUrl: 'app://calculators',
      dailyCap: 3,
      published: true,
      startsAt: '',
      endsAt: '',
    },
  ]);
  for (const kind of ['qa', 'tips', 'ads', 'rates']) {
    for (const record of await read(kind)) {
      const saved = await call('PUT', `${kind}/${record.id}`, record);
      expect(saved.statusCode, saved.body).toBe(200);
    }
  }
});

test('servers that start together load it once', async () => {
  const {context} = await testContext();
  await Promise.all([1, 2, 3].map(() => loadStarterContent(context)));
  const revision = await context.db
    .selectFrom('revision')
    .selectAll()
    .where('topic', '=', 'tip')
    .execute();
  expect(revision).toEqual([{topic: 'tip', revision: 1}]);
  expect(
    await context.db.selectFrom('tip').select('id').execute(),
  ).toHaveLength(8);
});

test('a restart undoes no change or deletion', async () => {
  const {env, call, edit, read} = await editorServer();
  await edit('qa/payslip', {question: '고친 질문'});
  const deleted = [
    'qa/breaks',
    'tips/first-hire',
    'ads/calculators',
    'rates/2026',
  ];
  for (const path of deleted) {
    await call('DELETE', `${path}?version=1`);
  }
  await testServer(env);
  expect((await read('qa/payslip')).question).toBe('고친 질문');
  for (const path of deleted) {
    expect((await call('GET', path)).statusCode).toBe(404);
  }
});

test('a release’s newer rates replace only a set that no editor touched', async () => {
  const {env, context, edit} = await editorServer();
  const [untouched, corrected] = BUNDLED_RATES;
  await edit(`rates/${corrected.year}`, {minimumWage: 20_000});
  await context.db
    .updateTable('rates')
    .set({checkedOn: '2020-01-01'})
    .execute();
  await context.db
    .updateTable('rates')
    .set({config: JSON.stringify({...untouched, minimumWage: 9000})})
    .where('id', '=', String(untouched.year))
    .execute();
  const {server} = await testServer(env);
  const served = async ({year}) =>
    (await server.inject(`/rates?year=${year}`)).json();
  expect(await served(untouched)).toEqual(untouched);
  expect((await served(corrected)).minimumWage).toBe(20_000);
});
