import * as SecureStore from 'expo-secure-store';
import type { SecureStorage } from './types';
import { createSerialRunner } from '@/services/async/serialRunner';

// Some iOS releases reject values over 2,048 bytes, and a code point takes up to 4 in UTF-8.
const MAX_CHUNK_CODE_POINTS = 500;

const STORE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

type Slot = 'a' | 'b';

/** Stored under the encoded key. It names the chunks that hold the current value. */
interface Header {
  slot: Slot;
  chunkCount: number;
}

/** SecureStore allows only `[\w.-]`. Here `_` delimits an escape and `.` a chunk's suffix. */
function encodeKey(key: string): string {
  return key.replace(/[^A-Za-z0-9-]/g, (character) => `_${character.charCodeAt(0).toString(16)}_`);
}

function getChunkKey(key: string, slot: Slot, index: number): string {
  return `${encodeKey(key)}.${slot}.${index}`;
}

function getOtherSlot(slot: Slot): Slot {
  return slot === 'a' ? 'b' : 'a';
}

function splitIntoChunks(value: string): string[] {
  const codePoints = Array.from(value);
  const chunks: string[] = [];
  for (let start = 0; start < codePoints.length; start += MAX_CHUNK_CODE_POINTS) {
    chunks.push(codePoints.slice(start, start + MAX_CHUNK_CODE_POINTS).join(''));
  }
  return chunks;
}

async function readHeader(key: string): Promise<Header | null> {
  const json = await SecureStore.getItemAsync(encodeKey(key), STORE_OPTIONS);
  return json === null ? null : (JSON.parse(json) as Header);
}

function readChunk(key: string, slot: Slot, index: number): Promise<string | null> {
  return SecureStore.getItemAsync(getChunkKey(key, slot, index), STORE_OPTIONS);
}

async function clearSlot(key: string, slot: Slot): Promise<void> {
  // SecureStore cannot list keys, and no header counts the chunks of an interrupted write.
  let chunkCount = 0;
  while ((await readChunk(key, slot, chunkCount)) !== null) chunkCount += 1;

  // Descending order leaves no gap in the indexes if the deletion is interrupted.
  for (let index = chunkCount - 1; index >= 0; index -= 1) {
    await SecureStore.deleteItemAsync(getChunkKey(key, slot, index), STORE_OPTIONS);
  }
}

async function readValue(key: string): Promise<string | null> {
  const header = await readHeader(key);
  if (!header) return null;

  const chunks = await Promise.all(
    Array.from({ length: header.chunkCount }, (_, index) => readChunk(key, header.slot, index)),
  );
  // Android returns null for an entry that it can no longer decrypt.
  return chunks.includes(null) ? null : chunks.join('');
}

async function writeValue(key: string, value: string): Promise<void> {
  const previousHeader = await readHeader(key);
  const slot = previousHeader ? getOtherSlot(previousHeader.slot) : 'a';
  const chunks = splitIntoChunks(value);

  await clearSlot(key, slot);
  for (const [index, chunk] of chunks.entries()) {
    await SecureStore.setItemAsync(getChunkKey(key, slot, index), chunk, STORE_OPTIONS);
  }

  const header: Header = { slot, chunkCount: chunks.length };
  await SecureStore.setItemAsync(encodeKey(key), JSON.stringify(header), STORE_OPTIONS);
  await clearSlot(key, getOtherSlot(slot));
}

async function removeValue(key: string): Promise<void> {
  await SecureStore.deleteItemAsync(encodeKey(key), STORE_OPTIONS);
  await clearSlot(key, 'a');
  await clearSlot(key, 'b');
}

/**
 * Stores values of any length under any key. A write fills the unused one of two slots and then
 * switches the header to it, so a process killed mid-write leaves the old or the new value.
 */
export function createSecureStorage(): SecureStorage {
  const runSerially = createSerialRunner();

  return {
    getItem: (key) => runSerially(() => readValue(key)),
    setItem: (key, value) => runSerially(() => writeValue(key, value)),
    removeItem: (key) => runSerially(() => removeValue(key)),
  };
}
