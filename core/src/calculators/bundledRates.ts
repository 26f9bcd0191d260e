import type {RatesConfig} from './ratesConfig';

const PENSION_LIMIT_JULY_2026 = {
  from: '2026-07-01',
  floor: 410_000,
  ceiling: 6_590_000,
};

/** The sets that ship with a release, oldest first. */
export const BUNDLED_RATES: RatesConfig[] = [
  {
    year: 2026,
    minimumWage: 10_320,
    weeksPerMonth: 4.345,
    pensionRate: 0.0475,
    healthRate: 0.03595,
    careRateOfHealth: 0.1314,
    employmentRate: 0.009,
    withholdingRate: 0.033,
    pensionLimits: [
      {from: '2025-07-01', floor: 400_000, ceiling: 6_370_000},
      PENSION_LIMIT_JULY_2026,
    ],
    cardCreditRate: 0.013,
    cardCreditCap: 10_000_000,
    checkedOn: '2026-11-21',
    provisional: [],
  },
  {
    year: 2027,
    minimumWage: 10_700,
    weeksPerMonth: 4.345,
    pensionRate: 0.05,
    healthRate: 0.03595,
    careRateOfHealth: 0.139,
    employmentRate: 0.009,
    withholdingRate: 0.033,
    pensionLimits: [PENSION_LIMIT_JULY_2026],
    cardCreditRate: 0.01,
    cardCreditCap: 5_000_000,
    checkedOn: '2026-11-21',
    provisional: [
      'employmentRate',
      'withholdingRate',
      'cardCreditRate',
      'cardCreditCap',
    ],
  },
];
