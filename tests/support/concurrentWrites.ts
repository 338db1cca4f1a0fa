import { setTimeout as sleep } from 'node:timers/promises';
import { type DocumentReference, FieldValue } from 'firebase-admin/firestore';

const MAX_WRITE_INTERVAL_MS = 400;

/**
 * Runs `operation` during overlapping writes to `reference`, as a burst of triggers causes them.
 * The interval grows, so that a blocked document does not collect hundreds of writes.
 */
export async function runDuringWrites<Result>(
  reference: DocumentReference,
  operation: () => Promise<Result>,
): Promise<Result> {
  let isRunning = true;

  async function writeRepeatedly(): Promise<void> {
    const writes = [];
    while (isRunning) {
      writes.push(reference.update({ writeCount: FieldValue.increment(1) }));
      await sleep(Math.min(1.5 ** writes.length, MAX_WRITE_INTERVAL_MS));
    }
    await Promise.all(writes);
  }

  const writing = writeRepeatedly();
  try {
    // One round trip lets the first write reach the server before the operation does.
    await reference.get();
    return await operation();
  } finally {
    isRunning = false;
    await writing;
  }
}
