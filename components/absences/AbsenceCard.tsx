import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ABSENCE_APPEARANCE } from './absenceAppearance';
import { AppText } from '@/components/common/AppText';
import { Badge, type BadgeContent } from '@/components/common/Badge';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { Touchable } from '@/components/common/Touchable';
import { getQueuedBadge } from '@/components/outbox/queuedBadge';
import { useFormatter } from '@/contexts/LocaleContext';
import { countDays } from '@/domain/calendarDates';
import type { Absence } from '@/domain/documents';
import type { Overlaid } from '@/domain/overlay';
import { joinDetails } from '@/locales/formatter';
import { spacing } from '@/theme/metrics';

interface AbsenceCardProps {
  absence: Overlaid<Absence>;
  today: string;
  onCancel: () => void;
}

function getAbsenceBadge({ state, isQueued }: Overlaid<Absence>, t: TFunction): BadgeContent {
  if (!isQueued) return { ...ABSENCE_APPEARANCE[state], label: t(`absences.states.${state}`) };
  const badge = getQueuedBadge(t);
  return state === 'cancelled' ? { ...badge, label: t('absences.cancellationQueued') } : badge;
}

export function AbsenceCard({ absence, today, onCancel }: AbsenceCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isPending = absence.state === 'pending';

  return (
    <RowGroup>
      <Row
        leading={<IconTile {...ABSENCE_APPEARANCE[absence.type]} />}
        title={t(`absences.types.${absence.type}`)}
        subtitle={joinDetails([
          formatter.formatDateRange(absence, today),
          t('absences.dayCount', { count: countDays(absence) }),
        ])}
        trailing={<Badge {...getAbsenceBadge(absence, t)} />}
      />
      {isPending || absence.note ? (
        <View style={styles.footer}>
          {absence.note ? (
            <AppText variant="detail" color="body" style={styles.note}>
              {absence.note}
            </AppText>
          ) : null}
          {isPending && (
            <Touchable onPress={onCancel} style={styles.cancel}>
              <AppText variant="label" color="error">
                {t('absences.cancelRequest')}
              </AppText>
            </Touchable>
          )}
        </View>
      ) : null}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  note: { paddingVertical: spacing.md },
  cancel: { justifyContent: 'center', marginLeft: 'auto', maxWidth: '100%' },
});
