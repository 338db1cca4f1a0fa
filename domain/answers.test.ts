import { getAnswerRefusal, getExpectedJob } from './answers';
import type { RefusalReason } from './refusals';
import { buildAssignment, buildDate, buildInstant, buildJob } from '@/tests/support/domainBuilders';

type ContextOverrides = Partial<Parameters<typeof getAnswerRefusal>[0]>;

function getRefusal(
  answer: 'accepted' | 'declined',
  overrides: ContextOverrides = {},
): RefusalReason | null {
  return getAnswerRefusal({
    request: { answer, expectedJob: getExpectedJob(buildJob()) },
    job: buildJob(),
    assignment: buildAssignment({ answer: 'pending', state: 'invited' }),
    confirmedCount: 0,
    now: buildDate('07:00'),
    ...overrides,
  });
}

describe('getExpectedJob', () => {
  it('keeps only the times and the site address', () => {
    expect(Object.keys(getExpectedJob(buildJob()))).toEqual(['start', 'end', 'siteAddress']);
  });
});

describe.each(['accepted', 'declined'] as const)('the answer %s', (answer) => {
  it('is allowed for a pending invitation', () => {
    expect(getRefusal(answer)).toBeNull();
  });

  it('is refused for a cancelled job', () => {
    expect(getRefusal(answer, { job: buildJob({ state: 'cancelled' }) })).toBe('jobCancelled');
  });

  it.each(['accepted', 'declined', 'withdrawn'] as const)('is refused after %s', (storedAnswer) => {
    const assignment = buildAssignment({ answer: storedAnswer });

    expect(getRefusal(answer, { assignment })).toBe('alreadyAnswered');
  });
});

describe.each<[string, ContextOverrides, RefusalReason]>([
  ['is filled', { job: buildJob({ requiredCount: 1 }), confirmedCount: 1 }, 'jobFilled'],
  ['is overfilled', { job: buildJob({ requiredCount: 1 }), confirmedCount: 2 }, 'jobFilled'],
  ['has ended', { now: buildDate('16:30') }, 'jobEnded'],
  ['has a new start', { job: buildJob({ start: buildInstant('09:00') }) }, 'jobChanged'],
  ['has a new end', { job: buildJob({ end: buildInstant('18:00') }) }, 'jobChanged'],
  ['has a new address', { job: buildJob({ siteAddress: 'Dock 4' }) }, 'jobChanged'],
])('a job that %s', (_, overrides, reason) => {
  it(`refuses an accept with ${reason}`, () => {
    expect(getRefusal('accepted', overrides)).toBe(reason);
  });

  it('allows a decline', () => {
    expect(getRefusal('declined', overrides)).toBeNull();
  });
});

it.each<[string, ContextOverrides]>([
  ['for the last slot', { job: buildJob({ requiredCount: 2 }), confirmedCount: 1 }],
  ['while the job is running', { now: buildDate('12:00') }],
  ['after an edit of the notes', { job: buildJob({ notes: 'Bring gloves', version: 2 }) }],
])('allows an accept %s', (_, overrides) => {
  expect(getRefusal('accepted', overrides)).toBeNull();
});
