import type { KeyValueStorage } from './types';

/** Raise this only together with a tested migration of the stored values. */
const FORMAT_VERSION = 'v1';

type DeviceRecord = 'company' | 'session';
type WorkerNamespace = 'outbox' | 'drafts' | 'lists' | 'calendar' | 'preferences';

export function getDeviceKey(record: DeviceRecord): string {
  return `${FORMAT_VERSION}/${record}`;
}

export function getWorkerKeyPrefix(workerId: string, namespace: WorkerNamespace): string {
  return `${FORMAT_VERSION}/workers/${workerId}/${namespace}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}
