import {calculatePay, DEDUCTION_MODES, formatWon, koreanYear} from '@sba/core';
import {memo, type ReactElement} from 'react';
import {FormProvider, useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {CalculatorPage} from '../components/CalculatorPage';
import {Callout} from '../components/Callout';
import {ChoiceField} from '../components/ChoiceField';
import {FormField} from '../components/FormField';
import {PayslipWorking} from '../components/PayslipWorking';
import {PayWorking} from '../components/PayWorking';
import {RatesNotice} from '../components/RatesNotes';
import type {PayCalculation} from '../models/CalcRecord';
import {
  payFieldsOf,
  payForm,
  payInputsOf,
  type PayFields,
} from '../models/calculatorForms';
import type {ScreenProps} from '../models/Routes';
import {useCalculator} from '../redux/useCalculator';
import {useKnownRates} from '../redux/useRates';

export function PayCalculatorScreen({
  route,
}: ScreenProps<'PayCalculator'>): ReactElement {
  const recordId = route.params?.recordId;
  return <PayCalculator key={recordId} recordId={recordId} />;
}

/** Last year and this, next year once its rates are known, and the record's. */
function useYearsOffered(recordYear: number | undefined): number[] {
  const now = koreanYear(Date.now());
  const coming = useKnownRates()
    .map(set => set.year)
    .filter(year => year === now + 1);
  return [...new Set([recordYear ?? now, now - 1, now, ...coming])].sort();
}

interface ChoicesProps {
  mode: PayFields['deductionMode'];
  year: number;
  recordYear?: number;
}

const Choices = memo(function ModeAndYear({
  mode,
  year,
  recordYear,
}: ChoicesProps): ReactElement {
  const {t} = useTranslation('calculators');
  const {setValue} = useFormContext<PayFields>();
  const years = useYearsOffered(recordYear);
  return (
    <>
      <ChoiceField
        label={t('pay.mode')}
        options={DEDUCTION_MODES.map(value => ({
          value,
          label: t(`pay.modes.${value}`),
        }))}
        value={mode}
        onChange={chosen => setValue('deductionMode', chosen)}
      />
      <ChoiceField
        label={t('pay.year')}
        hint={t('pay.yearHint')}
        options={years.map(value => ({
          value,
          label: t('pay.yearOption', {year: value}),
        }))}
        value={year}
        onChange={chosen => setValue('year', chosen)}
      />
    </>
  );
});

function PayCalculator({recordId}: {recordId?: string}): ReactElement {
  const {t} = useTranslation('calculators');
  const {record, form, fields, rates, outdated} = useCalculator(
    'pay',
    recordId,
    payForm,
    payFieldsOf,
  );
  const inputs = payInputsOf(fields);
  const calculation: PayCalculation | undefined = inputs && {
    kind: 'pay',
    year: fields.year,
    rates,
    inputs,
    result: calculatePay(inputs, rates),
  };
  const minimum = {year: rates.year, minimum: formatWon(rates.minimumWage)};

  return (
    <FormProvider {...form}>
      <CalculatorPage
        guide={t('pay.guide')}
        waiting={t('pay.waiting')}
        recordId={recordId}
        calculation={calculation}
        defaultLabel={
          calculation &&
          t('pay.defaultLabel', {
            wage: formatWon(calculation.inputs.hourlyWage),
            hours: calculation.result.weeklyHours,
          })
        }
        working={
          calculation && (
            <>
              <PayWorking {...calculation} />
              <PayslipWorking {...calculation} />
            </>
          )
        }>
        <FormField
          name="hourlyWage"
          kind="money"
          icon="currency-krw"
          label={t('pay.wage')}
          hint={t('pay.minimumHint', minimum)}
        />
        <FormField
          name="hoursPerDay"
          affects="daysPerWeek"
          kind="decimal"
          icon="clock-outline"
          label={t('pay.hours')}
          hint={t('pay.hoursHint')}
        />
        <FormField
          name="daysPerWeek"
          kind="whole"
          icon="calendar-week"
          label={t('pay.days')}
        />
        {calculation?.result.belowMinimum && (
          <Callout
            tone="warning"
            title={t('pay.belowMinimum')}
            text={t('pay.belowMinimumText', minimum)}
          />
        )}
        <Choices
          mode={fields.deductionMode}
          year={fields.year}
          recordYear={record?.year}
        />
        <RatesNotice rates={rates} outdated={outdated} />
      </CalculatorPage>
    </FormProvider>
  );
}
