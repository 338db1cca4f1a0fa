import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { omitDuplicateActions } from './duplicateActions';
import type { ItemStorage } from './itemStorage';
import type { Outbox, OutboxOptions, OutboxState } from './types';
import {
  type OutboxAction,
  outboxActionSchema,
  type OutboxItem,
  type RefusedItem,
} from '@/domain/outboxItems';
import { listInvalidFields } from '@/domain/primitives';
import { createSerialRunner } from '@/services/async/serialRunner';

const MAX_SEND_ATTEMPTS = 5;
const SENT_ITEM_RETENTION_MS = 5000;

/** The outbox's state transitions. The `mark` and attempt methods apply to the first queued item. */
export interface ItemQueue extends Omit<Outbox, 'retrySending'> {
  /** Returns the first queued item, unless it is stalled or a removal is in progress. */
  getSendableItem: () => OutboxItem | undefined;
  markSent: (item: OutboxItem) => Promise<void>;
  /** Rejects, leaving the item queued, when the refusal cannot be stored. */
  markRefused: (item: RefusedItem) => Promise<void>;
  /** Returns the new attempt count. Counts are not stored, so each launch starts at zero. */
  incrementAttempts: () => number;
  resetAttempts: () => void;
}

function parseAction(action: OutboxAction): OutboxAction {
  const result = v.safeParse(outboxActionSchema, action);
  if (result.success) return result.output;
  throw new Error(
    `Action "${action.type}" has invalid fields: ${listInvalidFields(result.issues)}`,
  );
}

function isRefused(item: OutboxItem): item is RefusedItem {
  return item.refusal !== undefined;
}

export function createItemQueue(
  itemStorage: ItemStorage,
  { clock, createId }: OutboxOptions['services'],
): ItemQueue {
  const store = createStore<OutboxState>(() => ({
    sentItems: [],
    queuedItems: itemStorage.initialItems.filter((item) => !isRefused(item)),
    refusedItems: itemStorage.initialItems.filter(isRefused),
    isStalled: false,
    unreadableCount: itemStorage.unreadableCount,
  }));
  const expiryTimers = new Set<ReturnType<typeof setTimeout>>();
  const runSerially = createSerialRunner();
  let isRemoving = false;
  let isDisposed = false;

  async function enqueueActions(actions: OutboxAction[]): Promise<void> {
    // A newer outbox of this worker would not load the items and would send later ones first.
    if (isDisposed) throw new Error('enqueueActions was called after dispose');

    const { sentItems, queuedItems } = store.getState();
    const newActions = omitDuplicateActions(
      actions.map(parseAction),
      sentItems.concat(queuedItems),
    );
    if (newActions.length === 0) return;

    const createdAt = clock.getNow().toISOString();
    const items = newActions.map((action) => ({
      ...action,
      id: createId(),
      attempts: 0,
      createdAt,
    }));
    await itemStorage.appendItems(items);
    store.setState((state) => ({ queuedItems: state.queuedItems.concat(items) }));
  }

  async function discardStalledItem(itemId: string): Promise<void> {
    // A reconnect during the deletion resets the attempts and must not send the item.
    isRemoving = true;
    try {
      await itemStorage.deleteItem(itemId);
      store.setState((state) => ({ queuedItems: state.queuedItems.slice(1), isStalled: false }));
    } finally {
      isRemoving = false;
    }
  }

  async function dismissRefusedItem(itemId: string): Promise<void> {
    await itemStorage.deleteItem(itemId);
    store.setState((state) => ({
      refusedItems: state.refusedItems.filter((item) => item.id !== itemId),
    }));
  }

  async function removeItem(itemId: string): Promise<void> {
    const { queuedItems, refusedItems, isStalled } = store.getState();
    if (isStalled && queuedItems[0]?.id === itemId) await discardStalledItem(itemId);
    if (refusedItems.some((item) => item.id === itemId)) await dismissRefusedItem(itemId);
  }

  function scheduleSentItemExpiry(): void {
    const timer = setTimeout(() => {
      expiryTimers.delete(timer);
      store.setState((state) => ({ sentItems: state.sentItems.slice(1) }));
    }, SENT_ITEM_RETENTION_MS);
    expiryTimers.add(timer);
  }

  async function markSent(item: OutboxItem): Promise<void> {
    // After a failed deletion the next launch repeats the request, which the server ignores.
    await itemStorage.deleteObsoleteItems([item]);
    if (isDisposed) return;
    scheduleSentItemExpiry();
    store.setState((state) => ({
      queuedItems: state.queuedItems.slice(1),
      sentItems: state.sentItems.concat(item),
    }));
  }

  async function markRefused(item: RefusedItem): Promise<void> {
    if (isDisposed) return;
    await itemStorage.updateItem(item);
    store.setState((state) => ({
      queuedItems: state.queuedItems.slice(1),
      refusedItems: state.refusedItems.concat(item),
    }));
  }

  function setAttempts(attempts: number): void {
    const [firstItem, ...laterItems] = store.getState().queuedItems;
    if (!firstItem || firstItem.attempts === attempts) return;
    store.setState({
      queuedItems: [{ ...firstItem, attempts }, ...laterItems],
      isStalled: attempts >= MAX_SEND_ATTEMPTS,
    });
  }

  return {
    store,
    enqueueActions: (actions) => runSerially(() => enqueueActions(actions)),
    removeItem: (itemId) => runSerially(() => removeItem(itemId)),
    getSendableItem() {
      const { queuedItems, isStalled } = store.getState();
      return isStalled || isRemoving ? undefined : queuedItems[0];
    },
    markSent,
    markRefused,
    incrementAttempts() {
      const attempts = (store.getState().queuedItems[0]?.attempts ?? 0) + 1;
      setAttempts(attempts);
      return attempts;
    },
    resetAttempts: () => setAttempts(0),
    dispose() {
      isDisposed = true;
      for (const timer of expiryTimers) clearTimeout(timer);
    },
  };
}
