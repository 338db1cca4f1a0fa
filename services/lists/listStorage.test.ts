import * as v from 'valibot';
import { createListStorage, type StoredListDefinition } from './listStorage';
import { createFakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { getWorkerKeyPrefix } from '@/services/storage/storageKeys';

const schema = v.object({ id: v.string() });
const LIVE_JOBS: StoredListDefinition = { name: 'live/jobs', expiresOn: null, schema };
const CREW: StoredListDefinition = { name: 'crews/job1', expiresOn: '2027-06-24', schema };
const LIST = { documents: [{ id: 'document1' }], syncedAt: '2027-06-10T08:00:00.000Z' };

function createFixture() {
  const services = {
    storage: createMemoryStorage(),
    crashReporter: createFakeCrashReporter(),
    clock: { getNow: jest.fn(() => new Date(LIST.syncedAt)) },
  };
  return { ...services, lists: createListStorage('worker1', services) };
}

describe('createListStorage', () => {
  it("does not read another worker's list", async () => {
    const { lists, ...services } = createFixture();
    await lists.writeList(LIVE_JOBS, LIST);

    expect(await createListStorage('worker2', services).readList(LIVE_JOBS)).toBeNull();
  });

  it.each(['{"documents":', JSON.stringify({ ...LIST, documents: [{ id: 1 }] })])(
    'reports %s and reads it as absent',
    async (json) => {
      const { lists, storage, crashReporter } = createFixture();
      jest.spyOn(storage, 'getItem').mockResolvedValue(json);

      expect(await lists.readList(LIVE_JOBS)).toBeNull();
      expect(crashReporter.reports).toHaveLength(1);
    },
  );

  it.each([
    ['keeps a list on its expiry date', CREW, '2027-06-24T23:59Z', LIST],
    ['removes a list after its expiry date', CREW, '2027-06-25T00:00Z', null],
    ['keeps a list without an expiry date', LIVE_JOBS, '2037-01-01T00:00Z', LIST],
  ])('%s', async (_, definition, now, expected) => {
    const { lists, clock } = createFixture();
    await lists.writeList(definition, LIST);
    clock.getNow.mockReturnValue(new Date(now));

    await lists.removeExpiredLists();

    expect(await lists.readList(definition)).toEqual(expected);
  });

  it('does not store an expired list', async () => {
    const { lists, storage } = createFixture();

    await lists.writeList({ ...CREW, expiresOn: '2027-06-09' }, LIST);

    expect(await storage.getAllKeys()).toEqual([]);
  });

  it('keeps the previous copy of a list that has grown too long to read', async () => {
    const { lists } = createFixture();
    await lists.writeList(LIVE_JOBS, LIST);

    await lists.writeList(LIVE_JOBS, { ...LIST, documents: [{ id: 'a'.repeat(2_000_000) }] });

    expect(await lists.readList(LIVE_JOBS)).toEqual(LIST);
  });

  it('reports a failed write or removal without rejecting', async () => {
    const { lists, storage, crashReporter } = createFixture();
    await lists.writeList(LIVE_JOBS, LIST);
    storage.setWriteFailure(true);

    await lists.writeList(CREW, LIST);
    await lists.removeAllLists();

    expect(crashReporter.reports).toHaveLength(2);
  });

  it('keeps the outbox when it removes all lists', async () => {
    const { lists, storage } = createFixture();
    const outboxKey = `${getWorkerKeyPrefix('worker1', 'outbox')}item1`;
    await storage.setItem(outboxKey, '{}');
    await lists.writeList(LIVE_JOBS, LIST);

    await lists.removeAllLists();

    expect(await storage.getAllKeys()).toEqual([outboxKey]);
  });
});
