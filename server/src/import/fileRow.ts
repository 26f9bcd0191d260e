import {districtCodeOf, provinceCodeOf} from '@sba/core';
import type {StoreRow} from '../market/storeCounter';
import {COLUMNS, type Header} from './header';

const OLD_SCHEME_CODE = /^[A-Z]\d\d[A-Z]\d\d$/;
const CODE = /^[A-Z0-9]+$/;
/** The interior ministry's form of the code adds "00". */
const DONG_CODE = /^(\d{8})(?:00)?$/;

const isBlank = (bytes: string): boolean => !/[^ \t]/.test(bytes);

/** A row of a file. Its names are decoded only if the counter asks for them. */
export class FileRow implements StoreRow {
  readonly id: string;
  readonly mainCode: string;
  readonly subCode: string;
  readonly dongCode: string;

  constructor(
    private readonly header: Header,
    private readonly cells: string[],
  ) {
    const {places} = header;
    this.id = this.code(places.id);
    this.mainCode = this.code(places.mainCode);
    this.subCode = this.code(places.subCode);
    this.dongCode = DONG_CODE.exec(this.digits('dongCode'))?.[1] ?? '';
  }

  get name(): string {
    return this.text('name');
  }
  get branch(): string {
    return this.text('branch');
  }
  get mainName(): string {
    return this.text('mainName');
  }
  get subName(): string {
    return this.text('subName');
  }
  get provinceCode(): string {
    return provinceCodeOf(this.dongCode);
  }
  get provinceName(): string {
    return this.nameOfParent('provinceCode', 'provinceName');
  }
  get districtCode(): string {
    return districtCodeOf(this.dongCode);
  }
  get districtName(): string {
    return this.nameOfParent('districtCode', 'districtName');
  }
  get dongName(): string {
    return this.text('dongName');
  }
  get roadAddress(): string {
    return this.text('roadAddress');
  }
  get lotAddress(): string {
    return this.text('lotAddress');
  }

  get usesOldScheme(): boolean {
    return OLD_SCHEME_CODE.test(this.subCode);
  }

  /** An empty row, a remark or sum under the table, or the header once more. */
  get isNoStore(): boolean {
    const {places} = this.header;
    return (
      this.text('subCode') === COLUMNS.subCode ||
      (!/^[A-Z]+\d+$/.test(this.id) &&
        [places.mainName, places.subName, places.dongName].every(place =>
          isBlank(this.cells[place] ?? ''),
        ))
    );
  }

  /** The publisher could not place this store in any dong. */
  get hasNoDong(): boolean {
    return !this.text('dongCode').trim() && !this.dongName.trim();
  }

  /** What keeps the row from being counted, if anything. */
  get fault(): string | undefined {
    const {places} = this.header;
    if (!/^[\w-]+$/.test(this.id)) {
      return this.complaint('id', 'a store id');
    }
    if (!CODE.test(this.mainCode)) {
      return this.complaint('mainCode', 'a category code');
    }
    if (!CODE.test(this.subCode)) {
      return this.complaint('subCode', 'a category code');
    }
    if (isBlank(this.cells[places.mainName] ?? '')) {
      return this.complaint('mainName', 'a name');
    }
    if (isBlank(this.cells[places.subName] ?? '')) {
      return this.complaint('subName', 'a name');
    }
    return this.dongCode || this.hasNoDong
      ? undefined
      : this.complaint('dongCode', 'a code of 8 digits');
  }

  private complaint(field: keyof StoreRow, expected: string): string {
    const found = JSON.stringify(this.text(field).slice(0, 40));
    return `has ${found} under ${COLUMNS[field]}, where ${expected} belongs`;
  }

  private code(place: number): string {
    return (this.cells[place] ?? '').trim().toUpperCase();
  }

  /** Undoes what a spreadsheet does to a number: 11,230,710 or 11230710.0. */
  private digits(field: keyof StoreRow): string {
    const bytes = this.cells[this.header.places[field]] ?? '';
    return /^\d*$/.test(bytes)
      ? bytes
      : this.text(field)
          .trim()
          .replace(/\.00?$|[,. ](?=\d{3})/g, '');
  }

  private text(field: keyof StoreRow): string {
    return this.header
      .decode(this.cells[this.header.places[field]] ?? '')
      .replace(/\s+/g, ' ');
  }

  /** A store on a border may carry a district that is not its dong's. */
  private nameOfParent(
    code: 'provinceCode' | 'districtCode',
    name: keyof StoreRow,
  ): string {
    return this.digits(code) === this[code] ? this.text(name) : '';
  }
}
