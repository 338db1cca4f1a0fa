import * as SecureStore from 'expo-secure-store';
import { createSecureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const KEY = 'firebase:authUser:api-key:[DEFAULT]';
const OLD_VALUE = 'old'.repeat(800);
const NEW_VALUE = 'new'.repeat(400);
// Replacing OLD_VALUE writes three chunks and the header, then deletes five chunks.
const INTERRUPTED_WRITE_COUNTS = [0, 1, 2, 3, 4, 5, 6, 7, 8];

const secureStore = jest.mocked(SecureStore);
const entries = new Map<string, string>();
const storage = createSecureStorage();
let remainingWriteCount: number;

function consumeWrite(): void {
  if (remainingWriteCount === 0) throw new Error('Process killed');
  remainingWriteCount -= 1;
}

async function interruptReplacement(completedWriteCount: number): Promise<void> {
  await storage.setItem(KEY, OLD_VALUE);
  remainingWriteCount = completedWriteCount;
  await expect(storage.setItem(KEY, NEW_VALUE)).rejects.toThrow('Process killed');
  remainingWriteCount = Infinity;
}

beforeEach(() => {
  jest.resetAllMocks();
  entries.clear();
  remainingWriteCount = Infinity;
  secureStore.getItemAsync.mockImplementation(async (key) => entries.get(key) ?? null);
  secureStore.setItemAsync.mockImplementation(async (key, value) => {
    const utf8Bytes = Buffer.from(value);
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
    if (utf8Bytes.length > 2048) throw new Error(`Value too large: ${utf8Bytes.length} bytes`);
    consumeWrite();
    entries.set(key, utf8Bytes.toString());
  });
  secureStore.deleteItemAsync.mockImplementation(async (key) => {
    consumeWrite();
    entries.delete(key);
  });
});

it('returns null for an unknown key', async () => {
  expect(await storage.getItem(KEY)).toBeNull();
});

it.each([
  ['an empty value', ''],
  ['a value over 2 KB', OLD_VALUE],
  ['four-byte characters across chunk boundaries', `x${'𝄞'.repeat(1500)}`],
])('reads back %s', async (_, value) => {
  await storage.setItem(KEY, value);

  expect(await storage.getItem(KEY)).toBe(value);
});

it('keeps apart keys that resemble an escape or a chunk key', async () => {
  const keys = ['k', 'k.a.0', 'k:', 'k/', 'k_3a_'];

  for (const key of keys) await storage.setItem(key, key);

  expect(await Promise.all(keys.map(storage.getItem))).toEqual(keys);
});

it('restricts every entry to this device, after the first unlock', async () => {
  await storage.setItem(KEY, 'value');

  const expectedOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  const options = secureStore.setItemAsync.mock.calls.map((call) => call[2]);
  expect(options).toEqual([expectedOptions, expectedOptions]);
});

it('deletes the chunks of a replaced value', async () => {
  await storage.setItem(KEY, OLD_VALUE);
  await storage.setItem(KEY, NEW_VALUE);

  expect([...entries.values()].join()).not.toContain('old');
});

it('applies concurrent writes in call order', async () => {
  await Promise.all([storage.setItem(KEY, OLD_VALUE), storage.setItem(KEY, NEW_VALUE)]);

  expect(await storage.getItem(KEY)).toBe(NEW_VALUE);
});

describe.each(INTERRUPTED_WRITE_COUNTS)('killed after %i writes', (completedWriteCount) => {
  it('holds the old or the new value', async () => {
    await interruptReplacement(completedWriteCount);

    expect([OLD_VALUE, NEW_VALUE]).toContain(await createSecureStorage().getItem(KEY));
  });

  it('leaves no chunk behind once the key is removed', async () => {
    await interruptReplacement(completedWriteCount);

    await createSecureStorage().removeItem(KEY);

    expect(entries.size).toBe(0);
  });
});

it('returns null, not a partial value, when a chunk is lost', async () => {
  await storage.setItem('key', OLD_VALUE);
  entries.delete('key.a.1');

  expect(await storage.getItem('key')).toBeNull();
});

it('rejects when the keychain is unavailable', async () => {
  secureStore.getItemAsync.mockRejectedValue(new Error('Keychain locked'));

  await expect(storage.getItem(KEY)).rejects.toThrow('Keychain locked');
});
