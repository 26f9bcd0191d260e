import {
  DEDUCTION_MODES,
  groupDigits,
  koreanYear,
  MAX_DAYS_PER_WEEK,
  MAX_HOURLY_WAGE,
  MAX_HOURS_PER_DAY,
  MAX_VAT_AMOUNT,
  MAX_WEEKLY_HOURS,
  nextFiling,
  readDays,
  readHours,
  readWon,
  weeklyHoursOf,
  type Filing,
  type PayInputs,
} from '@sba/core';
import * as yup from 'yup';
import type {calculators} from '../assets/languages/en/calculators';
import type {PayRecord, VatRecord} from './CalcRecord';

/** A failed rule's message is its key in the language files. */
export type FormError = keyof typeof calculators.errors;

export interface RecordFields {
  label: string;
  year: number;
  /** The user asked for today's rates in place of the record's. */
  recalculated: boolean;
}

export interface PayFields extends RecordFields {
  hourlyWage: string;
  hoursPerDay: string;
  daysPerWeek: string;
  deductionMode: PayInputs['deductionMode'];
}

export interface VatFields extends RecordFields {
  sales: string;
  purchases: string;
  period: Filing['period'];
  cardSales: string;
  interimPaid: string;
}

type Rule = (text: string) => FormError | undefined;

function numberRule(
  read: (text: string) => number,
  [unreadable, outOfRange]: [FormError, FormError],
  fits: (value: number) => boolean,
): Rule {
  return text => {
    if (text.trim() === '') {
      return 'required';
    }
    const value = read(text);
    if (Number.isNaN(value)) {
      return /^\s*[-−－]\d/.test(text) ? outOfRange : unreadable;
    }
    return fits(value) ? undefined : outOfRange;
  };
}

const wage = numberRule(
  readWon,
  ['won', 'wageRange'],
  won => won >= 1 && won <= MAX_HOURLY_WAGE,
);
const hours = numberRule(
  readHours,
  ['hours', 'hoursRange'],
  count => count > 0 && count <= MAX_HOURS_PER_DAY,
);
const days = numberRule(
  readDays,
  ['days', 'days'],
  count => count >= 1 && count <= MAX_DAYS_PER_WEEK,
);
const amount = numberRule(
  readWon,
  ['won', 'amountRange'],
  won => won <= MAX_VAT_AMOUNT,
);
const optionalAmount: Rule = text => (text.trim() ? amount(text) : undefined);

function daysInWeek(text: string, form: PayFields): FormError | undefined {
  if (days(text) || hours(form.hoursPerDay)) {
    return days(text);
  }
  const weekly = weeklyHoursOf(readHours(form.hoursPerDay), readDays(text));
  return weekly > MAX_WEEKLY_HOURS ? 'weeklyMaximum' : undefined;
}

function partOfSales(text: string, form: VatFields): FormError | undefined {
  const over = readWon(text) > readWon(form.sales);
  return optionalAmount(text) ?? (over ? 'cardOverSales' : undefined);
}

function typed<Form>(
  rule: (text: string, form: Form) => FormError | undefined,
): yup.StringSchema<string> {
  return yup
    .string()
    .defined()
    .test((text, {parent, createError}) => {
      const message = rule(text, parent);
      return message ? createError({message}) : true;
    });
}

const recordFields = {
  label: yup.string().defined(),
  year: yup.number().required(),
  recalculated: yup.boolean().required(),
};

export const payForm: yup.ObjectSchema<PayFields> = yup.object({
  ...recordFields,
  hourlyWage: typed(wage),
  hoursPerDay: typed(hours),
  daysPerWeek: typed(daysInWeek),
  deductionMode: yup.string().oneOf(DEDUCTION_MODES).required(),
});

export const vatForm: yup.ObjectSchema<VatFields> = yup.object({
  ...recordFields,
  sales: typed(amount),
  purchases: typed(amount),
  period: yup.string<Filing['period']>().required(),
  cardSales: typed(partOfSales),
  interimPaid: typed(optionalAmount),
});

const shown = (value?: number): string => groupDigits(value ?? '');

export const payFieldsOf = (record?: PayRecord): PayFields => ({
  label: record?.label ?? '',
  year: record?.year ?? koreanYear(Date.now()),
  recalculated: false,
  hourlyWage: shown(record?.inputs.hourlyWage),
  hoursPerDay: shown(record?.inputs.hoursPerDay),
  daysPerWeek: shown(record?.inputs.daysPerWeek),
  deductionMode: record?.inputs.deductionMode ?? 'none',
});

export function vatFieldsOf(record?: VatRecord): VatFields {
  const next = nextFiling(Date.now());
  return {
    label: record?.label ?? '',
    year: record?.year ?? next.year,
    period: record?.inputs.period ?? next.period,
    recalculated: false,
    sales: shown(record?.inputs.sales),
    purchases: shown(record?.inputs.purchases),
    cardSales: shown(record?.inputs.cardSales),
    interimPaid: shown(record?.inputs.interimPaid),
  };
}

/** The inputs, or nothing while any field is empty or wrong. */
export function payInputsOf(fields: PayFields): PayInputs | undefined {
  return payForm.isValidSync(fields)
    ? {
        hourlyWage: readWon(fields.hourlyWage),
        hoursPerDay: readHours(fields.hoursPerDay),
        daysPerWeek: readDays(fields.daysPerWeek),
        deductionMode: fields.deductionMode,
      }
    : undefined;
}

const optionalWon = (text: string): number | undefined =>
  text.trim() ? readWon(text) : undefined;

export function vatInputsOf(
  fields: VatFields,
): VatRecord['inputs'] | undefined {
  return vatForm.isValidSync(fields)
    ? {
        sales: readWon(fields.sales),
        purchases: readWon(fields.purchases),
        period: fields.period,
        cardSales: optionalWon(fields.cardSales),
        interimPaid: optionalWon(fields.interimPaid),
      }
    : undefined;
}
