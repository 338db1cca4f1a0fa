import type { ItemQueue } from './itemQueue';
import type { OutboxOptions, SendResult } from './types';
import type { OutboxItem, RefusedItem } from '@/domain/outboxItems';

const SEND_TIMEOUT_MS = 30_000;
const BASE_RETRY_DELAY_MS = 1000;

interface QueueProcessor {
  /** Has no effect while offline, stalled, already sending or waiting for a retry delay. */
  startSending: () => void;
  /** Resets the first item's attempts and skips the current retry delay. */
  retrySending: () => void;
  dispose: () => void;
}

/** Exponential backoff with jitter: 1–2 s, 2–4 s, 4–8 s, 8–16 s. */
function getRetryDelayMs(attempts: number): number {
  return BASE_RETRY_DELAY_MS * 2 ** (attempts - 1) * (1 + Math.random());
}

/** Sends the items of `queue` in order, one at a time, and applies each outcome. */
export function createQueueProcessor(queue: ItemQueue, options: OutboxOptions): QueueProcessor {
  const { connectivity, crashReporter } = options.services;
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isSending = false;
  let isPaused = false;
  let isDisposed = false;

  function getNextItem(): OutboxItem | undefined {
    const isBlocked = isDisposed || isPaused || retryTimer !== undefined;
    return isBlocked || !connectivity.isOnline() ? undefined : queue.getSendableItem();
  }

  async function sendWithTimeout(item: OutboxItem): Promise<SendResult> {
    const timeout = new Promise<SendResult>((resolve) => {
      const result: SendResult = { outcome: 'failed', errorCode: 'timeout' };
      timeoutTimer = setTimeout(() => resolve(result), SEND_TIMEOUT_MS);
    });
    try {
      return await Promise.race([options.sendItem(item), timeout]);
    } finally {
      clearTimeout(timeoutTimer);
    }
  }

  function recordFailure(item: OutboxItem, errorCode: string): void {
    if (isDisposed || !connectivity.isOnline()) return;

    const attempts = queue.incrementAttempts();
    if (queue.store.getState().isStalled) {
      const error = new Error(`Outbox item of type "${item.type}" failed with ${errorCode}`);
      crashReporter.reportError(error, { itemType: item.type, errorCode, attempts });
      return;
    }
    retryTimer = setTimeout(endRetryDelay, getRetryDelayMs(attempts));
  }

  async function recordRefusal(item: RefusedItem): Promise<void> {
    try {
      await options.onRefused(item);
      await queue.markRefused(item);
    } catch (error) {
      // Storage still lists the item as queued. If later items were sent now, the next launch
      // would send this one after them.
      crashReporter.reportError(error, { operation: 'storeRefusal', itemType: item.type });
      recordFailure(item, 'refusalNotStored');
    }
  }

  async function applyResult(item: OutboxItem, result: SendResult): Promise<void> {
    switch (result.outcome) {
      case 'sent':
        await queue.markSent(item);
        break;
      case 'refused':
        await recordRefusal({ ...item, refusal: result.refusal });
        break;
      case 'failed':
        recordFailure(item, result.errorCode);
        break;
      case 'accountDisabled':
        isPaused = true;
        options.onAccountDisabled();
        break;
      case 'signedOut':
        isPaused = true;
        break;
    }
  }

  async function drainQueue(): Promise<void> {
    isSending = true;
    try {
      for (let item = getNextItem(); item; item = getNextItem()) {
        const result = await sendWithTimeout(item);
        if (!isDisposed) await applyResult(item, result);
      }
    } finally {
      isSending = false;
    }
  }

  function startSending(): void {
    isPaused = false;
    if (isSending) return;
    drainQueue().catch((error) => crashReporter.reportError(error, { operation: 'drainOutbox' }));
  }

  function endRetryDelay(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    startSending();
  }

  return {
    startSending,
    retrySending() {
      queue.resetAttempts();
      endRetryDelay();
    },
    dispose() {
      isDisposed = true;
      clearTimeout(timeoutTimer);
      clearTimeout(retryTimer);
    },
  };
}
