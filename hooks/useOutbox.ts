import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSaveLocally } from './useSaveLocally';
import { useSession } from '@/contexts/SessionContext';
import type { OutboxItem, RefusedItem } from '@/domain/outboxItems';
import { listOverlayItems, type OverlayItem } from '@/domain/overlay';
import type { OutboxState } from '@/services/outbox/types';
import { restoreDraft } from '@/services/session/restoreDraft';

export function useOutboxState(): OutboxState {
  return useStore(useSession().outbox.store);
}

export function useRefusedItems(): RefusedItem[] {
  return useStore(useSession().outbox.store, (state) => state.refusedItems);
}

export function useOverlayItems(): OverlayItem[] {
  const { sentItems, queuedItems } = useOutboxState();
  return useMemo(() => listOverlayItems({ sentItems, queuedItems }), [sentItems, queuedItems]);
}

interface OutboxControls {
  retrySending: () => void;
  /** Gives up on the stalled item. Hours return to a draft. */
  discardItem: (item: OutboxItem) => void;
  dismissRefusal: (item: RefusedItem) => void;
}

export function useOutboxControls(): OutboxControls {
  const { outbox, drafts } = useSession();
  const saveLocally = useSaveLocally();
  return {
    retrySending: outbox.retrySending,
    discardItem(item) {
      void saveLocally(
        restoreDraft(item, outbox.store.getState().queuedItems, drafts).then(() =>
          outbox.removeItem(item.id),
        ),
      );
    },
    dismissRefusal: (item) => void saveLocally(outbox.removeItem(item.id)),
  };
}
