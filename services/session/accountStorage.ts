import * as v from 'valibot';
import { companySchema, publicCompanySchema, workerSchema } from '@/domain/documents';
import { readStoredValue } from '@/services/storage/readStoredValue';
import { getDeviceKey } from '@/services/storage/storageKeys';
import type { Services } from '@/services/types';

type StorageServices = Pick<Services, 'storage' | 'secureStorage'>;

const selectedCompanySchema = v.object({ ...publicCompanySchema.entries, code: v.string() });
/** The company whose code was entered. It is remembered after a sign-out. */
export type SelectedCompany = v.InferOutput<typeof selectedCompanySchema>;

export const accountSchema = v.object({
  worker: v.pick(workerSchema, ['id', 'name', 'email']),
  company: companySchema,
});
export type Account = v.InferOutput<typeof accountSchema>;

export function readSelectedCompany({ storage }: StorageServices): Promise<SelectedCompany | null> {
  return readStoredValue(storage, getDeviceKey('company'), selectedCompanySchema);
}

export function writeSelectedCompany(
  company: SelectedCompany,
  { storage }: StorageServices,
): Promise<void> {
  const { id, code, name, logoUrl } = company;
  return storage.setItem(getDeviceKey('company'), JSON.stringify({ id, code, name, logoUrl }));
}

/** The result has no logo: a logo can be a large data URI and is kept with the selected company. */
export function readAccount({ secureStorage }: StorageServices): Promise<Account | null> {
  return readStoredValue(secureStorage, getDeviceKey('session'), accountSchema);
}

export async function writeAccount(account: Account, services: StorageServices): Promise<void> {
  await writeSelectedCompany(account.company, services);
  const storedAccount = { ...account, company: { ...account.company, logoUrl: null } };
  await services.secureStorage.setItem(getDeviceKey('session'), JSON.stringify(storedAccount));
}

export function removeAccount({ secureStorage }: StorageServices): Promise<void> {
  return secureStorage.removeItem(getDeviceKey('session'));
}
