import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompanyCodeStep } from './CompanyCodeStep';
import { CredentialsStep } from './CredentialsStep';
import { ScrollScreen } from '@/components/common/Screen';
import type { SelectedCompany } from '@/services/session/accountStorage';
import type { SignOutReason } from '@/services/session/watchAccount';
import { spacing } from '@/theme/metrics';

interface SignInScreenProps {
  company: SelectedCompany | null;
  signOutReason: SignOutReason | null;
}

export function SignInScreen({ company, signOutReason }: SignInScreenProps): ReactElement {
  const [isChangingCompany, setChangingCompany] = useState(false);
  return (
    <ScrollScreen>
      <View style={styles.form}>
        {company && !isChangingCompany ? (
          <CredentialsStep
            company={company}
            signOutReason={signOutReason}
            onChangeCompany={() => setChangingCompany(true)}
          />
        ) : (
          <CompanyCodeStep
            initialCode={company?.code ?? ''}
            onSelected={() => setChangingCompany(false)}
          />
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.lg, paddingTop: 2 * spacing.xl },
});
