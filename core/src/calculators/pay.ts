import Big from 'big.js';
import * as z from 'zod';
import {shareOf, wholeWon} from './exact';
import type {RatesConfig} from './ratesConfig';

export const MAX_HOURLY_WAGE = 1_000_000;
export const MAX_HOURS_PER_DAY = 24;
export const MAX_DAYS_PER_WEEK = 7;
export const MAX_WEEKLY_HOURS = 84;
export const FULL_WEEK_HOURS = 40;
export const FREELANCE_WITHHOLDING = 0.033;
export const DEDUCTION_MODES = ['none', 'withholding33', 'insurance'] as const;
const ALLOWANCE_FROM_HOURS = 15;

export const payInputsSchema = z.object({
  hourlyWage: z.int().min(1).max(MAX_HOURLY_WAGE),
  hoursPerDay: z.number().positive().max(MAX_HOURS_PER_DAY),
  daysPerWeek: z.int().min(1).max(MAX_DAYS_PER_WEEK),
  deductionMode: z.enum(DEDUCTION_MODES),
});
export type PayInputs = z.infer<typeof payInputsSchema>;

export const payResultSchema = z.object({
  weeklyHours: z.number(),
  holidayPay: z.int(),
  monthlyGross: z.int(),
  deductions: z.int(),
  netPay: z.int(),
  belowMinimum: z.boolean(),
});
export type PayResult = z.infer<typeof payResultSchema>;

export function weeklyHoursOf(hoursPerDay: number, days: number): number {
  return Big(hoursPerDay).times(days).toNumber();
}

/** The paid hours of the weekly holiday: 8 for a full week, pro rata below. */
export function allowanceHours(weeklyHours: number): Big {
  return weeklyHours < ALLOWANCE_FROM_HOURS
    ? Big(0)
    : Big(Math.min(weeklyHours, FULL_WEEK_HOURS)).times(8 / FULL_WEEK_HOURS);
}

/** The worker's share of all four premiums, as a fraction of pay. */
function insuranceRate(rates: RatesConfig): Big {
  return Big(rates.careRateOfHealth)
    .plus(1)
    .times(rates.healthRate)
    .plus(rates.pensionRate)
    .plus(rates.employmentRate);
}

export function deductionRate(
  mode: PayInputs['deductionMode'],
  rates: RatesConfig,
): Big {
  if (mode === 'insurance') {
    return insuranceRate(rates);
  }
  return Big(mode === 'withholding33' ? FREELANCE_WITHHOLDING : 0);
}

/** A week's wages and allowance, exact, so with any fraction of a won. */
export function weeklyPay(hourlyWage: number, weeklyHours: number): Big {
  return allowanceHours(weeklyHours).plus(weeklyHours).times(hourlyWage);
}

export function calculatePay(inputs: PayInputs, rates: RatesConfig): PayResult {
  const {hourlyWage, hoursPerDay, daysPerWeek, deductionMode} = inputs;
  const weeklyHours = weeklyHoursOf(hoursPerDay, daysPerWeek);
  const monthlyGross = wholeWon(
    weeklyPay(hourlyWage, weeklyHours).times(rates.weeksPerMonth),
  );
  const deductions = shareOf(monthlyGross, deductionRate(deductionMode, rates));
  return {
    weeklyHours,
    holidayPay: shareOf(hourlyWage, allowanceHours(weeklyHours)),
    monthlyGross,
    deductions,
    netPay: monthlyGross - deductions,
    belowMinimum: hourlyWage < rates.minimumWage,
  };
}
