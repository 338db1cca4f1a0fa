import type { TFunction } from 'i18next';
import type { BadgeContent } from '@/components/common/Badge';
import {
  BanIcon,
  CheckIcon,
  ClockAlertIcon,
  ClockIcon,
  MailIcon,
  PencilLineIcon,
  UserXIcon,
  XIcon,
} from '@/components/common/icons';
import { getQueuedBadge } from '@/components/outbox/queuedBadge';
import { STATUS_ICONS } from '@/components/status/statusIcons';
import { getEntryBadge } from '@/components/time/entryBadge';
import {
  areHoursMissing,
  type Booking,
  isActiveBooking,
  isOpenInvitation,
  listUnseenChanges,
} from '@/domain/bookings';
import type { Assignment } from '@/domain/documents';
import { hasJobEnded } from '@/domain/jobs';
import { type Formatter, joinDetails } from '@/locales/formatter';

export function getAssignmentBadge({ answer, state }: Assignment, t: TFunction): BadgeContent {
  if (answer === 'pending')
    return { icon: MailIcon, tone: 'violet', label: t('jobs.states.pending') };
  if (answer === 'declined') return { icon: XIcon, tone: 'grey', label: t('jobs.states.declined') };
  if (answer === 'withdrawn')
    return { icon: BanIcon, tone: 'red', label: t('jobs.states.withdrawn') };
  if (state === 'noShow') return { icon: UserXIcon, tone: 'red', label: t('jobs.states.noShow') };
  if (state === 'invited' || state === 'confirmed')
    return { icon: CheckIcon, tone: 'blue', label: t('jobs.states.confirmed') };
  return { icon: STATUS_ICONS[state], tone: 'green', label: t(`status.kinds.${state}`) };
}

export function getBookingBadge(
  booking: Booking,
  now: Date,
  t: TFunction,
  formatter: Formatter,
): BadgeContent {
  const { job, assignment, timeEntry } = booking;
  if (job.state === 'cancelled')
    return { icon: BanIcon, tone: 'red', label: t('jobs.states.cancelled') };
  if (booking.queuedAnswer) return getQueuedBadge(t);
  if (assignment.answer === 'pending' && hasJobEnded(job, now)) {
    return { icon: ClockIcon, tone: 'grey', label: t('jobs.states.expired') };
  }
  if (timeEntry && isActiveBooking(booking)) {
    const badge = getEntryBadge(timeEntry, t);
    return {
      ...badge,
      label: joinDetails([badge.label, formatter.formatDuration(timeEntry.netMinutes)]),
    };
  }
  if (areHoursMissing(booking, now))
    return { icon: ClockAlertIcon, tone: 'amber', label: t('jobs.states.hoursMissing') };
  return getAssignmentBadge(assignment, t);
}

/** On a card, an unseen change of a job that is still ahead outranks the booking's state. */
export function getCardBadge(
  booking: Booking,
  now: Date,
  t: TFunction,
  formatter: Formatter,
): BadgeContent {
  const isUpcoming =
    isOpenInvitation(booking, now) || (isActiveBooking(booking) && !hasJobEnded(booking.job, now));
  if (isUpcoming && listUnseenChanges(booking).length > 0) {
    return { icon: PencilLineIcon, tone: 'amber', label: t('jobs.states.changed') };
  }
  return getBookingBadge(booking, now, t, formatter);
}
