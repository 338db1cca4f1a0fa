import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Booking } from '@/domain/bookings';
import { getRunningBreakStart } from '@/domain/drafts';
import { getSpanMinutes } from '@/domain/instants';
import { hasReachedStatus } from '@/domain/statuses';
import { getWorkedMinutes } from '@/domain/timePrefill';
import { useDraft } from '@/hooks/useDraft';
import { spacing } from '@/theme/metrics';

interface WorkTimerProps {
  booking: Booking;
  now: Date;
}

/** The large figure of the current-job card: a running break, the time worked, or the countdown. */
export function WorkTimer({ booking, now }: WorkTimerProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { job, assignment } = booking;
  const draft = useDraft(assignment.id);

  function getTimerDisplay(): { value: string; caption: string } | null {
    const breakStart = getRunningBreakStart(draft);
    if (breakStart && assignment.state === 'started') {
      const breakMinutes = Math.max(
        0,
        getSpanMinutes({ start: breakStart, end: now.toISOString() }),
      );
      return { value: formatter.formatShortDuration(breakMinutes), caption: t('status.onBreak') };
    }
    const workedMinutes = getWorkedMinutes(booking, draft, now);
    if (workedMinutes !== null)
      return { value: formatter.formatDuration(workedMinutes), caption: t('status.worked') };
    if (hasReachedStatus(assignment.state, 'started')) return null;

    const minutesToStart = getSpanMinutes({ start: now.toISOString(), end: job.start });
    return {
      value: formatter.formatShortDuration(Math.abs(minutesToStart)),
      caption: minutesToStart >= 0 ? t('status.untilStart') : t('status.sinceStart'),
    };
  }

  const display = getTimerDisplay();
  if (!display) return null;
  return (
    <View accessible style={styles.timer}>
      <AppText variant="duration" color="onPrimary">
        {display.value}
      </AppText>
      <AppText variant="detail" color="onPrimary">
        {display.caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
