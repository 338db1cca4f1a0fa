import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { BuildingIcon } from '@/components/common/icons';
import { TextField } from '@/components/common/TextField';
import { AppMark } from '@/components/sign-in/AppMark';
import { FailureBanner } from '@/components/sign-in/FailureBanner';
import { MAX_COMPANY_CODE_LENGTH } from '@/domain/limits';
import { companyCodeSchema } from '@/domain/requests';
import { useSelectCompany } from '@/hooks/useAuthentication';
import { spacing } from '@/theme/metrics';

interface CompanyCodeStepProps {
  initialCode: string;
  onSelected: () => void;
}

export function CompanyCodeStep({ initialCode, onSelected }: CompanyCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { sendRequest, isPending, failure } = useSelectCompany();
  const [code, setCode] = useState(initialCode);
  const [submittedCode, setSubmittedCode] = useState<string>();
  const parsedCode = v.safeParse(companyCodeSchema, code);

  function submitCode(): void {
    setSubmittedCode(code);
    if (parsedCode.success) sendRequest(parsedCode.output, onSelected);
  }

  function getFieldError(): string | undefined {
    if (code !== submittedCode) return undefined;
    if (!parsedCode.success) return t('signIn.codeRequired');
    return failure === 'companyNotFound' ? t('signIn.companyNotFound') : undefined;
  }

  return (
    <>
      <View style={styles.heading}>
        <AppMark size={88} />
        <AppText role="heading" variant="tabTitle" isCentered>
          {t('common.appName')}
        </AppText>
        <AppText color="secondary" isCentered>
          {t('signIn.codeHint')}
        </AppText>
      </View>
      <TextField
        label={t('signIn.companyCode')}
        icon={BuildingIcon}
        value={code}
        onChangeText={setCode}
        error={getFieldError()}
        maxLength={MAX_COMPANY_CODE_LENGTH}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={submitCode}
      />
      <FailureBanner failure={failure} />
      <Button label={t('signIn.continue')} onPress={submitCode} isLoading={isPending} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.lg },
});
