import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { withdrawAssignment } from '@/dev/dispatcher/assignments';
import { cancelJob, changeJob } from '@/dev/dispatcher/jobs';
import { expectCalendarStarts, launchWithAcceptedJob } from '@/tests/support/app/appStates';
import { launchPhone, TestPhone } from '@/tests/support/app/testPhone';
import {
  expectNoText,
  expectText,
  goBack,
  openJob,
  openTab,
  pressButton,
} from '@/tests/support/app/userActions';
import { createTestAssignment, dispatcher, readStoredAssignment } from '@/tests/support/fixtures';
import { createJobScenario, getJobInstant } from '@/tests/support/scenarios';

function expectReminderTimes(phone: TestPhone, wallTimes: string[]) {
  return waitFor(() => {
    const reminders = phone.fakes.reminderScheduler.getReminders();
    expect(reminders.map((reminder) => reminder.fireAt)).toEqual(wallTimes.map(getJobInstant));
  });
}

it('marks a change as seen when the detail opens, and keeps the banner for that visit', async () => {
  const { job, assignment } = await launchWithAcceptedJob();
  await changeJob(dispatcher, job.id, { notes: 'Black shoes' });
  await expectText('Changed');

  await pressButton(job.title);

  await waitFor(async () =>
    expect((await readStoredAssignment(assignment)).lastSeenVersion).toBe(2),
  );
  await expectText('Changed since you last looked');
  goBack();
  await screen.findByRole('heading', { name: 'Upcoming' });
  await expectNoText('Changed');
});

it('shows a cancelled job without actions and removes its calendar event', async () => {
  const { phone, job } = await launchWithAcceptedJob();
  await pressButton(job.title);

  await cancelJob(dispatcher, job.id);

  await expectText('This job was cancelled');
  expect(screen.queryAllByRole('button')).toHaveLength(0);
  await expectCalendarStarts(phone, []);
});

it('keeps a withdrawn job under Upcoming and removes its calendar event', async () => {
  const { phone, assignment } = await launchWithAcceptedJob();

  await withdrawAssignment(dispatcher, assignment.id);

  await phone.waitForPush('withdrawal');
  await expectText('Withdrawn');
  await expectCalendarStarts(phone, []);
});

it('updates the calendar event of a job that is shortened into the past', async () => {
  const { phone, job } = await launchWithAcceptedJob();
  phone.setTime(getJobInstant('13:00'));

  await changeJob(dispatcher, job.id, { end: getJobInstant('12:00') });

  await waitFor(() =>
    expect([...phone.fakes.calendar.eventsById.values()]).toMatchObject([
      { end: getJobInstant('12:00') },
    ]),
  );
});

it('keeps one calendar event through accept, Add to calendar and a new start', async () => {
  const { worker, job } = await createJobScenario();
  const phone = await launchPhone(worker);
  await openJob('Invitations', job.title);

  await pressButton('Accept');
  await expectCalendarStarts(phone, ['08:00']);
  await pressButton('Add to calendar');
  await expectText('This job is in your calendar');
  await changeJob(dispatcher, job.id, { start: getJobInstant('10:00') });

  await expectCalendarStarts(phone, ['10:00']);
});

it('leaves no calendar event after declining a renewed invitation', async () => {
  const { phone, job, worker } = await launchWithAcceptedJob();
  await createTestAssignment(job, worker);
  await openTab('Invitations');

  await pressButton('Decline');
  await pressButton('Decline job');

  await expectText('No invitations yet');
  await expectCalendarStarts(phone, []);
});

describe('reminders', () => {
  async function launchWithReminders() {
    const scenario = await launchWithAcceptedJob();
    await expectReminderTimes(scenario.phone, ['07:00', '17:30']);
    return scenario;
  }

  it('follow a changed start', async () => {
    const { phone, job } = await launchWithReminders();

    await changeJob(dispatcher, job.id, { start: getJobInstant('10:00') });

    await expectReminderTimes(phone, ['09:00', '17:30']);
  });

  it('are removed by a cancellation', async () => {
    const { phone, job } = await launchWithReminders();

    await cancelJob(dispatcher, job.id);

    await expectReminderTimes(phone, []);
  });

  it('are removed by the Profile toggle', async () => {
    const { phone } = await launchWithReminders();
    await openTab('Profile');

    fireEvent(screen.getByLabelText('Reminders'), 'valueChange', false);

    await expectReminderTimes(phone, []);
  });
});
