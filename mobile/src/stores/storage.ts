import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';

/** Increment when a stored shape changes, and convert pending writes of the previous version. */
const STORAGE_VERSION = 1;

/** Android cannot read an entry over 2 MB, so a longer value continues under `key#1`, `key#2`. */
const CHUNK_LENGTH = 250_000;
const CHUNK_SEPARATOR = '#';

export const DEVICE_KEY = 'topsheet/device';

export function getUserKey(userId: string, name: string): string {
  return `topsheet/user/${userId}/${name}`;
}

function getChunkKey(key: string, index: number): string {
  return index === 0 ? key : `${key}${CHUNK_SEPARATOR}${index}`;
}

/** Only the last chunk is shorter than `CHUNK_LENGTH`, which tells the reader where to stop. */
function splitIntoChunks(text: string): string[] {
  if (text.length < CHUNK_LENGTH) return [text];
  const endsInSurrogatePair = (text.codePointAt(CHUNK_LENGTH - 1) ?? 0) > 0xffff;
  const end = CHUNK_LENGTH + (endsInSurrogatePair ? 1 : 0);
  return [text.slice(0, end), ...splitIntoChunks(text.slice(end))];
}

async function readChunks(key: string, index = 0): Promise<string> {
  const chunk = (await AsyncStorage.getItem(getChunkKey(key, index))) ?? '';
  return chunk.length < CHUNK_LENGTH ? chunk : chunk + (await readChunks(key, index + 1));
}

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs `operation` after all earlier ones, so that a removal cannot overtake a write. */
function runInOrder<T>(operation: () => Promise<T>): Promise<T> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

/** Resolves once every operation so far has finished. */
export async function waitForStorage(): Promise<void> {
  await lastOperation;
}

/**
 * Resolves with null if the value is absent, corrupt, of another version or does not match
 * `schema`, which needs to name only the fields that tell a `T` from other data. Rejects if the
 * storage itself fails.
 */
export async function readValue<T>(key: string, schema: ZodType): Promise<T | null> {
  const json = await runInOrder(() => readChunks(key));
  try {
    const { version, value } = JSON.parse(json);
    return version === STORAGE_VERSION && schema.safeParse(value).success ? value : null;
  } catch {
    return null;
  }
}

export function writeValue(key: string, value: unknown): Promise<void> {
  return runInOrder(() => {
    const chunks = splitIntoChunks(JSON.stringify({ version: STORAGE_VERSION, value }));
    return AsyncStorage.multiSet(chunks.map((chunk, index) => [getChunkKey(key, index), chunk]));
  });
}

async function findEntryKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await runInOrder(() => findEntryKeys(prefix));
  return keys.filter((key) => !key.includes(CHUNK_SEPARATOR));
}

/** Removes every value whose key starts with `prefix`. */
export function removeValues(prefix: string): Promise<void> {
  return runInOrder(async () => {
    const keys = await findEntryKeys(prefix);
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}

/** For data that the app can do without: a storage failure is logged and reads as no value. */
export function ignoreStorageError(error: unknown): null {
  console.warn('A storage operation failed.', error);
  return null;
}
