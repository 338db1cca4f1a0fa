import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { SplitRow } from '@/components/common/SplitRow';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Booking } from '@/domain/bookings';
import type { SignatureRow } from '@/domain/crews';
import { getNetMinutes, sumNetMinutes } from '@/domain/workedTimes';
import { joinDetails } from '@/locales/formatter';
import { spacing } from '@/theme/metrics';

/** The rows scroll within this share of the window, so that the pad stays in reach below them. */
const MAX_ROWS_HEIGHT_RATIO = 0.3;

interface SignatureSummaryProps {
  booking: Booking;
  rows: SignatureRow[];
}

export function SignatureSummary({
  booking: { job, timeZone },
  rows,
}: SignatureSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const maxHeight = useWindowDimensions().height * MAX_ROWS_HEIGHT_RATIO;
  const jobDay = formatter.formatDay(job.start, timeZone);

  function renderRow({ workerName, entry }: SignatureRow, index: number): ReactElement {
    const entryDay = formatter.formatDay(entry.start, timeZone);
    return (
      <View key={entry.assignmentId}>
        {index > 0 && <Divider />}
        <View accessible style={styles.row}>
          <View style={styles.member}>
            <AppText variant="label">{workerName}</AppText>
            <AppText variant="caption" color="secondary">
              {joinDetails([
                entryDay !== jobDay && entryDay,
                formatter.formatWorkedTimes(entry, timeZone),
              ])}
            </AppText>
          </View>
          <AppText variant="label">{formatter.formatDuration(getNetMinutes(entry))}</AppText>
        </View>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <ScrollView
        nestedScrollEnabled
        persistentScrollbar
        alwaysBounceVertical={false}
        tabIndex={0}
        style={{ maxHeight }}
        contentContainerStyle={styles.rows}
      >
        {rows.map(renderRow)}
      </ScrollView>
      <Divider />
      <View accessible style={styles.total}>
        <SplitRow>
          <View style={styles.totalLabel}>
            <AppText variant="row">{t('signature.total', { day: jobDay })}</AppText>
            <AppText variant="caption" color="secondary">
              {t('signature.memberCount', { count: rows.length })}
            </AppText>
          </View>
          <AppText variant="cardTitle">
            {formatter.formatDuration(sumNetMinutes(rows.map((row) => row.entry)))}
          </AppText>
        </SplitRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  rows: { paddingHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  member: { flexGrow: 1, flexBasis: '60%' },
  total: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  totalLabel: { flexShrink: 1 },
});
