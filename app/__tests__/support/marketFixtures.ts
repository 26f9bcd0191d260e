import {createFakeApi} from './fakeApi';
import {pass, tap} from './launch';

const type = (subCode, subName, mainName) => ({
  mainCode: subCode.slice(0, 2),
  mainName,
  subCode,
  subName,
});
export const TYPES = {
  cafe: type('I21201', '카페', 'Food'),
  buffet: type('I20702', '뷔페', 'Food'),
  pizza: type('I21003', '피자', 'Food'),
  grocer: type('G20404', '슈퍼마켓', 'Retail'),
  florist: type('G21901', '꽃집', 'Retail'),
  hair: type('S20701', '미용실', 'Services'),
  nails: type('S20703', '네일숍', 'Services'),
  patents: type('M10302', '변리사', 'Other'),
};

/** A snapshot with that many stores of each of TYPES. */
export function snapshotOf(
  dongCode: string,
  counts: Record<string, number>,
  overrides = {},
) {
  const subCategories = Object.entries(counts).map(([key, count]) => ({
    ...TYPES[key],
    count,
    shops:
      count > 2
        ? undefined
        : Array.from({length: count}, (_, index) => ({
            name: `보기 ${TYPES[key].subName} ${index + 1}`,
            address: index === 0 ? '보기로 1' : '',
          })),
  }));
  const sectors = new Map();
  for (const {mainCode: code, mainName: name, count} of subCategories) {
    sectors.set(code, {
      code,
      name,
      count: count + (sectors.get(code)?.count ?? 0),
    });
  }
  return {
    dongCode,
    dataDate: '2026-03-31',
    fetchedAt: '2026-05-01T00:00:00.000Z',
    totalStores: subCategories.reduce((sum, {count}) => sum + count, 0),
    sectors: [...sectors.values()],
    subCategories,
    ...overrides,
  };
}

export const FIRST = {dongCode: '90110510', label: '보기시 가람구 한빛1동'};
export const SECOND = {dongCode: '90110520', label: '보기시 가람구 한빛2동'};
/** 200 stores: Food 90, Retail 50, Services 30, Other 30. */
export const FIRST_COUNTS = {
  cafe: 86,
  buffet: 1,
  pizza: 3,
  grocer: 48,
  florist: 2,
  hair: 30,
  patents: 30,
};
const SECOND_COUNTS = {
  cafe: 100,
  grocer: 200,
  florist: 64,
  hair: 12,
  nails: 20,
  patents: 4,
};

const region = (code: string, name: string, path?: string) => ({
  code,
  name,
  path,
  level: {2: 1, 5: 2, 8: 3}[code.length],
  parentCode: {2: null, 5: code.slice(0, 2), 8: code.slice(0, 5)}[code.length],
});

/** Two dongs of one district, for createFakeApi. */
export function marketFixtures() {
  const snapshots = [
    snapshotOf(FIRST.dongCode, FIRST_COUNTS),
    snapshotOf(SECOND.dongCode, SECOND_COUNTS),
  ];
  const dongs = snapshots.map((snapshot, index) => ({
    code: snapshot.dongCode,
    name: `한빛${index + 1}동`,
    totalStores: snapshot.totalStores,
    counts: Object.fromEntries(
      snapshot.subCategories.map(({subCode, count}) => [subCode, count]),
    ),
  }));
  return {
    regions: [
      region('90', '보기시'),
      region('91', '견본도'),
      region('90110', '가람구'),
      region('91110', '나루군'),
      region(FIRST.dongCode, '한빛1동', FIRST.label),
      region(SECOND.dongCode, '한빛2동', SECOND.label),
    ],
    categories: Object.values(TYPES),
    snapshots,
    districts: {90110: {dataDate: '2026-03-31', totalStores: 600, dongs}},
  };
}

export const marketApi = (overrides = {}) =>
  createFakeApi({...marketFixtures(), ...overrides});

/** Sets the three dropdowns from a path. */
export async function pickPlace({label} = FIRST) {
  const fields = [
    /^(Province|시·도):/,
    /^(District|시·군·구):/,
    /^(Neighbourhood|읍·면·동):/,
  ];
  for (const [depth, name] of label.split(' ').entries()) {
    await pass();
    await tap(fields[depth]);
    await tap(name, 'menuitem');
  }
}

export async function openReport(place = FIRST) {
  await pickPlace(place);
  await tap(/^(Analyze|분석하기)$/);
  // One turn brings the report, and the next its district.
  await pass();
  await pass();
}
