import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingLoader } from '@/app/jobs/BookingLoader';
import { EmptyState } from '@/components/common/EmptyState';
import { UsersIcon } from '@/components/common/icons';
import { LoadFallback } from '@/components/common/LoadFallback';
import { ScrollScreen } from '@/components/common/Screen';
import { isConfirmedTeamLead } from '@/domain/assignments';
import type { Booking } from '@/domain/bookings';
import type { Crew } from '@/domain/crews';
import type { JobReference } from '@/hooks/useBookings';
import { useCrew } from '@/hooks/useCrew';
import type { LoadState } from '@/hooks/useLoadState';

export interface LoadedCrew {
  booking: Booking;
  crew: Crew;
  loadState: LoadState;
}

type RenderCrew = (loadedCrew: LoadedCrew) => ReactElement;

export function CrewUnavailable(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen>
      <EmptyState
        icon={UsersIcon}
        tone="grey"
        title={t('crew.unavailableTitle')}
        message={t('crew.unavailableMessage')}
      />
    </ScrollScreen>
  );
}

function CrewOfBooking({
  booking,
  children,
}: {
  booking: Booking;
  children: RenderCrew;
}): ReactElement {
  const { crew, loadState } = useCrew(booking);
  if (loadState.syncedAt) return children({ booking, crew, loadState });
  return (
    <ScrollScreen>
      <LoadFallback loadState={loadState} />
    </ScrollScreen>
  );
}

interface CrewLoaderProps {
  reference: JobReference;
  children: RenderCrew;
}

/** Renders `children` once the whole crew is known, and only for a confirmed team leader. */
export function CrewLoader({ reference, children }: CrewLoaderProps): ReactElement {
  return (
    <BookingLoader reference={reference}>
      {(booking) =>
        isConfirmedTeamLead(booking.assignment) ? (
          <CrewOfBooking booking={booking}>{children}</CrewOfBooking>
        ) : (
          <CrewUnavailable />
        )
      }
    </BookingLoader>
  );
}
