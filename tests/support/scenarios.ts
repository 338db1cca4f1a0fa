// Starting situations shared by the acceptance and browser tests.
import { buildInstant, JOB_TIME_ZONE } from './domainBuilders';
import {
  createTestAssignment,
  createTestCompany,
  createTestJob,
  createTestWorker,
  dispatcher,
  readStoredTimeEntry,
  readStoredWorker,
} from './fixtures';
import { waitUntil } from './waitUntil';
import type { AssignmentFields } from '@/dev/dispatcher/assignments';
import { getDateInZone, shiftDate } from '@/domain/calendarDates';
import type { Assignment, JobContent, Worker } from '@/domain/documents';
import { addMilliseconds, HOUR_MS, MINUTE_MS, truncateToMinute } from '@/domain/instants';

const TODAY = getDateInZone(new Date().toISOString(), JOB_TIME_ZONE);

/** Far enough ahead that the job is never the current one by the real clock. */
export const JOB_DATE = shiftDate(TODAY, { days: 3 });

export const ACCEPTED = { answer: 'accepted', state: 'confirmed' } as const;

/** The instant of `wallTime` in Berlin on `JOB_DATE`. */
export function getJobInstant(wallTime: string) {
  return buildInstant(`${JOB_DATE}T${wallTime}`);
}

export function getJobSpan(start: string, end: string) {
  return { start: getJobInstant(start), end: getJobInstant(end) };
}

export const PLANNED_TIMES = { ...getJobSpan('08:00', '16:30'), breaks: [] };

/** An eight-hour span that began `minutes` ago by the real clock, which the server also checks. */
export function getRunningSpan(minutes: number) {
  const start = truncateToMinute(new Date(Date.now() - minutes * MINUTE_MS).toISOString());
  return { start, end: addMilliseconds(start, 8 * HOUR_MS) };
}

export async function createWorkerScenario() {
  const company = await createTestCompany();
  return { company, worker: await createTestWorker(company) };
}

/** One worker on one job, by default invited to 08:00–16:30 on `JOB_DATE`. */
export async function createJobScenario(
  fields: AssignmentFields = {},
  content: Partial<JobContent> = {},
) {
  const { company, worker } = await createWorkerScenario();
  const job = await createTestJob(company, { ...getJobSpan('08:00', '16:30'), ...content });
  return { company, worker, job, assignment: await createTestAssignment(job, worker, fields) };
}

/** Ada Lindner leads a job that Tom Berg has also accepted. */
export async function createCrewScenario(
  content: Partial<JobContent> = {},
  memberFields: AssignmentFields = ACCEPTED,
) {
  const scenario = await createJobScenario({ ...ACCEPTED, isTeamLead: true }, content);
  const member = await createTestWorker(scenario.company, { name: 'Tom Berg' });
  return {
    ...scenario,
    member,
    memberAssignment: await createTestAssignment(scenario.job, member, memberFields),
  };
}

export function waitForTimeEntry(assignment: Assignment, state = 'submitted') {
  return waitUntil(`the time entry is ${state}`, async () => {
    const entry = await readStoredTimeEntry(assignment);
    return entry?.state === state && entry;
  });
}

export function waitForPushToken(worker: Worker) {
  return waitUntil(
    'the push token is stored',
    async () => (await readStoredWorker(worker)).pushToken,
  );
}

export async function readCreationTimeMs(documentPath: string) {
  return (await dispatcher.firestore.doc(documentPath).get()).createTime!.toMillis();
}
