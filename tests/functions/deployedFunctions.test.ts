// Checks names, region and trigger paths through the Functions emulator. The handlers' own tests
// cover the business rules.
import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import {
  createTestAssignment,
  createTestCompany,
  createTestJob,
  createTestTimeEntry,
  createTestWorker,
  dispatcher,
  readSentPushes,
  readStoredAssignment,
  readStoredJob,
  type TestWorker,
} from '../support/fixtures';
import { buildStatusEvent } from '../support/isolatedProject';
import { WORKED_TIMES } from '../support/sampleData';
import { waitUntil } from '../support/waitUntil';
import { reviewAbsence } from '@/dev/dispatcher/absences';
import { changeJob } from '@/dev/dispatcher/jobs';
import { AUTH_PORT, FUNCTIONS_PORT, LOOPBACK_HOST, PROJECT_ID } from '@/dev/emulatorSettings';
import { getExpectedJob } from '@/domain/answers';
import type { Company, Job } from '@/domain/documents';
import type { PushMessage } from '@/domain/pushMessages';
import { FUNCTIONS_REGION } from '@/domain/requests';

const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test-key' });
const auth = getAuth(app);
const functions = getFunctions(app, FUNCTIONS_REGION);
connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${AUTH_PORT}`, { disableWarnings: true });
connectFunctionsEmulator(functions, LOOPBACK_HOST, FUNCTIONS_PORT);

let company: Company;
let job: Job;
let worker: TestWorker;
let pushToken: string;

async function callFunction(name: string, request: object): Promise<unknown> {
  return (await httpsCallable(functions, name)({ requestId: randomUUID(), ...request })).data;
}

function waitForPush(kind: string): Promise<PushMessage> {
  return waitUntil(`a ${kind} push is sent`, async () =>
    (await readSentPushes(pushToken)).find(({ data }) => data.kind === kind),
  );
}

beforeAll(async () => {
  company = await createTestCompany();
  worker = await createTestWorker(company);
  pushToken = randomUUID();
  await dispatcher.firestore.doc(`workers/${worker.id}`).update({ pushToken, pushPlatform: 'ios' });
});

beforeEach(async () => {
  job = await createTestJob(company);
  await signInWithEmailAndPassword(auth, worker.email, worker.password);
});

afterAll(() => deleteApp(app));

describe('the callables', () => {
  it('serve getCompanyByCode without sign-in', async () => {
    await signOut(auth);

    expect(await callFunction('getCompanyByCode', { code: company.code })).toEqual({
      id: company.id,
      name: company.name,
    });
  });

  it('fail without a refusal reason when the caller is signed out', async () => {
    await signOut(auth);

    await expect(callFunction('submitTimeEntry', {})).rejects.toMatchObject({
      code: 'functions/unauthenticated',
      details: undefined,
    });
  });

  it.each(['reportNoShow', 'saveSignature'])('return the refusal reason of %s', async (name) => {
    await expect(callFunction(name, {})).rejects.toMatchObject({
      details: { reason: 'invalidRequest' },
    });
  });

  it('act for the signed-in worker', async () => {
    const invitation = await createTestAssignment(job, worker);

    await callFunction('answerInvitation', {
      assignmentId: invitation.id,
      answer: 'accepted',
      expectedJob: getExpectedJob(job),
    });

    expect(await readStoredAssignment(invitation)).toMatchObject({ answer: 'accepted' });
  });
});

describe('the triggers', () => {
  it('announce an invitation', async () => {
    await createTestAssignment(job, worker);

    expect(await waitForPush('invitation')).toMatchObject({ title: 'New job invitation' });
  });

  it('version and announce a job change', async () => {
    await createTestAssignment(job, worker, { answer: 'accepted' });

    await changeJob(dispatcher, job.id, { notes: 'Gate 2' });

    expect(await waitForPush('change')).toMatchObject({ data: { jobId: job.id } });
    expect(await readStoredJob(job)).toMatchObject({ version: 2 });
  });

  it('apply a status', async () => {
    const member = await createTestAssignment(job, worker, { answer: 'accepted' });

    await dispatcher.firestore.collection('statusEvents').add(buildStatusEvent(member));

    await waitUntil(
      'the status is applied',
      async () => (await readStoredAssignment(member)).lastStatusAt,
    );
    expect(await readStoredAssignment(member)).toMatchObject({ state: 'arrived' });
  });

  it('announce a correction', async () => {
    const teamLead = await createTestWorker(company);
    await createTestAssignment(job, teamLead, { answer: 'accepted', isTeamLead: true });
    const member = await createTestAssignment(job, worker, { answer: 'accepted' });
    await createTestTimeEntry(member, { ...WORKED_TIMES, breaks: [] });
    await signInWithEmailAndPassword(auth, teamLead.email, teamLead.password);

    await callFunction('submitTimeEntry', { assignmentId: member.id, ...WORKED_TIMES });

    expect(await waitForPush('correction')).toMatchObject({ data: { jobId: job.id } });
  });

  it('announce an absence decision', async () => {
    const requestId = randomUUID();
    await callFunction('requestAbsence', {
      requestId,
      type: 'sick',
      from: '2027-06-07',
      to: '2027-06-07',
      note: undefined,
    });

    await reviewAbsence(dispatcher, requestId, 'approved');

    expect(await waitForPush('absenceDecision')).toMatchObject({ title: 'Absence approved' });
  });
});
