import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

/**
 * Polls `getValue` and returns its first result other than false, null and undefined.
 * `description` completes the timeout message "Timed out waiting until ...".
 */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | false | null | undefined> | Value | false | null | undefined,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value !== false && value !== null && value !== undefined) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out waiting until ${description} (${timeoutMs} ms)`);
}
