import {setTimeout} from 'node:timers/promises';
import {causeOf} from '../causeOf';
import type {Context} from '../context';
import {RETRY_MS} from '../database/sqlite';
import {
  heldSnapshots,
  storeCounts,
  type Edition,
} from '../market/snapshotStore';
import {lockMarket} from '../market/topics';
import {countFile, type FileCount} from './countFile';
import {checkNotFuture, monthInName, showMonth} from './dataMonth';
import {checkNoShrinking, checkSectors, showDong} from './guards';
import {packDong, unpackDong, type PackedDong} from './packedDong';
import {checkedSize, type StoreFile} from './storeFile';
import type {Imported, Outcome} from './summary';

const UNPACKED_AT_ONCE = 100;

export interface ImportOptions {
  /** YYYYMM; without it, each file's name must tell. */
  month?: string;
  force?: boolean;
  onProgress?: (file: StoreFile, percent: number) => void;
}

interface CountedFile extends Omit<FileCount, 'dongs'> {
  file: StoreFile;
  month: string;
  dongs: PackedDong[];
}

async function count(
  {now}: Context,
  file: StoreFile,
  options: ImportOptions,
): Promise<CountedFile> {
  const size = checkedSize(file);
  const month = options.month ?? monthInName(file.name);
  checkNotFuture(month, now());
  const counted = await countFile(file, bytesRead =>
    options.onProgress?.(file, Math.floor((100 * bytesRead) / size)),
  );
  if (!options.force) {
    checkSectors(counted);
  }
  return {...counted, file, month, dongs: counted.dongs.map(packDong)};
}

/** Each half of a split dong would pass for the whole, so both are refused. */
function checkNotSplit(counted: CountedFile, all: CountedFile[]): void {
  const codes = new Set(counted.dongs.map(dong => dong.region.code));
  for (const other of all) {
    const shared = other.dongs.find(dong => codes.has(dong.region.code));
    if (shared && other !== counted && other.month === counted.month) {
      throw new Error(
        `shares ${showDong(shared.region)} with ${other.file.name}: a dong may not be split over two files`,
      );
    }
  }
}

function store(
  {db, now}: Context,
  counted: CountedFile,
  force: boolean,
): Promise<Imported> {
  const {dongs, month, repeated, unplaced} = counted;
  const edition: Edition = {dataMonth: month, fetchedAt: now(), source: 'file'};
  return db.transaction().execute(async transaction => {
    await lockMarket(transaction);
    if (!force) {
      const codes = dongs.map(dong => dong.region.code);
      checkNoShrinking(dongs, month, await heldSnapshots(transaction, codes));
    }
    const storedTotals: number[] = [];
    for (let from = 0; from < dongs.length; from += UNPACKED_AT_ONCE) {
      const batch = dongs.slice(from, from + UNPACKED_AT_ONCE).map(unpackDong);
      const stored = await storeCounts(transaction, batch, edition);
      storedTotals.push(...stored.map(dong => dong.totalStores));
    }
    if (storedTotals.length === 0) {
      throw new Error(
        `is from ${showMonth(month)}, older than the data month already held for its dongs`,
      );
    }
    return {
      month,
      stores: storedTotals.reduce((sum, total) => sum + total),
      dongs: storedTotals.length,
      newerDongs: dongs.length - storedTotals.length,
      repeated,
      unplaced,
    };
  });
}

const refused = ({name}: StoreFile, error: unknown): Outcome => ({
  name,
  refusal: causeOf(error),
});

/**
 * Counts every file, and only then stores each in a transaction of its own, so
 * that the database is locked briefly and a refused file changes nothing.
 */
export async function importFiles(
  context: Context,
  files: StoreFile[],
  options: ImportOptions = {},
): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  const all: CountedFile[] = [];
  for (const file of files) {
    try {
      all.push(await count(context, file, options));
    } catch (error) {
      outcomes.push(refused(file, error));
    }
  }
  all.sort((a, b) => Number(a.month) - Number(b.month));
  for (const counted of all) {
    try {
      checkNotSplit(counted, all);
      const imported = await store(context, counted, options.force ?? false);
      outcomes.push({name: counted.file.name, imported});
    } catch (error) {
      outcomes.push(refused(counted.file, error));
    }
    // Long enough for a server that waits to write to get its turn.
    await setTimeout(4 * RETRY_MS);
  }
  return outcomes;
}
