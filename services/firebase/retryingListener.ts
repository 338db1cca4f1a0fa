import type { Unsubscribe } from '@/services/device/types';

const BASE_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface RetryingListener {
  /** Skips the remaining retry delay. Has no effect on a healthy listener. */
  retryNow: () => void;
  unsubscribe: Unsubscribe;
}

/** Any error ends a Firestore listener, so `subscribe` calls `scheduleRetry` to be run again. */
export function startRetryingListener(
  subscribe: (scheduleRetry: () => void) => Unsubscribe,
): RetryingListener {
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribe = subscribe(scheduleRetry);

  function scheduleRetry(): void {
    const delayMs = Math.min(BASE_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    retryTimer = setTimeout(retryNow, delayMs);
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  function retryNow(): void {
    if (retryTimer === undefined) return;
    cancelRetry();
    unsubscribe = subscribe(scheduleRetry);
  }

  return {
    retryNow,
    unsubscribe() {
      cancelRetry();
      unsubscribe();
    },
  };
}
