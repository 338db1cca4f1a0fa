import { createItemQueue } from './itemQueue';
import { openItemStorage } from './itemStorage';
import { createQueueProcessor } from './queueProcessor';
import type { Outbox, OutboxOptions } from './types';

/**
 * Loads the worker's stored queue and starts sending it, without waiting for the network. Rejects
 * when the storage keys cannot be listed, because new items could then precede stored ones.
 */
export async function openOutbox(options: OutboxOptions): Promise<Outbox> {
  const { workerId, services } = options;
  const queue = createItemQueue(await openItemStorage(workerId, services), services);
  const processor = createQueueProcessor(queue, options);

  const unsubscribeFromForeground = services.appLifecycle.onForeground(processor.retrySending);
  const unsubscribeFromConnectivity = services.connectivity.onChange((isOnline) => {
    if (isOnline) processor.retrySending();
  });
  processor.startSending();

  return {
    store: queue.store,
    enqueueActions: (actions) => queue.enqueueActions(actions).then(processor.startSending),
    retrySending: processor.retrySending,
    removeItem: (itemId) => queue.removeItem(itemId).finally(processor.startSending),
    dispose() {
      unsubscribeFromForeground();
      unsubscribeFromConnectivity();
      processor.dispose();
      queue.dispose();
    },
  };
}
