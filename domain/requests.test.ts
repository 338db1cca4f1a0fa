import * as fc from 'fast-check';
import * as v from 'valibot';
import { listInvalidFields } from './primitives';
import {
  answerInvitationRequestSchema,
  getCompanyByCodeRequestSchema,
  reportNoShowRequestSchema,
  requestAbsenceRequestSchema,
  saveSignatureRequestSchema,
  submitTimeEntryRequestSchema,
} from './requests';
import { buildSignatureSvg, buildSpan, buildTimes } from '@/tests/support/domainBuilders';
import {
  buildAbsenceAction,
  buildAnswerAction,
  buildNoShowAction,
  buildSignatureAction,
  buildTimeEntryAction,
} from '@/tests/support/outbox/actionBuilders';
import { PROPERTY_PARAMETERS } from '@/tests/support/propertyParameters';

interface Callable {
  schema: v.GenericSchema;
  validRequest: object;
}

function defineCallable(schema: v.GenericSchema, { payload }: { payload: object }): Callable {
  return {
    schema,
    validRequest: { requestId: '3b241101-e2bb-4255-8caf-4136c566a962', ...payload },
  };
}

const CALLABLES = {
  getCompanyByCode: { schema: getCompanyByCodeRequestSchema, validRequest: { code: 'HARBOUR' } },
  answerInvitation: defineCallable(
    answerInvitationRequestSchema,
    buildAnswerAction({ declineReason: null }),
  ),
  submitTimeEntry: defineCallable(submitTimeEntryRequestSchema, buildTimeEntryAction()),
  requestAbsence: defineCallable(requestAbsenceRequestSchema, buildAbsenceAction({ note: null })),
  reportNoShow: defineCallable(reportNoShowRequestSchema, buildNoShowAction()),
  saveSignature: defineCallable(saveSignatureRequestSchema, buildSignatureAction()),
};
type CallableName = keyof typeof CALLABLES;

const valueArbitrary = fc.oneof(
  fc.jsonValue(),
  fc.anything({ withNullPrototype: true, withDate: true }),
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^[0-3]\d{3}-[01]\d-[0-3]\d(T[0-2]\d:[0-6]\d(Z|[+-][0-2]\d:[0-6]\d))?$/),
  fc.array(fc.record({ assignmentId: fc.jsonValue(), start: fc.string(), end: fc.jsonValue() })),
);

function parseOrNull(schema: v.GenericSchema, input: unknown): unknown {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : null;
}

function getInvalidFields(name: CallableName, field: string, value: unknown): string {
  const { schema, validRequest } = CALLABLES[name];
  return listInvalidFields(v.safeParse(schema, { ...validRequest, [field]: value }).issues ?? []);
}

function buildText(length: number): string {
  return 'a'.repeat(length);
}

function buildBreaks(length: number): object[] {
  return Array.from({ length }, () => buildSpan('12:00', '12:30'));
}

function buildSignedEntries(length: number): object[] {
  const times = buildTimes('08:00', '16:00');
  return Array.from({ length }, (_, index) => ({ assignmentId: `job1_member${index}`, ...times }));
}

describe.each(Object.entries<Callable>(CALLABLES))('%s', (_, { schema, validRequest }) => {
  const alteredRequestArbitrary = fc
    .tuple(fc.constantFrom(...Object.keys(validRequest)), valueArbitrary)
    .map(([field, value]) => ({ ...validRequest, [field]: value }));

  it('accepts a valid request and drops its unknown fields', () => {
    expect(v.parse(schema, { ...validRequest, isTeamLead: true })).toEqual(validRequest);
  });

  it('accepts or rejects any input without throwing', () => {
    const property = fc.property(fc.oneof(valueArbitrary, alteredRequestArbitrary), (input) => {
      expect(() => parseOrNull(schema, input)).not.toThrow();
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });

  it('accepts its own output unchanged, because the outbox and the server both parse it', () => {
    const property = fc.property(alteredRequestArbitrary, (input) => {
      const output = parseOrNull(schema, input);

      expect(parseOrNull(schema, output)).toEqual(output);
    });

    fc.assert(property, PROPERTY_PARAMETERS);
  });
});

it('trims a company code and converts it to upper case', () => {
  expect(v.parse(getCompanyByCodeRequestSchema, { code: ' harbour ' }).code).toBe('HARBOUR');
});

it.each<[CallableName, string, unknown]>([
  ['getCompanyByCode', 'code', '  '],
  ['answerInvitation', 'requestId', 'request1'],
  ['answerInvitation', 'answer', 'withdrawn'],
  ['answerInvitation', 'expectedJob', null],
  ['submitTimeEntry', 'assignmentId', 'jobs/job1'],
  ['submitTimeEntry', 'start', '08:00'],
  ['requestAbsence', 'type', 'holiday'],
  ['requestAbsence', 'to', '2027-02-30'],
  ['reportNoShow', 'comment', ' \n'],
  ['saveSignature', 'signerName', ' A '],
  ['saveSignature', 'strokesSvg', buildSignatureSvg([])],
  ['saveSignature', 'signedEntries', []],
])('%s rejects the %s %j', (name, field, value) => {
  expect(getInvalidFields(name, field, value)).toBe(field);
});

it.each<[CallableName, string, number, (length: number) => unknown]>([
  ['getCompanyByCode', 'code', 64, buildText],
  ['answerInvitation', 'declineReason', 2000, buildText],
  ['submitTimeEntry', 'breaks', 20, buildBreaks],
  ['requestAbsence', 'note', 2000, buildText],
  ['reportNoShow', 'comment', 2000, buildText],
  ['saveSignature', 'signerName', 100, buildText],
  ['saveSignature', 'signedEntries', 200, buildSignedEntries],
])('%s limits the length of %s to %i', (name, field, maxLength, buildValue) => {
  expect(getInvalidFields(name, field, buildValue(maxLength))).toBe('');
  expect(getInvalidFields(name, field, buildValue(maxLength + 1))).toBe(field);
});

it('saveSignature accepts a signerName of two characters', () => {
  expect(getInvalidFields('saveSignature', 'signerName', 'Li')).toBe('');
});

it('saveSignature rejects a repeated assignmentId', () => {
  const entries = [...buildSignedEntries(2), ...buildSignedEntries(1)];

  expect(getInvalidFields('saveSignature', 'signedEntries', entries)).toBe('signedEntries');
});
