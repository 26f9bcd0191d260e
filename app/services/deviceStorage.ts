import AsyncStorage from '@react-native-async-storage/async-storage';

// Android would store a larger entry, and then fail to read it back.
const MAX_ENTRY_BYTES = 1_900_000;

function utf8Length(text: string): number {
  return encodeURIComponent(text).replace(/%../g, '.').length;
}

export async function writeEntry(key: string, value: unknown): Promise<void> {
  const text = JSON.stringify(value);
  if (text.length > MAX_ENTRY_BYTES / 3 && utf8Length(text) > MAX_ENTRY_BYTES) {
    throw new RangeError(`${key} is too large to store`);
  }
  await AsyncStorage.setItem(key, text);
}
