import {koreanDate, koreanYear} from '../koreanTime';
import type {VatInputs} from './vat';

/** The half year that a VAT return covers. */
export interface Filing {
  year: number;
  period: VatInputs['period'];
}

const DAYS_TO_MONDAY: Record<number, number> = {0: 1, 6: 2};

/** The 25th of the month after the period, or the Monday after a weekend. */
export function filingDueDate({year, period}: Filing): string {
  const due = new Date(Date.UTC(year, period === 'H1' ? 6 : 12, 25));
  due.setUTCDate(25 + (DAYS_TO_MONDAY[due.getUTCDay()] ?? 0));
  return due.toISOString().slice(0, 10);
}

/** The return that many half years later. */
export function shiftFiling({year, period}: Filing, halves: number): Filing {
  const index = year * 2 + (period === 'H1' ? 0 : 1) + halves;
  return {year: Math.floor(index / 2), period: index % 2 ? 'H2' : 'H1'};
}

/** The first return whose due date has not passed in Korea. */
export function nextFiling(now: Date | number): Filing {
  let filing: Filing = {year: koreanYear(now) - 1, period: 'H2'};
  while (filingDueDate(filing) < koreanDate(now)) {
    filing = shiftFiling(filing, 1);
  }
  return filing;
}
