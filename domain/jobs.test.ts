import { deriveJobState, getJobTimeZone, hasJobEnded, hasJobStarted, isJobFilled } from './jobs';
import { buildDate, buildJob } from '@/tests/support/domainBuilders';

it.each([
  ['Europe/London', 'Europe/London'],
  [null, 'Europe/Berlin'],
])('resolves the job zone %s in a Berlin company to %s', (timeZone, expected) => {
  expect(getJobTimeZone({ timeZone }, { timeZone: 'Europe/Berlin' })).toBe(expected);
});

describe('a job from 08:00 to 16:30', () => {
  it('has started from 08:00', () => {
    expect(hasJobStarted(buildJob(), buildDate('07:59:59'))).toBe(false);
    expect(hasJobStarted(buildJob(), buildDate('08:00:00'))).toBe(true);
  });

  it('has ended from 16:30', () => {
    expect(hasJobEnded(buildJob(), buildDate('16:29:59'))).toBe(false);
    expect(hasJobEnded(buildJob(), buildDate('16:30:00'))).toBe(true);
  });

  it('has ended once the dispatcher completes it', () => {
    expect(hasJobEnded(buildJob({ state: 'completed' }), buildDate('12:00'))).toBe(true);
  });
});

it.each([
  [1, false],
  [2, true],
  [3, true],
])('isJobFilled with %i of 2 members is %s', (confirmedCount, expected) => {
  expect(isJobFilled(buildJob({ requiredCount: 2 }), confirmedCount)).toBe(expected);
});

it.each([
  ['cancelled', 2, 2, 'cancelled'],
  ['completed', 2, 2, 'completed'],
  ['changed', 2, 2, 'filled'],
  ['filled', 2, 1, 'changed'],
  ['filled', 1, 1, 'open'],
] as const)(
  'derives from %s at version %i with %i of 2 members the state %s',
  (state, version, confirmedCount, expected) => {
    const job = buildJob({ state, version, requiredCount: 2 });

    expect(deriveJobState(job, confirmedCount)).toBe(expected);
  },
);
