// Installed apps hold these keys and values. Do not edit them: migrate them instead.
import { openRecordStore } from './recordStore';
import { getWorkerKeyPrefix } from './storageKeys';
import { createFakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { draftSchema } from '@/domain/drafts';
import { openItemStorage } from '@/services/outbox/itemStorage';
import { readAccount } from '@/services/session/accountStorage';

const START = '2027-06-10T06:00:00.000Z';
const END = '2027-06-10T14:30:00.000Z';
const BREAK = { start: '2027-06-10T10:00:00.000Z', end: '2027-06-10T10:30:00.000Z' };
const TIMES = { start: START, end: END, breaks: [BREAK] };
const STROKES_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"><path d="M1 1L8 8"/></svg>';
const job = { id: 'job1', title: 'Stage build', start: START, timeZone: 'Europe/Berlin' };
const absence = { type: 'vacation', from: '2027-08-02', to: '2027-08-13' };
const assignmentId = 'job1_worker1';

const ACTIONS = [
  {
    type: 'answer',
    job,
    payload: {
      assignmentId,
      answer: 'accepted',
      expectedJob: { start: START, end: END, siteAddress: 'Kaistrasse 1' },
    },
  },
  {
    type: 'status',
    job,
    payload: {
      assignmentId,
      companyId: 'company1',
      jobId: 'job1',
      workerId: 'worker1',
      createdBy: 'worker1',
      kind: 'started',
      at: START,
    },
  },
  { type: 'timeEntry', job, payload: { assignmentId, ...TIMES } },
  {
    type: 'noShow',
    job,
    memberName: 'Tom Berg',
    payload: { assignmentId, comment: 'No answer', at: START },
  },
  {
    type: 'signature',
    job,
    payload: {
      jobId: 'job1',
      signerName: 'J. Hartmann',
      strokesSvg: STROKES_SVG,
      signedAt: END,
      signedEntries: [{ assignmentId, ...TIMES }],
    },
  },
  { type: 'absence', payload: absence },
  { type: 'absenceCancellation', absence, payload: { absenceId: 'absence1' } },
];

async function storeValue(key: string, value: object) {
  const storage = createMemoryStorage();
  await storage.setItem(key, JSON.stringify(value));
  return { storage, secureStorage: storage, crashReporter: createFakeCrashReporter() };
}

it.each(ACTIONS)('opens a queued $type', async (action) => {
  const item = { ...action, id: 'item1', attempts: 0, createdAt: END };
  const services = await storeValue('v1/workers/worker1/outbox/000000000000_item1', item);

  expect((await openItemStorage('worker1', services)).initialItems).toEqual([item]);
});

it.each([
  [
    'a form',
    { timedBreaks: [BREAK, { start: END, end: null }], form: { times: TIMES, savedAt: END } },
  ],
  ['a submission', { timedBreaks: [BREAK], submission: { times: TIMES, savedAt: END } }],
])('opens a draft with %s', async (_, draft) => {
  const services = await storeValue('v1/workers/worker1/drafts/job1_worker1', draft);

  const drafts = await openRecordStore(
    getWorkerKeyPrefix('worker1', 'drafts'),
    draftSchema,
    services,
  );

  expect(drafts.store.getState()).toEqual({ [assignmentId]: draft });
});

it('opens a session', async () => {
  const account = {
    worker: { id: 'worker1', name: 'Ada Lindner', email: 'ada@test.example' },
    company: {
      id: 'company1',
      name: 'Test Staffing',
      code: 'TEST',
      timeZone: 'Europe/Berlin',
      logoUrl: null,
    },
  };

  expect(await readAccount(await storeValue('v1/session', account))).toEqual(account);
});
