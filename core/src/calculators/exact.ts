import Big from 'big.js';

/** Cuts an amount down to whole won. */
export const wholeWon = (amount: Big): number =>
  amount.round(0, Big.roundDown).toNumber();

export const shareOf = (amount: number, rate: Big | number): number =>
  wholeWon(Big(amount).times(rate));
