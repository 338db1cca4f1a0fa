import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { Coordinates } from '@/services/device/types';

interface Links {
  openNavigation: (destination: Coordinates) => void;
  openDialer: (phoneNumber: string) => void;
  openSettings: () => void;
  shareText: (text: string) => void;
}

/** Hands requests to other apps, and tells the user when no app takes one. */
export function useLinks(): Links {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const showToast = useShowToast();

  function showFailure(request: Promise<void>, text: string): void {
    request.catch(() => showToast({ kind: 'error', text }));
  }

  return {
    openNavigation: (destination) =>
      showFailure(linkOpener.openNavigation(destination), t('links.navigationFailed')),
    openDialer: (phoneNumber) =>
      showFailure(linkOpener.openDialer(phoneNumber), t('links.callFailed', { phoneNumber })),
    openSettings: () => showFailure(linkOpener.openSettings(), t('links.settingsFailed')),
    shareText: (text) => showFailure(linkOpener.shareText(text), t('links.shareFailed')),
  };
}
