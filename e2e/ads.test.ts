import {expect, test} from 'vitest';
import {runProduct} from './support/product';

const product = runProduct();
const TABS = ['Market', 'Calculators', 'Tips', 'Q&A', 'Saved'];

test('the starter ad sits above every tab, opens the calculators and can be hidden', async () => {
  const phone = await product.newPhone();
  const {page} = phone;
  const banner = page.getByRole('link', {name: /^Ad: /});
  for (const tab of TABS) {
    await phone.openTab(tab);
    const ad = await banner.boundingBox();
    const tabs = await page.getByRole('tablist').boundingBox();
    expect(ad).toMatchObject({width: 320, height: 50});
    expect(tabs.y - (ad.y + ad.height)).toBeGreaterThanOrEqual(8);
  }
  await banner.tap();
  await page.getByRole('tab', {name: 'Calculators', selected: true}).waitFor();
  await phone.button('Hide and report this ad').tap();
  await phone.text('Ad space').waitFor();
  expect(await banner.count()).toBe(0);
});

test('with the backend down, every tab opens over the placeholder', async () => {
  const phone = await product.newPhone();
  await phone.goOffline();
  await phone.restart();
  for (const tab of TABS) {
    await phone.openTab(tab);
    await phone.page.getByRole('tab', {name: tab, selected: true}).waitFor();
    expect(await phone.text('Ad space').count()).toBe(1);
    expect(await phone.text('This screen ran into a problem').count()).toBe(0);
  }
});

test('inner screens have the slot, but for the two calculator forms', async () => {
  const phone = await product.newPhone();
  const {page} = phone;
  async function expectScreen(title, slots) {
    await page
      .getByRole('heading', {name: title, exact: true})
      .first()
      .waitFor();
    await expect.poll(() => page.getByTestId('ad-slot').count()).toBe(slots);
  }
  async function visit(control, title, slots) {
    await phone.button(control).first().tap();
    await expectScreen(title, slots);
    await phone.back();
  }
  for (const field of [/^Province:/, /^District:/, /^Neighbourhood:/]) {
    await phone.button(field).tap();
    await page.getByRole('menuitem').first().tap();
  }
  await phone.button('Analyze').tap();
  await expectScreen('Report', 1);
  await visit('Find rare types', 'Rare Types', 1);
  await visit('Pick my trade', 'My trade', 1);
  await phone.button('Compare with other areas').tap();
  await expectScreen('Compare', 1);
  await visit('Add an area', 'Add an area', 1);
  await phone.openTab('Calculators');
  await visit(/^Pay/, 'Pay Calculator', 0);
  await visit(/^VAT/, 'VAT Simulator', 0);
  await phone.openTab('Tips');
  await visit(/첫 알바/, 'Tip', 1);
  await phone.openTab('Q&A');
  await visit(/주휴수당/, 'Q&A', 1);
});
