import { randomUUID } from 'node:crypto';
import { restoreDraft } from './restoreDraft';
import { createFakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import { draftSchema } from '@/domain/drafts';
import { openRecordStore } from '@/services/storage/recordStore';
import { buildAssignment, buildInstant, buildTimes } from '@/tests/support/domainBuilders';
import { buildQueuedItem, buildTimeEntryAction } from '@/tests/support/outbox/actionBuilders';

const ASSIGNMENT_ID = buildAssignment().id;
const UNSENT_TIMES = buildTimes('08:00', '16:00');
const NEWER_TIMES = buildTimes('08:00', '17:00');
const UNSENT_ITEM = buildQueuedItem(buildTimeEntryAction(UNSENT_TIMES));

function openDrafts() {
  const services = { storage: createMemoryStorage(), crashReporter: createFakeCrashReporter() };
  return openRecordStore('drafts/', draftSchema, services);
}

it('moves unsent hours into a draft', async () => {
  const drafts = await openDrafts();

  await restoreDraft(UNSENT_ITEM, [UNSENT_ITEM], drafts);

  expect(drafts.store.getState()[ASSIGNMENT_ID]?.form?.times).toEqual(UNSENT_TIMES);
});

it('keeps a newer draft', async () => {
  const drafts = await openDrafts();
  const form = { times: NEWER_TIMES, savedAt: buildInstant('18:00') };
  await drafts.updateRecord(ASSIGNMENT_ID, () => ({ timedBreaks: [], form }));

  await restoreDraft(UNSENT_ITEM, [UNSENT_ITEM], drafts);

  expect(drafts.store.getState()[ASSIGNMENT_ID]?.form).toEqual(form);
});

it('creates no draft when newer hours are queued', async () => {
  const drafts = await openDrafts();
  const newerItem = buildQueuedItem(buildTimeEntryAction(NEWER_TIMES), randomUUID());

  await restoreDraft(UNSENT_ITEM, [UNSENT_ITEM, newerItem], drafts);

  expect(drafts.store.getState()).toEqual({});
});
