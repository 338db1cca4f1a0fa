import type { TFunction } from 'i18next';
import { getBookingBadge } from '@/components/jobs/bookingBadges';
import { getEntryBadge } from '@/components/time/entryBadge';
import { type Booking, isActiveBooking } from '@/domain/bookings';
import type { MonthSummary } from '@/domain/monthSummaries';
import { type Formatter, joinDetails } from '@/locales/formatter';
import type { Account } from '@/services/session/accountStorage';

interface MonthReportInput {
  account: Account;
  month: string;
  /** The month's bookings, oldest first. */
  bookings: Booking[];
  summary: MonthSummary;
  now: Date;
}

/** The month's hours as plain text for the share sheet. */
export function buildMonthReport(
  { account, month, bookings, summary, now }: MonthReportInput,
  t: TFunction,
  formatter: Formatter,
): string {
  const heading = [
    t('past.reportTitle', { month: formatter.formatDate(month, 'monthYear') }),
    joinDetails([account.worker.name, account.company.name]),
  ];
  const jobs = bookings.map((booking) => {
    const { job, timeEntry, timeZone } = booking;
    const badge =
      timeEntry && isActiveBooking(booking)
        ? getEntryBadge(timeEntry, t)
        : getBookingBadge(booking, now, t, formatter);
    return [
      joinDetails([formatter.formatDay(job.start, timeZone), job.title, job.customerName]),
      joinDetails([
        timeEntry && formatter.formatWorkedTimesWithNet(timeEntry, timeZone),
        badge.label,
      ]),
    ];
  });
  const totals: string[] = [
    t('past.reportTotal', { duration: formatter.formatDuration(summary.netMinutes) }),
  ];
  if (summary.undecidedMinutes > 0) {
    totals.push(
      t('past.undecided', { duration: formatter.formatDuration(summary.undecidedMinutes) }),
    );
  }
  return [heading, ...jobs, totals].map((lines) => lines.join('\n')).join('\n\n');
}
