import type { Company } from '@/domain/documents';
import { idSchema } from '@/domain/primitives';
import { type DocumentSchema, parseDocument } from '@/functions/src/firestore/snapshots';
import type { Query } from 'firebase-admin/firestore';
import type { Dispatcher } from './connection';
import { parseInput } from './input';

/** Throws when the document is missing or malformed. */
export async function readDocument<Document>(
  { firestore }: Dispatcher,
  collectionName: string,
  schema: DocumentSchema<Document>,
  id: string,
): Promise<Document> {
  const reference = firestore.collection(collectionName).doc(parseInput(idSchema, id.trim(), 'ID'));
  const document = parseDocument(schema, await reference.get());
  if (!document) throw new Error(`No document with ID "${id}" exists in ${collectionName}`);
  return document;
}

/** Throws for a malformed document: a report or invoice must not omit one silently. */
export async function readDocuments<Document>(
  query: Query,
  schema: DocumentSchema<Document>,
): Promise<Document[]> {
  const { docs } = await query.get();
  return docs
    .map((snapshot) => parseDocument(schema, snapshot))
    .filter((document) => document !== undefined);
}

export function queryByCompany(
  { firestore }: Dispatcher,
  collectionName: string,
  company: Company,
): Query {
  return firestore.collection(collectionName).where('companyId', '==', company.id);
}
