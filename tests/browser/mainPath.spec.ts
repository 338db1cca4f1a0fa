import { expect } from '@playwright/test';
import { createTestAssignment, createTestJob, readStoredStatusEvents } from '../support/fixtures';
import {
  createWorkerScenario,
  getJobSpan,
  waitForPushToken,
  waitForTimeEntry,
} from '../support/scenarios';
import { test } from './appFixture';

test('a worker gets from an invitation to submitted hours with no console error', async ({
  app,
  page,
}) => {
  const { company, worker } = await createWorkerScenario();
  await app.signIn(company.code, worker.email, worker.password);
  await waitForPushToken(worker);

  const job = await createTestJob(company, getJobSpan('08:00', '16:30'));
  const assignment = await createTestAssignment(job, worker);
  await app.pressButton('New job invitation');
  await app.pressButton('Accept');
  await app.pressButton('Status');
  for (const status of [/^On the way$/, /^Arrived$/, /^Started$/, /^Finished$/])
    await app.pressButton(status);
  await app.pickValue('Start time', '08:00');
  await app.pickValue('End time', '16:30');
  await app.pressButton('Add break');
  await app.pressButton('Submit');

  expect((await waitForTimeEntry(assignment)).netMinutes).toBe(480);
  expect(await readStoredStatusEvents(assignment)).toHaveLength(4);
  const consoleErrors = (await page.consoleMessages()).filter(
    (message) => message.type() === 'error',
  );
  expect([...consoleErrors.map((message) => message.text()), ...(await page.pageErrors())]).toEqual(
    [],
  );
});
