import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenJobScreen, useStackNavigation } from '@/app/navigation/routes';
import { TabScreen } from '@/app/navigation/TabScreen';
import { CardList } from '@/components/common/CardList';
import { EmptyState } from '@/components/common/EmptyState';
import { InboxIcon } from '@/components/common/icons';
import { getCardBadge } from '@/components/jobs/bookingBadges';
import { InvitationCard } from '@/components/jobs/InvitationCard';
import { NotificationsBanner } from '@/components/jobs/NotificationsBanner';
import { useAnswerFlow } from '@/components/jobs/useAnswerFlow';
import { useFormatter } from '@/contexts/LocaleContext';
import { isOpenInvitation } from '@/domain/bookings';
import { findInvitationConflicts } from '@/domain/conflicts';
import { filterByTab, findCurrentBooking } from '@/domain/jobTabs';
import { useAbsences } from '@/hooks/useAbsences';
import { useLiveBookings } from '@/hooks/useBookings';
import { useNow } from '@/hooks/useNow';
import { usePushPermission } from '@/hooks/usePushPermission';

/** After a sign-in no jobs are stored yet, so the opening tab is decided when they first load. */
function useOpenCurrentJobOnFirstLoad(isLoaded: boolean, hasCurrentJob: boolean): void {
  const navigation = useStackNavigation();
  const isDecidedRef = useRef(isLoaded);

  useEffect(() => {
    if (!isLoaded || isDecidedRef.current) return;
    isDecidedRef.current = true;
    if (hasCurrentJob && navigation.isFocused())
      navigation.navigate('Tabs', { screen: 'Upcoming' });
  }, [isLoaded, hasCurrentJob, navigation]);
}

export function InvitationsScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const openJobScreen = useOpenJobScreen();
  const { bookings, loadState } = useLiveBookings();
  const { absences } = useAbsences();
  const { answerHandlers, answerSheet } = useAnswerFlow();
  const pushPermission = usePushPermission();
  useOpenCurrentJobOnFirstLoad(
    loadState.syncedAt !== null,
    findCurrentBooking(bookings, now) !== undefined,
  );

  return (
    <TabScreen title={t('tabs.invitations')} loadState={loadState}>
      <CardList
        items={filterByTab(bookings, 'invitations', now)}
        getKey={(booking) => booking.job.id}
        renderCard={(booking) => (
          <InvitationCard
            booking={booking}
            badge={getCardBadge(booking, now, t, formatter)}
            isOpen={isOpenInvitation(booking, now)}
            conflicts={findInvitationConflicts(booking, bookings, absences)}
            answerHandlers={answerHandlers}
            onOpenScreen={openJobScreen}
          />
        )}
        loadState={loadState}
        header={pushPermission === 'denied' && <NotificationsBanner />}
        emptyState={
          <EmptyState
            icon={InboxIcon}
            title={t('jobs.noInvitations')}
            message={t('jobs.noInvitationsMessage')}
          />
        }
      />
      {answerSheet}
    </TabScreen>
  );
}
