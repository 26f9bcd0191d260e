import {describe, expect, test} from 'vitest';
import {realRows} from '../server/__tests__/support/expectedReports';
import {REAL_DATA_DIR, realData} from '../server/__tests__/support/realData';
import type {MadeDong} from '../server/__tests__/support/storeFiles';
import {
  madeUpImports,
  openReport,
  pickRegions,
  searchAndTap,
  searchField,
} from './support/market';
import type {Phone} from './support/phone';
import {runProduct} from './support/product';

const FIRST: MadeDong['names'] = ['보기시', '가람구', '한빛1동'];
const DONGS: MadeDong[] = [
  {
    code: '90110510',
    names: FIRST,
    types: [
      ['I21201', '카페', 86],
      ['I20702', '뷔페', 1],
      ['I21003', '피자', 3],
      ['G20404', '슈퍼마켓', 48],
      ['G21901', '꽃집', 2],
      ['S20701', '미용실', 30],
      ['M10302', '변리사', 30],
    ],
  },
  {
    code: '90110520',
    names: ['보기시', '가람구', '한빛2동'],
    types: [
      ['I21201', '카페', 20],
      ['P10501', '입시·교과학원', 80],
    ],
  },
  {
    code: '90110530',
    names: ['보기시', '가람구', '누리동'],
    types: [
      ['I21201', '카페', 10],
      ['G20404', '슈퍼마켓', 90],
    ],
  },
  ...Array.from({length: 47}, (_, index): MadeDong => ({
    code: `91${110 + index}510`,
    names: ['견본도', `나루${index + 1}군`, '나루읍'],
    types: [['G20404', '슈퍼마켓', 1]],
  })),
];

/** Picks cafés, compares the dongs, and finds the same again offline. */
async function foundersErrand(
  phone: Phone,
  cafes: [dong: string, count: string, expected: string][],
) {
  async function seesFigures() {
    for (const [dong, count, expected] of cafes) {
      for (const cell of [`Stores here: ${count}`, `Expected: ${expected}`]) {
        await phone.page
          .getByLabel(`${dong}, ${cell}`, {exact: true})
          .waitFor();
      }
    }
  }
  const [[first], ...others] = cafes;
  await searchAndTap(phone, first, first);
  await phone.button('Pick my trade').tap();
  await searchAndTap(phone, '커피숍', '카페');
  await phone.text('My trade: 카페').waitFor();
  await phone.button('Compare with other areas').tap();
  for (const [dong] of others) {
    await phone.button('Add an area').tap();
    await searchAndTap(phone, dong, dong);
  }
  await seesFigures();

  await phone.goOffline();
  await phone.restart();
  await phone.button('Open comparison').tap();
  await seesFigures();
  await expect
    .poll(() => phone.text('Offline – data from March 2026').count())
    .toBe(cafes.length);
}

describe('on made-up stores', () => {
  const product = runProduct({imports: madeUpImports(DONGS)});

  test('acceptance 2: changing the province clears the levels below and disables Analyze', async () => {
    const phone = await product.newPhone();
    await pickRegions(phone, FIRST);
    expect(await phone.button('Analyze').isEnabled()).toBe(true);
    await pickRegions(phone, ['견본도']);
    await phone.button('District: Select').waitFor();
    await phone.button('Neighbourhood: Select').waitFor();
    expect(await phone.button('Analyze').isDisabled()).toBe(true);
  });

  test('acceptance 3: 200 stores, and a tie for third goes by name', async () => {
    const phone = await product.newPhone();
    await openReport(phone, FIRST);
    await phone.text('200').waitFor();
    expect(await phone.text(/^\d\. /).allTextContents()).toEqual([
      '1. 음식',
      '2. 소매',
      '3. 과학·기술',
    ]);
    expect((await phone.text(/%$/).allTextContents()).slice(0, 3)).toEqual([
      '90 stores · 45.0%',
      '50 stores · 25.0%',
      '30 stores · 15.0%',
    ]);
    await phone.text('Also tied for third: 수리·개인').waitFor();
  });

  test('acceptance 4: only types with one or two stores are listed', async () => {
    const phone = await product.newPhone();
    await openReport(phone, FIRST);
    await phone.button('Find rare types').tap();
    await phone.button(/^뷔페/).tap();
    await phone.text('보기시 가람구 보기로 1').waitFor();
    expect(
      await phone.text(/^(카페|뷔페|피자|꽃집)$/).allTextContents(),
    ).toEqual(['꽃집', '뷔페']);
  });

  test('after a restart offline, the cached report shows under its banner', async () => {
    const phone = await product.newPhone();
    await openReport(phone, FIRST);
    await phone.goOffline();
    await phone.restart();
    await openReport(phone, FIRST);
    await phone.text('Offline – data from March 2026').waitFor();
    expect(
      await phone.page.getByTestId('total-stores').textContent(),
    ).toContain('200');
  });

  test('a menu of 47 districts stays on a small screen and scrolls to its end', async () => {
    const phone = await product.newPhone({width: 320, height: 568});
    await pickRegions(phone, ['견본도']);
    await phone.button('District: Select').tap();
    const last = phone.page.getByRole('menuitem').last();
    await last.tap({trial: true});
    const {y, height} = await phone.page.getByRole('menu').boundingBox();
    expect(y).toBeGreaterThanOrEqual(0);
    expect(y + height).toBeLessThanOrEqual(568);
    await last.tap();
    await phone.button('District: 나루47군').waitFor();
  });

  test('at 200% text on a small screen, a search shows its result without scrolling', async () => {
    const phone = await product.newPhone({
      width: 320,
      height: 568,
      textScale: 2,
    });
    await searchField(phone).fill('누리');
    const {y, height} = await phone.button(/^누리동/).boundingBox();
    const ad = await phone.text('Ad').boundingBox();
    expect(y + height).toBeLessThanOrEqual(ad.y);
  });

  test('a founder compares three dongs for a café, and reopens it offline', async () => {
    await foundersErrand(await product.newPhone(), [
      ['한빛1동', '86', '30.0'],
      ['한빛2동', '20', '32.0'],
      ['누리동', '10', '35.3'],
    ]);
  });
});

describe.skipIf(!REAL_DATA_DIR)('on the real store files', () => {
  const HOEGI = 'stores/seoul_hoegi_202603.csv';
  const product = runProduct({
    imports: () => ['stores/daejeon_202603.csv', HOEGI].map(realData),
  });

  test('둔산2동 has 3,030 stores, 49 rare types and many patent attorneys', async () => {
    const phone = await product.newPhone();
    await openReport(phone, ['대전광역시', '서구', '둔산2동']);
    await phone.text('3,030').waitFor();
    await phone.text('65 here, about 4 expected').waitFor();
    await phone.button('Find rare types').tap();
    await phone.text('49 types').waitFor();
  });

  test('a founder compares three Daejeon dongs for a café, and reopens it offline', async () => {
    await foundersErrand(await product.newPhone(), [
      ['둔산2동', '125', '126.5'],
      ['온천2동', '171', '160.7'],
      ['은행선화동', '122', '78.7'],
    ]);
  });

  test("회기동's rare rows carry their shops, with no rank or expected count", async () => {
    const phone = await product.newPhone();
    const district = phone.page.waitForResponse(/\/districts\//);
    await openReport(phone, ['서울특별시', '동대문구', '회기동']);
    expect((await district).status()).toBe(404);
    expect(await phone.text(/^No\. |expected/i).count()).toBe(0);

    await phone.button('Find rare types').tap();
    await phone.text('62 types').waitFor();
    expect(await phone.text(/expected/i).count()).toBe(0);
    const rows = realRows(HOEGI);
    const shopsOf = (type: string) =>
      rows.filter(row => row.상권업종소분류명 === type);
    const rare = [...new Set(rows.map(row => row.상권업종소분류명))].filter(
      type => shopsOf(type).length <= 2,
    );
    expect(rare).toHaveLength(62);
    for (const type of rare) {
      await searchField(phone).fill(type);
      const row = phone
        .button(/./)
        .filter({has: phone.page.getByText(type, {exact: true})});
      await row.tap();
      const card = await row.locator('..').textContent();
      for (const shop of shopsOf(type)) {
        expect(card).toContain(shop.상호명);
        expect(card).toContain(shop.도로명주소);
      }
    }
  });
});
