import { type PublicCompany, publicCompanySchema } from '@/domain/documents';
import { COMPANY_NOT_FOUND_REASON } from '@/domain/refusals';
import { getCompanyByCodeRequestSchema } from '@/domain/requests';
import * as v from 'valibot';
import type { Dependencies } from '../dependencies';
import { parseDocument } from '../firestore/snapshots';
import type { Call } from './calls';
import { createRefusal } from './refusals';

/** Needs no sign-in, so it returns only the fields of `publicCompanySchema`. */
export async function getCompanyByCode(
  { firestore }: Dependencies,
  call: Call,
): Promise<PublicCompany> {
  const request = v.safeParse(getCompanyByCodeRequestSchema, call.data);
  if (!request.success) throw createRefusal(COMPANY_NOT_FOUND_REASON, 'malformed code');

  const { code } = request.output;
  const { docs } = await firestore.collection('companies').where('code', '==', code).limit(1).get();
  const company = parseDocument(publicCompanySchema, docs[0]);
  if (!company) throw createRefusal(COMPANY_NOT_FOUND_REASON, `code "${code}"`);
  return company;
}
