import {StoreCounter, type DongCount} from '../market/storeCounter';
import {FileRow} from './fileRow';
import {COLUMNS, readHeader, type Header} from './header';
import {lineError, readLines, type Line} from './lines';
import {RowSplitter, type Row} from './rowSplitter';
import type {StoreFile} from './storeFile';

const MAX_LINES_ABOVE_HEADER = 100;
const NO_HEADER = `is not a 상가(상권)정보 store file saved as UTF-8 or CP949: it has no header row with columns such as ${COLUMNS.id}`;

export interface FileCount {
  dongs: DongCount[];
  rows: number;
  /** Rows whose store id came before. */
  repeated: number;
  /** Rows that name no dong. */
  unplaced: number;
}

const lacks = ({missing}: Header): string =>
  `lacks the required column${missing.length > 1 ? 's' : ''} ${missing.join(', ')}`;

function checkNames(dongs: DongCount[]): void {
  for (const {regions, subCategories} of dongs) {
    const unnamed = regions.find(region => !region.name);
    if (unnamed) {
      throw new Error(`has no row that names region ${unnamed.code}`);
    }
    const names = [
      ...regions.map(region => region.name),
      ...subCategories.map(type => type.mainName + type.subName),
    ];
    if (names.some(name => name.includes('\ufffd'))) {
      throw new Error(
        `has unreadable names in dong ${regions[2].code}: its encoding is mixed or damaged`,
      );
    }
  }
}

/** Counts the rows under one header. */
class TableCounter {
  private readonly counter = new StoreCounter();
  private readonly splitter: RowSplitter;
  private rows = 0;
  private unplaced = 0;

  constructor(private readonly header: Header) {
    this.splitter = new RowSplitter(header);
  }

  add(line: Line): void {
    const row = this.splitter.split(line);
    if (row) {
      this.count(row);
    }
  }

  end(): FileCount {
    this.splitter.end();
    const {counter, rows, unplaced} = this;
    if (counter.total === 0) {
      throw new Error(
        rows ? 'has no row that names a dong' : 'has no rows under its header',
      );
    }
    const dongs = counter.dongs();
    checkNames(dongs);
    return {dongs, rows, repeated: rows - unplaced - counter.total, unplaced};
  }

  private count({cells, line}: Row): void {
    const store = new FileRow(this.header, cells);
    // Old files lack columns too, but the scheme is what the operator must know.
    if (store.usesOldScheme) {
      throw new Error(
        `uses the old category scheme, from before 2023 (${store.subCode} on line ${line.number}); download a current file`,
      );
    }
    if (this.header.missing.length > 0) {
      throw new Error(lacks(this.header));
    }
    const {fault} = store;
    if (fault) {
      if (store.isNoStore) {
        return;
      }
      throw lineError(line, fault);
    }
    this.rows++;
    if (store.dongCode) {
      this.counter.add(store);
    } else {
      this.unplaced++;
    }
  }
}

/** Streams one file through the counter, or throws what is wrong with it. */
export async function countFile(
  file: StoreFile,
  onProgress: (bytesRead: number) => void,
): Promise<FileCount> {
  let table: TableCounter | undefined;
  let isEmpty = true;
  const take = (line: Line): void => {
    if (table) {
      return table.add(line);
    }
    isEmpty &&= !/[^\s\xef\xbb\xbf]/.test(line.bytes);
    const header = readHeader(line.bytes);
    if (header) {
      table = new TableCounter(header);
    } else if (line.number > MAX_LINES_ABOVE_HEADER) {
      throw new Error(NO_HEADER);
    }
  };
  await readLines(file, take, onProgress);
  if (!table) {
    throw new Error(isEmpty ? 'is empty: it has no rows' : NO_HEADER);
  }
  return table.end();
}
