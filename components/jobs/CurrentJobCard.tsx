import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OpenJobScreen } from './jobScreens';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { NavigationIcon, PencilLineIcon, StarIcon } from '@/components/common/icons';
import { SplitRow } from '@/components/common/SplitRow';
import { Touchable } from '@/components/common/Touchable';
import { WrappingRow } from '@/components/common/WrappingRow';
import { getQueuedBadge } from '@/components/outbox/queuedBadge';
import { RefusalBanners } from '@/components/outbox/RefusalBanners';
import { BreakButton } from '@/components/status/BreakButton';
import { NextStatusButton } from '@/components/status/NextStatusButton';
import { StatusProgress } from '@/components/status/StatusProgress';
import { WorkTimer } from '@/components/status/WorkTimer';
import { useFormatter } from '@/contexts/LocaleContext';
import { type Booking, listUnseenChanges } from '@/domain/bookings';
import { hasReachedStatus } from '@/domain/statuses';
import { joinDetails } from '@/locales/formatter';
import { radii, shadows, spacing } from '@/theme/metrics';
import { getHeadlineVariant } from '@/theme/typography';
import { createStylesHook } from '@/theme/useTheme';

interface CurrentJobCardProps {
  booking: Booking;
  now: Date;
  onOpenScreen: OpenJobScreen;
}

// Bookings are rebuilt whenever any list changes, so props are compared by value.
export const CurrentJobCard = memo(function CurrentJobCard({
  booking,
  now,
  onOpenScreen,
}: CurrentJobCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const { job, assignment, timeZone } = booking;

  return (
    <View style={styles.card}>
      <Touchable onPress={() => onOpenScreen('JobDetail', booking)} style={styles.summary}>
        <SplitRow>
          <AppText variant="label" color="onPrimary">
            {joinDetails([
              formatter.formatRelativeDay(job.start, timeZone, now),
              formatter.formatZonedTimeRange(job, timeZone),
            ])}
          </AppText>
          <View style={styles.badges}>
            {listUnseenChanges(booking).length > 0 && (
              <Badge icon={PencilLineIcon} tone="amber" label={t('jobs.states.changed')} />
            )}
            {assignment.isTeamLead && (
              <Badge icon={StarIcon} tone="blue" isOnBlue label={t('jobs.teamLeader')} />
            )}
          </View>
        </SplitRow>
        <View>
          <AppText
            variant={getHeadlineVariant(job.title, 'jobTitle')}
            numberOfLines={2}
            color="onPrimary"
          >
            {job.title}
          </AppText>
          <AppText variant="detail" color="onPrimary">
            {joinDetails([job.customerName, job.siteCity])}
          </AppText>
        </View>
      </Touchable>
      <WorkTimer booking={booking} now={now} />
      <StatusProgress state={assignment.state} />
      <WrappingRow>
        {!hasReachedStatus(assignment.state, 'arrived') && (
          <Button
            variant="secondaryOnBlue"
            icon={NavigationIcon}
            label={t('route.title')}
            onPress={() => onOpenScreen('Route', booking)}
          />
        )}
        {assignment.state === 'started' && (
          <BreakButton assignmentId={assignment.id} variant="secondaryOnBlue" />
        )}
        <NextStatusButton
          booking={booking}
          variant="primaryOnBlue"
          onOpenTimeEntry={() => onOpenScreen('TimeEntry', booking)}
        />
      </WrappingRow>
      {booking.statusEvents.some((event) => event.isQueued) && (
        <View style={styles.badges}>
          <Badge {...getQueuedBadge(t)} label={t('status.queued')} isOnBlue />
        </View>
      )}
      <RefusalBanners items={booking.refusedItems} />
    </View>
  );
}, isDeepEqual);

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.sheet,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
  summary: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, maxWidth: '100%' },
}));
