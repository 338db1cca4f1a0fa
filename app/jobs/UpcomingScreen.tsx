import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenJobScreen } from '@/app/navigation/routes';
import { TabScreen } from '@/app/navigation/TabScreen';
import { EmptyState } from '@/components/common/EmptyState';
import { CalendarDaysIcon } from '@/components/common/icons';
import { BookingList } from '@/components/jobs/BookingList';
import { CurrentJobCard } from '@/components/jobs/CurrentJobCard';
import { NotificationsBanner } from '@/components/jobs/NotificationsBanner';
import { useAccount } from '@/contexts/SessionContext';
import { filterByTab, findCurrentBooking, groupByWeek } from '@/domain/jobTabs';
import { useLiveBookings } from '@/hooks/useBookings';
import { useNow } from '@/hooks/useNow';
import { usePushPermission } from '@/hooks/usePushPermission';

export function UpcomingScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const openJobScreen = useOpenJobScreen();
  const { company } = useAccount();
  const { bookings, loadState } = useLiveBookings();
  const areNotificationsDenied = usePushPermission() === 'denied';

  const currentBooking = findCurrentBooking(bookings, now);
  const otherBookings = filterByTab(bookings, 'upcoming', now).filter(
    (booking) => booking !== currentBooking,
  );
  const items = groupByWeek(otherBookings, now, company.timeZone).flatMap((group) => [
    t(`jobs.weeks.${group.week}`),
    ...group.bookings,
  ]);
  const header = (
    <>
      {currentBooking && (
        <CurrentJobCard booking={currentBooking} now={now} onOpenScreen={openJobScreen} />
      )}
      {areNotificationsDenied && <NotificationsBanner />}
    </>
  );

  return (
    <TabScreen title={t('tabs.upcoming')} loadState={loadState}>
      <BookingList
        items={items}
        now={now}
        loadState={loadState}
        onOpenScreen={openJobScreen}
        header={(currentBooking !== undefined || areNotificationsDenied) && header}
        emptyState={
          !currentBooking && (
            <EmptyState
              icon={CalendarDaysIcon}
              title={t('jobs.noUpcoming')}
              message={t('jobs.noUpcomingMessage')}
            />
          )
        }
      />
    </TabScreen>
  );
}
