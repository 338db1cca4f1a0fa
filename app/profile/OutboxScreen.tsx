import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusedItemCard } from './RefusedItemCard';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { CloudAlertIcon, CloudCheckIcon, WifiOffIcon } from '@/components/common/icons';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollScreen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { QueuedItemRow } from '@/components/outbox/QueuedItemRow';
import { StalledItemCard } from '@/components/outbox/StalledItemCard';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutboxState } from '@/hooks/useOutbox';

export function OutboxScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { queuedItems, refusedItems, isStalled, unreadableCount } = useOutboxState();
  const stalledItem = isStalled ? queuedItems[0] : undefined;
  const waitingItems = queuedItems.filter((item) => item !== stalledItem);
  const isEmpty = queuedItems.length + refusedItems.length + unreadableCount === 0;

  return (
    <ScrollScreen>
      {!isOnline && (
        <Banner
          tone="grey"
          icon={WifiOffIcon}
          title={t('outbox.offlineTitle')}
          message={t('outbox.offlineMessage')}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="amber"
          icon={CloudAlertIcon}
          title={t('outbox.unreadableCount', { count: unreadableCount })}
          message={t('outbox.unreadableMessage')}
        />
      )}
      {isEmpty && (
        <EmptyState
          icon={CloudCheckIcon}
          tone="green"
          title={t('outbox.emptyTitle')}
          message={t('outbox.emptyMessage')}
        />
      )}
      {stalledItem && (
        <>
          <SectionHeader title={t('outbox.notSent')} />
          <StalledItemCard item={stalledItem} />
        </>
      )}
      {waitingItems.length > 0 && (
        <>
          <SectionHeader title={t('outbox.queued')} />
          <RowGroup>
            {waitingItems.map((item) => (
              <QueuedItemRow
                key={item.id}
                item={item}
                isSending={isOnline && item === queuedItems[0]}
              />
            ))}
          </RowGroup>
        </>
      )}
      {refusedItems.length > 0 && <SectionHeader title={t('outbox.notAccepted')} />}
      {refusedItems.map((item) => (
        <RefusedItemCard key={item.id} item={item} />
      ))}
    </ScrollScreen>
  );
}
