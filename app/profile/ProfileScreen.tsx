import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PhoneSettings } from './PhoneSettings';
import { TabScreen } from '@/app/navigation/TabScreen';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { CloudAlertIcon, LogOutIcon, PhoneIcon } from '@/components/common/icons';
import { Row } from '@/components/common/Row';
import { RowGroup } from '@/components/common/RowGroup';
import { SectionHeader } from '@/components/common/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useAccount } from '@/contexts/SessionContext';
import { useSignOut } from '@/hooks/useAuthentication';
import { useLinks } from '@/hooks/useLinks';
import { useOutboxState } from '@/hooks/useOutbox';
import { spacing } from '@/theme/metrics';

function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentCount = useOutboxState().queuedItems.length;
  return (
    <ConfirmSheet
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.confirmSignOut')}
      isDestructive
      onConfirm={signOut}
      onClose={onClose}
    >
      {unsentCount > 0 && (
        <Banner
          tone="amber"
          icon={CloudAlertIcon}
          title={t('sync.stalledCount', { count: unsentCount })}
          message={t('profile.unsentWarning')}
          isAlert
        />
      )}
    </ConfirmSheet>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { worker, company } = useAccount();
  const { openDialer } = useLinks();
  const [isConfirmingSignOut, setConfirmingSignOut] = useState(false);
  const { dispatchPhone } = company;

  return (
    <TabScreen title={t('tabs.profile')}>
      <ScrollView contentContainerStyle={styles.content}>
        <RowGroup>
          <Row
            leading={<Avatar name={worker.name} tone="blue" isLarge />}
            title={worker.name}
            subtitle={worker.email}
          />
        </RowGroup>
        <SectionHeader title={t('profile.onThisPhone')} />
        <PhoneSettings />
        <SectionHeader title={t('profile.account')} />
        <RowGroup>
          {dispatchPhone ? (
            <Row
              icon={PhoneIcon}
              title={t('profile.callDispatch')}
              subtitle={dispatchPhone}
              onPress={() => openDialer(dispatchPhone)}
            />
          ) : null}
          <Row
            icon={LogOutIcon}
            color="error"
            title={t('profile.signOut')}
            onPress={() => setConfirmingSignOut(true)}
          />
        </RowGroup>
        <AppText
          variant="caption"
          color="secondary"
          isCentered
        >{`${t('common.appName')} ${appVersion}`}</AppText>
      </ScrollView>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setConfirmingSignOut(false)} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.gutter },
});
