import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useFormatter } from '@/contexts/LocaleContext';
import { parseCalendarDate } from '@/domain/calendarDates';
import type { WeekTotal } from '@/domain/monthSummaries';
import { spacing } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

const MAX_BAR_HEIGHT = 56;
/** Six columns leave no room for larger labels. Screen readers get each column as a sentence. */
const MAX_LABEL_SCALE = 1.2;

function formatDayRange({ from, to }: WeekTotal): string {
  const firstDay = parseCalendarDate(from).day;
  return from === to ? String(firstDay) : `${firstDay}–${parseCalendarDate(to).day}`;
}

export function WeekChart({ weeks }: { weeks: WeekTotal[] }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const maxMinutes = Math.max(1, ...weeks.map((week) => week.netMinutes));

  return (
    <View style={styles.chart}>
      {weeks.map((week) => (
        <View
          key={week.from}
          accessible
          role="img"
          aria-label={`${formatter.formatDateRange(week, week.from)}: ${formatter.formatDuration(week.netMinutes)}`}
          style={styles.column}
        >
          {week.netMinutes > 0 && (
            <AppText variant="badge" isCentered maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {formatter.formatCompactDuration(week.netMinutes)}
            </AppText>
          )}
          <View
            style={[
              styles.bar,
              week.netMinutes === 0 && styles.emptyBar,
              { height: (week.netMinutes / maxMinutes) * MAX_BAR_HEIGHT },
            ]}
          />
          <AppText
            variant="caption"
            color="secondary"
            isCentered
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {formatDayRange(week)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, tones }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  bar: {
    minHeight: 4,
    marginHorizontal: spacing.xxs,
    borderRadius: 6,
    backgroundColor: tones.blue.accent,
  },
  emptyBar: { backgroundColor: colors.border },
}));
