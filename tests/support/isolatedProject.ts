// An emulator project in which no trigger runs, so a test decides what is stored and which handler
// sees it. The `store` functions write documents in their published form and validate nothing.
import { randomUUID } from 'node:crypto';
import type { DocumentData } from 'firebase-admin/firestore';
import { JOB_CONTENT } from './sampleData';
import { connectDispatcher } from '@/dev/dispatcher/connection';
import { getAssignmentId } from '@/domain/assignments';
import type { Absence, Assignment, Company, Job, StatusEvent, Worker } from '@/domain/documents';
import type { Dependencies } from '@/functions/src/dependencies';
import type { PushDelivery } from '@/functions/src/push/types';

export const ISOLATED_PROJECT_ID = 'demo-isolated';
export const dispatcher = connectDispatcher(ISOLATED_PROJECT_ID);
export const { firestore } = dispatcher;

export const BEFORE_JOB = '2027-05-10T09:00:00.000Z';
export const AFTER_JOB = '2027-05-12T15:00:00.000Z';

type TestDependencies = Dependencies & { sentPushes: PushDelivery[] };

export function createDependencies(
  now = BEFORE_JOB,
  unregisteredTokens: string[] = [],
): TestDependencies {
  const sentPushes: PushDelivery[] = [];
  return {
    firestore,
    getNow: () => new Date(now),
    pushSender: {
      sendPushes(deliveries) {
        sentPushes.push(...deliveries);
        return Promise.resolve({ unregisteredTokens });
      },
    },
    sentPushes,
  };
}

export async function storeDocument<Document extends { id: string }>(
  collectionName: string,
  document: Document,
): Promise<Document> {
  const { id, ...fields } = document;
  await firestore.collection(collectionName).doc(id).set(fields);
  return document;
}

export async function updateFields(
  collectionName: string,
  { id }: { id: string },
  fields: DocumentData,
): Promise<void> {
  await firestore.collection(collectionName).doc(id).update(fields);
}

/** Returns the stored fields, which no schema has normalized. */
export async function readFields(
  collectionName: string,
  { id }: { id: string },
): Promise<DocumentData | undefined> {
  return (await firestore.collection(collectionName).doc(id).get()).data();
}

export async function readCompanyDocuments(
  collectionPath: string,
  { companyId }: { companyId: string },
): Promise<DocumentData[]> {
  const { docs } = await firestore
    .collection(collectionPath)
    .where('companyId', '==', companyId)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

export function readRevisions(member: Assignment): Promise<DocumentData[]> {
  return readCompanyDocuments(`timeEntries/${member.id}/revisions`, member);
}

export function storeCompany(fields: Partial<Company> = {}): Promise<Company> {
  const id = randomUUID();
  const company = { id, name: 'Test Staffing', code: id.toUpperCase(), timeZone: 'Europe/Berlin' };
  return storeDocument('companies', { ...company, ...fields });
}

export function getPushToken(workerId: string): string {
  return `token-${workerId}`;
}

export function storeWorker(companyId: string, fields: Partial<Worker> = {}): Promise<Worker> {
  const id = randomUUID();
  return storeDocument<Worker>('workers', {
    id,
    companyId,
    name: 'Ada Lindner',
    email: `${id}@test.example`,
    active: true,
    pushToken: getPushToken(id),
    pushPlatform: 'android',
    ...fields,
  });
}

/** Also stores a company, unless `fields` names one. */
export async function storeJob(fields: Partial<Job> = {}): Promise<Job> {
  return storeDocument<Job>('jobs', {
    id: randomUUID(),
    companyId: fields.companyId ?? (await storeCompany()).id,
    ...JOB_CONTENT,
    state: 'open',
    version: 1,
    workerIds: [],
    fieldChanges: [],
    ...fields,
  });
}

/** Also stores a worker, unless `fields` names one. */
export async function storeInvitation(
  job: Job,
  fields: Partial<Assignment> = {},
): Promise<Assignment> {
  const { workerName = 'Ada Lindner' } = fields;
  const workerId = fields.workerId ?? (await storeWorker(job.companyId, { name: workerName })).id;
  return storeDocument<Assignment>('assignments', {
    id: getAssignmentId(job.id, workerId),
    companyId: job.companyId,
    jobId: job.id,
    workerId,
    isTeamLead: false,
    answer: 'pending',
    state: 'invited',
    lastSeenVersion: job.version,
    workerName,
    jobEnd: job.end,
    ...fields,
  });
}

export function storeMember(job: Job, fields: Partial<Assignment> = {}): Promise<Assignment> {
  return storeInvitation(job, { answer: 'accepted', state: 'confirmed', ...fields });
}

export function storeTeamLead(job: Job, fields: Partial<Assignment> = {}): Promise<Assignment> {
  return storeMember(job, { isTeamLead: true, workerName: 'Mara Keller', ...fields });
}

export async function storeCrew(
  jobFields: Partial<Job> = {},
): Promise<{ job: Job; teamLead: Assignment; member: Assignment }> {
  const job = await storeJob(jobFields);
  const [teamLead, member] = await Promise.all([storeTeamLead(job), storeMember(job)]);
  return { job, teamLead, member };
}

/** Workers who must not be able to read or act on the crew of `job`. */
export const NON_LEADER_CASES: [string, (job: Job) => Promise<Assignment>][] = [
  ['an ordinary member', (job) => storeMember(job)],
  [
    'a leader of another job',
    async ({ companyId }) => storeTeamLead(await storeJob({ companyId })),
  ],
  ['a leader who declined', (job) => storeTeamLead(job, { answer: 'declined', state: 'invited' })],
  ['a withdrawn leader', (job) => storeTeamLead(job, { answer: 'withdrawn' })],
  [
    'a leader in another company',
    async (job) => storeTeamLead({ ...job, companyId: (await storeCompany()).id }),
  ],
];

export function buildStatusEvent(member: Assignment): Omit<StatusEvent, 'id'> {
  const { id: assignmentId, companyId, jobId, workerId } = member;
  return {
    companyId,
    assignmentId,
    jobId,
    workerId,
    kind: 'arrived',
    at: JOB_CONTENT.start,
    createdBy: workerId,
  };
}

export function storeStatusEvent(
  member: Assignment,
  fields: Partial<StatusEvent> = {},
): Promise<StatusEvent> {
  return storeDocument('statusEvents', {
    id: randomUUID(),
    ...buildStatusEvent(member),
    ...fields,
  });
}

export function storeAbsence(
  worker: Pick<Worker, 'id' | 'companyId'>,
  fields: Partial<Absence> = {},
): Promise<Absence> {
  return storeDocument<Absence>('absences', {
    id: randomUUID(),
    companyId: worker.companyId,
    workerId: worker.id,
    type: 'vacation',
    from: '2027-06-07',
    to: '2027-06-11',
    state: 'pending',
    ...fields,
  });
}
