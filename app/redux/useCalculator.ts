import {yupResolver} from '@hookform/resolvers/yup';
import {nearestRates, sameFigures, type RatesConfig} from '@sba/core';
import {useState} from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type {AnyObjectSchema} from 'yup';
import type {CalcRecord} from '../models/CalcRecord';
import type {RecordFields} from '../models/calculatorForms';
import {useServices} from './hooks';
import {useKnownRates, useRatesRefresh} from './useRates';

type RecordOf<Kind> = Extract<CalcRecord, {kind: Kind}>;

interface Calculator<Kind, Fields extends RecordFields> {
  /** As it was when the screen opened, whatever becomes of it. */
  record: RecordOf<Kind> | undefined;
  form: UseFormReturn<Fields>;
  fields: Fields;
  rates: RatesConfig;
  /** The rates are the record's, and newer figures are known. */
  outdated: boolean;
}

/** A calculator's form, filled from a record if one is named, and its rates. */
export function useCalculator<
  Kind extends CalcRecord['kind'],
  Fields extends RecordFields,
>(
  kind: Kind,
  recordId: string | undefined,
  schema: AnyObjectSchema,
  fieldsOf: (record?: RecordOf<Kind>) => Fields,
): Calculator<Kind, Fields> {
  // Again, as the phone may have been offline when the app came to the front.
  useRatesRefresh();
  const {store} = useServices();
  const [record] = useState(() =>
    store
      .getState()
      .calcRecords.items.find(
        (item): item is RecordOf<Kind> =>
          item.id === recordId && item.kind === kind,
      ),
  );
  const form = useForm<Fields>({
    mode: 'onChange',
    resolver: yupResolver(schema) as Resolver<Fields>,
    defaultValues: fieldsOf(record) as DefaultValues<Fields>,
  });
  const fields = useWatch({control: form.control}) as Fields;
  const latest = nearestRates(useKnownRates(), fields.year);
  // A record keeps its own rates until the user asks, or picks another year.
  const rates =
    record?.year === fields.year && !fields.recalculated
      ? record.rates
      : latest;
  const outdated = rates !== latest && !sameFigures(rates, latest);
  return {record, form, fields, rates, outdated};
}
