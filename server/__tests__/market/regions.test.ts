import type {Region} from '@sba/core';
import {describe, expect, test} from 'vitest';
import {levelOf, parentOf} from '../../src/market/regionCodes';
import {RegionSearch} from '../../src/market/regionSearch';
import {runCli} from '../support/cli';
import {
  BIG,
  DAY_MS,
  DISTRICT,
  ELSEWHERE,
  serverWithStandIn,
  SMALL,
  withTimings,
} from '../support/market';
import {writeStoreFile} from '../support/storeFiles';
import {noData, PASSING_FAULTS, stall} from '../support/storeServiceFaults';

const DONGS = `/regions?parent=${DISTRICT}`;
const namesOf = ({body}) => body.map(region => region.name);

test('lists come from the service, once, with 2동 before 10동', async () => {
  const {standIn, get} = await serverWithStandIn();

  expect((await get('/regions')).body).toEqual([
    {code: '30', level: 1, parentCode: null, name: '보기시'},
    {code: '31', level: 1, parentCode: null, name: '예시남도'},
  ]);
  expect((await get('/regions?parent=30')).body).toEqual([
    {code: DISTRICT, level: 2, parentCode: '30', name: '서구'},
  ]);
  expect(namesOf(await get(DONGS))).toEqual(['보기2동', '보기10동']);
  await get(DONGS);
  expect((await get('/regions?parent=77')).body).toEqual([]);
  expect((await get(`/regions?parent=${BIG.code}`)).body).toEqual([]);
  expect((await get('/regions?parent=3%')).status).toBe(400);
  expect(standIn.calls).toHaveLength(3);
});

test('lists are renewed after a week, and a retired province takes its dongs along', async () => {
  const {standIn, get, report, clock} = await serverWithStandIn();
  await report(SMALL);
  await get(`/districts/${DISTRICT}`);
  standIn.regions.delete('30');
  standIn.regions.set('12', '통합시');

  clock.offset = 6 * DAY_MS;
  expect(namesOf(await get('/regions'))).toEqual(['보기시', '예시남도']);
  clock.offset = 7 * DAY_MS;
  expect(namesOf(await get('/regions'))).toEqual(['예시남도', '통합시']);
  expect((await report(SMALL)).status).toBe(404);
  expect((await get(`/districts/${DISTRICT}`)).status).toBe(404);
  expect((await get(DONGS)).body).toEqual([]);
  expect((await get('/regions?q=보기')).body).toEqual([]);
});

test.each([
  ['fails', PASSING_FAULTS['reason 04 as JSON']],
  ['stalls', stall],
  ['gives an empty one', noData],
])('a held list is served when the service %s', async (_name, fault) => {
  const {standIn, get, clock} = await serverWithStandIn();
  await get(DONGS);
  standIn.intercept = call => (call.code === DISTRICT ? fault : undefined);
  clock.offset = 8 * DAY_MS;
  withTimings({shortWait: 1000});

  expect(namesOf(await get(DONGS))).toEqual(['보기2동', '보기10동']);
});

test("an imported file neither shortens the service's lists nor revives old codes", async () => {
  const {standIn, env, get, report} = await serverWithStandIn();
  standIn.regions.delete('31');
  await get('/regions');
  await runCli(
    ['import', writeStoreFile(env.DATA_DIR, [SMALL, ELSEWHERE])],
    env,
  );

  expect(namesOf(await get(DONGS))).toEqual(['보기2동', '보기10동']);
  expect(namesOf(await get('/regions'))).toEqual(['보기시']);
  expect((await report(ELSEWHERE)).status).toBe(404);
});

test('a search finds dongs whose lists nobody has opened', async () => {
  const {get} = await serverWithStandIn();

  expect((await get('/regions?q=모형')).body).toEqual([
    {
      code: ELSEWHERE.code,
      level: 3,
      parentCode: '31110',
      name: '모형동',
      path: '예시남도 중구 모형동',
    },
  ]);
  expect(await get('/regions?q=없는곳')).toEqual({status: 200, body: []});
});

test('a search with no lists to look in is 503, not "nothing found"', async () => {
  const {get} = await serverWithStandIn({}, {STORE_API_KEY: 'another key'});

  expect((await get('/regions?q=모형')).status).toBe(503);
});

describe('dong search', () => {
  const search = new RegionSearch(
    Object.entries({
      11: '서울특별시',
      11500: '강서구',
      11500510: '가양동',
      11500520: '화곡제1동',
      30: '대전광역시',
      30170: '서구',
      30170510: '가양동',
      30170630: '둔산10동',
      30170640: '둔산2동',
      36: '세종특별자치시',
      36110: '세종특별자치시',
      36110510: '한솔동',
      43: '충청북도',
      43111: '청주시 상당구',
      43111510: '서둔산면',
    }).map(
      ([code, name]) =>
        ({
          code,
          name,
          level: levelOf(code),
          parentCode: parentOf(code),
        }) as Region,
    ),
  );
  const DUNSAN = ['30170640', '30170630'];

  test.each([
    ['둔산', [...DUNSAN, '43111510']],
    ['ㄷㅅ2', ['30170640']],
    ['둔산 2동', ['30170640']],
    ['둔산동', DUNSAN],
    ['화곡1동', ['11500520']],
    ['서구 둔산', DUNSAN],
    ['둔산 대전', DUNSAN],
    ['서구둔산', DUNSAN],
    ['서구 가양', ['30170510', '11500510']],
    ['서울시 강서구 가양동', ['11500510']],
    ['충북 청주', ['43111510']],
    [' . ', []],
    ['%', []],
  ])('%s', (query, codes) => {
    expect(search.find(query).map(dong => dong.code)).toEqual(codes);
  });

  test("Sejong's name is in a path once", () => {
    expect(search.find('한솔')[0].path).toBe('세종특별자치시 한솔동');
  });
});
