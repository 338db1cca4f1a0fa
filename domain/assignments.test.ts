import {
  getAssignmentId,
  isConfirmed,
  isConfirmedTeamLead,
  isPendingOrAccepted,
  wasAccepted,
} from './assignments';
import { buildAssignment, buildTeamLead } from '@/tests/support/domainBuilders';

it('derives the assignment ID from the job and the worker', () => {
  expect(getAssignmentId('job7', 'worker3')).toBe('job7_worker3');
});

it.each([
  ['accepted', 'confirmed', true],
  ['accepted', 'finished', true],
  ['accepted', 'noShow', false],
  ['pending', 'invited', false],
  ['declined', 'invited', false],
  ['withdrawn', 'confirmed', false],
] as const)('isConfirmed for the answer %s in state %s is %s', (answer, state, expected) => {
  expect(isConfirmed({ answer, state })).toBe(expected);
});

it.each([
  ['accepted', 'noShow', true],
  ['withdrawn', 'confirmed', true],
  ['withdrawn', 'invited', false],
  ['declined', 'invited', false],
  ['pending', 'invited', false],
] as const)('wasAccepted for the answer %s in state %s is %s', (answer, state, expected) => {
  expect(wasAccepted(buildAssignment({ answer, state }))).toBe(expected);
});

it.each([
  ['pending', true],
  ['accepted', true],
  ['declined', false],
  ['withdrawn', false],
] as const)('isPendingOrAccepted for the answer %s is %s', (answer, expected) => {
  expect(isPendingOrAccepted(buildAssignment({ answer }))).toBe(expected);
});

it.each([
  ['a confirmed leader', true, buildTeamLead()],
  ['an invited leader', false, buildTeamLead({ answer: 'pending' })],
  ['a no-show leader', false, buildTeamLead({ state: 'noShow' })],
  ['a confirmed member', false, buildAssignment()],
])('isConfirmedTeamLead for %s is %s', (_, expected, assignment) => {
  expect(isConfirmedTeamLead(assignment)).toBe(expected);
});
