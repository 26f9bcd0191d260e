import type {Header} from './header';

/**
 * Makes a reader for whole rows with no quote inside a cell, as nearly all are.
 * It fills in only the columns that are counted, and the last, and so takes
 * half the time of the CSV parser. Any other line gives undefined.
 */
export function ordinaryRowReader({
  separator,
  width,
  places,
}: Header): (bytes: string) => string[] | undefined {
  const wanted = [...new Set([...Object.values(places), width - 1])]
    .filter(place => place >= 0)
    .sort((a, b) => a - b);
  const blank = Array<string>(width).fill('');
  const cells = blank.map((_, place) =>
    wanted.includes(place)
      ? `(?:"([^"]*)"|([^"${separator}]*))`
      : `(?:"[^"]*"|[^"${separator}]*)`,
  );
  const pattern = new RegExp(`^${cells.join(`[${separator}]`)}$`);
  return bytes => {
    const groups = pattern.exec(bytes);
    if (!groups) {
      return undefined;
    }
    const row = blank.slice();
    wanted.forEach((place, index) => {
      row[place] = groups[2 * index + 1] ?? groups[2 * index + 2] ?? '';
    });
    return row;
  };
}
