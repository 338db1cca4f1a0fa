import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { BanIcon, InfoIcon } from '@/components/common/icons';
import { type Booking, isOpenInvitation } from '@/domain/bookings';
import { useNow } from '@/hooks/useNow';

type Notice = 'cancelled' | 'withdrawn' | 'noShow' | 'declined' | 'expired';

function getNotice(booking: Booking, now: Date): Notice | null {
  const { answer, state } = booking.assignment;
  if (booking.job.state === 'cancelled') return 'cancelled';
  if (answer === 'withdrawn' || answer === 'declined') return answer;
  if (state === 'noShow') return 'noShow';
  return answer === 'pending' && !isOpenInvitation(booking, now) ? 'expired' : null;
}

/** Explains why a job offers no actions. */
export function BookingNotice({ booking }: { booking: Booking }): ReactElement | null {
  const { t } = useTranslation();
  const notice = getNotice(booking, useNow());
  if (!notice) return null;

  const isNeutral = notice === 'declined' || notice === 'expired';
  return (
    <Banner
      tone={isNeutral ? 'grey' : 'red'}
      icon={isNeutral ? InfoIcon : BanIcon}
      title={t(`jobs.notices.${notice}.title`)}
      message={t(`jobs.notices.${notice}.message`)}
      isAlert
    />
  );
}
