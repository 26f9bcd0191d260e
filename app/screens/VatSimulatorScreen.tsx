import {
  calculateVat,
  filingDueDate,
  nextFiling,
  shiftFiling,
  type Filing,
} from '@sba/core';
import {memo, type ReactElement} from 'react';
import {FormProvider, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CalculatorPage} from '../components/CalculatorPage';
import {Callout} from '../components/Callout';
import {ChoiceField} from '../components/ChoiceField';
import {FormField} from '../components/FormField';
import {RatesNotice} from '../components/RatesNotes';
import {VatWorking} from '../components/VatWorking';
import type {VatCalculation, VatRecord} from '../models/CalcRecord';
import {
  vatFieldsOf,
  vatForm,
  vatInputsOf,
  type VatFields,
} from '../models/calculatorForms';
import type {ScreenProps} from '../models/Routes';
import {useCalculator} from '../redux/useCalculator';

export function VatSimulatorScreen({
  route,
}: ScreenProps<'VatSimulator'>): ReactElement {
  const recordId = route.params?.recordId;
  return <VatSimulator key={recordId} recordId={recordId} />;
}

/** The return next due and those either side; an older record adds its own. */
function filingsOffered(record: VatRecord | undefined): Filing[] {
  const next = nextFiling(Date.now());
  const offered = [-1, 0, 1].map(halves => shiftFiling(next, halves));
  const own = record && {year: record.year, period: record.inputs.period};
  return own && !offered.some(filing => isSame(filing, own))
    ? [own, ...offered]
    : offered;
}

const isSame = (a: Filing, b: Filing): boolean =>
  a.year === b.year && a.period === b.period;

const PeriodChoice = memo(function Choice({
  year,
  period,
  record,
}: Filing & {record?: VatRecord}): ReactElement {
  const {t} = useTranslation('calculators');
  const {setValue} = useFormContext<VatFields>();
  const filings = filingsOffered(record);
  const chosen = {year, period};
  return (
    <ChoiceField
      label={t('vat.period')}
      hint={t(`vat.due${period}`, {date: filingDueDate(chosen)})}
      options={filings.map((filing, value) => ({
        value,
        label: t(`vat.${filing.period}`, {year: filing.year}),
      }))}
      value={filings.findIndex(filing => isSame(filing, chosen))}
      onChange={index => {
        const filing = filings[index] ?? chosen;
        setValue('year', filing.year);
        setValue('period', filing.period);
      }}
    />
  );
});

function VatSimulator({recordId}: {recordId?: string}): ReactElement {
  const {t} = useTranslation('calculators');
  const {record, form, fields, rates, outdated} = useCalculator(
    'vat',
    recordId,
    vatForm,
    vatFieldsOf,
  );
  const {year, period} = fields;
  const inputs = vatInputsOf(fields);
  const calculation: VatCalculation | undefined = inputs && {
    kind: 'vat',
    year,
    rates,
    inputs,
    result: calculateVat(inputs),
  };

  return (
    <FormProvider {...form}>
      <CalculatorPage
        guide={t('vat.guide')}
        waiting={t('vat.waiting')}
        recordId={recordId}
        calculation={calculation}
        defaultLabel={t('vat.defaultLabel', {
          filing: t(`vat.${period}`, {year}),
        })}
        working={
          <>
            {calculation && <VatWorking {...calculation} />}
            {inputs?.cardSales ? (
              <RatesNotice rates={rates} outdated={outdated} />
            ) : null}
            <Callout text={t('vat.generalOnly')} />
          </>
        }>
        <FormField
          name="sales"
          affects="cardSales"
          kind="money"
          icon="cash-register"
          label={t('vat.sales')}
        />
        <FormField
          name="purchases"
          kind="money"
          icon="cart-outline"
          label={t('vat.purchases')}
          hint={t('vat.purchasesHint')}
        />
        <PeriodChoice year={year} period={period} record={record} />
        <FormField
          name="cardSales"
          kind="money"
          icon="credit-card-outline"
          label={t('vat.cardSales')}
          hint={t('vat.cardSalesHint')}
        />
        <FormField
          name="interimPaid"
          kind="money"
          icon="receipt-text-check-outline"
          label={t('vat.interim')}
          hint={t('vat.interimHint')}
        />
      </CalculatorPage>
    </FormProvider>
  );
}
