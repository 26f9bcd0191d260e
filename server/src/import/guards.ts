import type {Region} from '@sba/core';
import type {HeldSnapshot} from '../market/snapshotStore';
import type {FileCount} from './countFile';
import {showMonth} from './dataMonth';
import type {PackedDong} from './packedDong';
import {showCount} from './summary';

// Files carry no total, so a partial one can only be told by its shape.
const MAX_ROWS_WITH_FEW_SECTORS = 300;
const MIN_SECTORS = 5;

const partial = (sign: string): Error =>
  new Error(`looks partial: ${sign}; use --force if it is whole`);

export const showDong = ({name, code}: Region): string => `${name} (${code})`;

export function checkSectors({dongs, rows}: FileCount): void {
  const {size} = new Set(
    dongs.flatMap(dong => dong.sectors.map(sector => sector.code)),
  );
  if (rows > MAX_ROWS_WITH_FEW_SECTORS && size < MIN_SECTORS) {
    throw partial(
      `its ${showCount(rows, 'row')} cover only ${showCount(size, 'sector')}`,
    );
  }
}

export function checkNoShrinking(
  dongs: PackedDong[],
  month: string,
  held: Map<string, HeldSnapshot>,
): void {
  let before = 0;
  let after = 0;
  for (const dong of dongs) {
    const stored = held.get(dong.region.code);
    if (stored?.dataMonth === month && dong.totalStores < stored.totalStores) {
      throw partial(
        `it would shrink ${showDong(dong.region)} from ${showCount(stored.totalStores, 'store')} to ${dong.totalStores.toLocaleString('en')} within ${showMonth(month)}`,
      );
    }
    if (stored && stored.dataMonth < month) {
      before += stored.totalStores;
      after += dong.totalStores;
    }
  }
  if (after * 5 < before * 4) {
    throw partial(
      `it would shrink its dongs by over a fifth, from ${showCount(before, 'store')} to ${after.toLocaleString('en')}`,
    );
  }
}
