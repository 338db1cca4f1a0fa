import { randomUUID } from 'node:crypto';
import { runDuringWrites } from '../support/concurrentWrites';
import { firestore } from '../support/isolatedProject';
import { runTransaction } from '@/functions/src/firestore/conflicts';

describe('runTransaction', () => {
  it('starts again when a read times out on a lock', async () => {
    const reference = await firestore.collection(randomUUID()).add({});
    let attemptCount = 0;

    await runTransaction(firestore, async (transaction) => {
      attemptCount += 1;
      await transaction.get(reference);
      // Deadlock: the writes wait for the document's lock, and the query waits for the writes.
      if (attemptCount === 1) {
        await runDuringWrites(reference, () => transaction.get(reference.parent));
      }
      transaction.update(reference, { isCommitted: true });
    });

    expect((await reference.get()).get('isCommitted')).toBe(true);
  });

  it('does not start again after another error', async () => {
    const operation = jest.fn(() => Promise.reject(new Error('Refused')));

    await expect(runTransaction(firestore, operation)).rejects.toThrow('Refused');

    expect(operation).toHaveBeenCalledTimes(1);
  });
});
