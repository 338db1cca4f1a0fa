import * as v from 'valibot';
import { pushDataSchema } from './pushMessages';

it('drops the keys that Android adds to the tap data', () => {
  const data = { kind: 'change', jobId: 'job1' };

  expect(v.parse(pushDataSchema, { ...data, 'google.message_id': '0:1' })).toEqual(data);
});

it('accepts data without a jobId', () => {
  expect(v.is(pushDataSchema, { kind: 'absenceDecision' })).toBe(true);
});

it.each([null, {}, { kind: 'survey' }, { kind: 'change', jobId: 'a/b' }])('rejects %j', (data) => {
  expect(v.is(pushDataSchema, data)).toBe(false);
});
