import { fireEvent, screen } from '@testing-library/react-native';
import { reviewAbsence } from '@/dev/dispatcher/absences';
import { launchPhone } from '@/tests/support/app/testPhone';
import {
  expectText,
  fillAbsenceForm,
  openTab,
  pressButton,
  requestAbsence,
  typeText,
} from '@/tests/support/app/userActions';
import { createTestAbsence, dispatcher, readStoredAbsences } from '@/tests/support/fixtures';
import {
  ACCEPTED,
  createJobScenario,
  createWorkerScenario,
  JOB_DATE,
  waitForPushToken,
} from '@/tests/support/scenarios';

const MAY_ABSENCE = { from: '2027-05-03', to: '2027-05-05' };
const OVERLAP_MESSAGE = /^Overlaps your absence: Vacation, 3–5 May/;

it('sends an absence with its type, dates and note', async () => {
  const { worker } = await createWorkerScenario();
  await launchPhone(worker);

  await fillAbsenceForm('2027-08-12', '2027-08-13');
  fireEvent.press(screen.getByRole('radio', { name: 'Sick' }));
  await typeText('Note (optional)', 'Surgery');
  await pressButton('Send request for 2 days');

  await expectText('Pending');
  expect(await readStoredAbsences(worker)).toMatchObject([
    { type: 'sick', from: '2027-08-12', to: '2027-08-13', note: 'Surgery' },
  ]);
});

it('refuses a last day before the first day', async () => {
  await launchPhone((await createWorkerScenario()).worker);

  await fillAbsenceForm('2027-05-06', '2027-05-04');

  await expectText('The last day can’t be before the first day');
});

it('lists the accepted jobs on the requested days', async () => {
  const { worker } = await createJobScenario(ACCEPTED);
  await launchPhone(worker);

  await fillAbsenceForm(JOB_DATE, JOB_DATE);

  await expectText('You have 1 job on these days');
  await expectText(/^Gala dinner service · /);
  expect(screen.getByRole('button', { name: 'Send request for 1 day' })).toBeEnabled();
});

it('cancels a pending absence', async () => {
  const { worker } = await createWorkerScenario();
  await createTestAbsence(worker, MAY_ABSENCE);
  await launchPhone(worker);
  await openTab('Absences');

  await pressButton('Cancel request');
  await pressButton('Yes, cancel');

  await expectText('Cancelled');
  expect(await readStoredAbsences(worker)).toMatchObject([{ state: 'cancelled' }]);
});

it('opens an approved absence from its push and offers no cancellation', async () => {
  const { worker } = await createWorkerScenario();
  const absence = await createTestAbsence(worker, MAY_ABSENCE);
  const phone = await launchPhone(worker);
  await waitForPushToken(worker);

  await reviewAbsence(dispatcher, absence.id, 'approved');
  phone.fakes.pushGateway.emitTap((await phone.waitForPush('absenceDecision')).data);

  await expectText('Approved');
  expect(screen.queryByText('Cancel request')).toBeNull();
});

it('leads from a refusal by the server back to the typed request', async () => {
  const { worker } = await createWorkerScenario();
  const phone = await launchPhone(worker);
  await phone.setOnline(false);
  await requestAbsence('2027-05-04', '2027-05-06');
  await createTestAbsence(worker, MAY_ABSENCE);

  await phone.setOnline(true);
  await pressButton('1 update was not accepted');
  await expectText(OVERLAP_MESSAGE);
  await pressButton('Edit request');

  expect(await screen.findByRole('button', { name: /^To: 6 May/ })).toBeOnTheScreen();
});
