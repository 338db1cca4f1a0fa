import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardItemSheet } from './DiscardItemSheet';
import { OutboxItemCard } from './OutboxItemCard';
import { Button } from '@/components/common/Button';
import type { OutboxItem } from '@/domain/outboxItems';
import { useOutboxControls } from '@/hooks/useOutbox';

export function StalledItemCard({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const { retrySending, discardItem } = useOutboxControls();
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);

  return (
    <>
      <OutboxItemCard
        item={item}
        tone="amber"
        title={t('outbox.stalledTitle')}
        message={t('outbox.stalledMessage')}
      >
        <Button
          variant="secondary"
          label={t('common.discard')}
          onPress={() => setConfirmingDiscard(true)}
        />
        <Button label={t('common.retry')} onPress={retrySending} />
      </OutboxItemCard>
      {isConfirmingDiscard && (
        <DiscardItemSheet
          item={item}
          onConfirm={() => discardItem(item)}
          onClose={() => setConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
