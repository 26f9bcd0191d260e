import fc from 'fast-check';
import {expect, test} from 'vitest';
import {
  formatWon,
  readDays,
  readHours,
  readWon,
  regroupEdit,
  spokenWon,
} from '../src';

test.each([
  ...['10700', '10,700원', ' 10 700 원 ', '１０，７００'],
  ...['₩10,700', '10700 KRW', '10,700.00', '1만 700원'],
])('%j is 10,700 won', text => expect(readWon(text)).toBe(10_700));

test.each([
  ...['', '원', '-1', '1e5', '1,23', '10.700', '10700.5', '1 2'],
  ...['0x10', '10²', '1억 5000', '1만 5', '1만 20000', '1.5만'],
])('%j is no amount', text => expect(readWon(text)).toBeNaN());

test('hours and days are read with their units, and never guessed', () => {
  expect(['7.5', '７．５', '7.5시간', '.5 h', '7.'].map(readHours)).toEqual([
    7.5, 7.5, 7.5, 0.5, 7,
  ]);
  for (const text of ['', '7:30', '7,5', '1 5', '-1', '1e1', '7시간 30분']) {
    expect(readHours(text), text).toBeNaN();
  }
  expect(['5', '주 5일', '5 days', '5.5', ''].map(readDays)).toEqual([
    5,
    5,
    5,
    NaN,
    NaN,
  ]);
});

test('amounts are said in 만 and 억', () => {
  expect([0, 9_000, 10_700, 11e6, 123e6, 1e11].map(spokenWon)).toEqual([
    '0원',
    '9,000원',
    '1만 700원',
    '1,100만 원',
    '1억 2,300만 원',
    '1,000억 원',
  ]);
  fc.assert(
    fc.property(fc.integer({min: 0, max: 1e11}), won => {
      expect(readWon(formatWon(won))).toBe(won);
    }),
    {seed: 1},
  );
});

// One bar is the caret, and two enclose a selection.
test.each([
  ['107|', '1070', '1,070|'],
  ['1|2,345', '192,345', '19|2,345'],
  ['12|3,456', '1293,456', '1,29|3,456'],
  ['1,0|00', '1,0000', '10,0|00'],
  ['1,234|', '1,23', '123|'],
  ['12,|345', '12345', '1,|345'],
  ['1|,000,000', ',000,000', '|000,000'],
  ['|10,700|', '10700', '10,700|'],
  ['10,700|', '10700', '10,|700'],
  ['|1,234|', '1,23', '1,23|'],
  ['|', '10.700', '10.700|'],
  ['1,23|', '1,234', '1,234|'],
  ['10,700|', '10,700원', '10,700원|'],
  ['|10,700|', '', '|'],
])('%s edited to %s shows %s', (marked, after, shown) => {
  const start = marked.indexOf('|');
  const end = Math.max(start, marked.lastIndexOf('|') - 1);
  const before = marked.replaceAll('|', '');
  const {text, caret} = regroupEdit(before, after, {start, end});
  expect(`${text.slice(0, caret)}|${text.slice(caret)}`).toBe(shown);
});
