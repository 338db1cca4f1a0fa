import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField } from 'firebase/firestore';
import {
  buildStatusEvent,
  firestore,
  storeAbsence,
  storeJob,
  storeMember,
} from '../support/isolatedProject';
import {
  type Client,
  closeClients,
  connectAs,
  loadRules,
  LOST_ACCESS_CASES,
  LOST_COMPANY_ACCESS_CASES,
} from './clients';
import { ALL_COLLECTIONS, type CrewRecords, storeCrewRecords } from './records';
import { type Assignment, PROGRESS_STATUSES } from '@/domain/documents';
import { MAX_FREE_TEXT_LENGTH } from '@/domain/limits';

let records: CrewRecords;
let owner: Client;

beforeAll(async () => {
  await loadRules();
  records = await storeCrewRecords();
  owner = connectAs(records.member.workerId);
});
afterAll(closeClients);

function createStatusEvent(
  client: Client,
  member: Assignment,
  overrides: object = {},
): Promise<void> {
  return client
    .doc(`statusEvents/${randomUUID()}`)
    .set({ ...buildStatusEvent(member), ...overrides });
}

const OWNER_WRITES: [string, (client: Client, records: CrewRecords) => Promise<void>][] = [
  [
    'marking a version as seen',
    (client, { paths }) => client.doc(paths.assignments).update({ lastSeenVersion: 2 }),
  ],
  [
    'cancelling an absence',
    (client, { paths }) => client.doc(paths.absences).update({ state: 'cancelled' }),
  ],
  ['sending a status', (client, { member }) => createStatusEvent(client, member)],
  [
    'repeating a status',
    (client, { paths, member }) => client.doc(paths.statusEvents).set(buildStatusEvent(member)),
  ],
];

describe.each(OWNER_WRITES)('%s', (_, write) => {
  it('is allowed for the owner, also when repeated', async () => {
    await assertSucceeds(write(owner, records));
    await assertSucceeds(write(owner, records));
  });

  it("is denied for the owner's team leader", async () => {
    await assertFails(write(connectAs(records.teamLead.workerId), records));
  });

  it.each(LOST_COMPANY_ACCESS_CASES)('is denied for an owner who %s', async (_, revokeAccess) => {
    const formerRecords = await storeCrewRecords();

    await assertFails(write(await revokeAccess(formerRecords.member.workerId), formerRecords));
  });
});

describe.each(ALL_COLLECTIONS)('a document in %s', (collectionName) => {
  it('cannot be deleted', async () => {
    await assertFails(owner.doc(records.paths[collectionName]).delete());
  });

  it('cannot be given an unknown field', async () => {
    await assertFails(owner.doc(records.paths[collectionName]).update({ isPremium: true }));
  });
});

describe('server-written documents', () => {
  it.each(ALL_COLLECTIONS.filter((name) => name !== 'statusEvents'))(
    'cannot be created in %s',
    async (collectionName) => {
      const snapshot = await firestore.doc(records.paths[collectionName]).get();

      await assertFails(owner.collection(collectionName).add({ ...snapshot.data() }));
    },
  );

  it.each(['member', 'teamLead'] as const)(
    'include time entries, which the %s cannot update',
    async (role) => {
      await assertFails(
        connectAs(records[role].workerId)
          .doc(records.paths.timeEntries)
          .update({ netMinutes: 600 }),
      );
    },
  );
});

describe('a worker document', () => {
  it.each([
    ['a registration', { pushToken: 'token', pushPlatform: 'ios', locale: 'de-DE' }],
    ['a null token', { pushToken: null, pushPlatform: null }],
    ['a deleted token', { pushToken: deleteField(), pushPlatform: deleteField() }],
  ])('accepts %s from its owner', async (_, fields) => {
    await assertSucceeds(owner.doc(records.paths.workers).update(fields));
  });

  it.each([
    ['a change of active', { active: false }],
    ['a change of company', { companyId: 'another-company' }],
    ['a change of name', { name: 'Another Name' }],
    ['a numeric token', { pushToken: 7 }],
    ['an oversized token', { pushToken: 'x'.repeat(1025) }],
    ['an unknown platform', { pushPlatform: 'web' }],
    ['an oversized locale', { locale: 'x'.repeat(101) }],
  ])('rejects %s', async (_, fields) => {
    await assertFails(owner.doc(records.paths.workers).update(fields));
  });

  it("rejects a colleague's token", async () => {
    await assertFails(
      connectAs(records.teamLead.workerId)
        .doc(records.paths.workers)
        .update({ pushToken: 'token' }),
    );
  });

  it.each(LOST_ACCESS_CASES)('cannot be written by an owner who %s', async (_, revokeAccess) => {
    const { workerId } = await storeMember(records.job);
    const client = await revokeAccess(workerId);

    await assertFails(
      client.doc(`workers/${workerId}`).set({ pushToken: 'token' }, { merge: true }),
    );
  });
});

describe('an assignment', () => {
  it.each([
    { isTeamLead: true },
    { answer: 'declined' },
    { state: 'finished' },
    { lastSeenVersion: '2' },
    { lastSeenVersion: -1 },
    { lastSeenVersion: 1.5 },
  ])('rejects %j from its owner', async (fields) => {
    await assertFails(owner.doc(records.paths.assignments).update(fields));
  });
});

describe('an absence', () => {
  it.each([
    ['pending', { state: 'approved' }],
    ['pending', { state: 'cancelled', to: '2027-06-30' }],
    ['approved', { state: 'cancelled' }],
    ['rejected', { state: 'cancelled' }],
    ['cancelled', { state: 'pending' }],
  ] as const)('that is %s rejects %j', async (state, fields) => {
    const { workerId, companyId } = records.member;
    const absence = await storeAbsence({ id: workerId, companyId }, { state });

    await assertFails(owner.doc(`absences/${absence.id}`).update(fields));
  });
});

describe('a status event', () => {
  it.each([...PROGRESS_STATUSES, 'problem'])('can have the kind %s', async (kind) => {
    await assertSucceeds(createStatusEvent(owner, records.member, { kind }));
  });

  it('can have a note of the maximum length', async () => {
    await assertSucceeds(
      createStatusEvent(owner, records.member, { note: 'ö'.repeat(MAX_FREE_TEXT_LENGTH) }),
    );
  });

  it.each([
    ['an unknown kind', { kind: 'noShow' }],
    ['an unknown field', { isTeamLead: true }],
    ['an oversized note', { note: 'x'.repeat(MAX_FREE_TEXT_LENGTH + 1) }],
    ['a time with an offset', { at: '2027-05-12T08:00:00.000+02:00' }],
    ['a date that does not exist', { at: '2027-02-30T08:00:00.000Z' }],
    ['a timestamp', { at: new Date() }],
    ['another author', { createdBy: 'another-worker' }],
    ['another job', { jobId: 'another-job' }],
    ['another company', { companyId: 'another-company' }],
  ])('cannot have %s', async (_, overrides) => {
    await assertFails(createStatusEvent(owner, records.member, overrides));
  });

  it('cannot be changed', async () => {
    await assertFails(owner.doc(records.paths.statusEvents).update({ kind: 'started' }));
  });

  it.each<Partial<Assignment>>([{ answer: 'withdrawn' }, { state: 'noShow' }])(
    'is accepted on a booking that now has %j',
    async (fields) => {
      const member = await storeMember(await storeJob(), fields);

      await assertSucceeds(createStatusEvent(connectAs(member.workerId), member));
    },
  );

  it.each(['pending', 'declined', 'withdrawn'] as const)(
    'is denied on a %s invitation that was never accepted',
    async (answer) => {
      const invitation = await storeMember(records.job, { answer, state: 'invited' });

      await assertFails(createStatusEvent(connectAs(invitation.workerId), invitation));
    },
  );
});
