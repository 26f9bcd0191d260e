import {districtCodeOf, provinceCodeOf, type Region} from '@sba/core';
import * as z from 'zod';
import {levelOf} from '../market/regionCodes';
import type {StoreRow} from '../market/storeCounter';
import {unreadable, type Envelope} from './envelope';

export interface StorePage {
  /** YYYYMM, or "" on a page with no rows. */
  dataMonth: string;
  totalCount: number;
  rows: StoreRow[];
}

const optional = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value => String(value ?? '').trim());
const promised = optional.refine(value => value !== '');

const storesSchema = z.array(
  z
    .object({
      bizesId: promised,
      bizesNm: optional,
      brchNm: optional,
      indsLclsCd: promised,
      indsLclsNm: promised,
      indsSclsCd: promised,
      indsSclsNm: promised,
      ctprvnNm: optional,
      signguNm: optional,
      adongCd: optional,
      adongNm: optional,
      rdnmAdr: optional,
      lnoAdr: optional,
    })
    .transform(item => ({
      id: item.bizesId,
      name: item.bizesNm,
      branch: item.brchNm,
      mainCode: item.indsLclsCd,
      mainName: item.indsLclsNm,
      subCode: item.indsSclsCd,
      subName: item.indsSclsNm,
      provinceName: item.ctprvnNm,
      districtName: item.signguNm,
      dongCode: item.adongCd,
      dongName: item.adongNm,
      roadAddress: item.rdnmAdr,
      lotAddress: item.lnoAdr,
    })),
);

/** A page of the stores in a dong or district. */
export function readStorePage(code: string, envelope: Envelope): StorePage {
  const {dataMonth = '', totalCount = 0, items} = envelope;
  const stores = storesSchema.safeParse(items).data;
  if (!stores || (stores.length > 0 && !(dataMonth && totalCount))) {
    throw unreadable();
  }
  const rows = stores.map(store => ({
    ...store,
    provinceCode: provinceCodeOf(code),
    districtCode: districtCodeOf(code),
    dongCode: store.dongCode || (levelOf(code) === 3 ? code : ''),
  }));
  return {dataMonth, totalCount, rows};
}

/** What the service calls each level of region. */
export const LEVEL_NAMES = {
  1: {list: 'mega', code: 'ctprvnCd', name: 'ctprvnNm'},
  2: {list: 'cty', code: 'signguCd', name: 'signguNm'},
  3: {list: 'admi', code: 'adongCd', name: 'adongNm'},
} as const;

/** A list of the regions of one level inside a parent. */
export function readRegionList(
  parentCode: string,
  level: Region['level'],
  {items}: Envelope,
): Region[] {
  const fields = LEVEL_NAMES[level];
  const regions = z
    .array(z.object({[fields.code]: promised, [fields.name]: promised}))
    .safeParse(items)
    .data?.map(item => ({
      code: item[fields.code] ?? '',
      level,
      parentCode: parentCode || null,
      name: item[fields.name] ?? '',
    }));
  if (
    !regions?.every(
      ({code}) => levelOf(code) === level && code.startsWith(parentCode),
    )
  ) {
    throw unreadable();
  }
  return regions;
}
