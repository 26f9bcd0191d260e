import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  BUNDLED_RATES,
  calculatePay,
  calculateVat,
  DEDUCTION_MODES,
  filingDueDate,
  nextFiling,
  payslipFor,
  payslipInsurance,
  ratesConfigSchema,
  ratesFor,
  sameFigures,
  settleVat,
  withRates,
} from '../src';

const SEEDED = {seed: 20270106, numRuns: 10_000};
const [Y2026, Y2027] = [ratesFor(2026), ratesFor(2027)];
const job = (hourlyWage, hoursPerDay, daysPerWeek, deductionMode = 'none') => ({
  hourlyWage,
  hoursPerDay,
  daysPerWeek,
  deductionMode,
});

describe('pay', () => {
  test('gives exactly the six result fields', () => {
    expect(calculatePay(job(10_320, 5, 5), Y2026)).toStrictEqual({
      weeklyHours: 25,
      holidayPay: 51_600,
      monthlyGross: 1_345_212,
      deductions: 0,
      netPay: 1_345_212,
      belowMinimum: false,
    });
  });

  test.each([
    [job(11_000, 6, 3), {monthlyGross: 1_032_372}],
    [job(12_000, 5, 1), {monthlyGross: 260_700}],
    [job(10_700, 7, 4), {holidayPay: 59_920}],
    [job(10_700, 4.1, 3), {weeklyHours: 12.3}],
    [job(10_700, 3, 5), {holidayPay: 32_100, belowMinimum: false}],
    [job(10_699, 14.99, 1), {holidayPay: 0, belowMinimum: true}],
    [job(10_700, 3, 4, 'insurance'), {deductions: 55_760}],
    [job(10_700, 5, 5, 'insurance'), {deductions: 139_400}],
    [job(10_700, 10, 3), {holidayPay: 64_200, monthlyGross: 1_673_694}],
    [job(10_700, 8, 6), {monthlyGross: 2_603_524}],
    [job(10_700, 8, 5), {monthlyGross: 2_231_592}],
  ])('%o gives %o', (inputs, result) => {
    expect(calculatePay(inputs, Y2027)).toMatchObject(result);
  });

  test('is not one won off whole-number arithmetic', () => {
    const millionths = (rate: number) => BigInt(Math.round(rate * 1e6));
    const property = fc.property(
      fc.oneof(
        fc.integer({min: 1, max: 1_000_000}),
        fc.integer({min: 90, max: 200}).map(hundreds => hundreds * 100),
      ),
      fc.oneof(
        fc.integer({min: 1, max: 240_000}),
        fc.integer({min: 1, max: 48}).map(halves => halves * 5000),
      ),
      fc.integer({min: 1, max: 7}),
      fc.constantFrom(...DEDUCTION_MODES),
      fc.constantFrom(...BUNDLED_RATES),
      (wage, tenThousandths, days, mode, rates) => {
        const week = BigInt(tenThousandths * days);
        const counted =
          week < 150_000n ? 0n : week > 400_000n ? 400_000n : week;
        const gross =
          ((week * 5n + counted) * BigInt(wage) * 4345n) / 50_000_000n;
        const trillionths = {
          none: 0n,
          withholding33: 33_000_000_000n,
          insurance:
            millionths(rates.healthRate) *
              millionths(1 + rates.careRateOfHealth) +
            millionths(rates.pensionRate + rates.employmentRate) * 1_000_000n,
        }[mode];
        const deductions = (gross * trillionths) / 10n ** 12n;
        expect(
          calculatePay(job(wage, tenThousandths / 1e4, days, mode), rates),
        ).toEqual({
          weeklyHours: Number(week) / 1e4,
          holidayPay: Number((counted * BigInt(wage)) / 50_000n),
          monthlyGross: Number(gross),
          deductions: Number(deductions),
          netPay: Number(gross - deductions),
          belowMinimum: wage < rates.minimumWage,
        });
      },
    );
    fc.assert(property, SEEDED);
  }, 60_000);
});

describe('a real payslip', () => {
  test.each([
    [300_000, 19_470, 10_780, 1_410, 2_700],
    [1_234_567, 58_610, 44_380, 5_830, 11_110],
    [2_156_880, 102_410, 77_530, 10_180, 19_410],
    [7_000_000, 313_020, 251_650, 33_060, 63_000],
  ])(
    'cuts the premiums on %i as the official simulator does',
    (pay, pension, health, care, employment) => {
      expect(payslipInsurance(pay, Y2026)).toStrictEqual({
        pension,
        health,
        care,
        employment,
      });
    },
  );

  test.each([
    [5, 5, 'none', []],
    [5, 5, 'withholding33', []],
    [3, 4, 'insurance', [{kind: 'shortHours', amount: 5_020}]],
    [7, 2, 'insurance', [{kind: 'premiums'}]],
    [5, 5, 'insurance', [{kind: 'premiums', amount: 139_350}]],
    [8, 5, 'none', [{kind: 'officialMonth', amount: 2_236_300}]],
    [8, 6, 'none', [{kind: 'overtime', amount: 2_789_490, hours: 8}]],
    [
      10,
      3,
      'none',
      [
        {kind: 'longDay', allowance: 51_360, amount: 1_617_904},
        {kind: 'overtime', amount: 1_757_378},
      ],
    ],
    [16, 1, 'none', [{kind: 'longDay', allowance: 0}, {kind: 'overtime'}]],
    [13, 4, 'none', [{kind: 'longDay'}, {kind: 'overtime'}]],
    [10.6, 5, 'none', [{kind: 'overtime'}, {kind: 'overCap', hours: 1}]],
  ])('differs at %d h x %i, %s', (hours, days, mode, differences) => {
    expect(payslipFor(job(10_700, hours, days, mode), Y2027)).toMatchObject({
      differences,
    });
  });

  test("adds the employer's premiums to the cost", () => {
    expect(payslipFor(job(10_700, 5, 5), Y2027).employerCost).toBe(1_537_575);
    expect(payslipFor(job(10_700, 3, 4), Y2027).employerPremiums).toBe(6_410);
  });

  test('keeps 3.3% in the result when the legal rate is another', () => {
    const inputs = job(10_700, 5, 5, 'withholding33');
    const rates = {...Y2027, withholdingRate: 0.022};
    expect(calculatePay(inputs, rates).deductions).toBe(46_026);
    expect(payslipFor(inputs, rates).differences).toMatchObject([
      {kind: 'withholding', amount: 30_684},
    ]);
  });
});

describe('VAT', () => {
  test('is not one won off whole-number arithmetic', () => {
    const amount = fc.bigInt({min: 0n, max: 100_000_000_000n});
    const property = fc.property(amount, amount, (sales, purchases) => {
      expect(
        calculateVat({
          sales: Number(sales),
          purchases: Number(purchases),
          period: 'H1',
        }),
      ).toEqual({
        outputTax: Number(sales / 11n),
        inputTax: Number(purchases / 11n),
        payable: Number(sales / 11n - purchases / 11n),
      });
    });
    fc.assert(property, SEEDED);
  }, 60_000);

  test.each([
    [2_000_000, 55e6, 0, {credit: 715_000, balance: 1_285_000}],
    [2_000_000, 55e6, 1_500_000, {credit: 715_000, balance: -215_000}],
    [100_000, 55e6, 0, {credit: 100_000, balance: 0, limitedBy: 'tax'}],
    [-200_000, 55e6, 0, {credit: 0, balance: -200_000, limitedBy: 'tax'}],
    [30e6, 900e6, 0, {credit: 10e6, balance: 20e6, limitedBy: 'cap'}],
  ])(
    'settles %i with %i by card and %i paid',
    (tax, cardSales, interimPaid, result) => {
      expect(settleVat(tax, {cardSales, interimPaid}, Y2026)).toEqual(result);
    },
  );

  test.each([
    ['2027-01-25T14:59:59Z', 2026, 'H2', '2027-01-25'],
    ['2027-01-25T15:00:00Z', 2027, 'H1', '2027-07-26'],
    ['2027-07-26T03:00:00Z', 2027, 'H1', '2027-07-26'],
    ['2027-12-31T16:00:00Z', 2027, 'H2', '2028-01-25'],
    ['2026-07-01T00:00:00Z', 2026, 'H1', '2026-07-27'],
  ])('at %s the next return is %i %s', (now, year, period, due) => {
    const filing = nextFiling(new Date(now));
    expect(filing).toEqual({year, period});
    expect(filingDueDate(filing)).toBe(due);
  });
});

describe('rates', () => {
  test('the bundled sets are valid, and the nearest stands in', () => {
    BUNDLED_RATES.forEach(set => ratesConfigSchema.parse(set));
    expect(ratesFor(1999)).toBe(BUNDLED_RATES[0]);
    expect(ratesFor(2099)).toBe(BUNDLED_RATES.at(-1));
  });

  test('a set replaces one of its year only if it is no older', () => {
    const raised = {...Y2027, minimumWage: 11_000};
    expect(withRates([Y2026, Y2027], raised)).toEqual([Y2026, raised]);
    expect(withRates([Y2027], {...raised, checkedOn: '2026-01-01'})).toEqual([
      Y2027,
    ]);
    expect(sameFigures(Y2027, raised)).toBe(false);
    expect(sameFigures(Y2027, {...Y2027, checkedOn: '2027-02-01'})).toBe(true);
  });
});
