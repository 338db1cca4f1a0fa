import type { ReactElement } from 'react';
import { ReadOnlyTimeEntry } from './ReadOnlyTimeEntry';
import { TimeEntryForm } from './TimeEntryForm';
import { CrewLoader, CrewUnavailable } from '@/app/crew/CrewLoader';
import { BookingLoader } from '@/app/jobs/BookingLoader';
import type { StackScreenProps } from '@/app/navigation/routes';
import { useAccount } from '@/contexts/SessionContext';
import { getAssignmentId } from '@/domain/assignments';
import type { Booking } from '@/domain/bookings';
import type { CrewMember } from '@/domain/crews';
import { getTimeEntryRefusal } from '@/domain/timeEntries';
import { useNow } from '@/hooks/useNow';

function TimeEntry({ booking, member }: { booking: Booking; member: CrewMember }): ReactElement {
  const target = {
    member: member.assignment,
    editor: booking.assignment,
    existingEntry: member.timeEntry,
  };
  const refusal = getTimeEntryRefusal(target, booking.job, useNow());
  if (refusal) return <ReadOnlyTimeEntry booking={booking} member={member} refusal={refusal} />;
  return <TimeEntryForm booking={booking} member={member} />;
}

export function TimeEntryScreen({
  route: { params },
}: StackScreenProps<'TimeEntry'>): ReactElement {
  const ownAssignmentId = getAssignmentId(params.jobId, useAccount().worker.id);
  const { assignmentId = ownAssignmentId } = params;

  if (assignmentId === ownAssignmentId) {
    return (
      <BookingLoader reference={params}>
        {(booking) => <TimeEntry booking={booking} member={booking} />}
      </BookingLoader>
    );
  }
  return (
    <CrewLoader reference={params}>
      {({ booking, crew }) => {
        const member = crew.members.find(({ assignment }) => assignment.id === assignmentId);
        return member ? <TimeEntry booking={booking} member={member} /> : <CrewUnavailable />;
      }}
    </CrewLoader>
  );
}
