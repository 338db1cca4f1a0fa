import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CorrectionBanner } from './EntryNotices';
import { NetHoursCard } from './NetHoursCard';
import { Avatar } from '@/components/common/Avatar';
import type { BadgeContent } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { RefusalBanners } from '@/components/outbox/RefusalBanners';
import type { Booking } from '@/domain/bookings';
import type { CrewMember } from '@/domain/crews';
import type { WorkedTimes } from '@/domain/primitives';
import { isSetByTeamLead } from '@/domain/timeEntries';

interface TimeEntrySummaryProps {
  booking: Booking;
  member: CrewMember;
  times: WorkedTimes;
  badge: BadgeContent;
}

/** Whose hours these are, their total, and what has happened to them. */
export function TimeEntrySummary({
  booking,
  member: { assignment, timeEntry },
  times,
  badge,
}: TimeEntrySummaryProps): ReactElement {
  const { t } = useTranslation();
  const refusedItems = booking.refusedItems.filter(
    (item) => item.type === 'timeEntry' && item.payload.assignmentId === assignment.id,
  );
  return (
    <>
      {assignment.id !== booking.assignment.id && (
        <RowGroup>
          <Row
            leading={<Avatar name={assignment.workerName} />}
            title={assignment.workerName}
            subtitle={t('time.crewMember')}
          />
        </RowGroup>
      )}
      <RefusalBanners items={refusedItems} />
      <NetHoursCard booking={booking} times={times} badge={badge} />
      {timeEntry && isSetByTeamLead(timeEntry) && (
        <CorrectionBanner entry={timeEntry} timeZone={booking.timeZone} />
      )}
    </>
  );
}
