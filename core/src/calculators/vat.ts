import * as z from 'zod';
import {shareOf} from './exact';
import type {RatesConfig} from './ratesConfig';

export const MAX_VAT_AMOUNT = 100_000_000_000;
const amount = z.int().min(0).max(MAX_VAT_AMOUNT);

export const vatInputsSchema = z.object({
  sales: amount,
  purchases: amount,
  period: z.enum(['H1', 'H2']),
});
export type VatInputs = z.infer<typeof vatInputsSchema>;

export const vatResultSchema = z.object({
  outputTax: z.int(),
  inputTax: z.int(),
  /** Negative for a refund. */
  payable: z.int(),
});
export type VatResult = z.infer<typeof vatResultSchema>;

export const vatExtrasSchema = z.object({
  cardSales: amount.optional(),
  interimPaid: amount.optional(),
});
export type VatExtras = z.infer<typeof vatExtrasSchema>;

const taxWithin = (price: number): number => (price - (price % 11)) / 11;

export function calculateVat({sales, purchases}: VatInputs): VatResult {
  const outputTax = taxWithin(sales);
  const inputTax = taxWithin(purchases);
  return {outputTax, inputTax, payable: outputTax - inputTax};
}

export interface VatSettlement {
  credit: number;
  /** What held the credit below its rate, if anything did. */
  limitedBy?: 'cap' | 'tax';
  /** Negative for a refund, which the credit alone never makes. */
  balance: number;
}

/** The tax left after the card-sales credit and the interim payment. */
export function settleVat(
  payable: number,
  {cardSales = 0, interimPaid = 0}: VatExtras,
  rates: RatesConfig,
): VatSettlement {
  const earned = shareOf(cardSales, rates.cardCreditRate);
  const credit = Math.min(earned, rates.cardCreditCap, Math.max(payable, 0));
  const limit = credit === rates.cardCreditCap ? 'cap' : 'tax';
  return {
    credit,
    limitedBy: credit < earned ? limit : undefined,
    balance: payable - credit - interimPaid,
  };
}
