import { dispatcher, readStoredJob } from '../support/fixtures';
import { type DemoCompany, seedDemoCompany } from '@/dev/demo/seedDemoCompany';
import { readAssignment } from '@/dev/dispatcher/assignments';
import { readJobReport } from '@/dev/dispatcher/jobReport';
import { getAssignmentId } from '@/domain/assignments';
import type { Assignment, Job, Worker } from '@/domain/documents';
import { getUnseenChanges } from '@/domain/jobChanges';
import { getNoShowRefusal } from '@/domain/noShows';

const SEED_TIMEOUT_MS = 180_000;

let demo: DemoCompany;

function readDemoAssignment(job: Job, worker: Worker): Promise<Assignment> {
  return readAssignment(dispatcher, getAssignmentId(job.id, worker.id));
}

beforeAll(async () => {
  demo = await seedDemoCompany(dispatcher, { code: `DEMO${Date.now()}` });
}, SEED_TIMEOUT_MS);

describe('the demo company', () => {
  it('has a member whom the leader can report as a no-show at once', async () => {
    const job = demo.jobs.running;
    const now = new Date();
    const reporter = await readDemoAssignment(job, demo.workers.mara);
    const member = await readDemoAssignment(job, demo.workers.tom);

    expect(
      getNoShowRefusal({ job, reporter, member, reportedAt: now.toISOString(), now }),
    ).toBeNull();
  });

  it('has a crew whose entries are all ready to be signed', async () => {
    const { members } = await readJobReport(dispatcher, demo.jobs.readyToSign.id);

    expect(new Set(members.map(({ timeEntry }) => timeEntry?.state))).toEqual(
      new Set(['submitted']),
    );
  });

  it('has a job change that the leader has not seen', async () => {
    const job = await readStoredJob(demo.jobs.changed);
    const { lastSeenVersion } = await readDemoAssignment(job, demo.workers.mara);

    const changes = getUnseenChanges(job, lastSeenVersion ?? job.version);

    expect(changes.map(({ field }) => field)).toEqual(['start', 'notes']);
  });
});
