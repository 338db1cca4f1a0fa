import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { describeRefusal } from '@/components/outbox/describeItem';
import { DiscardItemSheet } from '@/components/outbox/DiscardItemSheet';
import { OutboxItemCard } from '@/components/outbox/OutboxItemCard';
import { useFormatter } from '@/contexts/LocaleContext';
import { getDateInZone, getMonth } from '@/domain/calendarDates';
import type { JobSummary, RefusedItem } from '@/domain/outboxItems';
import type { JobReference } from '@/hooks/useBookings';
import { useEnqueueActions } from '@/hooks/useEnqueueActions';
import { useOutboxControls } from '@/hooks/useOutbox';

function getJobReference({ id, start, timeZone }: JobSummary): JobReference {
  return { jobId: id, month: getMonth(getDateInZone(start, timeZone)) };
}

/** The button that leads back to what the user entered. */
function useRecoveryAction(item: RefusedItem): { label: string; onPress: () => void } {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const enqueueActions = useEnqueueActions();

  switch (item.type) {
    case 'answer':
    case 'status':
      return {
        label: t('outbox.viewJob'),
        onPress: () => navigation.navigate('JobDetail', getJobReference(item.job), { pop: true }),
      };
    case 'timeEntry': {
      const params = { ...getJobReference(item.job), assignmentId: item.payload.assignmentId };
      return {
        label: t('time.viewHours'),
        onPress: () => navigation.navigate('TimeEntry', params, { pop: true }),
      };
    }
    case 'noShow':
      return {
        label: t('outbox.viewCrew'),
        onPress: () => navigation.navigate('Crew', getJobReference(item.job), { pop: true }),
      };
    case 'signature':
      return { label: t('outbox.sendAgain'), onPress: () => void enqueueActions([item]) };
    case 'absence':
      return {
        label: t('outbox.editRequest'),
        onPress: () => navigation.navigate('AbsenceForm', { initialValues: item.payload }),
      };
    case 'absenceCancellation':
      return {
        label: t('outbox.viewAbsences'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Absences' }),
      };
  }
}

export function RefusedItemCard({ item }: { item: RefusedItem }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { dismissRefusal } = useOutboxControls();
  const recoveryAction = useRecoveryAction(item);
  const [isConfirmingDismissal, setConfirmingDismissal] = useState(false);

  function requestDismissal(): void {
    // The item holds the only copy of the customer's signature.
    if (item.type === 'signature') setConfirmingDismissal(true);
    else dismissRefusal(item);
  }

  return (
    <>
      <OutboxItemCard item={item} tone="red" {...describeRefusal(item, t, formatter)}>
        <Button variant="secondary" label={t('common.dismiss')} onPress={requestDismissal} />
        <Button variant="secondary" {...recoveryAction} />
      </OutboxItemCard>
      {isConfirmingDismissal && (
        <DiscardItemSheet
          item={item}
          onConfirm={() => dismissRefusal(item)}
          onClose={() => setConfirmingDismissal(false)}
        />
      )}
    </>
  );
}
