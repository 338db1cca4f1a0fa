import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonVariant } from '@/components/common/Button';
import { CoffeeIcon, PlayIcon } from '@/components/common/icons';
import { useServices } from '@/contexts/ServicesContext';
import { getRunningBreakStart } from '@/domain/drafts';
import { useCooldown } from '@/hooks/useCooldown';
import { useDraft, useDraftActions } from '@/hooks/useDraft';

interface BreakButtonProps {
  assignmentId: string;
  variant: ButtonVariant;
}

export function BreakButton({ assignmentId, variant }: BreakButtonProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const isOnBreak = getRunningBreakStart(useDraft(assignmentId)) !== undefined;
  const { startBreak, endBreak } = useDraftActions(assignmentId);
  const { isCoolingDown, startCooldown } = useCooldown();

  async function toggleBreak(): Promise<void> {
    startCooldown();
    const isStored = await (isOnBreak ? endBreak() : startBreak());
    if (isStored) haptics.playConfirmation();
  }

  return (
    <Button
      variant={variant}
      icon={isOnBreak ? PlayIcon : CoffeeIcon}
      label={isOnBreak ? t('status.endBreak') : t('status.startBreak')}
      isCoolingDown={isCoolingDown}
      onPress={() => void toggleBreak()}
    />
  );
}
