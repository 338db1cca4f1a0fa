import * as v from 'valibot';
import { emailSchema } from './credentials';
import { companyCodeSchema } from './requests';

describe('typed sign-in values', () => {
  it('ignores the case and outer spaces of the company code', () => {
    expect(v.parse(companyCodeSchema, ' harbour ')).toBe('HARBOUR');
  });

  it('ignores the case and outer spaces of the e-mail address', () => {
    expect(v.parse(emailSchema, ' Crew7@Example.COM ')).toBe('crew7@example.com');
  });
});

describe('emailSchema', () => {
  it.each(["o'brien@example.com", 'crew+7@mail.example.co.uk'])('accepts %s', (email) => {
    expect(v.is(emailSchema, email)).toBe(true);
  });

  it.each(['', 'crew7', 'crew7@', 'crew 7@example.com'])('rejects "%s"', (email) => {
    expect(v.is(emailSchema, email)).toBe(false);
  });

  it('rejects more than 254 characters', () => {
    expect(v.is(emailSchema, '@example.com'.padStart(255, 'a'))).toBe(false);
  });
});
