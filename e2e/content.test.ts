import {expect, test} from 'vitest';
import {content, qaEntry} from '../app/__tests__/support/contentFixtures';
import {runProduct} from './support/product';

const product = runProduct();
const published = async path => (await fetch(product.url + path)).json();

test('acceptance 10: three swipes show the fourth card, and the dots mark it', async () => {
  const tip = (await published('/tips')).find(({cards}) => cards.length === 4);
  const phone = await product.newPhone();
  const {page} = phone;
  await phone.openTab('Tips');
  await phone.text(tip.title).tap();
  const pager = page.getByTestId('pager');
  const restsOn = async position => {
    await page.getByRole('img', {name: `Card ${position} of 4`}).waitFor();
    await expect
      .poll(() => pager.evaluate(node => Math.round(node.scrollLeft)))
      .toBe(390 * (position - 1));
    await phone.text(tip.cards[position - 1].text).waitFor();
  };
  for (const position of [2, 3, 4]) {
    await phone.swipe(pager, -260);
    await restsOn(position);
  }
  await phone.button('Previous card').tap();
  await restsOn(3);
});

test('acceptance 12: an entry shows three lines, cautions and the footer', async () => {
  const [entry] = await published('/qa');
  const phone = await product.newPhone();
  await phone.openTab('Q&A');
  await phone.text(entry.question).tap();
  for (const text of [
    'Cautions',
    entry.cautions,
    'General guidance, not legal advice.',
  ]) {
    await phone.text(text).waitFor();
  }
  expect(await phone.page.getByRole('listitem').allTextContents()).toEqual(
    entry.lines.map((line, index) => `${index + 1}${line}`),
  );
});

test('offline, the copies are searched and read, and markup stays text', async () => {
  const odd = `<img src=x onerror="throw 1"> 3.3% a_b 'c'`;
  const {tips, qa} = content();
  const phone = await product.newPhone({
    storage: {
      'cache:kept:tips/': tips,
      'cache:kept:qaList/': [...qa, qaEntry('odd', odd)],
    },
  });
  await phone.goOffline();
  await phone.restart();
  await phone.openTab('Tips');
  await phone.text('Hiring').tap();
  await phone.text('Hiring, step 1').waitFor();
  await phone.openTab('Q&A');
  await phone.text('When is VAT due?').waitFor();
  await phone.page.getByPlaceholder('Search Q&A').fill('% _');
  await phone.text('When is VAT due?').waitFor({state: 'detached'});
  await phone.text(odd).tap();
  await phone.text('First of odd').waitFor();
});
