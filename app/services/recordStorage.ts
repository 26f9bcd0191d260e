import AsyncStorage from '@react-native-async-storage/async-storage';
import type {Storage} from 'redux-persist';
import {v4 as uuid} from 'uuid';
import type {Cache} from './cache';
import {EntryTooLarge} from './deviceStorage';
import {decodeRecords, mergeRecords, type RecordFormat} from './recordFormat';

/** Where one slice is kept during this run. */
interface Home {
  /** The slice's own key, or a new side key if its own could not be read. */
  key: string;
  /** Side entries that were read in, and go once the slice is written. */
  absorbed: string[];
  written?: string;
  /** The slice's latest state, until it is stored. */
  unwritten?: string;
  overLimit?: boolean;
}

interface Entry {
  key: string;
  text?: string;
  state?: object;
}

const sidePrefix = (key: string): string => `${key}:side:`;

/**
 * The user's records on the phone. What could not be read is never written
 * over, and what could not be written is held for another try.
 */
export class RecordStorage {
  private readonly homes: Home[] = [];
  private writes: Promise<void> = Promise.resolve();
  private foundFault = false;

  constructor(private readonly cache: Cache) {}

  get openedWhole(): boolean {
    return !this.foundFault;
  }

  /** A list has outgrown one entry, so freeing space would not help. */
  get overLimit(): boolean {
    return this.homes.some(home => home.unwritten && home.overLimit);
  }

  /** redux-persist's view of it, for one slice. */
  engineFor(format: RecordFormat): Storage {
    const home: Home = {key: '', absorbed: []};
    this.homes.push(home);
    return {
      getItem: key => this.open(key, format, home),
      setItem: async (_key, state) => {
        // redux-persist goes on changing the object that it passes.
        home.unwritten = JSON.stringify(state);
        await this.settle();
      },
      removeItem: key => AsyncStorage.removeItem(key),
    };
  }

  /** Waits for writes under way, retries failed ones, and says if all went in. */
  async settle(): Promise<boolean> {
    let allWritten = true;
    this.writes = this.writes.then(async () => {
      for (const home of this.homes) {
        allWritten = (await this.write(home)) && allWritten;
      }
    });
    await this.writes;
    return allWritten;
  }

  private async open(
    key: string,
    format: RecordFormat,
    home: Home,
  ): Promise<object | undefined> {
    const [own, sides] = await Promise.all([
      this.read(key, format),
      this.readSides(key, format),
    ]);
    home.key = own ? key : `${sidePrefix(key)}${Date.now()}:${uuid()}`;
    home.absorbed = sides.map(side => side.key);
    home.written = own?.text;
    return mergeRecords([own, ...sides].flatMap(entry => entry?.state ?? []));
  }

  private async readSides(key: string, format: RecordFormat): Promise<Entry[]> {
    const keys = await AsyncStorage.getAllKeys().catch(() => {
      this.foundFault = true;
      return [];
    });
    const entries = await Promise.all(
      keys
        .filter(stored => stored.startsWith(sidePrefix(key)))
        .sort()
        .map(side => this.read(side, format)),
    );
    return entries.filter(entry => entry !== null);
  }

  /** Null for an entry that must be left as it is. */
  private async read(key: string, format: RecordFormat): Promise<Entry | null> {
    try {
      const text = await AsyncStorage.getItem(key);
      if (text === null) {
        return {key};
      }
      const {state, damaged} = await decodeRecords(text, format);
      if (damaged) {
        this.foundFault = true;
        await AsyncStorage.setItem(`damaged:${key}:${Date.now()}`, text);
      }
      return {key, text, state};
    } catch {
      this.foundFault = true;
      return null;
    }
  }

  private async write(home: Home): Promise<boolean> {
    const text = home.unwritten;
    if (text === undefined) {
      return true;
    }
    try {
      if (text !== home.written) {
        await this.cache.writeMakingRoom(home.key, text);
        home.written = text;
      }
      if (home.absorbed.length > 0) {
        await AsyncStorage.removeMany(home.absorbed);
        home.absorbed = [];
      }
    } catch (error) {
      home.overLimit = error instanceof EntryTooLarge;
      return false;
    }
    if (home.unwritten === text) {
      home.unwritten = undefined;
    }
    return true;
  }
}
