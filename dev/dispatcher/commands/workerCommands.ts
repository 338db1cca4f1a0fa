import type { Company } from '@/domain/documents';
import { getJobTimeZone } from '@/domain/jobs';
import { selectLanguage } from '@/domain/languages';
import { buildJobMessage, JOB_PUSH_KINDS } from '@/functions/src/push/pushTexts';
import type { Command } from 'commander';
import { createCompany, readCompanyByCode } from '../companies';
import { parseChoice } from '../input';
import { formatWorkers } from '../tables';
import {
  createWorker,
  deactivateWorker,
  listWorkers,
  readWorkerByEmail,
  sendPush,
  type WorkerInput,
} from '../workers';
import {
  type CommandContext,
  type CompanyOptions,
  createCompanyOption,
  resolveJobAndWorker,
} from './context';

export function addWorkerCommands(program: Command, { dispatcher, print }: CommandContext): void {
  program
    .command('create-company')
    .description('add a company')
    .requiredOption('--name <text>', 'company name')
    .requiredOption('--code <code>', 'code that workers enter to sign in')
    .requiredOption('--time-zone <zone>', 'IANA time zone, such as Europe/Berlin')
    .option('--logo-url <url>', 'logo image')
    .option('--dispatch-phone <number>', 'number that workers can call')
    .action(async (options: Omit<Company, 'id'>) => {
      const company = await createCompany(dispatcher, options);
      print(`Created company ${company.name} with code ${company.code}`);
    });

  program
    .command('create-worker')
    .description('add a worker with a sign-in account')
    .requiredOption('--name <text>', 'full name')
    .requiredOption('--email <email>', 'sign-in e-mail')
    .requiredOption('--password <text>', 'sign-in password')
    .addOption(createCompanyOption())
    .action(async (options: WorkerInput & CompanyOptions) => {
      const company = await readCompanyByCode(dispatcher, options.company);
      const worker = await createWorker(dispatcher, company, options);
      print(`Created worker ${worker.name} <${worker.email}> in ${company.code}`);
    });

  program
    .command('list-workers')
    .description("list a company's workers")
    .addOption(createCompanyOption())
    .action(async (options: CompanyOptions) => {
      const company = await readCompanyByCode(dispatcher, options.company);
      print(formatWorkers(await listWorkers(dispatcher, company)));
    });

  program
    .command('deactivate-worker <email>')
    .description("end a worker's access")
    .addOption(createCompanyOption())
    .action(async (email: string, options: CompanyOptions) => {
      const company = await readCompanyByCode(dispatcher, options.company);
      const worker = await readWorkerByEmail(dispatcher, company, email);
      await deactivateWorker(dispatcher, worker.id);
      print(`Deactivated ${worker.name}`);
    });

  program
    .command('send-push <jobId> <email>')
    .description('send a worker a push about a job, changing no data')
    .option('--kind <kind>', JOB_PUSH_KINDS.join(', '), 'invitation')
    .action(async (jobId: string, email: string, options: { kind: string }) => {
      const kind = parseChoice(options.kind, JOB_PUSH_KINDS, 'kind');
      const { job, company, worker } = await resolveJobAndWorker(dispatcher, jobId, email);
      const language = selectLanguage(worker.locale ? [worker.locale] : []);
      await sendPush(
        dispatcher,
        worker.id,
        buildJobMessage(kind, job, getJobTimeZone(job, company), language),
      );
      print(`Sent the ${kind} push to ${worker.name}`);
    });
}
