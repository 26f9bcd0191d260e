import {districtSchema, marketSnapshotSchema} from '@sba/core';
import {expect, test} from 'vitest';
import {runCli} from '../support/cli';
import {writeStoreFile} from '../support/storeFiles';
import {testServer} from '../support/testServer';

const DONG = '00110510';

test('a server with no key and no data offers marked sample data', async () => {
  const {server} = await testServer();
  const get = async url => (await server.inject(url)).json();

  const [province] = await get('/regions');
  const [district] = await get(`/regions?parent=${province.code}`);
  const dongs = await get(`/regions?parent=${district.code}`);
  const found = await get(`/regions?q=${encodeURI('보기')}`);
  expect(found).not.toEqual([]);
  for (const region of [province, district, ...dongs, ...found]) {
    expect(region.sample).toBe(true);
  }

  const report = marketSnapshotSchema.parse(await get(`/market/${DONG}`));
  expect(report).toMatchObject({sample: true, stale: false});
  expect(report.sectors).toHaveLength(10);
  expect(report.subCategories.filter(type => type.shops)).not.toEqual([]);
  const whole = districtSchema.parse(await get(`/districts/${district.code}`));
  expect(whole.dongs).toHaveLength(dongs.length);
  expect(await get('/categories')).toContainEqual(
    expect.objectContaining({subCode: 'I21201', subName: '카페'}),
  );
  expect((await server.inject('/market/30170640')).statusCode).toBe(404);
});

test('a running server drops all of the sample after an import', async () => {
  const {server, env} = await testServer();
  const urls = [
    '/regions',
    '/regions?parent=00',
    `/regions?q=${encodeURI('보기')}`,
    '/categories',
    `/market/${DONG}`,
    '/districts/00110',
  ];
  const look = () =>
    Promise.all(
      urls.map(async url => {
        const answer = await server.inject(url);
        return answer.statusCode === 200 ? answer.json() : answer.statusCode;
      }),
    );
  await look();

  const file = writeStoreFile(env.DATA_DIR, [
    {
      code: '30170640',
      names: ['대전광역시', '서구', '둔산2동'],
      types: [['I21201', '카페', 3]],
    },
  ]);
  expect((await runCli(['import', file], env)).code).toBe(0);

  await expect
    .poll(look, {timeout: 20_000})
    .toEqual([
      [{code: '30', level: 1, parentCode: null, name: '대전광역시'}],
      [],
      [],
      [{mainCode: 'I2', mainName: '음식', subCode: 'I21201', subName: '카페'}],
      404,
      404,
    ]);
  expect((await server.inject('/market/30170640')).json().sample).toBe(false);
});

test('a server with a key offers no sample, even while the service is down', async () => {
  const {server} = await testServer({STORE_API_KEY: 'made-up'});

  expect((await server.inject('/regions')).statusCode).toBe(503);
  expect((await server.inject(`/market/${DONG}`)).statusCode).toBe(503);
  expect((await server.inject('/categories')).json()).toEqual([]);
});
