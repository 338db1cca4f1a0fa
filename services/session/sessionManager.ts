import isDeepEqual from 'fast-deep-equal';
import { signOut as signOutOfAuth } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type Account,
  readAccount,
  readSelectedCompany,
  removeAccount,
  type SelectedCompany,
  writeAccount,
  writeSelectedCompany,
} from './accountStorage';
import { authenticateWorker, type Credentials, fetchCompany } from './authentication';
import { openSession, type Session } from './openSession';
import { type SignOutReason, watchAccount } from './watchAccount';
import type { Services } from '@/services/types';

export type SessionState =
  | { status: 'restoring' | 'signingOut' }
  | { status: 'signedOut'; company: SelectedCompany | null; reason: SignOutReason | null }
  | { status: 'signedIn'; account: Account; session: Session };

export interface SessionManager {
  store: StoreApi<SessionState>;
  /** Opens the stored session without waiting for the network. */
  restoreSession: () => Promise<void>;
  selectCompany: (code: string) => Promise<void>;
  signIn: (credentials: Credentials, companyId: string) => Promise<void>;
  signOut: (reason?: SignOutReason) => Promise<void>;
  dispose: () => void;
}

export function createSessionManager(services: Services): SessionManager {
  const { reportError } = services.crashReporter;
  const store = createStore<SessionState>(() => ({ status: 'restoring' }));
  let stopSession: (() => void) | undefined;

  function setState(state: SessionState): void {
    store.setState(state, true);
  }

  function updateAccount(update: Partial<Account>): void {
    const state = store.getState();
    if (state.status !== 'signedIn') return;
    const account = { ...state.account, ...update };
    if (isDeepEqual(account, state.account)) return;
    setState({ ...state, account });
    writeAccount(account, services).catch(reportError);
  }

  async function startSession(account: Account): Promise<void> {
    const session = await openSession(account, () => void signOut('notEnabled'), services);
    setState({ status: 'signedIn', account, session });
    const stopWatching = watchAccount(
      account,
      { onChange: updateAccount, onAccessEnded: (reason) => void signOut(reason) },
      services,
    );
    stopSession = () => {
      stopWatching();
      session.dispose();
    };
  }

  async function signOut(reason?: SignOutReason): Promise<void> {
    const state = store.getState();
    if (state.status !== 'signedIn') return;
    setState({ status: 'signingOut' });
    stopSession?.();
    await removeAccount(services).catch(reportError);
    // Clearing the push token needs the worker's credentials, so Auth is signed out last.
    await state.session.clearLocalData();
    await signOutOfAuth(services.firebase.auth).catch(reportError);
    setState({ status: 'signedOut', company: state.account.company, reason: reason ?? null });
  }

  async function restoreSession(): Promise<void> {
    // A value that is absent reads as null, and one that is unreadable as undefined.
    const [company, account] = await Promise.all([
      readSelectedCompany(services).catch(reportError),
      readAccount(services).catch(reportError),
    ]);
    // The iOS keychain outlives the app's other storage, and with it the previous user's session.
    const isNewInstallation = company === null;
    if (account && isNewInstallation) await removeAccount(services).catch(reportError);

    if (account && !isNewInstallation) {
      try {
        await startSession({
          ...account,
          company: { ...account.company, logoUrl: company?.logoUrl },
        });
        return;
      } catch (error) {
        reportError(error, { operation: 'restoreSession' });
      }
    }
    setState({ status: 'signedOut', company: company ?? null, reason: null });
  }

  return {
    store,
    restoreSession,
    async selectCompany(code) {
      const company = await fetchCompany(code, services);
      await writeSelectedCompany(company, services).catch(reportError);
      setState({ status: 'signedOut', company, reason: null });
    },
    async signIn(credentials, companyId) {
      const account = await authenticateWorker(credentials, companyId, services);
      await writeAccount(account, services);
      await startSession(account);
    },
    signOut,
    dispose: () => stopSession?.(),
  };
}
