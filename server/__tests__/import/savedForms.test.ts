import fc from 'fast-check';
import iconv from 'iconv-lite';
import {expect, test} from 'vitest';
import {csvOf, importer, madeDong} from '../support/importing';
import {HEADER, storeRows, toCsv} from '../support/storeFiles';

const DONGS = [madeDong(1, 200), madeDong(2, 3)];
const ROWS = storeRows(DONGS);
const TABLE = [HEADER, ...ROWS];
const CLEAN = toCsv(TABLE);
const NAME = HEADER.indexOf('상호명');

const withColumn = (name: string, change: (cell: string) => string) =>
  toCsv([
    HEADER,
    ...ROWS.map(row =>
      row.with(HEADER.indexOf(name), change(row[HEADER.indexOf(name)])),
    ),
  ]);

async function heldAfter(content: string | Buffer) {
  const {load, held} = await importer();
  const [line] = await load({'a_202603.csv': content});
  expect(line).toMatch(/stores in \d dongs?, data month 2026-03/);
  return {line, ...(await held())};
}

const shopsOf = ({snapshots}, subCode: string) =>
  snapshots[0].subCategories.find(type => type.subCode === subCode).shops;

test('a file gives regions, counts, and the shops of rare types', async () => {
  const held = await heldAfter(CLEAN);
  expect(held.totals).toEqual([
    ['2026-03-31', 206],
    ['2026-03-31', 9],
  ]);
  expect(held.regions).toEqual([
    {code: '90', name: '보기시'},
    {code: '90110', name: '가람구'},
    {code: '90110501', name: '한빛1동'},
    {code: '90110502', name: '한빛2동'},
  ]);
  expect(
    held.snapshots[0].sectors.map(({name, count}) => [name, count]),
  ).toEqual([
    ['음식', 201],
    ['소매', 2],
    ['교육', 1],
    ['보건의료', 1],
    ['수리·개인', 1],
  ]);
  expect(shopsOf(held, 'I21201')).toBeUndefined();
  expect(shopsOf(held, 'G20405')).toEqual([
    {name: '보기 편의점 1', address: '보기시 가람구 보기로 1'},
    {name: '보기 편의점 2', address: '보기시 가람구 보기로 2'},
  ]);
});

test.each(
  Object.entries({
    'UTF-8 with a byte-order mark': `\ufeff${toCsv(TABLE, {quotes: true})}`,
    'CP949, with a syllable that EUC-KR lacks': iconv.encode(CLEAN, 'cp949'),
    'CP949 with bars': iconv.encode(toCsv(TABLE, {delimiter: '|'}), 'cp949'),
    'decomposed Hangul': CLEAN.normalize('NFD'),
    CRLF: toCsv(TABLE, {quotes: true}).replaceAll('\n', '\r\n'),
    CR: CLEAN.replaceAll('\n', '\r'),
    tabs: toCsv(TABLE, {delimiter: '\t'}),
    semicolons: `sep=;\n${toCsv(TABLE, {delimiter: ';'})}`,
    'spaces round the cells': CLEAN.replaceAll(',', ' , '),
    'no final line break': CLEAN.trimEnd(),
    're-sorted rows': toCsv([HEADER, ...ROWS.toReversed()]),
    'reordered columns': toCsv(TABLE.map(row => row.toReversed())),
    'an index column': toCsv(TABLE.map((row, n) => [n ? `${n}` : '', ...row])),
    'empty columns at the end': CLEAN.replaceAll('\n', ',,\n'),
    'blank rows': CLEAN.replaceAll('\n', `\n\n${','.repeat(38)}\n  \n`),
    'a title': `"상가 목록, 행정동코드 순\n\n2026년 3월,,,\n${CLEAN}`,
    'a sum and a remark under the table': `${CLEAN}합계,215${','.repeat(37)}\n출처: 공단\n`,
    'two files joined': `${csvOf(DONGS[0])}\ufeff${csvOf(DONGS[1])}`,
    'codes in lower case': withColumn('상권업종소분류코드', code =>
      code.toLowerCase(),
    ),
    'dong codes of 10 digits': withColumn('행정동코드', code => `${code}00`),
    'dong codes as decimals': withColumn('행정동코드', code => `${code}.0`),
    'dong codes in thousands': withColumn('행정동코드', code =>
      Number(code).toLocaleString('en'),
    ),
    'dong codes with no-break spaces': withColumn('행정동코드', code =>
      Number(code).toLocaleString('fr'),
    ),
    'line breaks in cells': withColumn('건물명', () => '가,\n"나"\n'),
    'line breaks in the last cell': withColumn('위도', () => '가\n나'),
  }),
)('%s gives the same result as a clean file', async (_form, content) => {
  expect(await heldAfter(content)).toEqual(await heldAfter(CLEAN));
});

test('a repeated store id counts once', async () => {
  const {line, snapshots} = await heldAfter(
    toCsv([...TABLE, ...ROWS.slice(-4)]),
  );
  expect(snapshots).toEqual((await heldAfter(CLEAN)).snapshots);
  expect(line).toContain('4 repeated store ids counted once');
});

test('a store with no dong is left out, and the summary says so', async () => {
  const dong = HEADER.indexOf('행정동코드');
  const nowhere = ROWS[0]
    .with(0, 'M1')
    .with(dong, '')
    .with(dong + 1, '');
  expect((await heldAfter(toCsv([...TABLE, nowhere]))).line).toBe(
    'a_202603.csv: 215 stores in 2 dongs, data month 2026-03; 1 row with no dong left out',
  );
});

test('one row with a neighbouring district does not rename this one', async () => {
  const district = HEADER.indexOf('시군구코드');
  const stray = ROWS[0].with(district, '90120').with(district + 1, '나래구');
  expect(await heldAfter(toCsv(TABLE.with(1, stray)))).toEqual(
    await heldAfter(CLEAN),
  );
});

test('a shop has its branch, and the lot address if it has no other', async () => {
  const shopAfter = async content =>
    shopsOf(await heldAfter(content), 'S20701')[0];
  expect(await shopAfter(withColumn('지점명', () => '본점 '))).toMatchObject({
    name: '보기 미용실 1 본점',
  });
  expect(await shopAfter(withColumn('도로명주소', () => ' '))).toMatchObject({
    address: '보기시 가람구 한빛1동 1-1',
  });
  expect(await shopAfter(toCsv(TABLE.map(row => row.slice(0, 17))))).toEqual({
    name: '보기 미용실 1',
    address: '',
  });
});

test.each([
  ['"보기 "별" 미용실"', '보기 "별" 미용실', true],
  ['"미용실 "별""', '미용실 "별"', true],
  ['"미용실 7""', '미용실 7"', true],
  ['"별" 미용실', '"별" 미용실', false],
  ['"별 미용실', '"별 미용실', false],
  ['미용실 7"', '미용실 7"', false],
])('the badly escaped name %s loses no row', async (cell, name, quotes) => {
  const held = await heldAfter(
    toCsv(TABLE, {quotes}).replace(/"?보기 미용실 1"?/, cell),
  );
  expect(held.totals.map(([, total]) => total)).toEqual([206, 9]);
  expect(shopsOf(held, 'S20701')[0].name).toBe(name);
});

test('any name survives any separator, quoting, line end and row order', async () => {
  const {load, held} = await importer();
  const rows = storeRows([DONGS[1]]);
  const name = fc.string({
    unit: fc.constantFrom(...'가똠a,|;"\\\'<'),
    minLength: 1,
  });
  const style = fc.record({
    delimiter: fc.constantFrom(...',|;\t'),
    newline: fc.constantFrom('\n', '\r\n'),
    quotes: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(
      name,
      style,
      fc.shuffledSubarray(rows, {minLength: rows.length}),
      fc.constantFrom('utf8' as const, 'cp949' as const),
      async (shop, options, shuffled, encoding) => {
        const table = [HEADER, ...shuffled.map(row => row.with(NAME, shop))];
        await load({
          'a_202603.csv': iconv.encode(toCsv(table, options), encoding),
        });
        expect(
          shopsOf(await held(), 'G20405').map(found => found.name),
        ).toEqual([shop, shop]);
      },
    ),
    {seed: 1, numRuns: 50},
  );
});
