import AsyncStorage from '@react-native-async-storage/async-storage';

// Android would store a larger entry, and then fail to read it back.
export const MAX_ENTRY_BYTES = 1_900_000;

// Hermes and browsers have it; React Native's types leave it out.
declare const TextEncoder: new () => {encode: (text: string) => Uint8Array};

export class EntryTooLarge extends Error {}

export async function writeEntry(key: string, text: string): Promise<void> {
  if (new TextEncoder().encode(text).length > MAX_ENTRY_BYTES) {
    throw new EntryTooLarge(`${key} is too large to store`);
  }
  await AsyncStorage.setItem(key, text);
}
