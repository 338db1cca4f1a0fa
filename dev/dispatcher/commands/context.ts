import type { Company, Job, Worker } from '@/domain/documents';
import { Option } from 'commander';
import { DEMO_COMPANY_CODE } from '../../demo/demoCompany';
import { readCompany } from '../companies';
import type { Dispatcher } from '../connection';
import { readJob } from '../jobs';
import { readWorkerByEmail } from '../workers';

export interface CommandContext {
  dispatcher: Dispatcher;
  print: (text: string) => void;
}

export interface CompanyOptions {
  company: string;
}

export function createCompanyOption(): Option {
  return new Option('--company <code>', 'company code').default(DEMO_COMPANY_CODE);
}

/** Resolves the `<jobId> <email>` arguments; the worker must be in the job's company. */
export async function resolveJobAndWorker(
  dispatcher: Dispatcher,
  jobId: string,
  email: string,
): Promise<{ job: Job; company: Company; worker: Worker }> {
  const job = await readJob(dispatcher, jobId);
  const company = await readCompany(dispatcher, job.companyId);
  return { job, company, worker: await readWorkerByEmail(dispatcher, company, email) };
}
