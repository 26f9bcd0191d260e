import Sqlite from 'better-sqlite3';
import {Kysely, SqliteDialect} from 'kysely';
import {migrate} from '../database/migrate';
import type {Db} from '../database/open';
import type {Tables} from '../database/tables';
import {SAMPLE_PROVINCE} from './regionCodes';
import {SAMPLE_TYPES} from './sampleTypes';
import {storeCounts} from './snapshotStore';
import {StoreCounter} from './storeCounter';

interface SampleDong {
  name: string;
  /** Roughly its number of stores. */
  size: number;
  /** How many times the usual share some types have. */
  leaning: Record<string, number>;
}

// Every name says "example" or "made up" in Korean.
const PROVINCE = '예시광역시';
const DISTRICTS: Record<string, SampleDong[]> = {
  가상구: [
    {
      name: '보기1동',
      size: 1900,
      leaning: {M10301: 9, M10402: 4, S20301: 0.04},
    },
    {name: '보기2동', size: 1100, leaning: {P10501: 3, I10102: 0, R10407: 0.1}},
    {
      name: '본보기동',
      size: 1400,
      leaning: {I21201: 2, I21104: 3, P10609: 0.1},
    },
    {name: '맛보기동', size: 800, leaning: {G20505: 12, G20506: 5, P10603: 0}},
    {name: '모형동', size: 620, leaning: {S20301: 4, S20703: 0.1}},
    {name: '상상동', size: 380, leaning: {I10102: 6}},
  ],
  견본구: [
    {name: '견본1동', size: 950, leaning: {G20902: 3, Q10210: 0.2}},
    {name: '견본2동', size: 700, leaning: {L10203: 2, I21006: 0.1}},
    {name: '연습동', size: 520, leaning: {R10202: 6}},
    {name: '시늉동', size: 240, leaning: {}},
  ],
};
const DATA_MONTH = '202603';

function countSample(): StoreCounter {
  const counter = new StoreCounter();
  const types = Object.entries(SAMPLE_TYPES).flatMap(([mainName, ofSector]) =>
    ofSector.map(type => [mainName, ...type] as const),
  );
  Object.entries(DISTRICTS).forEach(([districtName, dongs], districtIndex) => {
    const districtCode = `${SAMPLE_PROVINCE}${110 + districtIndex * 30}`;
    dongs.forEach(({name: dongName, size, leaning}, dongIndex) => {
      const dongCode = `${districtCode}${510 + dongIndex * 10}`;
      types.forEach(([mainName, subCode, subName, perThousand], typeIndex) => {
        // Uneven, yet the same on every start.
        const wobble = 1 + 0.35 * Math.sin(size + typeIndex * typeIndex);
        const share = (perThousand / 1000) * wobble * (leaning[subCode] ?? 1);
        for (let store = 1; store <= Math.round(size * share); store++) {
          counter.add({
            id: `${dongCode}/${subCode}/${store}`,
            name: `예시 ${subName} ${store}호`,
            branch: '',
            mainCode: subCode.slice(0, 2),
            mainName,
            subCode,
            subName,
            provinceCode: SAMPLE_PROVINCE,
            provinceName: PROVINCE,
            districtCode,
            districtName,
            dongCode,
            dongName,
            roadAddress: `${PROVINCE} ${districtName} 예시로 ${typeIndex * 2 + store}`,
            lotAddress: '',
          });
        }
      });
    });
  });
  return counter;
}

/**
 * Made-up figures for made-up places. They lie in a database of their own, in
 * memory, so that they are read like real ones and can never mix with them.
 */
export async function openSample(fetchedAt: number): Promise<Db> {
  const db = new Kysely<Tables>({
    dialect: new SqliteDialect({database: new Sqlite(':memory:')}),
  });
  await migrate(db, 'sqlite');
  await storeCounts(db, countSample().dongs(), {
    dataMonth: DATA_MONTH,
    fetchedAt,
    source: 'file',
  });
  return db;
}
