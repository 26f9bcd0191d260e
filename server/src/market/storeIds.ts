import {keep} from './keep';

const SERIAL_DIGITS = 7;
const ENDS_IN_SERIAL = new RegExp(`\\d{${SERIAL_DIGITS}}$`);

/**
 * A set of store ids. The publisher's are serial numbers under about a hundred
 * prefixes, so they are held as numbers, in a fraction of the memory.
 */
export class StoreIds {
  private readonly prefixes = new Map<string, number>();
  private readonly keys = new Set<number | string>();

  get size(): number {
    return this.keys.size;
  }

  /** Returns whether the id was new. */
  add(id: string): boolean {
    const known = this.size;
    return this.keys.add(this.keyOf(id)).size > known;
  }

  private keyOf(id: string): number | string {
    if (!ENDS_IN_SERIAL.test(id)) {
      return keep(id);
    }
    const prefix = id.slice(0, -SERIAL_DIGITS);
    const place = this.prefixes.get(prefix) ?? this.prefixes.size;
    if (place === this.prefixes.size) {
      this.prefixes.set(keep(id).slice(0, -SERIAL_DIGITS), place);
    }
    return place * 10 ** SERIAL_DIGITS + Number(id.slice(-SERIAL_DIGITS));
  }
}
