import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_ICONS } from './statusIcons';
import { Button, type ButtonVariant } from '@/components/common/Button';
import { TimerIcon } from '@/components/common/icons';
import type { Booking } from '@/domain/bookings';
import { getNextStatus } from '@/domain/statuses';
import { useCooldown } from '@/hooks/useCooldown';
import { useSendStatus } from '@/hooks/useSendStatus';

interface NextStatusButtonProps {
  booking: Booking;
  variant: ButtonVariant;
  onOpenTimeEntry: () => void;
}

/** Sends the next status, and leads to the hours once there is none left. */
export function NextStatusButton({
  booking,
  variant,
  onOpenTimeEntry,
}: NextStatusButtonProps): ReactElement {
  const { t } = useTranslation();
  const sendStatus = useSendStatus(booking, onOpenTimeEntry);
  const { isCoolingDown, startCooldown } = useCooldown();
  const nextStatus = getNextStatus(booking.assignment.state);

  if (!nextStatus) {
    const label = booking.timeEntry ? t('time.viewHours') : t('time.enterHours');
    return <Button variant={variant} icon={TimerIcon} label={label} onPress={onOpenTimeEntry} />;
  }
  return (
    <Button
      variant={variant}
      icon={STATUS_ICONS[nextStatus]}
      label={t(`status.kinds.${nextStatus}`)}
      isCoolingDown={isCoolingDown}
      onPress={() => {
        startCooldown();
        void sendStatus(nextStatus);
      }}
    />
  );
}
