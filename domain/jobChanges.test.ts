import type { FieldChange } from './documents';
import { getUnseenChanges, JOB_CONTENT_FIELDS } from './jobChanges';
import { buildInstant, buildJob } from '@/tests/support/domainBuilders';

function buildChange(version: number, field: string, previousValue: string | null): FieldChange {
  const changedAt = buildInstant(`0${version}:00`);
  return { eventId: `event${version}`, changedAt, version, field, previousValue };
}

describe('getUnseenChanges', () => {
  const fieldChanges = [buildChange(2, 'title', 'A'), buildChange(3, 'title', 'B')];

  it.each([
    [1, 'A'],
    [2, 'B'],
  ])('pairs the value at version %i with the current value', (lastSeenVersion, previousValue) => {
    const changes = getUnseenChanges(buildJob({ title: 'C', fieldChanges }), lastSeenVersion);

    expect(changes).toEqual([{ field: 'title', previousValue, currentValue: 'C' }]);
  });

  it('is empty once the current version was seen', () => {
    expect(getUnseenChanges(buildJob({ title: 'C', fieldChanges }), 3)).toEqual([]);
  });

  it('omits a field that was changed back', () => {
    expect(getUnseenChanges(buildJob({ title: 'A', fieldChanges }), 1)).toEqual([]);
  });

  it('uses the earliest edit when triggers ran out of order', () => {
    const lateRecord = { ...buildChange(3, 'title', 'A'), changedAt: buildInstant('01:00') };
    const job = buildJob({ title: 'C', fieldChanges: [buildChange(2, 'title', 'B'), lateRecord] });

    expect(getUnseenChanges(job, 1)).toMatchObject([{ previousValue: 'A' }]);
  });

  it('represents an absent value as null', () => {
    const job = buildJob({
      contactRole: 'Foreman',
      fieldChanges: [buildChange(2, 'notes', 'Bring gloves'), buildChange(2, 'contactRole', null)],
    });

    expect(getUnseenChanges(job, 1)).toEqual([
      { field: 'contactRole', previousValue: null, currentValue: 'Foreman' },
      { field: 'notes', previousValue: 'Bring gloves', currentValue: null },
    ]);
  });

  it('ignores a record of a field that is not content', () => {
    const job = buildJob({ state: 'cancelled', fieldChanges: [buildChange(2, 'state', 'open')] });

    expect(getUnseenChanges(job, 1)).toEqual([]);
  });
});

it.each(['state', 'version', 'updatedAt', 'workerIds', 'fieldChanges'])(
  'does not count the server-written field %s as content',
  (field) => {
    expect(JOB_CONTENT_FIELDS).not.toContain(field);
  },
);
