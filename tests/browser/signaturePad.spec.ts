import { expect } from '@playwright/test';
import { createTestTimeEntry, readStoredSignatures } from '../support/fixtures';
import { ACCEPTED, createJobScenario, PLANNED_TIMES, waitForTimeEntry } from '../support/scenarios';
import { test } from './appFixture';

test('a pointer stroke is stored as smooth curves', async ({ app }) => {
  const { company, worker, job, assignment } = await createJobScenario({
    ...ACCEPTED,
    isTeamLead: true,
  });
  await createTestTimeEntry(assignment, PLANNED_TIMES);
  await app.signIn(company.code, worker.email, worker.password);
  await app.openJob('upcoming', job.title);
  await app.pressButton('Crew');
  await app.pressButton('Collect signature');

  await app.typeText('Signer’s name', 'J. Hartmann');
  await app.drawSignature();
  await app.pressButton('Confirm');

  await waitForTimeEntry(assignment, 'locked');
  const [signature] = await readStoredSignatures(job);
  expect(signature?.strokesSvg).toMatch(/d="M[\d. ]+(Q[\d. ]+){20,}L[\d. ]+"/);
});
