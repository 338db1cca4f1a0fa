import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';

/** Returns a function that awaits a storage write, tells the user if it fails, and resolves to its success. */
export function useSaveLocally(): (write: Promise<void>) => Promise<boolean> {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const showToast = useShowToast();

  return useCallback(
    async (write) => {
      try {
        await write;
        return true;
      } catch (error) {
        crashReporter.reportError(error, { operation: 'saveLocally' });
        showToast({ kind: 'error', text: t('common.saveFailed') });
        return false;
      }
    },
    [crashReporter, showToast, t],
  );
}
