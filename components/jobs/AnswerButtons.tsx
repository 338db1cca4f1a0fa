import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnswerHandlers } from './useAnswerFlow';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { CheckIcon, CloudUploadIcon } from '@/components/common/icons';
import { WrappingRow } from '@/components/common/WrappingRow';
import type { Booking } from '@/domain/bookings';
import type { InvitationConflicts } from '@/domain/conflicts';

interface AnswerButtonsProps {
  booking: Booking;
  conflicts: InvitationConflicts | null;
  handlers: AnswerHandlers;
}

export function AnswerButtons({ booking, conflicts, handlers }: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  if (booking.queuedAnswer) {
    return (
      <Banner
        tone="grey"
        icon={CloudUploadIcon}
        isAlert
        message={t(`answers.queued.${booking.queuedAnswer}`)}
      />
    );
  }
  return (
    <WrappingRow>
      <Button
        variant="secondary"
        label={t('answers.decline')}
        onPress={() => handlers.startDecline(booking)}
      />
      <Button
        icon={CheckIcon}
        label={t('answers.accept')}
        onPress={() => handlers.startAccept(booking, conflicts)}
      />
    </WrappingRow>
  );
}
