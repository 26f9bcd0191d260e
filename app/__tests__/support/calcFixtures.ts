import {calculatePay, calculateVat, ratesFor} from '@sba/core';

const bookkeeping = (id: string, label: string) => ({
  id,
  label,
  createdAt: '2026-12-01T03:00:00.000Z',
  updatedAt: '2026-12-01T03:00:00.000Z',
  year: 2026,
});

/** By default, net pay is 1,345,212. */
export function payRecord({inputs = {}, rates = ratesFor(2026), ...rest} = {}) {
  const all = {
    hourlyWage: 10_320,
    hoursPerDay: 5,
    daysPerWeek: 5,
    deductionMode: 'none' as const,
    ...inputs,
  };
  return {
    ...bookkeeping('pay-1', 'Weekday shift'),
    kind: 'pay' as const,
    inputs: all,
    result: calculatePay(all, rates),
    rates,
    ...rest,
  };
}

/** By default, a refund of 200,000. */
export function vatRecord({inputs = {}, rates = ratesFor(2026), ...rest} = {}) {
  const all = {
    sales: 11_000_000,
    purchases: 13_200_000,
    period: 'H2' as const,
    ...inputs,
  };
  return {
    ...bookkeeping('vat-1', 'Winter return'),
    kind: 'vat' as const,
    inputs: all,
    result: calculateVat(all),
    rates,
    ...rest,
  };
}
