import {koreanDate} from '@sba/core';

// 202603, 2026-03, 2026.03, 20260331 or 2026년 3월.
const MONTH =
  /(?<!\d)(20\d\d)(?:[-._]?(0[1-9]|1[0-2])(?:[-._]?[0-3]\d)?(?!\d)|년 ?(0?[1-9]|1[0-2])월)/g;

const monthsIn = (text: string): string[] => [
  ...new Set(
    [...text.matchAll(MONTH)].map(
      ([, year, digits, spoken = '']) =>
        year + (digits ?? spoken).padStart(2, '0'),
    ),
  ),
];

export const showMonth = (month: string): string =>
  `${month.slice(0, 4)}-${month.slice(4)}`;

/** Reads the value of --month. */
export function parseMonth(text: string): string {
  const [month] = monthsIn(text);
  if (!month || text.replace(MONTH, '').trim()) {
    throw new Error(`--month takes a month as YYYYMM, not "${text}"`);
  }
  return month;
}

export function monthInName(fileName: string): string {
  const [month, ...others] = monthsIn(fileName);
  if (!month || others.length > 0) {
    throw new Error(
      `has ${month ? 'more than one' : 'no'} data month in its name; give it with --month YYYYMM`,
    );
  }
  return month;
}

/** A month to come would shut out every real file until then. */
export function checkNotFuture(month: string, now: number): void {
  if (showMonth(month) > koreanDate(now)) {
    throw new Error(`is dated ${showMonth(month)}, a month that has not begun`);
  }
}
