import {expect, test} from 'vitest';
import {payRecord} from '../app/__tests__/support/calcFixtures';
import {
  minutesAgo,
  recordEntry,
} from '../app/__tests__/support/contentFixtures';
import {madeUpImports, openReport} from './support/market';
import type {Phone} from './support/phone';
import {runProduct} from './support/product';

const NAMES: [string, string, string] = ['보기시', '가람구', '한빛1동'];
const product = runProduct({
  imports: madeUpImports([
    {code: '90110510', names: NAMES, types: [['I21201', '카페', 200]]},
  ]),
});

async function openSegment(phone: Phone, name: string) {
  await phone.openTab('Saved');
  await phone.page.getByRole('radio', {name}).tap();
  await phone.page.getByRole('radio', {name, checked: true}).waitFor();
}

async function withShifts(count: number, height?: number) {
  const items = Array.from({length: count}, (_, age) =>
    payRecord({
      id: `${age}`,
      label: `Shift ${age}`,
      createdAt: minutesAgo(age),
    }),
  );
  const phone = await product.newPhone({
    height,
    storage: {'records:calcRecords': recordEntry(items)},
  });
  await openSegment(phone, 'Calculations');
  const row = (age: number) => phone.button(new RegExp(`^Shift ${age} `));
  const shown = () => phone.text(/^Shift \d+$/).allTextContents();
  const list = phone.page.getByTestId('card-list').filter({visible: true});
  // Rows out of sight wait for an idle moment, so scroll as a reader would.
  const scrollTo = (age: number) =>
    expect
      .poll(async () => {
        await list.evaluate(node => node.scrollBy(0, 100));
        return shown();
      })
      .toContain(`Shift ${age}`);
  return {phone, row, shown, scrollTo};
}

test('acceptance 1: a fresh install has nothing saved in any segment', async () => {
  const phone = await product.newPhone();
  for (const segment of ['Regions', 'Calculations', 'Bookmarks']) {
    await openSegment(phone, segment);
    expect(await phone.text('Nothing saved yet').count()).toBe(1);
  }
});

test('acceptance 9: a saved region opens offline, with the banner', async () => {
  const phone = await product.newPhone();
  await openReport(phone, NAMES);
  await phone.button('Save region').tap();
  await phone.page.locator('[aria-live]').getByText('Saved').waitFor();
  await phone.goOffline();
  await phone.restart();
  await phone.openTab('Saved');
  await phone.text(NAMES.join(' ')).tap();
  await phone.text(/^Offline – data from /).waitFor();
  expect(await phone.page.getByTestId('total-stores').textContent()).toContain(
    '200',
  );
});

test('acceptance 11: Undo brings a calculation back; without it, it is gone after a restart', async () => {
  const {phone, row, shown} = await withShifts(3);
  await phone.swipe(row(1), -200);
  await expect.poll(shown).toEqual(['Shift 0', 'Shift 2']);
  await phone.button('Undo').tap();
  await expect.poll(shown).toEqual(['Shift 0', 'Shift 1', 'Shift 2']);

  await phone.swipe(row(0), -200);
  await phone.button('Undo').waitFor();
  await phone.button('Undo').waitFor({state: 'detached'});
  await phone.restart();
  await openSegment(phone, 'Calculations');
  await expect.poll(shown).toEqual(['Shift 1', 'Shift 2']);
});

test('a short swipe or a slanted scroll neither deletes nor opens a row', async () => {
  const {phone, row} = await withShifts(30);
  await phone.swipe(row(0), -50);
  const {y} = await row(3).boundingBox();
  const devtools = await phone.page.context().newCDPSession(phone.page);
  const touch = (type, touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (let step = 0; step <= 20; step++) {
    await touch(step === 0 ? 'touchStart' : 'touchMove', [
      {x: 300 - 6 * step, y: y + 20 - 15 * step},
    ]);
  }
  await touch('touchEnd', []);
  const list = phone.page.getByTestId('card-list').filter({visible: true});
  await expect
    .poll(() => list.evaluate(node => node.scrollTop))
    .toBeGreaterThan(100);
  expect(await phone.button('Undo').count()).toBe(0);
  expect(await phone.page.getByLabel('Hourly wage (KRW)').count()).toBe(0);
});

test.each([800, 844, 870])(
  'of 1,000 records only those near the view are drawn, %i points high',
  async height => {
    const {phone, row, shown, scrollTo} = await withShifts(1000, height);
    await row(3).waitFor();
    await phone.page.waitForTimeout(2000);
    expect((await shown()).length).toBeLessThan(25);
    await scrollTo(25);
    expect((await shown()).length).toBeLessThan(35);
  },
);

test('a list keeps its place under another tab and under an opened record', async () => {
  const {phone, row, scrollTo} = await withShifts(1000);
  await scrollTo(40);
  await row(40).scrollIntoViewIfNeeded();
  const place = async () => {
    await phone.page.waitForTimeout(1000);
    return (await row(40).boundingBox()).y;
  };
  const before = await place();

  await phone.openTab('Tips');
  await phone.page.waitForTimeout(1000);
  await phone.openTab('Saved');
  expect(await place()).toBe(before);

  await row(40).tap();
  await phone.page.waitForTimeout(1000);
  await phone.back();
  expect(await place()).toBe(before);
});
