import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  firestore,
  NON_LEADER_CASES,
  storeTeamLead,
  storeWorker,
} from '../support/isolatedProject';
import {
  type Client,
  closeClients,
  connectAs,
  loadRules,
  LOST_ACCESS_CASES,
  LOST_COMPANY_ACCESS_CASES,
} from './clients';
import { ALL_COLLECTIONS, type CrewRecords, MEMBER_COLLECTIONS, storeCrewRecords } from './records';
import { WORKER_QUERIES, type WorkerQuery } from './workerQueries';
import type { Assignment, Job } from '@/domain/documents';

const COMPANY_COLLECTIONS = ['companies', 'jobs', ...MEMBER_COLLECTIONS] as const;
const CONFIRMED_LEADER_COLLECTIONS = ['timeEntries', 'signatures', 'noShowReports'] as const;
const CREW_COLLECTIONS = ['assignments', ...CONFIRMED_LEADER_COLLECTIONS] as const;

async function countOwnDocuments(
  client: Client,
  query: WorkerQuery,
  owner: Assignment,
): Promise<number> {
  const snapshot = await client
    .collection(query.collectionName)
    .where('companyId', '==', owner.companyId)
    .where(
      query.ownerField,
      query.ownerField === 'workerIds' ? 'array-contains' : '==',
      owner.workerId,
    )
    .where(query.rangeField, '>=', '2027')
    .where(query.rangeField, '<', '2028')
    .orderBy(query.rangeField, query.direction)
    .get();
  return snapshot.size;
}

function listCrewDocuments(client: Client, collectionName: string, job: Job): Promise<unknown> {
  return client
    .collection(collectionName)
    .where('companyId', '==', job.companyId)
    .where('jobId', '==', job.id)
    .get();
}

let records: CrewRecords;
let client: Client;

beforeAll(loadRules);
afterAll(closeClients);

describe('an active worker', () => {
  beforeAll(async () => {
    records = await storeCrewRecords();
    client = connectAs(records.member.workerId);
  });

  it.each(['workers', ...COMPANY_COLLECTIONS] as const)(
    'gets their own document in %s',
    async (collectionName) => {
      await assertSucceeds(client.doc(records.paths[collectionName]).get());
    },
  );

  it.each(WORKER_QUERIES)('lists their own $collectionName', async (query) => {
    expect(await countOwnDocuments(client, query, records.member)).toBe(1);
  });

  it.each(ALL_COLLECTIONS)("cannot list all of the company's %s", async (collectionName) => {
    await assertFails(
      client.collection(collectionName).where('companyId', '==', records.job.companyId).get(),
    );
  });

  it.each(MEMBER_COLLECTIONS)(
    'cannot list %s without the companyId filter',
    async (collectionName) => {
      await assertFails(
        client.collection(collectionName).where('workerId', '==', records.member.workerId).get(),
      );
    },
  );

  it.each([
    ['revisions', () => `${records.paths.timeEntries}/revisions`],
    ['request receipts', () => `${records.paths.workers}/requests`],
    ['push receipts', () => 'pushReceipts'],
    ['push token registrations', () => 'pushTokens'],
  ])('cannot read or write %s', async (_, getCollectionPath) => {
    const { companyId, workerId } = records.member;
    const { path } = await firestore.collection(getCollectionPath()).add({ companyId, workerId });

    await assertFails(client.doc(path).get());
    await assertFails(client.collection(getCollectionPath()).add({ companyId, workerId }));
  });
});

describe.each(LOST_COMPANY_ACCESS_CASES)('a worker who %s', (_, revokeAccess) => {
  beforeAll(async () => {
    records = await storeCrewRecords();
    client = await revokeAccess(records.member.workerId);
  });

  it.each(COMPANY_COLLECTIONS)('cannot get their former document in %s', async (collectionName) => {
    await assertFails(client.doc(records.paths[collectionName]).get());
  });

  it.each(WORKER_QUERIES)('cannot list their former $collectionName', async (query) => {
    await assertFails(countOwnDocuments(client, query, records.member));
  });

  it.each(CREW_COLLECTIONS)(
    'cannot list the %s of a crew that they led',
    async (collectionName) => {
      const teamLeadClient = await revokeAccess(records.teamLead.workerId);

      await assertFails(listCrewDocuments(teamLeadClient, collectionName, records.job));
    },
  );
});

describe('a worker document', () => {
  it.each(LOST_ACCESS_CASES)('is not readable by an owner who %s', async (_, revokeAccess) => {
    const worker = await storeWorker('company');

    await assertFails((await revokeAccess(worker.id)).doc(`workers/${worker.id}`).get());
  });
});

describe('a colleague who is not on the job', () => {
  beforeAll(async () => {
    records = await storeCrewRecords();
    client = connectAs((await storeWorker(records.job.companyId)).id);
  });

  it('gets the company', async () => {
    await assertSucceeds(client.doc(records.paths.companies).get());
  });

  it.each(ALL_COLLECTIONS.filter((name) => name !== 'companies'))(
    "cannot get a member's document in %s",
    async (collectionName) => {
      await assertFails(client.doc(records.paths[collectionName]).get());
    },
  );

  it.each(WORKER_QUERIES)("cannot list a member's $collectionName", async (query) => {
    await assertFails(countOwnDocuments(client, query, records.member));
  });
});

describe('a confirmed team leader', () => {
  beforeAll(async () => {
    records = await storeCrewRecords();
    client = connectAs(records.teamLead.workerId);
  });

  it.each(CREW_COLLECTIONS)("lists the crew's %s", async (collectionName) => {
    await assertSucceeds(listCrewDocuments(client, collectionName, records.job));
  });

  it.each(['workers', 'absences', 'statusEvents'] as const)(
    "cannot get a member's document in %s",
    async (collectionName) => {
      await assertFails(client.doc(records.paths[collectionName]).get());
    },
  );

  it.each(WORKER_QUERIES)("cannot list a member's $collectionName across jobs", async (query) => {
    await assertFails(countOwnDocuments(client, query, records.member));
  });
});

describe.each<Partial<Assignment>>([{ answer: 'pending', state: 'invited' }, { state: 'noShow' }])(
  'a team leader with %j',
  (teamLeadFields) => {
    beforeAll(async () => {
      records = await storeCrewRecords();
      client = connectAs((await storeTeamLead(records.job, teamLeadFields)).workerId);
    });

    it("lists the crew's assignments", async () => {
      await assertSucceeds(listCrewDocuments(client, 'assignments', records.job));
    });

    it.each(CONFIRMED_LEADER_COLLECTIONS)("cannot list the crew's %s", async (collectionName) => {
      await assertFails(listCrewDocuments(client, collectionName, records.job));
    });
  },
);

describe.each(NON_LEADER_CASES)('%s', (_, storeCaller) => {
  beforeAll(async () => {
    records = await storeCrewRecords();
    client = connectAs((await storeCaller(records.job)).workerId);
  });

  it.each(CREW_COLLECTIONS)("cannot read the crew's %s", async (collectionName) => {
    await assertFails(listCrewDocuments(client, collectionName, records.job));
    await assertFails(client.doc(records.paths[collectionName]).get());
  });
});
