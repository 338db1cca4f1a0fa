import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Badge, type BadgeContent } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { IconLabel } from '@/components/common/IconLabel';
import { ClockIcon, MapPinIcon, StarIcon } from '@/components/common/icons';
import { SplitRow } from '@/components/common/SplitRow';
import { Touchable } from '@/components/common/Touchable';
import { RefusalBanners } from '@/components/outbox/RefusalBanners';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Booking } from '@/domain/bookings';
import { spacing } from '@/theme/metrics';

interface JobCardProps {
  booking: Booking;
  badge: BadgeContent;
  onPress: () => void;
  /** Notices and buttons under the summary. */
  children?: ReactNode;
}

export function JobCard({ booking, badge, onPress, children }: JobCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { job, timeZone } = booking;

  return (
    <Card stripeTone={badge.tone} style={styles.card}>
      <Touchable onPress={onPress} hitSlop={spacing.sm} style={styles.summary}>
        <SplitRow>
          <AppText variant="label" color="link">
            {formatter.formatDay(job.start, timeZone)}
          </AppText>
          <Badge {...badge} />
        </SplitRow>
        <View>
          <AppText variant="cardTitle" numberOfLines={2}>
            {job.title}
          </AppText>
          <AppText variant="detail" color="secondary">
            {job.customerName}
          </AppText>
        </View>
        <View style={styles.facts}>
          <IconLabel
            icon={ClockIcon}
            label={formatter.formatZonedTimeRange(booking.timeEntry ?? job, timeZone)}
          />
          <IconLabel icon={MapPinIcon} label={job.siteCity} />
          {booking.assignment.isTeamLead && (
            <IconLabel icon={StarIcon} label={t('jobs.teamLeader')} />
          )}
        </View>
      </Touchable>
      <RefusalBanners items={booking.refusedItems} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.gutter },
  summary: { gap: 6 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
});
