// Korea keeps no daylight saving time, so a fixed offset is exact.
const KOREAN_OFFSET_MS = 9 * 60 * 60 * 1000;

/** The calendar day in Korea at that moment, as YYYY-MM-DD. */
export function koreanDate(moment: Date | number): string {
  return new Date(Number(moment) + KOREAN_OFFSET_MS).toISOString().slice(0, 10);
}

export function koreanYear(moment: Date | number): number {
  return Number(koreanDate(moment).slice(0, 4));
}
