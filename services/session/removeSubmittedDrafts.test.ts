import { removeSubmittedDrafts } from './removeSubmittedDrafts';
import { createFakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import {
  type Draft,
  draftSchema,
  recordSubmission,
  setDraftTimes,
  startBreak,
} from '@/domain/drafts';
import { openRecordStore } from '@/services/storage/recordStore';
import { buildInstant, buildTimes } from '@/tests/support/domainBuilders';

const CUTOFF = buildInstant('20:00');

function buildForm(savedAt: string) {
  return { times: buildTimes('08:00', '16:30'), savedAt: buildInstant(savedAt) };
}

const SUBMITTED_DRAFT = recordSubmission(undefined, buildForm('11:00'));

async function storeDraft(draft: Draft) {
  const services = { storage: createMemoryStorage(), crashReporter: createFakeCrashReporter() };
  const drafts = await openRecordStore('drafts/', draftSchema, services);
  await drafts.updateRecord('draft1', () => draft);
  return drafts;
}

it('removes a draft that was submitted before the cutoff', async () => {
  const drafts = await storeDraft(SUBMITTED_DRAFT);

  await removeSubmittedDrafts(drafts, CUTOFF);

  expect(drafts.store.getState()).toEqual({});
});

it.each([
  ['was submitted after the cutoff', recordSubmission(undefined, buildForm('20:01'))],
  ['was never submitted', startBreak(undefined, buildInstant('12:00'))],
  ['was edited after submitting', setDraftTimes(SUBMITTED_DRAFT, buildForm('12:00'))],
  ['has a break timed after submitting', startBreak(SUBMITTED_DRAFT, buildInstant('12:00'))],
])('keeps a draft that %s', async (_, draft) => {
  const drafts = await storeDraft(draft);

  await removeSubmittedDrafts(drafts, CUTOFF);

  expect(drafts.store.getState()).toEqual({ draft1: draft });
});
