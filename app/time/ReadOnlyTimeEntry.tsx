import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollScreen } from '@/components/common/Screen';
import { getEntryBadge } from '@/components/time/entryBadge';
import { ReadOnlyBanner } from '@/components/time/EntryNotices';
import { TimeEntrySummary } from '@/components/time/TimeEntrySummary';
import { WorkedTimesFields } from '@/components/time/WorkedTimesFields';
import type { Booking } from '@/domain/bookings';
import type { CrewMember } from '@/domain/crews';
import type { TimeEntryRefusal } from '@/domain/timeEntries';
import { useDraft } from '@/hooks/useDraft';

interface ReadOnlyTimeEntryProps {
  booking: Booking;
  member: CrewMember;
  refusal: TimeEntryRefusal;
}

export function ReadOnlyTimeEntry({
  booking,
  member,
  refusal,
}: ReadOnlyTimeEntryProps): ReactElement {
  const { t } = useTranslation();
  const draftTimes = useDraft(member.assignment.id)?.form?.times;
  const entry = member.timeEntry;
  return (
    <ScrollScreen>
      {entry && (
        <TimeEntrySummary
          booking={booking}
          member={member}
          times={entry}
          badge={getEntryBadge(entry, t)}
        />
      )}
      <ReadOnlyBanner
        refusal={refusal}
        entry={entry}
        draftTimes={draftTimes}
        timeZone={booking.timeZone}
      />
      {entry && <WorkedTimesFields booking={booking} times={entry} />}
    </ScrollScreen>
  );
}
