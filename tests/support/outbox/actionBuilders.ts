import {
  buildAbsence,
  buildInstant,
  buildJob,
  buildSignatureSvg,
  buildTimes,
  JOB_TIME_ZONE,
} from '../domainBuilders';
import { getExpectedJob } from '@/domain/answers';
import type { JobSummary, OutboxAction } from '@/domain/outboxItems';
import type { OverlayItem } from '@/domain/overlay';

type Payload<Type extends OutboxAction['type']> = Extract<OutboxAction, { type: Type }>['payload'];

const JOB = buildJob();
const JOB_SUMMARY: JobSummary = {
  id: JOB.id,
  title: JOB.title,
  start: JOB.start,
  timeZone: JOB_TIME_ZONE,
};
const ASSIGNMENT_ID = 'job1_member';

export function buildAnswerAction(overrides: Partial<Payload<'answer'>> = {}): OutboxAction {
  return {
    type: 'answer',
    payload: {
      assignmentId: ASSIGNMENT_ID,
      answer: 'accepted',
      expectedJob: getExpectedJob(JOB),
      ...overrides,
    },
    job: JOB_SUMMARY,
  };
}

export function buildStatusAction(overrides: Partial<Payload<'status'>> = {}): OutboxAction {
  return {
    type: 'status',
    payload: {
      companyId: JOB.companyId,
      assignmentId: ASSIGNMENT_ID,
      jobId: JOB.id,
      workerId: 'member',
      createdBy: 'member',
      kind: 'arrived',
      at: buildInstant('07:55'),
      ...overrides,
    },
    job: JOB_SUMMARY,
  };
}

export function buildTimeEntryAction(overrides: Partial<Payload<'timeEntry'>> = {}): OutboxAction {
  return {
    type: 'timeEntry',
    payload: { assignmentId: ASSIGNMENT_ID, ...buildTimes('08:00', '16:00'), ...overrides },
    job: JOB_SUMMARY,
  };
}

export function buildNoShowAction(at = buildInstant('08:20')): OutboxAction {
  return {
    type: 'noShow',
    payload: { assignmentId: ASSIGNMENT_ID, comment: 'Does not answer the phone', at },
    job: JOB_SUMMARY,
    memberName: 'Mia Member',
  };
}

export function buildSignatureAction(signedAt = buildInstant('16:10')): OutboxAction {
  return {
    type: 'signature',
    payload: {
      jobId: JOB.id,
      signerName: 'Cora Customer',
      strokesSvg: buildSignatureSvg(),
      signedAt,
      signedEntries: [{ assignmentId: ASSIGNMENT_ID, ...buildTimes('08:00', '16:00') }],
    },
    job: JOB_SUMMARY,
  };
}

export function buildAbsenceAction(overrides: Partial<Payload<'absence'>> = {}): OutboxAction {
  const { type, from, to } = buildAbsence();
  return { type: 'absence', payload: { type, from, to, ...overrides } };
}

export function buildCancellationAction(absenceId: string): OutboxAction {
  const { type, from, to } = buildAbsence();
  return { type: 'absenceCancellation', payload: { absenceId }, absence: { type, from, to } };
}

export function buildQueuedItem(action: OutboxAction, id = 'item1'): OverlayItem {
  return { ...action, id, attempts: 0, createdAt: buildInstant('16:15'), isQueued: true };
}

export function buildSentItem(action: OutboxAction, id = 'item1'): OverlayItem {
  return { ...buildQueuedItem(action, id), isQueued: false };
}
