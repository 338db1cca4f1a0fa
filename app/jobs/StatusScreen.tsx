import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BookingLoader } from './BookingLoader';
import { type StackScreenProps, useOpenJobScreen } from '@/app/navigation/routes';
import { IconTile } from '@/components/common/IconTile';
import { NoteSheet } from '@/components/common/NoteSheet';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { ScrollScreen } from '@/components/common/Screen';
import { BookingNotice } from '@/components/jobs/BookingNotice';
import { RefusalBanners } from '@/components/outbox/RefusalBanners';
import { NextStatusButton } from '@/components/status/NextStatusButton';
import { STATUS_ICONS } from '@/components/status/statusIcons';
import { ProgressStatusRow, StatusEventRow } from '@/components/status/StatusRows';
import { StatusSummary } from '@/components/status/StatusSummary';
import { type Booking, isActiveBooking } from '@/domain/bookings';
import { PROGRESS_STATUSES } from '@/domain/documents';
import { useSendStatus } from '@/hooks/useSendStatus';

function StatusControls({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const openJobScreen = useOpenJobScreen();
  const [isReportingProblem, setReportingProblem] = useState(false);
  const problems = booking.statusEvents.filter((event) => event.kind === 'problem');

  function openTimeEntry(): void {
    openJobScreen('TimeEntry', booking);
  }
  const sendStatus = useSendStatus(booking, openTimeEntry);

  return (
    <ScrollScreen
      footer={
        <NextStatusButton booking={booking} variant="primary" onOpenTimeEntry={openTimeEntry} />
      }
    >
      <RefusalBanners items={booking.refusedItems} />
      <StatusSummary booking={booking} />
      <RowGroup>
        {PROGRESS_STATUSES.map((status) => (
          <ProgressStatusRow
            key={status}
            booking={booking}
            status={status}
            onSend={() => void sendStatus(status)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          leading={<IconTile icon={STATUS_ICONS.problem} tone="red" isRound />}
          title={t('status.kinds.problem')}
          subtitle={t('status.hints.problem')}
          onPress={() => setReportingProblem(true)}
        />
        {problems.map((event) => (
          <StatusEventRow key={event.id} event={event} timeZone={booking.timeZone} />
        ))}
      </RowGroup>
      {isReportingProblem && (
        <NoteSheet
          title={t('status.problemTitle')}
          label={t('status.problemLabel')}
          placeholder={t('status.problemPlaceholder')}
          requiredMessage={t('status.problemRequired')}
          submitLabel={t('status.sendProblem')}
          onSubmit={(note) => sendStatus('problem', note)}
          onClose={() => setReportingProblem(false)}
        />
      )}
    </ScrollScreen>
  );
}

/** Shown when the job is cancelled or the booking ends while the screen is open. */
function StatusHistory({ booking }: { booking: Booking }): ReactElement {
  return (
    <ScrollScreen>
      <BookingNotice booking={booking} />
      {booking.statusEvents.length > 0 && (
        <RowGroup>
          {booking.statusEvents.map((event) => (
            <StatusEventRow key={event.id} event={event} timeZone={booking.timeZone} />
          ))}
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

export function StatusScreen({ route }: StackScreenProps<'Status'>): ReactElement {
  return (
    <BookingLoader reference={route.params}>
      {(booking) =>
        isActiveBooking(booking) ? (
          <StatusControls booking={booking} />
        ) : (
          <StatusHistory booking={booking} />
        )
      }
    </BookingLoader>
  );
}
