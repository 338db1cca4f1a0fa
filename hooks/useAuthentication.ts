import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/ServicesContext';
import { useSessionManager } from '@/contexts/SessionManagerContext';
import {
  type AuthenticationFailure,
  type Credentials,
  getAuthenticationFailure,
  requestPasswordReset,
} from '@/services/session/authentication';
import type { SessionState } from '@/services/session/sessionManager';

interface AuthenticationRequest<Input> {
  sendRequest: (input: Input, onSuccess?: () => void) => void;
  isPending: boolean;
  isSuccess: boolean;
  failure: AuthenticationFailure | null;
}

function useAuthenticationRequest<Input>(
  mutationFn: (input: Input) => Promise<void>,
): AuthenticationRequest<Input> {
  const { crashReporter } = useServices();
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn,
    onError(cause) {
      if (getAuthenticationFailure(cause) === 'unexpected') crashReporter.reportError(cause);
    },
  });
  return {
    sendRequest(input, onSuccess) {
      if (!isPending) mutate(input, { onSuccess });
    },
    isPending,
    isSuccess,
    failure: error && getAuthenticationFailure(error),
  };
}

export function useSessionState(): SessionState {
  return useStore(useSessionManager().store);
}

export function useSelectCompany(): AuthenticationRequest<string> {
  const manager = useSessionManager();
  return useAuthenticationRequest((code) => manager.selectCompany(code));
}

export function useSignIn(companyId: string): AuthenticationRequest<Credentials> {
  const manager = useSessionManager();
  return useAuthenticationRequest((credentials) => manager.signIn(credentials, companyId));
}

export function usePasswordReset(): AuthenticationRequest<string> {
  const services = useServices();
  const { language } = useTranslation().i18n;
  return useAuthenticationRequest((email) => requestPasswordReset(email, language, services));
}

export function useSignOut(): () => void {
  const manager = useSessionManager();
  return () => void manager.signOut();
}
