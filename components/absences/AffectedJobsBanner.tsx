import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { TriangleAlertIcon } from '@/components/common/icons';
import { useFormatter } from '@/contexts/LocaleContext';
import type { DateRange } from '@/domain/calendarDates';
import { findBookingsInRange } from '@/domain/conflicts';
import { useLiveBookings } from '@/hooks/useBookings';

/** Lists the accepted jobs that an absence would cover. */
export function AffectedJobsBanner({ from, to }: DateRange): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { bookings } = useLiveBookings();
  const affectedBookings = useMemo(
    () => findBookingsInRange({ from, to }, bookings),
    [from, to, bookings],
  );
  if (affectedBookings.length === 0) return null;

  return (
    <Banner
      tone="amber"
      icon={TriangleAlertIcon}
      title={t('absences.affectedJobs', { count: affectedBookings.length })}
      isAlert
    >
      {affectedBookings.map((booking) => (
        <AppText key={booking.job.id} variant="detail" tone="amber">
          {formatter.formatJobAndDay(booking)}
        </AppText>
      ))}
      <AppText variant="detail" tone="amber">
        {t('absences.stayBooked')}
      </AppText>
    </Banner>
  );
}
