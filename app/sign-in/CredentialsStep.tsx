import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CredentialsForm } from './CredentialsForm';
import { AppText } from '@/components/common/AppText';
import { CompanyLogo } from '@/components/common/CompanyLogo';
import { Touchable } from '@/components/common/Touchable';
import { AppMark } from '@/components/sign-in/AppMark';
import type { SelectedCompany } from '@/services/session/accountStorage';
import type { SignOutReason } from '@/services/session/watchAccount';
import { spacing } from '@/theme/metrics';
import { getHeadlineVariant } from '@/theme/typography';

interface CredentialsStepProps {
  company: SelectedCompany;
  signOutReason: SignOutReason | null;
  onChangeCompany: () => void;
}

export function CredentialsStep({
  company,
  signOutReason,
  onChangeCompany,
}: CredentialsStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.heading}>
        <CompanyLogo company={company} size={88} />
        <AppText
          role="heading"
          variant={getHeadlineVariant(company.name, 'tabTitle')}
          isCentered
          style={styles.companyName}
        >
          {company.name}
        </AppText>
        <View style={styles.code}>
          <AppText
            color="secondary"
            isCentered
          >{`${t('signIn.companyCode')} ${company.code}`}</AppText>
          <Touchable onPress={onChangeCompany} style={styles.change}>
            <AppText variant="row" color="link">
              {t('signIn.change')}
            </AppText>
          </Touchable>
        </View>
      </View>
      <CredentialsForm companyId={company.id} signOutReason={signOutReason} />
      <View style={styles.footer}>
        <AppMark size={24} />
        <AppText variant="label" color="secondary">
          {t('common.appName')}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center' },
  companyName: { marginTop: spacing.gutter },
  code: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
    maxWidth: '100%',
  },
  change: { justifyContent: 'center' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
  },
});
