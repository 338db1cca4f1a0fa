import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '@/app/navigation/routes';
import { TabScreen } from '@/app/navigation/TabScreen';
import { AbsenceCard } from '@/components/absences/AbsenceCard';
import { Button } from '@/components/common/Button';
import { CardList } from '@/components/common/CardList';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { PlusIcon, TreePalmIcon } from '@/components/common/icons';
import { RefusalBanners } from '@/components/outbox/RefusalBanners';
import { useFormatter } from '@/contexts/LocaleContext';
import type { Absence } from '@/domain/documents';
import { compareIsoStrings } from '@/domain/instants';
import { useAbsenceActions, useAbsences } from '@/hooks/useAbsences';
import { useRefusedItems } from '@/hooks/useOutbox';
import { useToday } from '@/hooks/useToday';

export function AbsencesScreen(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const today = useToday();
  const { absences, loadState } = useAbsences();
  const { cancelAbsence } = useAbsenceActions();
  const [absenceToCancel, setAbsenceToCancel] = useState<Absence | null>(null);
  const refusedItems = useRefusedItems().filter(
    ({ type }) => type === 'absence' || type === 'absenceCancellation',
  );

  const sortedAbsences = [...absences].sort((first, second) =>
    compareIsoStrings(first.from, second.from),
  );
  const upcomingAbsences = sortedAbsences.filter((absence) => absence.to >= today);
  const earlierAbsences = sortedAbsences.filter((absence) => absence.to < today).reverse();
  const earlierItems =
    earlierAbsences.length > 0 ? [t('absences.earlier'), ...earlierAbsences] : [];

  return (
    <TabScreen
      title={t('tabs.absences')}
      loadState={loadState}
      action={
        <Button
          icon={PlusIcon}
          label={t('absences.add')}
          onPress={() => navigation.navigate('AbsenceForm')}
        />
      }
    >
      <CardList
        items={[...upcomingAbsences, ...earlierItems]}
        getKey={(absence) => absence.id}
        renderCard={(absence) => (
          <AbsenceCard
            absence={absence}
            today={today}
            onCancel={() => setAbsenceToCancel(absence)}
          />
        )}
        loadState={loadState}
        header={refusedItems.length > 0 && <RefusalBanners items={refusedItems} />}
        emptyState={
          <EmptyState
            icon={TreePalmIcon}
            title={t('absences.emptyTitle')}
            message={t('absences.emptyMessage')}
          />
        }
      />
      {absenceToCancel && (
        <ConfirmSheet
          title={t('absences.cancelTitle')}
          message={t('absences.cancelMessage', {
            dates: formatter.formatDateRange(absenceToCancel, today),
          })}
          cancelLabel={t('absences.keepRequest')}
          confirmLabel={t('absences.confirmCancellation')}
          isDestructive
          onConfirm={() => void cancelAbsence(absenceToCancel)}
          onClose={() => setAbsenceToCancel(null)}
        />
      )}
    </TabScreen>
  );
}
