import {createReadStream} from 'node:fs';
import type {StoreFile} from './storeFile';

export const MAX_ROW_BYTES = 64 * 1024;
export const ROW_TOO_LONG = 'is over the limit of 64 KB a row';

export interface Line {
  /**
   * The line's bytes, one to a character. Separators, quotes and codes are the
   * same bytes in UTF-8 and CP949, so only the few names that a report shows
   * need decoding.
   */
  bytes: string;
  number: number;
  /** False for a last line with no line break after it. */
  ended: boolean;
}

export const lineError = (line: Pick<Line, 'number'>, fault: string): Error =>
  new Error(`line ${line.number} ${fault}`);

export async function readLines(
  file: StoreFile,
  onLine: (line: Line) => void,
  onProgress: (bytesRead: number) => void,
): Promise<void> {
  const stream = createReadStream(file.path, {encoding: 'latin1'});
  let number = 0;
  let rest = '';
  const take = (bytes: string, ended: boolean): void => {
    const line = {bytes, number: ++number, ended};
    if (bytes.length > MAX_ROW_BYTES) {
      throw lineError(line, ROW_TOO_LONG);
    }
    onLine(line);
  };
  for await (const chunk of stream) {
    const text: string = rest + chunk;
    // A CR at the very end may be the first half of a CRLF.
    const lines = text.split(text.includes('\r') ? /\r\n|\r(?!$)|\n/ : '\n');
    rest = lines.pop() ?? '';
    lines.forEach(bytes => take(bytes, true));
    if (rest.length > MAX_ROW_BYTES + 1) {
      throw lineError({number: number + 1}, ROW_TOO_LONG);
    }
    onProgress(stream.bytesRead);
  }
  if (rest) {
    take(rest.replace(/\r$/, ''), rest.endsWith('\r'));
  }
}
