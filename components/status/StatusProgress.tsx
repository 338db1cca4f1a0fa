import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ProgressSegments } from '@/components/common/ProgressSegments';
import { type Assignment, PROGRESS_STATUSES } from '@/domain/documents';
import { hasReachedStatus } from '@/domain/statuses';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

/** Below this window width, divided by the font scale, four labels do not fit side by side. */
const MIN_WIDTH_FOR_STEP_LABELS = 350;

/** The four status steps on the blue current-job card. */
export function StatusProgress({ state }: { state: Assignment['state'] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const reachedStatuses = PROGRESS_STATUSES.filter((status) => hasReachedStatus(state, status));
  const lastStatus = reachedStatuses.at(-1);
  const summary = lastStatus
    ? t('status.current', { status: t(`status.kinds.${lastStatus}`) })
    : t('status.none');

  return (
    <View accessible role="img" aria-label={summary} style={styles.progress}>
      <ProgressSegments
        completedCount={reachedStatuses.length}
        totalCount={PROGRESS_STATUSES.length}
        completedColor={colors.onPrimary}
        remainingColor={colors.primaryDark}
      />
      {width / fontScale < MIN_WIDTH_FOR_STEP_LABELS ? (
        <AppText variant="caption" color="onPrimary">
          {summary}
        </AppText>
      ) : (
        <View style={styles.labels}>
          {PROGRESS_STATUSES.map((status) => (
            <AppText
              key={status}
              variant={status === lastStatus ? 'badge' : 'caption'}
              color="onPrimary"
              style={styles.label}
            >
              {t(`status.kinds.${status}`)}
            </AppText>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  labels: { flexDirection: 'row', gap: spacing.xs },
  label: { flex: 1 },
});
