import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge, type BadgeContent } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { SplitRow } from '@/components/common/SplitRow';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Booking } from '@/domain/bookings';
import { getSpanMinutes, type TimeSpan } from '@/domain/instants';
import type { WorkedTimes } from '@/domain/primitives';
import { areWorkedTimesValid, getNetMinutes } from '@/domain/workedTimes';
import { joinDetails } from '@/locales/formatter';
import { radii, spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

interface NetHoursCardProps {
  booking: Booking;
  times: WorkedTimes;
  badge?: BadgeContent;
}

function getBreakPosition(breakSpan: TimeSpan, workSpan: TimeSpan): ViewStyle {
  const percentPerMinute = 100 / getSpanMinutes(workSpan);
  const offsetMinutes = getSpanMinutes({ start: workSpan.start, end: breakSpan.start });
  return {
    left: `${offsetMinutes * percentPerMinute}%`,
    width: `${getSpanMinutes(breakSpan) * percentPerMinute}%`,
  };
}

export function NetHoursCard({
  booking: { job, timeZone },
  times,
  badge,
}: NetHoursCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const isValid = areWorkedTimesValid(times);

  return (
    <Card style={styles.card}>
      <SplitRow>
        <AppText variant="detail" color="secondary" numberOfLines={1} style={styles.label}>
          {joinDetails([t('time.netHours'), job.title])}
        </AppText>
        {badge && <Badge {...badge} />}
      </SplitRow>
      <AppText variant="duration" color={isValid ? 'text' : 'secondary'} aria-live="polite">
        {isValid
          ? formatter.formatDuration(getNetMinutes(times))
          : t('format.duration', { hours: '–', minutes: '–' })}
      </AppText>
      <View style={[styles.timeline, isValid && styles.workSpan]}>
        {isValid &&
          times.breaks.map((span) => (
            <View key={span.start} style={[styles.breakSpan, getBreakPosition(span, times)]} />
          ))}
      </View>
      <SplitRow>
        <AppText variant="caption" color="secondary">
          {formatter.formatTime(times.start, timeZone)}
        </AppText>
        {isValid && (
          <AppText variant="caption" color="secondary">
            {formatter.formatBreakTotal(times)}
          </AppText>
        )}
        <AppText variant="caption" color="secondary">
          {formatter.formatTime(times.end, timeZone)}
        </AppText>
      </SplitRow>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  card: { gap: 6, padding: spacing.gutter },
  label: { flexGrow: 1, flexBasis: '40%' },
  timeline: {
    height: 12,
    borderRadius: radii.full,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  workSpan: { backgroundColor: tones.blue.accent },
  breakSpan: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 6,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.card,
    backgroundColor: tones.amber.accent,
  },
}));
