import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { doc, writeBatch } from 'firebase/firestore';
import { createFirebaseClients, createSecurePersistence } from './firebaseClients';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { FUNCTIONS_REGION } from '@/domain/requests';

const OPTIONS = { apiKey: 'api-key', projectId: 'demo-project', appId: 'app-id' };

afterEach(() => Promise.all(getApps().map(deleteApp)));

it('looks for the signed-in user in secure storage', async () => {
  const secureStorage = createMemoryStorage();
  const getItem = jest.spyOn(secureStorage, 'getItem');

  await createFirebaseClients(
    OPTIONS,
    createSecurePersistence(secureStorage),
  ).auth.authStateReady();

  expect(getItem).toHaveBeenCalledWith('firebase:authUser:api-key:[DEFAULT]');
});

it('addresses the region of the deployed functions', () => {
  const { functions } = createFirebaseClients(OPTIONS, inMemoryPersistence);

  expect(functions.region).toBe(FUNCTIONS_REGION);
});

it('accepts a write with an undefined field', () => {
  const { firestore } = createFirebaseClients(OPTIONS, inMemoryPersistence);
  const batch = writeBatch(firestore);

  expect(() => batch.set(doc(firestore, 'statusEvents/a'), { note: undefined })).not.toThrow();
});
