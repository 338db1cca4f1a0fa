import { randomUUID } from 'node:crypto';
import {
  getOutcome,
  sendHours,
  sendNoShow,
  sendOwnHours,
  sendSignature,
} from '../support/callables';
import { runDuringWrites } from '../support/concurrentWrites';
import {
  AFTER_JOB,
  firestore,
  readCompanyDocuments,
  readFields,
  readRevisions,
  storeCrew,
  storeDocument,
  storeInvitation,
  storeMember,
  updateFields,
} from '../support/isolatedProject';
import { STROKES_SVG, WORKED_TIMES } from '../support/sampleData';
import type { Assignment, Job } from '@/domain/documents';
import { MAX_SIGNED_ENTRY_COUNT } from '@/domain/limits';
import { buildTimeEntry } from '@/domain/timeEntries';

const LATER_END = { end: '2027-05-12T15:00:00.000Z' };

let job: Job;
let teamLead: Assignment;
let member: Assignment;

beforeEach(async () => {
  ({ job, teamLead, member } = await storeCrew());
  await sendOwnHours([teamLead, member]);
});

describe('saveSignature', () => {
  it('stores the signature with the times that the customer saw', async () => {
    await sendSignature(teamLead, [member]);

    expect(await readCompanyDocuments('signatures', job)).toMatchObject([
      {
        jobId: job.id,
        signerName: 'J. Hartmann',
        strokesSvg: STROKES_SVG,
        capturedBy: teamLead.workerId,
        signedEntries: [{ assignmentId: member.id, ...WORKED_TIMES }],
      },
    ]);
  });

  it('locks an unchanged entry without revising it', async () => {
    const requestId = randomUUID();

    await sendSignature(teamLead, [teamLead, member], { requestId });

    expect(await readFields('timeEntries', member)).toMatchObject({
      state: 'locked',
      signatureId: requestId,
      editedBy: member.workerId,
    });
    expect(await readRevisions(member)).toHaveLength(1);
  });

  it('refuses while a confirmed member has no entry', async () => {
    await storeMember(job);

    expect(await getOutcome(sendSignature(teamLead, [teamLead, member]))).toBe(
      'crewEntriesMissing',
    );
  });

  it('needs no entry from a no-show or an unanswered invitation', async () => {
    await storeMember(job, { state: 'noShow' });
    await storeInvitation(job);

    expect(await getOutcome(sendSignature(teamLead, [teamLead, member]))).toBe('applied');
  });

  it("leaves a no-show's entry unlocked", async () => {
    await sendNoShow(teamLead, member);

    await sendSignature(teamLead, [teamLead, member]);

    expect(await readFields('timeEntries', member)).toMatchObject({ state: 'submitted' });
  });

  it('leaves an unlisted entry unlocked', async () => {
    await sendSignature(teamLead, [teamLead]);

    expect(await readFields('timeEntries', member)).toMatchObject({ state: 'submitted' });
  });

  it("leaves another job's entry unlocked", async () => {
    const otherCrew = await storeCrew({ companyId: job.companyId });
    await sendOwnHours([otherCrew.member]);

    await sendSignature(teamLead, [teamLead, otherCrew.member]);

    expect(await readFields('timeEntries', otherCrew.member)).toMatchObject({ state: 'submitted' });
  });

  it('leaves an invoiced entry unchanged', async () => {
    await updateFields('timeEntries', member, { state: 'locked', invoicedAt: AFTER_JOB });
    const invoicedEntry = await readFields('timeEntries', member);

    await sendSignature(teamLead, [teamLead, member]);

    expect(await readFields('timeEntries', member)).toEqual(invoicedEntry);
  });

  it('refuses invalid signed times', async () => {
    const signedEntries = [{ assignmentId: member.id, ...WORKED_TIMES, end: WORKED_TIMES.start }];

    expect(await getOutcome(sendSignature(teamLead, [], { signedEntries }))).toBe(
      'invalidTimeEntry',
    );
  });

  it.each([
    ['a one-letter name', { signerName: ' J ' }],
    ['an empty pad', { strokesSvg: STROKES_SVG.replace(/<path.*\/>/, '') }],
    ['markup other than paths', { strokesSvg: STROKES_SVG.replace('</svg>', '<script/></svg>') }],
  ])('refuses %s', async (_, overrides) => {
    expect(await getOutcome(sendSignature(teamLead, [member], overrides))).toBe('invalidRequest');
  });

  it("is applied while the leader's assignment is being written", async () => {
    const assignmentRef = firestore.doc(`assignments/${teamLead.id}`);

    const response = runDuringWrites(assignmentRef, () => sendSignature(teamLead, [member]));

    expect(await getOutcome(response)).toBe('applied');
  });

  it('revises and locks the largest crew in one request', async () => {
    const additionalMembers = await Promise.all(
      Array.from({ length: MAX_SIGNED_ENTRY_COUNT - 2 }, async () => {
        const editor = await storeMember(job);
        const target = { member: editor, editor, existingEntry: undefined };
        await storeDocument(
          'timeEntries',
          buildTimeEntry(target, { ...WORKED_TIMES, ...LATER_END }, AFTER_JOB),
        );
        return editor;
      }),
    );

    await sendSignature(teamLead, [teamLead, member, ...additionalMembers]);

    const entries = await readCompanyDocuments('timeEntries', job);
    const signedEntries = entries.filter(
      ({ state, netMinutes }) => state === 'locked' && netMinutes === 480,
    );
    expect(signedEntries).toHaveLength(MAX_SIGNED_ENTRY_COUNT);
  });
});

describe("a signature racing a member's edit", () => {
  async function expectLockedAsSigned(expectedRevisionMinutes: number[]): Promise<void> {
    const revisions = await readRevisions(member);
    expect(await readFields('timeEntries', member)).toMatchObject({
      ...WORKED_TIMES,
      netMinutes: 480,
      state: 'locked',
    });
    expect(revisions.map(({ netMinutes }) => netMinutes).sort()).toEqual(expectedRevisionMinutes);
  }

  it('restores the signed times as a revision when the edit arrives first', async () => {
    await sendHours(member, member, LATER_END);

    await sendSignature(teamLead, [teamLead, member]);

    await expectLockedAsSigned([480, 480, 510]);
  });

  it('refuses the edit when the signature arrives first', async () => {
    await sendSignature(teamLead, [teamLead, member]);

    expect(await getOutcome(sendHours(member, member, LATER_END))).toBe('entryLocked');
    await expectLockedAsSigned([480]);
  });

  it('ends like one of the two orders when both arrive together', async () => {
    const [editOutcome] = await Promise.all([
      getOutcome(sendHours(member, member, LATER_END)),
      sendSignature(teamLead, [teamLead, member]),
    ]);

    await expectLockedAsSigned(editOutcome === 'applied' ? [480, 480, 510] : [480]);
  });
});
