import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import Papa from 'papaparse';

/** The publisher's 39 columns, in its order. */
export const HEADER =
  `상가업소번호 상호명 지점명 상권업종대분류코드 상권업종대분류명
  상권업종중분류코드 상권업종중분류명 상권업종소분류코드 상권업종소분류명 표준산업분류코드
  표준산업분류명 시도코드 시도명 시군구코드 시군구명 행정동코드 행정동명 법정동코드 법정동명
  지번코드 대지구분코드 대지구분명 지번본번지 지번부번지 지번주소 도로명코드 도로명 건물본번지
  건물부번지 건물관리번호 건물명 도로명주소 구우편번호 신우편번호 동정보 층정보 호정보 경도
  위도`.split(/\s+/);

export const SECTORS = {
  G2: '소매',
  I1: '숙박',
  I2: '음식',
  L1: '부동산',
  M1: '과학·기술',
  N1: '시설관리·임대',
  P1: '교육',
  Q1: '보건의료',
  R1: '예술·스포츠',
  S2: '수리·개인',
};

export interface MadeDong {
  /** Eight digits; the first two and five are the province and district. */
  code: string;
  /** Province, district and dong. */
  names: [string, string, string];
  /** Sub-category code (it starts with a key of SECTORS), name, stores. */
  types: [string, string, number][];
}

/** One made-up store's 39 cells. */
export function storeCells(
  {code, names}: Omit<MadeDong, 'types'>,
  subCode: string,
  subName: string,
  number: number,
): string[] {
  const mainCode = subCode.slice(0, 2);
  const district = code.slice(0, 5);
  const road = `${names[0]} ${names[1]} 보기로`;
  const lot = `${code}001${String(number).padStart(8, '0')}`;
  const decimals = String(1e11 + ((number * 7_919_007_919) % 9e11));
  // prettier-ignore
  return [
    `M${code}${subCode}${String(number).padStart(5, '0')}`,
    `보기 ${subName} ${number}`, '',
    mainCode, SECTORS[mainCode], subCode.slice(0, 4), '보기 중분류', subCode, subName,
    'Z00000', '보기로 만든 표준 산업 분류',
    code.slice(0, 2), names[0], district, names[1], code, names[2],
    `${code}00`, names[2], lot, '1', '대지', `${number}`, '1',
    `${names.join(' ')} ${number}-1`,
    `${district}4000000`, road, `${number}`, '', `${lot}000001`, '',
    `${road} ${number}`, '100000', '01000', '', '1', '',
    `127.${decimals}`, `37.${decimals}`,
  ];
}

/** The n-th store of a type is "보기 <type> n", at "<province> <district> 보기로 n". */
export function storeRows(dongs: MadeDong[]): string[][] {
  return dongs.flatMap(dong =>
    dong.types.flatMap(([subCode, subName, count]) =>
      Array.from({length: count}, (_, index) =>
        storeCells(dong, subCode, subName, index + 1),
      ),
    ),
  );
}

export const toCsv = (rows: string[][], options = {}) =>
  `${Papa.unparse(rows, {newline: '\n', ...options})}\n`;

/**
 * Writes a made-up store file and returns its path. One of over 300 rows needs
 * five sectors, or `sba import` takes it for a partial file.
 */
export function writeStoreFile(
  folder: string,
  dongs: MadeDong[],
  name = 'stores_202603.csv',
): string {
  const path = join(folder, name);
  writeFileSync(path, `\ufeff${toCsv([HEADER, ...storeRows(dongs)])}`);
  return path;
}
