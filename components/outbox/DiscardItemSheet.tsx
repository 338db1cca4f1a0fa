import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import type { OutboxItem } from '@/domain/outboxItems';

interface DiscardItemSheetProps {
  item: OutboxItem;
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardItemSheet({
  item,
  onConfirm,
  onClose,
}: DiscardItemSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('outbox.discardTitle')}
      message={
        item.type === 'timeEntry' ? t('outbox.discardHoursMessage') : t('outbox.discardMessage')
      }
      confirmLabel={t('outbox.confirmDiscard')}
      isDestructive
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}
