import { useIsOnline } from './useIsOnline';
import type { ListStatus, SyncedList } from '@/services/lists/types';

const STATUSES_BY_SEVERITY: ListStatus[] = ['failed', 'unreachable', 'connecting'];

export interface LoadState {
  /** The worst status among the lists; always `unreachable` while the phone is offline. */
  status: ListStatus;
  /** When the server last confirmed the lists, or null while any list has never been loaded. */
  syncedAt: string | null;
}

export function useLoadState(lists: SyncedList[]): LoadState {
  const isOnline = useIsOnline();
  const worstStatus = STATUSES_BY_SEVERITY.find((status) =>
    lists.some((list) => list.status === status),
  );
  const syncTimes = lists.flatMap((list) => list.syncedAt ?? []).sort();
  // The listeners share one stream, so the latest snapshot dates every list that has not failed.
  const syncedAt = syncTimes.at(worstStatus === 'failed' ? 0 : -1);
  return {
    status: isOnline ? (worstStatus ?? 'live') : 'unreachable',
    syncedAt: syncTimes.length === lists.length ? (syncedAt ?? null) : null,
  };
}
