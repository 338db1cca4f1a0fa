import { screen } from '@testing-library/react-native';
import { launchOnTimeEntry, openTimeEntry } from '@/tests/support/app/appStates';
import {
  addBreak,
  expectNoText,
  expectText,
  pickTimes,
  pressButton,
} from '@/tests/support/app/userActions';
import { createTestTimeEntry, readStoredTimeEntry } from '@/tests/support/fixtures';
import { PLANNED_TIMES, waitForTimeEntry } from '@/tests/support/scenarios';

it('warns about a missing break and still submits', async () => {
  const { assignment } = await launchOnTimeEntry();
  await expectText(/over 6 hours with less than 30 minutes of break/);

  await pressButton('Submit');

  expect(await waitForTimeEntry(assignment)).toMatchObject({ breaks: [], netMinutes: 480 });
});

it('shows an error for overlapping breaks', async () => {
  await launchOnTimeEntry();

  await addBreak(1, '12:00', '12:30');
  await addBreak(2, '12:20', '12:50');

  expect(await screen.findAllByText('This break overlaps another one')).toHaveLength(1);
});

it('keeps a saved draft on the phone', async () => {
  const { assignment } = await launchOnTimeEntry();
  await pickTimes('08:00', '12:15');

  await pressButton('Save draft');
  await pressButton('Time');

  await expectText('4 h 15 min');
  expect(await readStoredTimeEntry(assignment)).toBeUndefined();
});

it('restores unsaved edits after the app is killed', async () => {
  const { phone, job } = await launchOnTimeEntry();
  await pickTimes('08:00', '12:15');

  await phone.launchApp();
  await openTimeEntry(job);

  await expectText('4 h 15 min');
});

it('keeps the form and tells the user when storage fails', async () => {
  const { phone } = await launchOnTimeEntry();
  await pickTimes('08:00', '12:15');
  await expectText('Discard draft');
  phone.fakes.storage.setWriteFailure(true);

  await pressButton('Submit');

  await expectText(/couldn’t be saved on your phone/);
  await expectText('4 h 15 min');
});

it('makes an invoiced entry read-only', async () => {
  const { assignment } = await launchOnTimeEntry();

  await createTestTimeEntry(assignment, PLANNED_TIMES, { state: 'locked' });

  await expectText(/invoiced and locked/);
  await expectNoText('Submit');
  expect(screen.getByRole('button', { name: 'End time: 16:30' })).toBeDisabled();
});

it('returns refused hours to a draft', async () => {
  const { phone, assignment } = await launchOnTimeEntry();
  await phone.setOnline(false);
  await pickTimes('08:00', '12:15');
  await pressButton('Submit');
  await createTestTimeEntry(assignment, PLANNED_TIMES, { state: 'locked' });

  await phone.setOnline(true);
  await expectText('Hours already locked');
  await pressButton('Time');

  await expectText('Your draft, not sent: 08:00–12:15 · no break');
});
