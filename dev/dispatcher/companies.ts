import { type Company, companySchema } from '@/domain/documents';
import { companyCodeSchema } from '@/domain/requests';
import * as v from 'valibot';
import type { Dispatcher } from './connection';
import { readDocument, readDocuments } from './documents';
import { parseInput, requiredTextSchema, typedTimeZoneSchema } from './input';

const companyInputSchema = v.object({
  ...v.omit(companySchema, ['id']).entries,
  name: requiredTextSchema,
  code: companyCodeSchema,
  timeZone: typedTimeZoneSchema,
});

async function findCompany({ firestore }: Dispatcher, code: string): Promise<Company | undefined> {
  const query = firestore.collection('companies').where('code', '==', code);
  const [company] = await readDocuments(query, companySchema);
  return company;
}

export async function createCompany(
  dispatcher: Dispatcher,
  input: Omit<Company, 'id'>,
): Promise<Company> {
  const fields = parseInput(companyInputSchema, input, 'company');
  if (await findCompany(dispatcher, fields.code)) {
    throw new Error(`A company with code "${fields.code}" already exists`);
  }
  const { id } = await dispatcher.firestore.collection('companies').add(fields);
  return { id, ...fields };
}

export function readCompany(dispatcher: Dispatcher, companyId: string): Promise<Company> {
  return readDocument(dispatcher, 'companies', companySchema, companyId);
}

export async function readCompanyByCode(dispatcher: Dispatcher, code: string): Promise<Company> {
  const company = await findCompany(
    dispatcher,
    parseInput(companyCodeSchema, code, 'company code'),
  );
  if (!company) throw new Error(`No company has the code "${code}". Add it with create-company.`);
  return company;
}
