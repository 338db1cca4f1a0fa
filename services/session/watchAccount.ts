import { onAuthStateChanged } from 'firebase/auth';
import { doc, type DocumentSnapshot, onSnapshot } from 'firebase/firestore';
import { type Account, accountSchema } from './accountStorage';
import type { Unsubscribe } from '@/services/device/types';
import { RULES_DENIAL_CODE } from '@/services/firebase/getErrorCode';
import { parseSnapshot } from '@/services/firebase/parseSnapshot';
import { startRetryingListener } from '@/services/firebase/retryingListener';
import type { Services } from '@/services/types';

export type SignOutReason = 'notEnabled' | 'sessionExpired';

interface AccountHandlers {
  onChange: (update: Partial<Account>) => void;
  onAccessEnded: (reason: SignOutReason) => void;
}

/** Follows the worker and company documents. Only Auth or the server can end the access. */
export function watchAccount(
  account: Account,
  handlers: AccountHandlers,
  { firebase, crashReporter }: Services,
): Unsubscribe {
  const { auth, firestore } = firebase;
  const workerId = account.worker.id;
  const companyId = account.company.id;

  function watchDocument(
    path: string,
    onDocument: (snapshot: DocumentSnapshot) => void,
    onDenied?: () => void,
  ): Unsubscribe {
    const listener = startRetryingListener((scheduleRetry) =>
      onSnapshot(
        doc(firestore, path),
        { includeMetadataChanges: true },
        (snapshot) => {
          if (!snapshot.metadata.fromCache && !snapshot.metadata.hasPendingWrites)
            onDocument(snapshot);
        },
        (error) => {
          scheduleRetry();
          if (error.code === RULES_DENIAL_CODE) onDenied?.();
        },
      ),
    );
    return listener.unsubscribe;
  }

  function endAccess(): void {
    handlers.onAccessEnded(auth.currentUser?.uid === workerId ? 'notEnabled' : 'sessionExpired');
  }

  function applyWorker(snapshot: DocumentSnapshot): void {
    // A deleted worker arrives as a denial. The SDK also reports a document as missing when a
    // write to it is acknowledged before its first snapshot.
    if (!snapshot.exists()) return;
    if (snapshot.get('active') !== true || snapshot.get('companyId') !== companyId) {
      endAccess();
      return;
    }
    const worker = parseSnapshot(snapshot, accountSchema.entries.worker, crashReporter);
    if (worker) handlers.onChange({ worker });
  }

  function applyCompany(snapshot: DocumentSnapshot): void {
    const company = parseSnapshot(snapshot, accountSchema.entries.company, crashReporter);
    if (company) handlers.onChange({ company });
  }

  const subscriptions = [
    watchDocument(`workers/${workerId}`, applyWorker, endAccess),
    watchDocument(`companies/${companyId}`, applyCompany),
    onAuthStateChanged(auth, (user) => {
      if (user?.uid !== workerId) endAccess();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
