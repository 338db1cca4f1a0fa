import { screen } from '@testing-library/react-native';
import { openCrewWithAllEntries } from '@/tests/support/app/appStates';
import { launchPhone } from '@/tests/support/app/testPhone';
import {
  collectSignature,
  drawOnPad,
  expectText,
  openCrew,
  pressButton,
  typeText,
} from '@/tests/support/app/userActions';
import {
  createTestAssignment,
  createTestTimeEntry,
  createTestWorker,
  readStoredSignatures,
} from '@/tests/support/fixtures';
import {
  ACCEPTED,
  createCrewScenario,
  createJobScenario,
  getJobInstant,
  PLANNED_TIMES,
  waitForTimeEntry,
} from '@/tests/support/scenarios';

async function openSignature(signerName: string) {
  const scenario = await openCrewWithAllEntries();
  await pressButton('Collect signature');
  await typeText('Signer’s name', signerName);
  return scenario;
}

/** A member joins while the leader collects the signature offline. Ends on the Outbox screen. */
async function openRefusedSignature() {
  const { company, worker, job, assignment } = await createJobScenario({
    ...ACCEPTED,
    isTeamLead: true,
  });
  await createTestTimeEntry(assignment, PLANNED_TIMES);
  const phone = await launchPhone(worker);
  await openCrew(job.title);
  await phone.setOnline(false);
  await collectSignature();
  const lateMember = await createTestAssignment(job, await createTestWorker(company), ACCEPTED);
  await phone.setOnline(true);
  await pressButton('1 update was not accepted');
  return { assignment, lateMember };
}

it('names whose hours are missing', async () => {
  const { worker, job, assignment } = await createCrewScenario();
  await createTestTimeEntry(assignment, PLANNED_TIMES);
  await launchPhone(worker);

  await openCrew(job.title);

  await expectText('Enter hours first for Tom Berg');
  expect(screen.getByRole('button', { name: 'Collect signature' })).toBeDisabled();
});

it('blocks Confirm after a tap without a stroke', async () => {
  await openSignature('J. Hartmann');

  await drawOnPad([{ x: 10, y: 10 }]);
  await pressButton('Confirm');

  await expectText('Ask the customer to sign in the box');
});

it('blocks Confirm after Clear', async () => {
  await openSignature('J. Hartmann');
  await drawOnPad();

  await pressButton('Clear');
  await pressButton('Confirm');

  await expectText('Ask the customer to sign in the box');
});

it('blocks Confirm for a one-character name', async () => {
  await openSignature(' J ');
  await drawOnPad();

  await pressButton('Confirm');

  await expectText('Enter the signer’s name, at least 2 characters');
});

it('locks the hours on screen when a member resubmits during the signing', async () => {
  const { memberAssignment } = await openSignature('J. Hartmann');
  await drawOnPad();

  await createTestTimeEntry(memberAssignment, { ...PLANNED_TIMES, end: getJobInstant('18:00') });
  await expectText('Someone’s hours just changed');
  await pressButton('Confirm');

  expect(await waitForTimeEntry(memberAssignment, 'locked')).toMatchObject(PLANNED_TIMES);
});

it('sends a refused signature again once the missing hours exist', async () => {
  const { assignment, lateMember } = await openRefusedSignature();

  await createTestTimeEntry(lateMember, PLANNED_TIMES);
  await pressButton('Send again');

  expect(await waitForTimeEntry(assignment, 'locked')).toMatchObject(PLANNED_TIMES);
});

it('asks before a refused signature is dismissed', async () => {
  await openRefusedSignature();

  await pressButton('Dismiss');

  await expectText('Discard this update?');
});

it('closes a job of 25 members in five taps', async () => {
  const { company, worker, job, assignment } = await createCrewScenario({ requiredCount: 25 });
  await Promise.all(
    Array.from({ length: 23 }, async (_, index) =>
      createTestAssignment(
        job,
        await createTestWorker(company, { name: `Member ${index}` }),
        ACCEPTED,
      ),
    ),
  );
  await launchPhone(worker);
  await openCrew(job.title);

  await pressButton('Same times for several');
  await pressButton('Select all');
  await pressButton('Submit for 25');
  await pressButton('Collect signature');
  await typeText('Signer’s name', 'J. Hartmann');
  await drawOnPad();
  await pressButton('Confirm');

  await waitForTimeEntry(assignment, 'locked');
  const [signature] = await readStoredSignatures(job);
  expect(signature?.signedEntries).toHaveLength(25);
}, 180_000);
