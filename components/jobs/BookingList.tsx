import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getCardBadge } from './bookingBadges';
import { BookingCard } from './BookingCard';
import type { OpenJobScreen } from './jobScreens';
import { CardList } from '@/components/common/CardList';
import { useFormatter } from '@/contexts/LocaleContext';
import { type Booking, getTimeEntryOffer } from '@/domain/bookings';
import { useDrafts } from '@/hooks/useDraft';
import type { LoadState } from '@/hooks/useLoadState';

interface BookingListProps {
  /** A string is rendered as a section header. */
  items: (Booking | string)[];
  now: Date;
  loadState: LoadState;
  header: ReactNode;
  emptyState: ReactNode;
  onOpenScreen: OpenJobScreen;
}

export function BookingList({ now, onOpenScreen, ...listProps }: BookingListProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const drafts = useDrafts();
  return (
    <CardList
      {...listProps}
      getKey={(booking) => booking.job.id}
      renderCard={(booking) => (
        <BookingCard
          booking={booking}
          badge={getCardBadge(booking, now, t, formatter)}
          timeEntryOffer={getTimeEntryOffer(booking, drafts[booking.assignment.id], now)}
          onOpenScreen={onOpenScreen}
        />
      )}
    />
  );
}
