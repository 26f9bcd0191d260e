import {truncateSync} from 'node:fs';
import iconv from 'iconv-lite';
import {expect, test} from 'vitest';
import {countFile} from '../../src/import/countFile';
import {checkedSize, findStoreFiles} from '../../src/import/storeFile';
import {csvOf, importer, madeDong, tempFolder} from '../support/importing';
import {HEADER, storeRows, toCsv, writeStoreFile} from '../support/storeFiles';

const ROWS = storeRows([madeDong(1, 200)]);
const TABLE = [HEADER, ...ROWS];
const CLEAN = toCsv(TABLE);

const changed = (index: number, column: string, cell: string, table = TABLE) =>
  table.with(index, table[index].with(HEADER.indexOf(column), cell));
const without = (column: string, table = TABLE) =>
  table.map(row => row.toSpliced(HEADER.indexOf(column), 1));
const OLD_SCHEME = changed(1, '상권업종소분류코드', 'Q12A01');

const REQUIRED =
  `상가업소번호 상권업종대분류코드 상권업종대분류명 상권업종소분류코드
  상권업종소분류명 시도코드 시도명 시군구코드 시군구명 행정동코드 행정동명`.split(
    /\s+/,
  );

const BAD_FILES: [string, string | Buffer, string][] = [
  ['the old scheme', toCsv(OLD_SCHEME), 'old category scheme'],
  [
    'the old scheme without dongs',
    toCsv(without('행정동코드', OLD_SCHEME)),
    'old category scheme',
  ],
  [
    'another data set',
    '연번,시도명,인구\n1,보기시,5\n',
    'is not a 상가(상권)정보 store file',
  ],
  [
    'another data set by region',
    '시도코드,시도명,시군구명,인구\n90,보기시,가람구,5\n',
    'lacks the required columns 상가업소번호,',
  ],
  ['UTF-16', iconv.encode(CLEAN, 'utf16'), 'saved as UTF-8 or CP949'],
  ['no bytes', '', 'has no rows'],
  ['only a header', `${HEADER}\n\n`, 'has no rows'],
  [
    'a cut in a row',
    CLEAN.slice(0, -100),
    'is cut off in the middle of line 207',
  ],
  ['a cut in the id', `${CLEAN}M901`, 'is cut off in the middle of line 208'],
  [
    'a cut in the last cell',
    CLEAN.slice(0, -4),
    'is cut off in the middle of line 207',
  ],
  [
    'a cut in a quoted cell',
    toCsv(TABLE, {quotes: true}).slice(0, -2),
    'is cut off',
  ],
  ['a cut and a line break', `${CLEAN.slice(0, -100)}\n`, 'damaged or cut off'],
  [
    'a short row',
    toCsv(TABLE.with(5, ROWS[4].slice(0, 20))),
    'line 6 has 20 cells where the header has 39',
  ],
  [
    'a comma outside quotes',
    CLEAN.replace('카페 3,', '카페, 3,'),
    'line 4 has 40 cells',
  ],
  [
    'a quote never closed',
    CLEAN.replace('보기 미용실', '"보기, 미용실'),
    'line 205 opens a quote',
  ],
  [
    'quotes that would swallow rows',
    CLEAN.replace('보기 카페 3,', '"보기, 카페 3,').replace(
      '카페 6,',
      '카페 6",',
    ),
    'line 4 opens a quote',
  ],
  [
    'a store with no id',
    toCsv(changed(3, '상가업소번호', '')),
    'line 4 has "" under 상가업소번호',
  ],
  [
    'a store with no type',
    toCsv(changed(3, '상권업종소분류코드', '')),
    'line 4 has "" under 상권업종소분류코드',
  ],
  [
    'a dong with no code',
    toCsv(changed(3, '행정동코드', '')),
    'line 4 has "" under 행정동코드',
  ],
  [
    'a rounded dong code',
    toCsv(changed(3, '행정동코드', '9.01E+07')),
    'has "9.01E+07" under 행정동코드',
  ],
  [
    'a dong with no name',
    CLEAN.replaceAll('한빛1동', ''),
    'no row that names region 90110501',
  ],
  [
    'a doubled column',
    toCsv(changed(0, '법정동코드', '행정동코드')),
    'two columns named 행정동코드',
  ],
  [
    'two encodings',
    Buffer.concat([
      Buffer.from(CLEAN),
      iconv.encode(toCsv(storeRows([madeDong(2, 1)])), 'cp949'),
    ]),
    'encoding is mixed',
  ],
  [
    'a row over 64 KB',
    toCsv(changed(2, '건물명', 'x'.repeat(65_536))),
    'line 3 is over the limit of 64 KB',
  ],
  ['no line breaks', 'x'.repeat(200_000), 'line 1 is over the limit of 64 KB'],
  ...REQUIRED.map((column): [string, string, string] => [
    `no column ${column}`,
    toCsv(without(column)),
    `lacks the required column ${column}`,
  ]),
];

test.each(BAD_FILES)(
  'a file with %s is refused by name, even with --force, and changes nothing',
  async (_fault, content, cause) => {
    const {load, held} = await importer();
    await load({'good_202512.csv': csvOf(madeDong(1, 3))});
    const before = await held();
    const [line] = await load({'bad_202603.csv': content}, {force: true});
    expect(line).toMatch(/^bad_202603\.csv /);
    expect(line).toContain(cause);
    expect(await held()).toEqual(before);
  },
);

test('a cut at any byte of the last row is noticed', async () => {
  const path = writeStoreFile(tempFolder(), [madeDong(1, 100)]);
  const [file] = findStoreFiles([path]);
  const size = checkedSize(file) - 1;
  for (let cut = 1; cut < Buffer.byteLength(`${ROWS.at(-1)}`); cut++) {
    truncateSync(path, size - cut);
    await expect(countFile(file, () => {})).rejects.toThrow('is cut off');
  }
});

test('a file over 2 GB is refused unread', () => {
  const path = writeStoreFile(tempFolder(), []);
  truncateSync(path, 2 * 1024 ** 3 + 1);
  expect(() => checkedSize(findStoreFiles([path])[0])).toThrow('limit of 2 GB');
});

test('a zip is refused with what to do', async () => {
  const {load} = await importer();
  expect(await load({'all_202603.zip': 'PK'})).toEqual([
    'all_202603.zip is not a CSV file: unzip it, or save it as CSV',
  ]);
});

test('a dong may have 100,000 stores and no more', async () => {
  const {load, held} = await importer();
  const narrow = (cafes: number) =>
    toCsv(
      [HEADER, ...storeRows([madeDong(1, cafes)])].map(row => row.slice(0, 17)),
    );
  await load({'a_202603.csv': narrow(99_994)});
  expect(await load({'a_202606.csv': narrow(99_995)})).toEqual([
    'a_202606.csv has over 100,000 stores in 한빛1동 (90110501)',
  ]);
  expect((await held()).totals).toEqual([['2026-03-31', 100_000]]);
});
