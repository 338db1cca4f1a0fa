import { sendNoShow, sendOwnHours, sendSignature } from '../support/callables';
import {
  dispatcher,
  readCompanyDocuments,
  readFields,
  storeCompany,
  storeCrew,
  storeInvitation,
  storeJob,
  storeMember,
  storeStatusEvent,
  storeWorker,
} from '../support/isolatedProject';
import { runCommand } from './runCommand';
import { readJob } from '@/dev/dispatcher/jobs';
import { getAssignmentId } from '@/domain/assignments';
import type { Assignment } from '@/domain/documents';

async function runCreateJob(...args: string[]): Promise<string> {
  const output = await runCommand(
    'create-job',
    `--company=${(await storeCompany()).code}`,
    '--title= Gala ',
    '--customer-name=Hotel Meridian',
    '--start=2027-05-12 8:00',
    '--end=2027-05-12 16:30',
    '--site-address=Am Sandtorkai 40',
    '--site-city=Hamburg',
    '--lat=53,54',
    '--lng=9.99',
    '--required-count=3',
    ...args,
  );
  return output.replace('Created job ', '');
}

async function readEmail({ workerId }: Assignment): Promise<string> {
  return (await readFields('workers', { id: workerId }))?.email;
}

describe('create-job', () => {
  it("stores typed values in their clean form, with times in the company's zone", async () => {
    expect(await readFields('jobs', { id: await runCreateJob() })).toMatchObject({
      title: 'Gala',
      start: '2027-05-12T06:00:00.000Z',
      end: '2027-05-12T14:30:00.000Z',
      lat: 53.54,
      state: 'open',
      version: 1,
    });
  });

  it("reads times in the job's own zone", async () => {
    const job = await readJob(dispatcher, await runCreateJob('--time-zone=europe/london'));

    expect(job).toMatchObject({ timeZone: 'Europe/London', start: '2027-05-12T07:00:00.000Z' });
  });

  it.each([
    ['--end=2027-05-12 8:00', 'Expected a time after start'],
    ['--end=2027-05-19 8:01', 'at most 7 days'],
    ['--lat=91', 'Invalid lat 91'],
    ['--required-count=0', 'Invalid requiredCount 0'],
    ['--time-zone=Berlin', 'Expected an IANA time zone'],
    ['--title= ', 'Invalid title'],
  ])('refuses %p', async (option, expectedMessage) => {
    await expect(runCreateJob(option)).rejects.toThrow(expectedMessage);
  });
});

describe('list-jobs', () => {
  it('shows the ID and the local time', async () => {
    const company = await storeCompany();
    const job = await storeJob({ companyId: company.id });

    const output = await runCommand('list-jobs', `--company=${company.code}`);

    expect(output).toMatch(new RegExp(`${job.id}.*2027-05-12 08:00 – 16:30`));
  });
});

describe('change-job', () => {
  it('writes only the fields that differ', async () => {
    const job = await storeJob();

    const output = await runCommand(
      'change-job',
      job.id,
      '--start=2027-05-12 7:00',
      `--title=${job.title}`,
    );

    expect(output).toBe('Changed start');
    expect(await readJob(dispatcher, job.id)).toEqual({
      ...job,
      start: '2027-05-12T05:00:00.000Z',
    });
  });

  it('refuses a start after the stored end', async () => {
    const response = runCommand('change-job', (await storeJob()).id, '--start=2027-05-12 17:00');

    await expect(response).rejects.toThrow('Expected a time after start');
  });
});

describe('cancel-job', () => {
  it('sets the state', async () => {
    const job = await storeJob();

    await runCommand('cancel-job', job.id);

    expect(await readFields('jobs', job)).toMatchObject({ state: 'cancelled' });
  });

  it('refuses a completed job', async () => {
    const job = await storeJob({ state: 'completed' });

    await expect(runCommand('cancel-job', job.id)).rejects.toThrow('already completed');
  });
});

describe('invite-workers', () => {
  it('writes only the fields that a dispatch tool owns', async () => {
    const job = await storeJob();
    const worker = await storeWorker(job.companyId);

    await runCommand('invite-workers', job.id, `${worker.email.toUpperCase()},`, '--team-lead');

    expect(await readFields('assignments', { id: getAssignmentId(job.id, worker.id) })).toEqual({
      companyId: job.companyId,
      jobId: job.id,
      workerId: worker.id,
      isTeamLead: true,
      answer: 'pending',
      state: 'invited',
    });
  });

  it.each([
    ['accepted', 'accepted'],
    ['declined', 'pending'],
  ] as const)('leaves a worker who had %s with the answer %s', async (answer, expectedAnswer) => {
    const job = await storeJob();
    const assignment = await storeInvitation(job, { answer });

    await runCommand('invite-workers', job.id, await readEmail(assignment));

    expect(await readFields('assignments', assignment)).toMatchObject({ answer: expectedAnswer });
  });

  it.each([
    ['is deactivated', { active: false }],
    ['has no worker with e-mail', { companyId: 'another-company' }],
  ])('invites nobody and reports %p when one worker has %j', async (expectedMessage, fields) => {
    const job = await storeJob();
    const workers = [await storeWorker(job.companyId), await storeWorker(job.companyId, fields)];

    const response = runCommand('invite-workers', job.id, ...workers.map(({ email }) => email));

    await expect(response).rejects.toThrow(expectedMessage);
    expect(await readCompanyDocuments('assignments', job)).toEqual([]);
  });
});

describe('withdraw-assignment', () => {
  it('sets the answer and keeps the state', async () => {
    const member = await storeMember(await storeJob(), { state: 'started' });

    await runCommand('withdraw-assignment', member.jobId, await readEmail(member));

    expect(await readFields('assignments', member)).toMatchObject({
      answer: 'withdrawn',
      state: 'started',
    });
  });
});

describe('revert-no-show', () => {
  it('restores the status that the worker sent in the meantime', async () => {
    const member = await storeMember(await storeJob(), { state: 'noShow' });
    const { at } = await storeStatusEvent(member, { kind: 'started' });

    await runCommand('revert-no-show', member.jobId, await readEmail(member));

    expect(await readFields('assignments', member)).toMatchObject({
      state: 'started',
      lastStatusAt: at,
    });
  });

  it('refuses a member who is no no-show', async () => {
    const member = await storeMember(await storeJob());

    await expect(
      runCommand('revert-no-show', member.jobId, await readEmail(member)),
    ).rejects.toThrow('not noShow');
  });
});

describe('show-job', () => {
  it('shows answers, problems, hours, no-shows and the signature at once', async () => {
    const { job, teamLead, member } = await storeCrew();
    await storeInvitation(job, {
      workerName: 'Lea Sommer',
      answer: 'declined',
      declineReason: 'Exam',
    });
    await storeStatusEvent(teamLead, { kind: 'problem', note: 'Gate locked' });
    await sendNoShow(teamLead, member, { comment: 'Called twice' });
    await sendOwnHours([teamLead]);
    await sendSignature(teamLead, [teamLead]);

    const output = await runCommand('show-job', job.id);

    expect(output).toMatch(/Lea Sommer.*declined.*\n.*Exam/);
    expect(output).toMatch(/Mara Keller \(leader\).*08:00 – 16:30.*8 h 0 min.*locked/);
    expect(output).toMatch(/Mara Keller.*2027-05-12 08:00.*Gate locked/);
    expect(output).toMatch(/Ada Lindner.*Called twice.*in effect/);
    expect(output).toMatch(/J\. Hartmann.*2027-05-12 17:00.*8 h 0 min/);
  });
});
