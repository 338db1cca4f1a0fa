import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './navigation/RootNavigator';
import { SignInScreen } from './sign-in/SignInScreen';
import { EmptyState } from '@/components/common/EmptyState';
import { LogOutIcon } from '@/components/common/icons';
import { SessionProvider } from '@/contexts/SessionContext';
import { useSessionState } from '@/hooks/useAuthentication';
import { LiveBookingsProvider } from '@/hooks/useBookings';

export function SessionSwitch(): ReactElement | null {
  const { t } = useTranslation();
  const state = useSessionState();

  switch (state.status) {
    case 'restoring':
      return null;
    case 'signingOut':
      return (
        <EmptyState
          icon={LogOutIcon}
          title={t('profile.signingOut')}
          message={t('profile.signingOutMessage')}
        />
      );
    case 'signedOut':
      return <SignInScreen company={state.company} signOutReason={state.reason} />;
    case 'signedIn':
      return (
        <SessionProvider session={state.session} account={state.account}>
          <LiveBookingsProvider>
            <BackgroundTasks />
            <RootNavigator />
          </LiveBookingsProvider>
        </SessionProvider>
      );
  }
}
