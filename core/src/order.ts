/**
 * Orders names by code point, so that every JavaScript engine agrees. UTF-8
 * order and UTF-16 order differ only beyond the scripts that names use.
 */
export function compareNames(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

const padNumbers = (name: string): string =>
  name.replace(/\d+/g, digits => digits.padStart(6, '0'));

/** Like compareNames, but 2동 comes before 10동. */
export function comparePlaceNames(a: string, b: string): number {
  return compareNames(padNumbers(a), padNumbers(b));
}
