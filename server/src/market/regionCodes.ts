import type {Region} from '@sba/core';

/** The parent code of provinces. */
export const COUNTRY = '';

/** No real province has this code. */
export const SAMPLE_PROVINCE = '00';

const DIGITS = [2, 5, 8];

/** The level that a code belongs to by its form, if any. */
export function levelOf(code: string): Region['level'] | undefined {
  return /^\d+$/.test(code)
    ? ([1, 2, 3] as const)[DIGITS.indexOf(code.length)]
    : undefined;
}

/** The codes from a region's province down to the region itself. */
export const lineageOf = (code: string): string[] =>
  DIGITS.filter(digits => digits <= code.length).map(digits =>
    code.slice(0, digits),
  );

export const parentOf = (code: string): string =>
  lineageOf(code).at(-2) ?? COUNTRY;
