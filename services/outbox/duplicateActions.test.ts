import { omitDuplicateActions } from './duplicateActions';
import { getExpectedJob } from '@/domain/answers';
import type { OutboxAction } from '@/domain/outboxItems';
import { buildInstant, buildJob, buildTimes } from '@/tests/support/domainBuilders';
import {
  buildAbsenceAction,
  buildAnswerAction,
  buildCancellationAction,
  buildNoShowAction,
  buildSignatureAction,
  buildStatusAction,
  buildTimeEntryAction,
} from '@/tests/support/outbox/actionBuilders';

type TestCase = [title: string, recentActions: OutboxAction[], action: OutboxAction];

const FIRST_TAP = buildInstant('09:00:00');
const SECOND_TAP = buildInstant('09:00:01');
const ACCEPT = buildAnswerAction({ answer: 'accepted' });
const ARRIVED = buildStatusAction({ kind: 'arrived', at: buildInstant('07:55') });
const ABSENCE = buildAbsenceAction();
const TIMES_A = buildTimeEntryAction(buildTimes('08:00', '16:00'));
const TIMES_B = buildTimeEntryAction(buildTimes('08:00', '17:00'));
const LEAD_TIMES_A = buildTimeEntryAction({ assignmentId: 'job1_lead' });

function buildProblemAction(at: string, note = 'Gate locked'): OutboxAction {
  return buildStatusAction({ kind: 'problem', note, at });
}

it.each<TestCase>([
  ['the same answer after another action', [ACCEPT, ABSENCE], ACCEPT],
  [
    'the same status after another action',
    [ARRIVED, ABSENCE],
    buildStatusAction({ kind: 'arrived', at: FIRST_TAP }),
  ],
  ['the same times', [TIMES_A], TIMES_A],
  ['the same absence', [ABSENCE], ABSENCE],
  ['a second tap on a problem', [buildProblemAction(FIRST_TAP)], buildProblemAction(SECOND_TAP)],
  ['a second tap on a no-show', [buildNoShowAction(FIRST_TAP)], buildNoShowAction(SECOND_TAP)],
  [
    'a second tap on a signature',
    [buildSignatureAction(FIRST_TAP)],
    buildSignatureAction(SECOND_TAP),
  ],
])('omits %s', (_, recentActions, action) => {
  expect(omitDuplicateActions([action], recentActions)).toEqual([]);
});

it.each<TestCase>([
  ['the first action', [], TIMES_A],
  ['the times A after A and B', [TIMES_A, TIMES_B], TIMES_A],
  ['the same times for another member', [TIMES_A], LEAD_TIMES_A],
  ['a different answer', [ACCEPT], buildAnswerAction({ answer: 'declined' })],
  ['the same answer to another job', [ACCEPT], buildAnswerAction({ assignmentId: 'job2_member' })],
  [
    'the same answer to changed terms',
    [ACCEPT],
    buildAnswerAction({ expectedJob: getExpectedJob(buildJob({ siteAddress: 'Dock 4' })) }),
  ],
  ['the next status', [ARRIVED], buildStatusAction({ kind: 'started' })],
  ['the same status on another job', [ARRIVED], buildStatusAction({ assignmentId: 'job2_member' })],
  ['a different problem', [buildProblemAction(FIRST_TAP)], buildProblemAction(SECOND_TAP, 'Rain')],
  [
    'the same problem an hour later',
    [buildProblemAction(FIRST_TAP)],
    buildProblemAction(buildInstant('10:00')),
  ],
  ['an absence after its cancellation', [ABSENCE, buildCancellationAction('item1')], ABSENCE],
])('keeps %s', (_, recentActions, action) => {
  expect(omitDuplicateActions([action], recentActions)).toEqual([action]);
});

it('omits a batch that repeats the preceding actions', () => {
  const batch = [TIMES_A, LEAD_TIMES_A];

  expect(omitDuplicateActions(batch, [ARRIVED, ...batch])).toEqual([]);
});

it('keeps the new actions of a partially repeated batch', () => {
  expect(omitDuplicateActions([ARRIVED, TIMES_B, TIMES_A], [ARRIVED, TIMES_A])).toEqual([
    TIMES_B,
    TIMES_A,
  ]);
});
