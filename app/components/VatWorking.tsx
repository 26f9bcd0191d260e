import {formatRate, formatWon, settleVat} from '@sba/core';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {VatCalculation} from '../models/CalcRecord';
import {vatFigure} from '../services/calcWording';
import {AppText} from './AppText';
import {ProvisionalNote} from './RatesNotes';
import {Section} from './Section';
import {TotalPill} from './TotalPill';
import {WorkingLine} from './WorkingLine';

function Settlement({inputs, result, rates}: VatCalculation): ReactElement {
  const {t} = useTranslation('calculators');
  const {credit, limitedBy, balance} = settleVat(result.payable, inputs, rates);
  const working = t('vat.creditWorking', {
    rate: formatRate(rates.cardCreditRate),
    year: rates.year,
  });
  return (
    <>
      <Section title={t('vat.settlement')}>
        {inputs.cardSales ? (
          <WorkingLine
            testID="cardCredit"
            label={t('vat.credit')}
            value={formatWon(credit)}
            note={
              limitedBy
                ? `${working}\n${t(`vat.limitedBy.${limitedBy}`)}`
                : working
            }
          />
        ) : null}
        {inputs.interimPaid ? (
          <WorkingLine
            label={t('vat.prepaid')}
            value={formatWon(inputs.interimPaid)}
          />
        ) : null}
        <WorkingLine testID="vatBalance" {...vatFigure(t, balance)} />
      </Section>
      {inputs.cardSales ? (
        <>
          <ProvisionalNote
            rates={rates}
            used={['cardCreditRate', 'cardCreditCap']}
          />
          <AppText variant="small" color="muted">
            {t('vat.creditTerms', {cap: formatWon(rates.cardCreditCap)})}
          </AppText>
        </>
      ) : null}
    </>
  );
}

/** The tax due, its two sides, and what is left after credit and prepayment. */
export function VatWorking(calculation: VatCalculation): ReactElement {
  const {t} = useTranslation('calculators');
  const {inputs, result} = calculation;
  return (
    <>
      <TotalPill
        testID="vatPayable"
        ground="purple"
        {...vatFigure(t, result.payable)}
      />
      <Section>
        <WorkingLine
          testID="outputTax"
          label={t('vat.outputTax')}
          value={formatWon(result.outputTax)}
          note={t('vat.outputWorking')}
        />
        <WorkingLine
          testID="inputTax"
          label={t('vat.inputTax')}
          value={formatWon(result.inputTax)}
          note={t('vat.inputWorking')}
        />
      </Section>
      {inputs.cardSales || inputs.interimPaid ? (
        <Settlement {...calculation} />
      ) : null}
    </>
  );
}
