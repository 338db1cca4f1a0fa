import { redactMessage } from './redactMessage';

it.each([
  ['an e-mail address', 'ada@example.com'],
  ['a URL', 'https://example.com/logo.png?token=secret'],
  ['a document path', 'projects/agency/databases/(default)/documents/workers/ada'],
  ['a storage key', 'v1/workers/ada/drafts/gala'],
  ['a UUID', '3f2b8c1e-7a4d-4e9b-9c55-0d1f2a3b4c5d'],
  ['a generated ID without digits', 'aBcDeFgHiJkLmNoPqRsT'],
  ['a phone number', '+49405550100'],
  ['coordinates', '53.5511,9.9937'],
  ['a quoted value', '"Ada Lovelace"'],
])('redacts %s', (_, value) => {
  expect(redactMessage(`Cannot use ${value} here`)).toBe('Cannot use [redacted] here');
});

it.each([
  "Cannot read property 'start' of undefined",
  'Firebase: Error (auth/network-request-failed).',
  'Stored value has invalid fields: start, end',
])('keeps "%s"', (message) => {
  expect(redactMessage(message)).toBe(message);
});
