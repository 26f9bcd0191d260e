import {formatWon, settleVat} from '@sba/core';
import type {TFunction} from 'i18next';
import type {Calculation} from '../models/CalcRecord';

type CalculatorsT = TFunction<'calculators'>;

interface Figure {
  label: string;
  value: string;
}

/** Words a VAT amount by its sign, so that no minus has to be read. */
export function vatFigure(t: CalculatorsT, amount: number): Figure {
  const owing = amount > 0 ? 'vat.payable' : 'vat.refund';
  return {
    label: t(amount === 0 ? 'vat.nothing' : owing),
    value: formatWon(Math.abs(amount)),
  };
}

/** A calculation's bottom line, such as "Net pay 1,345,212원". */
export function calcSummary(
  t: CalculatorsT,
  {kind, inputs, result, rates}: Calculation,
): string {
  if (kind === 'pay') {
    return `${t('pay.net')} ${formatWon(result.netPay)}`;
  }
  const {balance} = settleVat(result.payable, inputs, rates);
  const {label, value} = vatFigure(t, balance);
  const summary = `${label} ${value}`;
  return balance === result.payable ? summary : t('vat.settled', {summary});
}
