import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import { ABSENCE_APPEARANCE } from '@/components/absences/absenceAppearance';
import { CheckIcon, SignatureIcon, TimerIcon, UserXIcon, XIcon } from '@/components/common/icons';
import { STATUS_ICONS } from '@/components/status/statusIcons';
import { getDateInZone } from '@/domain/calendarDates';
import type { JobSummary, OutboxItem, RefusedItem } from '@/domain/outboxItems';
import { type Formatter, joinDetails } from '@/locales/formatter';

interface ItemDescription {
  icon: LucideIcon;
  title: string;
  /** Includes what the user typed, so that a refused item loses nothing. */
  details: string;
}

export function describeItem(
  item: OutboxItem,
  t: TFunction,
  formatter: Formatter,
): ItemDescription {
  const creationDate = getDateInZone(item.createdAt, 'utc');

  function describeJob(job: JobSummary, ...extras: (string | null | undefined)[]): string {
    return joinDetails([job.title, formatter.formatDay(job.start, job.timeZone), ...extras]);
  }

  switch (item.type) {
    case 'answer':
      return {
        icon: item.payload.answer === 'accepted' ? CheckIcon : XIcon,
        title: t(`outbox.items.${item.payload.answer}`),
        details: describeJob(item.job, item.payload.declineReason),
      };
    case 'status':
      return {
        icon: STATUS_ICONS[item.payload.kind],
        title: t(`status.kinds.${item.payload.kind}`),
        details: describeJob(
          item.job,
          formatter.formatTime(item.payload.at, item.job.timeZone),
          item.payload.note,
        ),
      };
    case 'timeEntry':
      return {
        icon: TimerIcon,
        title: item.memberName
          ? t('outbox.items.memberHours', { name: item.memberName })
          : t('outbox.items.ownHours'),
        details: describeJob(
          item.job,
          formatter.formatWorkedTimes(item.payload, item.job.timeZone),
        ),
      };
    case 'noShow':
      return {
        icon: UserXIcon,
        title: t('outbox.items.noShow', { name: item.memberName }),
        details: describeJob(item.job, item.payload.comment),
      };
    case 'signature':
      return {
        icon: SignatureIcon,
        title: t('signature.title'),
        details: describeJob(item.job, item.payload.signerName),
      };
    case 'absence':
      return {
        icon: ABSENCE_APPEARANCE[item.payload.type].icon,
        title: t(`outbox.items.${item.payload.type}`),
        details: joinDetails([
          formatter.formatDateRange(item.payload, creationDate),
          item.payload.note,
        ]),
      };
    case 'absenceCancellation':
      return {
        icon: XIcon,
        title: t('outbox.items.absenceCancellation'),
        details: joinDetails([
          t(`absences.types.${item.absence.type}`),
          formatter.formatDateRange(item.absence, creationDate),
        ]),
      };
  }
}

export function describeRefusal(
  item: RefusedItem,
  t: TFunction,
  formatter: Formatter,
): { title: string; message: string } {
  const { reason, conflictingAbsence } = item.refusal;
  if (reason === 'rulesDenied') {
    const denial = item.type === 'status' ? 'statusDenied' : 'cancellationDenied';
    return { title: t(`refusals.${denial}.title`), message: t(`refusals.${denial}.message`) };
  }
  const title = t(`refusals.${reason}.title`);
  if (!conflictingAbsence) return { title, message: t(`refusals.${reason}.message`) };

  const type = t(`absences.types.${conflictingAbsence.type}`);
  const dates = formatter.formatDateRange(conflictingAbsence, getDateInZone(item.createdAt, 'utc'));
  return { title, message: t('absences.overlapError', { type, dates }) };
}
