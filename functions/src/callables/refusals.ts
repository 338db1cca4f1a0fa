import type { Refusal } from '@/domain/outboxItems';
import { COMPANY_NOT_FOUND_REASON, type RefusalReason } from '@/domain/refusals';
import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

type Reason = RefusalReason | typeof COMPANY_NOT_FOUND_REASON;

function getErrorCode(reason: Reason): FunctionsErrorCode {
  switch (reason) {
    case 'accountDisabled':
    case 'permissionDenied':
      return 'permission-denied';
    case 'invalidRequest':
    case 'invalidTimeEntry':
    case 'invalidDateRange':
      return 'invalid-argument';
    case COMPANY_NOT_FOUND_REASON:
      return 'not-found';
    default:
      return 'failed-precondition';
  }
}

/** The app acts on `details.reason`; `subject` names the refused parameters for developers. */
export function createRefusal(
  reason: Reason,
  subject: string,
  details: Omit<Refusal, 'reason'> = {},
): HttpsError {
  const message = `Refused with ${reason}: ${subject}`;
  return new HttpsError(getErrorCode(reason), message, { reason, ...details });
}
