import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/common/Avatar';
import { Badge, type BadgeContent } from '@/components/common/Badge';
import { ClockAlertIcon } from '@/components/common/icons';
import { Row } from '@/components/common/Row';
import { getAssignmentBadge } from '@/components/jobs/bookingBadges';
import { getEntryBadge } from '@/components/time/entryBadge';
import { useFormatter } from '@/contexts/LocaleContext';
import { isConfirmed } from '@/domain/assignments';
import type { Booking } from '@/domain/bookings';
import type { CrewMember } from '@/domain/crews';
import { joinDetails } from '@/locales/formatter';

interface CrewMemberRowProps {
  member: CrewMember;
  booking: Booking;
  onPress: () => void;
}

export function CrewMemberRow({
  member: { assignment, timeEntry },
  booking,
  onPress,
}: CrewMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { workerName, answer, state, lastStatusAt } = assignment;

  function getBadge(): BadgeContent {
    if (!isConfirmed(assignment)) return getAssignmentBadge(assignment, t);
    if (timeEntry) return getEntryBadge(timeEntry, t);
    return { icon: ClockAlertIcon, tone: 'amber', label: t('crew.entryMissing') };
  }

  function getStatusText(): string | undefined {
    if (answer !== 'accepted') return undefined;
    if (state === 'invited' || state === 'confirmed') return t('crew.noStatus');
    if (state === 'noShow') return assignment.isQueued ? t('noShow.queued') : t('noShow.reported');
    const status = t(`status.kinds.${state}`);
    return lastStatusAt
      ? `${status} ${formatter.formatTime(lastStatusAt, booking.timeZone)}`
      : status;
  }

  return (
    <Row
      leading={<Avatar name={workerName} tone={isConfirmed(assignment) ? undefined : 'grey'} />}
      title={
        assignment.id === booking.assignment.id
          ? t('crew.ownName', { name: workerName })
          : workerName
      }
      subtitle={joinDetails([
        getStatusText(),
        timeEntry && formatter.formatShortDuration(timeEntry.netMinutes),
      ])}
      trailing={<Badge {...getBadge()} />}
      onPress={onPress}
    />
  );
}
