import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { CopyCheckIcon } from '@/components/common/icons';
import { ProgressSegments } from '@/components/common/ProgressSegments';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Booking } from '@/domain/bookings';
import { type Crew, listUnlockedMembers } from '@/domain/crews';
import { useTheme } from '@/theme/useTheme';

interface CrewSummaryCardProps {
  booking: Booking;
  crew: Crew;
  onOpenCrewTimes: () => void;
}

export function CrewSummaryCard({
  booking,
  crew,
  onOpenCrewTimes,
}: CrewSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const formatter = useFormatter();
  const totalCount = crew.confirmedMembers.length;
  const entryCount = totalCount - crew.membersWithoutEntry.length;

  return (
    <Card>
      <View accessible>
        <AppText variant="cardTitle">
          {t('crew.entryProgress', { entryCount, count: totalCount })}
        </AppText>
        <AppText variant="detail" color="secondary">
          {formatter.formatJobAndDay(booking)}
        </AppText>
      </View>
      <ProgressSegments
        completedCount={entryCount}
        totalCount={totalCount}
        completedColor={tones.green.accent}
        remainingColor={colors.border}
      />
      {listUnlockedMembers(crew).length > 1 && (
        <Button
          variant="secondary"
          icon={CopyCheckIcon}
          label={t('crew.sameTimes')}
          onPress={onOpenCrewTimes}
        />
      )}
    </Card>
  );
}
