import type { Command } from 'commander';
import { listAbsences, reviewAbsence } from '../absences';
import { readCompanyByCode } from '../companies';
import { parseChoice } from '../input';
import { formatAbsences } from '../tables';
import { listWorkers } from '../workers';
import { type CommandContext, type CompanyOptions, createCompanyOption } from './context';

export function addAbsenceCommands(program: Command, { dispatcher, print }: CommandContext): void {
  program
    .command('list-absences')
    .description("list a company's absences with their IDs")
    .addOption(createCompanyOption())
    .action(async (options: CompanyOptions) => {
      const company = await readCompanyByCode(dispatcher, options.company);
      const absences = await listAbsences(dispatcher, company);
      print(formatAbsences(absences, await listWorkers(dispatcher, company)));
    });

  program
    .command('review-absence <absenceId> <decision>')
    .description('decide on a pending absence: "approve" or "reject"')
    .action(async (absenceId: string, typedDecision: string) => {
      const decision = parseChoice(typedDecision, ['approve', 'reject'], 'decision');
      const state = decision === 'approve' ? 'approved' : 'rejected';
      await reviewAbsence(dispatcher, absenceId, state);
      print(`Absence ${absenceId} is ${state}`);
    });
}
