import type { DocumentSnapshot } from 'firebase/firestore';
import * as v from 'valibot';
import { listInvalidFields } from '@/domain/primitives';
import type { CrashReporter } from '@/services/device/types';

/** Reports a malformed document, without its values, and returns null for it. */
export function parseSnapshot<Document>(
  snapshot: DocumentSnapshot,
  schema: v.GenericSchema<unknown, Document>,
  crashReporter: CrashReporter,
): Document | null {
  const result = v.safeParse(schema, { ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.output;

  const collectionName = snapshot.ref.parent.id;
  const fields = listInvalidFields(result.issues);
  crashReporter.reportError(
    new Error(`A document in ${collectionName} has invalid fields: ${fields}`),
  );
  return null;
}
