import * as v from 'valibot';
import type { SecureStorage } from './types';
import { listInvalidFields } from '@/domain/primitives';

/**
 * Resolves to null when `key` is absent. Rejects when the read fails or the value is not JSON that
 * matches `schema`; the error names the fields but never the stored text.
 */
export async function readStoredValue<Value>(
  storage: SecureStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const json = await storage.getItem(key);
  if (json === null) return null;

  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  if (!result.success) {
    throw new Error(`Stored value has invalid fields: ${listInvalidFields(result.issues)}`);
  }
  return result.output;
}
