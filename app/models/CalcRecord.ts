import {
  payInputsSchema,
  payResultSchema,
  ratesConfigSchema,
  vatExtrasSchema,
  vatInputsSchema,
  vatResultSchema,
} from '@sba/core';
import * as z from 'zod';
import {localRecordSchema} from './LocalRecord';

const common = localRecordSchema.extend({
  label: z.string(),
  updatedAt: z.string(),
  /** The year of the work or the sales; `rates.year` is the nearest known. */
  year: z.int(),
  rates: ratesConfigSchema,
});

export const calcRecordSchema = z.discriminatedUnion('kind', [
  common.extend({
    kind: z.literal('pay'),
    inputs: payInputsSchema,
    result: payResultSchema,
  }),
  common.extend({
    kind: z.literal('vat'),
    inputs: vatInputsSchema.extend(vatExtrasSchema.shape),
    result: vatResultSchema,
  }),
]);
export type CalcRecord = z.infer<typeof calcRecordSchema>;
export type PayRecord = Extract<CalcRecord, {kind: 'pay'}>;
export type VatRecord = Extract<CalcRecord, {kind: 'vat'}>;

type Bookkeeping = 'id' | 'createdAt' | 'updatedAt' | 'label';
export type PayCalculation = Omit<PayRecord, Bookkeeping>;
export type VatCalculation = Omit<VatRecord, Bookkeeping>;
/** What a calculator shows, and a record keeps. */
export type Calculation = PayCalculation | VatCalculation;
