import { getAssignmentId } from '@/domain/assignments';
import type { Command } from 'commander';
import { inviteWorkers, revertNoShow, withdrawAssignment } from '../assignments';
import { type CommandContext, resolveJobAndWorker } from './context';

export function addAssignmentCommands(
  program: Command,
  { dispatcher, print }: CommandContext,
): void {
  program
    .command('invite-workers <jobId> <emails...>')
    .description('invite workers to a job')
    .option('--team-lead', 'invite them as team leaders', false)
    .action(async (jobId: string, typedEmails: string[], options: { teamLead: boolean }) => {
      const emails = typedEmails.flatMap((text) => text.split(/[\s,;]+/)).filter(Boolean);
      const matches = await Promise.all(
        emails.map((email) => resolveJobAndWorker(dispatcher, jobId, email)),
      );
      const workers = matches.map(({ worker }) => worker);
      const invitedWorkers = await inviteWorkers(dispatcher, jobId, workers, {
        isTeamLead: options.teamLead,
      });

      const skippedWorkers = workers.filter(
        ({ id }) => !invitedWorkers.some((worker) => worker.id === id),
      );
      for (const { name } of invitedWorkers) print(`Invited ${name}`);
      for (const { name } of skippedWorkers) print(`Skipped ${name}: already invited or booked`);
    });

  program
    .command('withdraw-assignment <jobId> <email>')
    .description('take a worker off a job')
    .action(async (jobId: string, email: string) => {
      const { job, worker } = await resolveJobAndWorker(dispatcher, jobId, email);
      await withdrawAssignment(dispatcher, getAssignmentId(job.id, worker.id));
      print(`Withdrew ${worker.name} from ${job.title}`);
    });

  program
    .command('revert-no-show <jobId> <email>')
    .description("undo a no-show, so that the worker's hours can be signed and invoiced")
    .action(async (jobId: string, email: string) => {
      const { job, worker } = await resolveJobAndWorker(dispatcher, jobId, email);
      await revertNoShow(dispatcher, getAssignmentId(job.id, worker.id));
      print(`Reverted the no-show of ${worker.name}`);
    });
}
