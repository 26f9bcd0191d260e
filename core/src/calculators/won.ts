import Big from 'big.js';
import {groupDigits} from '../digits';

export const formatWon = (amount: number | string): string =>
  `${groupDigits(amount)}원`;

/** 11000000 as 1,100만 원: how the amount is said aloud, with nothing rounded. */
export function spokenWon(amount: number): string {
  const parts = [
    [Math.floor(amount / 1e8), '억'],
    [Math.floor(amount / 1e4) % 1e4, '만'],
    [amount % 1e4, ''],
  ] as const;
  const said = parts
    .filter(([count]) => count > 0)
    .map(([count, unit]) => groupDigits(count) + unit)
    .join(' ');
  return amount > 0 && amount % 1e4 === 0 ? `${said} 원` : `${said || 0}원`;
}

export const formatRate = (rate: Big | number): string =>
  `${Big(rate).times(100).toFixed()}%`;
