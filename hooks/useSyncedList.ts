import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { getListQueryKey, UNLOADED_LIST } from '@/services/lists/listSync';
import type { ListDefinition, ListDocument, SyncedList } from '@/services/lists/types';

/** Keeps the list live while mounted. `definition` must be memoized; undefined loads nothing. */
export function useSyncedList<Document extends ListDocument>(
  definition: ListDefinition<Document> | undefined,
): SyncedList<Document> {
  const { lists } = useSession();
  useEffect(() => definition && lists.subscribeToList(definition), [lists, definition]);

  const { data } = useQuery<SyncedList<Document>>({
    queryKey: getListQueryKey(definition?.name),
    queryFn: skipToken,
  });
  return data ?? UNLOADED_LIST;
}
