import {
  deductionRate,
  formatRate,
  formatWon,
  FULL_WEEK_HOURS,
  INCOME_TAX_FROM,
  weeklyPay,
  type RatesConfig,
} from '@sba/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PayCalculation} from '../models/CalcRecord';
import {Callout} from './Callout';
import {ProvisionalNote} from './RatesNotes';
import {Section} from './Section';
import {TotalPill} from './TotalPill';
import {WorkingLine} from './WorkingLine';

export const INSURANCE_RATES: RatesConfig['provisional'] = [
  'pensionRate',
  'healthRate',
  'careRateOfHealth',
  'employmentRate',
];

const RATES_USED = {
  none: [],
  withholding33: ['withholdingRate'],
  insurance: INSURANCE_RATES,
} as const;

/** Net pay, and how it comes about, line by line. */
export function PayWorking({
  inputs,
  result,
  rates,
}: PayCalculation): ReactElement {
  const {t} = useTranslation('calculators');
  const {hourlyWage, hoursPerDay, daysPerWeek, deductionMode} = inputs;
  const {weeklyHours, holidayPay, monthlyGross} = result;
  const incomeTax =
    monthlyGross < INCOME_TAX_FROM ? 'pay.incomeTax' : 'pay.incomeTaxDue';
  return (
    <>
      <TotalPill
        testID="netPay"
        label={t('pay.net')}
        value={formatWon(result.netPay)}
      />
      <Section title={t('pay.working', {year: rates.year})}>
        <WorkingLine
          testID="weeklyHours"
          label={t('pay.weeklyHours')}
          value={t('pay.hoursValue', {hours: weeklyHours})}
          note={t('pay.weeklyHoursWorking', {
            hours: hoursPerDay,
            days: daysPerWeek,
          })}
        />
        <WorkingLine
          testID="holidayPay"
          label={t('pay.allowance')}
          value={formatWon(holidayPay)}
          note={t(holidayPay ? 'pay.allowanceWorking' : 'pay.noAllowance', {
            hours: Math.min(weeklyHours, FULL_WEEK_HOURS),
            wage: formatWon(hourlyWage),
          })}
        />
        <WorkingLine
          testID="monthlyGross"
          label={t('pay.gross')}
          value={formatWon(monthlyGross)}
          note={t('pay.grossWorking', {
            weekly: formatWon(weeklyPay(hourlyWage, weeklyHours).toFixed()),
            weeks: rates.weeksPerMonth,
          })}
        />
        <WorkingLine
          testID="deductions"
          label={t('pay.deductions')}
          value={formatWon(result.deductions)}
          note={
            deductionMode === 'none'
              ? undefined
              : t('pay.deductionsWorking', {
                  rate: formatRate(deductionRate(deductionMode, rates)),
                })
          }
        />
      </Section>
      <ProvisionalNote
        rates={rates}
        used={['minimumWage', ...RATES_USED[deductionMode]]}
      />
      <Callout
        text={
          deductionMode === 'withholding33'
            ? `${t('pay.freelancers')} ${t('pay.incomeTax')}`
            : t(incomeTax, {from: formatWon(INCOME_TAX_FROM)})
        }
      />
    </>
  );
}
