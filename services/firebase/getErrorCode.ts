import * as v from 'valibot';

/** Firestore's error codes have no prefix; those of callables start with "functions/". */
export const RULES_DENIAL_CODE = 'permission-denied';

const codedErrorSchema = v.object({ code: v.string() });

export function getErrorCode(error: unknown): string {
  return v.is(codedErrorSchema, error) ? error.code : 'unknown';
}
