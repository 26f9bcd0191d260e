import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {onTestFinished} from 'vitest';
import {importFiles, type ImportOptions} from '../../src/import/importFiles';
import {findStoreFiles} from '../../src/import/storeFile';
import {describeOutcome} from '../../src/import/summary';
import {readSnapshots} from '../../src/market/snapshotStore';
import {HEADER, storeRows, toCsv, type MadeDong} from './storeFiles';
import {testContext} from './testServer';

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'sba-files-'));
  onTestFinished(() => rmSync(folder, {recursive: true, force: true}));
  return folder;
}

/** A dong of five sectors: this many cafés, and six other stores. */
export const madeDong = (number: number, cafes: number): MadeDong => ({
  code: `90110${500 + number}`,
  names: ['보기시', '가람구', `한빛${number}동`],
  types: [
    ['I21201', '카페', cafes],
    ['I20602', '똠얌꿍', 1],
    ['G20405', '편의점', 2],
    ['S20701', '미용실', 1],
    ['P10501', '입시 학원', 1],
    ['Q10201', '내과', 1],
  ],
});

export const csvOf = (...dongs: MadeDong[]) =>
  toCsv([HEADER, ...storeRows(dongs)]);

/** An empty database, with ways to import into it and to see what it holds. */
export async function importer() {
  const {context, clock} = await testContext();
  const folder = tempFolder();
  return {
    clock,
    /** Imports files given by name and content; returns a line for each. */
    async load(
      files: Record<string, string | Buffer>,
      options?: ImportOptions,
    ) {
      const paths = Object.entries(files).map(([name, content]) => {
        writeFileSync(join(folder, name), content);
        return join(folder, name);
      });
      const outcomes = await importFiles(
        context,
        findStoreFiles(paths),
        options,
      );
      return outcomes.map(describeOutcome);
    },
    async held() {
      const {db} = context;
      const regions = await db
        .selectFrom('region')
        .select(['code', 'name'])
        .orderBy('code')
        .execute();
      const snapshots = (
        await readSnapshots(db, ['', ...regions.map(({code}) => code)])
      )
        .map(snapshot => ({...snapshot, fetchedAt: ''}))
        .sort((a, b) => Number(a.dongCode) - Number(b.dongCode));
      return {
        snapshots,
        totals: snapshots.map(one => [one.dataDate, one.totalStores]),
        regions,
      };
    },
  };
}
