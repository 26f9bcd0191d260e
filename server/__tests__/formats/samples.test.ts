import {randomUUID} from 'node:crypto';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {expect, test} from 'vitest';
import {databaseForTest, POSTGRES_URL, runSql} from '../support/database';
import {editorServer} from '../support/editor';
import {AD, DEVICE, MOMENT, PICTURE, QA, TIP} from './records';

const SAMPLES = readdirSync(new URL('.', import.meta.url)).filter(name =>
  name.endsWith(POSTGRES_URL ? '.postgres.sql' : '.sqlite.sql'),
);

async function serverOn(sample: string) {
  const env = await databaseForTest();
  const dump = readFileSync(new URL(sample, import.meta.url), 'utf8');
  if (POSTGRES_URL) {
    await runSql(dump, env.DATABASE_URL);
  } else {
    new Sqlite(join(env.DATA_DIR, 'sba.sqlite')).exec(dump).close();
  }
  const opened = await editorServer(env);
  opened.clock.offset = Date.parse(MOMENT) - Date.now();
  const get = async (url: string) => (await opened.server.inject(url)).json();
  return {...opened, get};
}

test.each(SAMPLES)('the market data of %s opens whole', async sample => {
  const {get} = await serverOn(sample);
  expect(await get('/regions?q=한빛2')).toMatchObject([
    {code: '90110502', path: '보기시 가람구 한빛2동'},
  ]);
  const report = await get('/market/90110501');
  expect(report).toMatchObject({dataDate: '2026-03-31', totalStores: 10, fetchedAt: MOMENT});
  expect(report.sectors[0]).toEqual({code: 'I2', name: '음식', count: 5});
  expect(report.subCategories).toContainEqual({
    mainCode: 'S2',
    mainName: '수리·개인',
    subCode: 'S20701',
    subName: '미용실',
    count: 1,
    shops: [{name: '보기 미용실 1', address: '보기시 가람구 보기로 1'}],
  });
  expect(await get('/districts/90110')).toMatchObject({totalStores: 25});
  expect(await get('/categories')).toHaveLength(6);
});

test.each(SAMPLES)('the editor’s records of %s open whole', async sample => {
  const {server, get, read, edit} = await serverOn(sample);
  const tip = await get('/tips/sample');
  expect(tip).toMatchObject({title: TIP.title, cards: [{text: TIP.text}]});
  expect((await server.inject(tip.cards[0].imageUrl)).rawPayload).toEqual(PICTURE);
  expect(await get('/qa/sample')).toMatchObject({question: QA.question});
  expect(await read('qa/sample')).toMatchObject(QA);
  expect(await get('/rates')).toMatchObject({year: 2026, minimumWage: 12_340});
  expect(await read('ads/sample')).toMatchObject({...AD, showings: 7, taps: 2});
  expect(await read('crashes')).toMatchObject([{kind: 'TypeError', crashes: 3, installs: 1}]);
  expect((await edit('qa/sample', {cautions: '고침'})).statusCode).toBe(200);
});

test.each(SAMPLES)('the ad caps of %s still hold', async sample => {
  const {server, read} = await serverOn(sample);
  const hiddenAdIds = (await read('ads')).map(ad => ad.id).filter(id => id !== 'sample');
  const next = (deviceId: string) =>
    server.inject({method: 'POST', url: '/ads/next', payload: {deviceId, hiddenAdIds}});
  expect((await next(DEVICE)).statusCode).toBe(204);
  expect((await next(randomUUID())).json()).toMatchObject({id: 'sample'});
});
