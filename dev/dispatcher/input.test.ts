import { parseCents, parseDateTime, parseDecimal, parseInteger } from './input';

describe('parseDateTime', () => {
  it.each([
    ['2027-05-12 8:00', '2027-05-12T06:00:00.000Z'],
    ['  2027-5-12   08:00 ', '2027-05-12T06:00:00.000Z'],
    ['2027-01-12T08:00', '2027-01-12T07:00:00.000Z'],
    ['2027-05-12 24:00', '2027-05-12T22:00:00.000Z'],
    ['2027-10-31 02:30+01:00', '2027-10-31T01:30:00.000Z'],
    ['2027-05-12T06:00:00.000Z', '2027-05-12T06:00:00.000Z'],
  ])('reads %p in Berlin as %s', (text, expected) => {
    expect(parseDateTime(text, 'Europe/Berlin', 'start')).toBe(expected);
  });

  it.each([
    ['05/12/2027 8:00', 'YYYY-MM-DD HH:mm'],
    ['27-05-12 8:00', 'YYYY-MM-DD HH:mm'],
    ['2027-05-12', 'YYYY-MM-DD HH:mm'],
    ['2027-05-12 8:00 pm', 'YYYY-MM-DD HH:mm'],
    ['2027-02-30 8:00', 'an existing date'],
    ['2027-03-28 2:30', 'does not exist in Europe/Berlin'],
    ['2027-10-31 2:30', 'use 2027-10-31T02:30+02:00 or 2027-10-31T02:30+01:00'],
  ])('refuses %p', (text, expectedMessage) => {
    expect(() => parseDateTime(text, 'Europe/Berlin', 'start')).toThrow(expectedMessage);
  });
});

describe('parseCents', () => {
  it.each([
    ['24', 2400],
    [' 24,5 ', 2450],
    ['19.99', 1999],
    ['0,07', 7],
  ])('reads %p as %d cents', (text, expected) => {
    expect(parseCents(text, 'rate')).toBe(expected);
  });

  it.each(['', '-5', '1,000', '1.000,50', '1e3', '24 €'])('refuses %p', (text) => {
    expect(() => parseCents(text, 'rate')).toThrow(`Invalid rate "${text}"`);
  });
});

describe('parseDecimal', () => {
  it('accepts a decimal comma', () => {
    expect(parseDecimal(' -53,55 ', 'lat')).toBe(-53.55);
  });

  it.each(['', '53.5 N', '0x10'])('refuses %p', (text) => {
    expect(() => parseDecimal(text, 'lat')).toThrow('Expected a number');
  });
});

describe('parseInteger', () => {
  it.each(['1,000', '2.5', 'five'])('refuses %p', (text) => {
    expect(() => parseInteger(text, 'requiredCount')).toThrow('Expected a whole number');
  });
});
