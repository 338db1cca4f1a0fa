import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BreakButton } from './BreakButton';
import { AppText } from '@/components/common/AppText';
import { Badge, type BadgeContent } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ClockIcon, CoffeeIcon, FlagIcon, PlayIcon } from '@/components/common/icons';
import { useFormatter } from '@/contexts/LocaleContext';
import { type Booking, findStatusEvent } from '@/domain/bookings';
import { getRunningBreakStart } from '@/domain/drafts';
import { getWorkedMinutes } from '@/domain/timePrefill';
import { useDraft } from '@/hooks/useDraft';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/locales/formatter';
import { spacing } from '@/theme/metrics';

export function StatusSummary({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const { job, assignment, timeZone } = booking;
  const draft = useDraft(assignment.id);
  const workedMinutes = getWorkedMinutes(booking, draft, now);

  function formatTime(instant: string): { time: string } {
    return { time: formatter.formatTime(instant, timeZone) };
  }

  function getBadge(): BadgeContent {
    const finishedAt = findStatusEvent(booking, 'finished')?.at;
    if (finishedAt)
      return {
        icon: FlagIcon,
        tone: 'green',
        label: t('status.finishedAt', formatTime(finishedAt)),
      };
    const breakStart = getRunningBreakStart(draft);
    if (breakStart)
      return {
        icon: CoffeeIcon,
        tone: 'amber',
        label: t('status.onBreakSince', formatTime(breakStart)),
      };
    const startedAt = findStatusEvent(booking, 'started')?.at;
    if (startedAt)
      return {
        icon: PlayIcon,
        tone: 'green',
        label: t('status.workingSince', formatTime(startedAt)),
      };
    const day = formatter.formatRelativeDay(job.start, timeZone, now);
    return { icon: ClockIcon, tone: 'blue', label: joinDetails([t('status.plannedStart'), day]) };
  }

  return (
    <Card>
      <View style={styles.summary}>
        <Badge {...getBadge()} />
        <AppText variant="duration" isCentered>
          {workedMinutes === null
            ? formatter.formatTime(job.start, timeZone)
            : formatter.formatDuration(workedMinutes)}
        </AppText>
        <AppText variant="detail" color="secondary" isCentered>
          {joinDetails([
            job.title,
            t('status.until', formatTime(job.end)),
            formatter.formatZoneLabel(job.start, timeZone),
          ])}
        </AppText>
      </View>
      {assignment.state === 'started' && (
        <BreakButton assignmentId={assignment.id} variant="secondary" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
});
