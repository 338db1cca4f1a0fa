import { setTimeout as sleep } from 'node:timers/promises';
import { GrpcStatus } from 'firebase-admin/firestore';

const MAX_ATTEMPTS = 30;
const INITIAL_BACKOFF_MS = 100;
const MAX_BACKOFF_MS = 2000;

function hasStatusCode(error: unknown, code: GrpcStatus): boolean {
  return typeof error === 'object' && error !== null && 'code' in error && error.code === code;
}

export function isAlreadyExistsError(error: unknown): boolean {
  return hasStatusCode(error, GrpcStatus.ALREADY_EXISTS);
}

/** True when a commit was rejected because a document was written after it had been read. */
function isConflictError(error: unknown): boolean {
  return [
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.ABORTED,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.NOT_FOUND,
  ].some((code) => hasStatusCode(error, code));
}

/**
 * Optimistic concurrency control: `operation` reads without locks and commits with
 * `lastUpdateTime` preconditions. Transactions that contend for one document block each other,
 * whereas here one writer succeeds in every round.
 */
export async function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!isConflictError(error) || attempt === MAX_ATTEMPTS) throw error;
      const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (attempt - 1), MAX_BACKOFF_MS);
      await sleep(Math.random() * backoffMs);
    }
  }
}
