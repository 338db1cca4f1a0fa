import * as v from 'valibot';
import {
  calendarDateSchema,
  freeTextSchema,
  idSchema,
  instantSchema,
  listInvalidFields,
  timeZoneSchema,
  workedTimesSchema,
} from './primitives';

describe('idSchema', () => {
  it.each(['job1_worker1', 'Özil 7', '__prefix', '...'])('accepts %j', (id) => {
    expect(v.is(idSchema, id)).toBe(true);
  });

  it.each(['', 'jobs/job1', '.', '..', '__name__', 'line\nbreak', '\ud800'])('rejects %j', (id) => {
    expect(v.is(idSchema, id)).toBe(false);
  });

  it('allows at most 300 characters', () => {
    expect(v.is(idSchema, 'a'.repeat(300))).toBe(true);
    expect(v.is(idSchema, 'a'.repeat(301))).toBe(false);
  });
});

describe('instantSchema', () => {
  it.each([
    '2027-06-10T06:00Z',
    '2027-06-10T08:00:00+02:00',
    '2027-06-09T23:00:00-0700',
    '2027-06-10T06:00:00.000000Z',
  ])('normalizes %s', (text) => {
    expect(v.parse(instantSchema, text)).toBe('2027-06-10T06:00:00.000Z');
  });

  it.each([
    '2027-06-10',
    '2027-06-10T08:00:00',
    '2027-02-30T08:00:00Z',
    '2027-06-10T25:00:00Z',
    '2027-06-10T08:00:00+25:00',
    '10 June 2027 08:00 GMT',
  ])('rejects %s', (text) => {
    expect(v.safeParse(instantSchema, text).success).toBe(false);
  });

  it.each(['2999-12-31T23:00-05:00', '1000-01-01T00:00+05:00'])(
    'rejects %s, whose UTC year is out of range',
    (text) => {
      expect(v.is(instantSchema, text)).toBe(false);
    },
  );
});

describe('calendarDateSchema', () => {
  it('accepts a leap day', () => {
    expect(v.parse(calendarDateSchema, '2028-02-29')).toBe('2028-02-29');
  });

  it.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-6-1', ''])('rejects %j', (text) => {
    expect(v.is(calendarDateSchema, text)).toBe(false);
  });
});

describe('timeZoneSchema', () => {
  it('accepts only IANA names', () => {
    expect(v.is(timeZoneSchema, 'Europe/Berlin')).toBe(true);
    expect(v.is(timeZoneSchema, 'Europe/Hamburg')).toBe(false);
  });
});

describe('freeTextSchema', () => {
  it('allows at most 2,000 characters after trimming', () => {
    expect(v.parse(freeTextSchema, ` ${'a'.repeat(2000)}\n`)).toHaveLength(2000);
    expect(v.is(freeTextSchema, 'a'.repeat(2001))).toBe(false);
  });
});

describe('listInvalidFields', () => {
  it.each([
    ['start, end, breaks.0', { start: 'private text', breaks: [7] }],
    ['(root)', 'private text'],
  ])('lists %s without the values', (expected, input) => {
    const { issues = [] } = v.safeParse(workedTimesSchema, input);

    expect(listInvalidFields(issues)).toBe(expected);
  });
});
