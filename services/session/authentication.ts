import { sendPasswordResetEmail, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { doc, getDocFromServer } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import * as v from 'valibot';
import { type Account, accountSchema, type SelectedCompany } from './accountStorage';
import { publicCompanySchema } from '@/domain/documents';
import { COMPANY_NOT_FOUND_REASON } from '@/domain/refusals';
import { getErrorCode, RULES_DENIAL_CODE } from '@/services/firebase/getErrorCode';
import { parseSnapshot } from '@/services/firebase/parseSnapshot';
import type { Services } from '@/services/types';

const COMPANY_LOOKUP_TIMEOUT_MS = 20_000;

export type AuthenticationFailure =
  | 'companyNotFound'
  | 'invalidCredentials'
  | 'notEnabled'
  | 'tooManyAttempts'
  | 'noConnection'
  | 'unexpected';

const FAILURES_BY_ERROR_CODE: Partial<Record<string, AuthenticationFailure>> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-disabled': 'notEnabled',
  [RULES_DENIAL_CODE]: 'notEnabled',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/network-request-failed': 'noConnection',
  // A callable reports a network failure as "internal".
  'functions/internal': 'noConnection',
  'functions/deadline-exceeded': 'noConnection',
  'functions/unavailable': 'noConnection',
  unavailable: 'noConnection',
};

const companyNotFoundSchema = v.object({
  details: v.object({ reason: v.literal(COMPANY_NOT_FOUND_REASON) }),
});

class AuthenticationError extends Error {
  constructor(readonly failure: AuthenticationFailure) {
    super(`Authentication failed: ${failure}`);
  }
}

export interface Credentials {
  email: string;
  password: string;
}

/** Classifies an error thrown by any function in this module. */
export function getAuthenticationFailure(error: unknown): AuthenticationFailure {
  if (error instanceof AuthenticationError) return error.failure;
  if (v.is(companyNotFoundSchema, error)) return 'companyNotFound';
  return FAILURES_BY_ERROR_CODE[getErrorCode(error)] ?? 'unexpected';
}

function assertOnline({ connectivity }: Services): void {
  if (!connectivity.isOnline()) throw new AuthenticationError('noConnection');
}

export async function fetchCompany(code: string, services: Services): Promise<SelectedCompany> {
  assertOnline(services);
  const getCompanyByCode = httpsCallable(services.firebase.functions, 'getCompanyByCode', {
    timeout: COMPANY_LOOKUP_TIMEOUT_MS,
  });
  const response = await getCompanyByCode({ code });
  return { ...v.parse(publicCompanySchema, response.data), code };
}

async function fetchAccount(
  workerId: string,
  companyId: string,
  { firebase, crashReporter }: Services,
): Promise<Account> {
  const workerSnapshot = await getDocFromServer(doc(firebase.firestore, 'workers', workerId));
  if (workerSnapshot.get('active') !== true || workerSnapshot.get('companyId') !== companyId) {
    throw new AuthenticationError('notEnabled');
  }
  const companySnapshot = await getDocFromServer(doc(firebase.firestore, 'companies', companyId));
  const worker = parseSnapshot(workerSnapshot, accountSchema.entries.worker, crashReporter);
  const company = parseSnapshot(companySnapshot, accountSchema.entries.company, crashReporter);
  if (!worker || !company) throw new AuthenticationError('unexpected');
  return { worker, company };
}

/** Leaves Auth signed out unless `credentials` belong to an active worker of `companyId`. */
export async function authenticateWorker(
  { email, password }: Credentials,
  companyId: string,
  services: Services,
): Promise<Account> {
  assertOnline(services);
  const { auth } = services.firebase;
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  try {
    return await fetchAccount(user.uid, companyId, services);
  } catch (error) {
    await signOut(auth);
    throw error;
  }
}

/** Also resolves for an unknown `email`, so that the result reveals no accounts. */
export async function requestPasswordReset(
  email: string,
  language: string,
  services: Services,
): Promise<void> {
  assertOnline(services);
  const { auth } = services.firebase;
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (getAuthenticationFailure(error) !== 'invalidCredentials') throw error;
  }
}
