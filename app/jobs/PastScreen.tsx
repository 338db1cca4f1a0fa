import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenJobScreen } from '@/app/navigation/routes';
import { TabScreen } from '@/app/navigation/TabScreen';
import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { ClockAlertIcon, HistoryIcon, ShareIcon } from '@/components/common/icons';
import { BookingList } from '@/components/jobs/BookingList';
import { buildMonthReport } from '@/components/past/buildMonthReport';
import { MonthCard } from '@/components/past/MonthCard';
import { useFormatter } from '@/contexts/LocaleContext';
import { useAccount } from '@/contexts/SessionContext';
import { areHoursMissing } from '@/domain/bookings';
import { getMonth } from '@/domain/calendarDates';
import { filterByTab } from '@/domain/jobTabs';
import { filterByMonth, getBookingMonth, summarizeMonth } from '@/domain/monthSummaries';
import { useBookingsWithMonth } from '@/hooks/useBookings';
import { useLinks } from '@/hooks/useLinks';
import { useNow } from '@/hooks/useNow';
import { useToday } from '@/hooks/useToday';

export function PastScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const account = useAccount();
  const openJobScreen = useOpenJobScreen();
  const { shareText } = useLinks();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(currentMonth);
  const { bookings: loadedBookings, loadState } = useBookingsWithMonth(month);

  const pastBookings = filterByTab(loadedBookings, 'past', now);
  const bookings = filterByMonth(pastBookings, month);
  const summary = summarizeMonth(month, bookings);
  const earlierIncompleteMonth = pastBookings
    .filter((booking) => areHoursMissing(booking, now))
    .map(getBookingMonth)
    .find((bookingMonth) => bookingMonth < month);

  function shareMonth(): void {
    shareText(buildMonthReport({ account, month, bookings, summary, now }, t, formatter));
  }

  const canShare = loadState.syncedAt !== null && bookings.length > 0;
  const header = (
    <>
      <MonthCard
        month={month}
        latestMonth={currentMonth}
        summary={summary}
        loadState={loadState}
        onSelectMonth={setMonth}
      />
      {earlierIncompleteMonth !== undefined && (
        <Banner
          tone="amber"
          icon={ClockAlertIcon}
          title={t('past.missingInMonth', {
            month: formatter.formatDate(earlierIncompleteMonth, 'monthYear'),
          })}
          onPress={() => setMonth(earlierIncompleteMonth)}
        />
      )}
    </>
  );

  return (
    <TabScreen
      title={t('tabs.past')}
      loadState={loadState}
      action={
        canShare && (
          <IconButton icon={ShareIcon} tone="blue" label={t('past.share')} onPress={shareMonth} />
        )
      }
    >
      <BookingList
        items={[...bookings].reverse()}
        now={now}
        loadState={loadState}
        onOpenScreen={openJobScreen}
        header={header}
        emptyState={
          <EmptyState
            icon={HistoryIcon}
            title={t('past.emptyTitle')}
            message={t('past.emptyMessage')}
          />
        }
      />
    </TabScreen>
  );
}
