import type { StoreApi } from 'zustand/vanilla';
import type {
  OutboxAction,
  OutboxItem,
  OutboxOverlay,
  Refusal,
  RefusedItem,
} from '@/domain/outboxItems';
import type { Services } from '@/services/types';

export interface OutboxState extends OutboxOverlay {
  /** Kept, also across restarts, until the worker dismisses them. */
  refusedItems: RefusedItem[];
  /** True while the first queued item has used all its attempts and blocks the others. */
  isStalled: boolean;
  /** Stored items that could not be parsed. They stay in storage and block nothing. */
  unreadableCount: number;
}

export type SendResult =
  | { outcome: 'sent' }
  | { outcome: 'refused'; refusal: Refusal }
  | { outcome: 'accountDisabled' }
  /** Auth's current user is not the queue's owner, so nothing was sent. */
  | { outcome: 'signedOut' }
  | { outcome: 'failed'; errorCode: string };

/** Sends one item and classifies the response. Never rejects, but may never settle. */
export type ItemSender = (item: OutboxItem) => Promise<SendResult>;

export interface OutboxOptions {
  workerId: string;
  services: Pick<
    Services,
    'storage' | 'connectivity' | 'appLifecycle' | 'crashReporter' | 'clock' | 'createId'
  >;
  sendItem: ItemSender;
  /** Awaited before the refusal is stored, so that refused hours can return to a draft first. */
  onRefused: (item: RefusedItem) => Promise<void>;
  onAccountDisabled: () => void;
}

/** One worker's persisted queue. */
export interface Outbox {
  store: StoreApi<OutboxState>;
  /** Resolves once `actions` are persisted and in `store`. Rejects, queueing none, on failure. */
  enqueueActions: (actions: OutboxAction[]) => Promise<void>;
  /** Gives the first queued item a new set of attempts. */
  retrySending: () => void;
  /** Deletes the stalled item or a refused item at the worker's request. */
  removeItem: (itemId: string) => Promise<void>;
  /** Stops timers, subscriptions and sending. Stored items are kept. */
  dispose: () => void;
}
