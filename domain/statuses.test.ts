import { PROGRESS_STATUSES } from './documents';
import { canAdvanceTo, getEffectiveState, getNextStatus, hasReachedStatus } from './statuses';

describe.each([
  ['confirmed', ['onTheWay', 'arrived', 'started', 'finished']],
  ['onTheWay', ['arrived', 'started', 'finished']],
  ['arrived', ['started', 'finished']],
  ['started', ['finished']],
  ['finished', []],
  ['noShow', []],
] as const)('the state %s', (state, laterStatuses) => {
  it(`can advance to [${laterStatuses.join(', ')}]`, () => {
    expect(PROGRESS_STATUSES.filter((kind) => canAdvanceTo(state, kind))).toEqual(laterStatuses);
  });

  it(`has the next status ${laterStatuses[0]}`, () => {
    expect(getNextStatus(state)).toBe(laterStatuses[0]);
  });

  it('is not changed by a problem', () => {
    expect(getEffectiveState(state, [{ kind: 'problem' }])).toBe(state);
  });
});

describe('getEffectiveState', () => {
  it('takes the furthest event, regardless of order', () => {
    expect(getEffectiveState('confirmed', [{ kind: 'started' }, { kind: 'arrived' }])).toBe(
      'started',
    );
  });

  it.each(['finished', 'noShow'] as const)('keeps %s despite a late arrived event', (state) => {
    expect(getEffectiveState(state, [{ kind: 'arrived' }])).toBe(state);
  });
});

describe('hasReachedStatus', () => {
  it.each([
    ['confirmed', false],
    ['onTheWay', false],
    ['noShow', false],
    ['arrived', true],
    ['finished', true],
  ] as const)('for arrived in state %s is %s', (state, expected) => {
    expect(hasReachedStatus(state, 'arrived')).toBe(expected);
  });
});
