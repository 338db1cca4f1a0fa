import { listInvalidFields } from '@/domain/primitives';
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import type { Dependencies } from '../dependencies';
import { createRefusal } from './refusals';

/** The part of a `CallableRequest` that handlers use. */
export interface Call {
  auth?: { uid: string };
  data: unknown;
}

export type CallableHandler = (dependencies: Dependencies, call: Call) => Promise<unknown>;

/** Returns the validated request together with the signed-in caller's ID. */
export function parseWorkerRequest<Request extends object>(
  schema: v.GenericSchema<unknown, Request>,
  call: Call,
): Request & { callerId: string } {
  // Not a refusal: a failed token refresh also arrives without `auth`, and the outbox must retry.
  if (!call.auth) throw new HttpsError('unauthenticated', 'The request has no valid ID token');

  const result = v.safeParse(schema, call.data, { abortEarly: true });
  if (result.success) return { ...result.output, callerId: call.auth.uid };
  throw createRefusal('invalidRequest', `field ${listInvalidFields(result.issues)}`);
}
