const FULL_WIDTH_OFFSET = 0xfee0;

/** Full-width characters as plain ones, and any run of blanks as one space. */
function tidy(text: string): string {
  return text
    .replace(/[！-～]/g, wide =>
      String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/\s+/g, ' ')
    .trim();
}

const WHOLE = String.raw`(\d{1,3}(?:(?:, ?| )\d{3})+|\d+)`;
const WON = new RegExp(
  `^(?:[₩￦]|KRW)? ?(?:${WHOLE} ?억 ?)?(?:${WHOLE} ?만 ?)?` +
    `(?:${WHOLE}(?:\\.00?)?)? ?(?:원|won|KRW)?$`,
  'i',
);

/** Whole won as people type or paste it; NaN where the amount is in doubt. */
export function readWon(text: string): number {
  const groups: (string | undefined)[] = WON.exec(tidy(text))?.slice(1) ?? [];
  if (groups.every(group => group === undefined)) {
    return NaN;
  }
  const [eok = 0, man = 0, ones = 0] = groups.map(group =>
    Number(group?.replace(/\D/g, '') ?? 0),
  );
  // 1억 5000 and 1만 5 are short for 1억 5000만 and 1만 5천 as often as not.
  const clipped = ones > 0 && (man > 0 ? ones < 10 : eok > 0);
  const overfull = (eok > 0 && man >= 1e4) || (man > 0 && ones >= 1e4);
  return clipped || overfull ? NaN : eok * 1e8 + man * 1e4 + ones;
}

/** Decimal hours, to four places; NaN for anything else, such as 7:30. */
export function readHours(text: string): number {
  const found = /^(\d+\.?|\d*\.\d{1,4}) ?(?:시간|h|hrs?|hours?)?$/i.exec(
    tidy(text),
  );
  return Number(found?.[1]);
}

export function readDays(text: string): number {
  return Number(/^(?:주 ?)?(\d+) ?(?:일|days?)?$/i.exec(tidy(text))?.[1]);
}
