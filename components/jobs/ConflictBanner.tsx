import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { TriangleAlertIcon } from '@/components/common/icons';
import { useFormatter } from '@/contexts/LocaleContext';
import type { InvitationConflicts } from '@/domain/conflicts';
import { useToday } from '@/hooks/useToday';

export function ConflictBanner({
  conflicts: { bookings, absence },
}: {
  conflicts: InvitationConflicts;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();

  const lines: string[] = bookings.map(({ job, timeZone }) =>
    t('answers.overlapsJob', {
      job: job.title,
      times: formatter.formatZonedTimeRange(job, timeZone),
    }),
  );
  if (absence) {
    const type = t(`absences.types.${absence.type}`);
    lines.push(
      t('absences.overlapError', { type, dates: formatter.formatDateRange(absence, today) }),
    );
  }
  return <Banner tone="amber" icon={TriangleAlertIcon} message={lines.join('\n')} />;
}
