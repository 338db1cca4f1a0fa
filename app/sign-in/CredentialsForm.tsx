import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import * as v from 'valibot';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { EyeIcon, EyeOffIcon, LockIcon, MailIcon } from '@/components/common/icons';
import { TextField } from '@/components/common/TextField';
import { FailureBanner } from '@/components/sign-in/FailureBanner';
import { emailSchema } from '@/domain/credentials';
import { usePasswordReset, useSignIn } from '@/hooks/useAuthentication';
import type { SignOutReason } from '@/services/session/watchAccount';

interface CredentialsFormProps {
  companyId: string;
  signOutReason: SignOutReason | null;
}

export function CredentialsForm({ companyId, signOutReason }: CredentialsFormProps): ReactElement {
  const { t } = useTranslation();
  const signIn = useSignIn(companyId);
  const passwordReset = usePasswordReset();
  const passwordRef = useRef<TextInput>(null);
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [isPasswordVisible, setPasswordVisible] = useState(false);
  const [lastAttempt, setLastAttempt] = useState<'none' | 'signIn' | 'passwordReset'>('none');
  const parsedEmail = v.safeParse(emailSchema, email);
  const failuresByAttempt = {
    none: signOutReason,
    signIn: signIn.failure,
    passwordReset: passwordReset.failure,
  };

  function submitCredentials(): void {
    setLastAttempt('signIn');
    if (parsedEmail.success && password)
      signIn.sendRequest({ email: parsedEmail.output, password });
  }

  function requestPasswordReset(): void {
    setLastAttempt('passwordReset');
    if (parsedEmail.success) passwordReset.sendRequest(parsedEmail.output);
  }

  return (
    <>
      <TextField
        label={t('signIn.email')}
        icon={MailIcon}
        value={email}
        onChangeText={setEmail}
        error={
          lastAttempt !== 'none' && !parsedEmail.success ? t('signIn.emailInvalid') : undefined
        }
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <TextField
        ref={passwordRef}
        label={t('signIn.password')}
        icon={LockIcon}
        value={password}
        onChangeText={setPassword}
        error={lastAttempt === 'signIn' && !password ? t('signIn.passwordRequired') : undefined}
        secureTextEntry={!isPasswordVisible}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submitCredentials}
        trailing={
          <IconButton
            icon={isPasswordVisible ? EyeOffIcon : EyeIcon}
            label={isPasswordVisible ? t('signIn.hidePassword') : t('signIn.showPassword')}
            onPress={() => setPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      <FailureBanner failure={failuresByAttempt[lastAttempt]} />
      {lastAttempt === 'passwordReset' && passwordReset.isSuccess && parsedEmail.success && (
        <Banner
          tone="green"
          icon={MailIcon}
          title={t('signIn.resetSentTitle')}
          message={t('signIn.resetSentMessage')}
          isAlert
        />
      )}
      <Button label={t('signIn.submit')} onPress={submitCredentials} isLoading={signIn.isPending} />
      <Button
        variant="link"
        label={t('signIn.forgotPassword')}
        onPress={requestPasswordReset}
        isLoading={passwordReset.isPending}
      />
    </>
  );
}
