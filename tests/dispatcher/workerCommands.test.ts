import { randomUUID } from 'node:crypto';
import {
  dispatcher,
  firestore,
  readFields,
  storeAbsence,
  storeCompany,
  storeJob,
  storeWorker,
  updateFields,
} from '../support/isolatedProject';
import { runCommand } from './runCommand';
import { FAKE_PUSH_COLLECTION } from '@/dev/emulatorSettings';
import type { Company, Worker } from '@/domain/documents';

let company: Company;
let worker: Worker;

beforeEach(async () => {
  company = await storeCompany();
  worker = await storeWorker(company.id);
});

function runCreateWorker(email: string, ...args: string[]): Promise<string> {
  const companyOption = `--company= ${company.code.toLowerCase()} `;
  return runCommand(
    'create-worker',
    companyOption,
    '--name= Tom Berg ',
    `--email=${email}`,
    '--password=secret-1',
    ...args,
  );
}

describe('create-company', () => {
  it('refuses a code that exists in another case', async () => {
    const response = runCommand(
      'create-company',
      '--name=Copy',
      `--code=${company.code.toLowerCase()}`,
      '--time-zone=UTC',
    );

    await expect(response).rejects.toThrow(`A company with code "${company.code}" already exists`);
  });
});

describe('create-worker', () => {
  it('stores a clean worker document under the ID of the new account', async () => {
    const email = `${randomUUID()}@example.com`;

    await runCreateWorker(` ${email.toUpperCase()} `);

    const { uid } = await dispatcher.auth.getUserByEmail(email);
    expect(await readFields('workers', { id: uid })).toEqual({
      companyId: company.id,
      name: 'Tom Berg',
      email,
      active: true,
    });
  });

  it('refuses an e-mail that has an account', async () => {
    const email = `${randomUUID()}@example.com`;
    await runCreateWorker(email);

    await expect(runCreateWorker(email)).rejects.toThrow(
      `An account with e-mail ${email} already exists`,
    );
  });

  it.each([
    ['--email=tom', 'Invalid email "tom"'],
    ['--name= ', 'Invalid name'],
    ['--password=abc', 'at least 6 characters'],
    ['--company=UNKNOWN', 'No company has the code "UNKNOWN"'],
  ])('refuses %p', async (option, expectedMessage) => {
    await expect(runCreateWorker('tom@example.com', option)).rejects.toThrow(expectedMessage);
  });
});

describe('list-workers', () => {
  it('sorts accented names alphabetically', async () => {
    for (const name of ['Zed', 'Özil', 'Émi']) await storeWorker(company.id, { name });

    expect(await runCommand('list-workers', `--company=${company.code}`)).toMatch(
      /Ada.*Émi.*Özil.*Zed/s,
    );
  });
});

describe('deactivate-worker', () => {
  it('clears the active flag', async () => {
    await runCommand('deactivate-worker', worker.email, `--company=${company.code}`);

    expect(await readFields('workers', worker)).toMatchObject({ active: false });
  });
});

describe('send-push', () => {
  it("delivers to the worker's token", async () => {
    const job = await storeJob({ companyId: company.id });

    await runCommand('send-push', job.id, worker.email, '--kind=Change');

    const { docs } = await firestore
      .collection(FAKE_PUSH_COLLECTION)
      .where('token', '==', worker.pushToken)
      .get();
    expect(docs.map((snapshot) => snapshot.get('message.data'))).toEqual([
      { kind: 'change', jobId: job.id },
    ]);
  });

  it('refuses a worker without a token', async () => {
    const job = await storeJob({ companyId: company.id });
    await updateFields('workers', worker, { pushToken: null });

    await expect(runCommand('send-push', job.id, worker.email)).rejects.toThrow(
      'has no push token',
    );
  });
});

describe('list-absences', () => {
  it('shows the ID, worker, dates and state', async () => {
    const absence = await storeAbsence(worker);

    const output = await runCommand('list-absences', `--company=${company.code}`);

    expect(output).toMatch(
      new RegExp(`${absence.id}.*Ada Lindner.*2027-06-07.*2027-06-11.*pending`),
    );
  });
});

describe('review-absence', () => {
  it.each([
    [' Approve', 'approved'],
    ['reject', 'rejected'],
  ])('with %p sets the state %s', async (decision, state) => {
    const absence = await storeAbsence(worker);

    await runCommand('review-absence', absence.id, decision);

    expect(await readFields('absences', absence)).toMatchObject({ state });
  });

  it('refuses an absence that the worker has cancelled', async () => {
    const absence = await storeAbsence(worker, { state: 'cancelled' });

    await expect(runCommand('review-absence', absence.id, 'approve')).rejects.toThrow(
      'already cancelled',
    );
  });

  it('names the possible decisions', async () => {
    await expect(runCommand('review-absence', 'id', 'maybe')).rejects.toThrow('approve, reject');
  });
});
