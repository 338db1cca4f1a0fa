import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { LockIcon, PencilLineIcon } from '@/components/common/icons';
import { useFormatter } from '@/contexts/LocaleContext';
import type { TimeEntry } from '@/domain/documents';
import type { WorkedTimes } from '@/domain/primitives';
import type { TimeEntryRefusal } from '@/domain/timeEntries';

interface CorrectionBannerProps {
  entry: TimeEntry;
  timeZone: string;
}

/** Shows which team leader wrote the entry, with the earlier and the current values. */
export function CorrectionBanner({ entry, timeZone }: CorrectionBannerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const name = entry.editedByName;
  if (!entry.previousTimes)
    return <Banner tone="blue" icon={PencilLineIcon} title={t('time.enteredBy', { name })} />;

  return (
    <Banner tone="blue" icon={PencilLineIcon} title={t('time.correctedBy', { name })}>
      <AppText variant="detail" tone="blue">
        {t('time.timesBefore', {
          times: formatter.formatWorkedTimesWithNet(entry.previousTimes, timeZone),
        })}
      </AppText>
      <AppText variant="detail" tone="blue">
        {t('time.timesNow', { times: formatter.formatWorkedTimesWithNet(entry, timeZone) })}
      </AppText>
    </Banner>
  );
}

interface ReadOnlyBannerProps {
  refusal: TimeEntryRefusal;
  entry: TimeEntry | undefined;
  /** A draft that can no longer be submitted, shown so that the worker can quote it to dispatch. */
  draftTimes: WorkedTimes | undefined;
  timeZone: string;
}

export function ReadOnlyBanner({
  refusal,
  entry,
  draftTimes,
  timeZone,
}: ReadOnlyBannerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reason = refusal === 'entryLocked' && entry?.signatureId ? 'entrySigned' : refusal;
  return (
    <Banner tone="grey" icon={LockIcon} message={t(`time.readOnly.${reason}`)}>
      {draftTimes && (
        <AppText variant="label" tone="grey">
          {t('time.unsentDraft', { times: formatter.formatWorkedTimes(draftTimes, timeZone) })}
        </AppText>
      )}
    </Banner>
  );
}
