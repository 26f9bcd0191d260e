import fc from 'fast-check';
import {expect, test} from 'vitest';
import {StoreCounter, type StoreRow} from '../src/market/storeCounter';

const store = (id: number, dong: number, type: number): StoreRow => ({
  id: `M${id}`,
  name: `보기 ${id % 3}`,
  branch: '',
  mainCode: `I${type % 3}`,
  mainName: `업종 ${type % 3}`,
  subCode: `I${type % 3}000${type}`,
  subName: `세부 ${type}`,
  provinceCode: '90',
  provinceName: '보기시',
  districtCode: '90110',
  districtName: '가람구',
  dongCode: `9011050${dong}`,
  dongName: `한빛${dong}동`,
  roadAddress: `보기로 ${id}`,
  lotAddress: '',
});

function count(rows: StoreRow[]) {
  const counter = new StoreCounter();
  rows.forEach(row => counter.add(row));
  return {total: counter.total, dongs: counter.dongs()};
}

test('rows group by code, whatever space their names end in', () => {
  const padded = {...store(1, 1, 1), subName: '세부 1 ', dongName: '한빛1동 '};
  const [dong] = count([padded, store(2, 1, 1)]).dongs;
  expect(dong.regions[2].name).toBe('한빛1동');
  expect(dong.subCategories).toMatchObject([{subName: '세부 1', count: 2}]);
});

test('a region takes its name from a row that has one', () => {
  const [dong] = count([
    {...store(1, 1, 1), dongName: ''},
    store(2, 1, 1),
  ]).dongs;
  expect(dong.regions[2].name).toBe('한빛1동');
});

test('ids that differ only in prefix, length or leading zeros are different stores', () => {
  const ids = [
    'MA010120220800000001',
    'MA010120220810000001',
    'MA0101202406A0000001',
    'MA01012022080',
    'MA010120220800000000',
    '00000001',
    '0000001',
    '000001',
    '1',
  ];
  const rows = [...ids, ...ids.map(id => ` ${id} `)].map(id => ({
    ...store(1, 1, 1),
    id,
  }));
  expect(count(rows).dongs[0].totalStores).toBe(ids.length);
});

test('counts add up, and neither order nor repeats change anything', () => {
  const places = fc.array(fc.tuple(fc.nat(2), fc.nat(8)), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(places, picked => {
      const rows = picked.map(([dong, type], id) => store(id, dong, type));
      const counted = count(rows);
      expect(counted.total).toBe(rows.length);
      expect(count([...rows.toReversed(), ...rows])).toEqual(counted);
      for (const {
        regions,
        totalStores,
        sectors,
        subCategories,
      } of counted.dongs) {
        const own = rows.filter(row => row.dongCode === regions[2].code);
        expect(totalStores).toBe(own.length);
        for (const sector of sectors) {
          expect(own.filter(row => row.mainCode === sector.code)).toHaveLength(
            sector.count,
          );
        }
        for (const type of subCategories) {
          expect(own.filter(row => row.subCode === type.subCode)).toHaveLength(
            type.count,
          );
          expect(type.shops?.length).toBe(
            type.count <= 2 ? type.count : undefined,
          );
        }
      }
    }),
    {seed: 1},
  );
});
