import {isUtf8} from 'node:buffer';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import type {StoreRow} from '../market/storeCounter';

export const COLUMNS: Record<keyof StoreRow, string> = {
  id: '상가업소번호',
  name: '상호명',
  branch: '지점명',
  mainCode: '상권업종대분류코드',
  mainName: '상권업종대분류명',
  subCode: '상권업종소분류코드',
  subName: '상권업종소분류명',
  provinceCode: '시도코드',
  provinceName: '시도명',
  districtCode: '시군구코드',
  districtName: '시군구명',
  dongCode: '행정동코드',
  dongName: '행정동명',
  roadAddress: '도로명주소',
  lotAddress: '지번주소',
};
const OPTIONAL = [
  COLUMNS.name,
  COLUMNS.branch,
  COLUMNS.roadAddress,
  COLUMNS.lotAddress,
];
const SEPARATORS = [',', '|', '\t', ';'];
/** A title may name a column or two; a header names more. */
const MIN_KNOWN_COLUMNS = 3;

export interface Header {
  separator: string;
  /** The number of cells in a row. */
  width: number;
  /** Each field's place in a row, or -1. */
  places: Record<keyof StoreRow, number>;
  /** The required columns that it lacks. */
  missing: string[];
  decode: (bytes: string) => string;
}

function headerOf(names: string[]): Omit<Header, 'separator' | 'decode'> {
  const known = Object.values(COLUMNS);
  const doubled = known.find(
    name => names.indexOf(name) !== names.lastIndexOf(name),
  );
  if (doubled) {
    throw new Error(`has two columns named ${doubled}`);
  }
  return {
    width: names.findLastIndex(Boolean) + 1,
    places: Object.fromEntries(
      Object.entries(COLUMNS).map(([field, name]) => [
        field,
        names.indexOf(name),
      ]),
    ) as Header['places'],
    missing: known.filter(
      name => !names.includes(name) && !OPTIONAL.includes(name),
    ),
  };
}

/** Reads a line as the header, if it is one. It settles the file's encoding. */
export function readHeader(line: string): Header | undefined {
  const toText = isUtf8(Buffer.from(line, 'latin1'))
    ? (bytes: Buffer) => bytes.toString()
    : (bytes: Buffer) => iconv.decode(bytes, 'cp949');
  const decode = (bytes: string): string =>
    bytes && toText(Buffer.from(bytes, 'latin1')).normalize();
  for (const separator of SEPARATORS) {
    const {data} = Papa.parse<string[]>(decode(line), {delimiter: separator});
    const names = (data[0] ?? []).map(name => name.replace(/[\s"]/g, ''));
    const known = Object.values(COLUMNS).filter(name => names.includes(name));
    if (known.length >= MIN_KNOWN_COLUMNS) {
      return {...headerOf(names), separator, decode};
    }
  }
  return undefined;
}
