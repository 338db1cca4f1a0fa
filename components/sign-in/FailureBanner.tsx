import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { CircleAlertIcon, WifiOffIcon } from '@/components/common/icons';
import type { AuthenticationFailure } from '@/services/session/authentication';
import type { SignOutReason } from '@/services/session/watchAccount';

interface FailureBannerProps {
  failure: AuthenticationFailure | SignOutReason | null;
}

export function FailureBanner({ failure }: FailureBannerProps): ReactElement | null {
  const { t } = useTranslation();
  // An unknown company code is shown under its field.
  if (failure === null || failure === 'companyNotFound') return null;
  return (
    <Banner
      tone="red"
      icon={failure === 'noConnection' ? WifiOffIcon : CircleAlertIcon}
      title={t(`signIn.failures.${failure}.title`)}
      message={t(`signIn.failures.${failure}.message`)}
      isAlert
    />
  );
}
