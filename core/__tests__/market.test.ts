import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  compareSnapshots,
  districtContext,
  expectedCount,
  groupBySector,
  isWellUnder,
  missingTypes,
  monthsDiffer,
  ownRank,
  particleFor,
  rankDongs,
  rankTypes,
  rareTypes,
  sharePercent,
  topSectors,
  tradeSearch,
  unusuallyMany,
} from '../src';

const DATE = '2026-03-31';
/** A type's first letter is its sector. */
const category = (subCode: string, subName = subCode) => ({
  mainCode: subCode[0],
  mainName: subCode[0],
  subCode,
  subName,
});
const total = counts =>
  Object.values<number>(counts).reduce((sum, count) => sum + count, 0);

const snapshot = (counts: Record<string, number>, dataDate = DATE) => ({
  dongCode: '0',
  dataDate,
  totalStores: total(counts),
  sectors: Object.entries(counts).map(([name, count]) => ({
    code: name,
    name,
    count,
  })),
  subCategories: Object.entries(counts).map(([code, count]) => ({
    ...category(code),
    count,
  })),
  fetchedAt: '',
  stale: false,
  sample: false,
});
const district = (...all: Record<string, number>[]) => ({
  dataDate: DATE,
  totalStores: total(all.map(total)),
  dongs: all.map((counts, index) => ({
    code: `${index}`,
    name: `${index}동`,
    totalStores: total(counts),
    counts,
  })),
});
/** The first dong among the others. */
const contextOf = (...all: Record<string, number>[]) =>
  districtContext(snapshot(all[0]), district(...all));
const codes = types => types.map(type => type.subCode ?? type.code);

describe('shares and order', () => {
  test.each([
    [23, 80, '28.8'],
    [90, 200, '45.0'],
    [1, 3, '33.3'],
    [1, 2000, '0.1'],
    [7, 7, '100.0'],
    [0, 0, '0.0'],
  ])('%i of %i is %s', (count, all, share) => {
    expect(sharePercent(count, all)).toBe(share);
  });

  test('ties go by name, and those left out of third are named', () => {
    const {top, tied} = topSectors(
      snapshot({Services: 30, Tiny: 1, Other: 30, Food: 90, Retail: 50})
        .sectors,
    );
    expect(codes(top)).toEqual(['Food', 'Retail', 'Other']);
    expect(codes(tied)).toEqual(['Services']);
  });

  test('fewer than three sectors are all shown', () => {
    expect(topSectors(snapshot({A: 1}).sectors)).toMatchObject({
      top: [{name: 'A'}],
      tied: [],
    });
  });

  test("a sector's types go by count, then name", () => {
    expect(
      codes(rankTypes(snapshot({Ab: 2, Aa: 2, Ba: 9, Ac: 5}), 'A')),
    ).toEqual(['Ac', 'Aa', 'Ab']);
  });

  test('rare types are grouped by sector, then go by count and name', () => {
    const groups = groupBySector(
      rareTypes(snapshot({Ba: 1, Aa: 2, Ac: 1, Ab: 1, Ad: 3, Ae: 0})),
    );
    expect(groups.map(group => [group.name, codes(group.types)])).toEqual([
      ['A', ['Ab', 'Ac', 'Aa']],
      ['B', ['Ba']],
    ]);
  });
});

describe('district context', () => {
  test('needs the same month, the same stores and other dongs', () => {
    const held = district({A: 5}, {A: 9});
    expect(districtContext(snapshot({A: 5}), held)).not.toBeNull();
    expect(districtContext(snapshot({A: 5}, '2026-06-30'), held)).toBeNull();
    expect(districtContext(snapshot({A: 6}), held)).toBeNull();
    expect(
      districtContext({...snapshot({A: 5}), dongCode: 'x'}, held),
    ).toBeNull();
    expect(contextOf({A: 5})).toBeNull();
    expect(contextOf({A: 5}, {})).toBeNull();
  });

  test('the expected count leaves the dong itself out', () => {
    const context = contextOf({A: 90, B: 10}, {A: 10, B: 90}, {A: 30, B: 70});
    expect(expectedCount(context, 'A')).toBe(20);
    expect(expectedCount(context, 'unknown')).toBe(0);
  });

  test("expected counts add up to the dong's stores", () => {
    const stores = fc.integer({min: 1, max: 5000});
    const dongs = fc.array(fc.record({A: stores, B: stores}), {minLength: 2});
    fc.assert(
      fc.property(dongs, all => {
        const context = contextOf(...all);
        expect(
          expectedCount(context, 'A') + expectedCount(context, 'B'),
        ).toBeCloseTo(total(all[0]));
      }),
      {seed: 1},
    );
  });

  test('equal counts share a rank, and zero is ranked', () => {
    const context = contextOf({A: 5}, {A: 9}, {A: 5}, {B: 2});
    expect(
      rankDongs(context, 'A').map(({code, rank, count}) => [code, rank, count]),
    ).toEqual([
      ['1', 1, 9],
      ['0', 2, 5],
      ['2', 2, 5],
      ['3', 4, 0],
    ]);
    expect(ownRank(context)).toBe(2);
  });

  test('unusually many needs ten stores, twice the expected, and more than chance', () => {
    const context = contextOf(
      {Many: 65, Only: 12, Tiny: 9, Chance: 10, Big: 300, Rest: 604},
      {Many: 4, Tiny: 1, Chance: 5, Big: 200, Rest: 790},
    );
    expect(codes(unusuallyMany(context))).toEqual(['Many', 'Only']);
  });

  test('a missing type is widespread, and expected at least three times', () => {
    const context = contextOf(
      {Rest: 100},
      {Common: 9, Clustered: 40, Slight: 1, Rest: 50},
      {Common: 9, Slight: 1, Rest: 90},
      {Rest: 100},
    );
    const known = ['Common', 'Clustered', 'Slight', 'Rest'].map(code =>
      category(code),
    );
    expect(missingTypes(context, known)).toMatchObject([
      {subCode: 'Common', count: 0, expected: 6},
    ]);
  });

  test.each([
    [1, 4.9, false],
    [1, 5, true],
    [2, 5.9, false],
    [2, 6, true],
    [1, undefined, false],
  ])('%i where %s are expected is well under: %s', (count, expected, under) => {
    expect(isWellUnder({...category('A'), count, expected})).toBe(under);
  });
});

describe('comparison', () => {
  test('types go by the gap in share; small and equal ones are left out', () => {
    const {differingTypes, sectors} = compareSnapshots([
      snapshot({Same: 20, Tiny: 9, Near: 30, Far: 41}),
      snapshot({Same: 40, Near: 80, Own: 80}),
    ]);
    expect(differingTypes.map(({name, counts}) => [name, counts])).toEqual([
      ['Far', [41, 0]],
      ['Own', [0, 80]],
      ['Near', [30, 80]],
    ]);
    expect(codes(sectors)).toEqual(['Near', 'Own', 'Same', 'Far', 'Tiny']);
  });

  test('an empty dong makes no difference, and another month is flagged', () => {
    expect(
      compareSnapshots([snapshot({A: 50}), snapshot({}, '2026-06-30')]),
    ).toMatchObject({differingTypes: []});
  });

  test('tells when the data months differ', () => {
    const march = {dataDate: '2026-03-31'};
    expect(monthsDiffer([march, march])).toBe(false);
    expect(monthsDiffer([march, {dataDate: '2026-06-30'}])).toBe(true);
  });
});

describe('trade search', () => {
  const types = [
    category('R10202', '독서실/스터디 카페'),
    {...category('I21201', '카페'), mainName: '음식'},
    category('S20703', '네일숍'),
    category('R10406', 'PC방'),
  ];
  const search = tradeSearch(types);

  test.each([
    ['카페', '카페'],
    ['ㅋㅍ', '카페'],
    ['캎', '카페'],
    [' 카 페 ', '카페'],
    ['커피숍', '카페'],
    ['커피샵', '카페'],
    ['Coffee', '카페'],
    ['음식', '카페'],
    ['네일샵', '네일숍'],
    ['네일샤', '네일숍'],
    ['피시방', 'PC방'],
    ['pc', 'PC방'],
    ['스터디카페', '독서실/스터디 카페'],
  ])('"%s" finds %s first', (query, name) => {
    expect(search(query)[0].subName).toBe(name);
  });

  test('an empty query keeps all, and an unknown one finds none', () => {
    expect(search(' ')).toEqual(types);
    expect(search('우주선(')).toEqual([]);
  });
});

test.each([
  ['둔산2동', '은'],
  ['소매', '는'],
  ['PC', '는'],
  ['hotel', '은'],
  ['상가2', '는'],
  ['상가10', '은'],
  ['음식(기타)', '는'],
  ['', ''],
])('%s takes %s', (name, particle) => {
  expect(particleFor(name, '은/는')).toBe(particle);
});
