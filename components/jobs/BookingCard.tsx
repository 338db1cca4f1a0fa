import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobCard } from './JobCard';
import type { OpenJobScreen } from './jobScreens';
import type { BadgeContent } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { TimerIcon } from '@/components/common/icons';
import type { Booking, TimeEntryOffer } from '@/domain/bookings';

interface BookingCardProps {
  booking: Booking;
  badge: BadgeContent;
  timeEntryOffer: TimeEntryOffer | null;
  onOpenScreen: OpenJobScreen;
}

// Bookings are rebuilt whenever any list changes, so props are compared by value.
export const BookingCard = memo(function BookingCard({
  booking,
  badge,
  timeEntryOffer,
  onOpenScreen,
}: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <JobCard booking={booking} badge={badge} onPress={() => onOpenScreen('JobDetail', booking)}>
      {timeEntryOffer && (
        <Button
          variant="secondary"
          icon={TimerIcon}
          label={t(`time.${timeEntryOffer}`)}
          onPress={() => onOpenScreen('TimeEntry', booking)}
        />
      )}
    </JobCard>
  );
}, isDeepEqual);
