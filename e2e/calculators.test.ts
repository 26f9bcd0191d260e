import {expect, test} from 'vitest';
import {runProduct} from './support/product';

const product = runProduct();
const WAGE = 'Hourly wage (KRW)';

async function openOffline(tile: string, options = {}) {
  const phone = await product.newPhone(options);
  const {page} = phone;
  await page.clock.setSystemTime(new Date('2027-01-06T03:00:00Z'));
  await phone.goOffline();
  await phone.restart();
  await phone.openTab('Calculators');
  await phone.button(tile).tap();
  const field = (name: string) => page.getByRole('textbox', {name});
  return {
    ...phone,
    field,
    figure: (id: string) => expect.poll(() => page.getByTestId(id).innerText()),
    async type(texts: Record<string, string>) {
      for (const [name, text] of Object.entries(texts)) {
        await field(name).tap();
        await field(name).clear();
        await page.keyboard.type(text);
      }
    },
  };
}

const pay = (wage: string, hours: string, days: string) => ({
  [WAGE]: wage,
  'Hours per day': hours,
  'Days per week': days,
});

test('acceptance 5: pay is worked out offline', async () => {
  const {type, figure} = await openOffline('Pay');
  await type(pay('10320', '5', '5'));
  await figure('weeklyHours').toBe('25 h');
  await figure('holidayPay').toBe('51,600원');
  await figure('monthlyGross').toBe('1,345,212원');
  await figure('netPay').toContain('1,345,212원');
});

test('acceptance 6: no allowance under 15 hours', async () => {
  const {type, figure} = await openOffline('Pay');
  await type(pay('10320', '3', '4'));
  await figure('holidayPay').toBe('0원');
});

test('acceptance 7: a low wage warns and still gives results', async () => {
  const {type, figure, text} = await openOffline('Pay');
  await type(pay('9000', '5', '5'));
  await text('Below the minimum wage').waitFor();
  await figure('netPay').toContain('1,173,150원');
});

test('acceptance 8: a VAT refund is worked out offline', async () => {
  const {type, figure} = await openOffline('VAT');
  await type({'Sales amount': '11000000', 'Purchase amount': '13200000'});
  await figure('vatPayable').toMatch(/^Expected refund\s+200,000원$/);
});

test('commas follow edits in mid-number, and a paste is not bent', async () => {
  const {page, type, field, text} = await openOffline('VAT');
  const value = () => expect.poll(() => field('Sales amount').inputValue());
  async function press(...keys: string[]) {
    for (const key of keys) {
      await page.keyboard.press(key);
    }
  }
  await type({'Sales amount': '123456'});
  await press('Home', 'ArrowRight', '9', '8');
  await value().toBe('19,823,456');
  await press('End', 'ArrowLeft', 'ArrowLeft', 'ArrowLeft', 'Backspace', '7');
  await value().toBe('19,827,456');
  await type({'Sales amount': '1,234'});
  await press('ControlOrMeta+a');
  await page.keyboard.insertText('1,23');
  await text('Enter whole won, such as 10,700').waitFor();
  await value().toBe('1,23');
});

test('the result stays in sight in the room above a keyboard', async () => {
  const {page, type, figure} = await openOffline('Pay', {
    width: 320,
    height: 320,
  });
  await type(pay('10700', '5', '5'));
  await figure('bottomLine').toBe('Net pay 1,394,745원');
  const {y, height} = await page.getByTestId('bottomLine').boundingBox();
  expect(y + height).toBeLessThanOrEqual(320);
});

test('a saved calculation reopens, and asks before an edit is lost', async () => {
  const phone = await openOffline('Pay');
  await phone.type({...pay('10700', '5', '5'), Label: 'Mornings'});
  await phone.button('Save').tap();
  await phone.text('Calculation saved').waitFor();
  await phone.restart();
  await phone.openTab('Saved');
  await phone.page.getByRole('radio', {name: 'Calculations'}).tap();
  await phone.text('Mornings').tap();
  await phone.figure('netPay').toContain('1,394,745원');

  await phone.type({'Days per week': '4'});
  await phone.back();
  await phone.button('Keep editing').tap();
  await phone.button('Save changes').tap();
  await phone.text('Calculation saved').waitFor();
  await phone.type({'Days per week': '3'});
  await phone.back();
  await phone.button('Discard').tap();
  await phone.text('Mornings').tap();
  await phone.figure('netPay').toContain('1,115,796원');
});
