import { setTimeout as sleep } from 'node:timers/promises';
import { type Firestore, GrpcStatus, type Transaction } from 'firebase-admin/firestore';

const MAX_COMMIT_ATTEMPTS = 30;
const MAX_TRANSACTION_RUNS = 4;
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

function isClosedTransactionError(error: unknown): boolean {
  return (
    hasStatusCode(error, GrpcStatus.INVALID_ARGUMENT) &&
    String(error).includes('Transaction is invalid or closed')
  );
}

async function retryWithBackoff<Result>(
  operation: () => Promise<Result>,
  isRetryable: (error: unknown) => boolean,
  maxAttempts: number,
): Promise<Result> {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await operation();
    } catch (error) {
      if (!isRetryable(error) || attempt === maxAttempts) throw error;
      const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** (attempt - 1), MAX_BACKOFF_MS);
      await sleep(Math.random() * backoffMs);
    }
  }
}

/**
 * Optimistic concurrency control: `operation` reads without locks and commits with
 * `lastUpdateTime` preconditions. Transactions that contend for one document block each other,
 * whereas here one writer succeeds in every round.
 */
export function retryOnConflict<Result>(operation: () => Promise<Result>): Promise<Result> {
  return retryWithBackoff(operation, isConflictError, MAX_COMMIT_ATTEMPTS);
}

/**
 * `Firestore.runTransaction` starts again after an aborted commit, but it resends an aborted read
 * with the ID of the closed transaction and gives up on the resulting error. This retries both.
 */
export function runTransaction<Result>(
  firestore: Firestore,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return retryWithBackoff(
    () => firestore.runTransaction(operation),
    isClosedTransactionError,
    MAX_TRANSACTION_RUNS,
  );
}
