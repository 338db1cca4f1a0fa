import { useCallback } from 'react';
import { useSaveLocally } from './useSaveLocally';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { OutboxAction } from '@/domain/outboxItems';
import { isRetryOf } from '@/domain/retries';

/** Returns a function that queues actions and resolves to whether they were stored. */
export function useEnqueueActions(): (actions: OutboxAction[]) => Promise<boolean> {
  const { outbox } = useSession();
  const { crashReporter } = useServices();
  const saveLocally = useSaveLocally();

  return useCallback(
    async (actions) => {
      const outdatedRefusals = outbox.store
        .getState()
        .refusedItems.filter((item) => actions.some((action) => isRetryOf(action, item)));
      if (!(await saveLocally(outbox.enqueueActions(actions)))) return false;
      for (const item of outdatedRefusals)
        outbox.removeItem(item.id).catch(crashReporter.reportError);
      return true;
    },
    [outbox, crashReporter, saveLocally],
  );
}
