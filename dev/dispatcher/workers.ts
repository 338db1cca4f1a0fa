import { emailSchema } from '@/domain/credentials';
import { type Company, type Worker, workerSchema } from '@/domain/documents';
import type { PushMessage } from '@/domain/pushMessages';
import { FirebaseAuthError } from 'firebase-admin/auth';
import * as v from 'valibot';
import { createFakePushSender } from '../fakes/fakePushSender';
import type { Dispatcher } from './connection';
import { queryByCompany, readDocument, readDocuments } from './documents';
import { parseInput, requiredTextSchema } from './input';

// The minimum that Firebase Authentication accepts.
const MIN_PASSWORD_LENGTH = 6;

const workerInputSchema = v.object({ name: requiredTextSchema, email: emailSchema });

export interface WorkerInput {
  name: string;
  email: string;
  password: string;
}

/** Creates the Auth user and the worker document that shares its ID. */
export async function createWorker(
  { auth, firestore }: Dispatcher,
  company: Pick<Company, 'id'>,
  input: WorkerInput,
): Promise<Worker> {
  const { name, email } = parseInput(workerInputSchema, input, 'worker');
  const { password } = input;
  if (password.length < MIN_PASSWORD_LENGTH) {
    throw new Error(`Invalid password: Expected at least ${MIN_PASSWORD_LENGTH} characters`);
  }

  const { uid } = await auth.createUser({ email, password }).catch((error: unknown) => {
    const isDuplicate =
      error instanceof FirebaseAuthError && error.code === 'auth/email-already-exists';
    throw isDuplicate ? new Error(`An account with e-mail ${email} already exists`) : error;
  });
  const fields = { companyId: company.id, name, email, active: true };
  await firestore.doc(`workers/${uid}`).create(fields);
  return { id: uid, ...fields };
}

export async function listWorkers(dispatcher: Dispatcher, company: Company): Promise<Worker[]> {
  const workers = await readDocuments(queryByCompany(dispatcher, 'workers', company), workerSchema);
  return workers.sort((first, second) => first.name.localeCompare(second.name, 'en'));
}

export async function readWorkerByEmail(
  dispatcher: Dispatcher,
  company: Company,
  typedEmail: string,
): Promise<Worker> {
  const email = parseInput(emailSchema, typedEmail, 'email');
  const query = queryByCompany(dispatcher, 'workers', company).where('email', '==', email);
  const [worker] = await readDocuments(query, workerSchema);
  if (!worker) throw new Error(`Company ${company.code} has no worker with e-mail ${email}`);
  return worker;
}

export async function deactivateWorker({ firestore }: Dispatcher, workerId: string): Promise<void> {
  await firestore.doc(`workers/${workerId}`).update({ active: false });
}

/** Emits `message` through the fake sender to the worker's registered token. */
export async function sendPush(
  dispatcher: Dispatcher,
  workerId: string,
  message: PushMessage,
): Promise<void> {
  const worker = await readDocument(dispatcher, 'workers', workerSchema, workerId);
  const { pushToken: token, pushPlatform: platform } = worker;
  if (!token || !platform) {
    throw new Error(
      `Worker ${worker.email} has no push token. Sign in to the app as this worker first.`,
    );
  }
  await createFakePushSender(dispatcher.firestore).sendPushes([{ token, platform, message }]);
}
