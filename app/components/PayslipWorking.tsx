import {
  formatRate,
  formatWon,
  payslipFor,
  type PayDifference,
  type RatesConfig,
} from '@sba/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PayCalculation} from '../models/CalcRecord';
import {FigureRow} from './FigureRow';
import {INSURANCE_RATES} from './PayWorking';
import {ProvisionalNote} from './RatesNotes';
import {Section} from './Section';
import {WorkingLine} from './WorkingLine';

const PREMIUMS = ['pension', 'health', 'care', 'employment'] as const;

function Difference({
  item,
  rates,
}: {
  item: PayDifference;
  rates: RatesConfig;
}): ReactElement {
  const {t} = useTranslation('calculators');
  const facts = {
    net: 'netPay' in item ? formatWon(item.netPay) : '',
    allowance: 'allowance' in item ? formatWon(item.allowance) : '',
    minimum: 'minimum' in item ? formatWon(item.minimum) : '',
    hours: 'hours' in item ? item.hours : '',
    rate: formatRate(rates.withholdingRate),
    year: rates.year,
  };
  return (
    <>
      {item.kind === 'premiums' &&
        PREMIUMS.map(name => (
          <FigureRow
            tone="part"
            key={name}
            name={t(`payslip.${name}`)}
            figure={formatWon(item.premiums[name])}
          />
        ))}
      <WorkingLine
        testID={item.kind}
        label={t(`payslip.${item.kind}`)}
        value={
          'amount' in item ? formatWon(item.amount) : t('pay.hoursValue', facts)
        }
        note={t(`payslip.${item.kind}Why`, facts)}
      />
    </>
  );
}

/** Where a real payslip differs for these inputs, and what the employer pays. */
export function PayslipWorking({
  inputs,
  result,
  rates,
}: PayCalculation): ReactElement {
  const {t} = useTranslation('calculators');
  const {differences, employerPremiums, employerCost} = payslipFor(
    inputs,
    rates,
  );
  const insured = inputs.deductionMode === 'insurance';
  return (
    <>
      {differences.length > 0 && (
        <Section title={t('payslip.title')}>
          {differences.map(item => (
            <Difference key={item.kind} item={item} rates={rates} />
          ))}
        </Section>
      )}
      <Section title={t('payslip.employer')}>
        <WorkingLine
          testID="employerCost"
          label={t(insured ? 'payslip.cost' : 'payslip.costIfInsured')}
          value={formatWon(employerCost)}
          note={t('payslip.costWhy', {
            gross: formatWon(result.monthlyGross),
            premiums: formatWon(employerPremiums),
          })}
        />
      </Section>
      {!insured && <ProvisionalNote rates={rates} used={INSURANCE_RATES} />}
    </>
  );
}
