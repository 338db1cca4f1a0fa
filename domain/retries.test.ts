import { isRetryOf } from './retries';
import { buildInstant } from '@/tests/support/domainBuilders';
import {
  buildAbsenceAction,
  buildAnswerAction,
  buildNoShowAction,
  buildSignatureAction,
  buildStatusAction,
  buildTimeEntryAction,
} from '@/tests/support/outbox/actionBuilders';

const ABSENCE = buildAbsenceAction({ from: '2027-06-07', to: '2027-06-11' });

describe('isRetryOf', () => {
  it.each([
    ['another answer', buildAnswerAction({ answer: 'declined' }), buildAnswerAction()],
    ['other hours', buildTimeEntryAction({ end: buildInstant('17:00') }), buildTimeEntryAction()],
    ['a later no-show report', buildNoShowAction(buildInstant('09:00')), buildNoShowAction()],
    ['a later signature', buildSignatureAction(buildInstant('18:00')), buildSignatureAction()],
    [
      'an overlapping absence',
      buildAbsenceAction({ from: '2027-06-11', to: '2027-06-12' }),
      ABSENCE,
    ],
  ])('is true for %s', (_, action, refusedAction) => {
    expect(isRetryOf(action, refusedAction)).toBe(true);
  });

  it.each([
    [
      "another member's hours",
      buildTimeEntryAction({ assignmentId: 'job1_lead' }),
      buildTimeEntryAction(),
    ],
    ['another action on the assignment', buildNoShowAction(), buildTimeEntryAction()],
    [
      'an absence on other dates',
      buildAbsenceAction({ from: '2027-06-12', to: '2027-06-13' }),
      ABSENCE,
    ],
    ['a status', buildStatusAction(), buildStatusAction()],
  ])('is false for %s', (_, action, refusedAction) => {
    expect(isRetryOf(action, refusedAction)).toBe(false);
  });
});
