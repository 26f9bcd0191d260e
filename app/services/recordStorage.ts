import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Storage} from 'redux-persist';
import type {Cache} from './cache';
import {writeEntry} from './deviceStorage';
import {decodeRecords, type RecordFormat} from './recordFormat';

/**
 * The user's records on the phone. What could not be read is never written
 * over, and what could not be written is held for another try.
 */
export class RecordStorage {
  private readonly unreadable = new Set<string>();
  private readonly unwritten = new Map<string, unknown>();
  private writes: Promise<void> = Promise.resolve();
  private foundDamage = false;

  constructor(private readonly cache: Cache) {}

  get openedWhole(): boolean {
    return this.unreadable.size === 0 && !this.foundDamage;
  }

  /** redux-persist's view of it, for one slice. */
  engineFor(format: RecordFormat): Storage {
    return {
      getItem: key => this.read(key, format),
      setItem: (key, state) => this.write(key, state),
      removeItem: key => AsyncStorage.removeItem(key),
    };
  }

  /** Waits for writes under way, retries failed ones, and says if all went in. */
  async settle(): Promise<boolean> {
    this.writes = this.writes.then(() => this.writeUnwritten());
    await this.writes;
    return this.unwritten.size === 0;
  }

  private async read(
    key: string,
    format: RecordFormat,
  ): Promise<object | undefined> {
    try {
      const text = await AsyncStorage.getItem(key);
      if (text === null) {
        return undefined;
      }
      const decoded = await decodeRecords(text, format);
      if (decoded.condition === 'newer') {
        throw new RangeError(`${key} was written by a later release`);
      }
      if (decoded.condition === 'damaged') {
        this.foundDamage = true;
        await AsyncStorage.setItem(`damaged:${key}:${Date.now()}`, text);
      }
      return decoded.state;
    } catch {
      this.unreadable.add(key);
      return undefined;
    }
  }

  private async write(key: string, state: unknown): Promise<void> {
    this.unwritten.set(key, state);
    await this.settle();
  }

  private async writeUnwritten(): Promise<void> {
    for (const [key, state] of [...this.unwritten]) {
      if (this.unreadable.has(key)) {
        continue;
      }
      try {
        await writeEntry(key, state).catch(async () => {
          await this.cache.dropRecent();
          await writeEntry(key, state);
        });
        if (this.unwritten.get(key) === state) {
          this.unwritten.delete(key);
        }
      } catch {
        // It stays in `unwritten`, which settle reports.
      }
    }
  }
}
