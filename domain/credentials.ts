import * as v from 'valibot';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH),
  v.rfcEmail(),
);
