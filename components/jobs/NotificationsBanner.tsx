import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { BellOffIcon } from '@/components/common/icons';
import { useLinks } from '@/hooks/useLinks';

export function NotificationsBanner(): ReactElement {
  const { t } = useTranslation();
  const { openSettings } = useLinks();
  return (
    <Banner
      tone="amber"
      icon={BellOffIcon}
      title={t('notifications.deniedTitle')}
      message={t('notifications.deniedMessage')}
      actionLabel={t('common.openSettings')}
      onPress={openSettings}
    />
  );
}
