import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseScreen } from '@/app/navigation/routes';
import { AppText } from '@/components/common/AppText';
import type { BadgeContent } from '@/components/common/Badge';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { InfoIcon, PencilIcon } from '@/components/common/icons';
import { ScrollScreen } from '@/components/common/Screen';
import { WrappingRow } from '@/components/common/WrappingRow';
import { getEntryBadge } from '@/components/time/entryBadge';
import { TimeEntrySummary } from '@/components/time/TimeEntrySummary';
import { WorkedTimesFields } from '@/components/time/WorkedTimesFields';
import { useFormatter } from '@/contexts/LocaleContext';
import { useShowToast } from '@/contexts/ToastContext';
import { type Booking, findStatusEvent } from '@/domain/bookings';
import type { CrewMember } from '@/domain/crews';
import { getPrefill, type Prefill } from '@/domain/timePrefill';
import { areWorkedTimesEqual } from '@/domain/workedTimes';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { useTimesForm } from '@/hooks/useTimesForm';

interface TimeEntryFormProps {
  booking: Booking;
  member: CrewMember;
}

function usePrefill({ booking, member }: TimeEntryFormProps): Prefill {
  const now = useNow();
  const draft = useDraft(member.assignment.id);
  const inputs = { plannedSpan: booking.job, draft, entry: member.timeEntry, now };
  // A team leader cannot read the status events of other members.
  if (member.assignment.id !== booking.assignment.id) return getPrefill(inputs);
  return getPrefill({
    ...inputs,
    startedAt: findStatusEvent(booking, 'started')?.at,
    finishedAt: findStatusEvent(booking, 'finished')?.at,
  });
}

export function TimeEntryForm({ booking, member }: TimeEntryFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const prefill = usePrefill({ booking, member });
  const form = useTimesForm(booking, member.assignment.id, prefill.times);
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);

  const entry = member.timeEntry;
  const isUnchanged = entry !== undefined && areWorkedTimesEqual(entry, form.times);
  const hasDraft = prefill.source === 'draft' || prefill.source === 'draftAndStatuses';
  const draftBadge: BadgeContent = {
    icon: PencilIcon,
    tone: 'grey',
    label: t('time.states.draft'),
  };

  async function saveDraft(): Promise<void> {
    if (!(await form.saveDraft())) return;
    showToast({ kind: 'success', text: t('time.draftSaved') });
    closeScreen();
  }

  async function submitTimes(): Promise<void> {
    if (await form.submitTimes([member])) closeScreen();
  }

  const footer = (
    <WrappingRow>
      <Button variant="secondary" label={t('time.saveDraft')} onPress={() => void saveDraft()} />
      <Button label={t('time.submit')} onPress={() => void submitTimes()} />
    </WrappingRow>
  );

  return (
    <ScrollScreen footer={footer}>
      <TimeEntrySummary
        booking={booking}
        member={member}
        times={form.times}
        badge={isUnchanged ? getEntryBadge(entry, t) : draftBadge}
      />
      <WorkedTimesFields booking={booking} times={form.times} onChange={form.setTimes} />
      <Banner tone="blue" icon={InfoIcon} message={t(`time.sources.${prefill.source}`)}>
        {entry && !isUnchanged && (
          <AppText variant="label" tone="blue">
            {t('time.lastSubmitted', {
              times: formatter.formatWorkedTimes(entry, booking.timeZone),
            })}
          </AppText>
        )}
      </Banner>
      {hasDraft && (
        <Button
          variant="link"
          label={t('time.discardDraft')}
          onPress={() => setConfirmingDiscard(true)}
        />
      )}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('common.discardTitle')}
          message={t('time.discardDraftMessage')}
          confirmLabel={t('common.discard')}
          isDestructive
          onConfirm={() => void form.discardDraft()}
          onClose={() => setConfirmingDiscard(false)}
        />
      )}
    </ScrollScreen>
  );
}
