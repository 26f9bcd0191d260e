import Big from 'big.js';
import {shareOf, wholeWon} from './exact';
import {
  allowanceHours,
  calculatePay,
  FREELANCE_WITHHOLDING,
  FULL_WEEK_HOURS,
  weeklyHoursOf,
  type PayInputs,
} from './pay';
import type {RatesConfig} from './ratesConfig';

const FULL_DAY_HOURS = 8;
const WEEKLY_CAP_HOURS = 52;
const INSURED_FROM_MONTHLY_HOURS = 60;
const OFFICIAL_MONTH_HOURS = 209;
const OVERTIME_PREMIUM = 0.5;
const EMPLOYER_EXTRA_EMPLOYMENT_RATE = 0.0025;
export const INCOME_TAX_FROM = 1_060_000;

export interface Premiums {
  pension: number;
  health: number;
  care: number;
  employment: number;
}

const cutTo = (unit: number, amount: number): number =>
  amount - (amount % unit);
const premium = (base: number, rate: Big | number): number =>
  cutTo(10, shareOf(base, rate));

/** The worker's four premiums as a payslip cuts them. */
export function payslipInsurance(
  monthlyPay: number,
  rates: RatesConfig,
): Premiums {
  const {floor, ceiling} = rates.pensionLimits.reduce((latest, limit) =>
    limit.from > latest.from ? limit : latest,
  );
  const base = Math.min(Math.max(cutTo(1000, monthlyPay), floor), ceiling);
  const health = premium(monthlyPay, rates.healthRate);
  return {
    pension: premium(base, rates.pensionRate),
    health,
    care: premium(health, rates.careRateOfHealth),
    employment: premium(monthlyPay, rates.employmentRate),
  };
}

/** One way in which a real payslip departs from the plain formula. */
export type PayDifference =
  | {kind: 'premiums'; amount: number; netPay: number; premiums: Premiums}
  | {kind: 'shortHours'; amount: number; netPay: number}
  | {kind: 'withholding'; amount: number; netPay: number}
  | {kind: 'longDay'; amount: number; allowance: number}
  | {kind: 'overtime'; amount: number; hours: number}
  | {kind: 'overCap'; hours: number}
  | {kind: 'officialMonth'; amount: number; minimum: number};

export interface Payslip {
  differences: PayDifference[];
  /** The employer's premiums for an insured worker, accident cover apart. */
  employerPremiums: number;
  employerCost: number;
}

function hoursDifferences(
  {hourlyWage, hoursPerDay, daysPerWeek}: PayInputs,
  rates: RatesConfig,
): PayDifference[] {
  const worked = weeklyHoursOf(hoursPerDay, daysPerWeek);
  const contracted = Math.min(
    weeklyHoursOf(Math.min(hoursPerDay, FULL_DAY_HOURS), daysPerWeek),
    FULL_WEEK_HOURS,
  );
  const allowance = allowanceHours(contracted);
  const overtime = Big(worked).minus(contracted);
  const grossWith = (extraHours: Big): number =>
    wholeWon(
      extraHours.plus(worked).times(hourlyWage).times(rates.weeksPerMonth),
    );

  const found: PayDifference[] = [];
  if (!allowance.eq(allowanceHours(worked))) {
    found.push({
      kind: 'longDay',
      amount: grossWith(allowance),
      allowance: shareOf(hourlyWage, allowance),
    });
  }
  if (overtime.gt(0)) {
    found.push({
      kind: 'overtime',
      amount: grossWith(overtime.times(OVERTIME_PREMIUM).plus(allowance)),
      hours: overtime.toNumber(),
    });
  } else if (worked === FULL_WEEK_HOURS) {
    found.push({
      kind: 'officialMonth',
      amount: hourlyWage * OFFICIAL_MONTH_HOURS,
      minimum: rates.minimumWage * OFFICIAL_MONTH_HOURS,
    });
  }
  if (worked > WEEKLY_CAP_HOURS) {
    const hours = Big(worked).minus(WEEKLY_CAP_HOURS).toNumber();
    found.push({kind: 'overCap', hours});
  }
  return found;
}

/** What a real payslip adds to `calculatePay`, for these inputs only. */
export function payslipFor(inputs: PayInputs, rates: RatesConfig): Payslip {
  const {weeklyHours, monthlyGross: gross} = calculatePay(inputs, rates);
  const exempt = Big(weeklyHours)
    .times(rates.weeksPerMonth)
    .lt(INSURED_FROM_MONTHLY_HOURS);
  const premiums = payslipInsurance(gross, rates);
  const matched = exempt
    ? 0
    : premiums.pension + premiums.health + premiums.care;
  const deducting = (amount: number): {amount: number; netPay: number} => ({
    amount,
    netPay: gross - amount,
  });

  const differences = hoursDifferences(inputs, rates);
  if (inputs.deductionMode === 'insurance') {
    const cut = deducting(matched + premiums.employment);
    differences.unshift(
      exempt
        ? {kind: 'shortHours', ...cut}
        : {kind: 'premiums', premiums, ...cut},
    );
  } else if (
    inputs.deductionMode === 'withholding33' &&
    rates.withholdingRate !== FREELANCE_WITHHOLDING
  ) {
    const cut = deducting(shareOf(gross, rates.withholdingRate));
    differences.unshift({kind: 'withholding', ...cut});
  }

  const employerPremiums =
    matched +
    premium(
      gross,
      Big(rates.employmentRate).plus(EMPLOYER_EXTRA_EMPLOYMENT_RATE),
    );
  return {
    differences,
    employerPremiums,
    employerCost: gross + employerPremiums,
  };
}
