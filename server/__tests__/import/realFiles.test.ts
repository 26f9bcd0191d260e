import {describe, expect, test} from 'vitest';
import {runCli} from '../support/cli';
import {databaseForTest} from '../support/database';
import {expectRealReports, realRows} from '../support/expectedReports';
import {REAL_DATA_DIR, realData} from '../support/realData';
import {runningServer} from '../support/running';

const HOEGI = realData('stores/seoul_hoegi_202603.csv');
const DAEJEON = realData('stores/daejeon_202603.csv');

async function serverWith(...files: string[]) {
  const env = await databaseForTest();
  expect(await runCli(['import', ...files], env)).toMatchObject({code: 0});
  return runningServer(env);
}

describe.skipIf(!REAL_DATA_DIR)('the real files of 2026-03', () => {
  test('all 83 dongs match the expected reports over HTTP', async () => {
    const server = await serverWith(DAEJEON, HOEGI);
    await expectRealReports(server.json);
  });

  test('the rare types of 회기동 carry their shops and addresses', async () => {
    const server = await serverWith(HOEGI);
    const {subCategories} = await server.json('/market/11230710');
    const stores = realRows('stores/seoul_hoegi_202603.csv');
    expect(subCategories.filter(type => type.shops)).toHaveLength(62);
    for (const {subCode, shops} of subCategories.filter(type => type.shops)) {
      const expected = stores
        .filter(store => store.상권업종소분류코드 === subCode)
        .map(store => ({
          name: `${store.상호명} ${store.지점명}`.trim(),
          address: store.도로명주소 || store.지번주소,
        }));
      expect(shops).toHaveLength(expected.length);
      expect(shops).toEqual(expect.arrayContaining(expected));
    }
  });

  test('a file of 2022 is refused for its category scheme', async () => {
    const file = realData('stores/old_scheme_daegu_202206.csv');
    const {code, stderr} = await runCli(
      ['import', file],
      await databaseForTest(),
    );
    expect(code).toBe(1);
    expect(stderr).toMatch(
      /^sba: old_scheme_daegu_202206.csv uses the old category scheme.*\n$/,
    );
  });
});
