import Papa, {type ParseResult} from 'papaparse';
import type {Header} from './header';
import {lineError, MAX_ROW_BYTES, ROW_TOO_LONG, type Line} from './lines';
import {ordinaryRowReader} from './ordinaryRow';

/** With fewer rows before it, a short last cell says nothing. */
const MIN_ROWS_TO_JUDGE = 100;

const NEVER_CLOSED = 'opens a quote that it never closes';

const cutOff = (line: Line): Error =>
  new Error(`is cut off in the middle of line ${line.number}`);

export interface Row {
  /** A column that nothing counts may be left empty. */
  cells: string[];
  /** The line on which it starts. */
  line: Line;
}

/** Splits the lines under a header into cells, and notices a cut-off file. */
export class RowSplitter {
  private readonly parser: Papa.Parser;
  private readonly readOrdinary: ReturnType<typeof ordinaryRowReader>;
  /** The start of a row whose quoted cell goes on in the next line. */
  private open: Line | undefined;
  private rows = 0;
  private shortestLastCell = Infinity;

  constructor(private readonly header: Header) {
    this.parser = new Papa.Parser({delimiter: header.separator});
    this.readOrdinary = ordinaryRowReader(header);
  }

  /** The row that this line completes, if any. */
  split(next: Line): Row | undefined {
    const line = this.open
      ? {
          ...this.open,
          bytes: `${this.open.bytes}\n${next.bytes}`,
          ended: next.ended,
        }
      : next;
    if (line.bytes.length > MAX_ROW_BYTES) {
      throw lineError(line, `${NEVER_CLOSED}, or ${ROW_TOO_LONG}`);
    }
    const cells = this.cellsOf(line);
    if (this.open && cells?.some(cell => this.holdsRow(cell))) {
      throw lineError(line, NEVER_CLOSED);
    }
    this.open = cells ? undefined : line;
    if (!cells) {
      return undefined;
    }
    if (!this.fits(cells)) {
      return this.skipNote(cells, line);
    }
    this.checkLastCell(cells, line);
    return {cells, line};
  }

  end(): void {
    if (this.open) {
      throw this.open.bytes.includes('\n')
        ? lineError(this.open, NEVER_CLOSED)
        : cutOff(this.open);
    }
  }

  private fits(cells: string[]): boolean {
    const {width} = this.header;
    return (
      cells.length === width ||
      (cells.length > width && cells.slice(width).every(cell => !cell.trim()))
    );
  }

  /** Two stray quotes would turn the rows between them into one long name. */
  private holdsRow(cell: string): boolean {
    return cell.split(this.header.separator).length >= this.header.width;
  }

  private cellsOf({bytes}: Line): string[] | undefined {
    const ordinary = !this.open && this.readOrdinary(bytes);
    if (ordinary) {
      return ordinary;
    }
    const {data, errors}: ParseResult<string[]> = this.parser.parse(
      bytes,
      0,
      false,
    );
    const cells = data[0] ?? [];
    const isOpen = errors.some(error => error.code === 'MissingQuotes');
    if (!this.open && !this.fits(cells)) {
      // The publisher has shipped names whose quotes were not escaped. If the
      // separators alone give the right number of cells, they are the row.
      const plain = bytes.split(this.header.separator);
      if (this.fits(plain) && this.isBadlyQuoted(plain)) {
        return plain.map(cell => cell.replace(/^"(.*)"$/s, '$1'));
      }
    }
    return isOpen ? undefined : cells;
  }

  /** Tells stray quotes from a well-quoted separator in a row that is short. */
  private isBadlyQuoted(plain: string[]): boolean {
    const opens = plain.findIndex(cell => /^"[^"]*$/.test(cell));
    return (
      opens < 0 || !plain.slice(opens + 1).some(cell => /^[^"]*"$/.test(cell))
    );
  }

  /** Lets blank lines and lines of remarks pass; any other misfit is damage. */
  private skipNote(cells: string[], line: Line): undefined {
    const [first = '', ...others] = cells.map(cell => cell.trim());
    if (!others.some(Boolean)) {
      if (!first || (line.ended && !/^\w+$/.test(first))) {
        return undefined;
      }
    }
    const {width} = this.header;
    throw !line.ended && cells.length < width
      ? cutOff(line)
      : lineError(
          line,
          `has ${cells.length} cells where the header has ${width}, so the file is damaged or cut off`,
        );
  }

  /** A cut inside the last column leaves every cell there, but one too short. */
  private checkLastCell(cells: string[], line: Line): void {
    const {length} = cells[this.header.width - 1] ?? '';
    if (length >= this.shortestLastCell) {
      this.rows++;
    } else if (!line.ended && this.rows >= MIN_ROWS_TO_JUDGE) {
      throw new Error(
        `${cutOff(line).message}; if that line is whole, end it with a line break`,
      );
    } else if (cells.some(Boolean)) {
      this.shortestLastCell = length;
    }
  }
}
