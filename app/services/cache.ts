import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import {EntryTooLarge, writeEntry} from './deviceStorage';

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
        const text = JSON.stringify(value);
        await (this.pinned()?.has(slot.key)
          ? this.writeMakingRoom(storageKey(slot), text)
          : writeEntry(storageKey(slot), text));
      })
      .catch(() => undefined);
    return this.writes;
  }

  /** For what the user saved: on a full store, recent copies give way to it. */
  async writeMakingRoom(key: string, text: string): Promise<void> {
    try {
      await writeEntry(key, text);
    } catch (error) {
      if (error instanceof EntryTooLarge) {
        throw error;
      }
      await this.evict(0);
      await writeEntry(key, text);
    }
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
    const known = [
      ...new Set([
        ...(newest ? [newest] : []),
        ...order.filter(key => stored.includes(key)),
        ...stored,
      ]),
    ];
    const evictable = known.filter(key => !pinned.has(key));
    await AsyncStorage.removeMany(
      evictable.slice(limit).map(key => RECENT_PREFIX + key),
    );
    // Pinned keys lead, so that a deleted region's report outlasts its Undo.
    const newestFirst = [
      ...known.filter(key => pinned.has(key)),
      ...evictable.slice(0, limit),
    ];
    // A lost order only makes the next eviction less fair.
    await writeEntry(ORDER_KEY, JSON.stringify(newestFirst)).catch(
      () => undefined,
    );
  }
}
