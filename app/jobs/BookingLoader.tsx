import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { SearchXIcon } from '@/components/common/icons';
import { LoadFallback } from '@/components/common/LoadFallback';
import { ScrollScreen } from '@/components/common/Screen';
import type { Booking } from '@/domain/bookings';
import { type JobReference, useBooking } from '@/hooks/useBookings';

interface BookingLoaderProps {
  reference: JobReference;
  children: (booking: Booking) => ReactElement;
}

/** Renders `children` once the booking is known, and the loading, error or missing state before. */
export function BookingLoader({ reference, children }: BookingLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { booking, loadState } = useBooking(reference);
  if (booking) return children(booking);

  return (
    <ScrollScreen>
      {loadState.status === 'live' ? (
        <EmptyState
          icon={SearchXIcon}
          tone="grey"
          title={t('jobs.missingTitle')}
          message={t('jobs.missingMessage')}
        />
      ) : (
        <LoadFallback loadState={loadState} />
      )}
    </ScrollScreen>
  );
}
