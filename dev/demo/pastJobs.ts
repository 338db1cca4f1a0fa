import type { Job, Worker } from '@/domain/documents';
import { ART_HALL, CONGRESS_CENTRE, type DemoSite, EXPO, HOTEL, OPEN_AIR_STAGE } from './demoSites';
import {
  getShiftSpan,
  seedAnswer,
  type SeedContext,
  seedHours,
  seedJob,
  seedSignature,
  type Shift,
} from './seedActions';

interface PastShift extends Shift {
  title: string;
  site: DemoSite;
}

// Reaches into the month before last on any day of the month.
const SIGNED_SHIFTS: PastShift[] = [
  { title: 'Wedding banquet', site: HOTEL, dayOffset: -13, startHour: 15, durationHours: 9 },
  { title: 'Stage teardown', site: OPEN_AIR_STAGE, dayOffset: -19, startHour: 7, durationHours: 8 },
  { title: 'Boat show entry', site: EXPO, dayOffset: -26, startHour: 9, durationHours: 8.5 },
  { title: 'Press lunch', site: CONGRESS_CENTRE, dayOffset: -34, startHour: 9, durationHours: 6 },
  { title: 'Auction evening', site: ART_HALL, dayOffset: -47, startHour: 17, durationHours: 6 },
  { title: 'Awards dinner', site: HOTEL, dayOffset: -62, startHour: 16, durationHours: 7.5 },
];

export type PastJobs = Record<'readyToSign' | 'hoursMissing' | 'corrected' | 'signed', Job>;

/** The first worker of `crew` leads. */
async function seedFinishedJob(
  context: SeedContext,
  shift: PastShift,
  crew: Worker[],
): Promise<Job> {
  const job = await seedJob(context, shift.site, {
    title: shift.title,
    requiredCount: crew.length,
    ...getShiftSpan(context, shift),
  });
  for (const [index, worker] of crew.entries()) {
    await seedAnswer(context, job, worker, {
      isTeamLead: index === 0,
      state: 'finished',
      lastStatusAt: job.end,
    });
  }
  return job;
}

async function seedSignedJob(context: SeedContext, shift: PastShift, crew: Worker[]): Promise<Job> {
  const job = await seedFinishedJob(context, shift, crew);
  for (const worker of crew) await seedHours(context, job, worker);
  await seedSignature(context, job, crew);
  return job;
}

async function seedJobReadyToSign(context: SeedContext): Promise<Job> {
  const { mara, deniz, priya, emile } = context.workers;
  const shift = {
    title: 'Conference lunch',
    site: CONGRESS_CENTRE,
    dayOffset: -1,
    startHour: 8,
    durationHours: 8.5,
  };
  const job = await seedFinishedJob(context, shift, [mara, deniz, priya, emile]);
  for (const worker of [mara, deniz, priya]) await seedHours(context, job, worker);
  await seedHours(context, job, emile, { lateMinutes: 15 });
  return job;
}

async function seedCorrectedJob(context: SeedContext): Promise<Job> {
  const { mara, priya } = context.workers;
  const shift = {
    title: 'Gallery opening',
    site: ART_HALL,
    dayOffset: -5,
    startHour: 17,
    durationHours: 6,
  };
  const job = await seedFinishedJob(context, shift, [priya, mara]);
  await seedHours(context, job, mara);
  await seedHours(context, job, mara, { editor: priya, lateMinutes: 15 });
  return job;
}

export async function seedPastJobs(context: SeedContext): Promise<PastJobs> {
  const { mara, deniz, priya } = context.workers;
  for (const shift of SIGNED_SHIFTS) await seedSignedJob(context, shift, [mara]);
  return {
    readyToSign: await seedJobReadyToSign(context),
    corrected: await seedCorrectedJob(context),
    hoursMissing: await seedFinishedJob(
      context,
      { title: 'Charity ball bar', site: HOTEL, dayOffset: -3, startHour: 19, durationHours: 7 },
      [priya, mara],
    ),
    signed: await seedSignedJob(
      context,
      { title: 'Product launch', site: EXPO, dayOffset: -7, startHour: 8, durationHours: 8.5 },
      [mara, deniz],
    ),
  };
}
