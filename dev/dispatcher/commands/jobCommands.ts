import type { JobContent } from '@/domain/documents';
import { type Command, Option } from 'commander';
import { readCompanyByCode } from '../companies';
import { parseDecimal, parseInteger } from '../input';
import { readJobReport } from '../jobReport';
import { cancelJob, changeJob, createJob, listJobs } from '../jobs';
import { formatJobReport, formatJobs } from '../tables';
import { type CommandContext, type CompanyOptions, createCompanyOption } from './context';

type CreateJobOptions = Omit<JobContent, 'description'> & { description?: string } & CompanyOptions;

/** Each option is named after the job field that it sets. */
function addContentOptions(command: Command, { isNewJob }: { isNewJob: boolean }): Command {
  const essentialOptions = [
    new Option('--title <text>', 'job title'),
    new Option('--customer-name <text>', 'customer'),
    new Option('--start <time>', 'such as "2027-05-12 8:00", in the time zone of the job'),
    new Option('--end <time>', 'in the same form as --start'),
    new Option('--site-address <text>', 'full address of the site'),
    new Option('--site-city <text>', 'city shown on the job card'),
    new Option('--lat <degrees>', 'latitude of the site').argParser((text) =>
      parseDecimal(text, 'lat'),
    ),
    new Option('--lng <degrees>', 'longitude of the site').argParser((text) =>
      parseDecimal(text, 'lng'),
    ),
    new Option('--required-count <count>', 'number of workers needed').argParser((text) =>
      parseInteger(text, 'requiredCount'),
    ),
  ];
  for (const option of essentialOptions) {
    command.addOption(
      isNewJob ? option.makeOptionMandatory().helpGroup('Required options:') : option,
    );
  }
  return command
    .option('--description <text>', 'what the work involves')
    .option('--notes <text>', "dispatcher's notes")
    .option('--contact-role <text>', 'whom to ask for on site')
    .option('--contact-phone <number>', 'number of the site contact')
    .option('--time-zone <zone>', "IANA time zone, if not the company's");
}

export function addJobCommands(program: Command, { dispatcher, print }: CommandContext): void {
  addContentOptions(program.command('create-job'), { isNewJob: true })
    .description('add a job and print its ID')
    .addOption(createCompanyOption())
    .action(async (options: CreateJobOptions) => {
      const company = await readCompanyByCode(dispatcher, options.company);
      const job = await createJob(dispatcher, company, { description: '', ...options });
      print(`Created job ${job.id}`);
    });

  program
    .command('list-jobs')
    .description("list a company's jobs with their IDs")
    .addOption(createCompanyOption())
    .action(async (options: CompanyOptions) => {
      const company = await readCompanyByCode(dispatcher, options.company);
      print(formatJobs(await listJobs(dispatcher, company), company));
    });

  program
    .command('show-job <jobId>')
    .description('show answers, statuses, problems, hours, no-shows and signatures')
    .action(async (jobId: string) => {
      print(formatJobReport(await readJobReport(dispatcher, jobId)));
    });

  addContentOptions(program.command('change-job <jobId>'), { isNewJob: false })
    .description('change the given fields and notify the workers')
    .action(async (jobId: string, changes: Partial<JobContent>) => {
      const changedFields = await changeJob(dispatcher, jobId, changes);
      print(
        changedFields.length > 0
          ? `Changed ${changedFields.join(', ')}`
          : 'No field differs; nothing changed',
      );
    });

  program
    .command('cancel-job <jobId>')
    .description('cancel a job and notify the workers')
    .action(async (jobId: string) => {
      await cancelJob(dispatcher, jobId);
      print(`Cancelled job ${jobId}`);
    });
}
