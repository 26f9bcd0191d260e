import {describe, expect, test} from 'vitest';
import {monthInName, parseMonth} from '../../src/import/dataMonth';
import {csvOf, importer, madeDong} from '../support/importing';
import {HEADER, storeRows, toCsv} from '../support/storeFiles';

const dongOf = (number: number, stores: number) => madeDong(number, stores - 6);

describe('the data month', () => {
  test.each([
    '소상공인시장진흥공단_상가(상권)정보_서울_202603.csv',
    'stores_202603 (1).csv',
    'stores_20260331.CSV',
    'stores 2026-03 - 복사본.csv',
    '2026년 3월 상가.csv',
    '15083033_30110510_202603.csv',
  ])('is read from %s', name => {
    expect(monthInName(name)).toBe('202603');
  });

  test.each([
    ['stores.csv', 'no data month'],
    ['stores_202613.csv', 'no data month'],
    ['stores_202603_202606.csv', 'more than one data month'],
  ])('is not guessed for %s', (name, cause) => {
    expect(() => monthInName(name)).toThrow(
      `${cause} in its name; give it with --month`,
    );
  });

  test('--month must be a month, and comes before the name', async () => {
    expect(parseMonth('2026-06')).toBe('202606');
    for (const text of ['202613', '2606', 'x202606', '']) {
      expect(() => parseMonth(text)).toThrow('--month takes a month as YYYYMM');
    }
    const {load, held} = await importer();
    await load({'a_202603.csv': csvOf(dongOf(1, 10))}, {month: '202402'});
    expect((await held()).totals).toEqual([['2024-02-29', 10]]);
  });

  test('may not lie in the future, by Korean time', async () => {
    const {load, clock} = await importer();
    const file = {'a_202607.csv': csvOf(dongOf(1, 10))};
    clock.offset = Date.parse('2026-06-30T12:00Z') - Date.now();
    expect((await load(file))[0]).toContain('a month that has not begun');
    clock.offset = Date.parse('2026-06-30T15:00Z') - Date.now();
    expect((await load(file))[0]).toContain('10 stores');
  });

  test('never goes back, even with --force', async () => {
    const {load, held} = await importer();
    await load({'a_202606.csv': csvOf(dongOf(1, 10))});
    const force = {force: true};
    expect(
      (await load({'a_202603.csv': csvOf(dongOf(1, 20))}, force))[0],
    ).toContain('older than the data month already held');
    expect(
      await load({'a_202603.csv': csvOf(dongOf(1, 20), dongOf(2, 30))}, force),
    ).toEqual([
      'a_202603.csv: 30 stores in 1 dong, data month 2026-03; 1 dong kept at a later month',
    ]);
    expect((await held()).totals).toEqual([
      ['2026-06-30', 10],
      ['2026-03-31', 30],
    ]);
  });
});

describe('several files', () => {
  test('two halves of a dong are both refused, even with --force', async () => {
    const {load, held} = await importer();
    const rows = storeRows([dongOf(1, 10), dongOf(2, 20), dongOf(3, 30)]);
    const lines = await load(
      {
        'a_202603.csv': toCsv([HEADER, ...rows.slice(0, 15)]),
        'b_202603.csv': toCsv([HEADER, ...rows.slice(15)]),
        'c_202603.csv': csvOf(dongOf(4, 40)),
      },
      {force: true},
    );
    expect(lines[0]).toBe(
      'a_202603.csv shares 한빛2동 (90110502) with b_202603.csv: a dong may not be split over two files',
    );
    expect(lines[1]).toContain('with a_202603.csv');
    expect((await held()).totals).toEqual([['2026-03-31', 40]]);
  });

  test('two months of a dong leave the later one, in either order', async () => {
    const {load, held} = await importer();
    await load({
      'a_202606.csv': csvOf(dongOf(1, 12)),
      'a_202603.csv': csvOf(dongOf(1, 10)),
    });
    expect((await held()).totals).toEqual([['2026-06-30', 12]]);
  });
});

describe('a file that looks partial', () => {
  const fourSectors = (stores: number) => {
    const dong = madeDong(1, stores - 5);
    return csvOf({...dong, types: dong.types.slice(0, -1)});
  };

  test('over 300 rows need five sectors, unless forced', async () => {
    const {load, held} = await importer();
    expect((await load({'a_202603.csv': fourSectors(300)}))[0]).toContain(
      '300 stores',
    );
    expect(await load({'a_202603.csv': fourSectors(301)})).toEqual([
      'a_202603.csv looks partial: its 301 rows cover only 4 sectors; use --force if it is whole',
    ]);
    expect((await held()).totals).toEqual([['2026-03-31', 300]]);
    await load({'a_202603.csv': fourSectors(301)}, {force: true});
    expect((await held()).totals).toEqual([['2026-03-31', 301]]);
  });

  test('no dong may shrink within a month, unless forced', async () => {
    const {load, held} = await importer();
    const whole = {'a_202603.csv': csvOf(dongOf(1, 10), dongOf(2, 20))};
    expect(await load(whole)).toEqual(await load(whole));
    const before = await held();
    const smaller = {'a_202603.csv': csvOf(dongOf(1, 50), dongOf(2, 19))};
    expect((await load(smaller))[0]).toContain(
      'shrink 한빛2동 (90110502) from 20 stores to 19',
    );
    expect(await held()).toEqual(before);
    await load(smaller, {force: true});
    expect((await held()).totals.map(([, total]) => total)).toEqual([50, 19]);
  });

  test('a later month may lose a fifth of its dongs’ stores and no more', async () => {
    const {load, held} = await importer();
    await load({
      'a_202603.csv': csvOf(dongOf(1, 50), dongOf(2, 50), dongOf(3, 90)),
    });
    const later = (stores: number) => ({
      'a_202606.csv': csvOf(dongOf(1, 50), dongOf(2, stores), dongOf(4, 70)),
    });
    expect((await load(later(29)))[0]).toContain(
      'over a fifth, from 100 stores to 79',
    );
    await load(later(30));
    expect((await held()).totals.map(([, total]) => total)).toEqual([
      50, 30, 90, 70,
    ]);
    await load({'a_202609.csv': csvOf(dongOf(1, 10))}, {force: true});
    expect((await held()).totals[0]).toEqual(['2026-09-30', 10]);
  });
});

test('a file of hundreds of dongs is stored whole, each with its own count', async () => {
  const {load, held} = await importer();
  const totals = Array.from({length: 201}, (_, number) => 7 + (number % 3));
  const dongs = totals.map((stores, number) => dongOf(number, stores));
  expect(await load({'a_202603.csv': csvOf(...dongs)})).toEqual([
    'a_202603.csv: 1,608 stores in 201 dongs, data month 2026-03',
  ]);
  expect((await held()).totals.map(([, stores]) => stores)).toEqual(totals);
});
