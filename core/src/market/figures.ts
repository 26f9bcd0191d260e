import {compareNames} from '../order';
import type {MarketSnapshot, Sector, SubCategory} from './records';

const TOP_SECTORS = 3;

/** A percentage to one decimal, rounded half up: 23 of 80 is "28.8". */
export function sharePercent(count: number, total: number): string {
  const tenths =
    total > 0 ? Math.floor((2000 * count + total) / (2 * total)) : 0;
  return `${Math.floor(tenths / 10)}.${tenths % 10}`;
}

export function rankSectors(sectors: Sector[]): Sector[] {
  return [...sectors].sort(
    (a, b) => b.count - a.count || compareNames(a.name, b.name),
  );
}

/** The top three, and those that only their name kept out of third place. */
export function topSectors(sectors: Sector[]): {top: Sector[]; tied: Sector[]} {
  const ranked = rankSectors(sectors);
  const top = ranked.slice(0, TOP_SECTORS);
  const third = top[TOP_SECTORS - 1];
  const tied = ranked
    .slice(TOP_SECTORS)
    .filter(sector => sector.count === third?.count);
  return {top, tied};
}

/** The most numerous first; with a sector's code, that sector's alone. */
export function rankTypes(
  {subCategories}: MarketSnapshot,
  sectorCode?: string,
): SubCategory[] {
  return subCategories
    .filter(type => sectorCode === undefined || type.mainCode === sectorCode)
    .sort((a, b) => b.count - a.count || compareNames(a.subName, b.subName));
}

export function countOfType(snapshot: MarketSnapshot, subCode: string): number {
  return (
    snapshot.subCategories.find(type => type.subCode === subCode)?.count ?? 0
  );
}
