import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/contexts/SessionContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { OutboxItem } from '@/domain/outboxItems';

/** The item types whose form closes on submission, so that their result leaves the screen. */
function isFormItem(
  item: OutboxItem,
): item is Extract<OutboxItem, { type: 'timeEntry' | 'absence' | 'signature' }> {
  return item.type === 'timeEntry' || item.type === 'absence' || item.type === 'signature';
}

function getSentText(item: OutboxItem, t: TFunction): string | null {
  if (item.type === 'answer')
    return t(`outbox.sent.${item.payload.answer}`, { job: item.job.title });
  return isFormItem(item) ? t(`outbox.sent.${item.type}`) : null;
}

function findAppendedItem(
  items: OutboxItem[],
  previousItems: OutboxItem[],
): OutboxItem | undefined {
  const lastItem = items.at(-1);
  return previousItems.some((item) => item.id === lastItem?.id) ? undefined : lastItem;
}

/** Says "saved" when an item is queued, and "sent" only once the server has confirmed it. */
export function useOutboxToasts(): void {
  const { t } = useTranslation();
  const { outbox } = useSession();
  const showToast = useShowToast();

  useEffect(
    () =>
      outbox.store.subscribe((state, previousState) => {
        const queuedItem = findAppendedItem(state.queuedItems, previousState.queuedItems);
        if (queuedItem && isFormItem(queuedItem))
          showToast({ kind: 'queued', text: t('outbox.saved') });

        const sentItem = findAppendedItem(state.sentItems, previousState.sentItems);
        // A batch, such as a crew's hours, is confirmed once, after its last item.
        if (!sentItem || state.queuedItems.some(({ type }) => type === sentItem.type)) return;
        const text = getSentText(sentItem, t);
        if (text) showToast({ kind: 'success', text });
      }),
    [outbox, showToast, t],
  );
}
