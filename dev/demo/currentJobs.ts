import type { Job } from '@/domain/documents';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@/domain/instants';
import { inviteWorkers } from '../dispatcher/assignments';
import { cancelJob, changeJob } from '../dispatcher/jobs';
import { ART_HALL, CONGRESS_CENTRE, EXPO, HOTEL, OPEN_AIR_STAGE } from './demoSites';
import { getShiftSpan, seedAnswer, type SeedContext, seedJob, seedStatuses } from './seedActions';

const QUARTER_HOUR_MS = 15 * MINUTE_MS;

export type CurrentJobs = Record<
  'running' | 'invitation' | 'overlappingInvitation' | 'changed' | 'confirmed' | 'cancelled',
  Job
>;

/** Mara leads. Tom has sent no status, so he can be reported as a no-show. */
async function seedRunningJob(context: SeedContext): Promise<Job> {
  const { mara, deniz, emile, priya, tom, lea } = context.workers;
  const roundedNowMs = Math.floor(context.now.getTime() / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const start = new Date(roundedNowMs - 3.5 * HOUR_MS).toISOString();
  const end = addMilliseconds(start, 8.5 * HOUR_MS);
  const job = await seedJob(context, CONGRESS_CENTRE, {
    title: 'Congress catering',
    start,
    end,
    requiredCount: 5,
  });

  await seedAnswer(context, job, mara, { isTeamLead: true });
  for (const worker of [deniz, emile, priya, tom]) await seedAnswer(context, job, worker);
  await seedAnswer(context, job, lea, { answer: 'declined', declineReason: 'Exam that day' });

  await seedStatuses(context, job, mara, { onTheWay: -45, arrived: -12, started: 0 });
  await seedStatuses(context, job, deniz, { arrived: -5, started: 2 });
  await seedStatuses(context, job, emile, { started: 15 });
  await seedStatuses(context, job, priya, { started: 0 });
  return job;
}

export async function seedCurrentJobs(context: SeedContext): Promise<CurrentJobs> {
  const { mara, deniz } = context.workers;
  const jobs: CurrentJobs = {
    running: await seedRunningJob(context),
    invitation: await seedJob(context, HOTEL, {
      title: 'Gala dinner service',
      requiredCount: 8,
      ...getShiftSpan(context, { dayOffset: 3, startHour: 17, durationHours: 8 }),
    }),
    overlappingInvitation: await seedJob(context, EXPO, {
      title: 'Trade fair cloakroom',
      requiredCount: 4,
      ...getShiftSpan(context, { dayOffset: 6, startHour: 9, durationHours: 8.5 }),
    }),
    changed: await seedJob(context, OPEN_AIR_STAGE, {
      title: 'Stage build-up',
      requiredCount: 6,
      ...getShiftSpan(context, { dayOffset: 6, startHour: 8, durationHours: 7 }),
    }),
    confirmed: await seedJob(context, ART_HALL, {
      title: 'Museum night bar',
      requiredCount: 3,
      ...getShiftSpan(context, { dayOffset: 8, startHour: 18, durationHours: 5.5 }),
    }),
    cancelled: await seedJob(context, HOTEL, {
      title: 'Terrace reception',
      requiredCount: 4,
      ...getShiftSpan(context, { dayOffset: 10, startHour: 16, durationHours: 6 }),
    }),
  };

  for (const job of [jobs.invitation, jobs.overlappingInvitation]) {
    await inviteWorkers(context.dispatcher, job.id, [mara, deniz]);
  }
  for (const job of [jobs.changed, jobs.confirmed, jobs.cancelled])
    await seedAnswer(context, job, mara);
  await seedAnswer(context, jobs.confirmed, deniz);

  await changeJob(context.dispatcher, jobs.changed.id, {
    start: addMilliseconds(jobs.changed.start, -HOUR_MS),
    notes: 'Safety boots and gloves are required. The trucks arrive an hour earlier.',
  });
  await cancelJob(context.dispatcher, jobs.cancelled.id);
  return jobs;
}
