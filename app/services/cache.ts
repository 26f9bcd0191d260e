import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import {writeEntry} from './deviceStorage';

const KEPT_PREFIX = 'cache:kept:';
const RECENT_PREFIX = 'cache:recent:';
const ORDER_KEY = 'cache:order';
export const MAX_RECENT_ENTRIES = 60;

export interface CacheSlot {
  key: string;
  kept: 'always' | 'recent';
}

const storageKey = ({key, kept}: CacheSlot): string =>
  (kept === 'always' ? KEPT_PREFIX : RECENT_PREFIX) + key;

/** A missing, unreadable or damaged entry is a miss, and nothing worse. */
async function read<Data>(
  key: string,
  schema: z.ZodType<Data>,
): Promise<Data | null> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}

/** Copies of the backend's answers, one storage key each. */
export class Cache {
  private writes: Promise<void> = Promise.resolve();

  /** `pinned` gives the keys never to evict, or null while they are unknown. */
  constructor(private readonly pinned: () => Set<string> | null) {}

  read<Data>(slot: CacheSlot, schema: z.ZodType<Data>): Promise<Data | null> {
    return read(storageKey(slot), schema);
  }

  /** Never rejects: a copy that cannot be stored is fetched again. */
  write(slot: CacheSlot, value: unknown): Promise<void> {
    this.writes = this.writes
      .then(async () => {
        if (slot.kept === 'recent') {
          await this.evict(MAX_RECENT_ENTRIES, slot.key);
        }
        await writeEntry(storageKey(slot), value);
      })
      .catch(() => undefined);
    return this.writes;
  }

  /** Frees room for the user's own records. */
  dropRecent(): Promise<void> {
    return this.evict(0);
  }

  private async evict(limit: number, newest?: string): Promise<void> {
    const pinned = this.pinned();
    if (!pinned) {
      return;
    }
    const order = (await read(ORDER_KEY, z.array(z.string()))) ?? [];
    const stored = (await AsyncStorage.getAllKeys())
      .filter(key => key.startsWith(RECENT_PREFIX))
      .map(key => key.slice(RECENT_PREFIX.length));
    const newestFirst = [
      ...new Set([...(newest ? [newest] : []), ...order, ...stored]),
    ].filter(key => !pinned.has(key));
    await AsyncStorage.removeMany(
      newestFirst.slice(limit).map(key => RECENT_PREFIX + key),
    );
    await writeEntry(ORDER_KEY, newestFirst.slice(0, limit));
  }
}
