import {readFileSync} from 'node:fs';
import {describe, expect, test} from 'vitest';
import {openEnvelope} from '../../src/storeService/envelope';
import {readStorePage} from '../../src/storeService/rows';
import {runCli} from '../support/cli';
import {expectRealReports, realRows} from '../support/expectedReports';
import {serverWithStandIn} from '../support/market';
import {REAL_DATA_DIR, realData} from '../support/realData';
import {HEADER} from '../support/storeFiles';

const recorded = (name: string) =>
  readFileSync(realData(`service/${name}`), 'utf8');

async function serverWithRealRows() {
  const hoegi = realRows('stores/seoul_hoegi_202603.csv');
  // The Daejeon file has no addresses, so its stores borrow real ones.
  const daejeon = realRows('stores/daejeon_202603.csv').map((store, index) => ({
    ...store,
    도로명주소: hoegi[index % hoegi.length].도로명주소,
  }));
  return serverWithStandIn({
    rows: [...hoegi, ...daejeon].map(store =>
      HEADER.map(column => store[column] ?? ''),
    ),
    regions: new Map(
      realRows('regions_202607.csv').map(({code, name}) => [code, name]),
    ),
  });
}

describe.skipIf(!REAL_DATA_DIR)('real rows through the stand-in', () => {
  test('all 83 dongs match the expected reports over HTTP', async () => {
    const {server} = await serverWithRealRows();
    const address = await server.listen({host: '127.0.0.1', port: 0});

    await expectRealReports(async path => (await fetch(address + path)).json());
  }, 180_000);

  test('after a refresh they match too, and each is at most 8 KB gzipped', async () => {
    const {standIn, server, env, get} = await serverWithRealRows();
    expect((await runCli(['refresh', '30', '11230710'], env)).code).toBe(0);
    expect(standIn.calls.length).toBeLessThan(100);

    await expectRealReports(async path => (await get(path)).body);
    const sizes = [];
    for (const {dongCode} of realRows('expected_reports_202603.csv')) {
      const {rawPayload} = await server.inject({
        url: `/market/${dongCode}`,
        headers: {'accept-encoding': 'gzip'},
      });
      sizes.push(rawPayload.length);
    }
    expect(Math.max(...sizes)).toBeLessThanOrEqual(8000);

    const {body} = await get('/districts/30170');
    const dunsan = body.dongs.find(dong => dong.name === '둔산2동');
    expect([dunsan.totalStores, dunsan.counts.I21201]).toEqual([3030, 125]);
  }, 180_000);

  test.each([
    ['error-10.json', 200, 'code 10'],
    ['error-11.json', 200, 'code 11'],
    ['gateway-http401-code20.json', 401, 'code 20'],
    ['gateway-http403-code30.json', 403, 'code 30'],
    ['gateway-old-code30.xml', 200, 'code 30'],
    ['storeListInDong-202606-first-4000-bytes.txt', 200, 'unreadable'],
  ])('the recording %s is understood', (name, status, cause) => {
    expect(() => openEnvelope(status, recorded(name))).toThrow(cause);
  });

  test("a recorded page's first row is read", () => {
    const cutOff = recorded('storeListInDong-202606-first-4000-bytes.txt');
    const firstRowEnd = cutOff.indexOf('}', cutOff.indexOf('bizesId'));
    const text = `${cutOff.slice(0, firstRowEnd)}}], "totalCount": 1}}`;

    expect(readStorePage('11500', openEnvelope(200, text))).toMatchObject({
      dataMonth: '202606',
      rows: [{dongCode: '11500520', dongName: '등촌1동', subCode: 'Q10201'}],
    });
  });
});
