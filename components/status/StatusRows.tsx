import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_ICONS } from './statusIcons';
import { Badge } from '@/components/common/Badge';
import { IconLabel } from '@/components/common/IconLabel';
import { CheckCheckIcon, CheckIcon } from '@/components/common/icons';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { getQueuedBadge } from '@/components/outbox/queuedBadge';
import { useFormatter } from '@/contexts/LocaleContext';
import { type Booking, findStatusEvent } from '@/domain/bookings';
import type { ProgressStatus, StatusEvent } from '@/domain/documents';
import type { Overlaid } from '@/domain/overlay';
import { getNextStatus, hasReachedStatus } from '@/domain/statuses';
import { joinDetails } from '@/locales/formatter';

interface StatusEventRowProps {
  event: Overlaid<StatusEvent>;
  timeZone: string;
}

export function StatusEventRow({ event, timeZone }: StatusEventRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const isProblem = event.kind === 'problem';
  return (
    <Row
      leading={
        isProblem ? (
          <IconTile icon={STATUS_ICONS.problem} tone="grey" isRound />
        ) : (
          <IconTile icon={CheckIcon} tone="green" isRound />
        )
      }
      title={isProblem ? t('status.problemReported') : t(`status.kinds.${event.kind}`)}
      subtitle={joinDetails([formatter.formatTime(event.at, timeZone), event.note])}
      trailing={
        event.isQueued ? (
          <Badge {...getQueuedBadge(t)} />
        ) : (
          <IconLabel icon={CheckCheckIcon} label={t('status.sent')} color="secondary" />
        )
      }
    />
  );
}

interface ProgressStatusRowProps {
  booking: Booking;
  status: ProgressStatus;
  onSend: () => void;
}

/** A sent, skipped or still available step. Only a later step can be pressed. */
export function ProgressStatusRow({
  booking,
  status,
  onSend,
}: ProgressStatusRowProps): ReactElement {
  const { t } = useTranslation();
  const event = findStatusEvent(booking, status);
  if (event) return <StatusEventRow event={event} timeZone={booking.timeZone} />;

  const { state } = booking.assignment;
  const isNext = getNextStatus(state) === status;
  const leading = <IconTile icon={STATUS_ICONS[status]} tone={isNext ? 'blue' : 'grey'} isRound />;
  const title = t(`status.kinds.${status}`);
  if (hasReachedStatus(state, status)) {
    const subtitle = state === status ? t('status.sent') : t('status.skipped');
    return <Row leading={leading} title={title} subtitle={subtitle} isDisabled />;
  }
  return (
    <Row leading={leading} title={title} subtitle={t(`status.hints.${status}`)} onPress={onSend} />
  );
}
