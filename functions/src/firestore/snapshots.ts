import { listInvalidFields } from '@/domain/primitives';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';

export type DocumentSchema<Document> = v.GenericSchema<unknown, Document>;

/** Returns undefined for a missing document and throws for a malformed one. */
export function parseDocument<Document>(
  schema: DocumentSchema<Document>,
  snapshot: DocumentSnapshot | undefined,
): Document | undefined {
  if (!snapshot?.exists) return undefined;
  const result = v.safeParse(schema, { ...snapshot.data(), id: snapshot.id });
  if (result.success) return result.output;
  throw new Error(
    `Document ${snapshot.ref.path} has invalid fields: ${listInvalidFields(result.issues)}`,
  );
}

/** Logs a malformed document and treats it as missing, because a retry cannot repair it. */
export function parseOrSkipDocument<Document>(
  schema: DocumentSchema<Document>,
  snapshot: DocumentSnapshot | undefined,
): Document | undefined {
  try {
    return parseDocument(schema, snapshot);
  } catch (error) {
    logger.error('Skipped a malformed document', error);
    return undefined;
  }
}

export function parseOrSkipDocuments<Document>(
  schema: DocumentSchema<Document>,
  snapshots: DocumentSnapshot[],
): Document[] {
  return snapshots
    .map((snapshot) => parseOrSkipDocument(schema, snapshot))
    .filter((document) => document !== undefined);
}

/** Compares with the stored values, which a schema has not normalized. */
export function hasFieldValues(
  snapshot: DocumentSnapshot | undefined,
  values: Record<string, string | number>,
): boolean {
  return Object.entries(values).every(([field, value]) => snapshot?.get(field) === value);
}
