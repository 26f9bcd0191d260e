import AsyncStorage from '@react-native-async-storage/async-storage';
import {recordEntry} from './contentFixtures';

export const storeItems = (slice: string, items: unknown[], version?: number) =>
  AsyncStorage.setItem(
    `records:${slice}`,
    JSON.stringify(recordEntry(items, version)),
  );

export const storedItems = async (slice: string) =>
  JSON.parse(await AsyncStorage.getItem(`records:${slice}`)).items;

export const keysUnder = async (prefix: string) =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith(prefix));

/** Runs `before` ahead of each such call, to delay or fail it. Returns its undoing. */
export function interfere(
  method: 'getItem' | 'setItem' | 'getAllKeys',
  before: (key?: string, text?: string) => unknown,
) {
  const original = AsyncStorage[method];
  const spy = jest
    .spyOn(AsyncStorage, method)
    .mockImplementation(async (...args) => {
      await before(...args);
      return original(...args);
    });
  return () => spy.mockRestore();
}

export const failOn = (method, isHit: (key?: string) => unknown = () => true) =>
  interfere(method, async key => {
    if (await isHit(key)) {
      throw new Error(`${method} failed`);
    }
  });

export const wait = (ms: number) =>
  new Promise(resolve => setTimeout(resolve, ms));
