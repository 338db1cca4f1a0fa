import * as v from 'valibot';
import { outboxActionSchema, outboxItemSchema, refusalSchema } from './outboxItems';
import { REFUSAL_REASONS } from './refusals';
import { buildInstant } from '@/tests/support/domainBuilders';
import { buildAnswerAction, buildTimeEntryAction } from '@/tests/support/outbox/actionBuilders';

describe('outboxActionSchema', () => {
  it.each(['timeEntry', 'expense'])(
    'rejects the payload of an answer under the type %s',
    (type) => {
      expect(v.is(outboxActionSchema, { ...buildAnswerAction(), type })).toBe(false);
    },
  );
});

describe('outboxItemSchema', () => {
  it('restores a refused item from JSON', () => {
    const item = {
      ...buildTimeEntryAction(),
      id: 'item1',
      attempts: 2,
      createdAt: buildInstant('16:05'),
      refusal: { reason: 'entryLocked' },
    };

    expect(v.parse(outboxItemSchema, JSON.parse(JSON.stringify(item)))).toEqual(item);
  });

  it('rejects an action without the item fields', () => {
    expect(v.is(outboxItemSchema, buildTimeEntryAction())).toBe(false);
  });
});

describe('refusalSchema', () => {
  it('keeps every known reason', () => {
    const refusals = [...REFUSAL_REASONS, 'rulesDenied'].map((reason) => ({ reason }));

    expect(v.parse(v.array(refusalSchema), refusals)).toEqual(refusals);
  });

  it('maps an unknown reason to invalidRequest', () => {
    expect(v.parse(refusalSchema, { reason: 'quotaExceeded' }).reason).toBe('invalidRequest');
  });

  it.each([null, { type: 'training' }])('drops the conflictingAbsence %j', (conflictingAbsence) => {
    const refusal = v.parse(refusalSchema, { reason: 'absenceOverlap', conflictingAbsence });

    expect(refusal).toEqual({ reason: 'absenceOverlap' });
  });

  it.each([undefined, {}, { reason: null }, { reason: 7 }])('rejects the details %j', (details) => {
    expect(v.is(refusalSchema, details)).toBe(false);
  });
});
