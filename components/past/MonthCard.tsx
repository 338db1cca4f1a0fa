import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WeekChart } from './WeekChart';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { IconLabel } from '@/components/common/IconLabel';
import { ChevronLeftIcon, ChevronRightIcon, HourglassIcon } from '@/components/common/icons';
import { useFormatter } from '@/contexts/LocaleContext';
import { shiftMonth } from '@/domain/calendarDates';
import type { MonthSummary } from '@/domain/monthSummaries';
import type { LoadState } from '@/hooks/useLoadState';
import { joinDetails } from '@/locales/formatter';
import { spacing } from '@/theme/metrics';

function MonthTotals({ summary }: { summary: MonthSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { jobCount, netMinutes, signedMinutes, undecidedMinutes, weeks } = summary;
  return (
    <>
      <View accessible>
        <AppText variant="duration">{formatter.formatDuration(netMinutes)}</AppText>
        <AppText variant="detail" color="secondary">
          {joinDetails([
            t('past.jobCount', { count: jobCount }),
            signedMinutes > 0 &&
              t('past.signedOff', { duration: formatter.formatShortDuration(signedMinutes) }),
          ])}
        </AppText>
      </View>
      {netMinutes > 0 && <WeekChart weeks={weeks} />}
      {undecidedMinutes > 0 && (
        <IconLabel
          icon={HourglassIcon}
          label={t('past.undecided', { duration: formatter.formatDuration(undecidedMinutes) })}
        />
      )}
    </>
  );
}

interface MonthCardProps {
  month: string;
  latestMonth: string;
  summary: MonthSummary;
  loadState: LoadState;
  onSelectMonth: (month: string) => void;
}

/** Shows no total until the whole month is loaded, because a partial one would be too low. */
export function MonthCard({
  month,
  latestMonth,
  summary,
  loadState,
  onSelectMonth,
}: MonthCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <View style={styles.switcher}>
        <IconButton
          icon={ChevronLeftIcon}
          label={t('past.previousMonth')}
          onPress={() => onSelectMonth(shiftMonth(month, -1))}
        />
        <AppText role="heading" variant="row" aria-live="polite" isCentered>
          {formatter.formatDate(month, 'monthYear')}
        </AppText>
        <IconButton
          icon={ChevronRightIcon}
          label={t('past.nextMonth')}
          isDisabled={month >= latestMonth}
          onPress={() => onSelectMonth(shiftMonth(month, 1))}
        />
      </View>
      {loadState.syncedAt ? (
        <MonthTotals summary={summary} />
      ) : (
        <View accessible>
          <AppText variant="duration" color="secondary">
            {t('format.duration', { hours: '–', minutes: '–' })}
          </AppText>
          <AppText variant="detail" color="secondary">
            {loadState.status === 'connecting' ? t('common.loading') : t('past.incomplete')}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -spacing.md,
  },
});
