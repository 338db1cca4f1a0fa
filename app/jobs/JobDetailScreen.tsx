import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BookingLoader } from './BookingLoader';
import { type StackScreenProps, useOpenJobScreen } from '@/app/navigation/routes';
import { ActionTile } from '@/components/common/ActionTile';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import {
  ActivityIcon,
  CalendarCheckIcon,
  CalendarPlusIcon,
  NavigationIcon,
  TimerIcon,
  UsersIcon,
} from '@/components/common/icons';
import { ScrollScreen } from '@/components/common/Screen';
import { SplitRow } from '@/components/common/SplitRow';
import { WrappingRow } from '@/components/common/WrappingRow';
import { AnswerButtons } from '@/components/jobs/AnswerButtons';
import { getBookingBadge } from '@/components/jobs/bookingBadges';
import { BookingNotice } from '@/components/jobs/BookingNotice';
import { ChangeBanner } from '@/components/jobs/ChangeBanner';
import { ConflictBanner } from '@/components/jobs/ConflictBanner';
import { JobFacts } from '@/components/jobs/JobFacts';
import { useAnswerFlow } from '@/components/jobs/useAnswerFlow';
import { RefusalBanners } from '@/components/outbox/RefusalBanners';
import { useFormatter } from '@/contexts/LocaleContext';
import { type Booking, isActiveBooking, isOpenInvitation } from '@/domain/bookings';
import { findInvitationConflicts } from '@/domain/conflicts';
import { hasJobEnded } from '@/domain/jobs';
import { useAbsences } from '@/hooks/useAbsences';
import { useLiveBookings } from '@/hooks/useBookings';
import { useCalendarEntry } from '@/hooks/useCalendar';
import { useNow } from '@/hooks/useNow';
import { useUnseenChanges } from '@/hooks/useUnseenChanges';
import { spacing } from '@/theme/metrics';
import { getHeadlineVariant } from '@/theme/typography';

function JobActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const openJobScreen = useOpenJobScreen();
  return (
    <WrappingRow>
      <ActionTile
        icon={NavigationIcon}
        label={t('route.title')}
        onPress={() => openJobScreen('Route', booking)}
      />
      <ActionTile
        icon={ActivityIcon}
        label={t('status.title')}
        onPress={() => openJobScreen('Status', booking)}
      />
      <ActionTile
        icon={TimerIcon}
        label={t('time.action')}
        onPress={() => openJobScreen('TimeEntry', booking)}
      />
      {booking.assignment.isTeamLead && (
        <ActionTile
          icon={UsersIcon}
          label={t('crew.title')}
          onPress={() => openJobScreen('Crew', booking)}
        />
      )}
    </WrappingRow>
  );
}

function CalendarButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { isInCalendar, isAdding, addToCalendar } = useCalendarEntry(booking);
  return (
    <Button
      variant="secondary"
      icon={isInCalendar ? CalendarCheckIcon : CalendarPlusIcon}
      label={t('calendar.add')}
      isLoading={isAdding}
      onPress={addToCalendar}
    />
  );
}

function TextSection({
  title,
  text,
}: {
  title: string;
  text?: string | null;
}): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="row">
        {title}
      </AppText>
      <AppText color="body" selectable>
        {text}
      </AppText>
    </View>
  );
}

function JobDetail({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { bookings } = useLiveBookings();
  const { absences } = useAbsences();
  const { answerHandlers, answerSheet } = useAnswerFlow();
  const changes = useUnseenChanges(booking, useIsFocused());
  const { job, timeZone } = booking;
  const isInvitation = isOpenInvitation(booking, now);
  const conflicts = isInvitation ? findInvitationConflicts(booking, bookings, absences) : null;

  function renderFooter(): ReactElement | null {
    if (isInvitation)
      return <AnswerButtons booking={booking} conflicts={conflicts} handlers={answerHandlers} />;
    return isActiveBooking(booking) && !hasJobEnded(job, now) ? (
      <CalendarButton booking={booking} />
    ) : null;
  }

  return (
    <ScrollScreen footer={renderFooter()}>
      <View>
        <SplitRow>
          <AppText role="heading" variant={getHeadlineVariant(job.title, 'jobTitle')}>
            {job.title}
          </AppText>
          <Badge {...getBookingBadge(booking, now, t, formatter)} />
        </SplitRow>
        <AppText color="secondary">{job.customerName}</AppText>
      </View>
      <BookingNotice booking={booking} />
      <RefusalBanners items={booking.refusedItems} />
      {changes.length > 0 && (isInvitation || isActiveBooking(booking)) && (
        <ChangeBanner changes={changes} timeZone={timeZone} />
      )}
      {conflicts && <ConflictBanner conflicts={conflicts} />}
      {isActiveBooking(booking) && <JobActions booking={booking} />}
      <JobFacts booking={booking} />
      <TextSection title={t('jobs.fields.description')} text={job.description} />
      <TextSection title={t('jobs.fields.notes')} text={job.notes} />
      {answerSheet}
    </ScrollScreen>
  );
}

export function JobDetailScreen({ route }: StackScreenProps<'JobDetail'>): ReactElement {
  return (
    <BookingLoader reference={route.params}>
      {(booking) => <JobDetail booking={booking} />}
    </BookingLoader>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingTop: spacing.xs },
});
