import { doc, getDocFromServer, setDoc, updateDoc } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import * as v from 'valibot';
import type { ItemSender, SendResult } from './types';
import { type OutboxItem, refusalSchema } from '@/domain/outboxItems';
import { getErrorCode, RULES_DENIAL_CODE } from '@/services/firebase/getErrorCode';
import type { FirebaseClients } from '@/services/types';

const CALLABLE_NAMES = {
  answer: 'answerInvitation',
  timeEntry: 'submitTimeEntry',
  absence: 'requestAbsence',
  noShow: 'reportNoShow',
  signature: 'saveSignature',
};

const UNAUTHENTICATED_CODES = ['unauthenticated', 'functions/unauthenticated'];

const refusalErrorSchema = v.object({ details: refusalSchema });

async function writeItem(
  { firestore, functions }: FirebaseClients,
  item: OutboxItem,
): Promise<void> {
  switch (item.type) {
    case 'status': {
      // setDoc rejects a field whose value is undefined.
      const { note, ...event } = item.payload;
      await setDoc(doc(firestore, 'statusEvents', item.id), note ? { ...event, note } : event);
      break;
    }
    case 'absenceCancellation':
      await updateDoc(doc(firestore, 'absences', item.payload.absenceId), { state: 'cancelled' });
      break;
    default: {
      const callFunction = httpsCallable(functions, CALLABLE_NAMES[item.type]);
      await callFunction({ requestId: item.id, ...item.payload });
    }
  }
}

export function createItemSender(firebase: FirebaseClients, workerId: string): ItemSender {
  const { auth, firestore } = firebase;
  let shouldRefreshToken = false;

  function isOwnerSignedIn(): boolean {
    return auth.currentUser?.uid === workerId;
  }

  /** The rules deny every write of a deactivated worker, whose items must be kept. */
  async function classifyRulesDenial(): Promise<SendResult> {
    try {
      const worker = await getDocFromServer(doc(firestore, 'workers', workerId));
      if (worker.get('active') !== true) return { outcome: 'accountDisabled' };
      return { outcome: 'refused', refusal: { reason: 'rulesDenied' } };
    } catch (error) {
      if (!isOwnerSignedIn()) return { outcome: 'signedOut' };
      const errorCode = getErrorCode(error);
      if (errorCode === RULES_DENIAL_CODE) return { outcome: 'accountDisabled' };
      return { outcome: 'failed', errorCode };
    }
  }

  async function classifyError(error: unknown): Promise<SendResult> {
    const errorCode = getErrorCode(error);
    if (errorCode === 'auth/user-disabled') return { outcome: 'accountDisabled' };
    // After a sign-out during the request, the error can stem from the missing credentials.
    if (!isOwnerSignedIn()) return { outcome: 'signedOut' };
    if (errorCode === RULES_DENIAL_CODE) return classifyRulesDenial();

    const refusalError = v.safeParse(refusalErrorSchema, error);
    if (!refusalError.success) return { outcome: 'failed', errorCode };
    const refusal = refusalError.output.details;
    if (refusal.reason === 'accountDisabled') return { outcome: 'accountDisabled' };
    return { outcome: 'refused', refusal };
  }

  return async function sendItem(item) {
    try {
      await auth.authStateReady();
      if (shouldRefreshToken && isOwnerSignedIn()) {
        await auth.currentUser?.getIdToken(true);
        shouldRefreshToken = false;
      }
      if (!isOwnerSignedIn()) return { outcome: 'signedOut' };
      await writeItem(firebase, item);
      return { outcome: 'sent' };
    } catch (error) {
      if (UNAUTHENTICATED_CODES.includes(getErrorCode(error))) shouldRefreshToken = true;
      return classifyError(error);
    }
  };
}
