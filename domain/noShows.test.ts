import { getGracePeriodEnd, getNoShowRefusal, type NoShowRefusal } from './noShows';
import {
  buildAssignment,
  buildDate,
  buildInstant,
  buildJob,
  buildTeamLead,
} from '@/tests/support/domainBuilders';

type NoShowContext = Parameters<typeof getNoShowRefusal>[0];

const VALID_CONTEXT: NoShowContext = {
  job: buildJob({ start: buildInstant('08:00') }),
  reporter: buildTeamLead(),
  member: buildAssignment(),
  reportedAt: buildInstant('08:15:01'),
  now: buildDate('08:15:01'),
};

it('ends the grace period 15 minutes after the start', () => {
  expect(getGracePeriodEnd(VALID_CONTEXT.job)).toBe(buildInstant('08:15'));
});

it.each(['confirmed', 'onTheWay'] as const)('allows a report on a member in state %s', (state) => {
  expect(getNoShowRefusal({ ...VALID_CONTEXT, member: buildAssignment({ state }) })).toBeNull();
});

it.each<[NoShowRefusal, string, Partial<NoShowContext>]>([
  ['noShowTooEarly', 'the tap time is 08:15', { reportedAt: buildInstant('08:15') }],
  ['noShowTooEarly', 'the server time is 08:15', { now: buildDate('08:15') }],
  ['memberArrived', 'the member has arrived', { member: buildAssignment({ state: 'arrived' }) }],
  ['memberArrived', 'the member has finished', { member: buildAssignment({ state: 'finished' }) }],
  ['memberNoShow', 'a report exists', { member: buildAssignment({ state: 'noShow' }) }],
  ['jobCancelled', 'the job is cancelled', { job: buildJob({ state: 'cancelled' }) }],
  ['permissionDenied', 'a member reports', { reporter: buildAssignment({ workerId: 'member2' }) }],
  [
    'permissionDenied',
    'the leader is withdrawn',
    { reporter: buildTeamLead({ answer: 'withdrawn' }) },
  ],
  ['permissionDenied', 'the member is the reporter', { member: buildTeamLead() }],
  ['permissionDenied', 'the member is pending', { member: buildAssignment({ answer: 'pending' }) }],
])('refuses with %s when %s', (reason, _, overrides) => {
  expect(getNoShowRefusal({ ...VALID_CONTEXT, ...overrides })).toBe(reason);
});
