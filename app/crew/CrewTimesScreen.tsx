import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CrewLoader, type LoadedCrew } from './CrewLoader';
import { type StackScreenProps, useCloseScreen } from '@/app/navigation/routes';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollScreen } from '@/components/common/Screen';
import { SectionHeader } from '@/components/common/SectionHeader';
import { WrappingRow } from '@/components/common/WrappingRow';
import { MemberCheckbox } from '@/components/crew/MemberCheckbox';
import { NetHoursCard } from '@/components/time/NetHoursCard';
import { WorkedTimesFields } from '@/components/time/WorkedTimesFields';
import { type CrewMember, hasArrivedWithoutEntry, listUnlockedMembers } from '@/domain/crews';
import { getPrefill } from '@/domain/timePrefill';
import { areWorkedTimesEqual } from '@/domain/workedTimes';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { useTimesForm } from '@/hooks/useTimesForm';

function getAssignmentIds(members: CrewMember[]): string[] {
  return members.map(({ assignment }) => assignment.id);
}

function CrewTimesForm({ booking, crew }: LoadedCrew): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const draftId = `crew/${booking.job.id}`;
  const prefill = getPrefill({ plannedSpan: booking.job, draft: useDraft(draftId), now: useNow() });
  const form = useTimesForm(booking, draftId, prefill.times);

  const members = listUnlockedMembers(crew);
  const [selectedIds, setSelectedIds] = useState(() =>
    getAssignmentIds(members.filter(hasArrivedWithoutEntry)),
  );
  const selectedMembers = members.filter(({ assignment }) => selectedIds.includes(assignment.id));
  const areAllSelected = selectedMembers.length === members.length;
  const replacedCount = selectedMembers.filter(
    ({ timeEntry }) => timeEntry && !areWorkedTimesEqual(timeEntry, form.times),
  ).length;

  function toggleMember(assignmentId: string): void {
    setSelectedIds((ids) =>
      ids.includes(assignmentId) ? ids.filter((id) => id !== assignmentId) : [...ids, assignmentId],
    );
  }

  async function submitTimes(): Promise<void> {
    if (await form.submitTimes(selectedMembers)) closeScreen();
  }

  const footer = (
    <>
      {replacedCount > 0 && (
        <AppText variant="detail" tone="amber" isCentered>
          {t('crew.replacesEntries', { count: replacedCount })}
        </AppText>
      )}
      {selectedMembers.length === 0 && (
        <AppText variant="detail" color="secondary" isCentered>
          {t('crew.selectionRequired')}
        </AppText>
      )}
      <WrappingRow>
        <Button
          variant="secondary"
          label={areAllSelected ? t('crew.selectNone') : t('crew.selectAll')}
          onPress={() => setSelectedIds(areAllSelected ? [] : getAssignmentIds(members))}
        />
        <Button
          label={t('crew.submitFor', { selectedCount: selectedMembers.length })}
          isDisabled={selectedMembers.length === 0}
          onPress={() => void submitTimes()}
        />
      </WrappingRow>
    </>
  );

  return (
    <ScrollScreen footer={footer}>
      <NetHoursCard booking={booking} times={form.times} />
      <WorkedTimesFields booking={booking} times={form.times} onChange={form.setTimes} />
      <SectionHeader
        title={t('crew.selection', {
          selectedCount: selectedMembers.length,
          totalCount: members.length,
        })}
      />
      <RowGroup>
        {members.map((member) => (
          <MemberCheckbox
            key={member.assignment.id}
            member={member}
            timeZone={booking.timeZone}
            isChecked={selectedMembers.includes(member)}
            onToggle={() => toggleMember(member.assignment.id)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  );
}

export function CrewTimesScreen({ route }: StackScreenProps<'CrewTimes'>): ReactElement {
  return (
    <CrewLoader reference={route.params}>
      {(loadedCrew) => <CrewTimesForm {...loadedCrew} />}
    </CrewLoader>
  );
}
