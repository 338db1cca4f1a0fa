// Behaviour that the callables share.
import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import type { DocumentData } from 'firebase-admin/firestore';
import {
  getOutcome,
  sendAbsence,
  sendAnswer,
  sendHours,
  sendNoShow,
  sendOwnHours,
  sendSignature,
} from '../support/callables';
import {
  createDependencies,
  firestore,
  NON_LEADER_CASES,
  readCompanyDocuments,
  readFields,
  storeCrew,
  storeInvitation,
  storeJob,
  updateFields,
} from '../support/isolatedProject';
import type { Assignment } from '@/domain/documents';
import { REFUSAL_REASONS } from '@/domain/refusals';
import { getCompanyByCode } from '@/functions/src/callables/getCompanyByCode';
import { applyOptimistically } from '@/functions/src/callables/idempotency';
import { createRefusal } from '@/functions/src/callables/refusals';

/** A stored situation in which `send` succeeds. */
interface Scenario {
  caller: Assignment;
  send: (overrides?: object) => Promise<unknown>;
}

const CALLABLES: { name: string; fields: string[]; storeScenario: () => Promise<Scenario> }[] = [
  {
    name: 'answerInvitation',
    fields: ['assignmentId', 'answer', 'expectedJob', 'declineReason'],
    async storeScenario() {
      const caller = await storeInvitation(await storeJob({ requiredCount: 1 }));
      return { caller, send: (overrides) => sendAnswer(caller, overrides) };
    },
  },
  {
    name: 'submitTimeEntry',
    fields: ['assignmentId', 'start', 'end', 'breaks'],
    async storeScenario() {
      const { member } = await storeCrew();
      return { caller: member, send: (overrides) => sendHours(member, member, overrides) };
    },
  },
  {
    name: 'requestAbsence',
    fields: ['type', 'from', 'to', 'note'],
    async storeScenario() {
      const { member } = await storeCrew();
      return { caller: member, send: (overrides) => sendAbsence(member.workerId, overrides) };
    },
  },
  {
    name: 'reportNoShow',
    fields: ['assignmentId', 'comment', 'at'],
    async storeScenario() {
      const { teamLead, member } = await storeCrew();
      return { caller: teamLead, send: (overrides) => sendNoShow(teamLead, member, overrides) };
    },
  },
  {
    name: 'saveSignature',
    fields: ['jobId', 'signerName', 'strokesSvg', 'signedAt', 'signedEntries'],
    async storeScenario() {
      const { teamLead, member } = await storeCrew();
      const crew = [teamLead, member];
      await sendOwnHours(crew);
      return { caller: teamLead, send: (overrides) => sendSignature(teamLead, crew, overrides) };
    },
  },
];

const PROPERTY_OPTIONS = { seed: 20270512, numRuns: 200 };
const instantArbitrary = fc
  .oneof(
    fc.date({ noInvalidDate: true }),
    fc.date({ min: new Date('2027-05-11'), max: new Date('2027-05-14'), noInvalidDate: true }),
  )
  .map((date) => date.toISOString());
const valueArbitrary = fc.oneof(
  fc.jsonValue(),
  fc.string({ unit: 'binary' }),
  instantArbitrary,
  instantArbitrary.map((instant) => instant.slice(0, 'YYYY-MM-DD'.length)),
  fc.array(fc.record({ start: instantArbitrary, end: instantArbitrary })),
  fc.constantFrom(
    undefined,
    '',
    '..',
    'a/b',
    '__id__',
    '\ud800 text',
    '語'.repeat(300),
    'x'.repeat(5000),
    '2027-02-30',
  ),
);

function readAllDocuments(caller: Assignment): Promise<DocumentData[][]> {
  const collectionPaths = [
    'jobs',
    'assignments',
    'timeEntries',
    `timeEntries/${caller.id}/revisions`,
    'absences',
    'noShowReports',
    'signatures',
  ];
  return Promise.all(collectionPaths.map((path) => readCompanyDocuments(path, caller)));
}

describe.each(CALLABLES)('$name', ({ fields, storeScenario }) => {
  it('succeeds again and changes nothing when repeated after a lost response', async () => {
    const { caller, send } = await storeScenario();
    const requestId = randomUUID();
    await send({ requestId });
    const expectedDocuments = await readAllDocuments(caller);

    expect(await getOutcome(send({ requestId }))).toBe('applied');
    expect(await readAllDocuments(caller)).toEqual(expectedDocuments);
  });

  it('refuses a deactivated worker', async () => {
    const { caller, send } = await storeScenario();
    await updateFields('workers', { id: caller.workerId }, { active: false });

    expect(await getOutcome(send())).toBe('accountDisabled');
  });

  it('refuses an account without a worker document', async () => {
    const { caller, send } = await storeScenario();
    await firestore.doc(`workers/${caller.workerId}`).delete();

    expect(await getOutcome(send())).toBe('accountDisabled');
  });

  it('gives a result or a named refusal for an arbitrary value in any field', async () => {
    const { send } = await storeScenario();

    const property = fc.asyncProperty(
      fc.constantFrom('requestId', ...fields),
      valueArbitrary,
      async (field, value) => {
        expect(['applied', ...REFUSAL_REASONS]).toContain(
          await getOutcome(send({ [field]: value })),
        );
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getCompanyByCode', () => {
  it('gives a named refusal for an arbitrary request', async () => {
    const dataArbitrary = fc.oneof(valueArbitrary, fc.record({ code: valueArbitrary }));

    const property = fc.asyncProperty(dataArbitrary, async (data) => {
      const response = getCompanyByCode(createDependencies(), { data });
      expect(await getOutcome(response)).toBe('companyNotFound');
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a repeated request', () => {
  it('does not undo a later request', async () => {
    const { member } = await storeCrew();
    const requestId = randomUUID();
    await sendHours(member, member, { requestId });
    await sendHours(member, member, { breaks: [] });

    await sendHours(member, member, { requestId });

    expect(await readFields('timeEntries', member)).toMatchObject({ netMinutes: 510 });
  });

  it('succeeds while the original accept is still in flight', async () => {
    const invitation = await storeInvitation(await storeJob({ requiredCount: 1 }));
    const requestId = randomUUID();

    const responses = [
      sendAnswer(invitation, { requestId }),
      sendAnswer(invitation, { requestId }),
    ];

    expect(await Promise.all(responses.map(getOutcome))).toEqual(['applied', 'applied']);
  });

  it('succeeds when a rule refuses it because the original has just been committed', async () => {
    const { member } = await storeCrew();
    const dependencies = createDependencies();
    const request = { callerId: member.workerId, requestId: randomUUID() };

    const response = applyOptimistically(dependencies, {
      request,
      async apply() {
        await applyOptimistically(dependencies, { request, apply: () => Promise.resolve() });
        throw createRefusal('jobFilled', `assignment ${member.id}`);
      },
    });

    expect(await getOutcome(response)).toBe('applied');
  });

  it('succeeds while the original transaction is still in flight', async () => {
    const { workerId } = (await storeCrew()).member;
    const requestId = randomUUID();

    const responses = [sendAbsence(workerId, { requestId }), sendAbsence(workerId, { requestId })];

    expect(await Promise.all(responses.map(getOutcome))).toEqual(['applied', 'applied']);
  });

  it("is refused when it would overwrite another worker's document", async () => {
    const { teamLead, member } = await storeCrew();
    const requestId = randomUUID();
    await sendAbsence(member.workerId, { requestId });

    expect(await getOutcome(sendAbsence(teamLead.workerId, { requestId }))).toBe('invalidRequest');
  });
});

describe('crew actions', () => {
  it.each(NON_LEADER_CASES)('are refused for %s', async (_, storeCaller) => {
    const { job, member } = await storeCrew();
    const caller = await storeCaller(job);

    const outcomes = [
      await getOutcome(sendHours(caller, member)),
      await getOutcome(sendNoShow(caller, member)),
      await getOutcome(sendSignature(caller, [member], { jobId: job.id })),
    ];

    expect(outcomes).toEqual(['permissionDenied', 'permissionDenied', 'permissionDenied']);
  });
});
