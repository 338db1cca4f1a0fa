import { isConfirmed } from '@/domain/assignments';
import { assignmentSchema, type Company, statusEventSchema } from '@/domain/documents';
import { deriveJobState } from '@/domain/jobs';
import { getEffectiveState } from '@/domain/statuses';
import { createCompany } from '../dispatcher/companies';
import type { Dispatcher } from '../dispatcher/connection';
import { queryByCompany, readDocuments } from '../dispatcher/documents';
import { listJobs } from '../dispatcher/jobs';
import { waitUntil } from '../scripts/waitUntil';
import { type CurrentJobs, seedCurrentJobs } from './currentJobs';
import { seedAbsences } from './demoAbsences';
import { DEMO_COMPANY, DEMO_COMPANY_CODE } from './demoCompany';
import { type DemoWorkers, seedWorkers } from './demoWorkers';
import { type PastJobs, seedPastJobs } from './pastJobs';

const TRIGGER_TIMEOUT_MS = 180_000;

export interface DemoCompany {
  company: Company;
  workers: DemoWorkers;
  /** The jobs as they were created, keyed by their situation for Mara. */
  jobs: CurrentJobs & PastJobs;
}

async function haveTriggersSettled(dispatcher: Dispatcher, demo: DemoCompany): Promise<boolean> {
  const [jobs, assignments, events] = await Promise.all([
    listJobs(dispatcher, demo.company),
    readDocuments(queryByCompany(dispatcher, 'assignments', demo.company), assignmentSchema),
    readDocuments(queryByCompany(dispatcher, 'statusEvents', demo.company), statusEventSchema),
  ]);

  const editedJobIds = [demo.jobs.changed.id, demo.jobs.cancelled.id];
  const areJobsSettled = jobs.every((job) => {
    if (editedJobIds.includes(job.id) && job.version === 1) return false;
    const crew = assignments.filter(({ jobId }) => jobId === job.id).filter(isConfirmed);
    return job.state === deriveJobState(job, crew.length);
  });
  const areAssignmentsSettled = assignments.every(({ id, jobEnd, state }) => {
    const ownEvents = events.filter(({ assignmentId }) => assignmentId === id);
    return Boolean(jobEnd) && state === getEffectiveState(state, ownEvents);
  });
  return areJobsSettled && areAssignmentsSettled;
}

/**
 * Creates the demo company, dated relative to `now`, and resolves once the triggers have derived
 * their fields. Another `code` creates an independent copy with logins at `<code>.example`.
 */
export async function seedDemoCompany(
  dispatcher: Dispatcher,
  { code = DEMO_COMPANY_CODE, now = new Date() } = {},
): Promise<DemoCompany> {
  const company = await createCompany(dispatcher, { ...DEMO_COMPANY, code });
  const workers = await seedWorkers(dispatcher, company);
  const context = { dispatcher, company, workers, now };
  const [currentJobs, pastJobs] = await Promise.all([
    seedCurrentJobs(context),
    seedPastJobs(context),
    seedAbsences(context),
  ]);

  const demo = { company, workers, jobs: { ...currentJobs, ...pastJobs } };
  await waitUntil(
    'the triggers have processed the demo data',
    () => haveTriggersSettled(dispatcher, demo),
    TRIGGER_TIMEOUT_MS,
  );
  return demo;
}
