import { expect } from '@playwright/test';
import { dispatcher, readStoredAbsences, readStoredStatusEvents } from '../support/fixtures';
import {
  ACCEPTED,
  createJobScenario,
  createWorkerScenario,
  getRunningSpan,
  readCreationTimeMs,
} from '../support/scenarios';
import { test } from './appFixture';
import type { AppDriver } from '@/dev/chromium/AppDriver';
import { changeJob } from '@/dev/dispatcher/jobs';
import { EMULATOR_URL_PATTERN, FIRESTORE_PORT } from '@/dev/emulatorSettings';

async function signInToRunningJob(app: AppDriver) {
  const scenario = await createJobScenario({ ...ACCEPTED, state: 'onTheWay' }, getRunningSpan(5));
  await app.signIn(scenario.company.code, scenario.worker.email, scenario.worker.password);
  await app.waitForText(scenario.job.title);
  return scenario;
}

async function restartWithoutSnapshots({ page }: AppDriver) {
  await page.route(new RegExp(`:${FIRESTORE_PORT}/`), (route) => route.abort());
  await page.reload();
}

async function submitPlannedTimes(app: AppDriver, jobTitle: string) {
  await app.openJob('upcoming', jobTitle);
  await app.pressButton('Time');
  await app.pressButton('Submit');
}

test('check 7: a status and an absence queued offline arrive in order', async ({
  app,
  context,
}) => {
  const { worker, assignment } = await signInToRunningJob(app);
  await context.setOffline(true);
  await app.pressButton('Arrived');
  await app.waitForText('Status queued');
  await app.openTab('absences');
  await app.pressButton('Add');
  await app.pressButton('Send request');
  await app.waitForText('2 updates queued');

  await context.setOffline(false);

  await app.waitForText('Pending');
  const [event] = await readStoredStatusEvents(assignment);
  const [absence] = await readStoredAbsences(worker);
  expect(await readCreationTimeMs(`statusEvents/${event?.id}`)).toBeLessThan(
    await readCreationTimeMs(`absences/${absence?.id}`),
  );
});

test('hours whose response is lost are stored once', async ({ app, page }) => {
  const { job, assignment } = await signInToRunningJob(app);
  await page.route('**/submitTimeEntry', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });

  await submitPlannedTimes(app, job.title);

  await app.waitForText('Hours sent to your dispatcher');
  const revisions = await dispatcher.firestore
    .collection(`timeEntries/${assignment.id}/revisions`)
    .get();
  expect(revisions.size).toBe(1);
});

test('sent hours stay visible after a restart when no snapshot followed them', async ({
  app,
  page,
}) => {
  const { job } = await signInToRunningJob(app);
  await restartWithoutSnapshots(app);
  await submitPlannedTimes(app, job.title);
  await app.waitForText('Hours sent to your dispatcher');

  await page.reload();
  await app.openJob('upcoming', job.title);

  await expect(app.getText('Submitted · 8 h 0 min')).toBeVisible();
});

test('a confirmed accept stays under Upcoming when no snapshot followed it', async ({
  app,
  page,
}) => {
  const { company, worker } = await createJobScenario();
  await app.signIn(company.code, worker.email, worker.password);
  await restartWithoutSnapshots(app);
  await app.pressButton('Accept');
  await app.waitForText('You’re booked');

  await page.reload();
  await app.openTab('upcoming');

  await expect(app.getText('Confirmed')).toBeVisible();
});

test('hours rejected for an expired token are sent after a token refresh', async ({
  app,
  page,
}) => {
  const { job } = await signInToRunningJob(app);
  const rejection = { status: 401, json: { error: { status: 'UNAUTHENTICATED' } } };
  await page.route('**/submitTimeEntry', (route) => route.fulfill(rejection), { times: 1 });
  const tokenRefresh = page.waitForRequest(/\/v1\/token\?/);

  await submitPlannedTimes(app, job.title);

  await tokenRefresh;
  await expect(app.getText('Hours sent to your dispatcher')).toBeVisible();
});

test('a connection that passes nothing delays neither start-up nor a status', async ({
  app,
  page,
}) => {
  await signInToRunningJob(app);
  await page.route(EMULATOR_URL_PATTERN, () => undefined);

  await page.reload();
  await app.pressButton('Arrived');

  await expect(app.getText('Status queued')).toBeVisible();
  await expect(app.getText(/^Offline\. Last updated at/)).toBeVisible();
});

test('a session that started without a connection stays signed in after reconnecting', async ({
  app,
  page,
  context,
}) => {
  const { job } = await signInToRunningJob(app);
  await page.route(EMULATOR_URL_PATTERN, (route) => route.abort());
  await page.reload();
  await app.waitForText(job.title);
  await context.setOffline(true);
  await page.unrouteAll();

  await context.setOffline(false);
  await changeJob(dispatcher, job.id, { notes: 'Use gate B' });

  await expect(app.getText(/^Changed$/)).toBeVisible();
});

test.describe('after five failed attempts', () => {
  async function stallOutbox(app: AppDriver) {
    const scenario = await signInToRunningJob(app);
    await app.page.clock.install();
    await app.page.route('**/submitTimeEntry', (route) => route.abort());
    await submitPlannedTimes(app, scenario.job.title);
    await app.goBack();
    const banner = app.getButton('1 update not sent yet');
    await expect(async () => {
      await app.page.clock.runFor(2000);
      expect(await banner.isVisible()).toBe(true);
    }).toPass({ intervals: [50] });
    await banner.click();
    return scenario;
  }

  test('Retry sends the hours', async ({ app, page }) => {
    await stallOutbox(app);
    await page.unrouteAll();

    await app.pressButton('Retry');

    await expect(app.getText('Hours sent to your dispatcher')).toBeVisible();
  });

  test('Discard keeps the hours as a draft', async ({ app }) => {
    const { job } = await stallOutbox(app);

    await app.pressButton('Discard');
    await app.pressButton('Yes, discard');
    await app.goBack();
    await app.openJob('upcoming', job.title);
    await app.pressButton('Time');

    await expect(app.getText('This draft is only on your phone')).toBeVisible();
  });
});

test('sign-in names too many attempts', async ({ app, page }) => {
  const { company, worker } = await createWorkerScenario();
  const rejection = { status: 400, json: { error: { message: 'TOO_MANY_ATTEMPTS_TRY_LATER' } } };
  await page.route(/accounts:signInWithPassword/, (route) => route.fulfill(rejection));

  await app.enterCompanyCode(company.code);
  await app.enterCredentials(worker.email, worker.password);

  await expect(app.getText('Too many attempts')).toBeVisible();
});
