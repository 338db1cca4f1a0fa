// Valid requests to the callable handlers, made in-process. `overrides` replaces request fields.
import { randomUUID } from 'node:crypto';
import { HttpsError } from 'firebase-functions/https';
import * as v from 'valibot';
import { AFTER_JOB, BEFORE_JOB, createDependencies } from './isolatedProject';
import { JOB_CONTENT, STROKES_SVG, WORKED_TIMES } from './sampleData';
import { getExpectedJob } from '@/domain/answers';
import type { Assignment } from '@/domain/documents';
import { answerInvitation } from '@/functions/src/callables/answerInvitation';
import type { CallableHandler } from '@/functions/src/callables/calls';
import { reportNoShow } from '@/functions/src/callables/reportNoShow';
import { requestAbsence } from '@/functions/src/callables/requestAbsence';
import { saveSignature } from '@/functions/src/callables/saveSignature';
import { submitTimeEntry } from '@/functions/src/callables/submitTimeEntry';

function callHandler(
  handler: CallableHandler,
  workerId: string,
  now: string,
  request: object,
): Promise<unknown> {
  const data = { requestId: randomUUID(), ...request };
  return handler(createDependencies(now), { auth: { uid: workerId }, data });
}

export function sendAnswer(
  invitation: Assignment,
  overrides: object = {},
  now = BEFORE_JOB,
): Promise<unknown> {
  return callHandler(answerInvitation, invitation.workerId, now, {
    assignmentId: invitation.id,
    answer: 'accepted',
    expectedJob: getExpectedJob(JOB_CONTENT),
    ...overrides,
  });
}

export function sendHours(
  editor: Assignment,
  member: Assignment,
  overrides: object = {},
  now = AFTER_JOB,
): Promise<unknown> {
  const request = { assignmentId: member.id, ...WORKED_TIMES, ...overrides };
  return callHandler(submitTimeEntry, editor.workerId, now, request);
}

export function sendAbsence(workerId: string, overrides: object = {}): Promise<unknown> {
  const request = { type: 'vacation', from: '2027-06-07', to: '2027-06-11', ...overrides };
  return callHandler(requestAbsence, workerId, BEFORE_JOB, request);
}

export function sendNoShow(
  reporter: Assignment,
  member: Assignment,
  overrides: object = {},
  now = AFTER_JOB,
): Promise<unknown> {
  const request = { assignmentId: member.id, comment: 'No answer', at: AFTER_JOB, ...overrides };
  return callHandler(reportNoShow, reporter.workerId, now, request);
}

export function sendSignature(
  teamLead: Assignment,
  crew: Assignment[],
  overrides: object = {},
): Promise<unknown> {
  return callHandler(saveSignature, teamLead.workerId, AFTER_JOB, {
    jobId: teamLead.jobId,
    signerName: 'J. Hartmann',
    strokesSvg: STROKES_SVG,
    signedAt: AFTER_JOB,
    signedEntries: crew.map((member) => ({ assignmentId: member.id, ...WORKED_TIMES })),
    ...overrides,
  });
}

export async function sendOwnHours(crew: Assignment[]): Promise<void> {
  for (const member of crew) await sendHours(member, member);
}

/** Resolves to "applied" or the refusal's reason. Any other error rejects. */
export async function getOutcome(response: Promise<unknown>): Promise<string> {
  try {
    await response;
    return 'applied';
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    return v.parse(v.object({ reason: v.string() }), error.details).reason;
  }
}
