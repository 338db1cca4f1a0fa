import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { WrappingRow } from './WrappingRow';

interface ConfirmationProps {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** The question and buttons of `ConfirmSheet`, for use inside a sheet that is already open. */
export function Confirmation({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onClose,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();

  function confirmAndClose(): void {
    onClose();
    onConfirm();
  }

  return (
    <>
      <AppText color="body">{message}</AppText>
      <WrappingRow>
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={confirmAndClose}
        />
      </WrappingRow>
    </>
  );
}

interface ConfirmSheetProps extends ConfirmationProps {
  title: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  children,
  ...confirmationProps
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={confirmationProps.onClose}>
      {children}
      <Confirmation {...confirmationProps} />
    </Sheet>
  );
}
