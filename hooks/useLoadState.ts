import { useIsOnline } from './useIsOnline';
import type { ListStatus, SyncedList } from '@/services/lists/types';

const STATUSES_BY_SEVERITY: ListStatus[] = ['failed', 'unreachable', 'connecting'];

export interface LoadState {
  /** The worst status among the lists; always `unreachable` while the phone is offline. */
  status: ListStatus;
  /** The oldest sync time among the lists, or null while any list has never been loaded. */
  syncedAt: string | null;
}

export function useLoadState(lists: SyncedList[]): LoadState {
  const isOnline = useIsOnline();
  const worstStatus = STATUSES_BY_SEVERITY.find((status) =>
    lists.some((list) => list.status === status),
  );
  const syncTimes = lists.flatMap((list) => list.syncedAt ?? []).sort();
  return {
    status: isOnline ? (worstStatus ?? 'live') : 'unreachable',
    syncedAt: syncTimes.length === lists.length ? (syncTimes[0] ?? null) : null,
  };
}
