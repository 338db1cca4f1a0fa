import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseScreen, useStackNavigation } from './routes';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';

interface DiscardGuard {
  discardSheet: ReactElement | null;
  closeAfterSave: () => void;
}

/** Asks before a screen with unsaved input is left by the header, a gesture or Android's back. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const closeScreen = useCloseScreen();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isSavedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardSheet: blockedAction && (
      <ConfirmSheet
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        cancelLabel={t('common.keepEditing')}
        confirmLabel={t('common.discard')}
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    ),
    closeAfterSave() {
      isSavedRef.current = true;
      closeScreen();
    },
  };
}
