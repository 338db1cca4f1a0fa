import * as v from 'valibot';
import { openRecordStore } from './recordStore';
import { createFakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';

async function openCounters(storedValues: Record<string, string> = {}) {
  const services = { storage: createMemoryStorage(), crashReporter: createFakeCrashReporter() };
  await services.storage.multiSet(Object.entries(storedValues));
  return { ...services, ...(await openRecordStore('counters/', v.number(), services)) };
}

function incrementCount(count = 0): number {
  return count + 1;
}

describe('openRecordStore', () => {
  it('loads only the records under its prefix', async () => {
    const { store } = await openCounters({ 'counters/crew/job1': '1', 'other/job2': '2' });

    expect(store.getState()).toEqual({ 'crew/job1': 1 });
  });

  it.each(['{', '"text"'])('reports and skips the unreadable value %s', async (json) => {
    const { store, crashReporter } = await openCounters({ 'counters/a': json, 'counters/b': '2' });

    expect(store.getState()).toEqual({ b: 2 });
    expect(crashReporter.reports).toHaveLength(1);
  });

  it('applies and persists both of two concurrent updates', async () => {
    const { store, storage, updateRecord } = await openCounters();

    await Promise.all([updateRecord('a', incrementCount), updateRecord('a', incrementCount)]);

    expect(store.getState()).toEqual({ a: 2 });
    expect(await storage.getItem('counters/a')).toBe('2');
  });

  it('removes a record whose update is still pending', async () => {
    const { store, storage, updateRecord, removeRecord } = await openCounters({
      'counters/b': '2',
    });

    await Promise.all([updateRecord('a', incrementCount), removeRecord('a')]);

    expect(store.getState()).toStrictEqual({ b: 2 });
    expect(await storage.getAllKeys()).toEqual(['counters/b']);
  });

  it('rejects and keeps the record when a write fails', async () => {
    const { store, storage, updateRecord, removeRecord } = await openCounters({
      'counters/a': '1',
    });
    storage.setWriteFailure(true);

    await expect(updateRecord('a', incrementCount)).rejects.toThrow('write failure');
    await expect(removeRecord('a')).rejects.toThrow('write failure');

    expect(store.getState()).toEqual({ a: 1 });
  });
});
