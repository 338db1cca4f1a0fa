import { waitFor } from '@testing-library/react-native';
import { cancelJob } from '@/dev/dispatcher/jobs';
import { queueArrival, waitForAbsence } from '@/tests/support/app/appStates';
import { closeRunningApp, launchPhone, TestPhone } from '@/tests/support/app/testPhone';
import {
  collectSignature,
  enterCredentials,
  expectNoText,
  expectText,
  goBack,
  openCrew,
  openJob,
  openTab,
  pickTimes,
  pressButton,
  reportNoShow,
  requestAbsence,
  signOut,
} from '@/tests/support/app/userActions';
import {
  createTestAbsence,
  createTestAssignment,
  createTestWorker,
  dispatcher,
  readStoredAbsences,
  readStoredNoShowReports,
  readStoredStatusEvents,
  readStoredWorker,
} from '@/tests/support/fixtures';
import {
  ACCEPTED,
  createCrewScenario,
  createJobScenario,
  createWorkerScenario,
  getJobInstant,
  getRunningSpan,
  waitForTimeEntry,
} from '@/tests/support/scenarios';
import { waitUntil } from '@/tests/support/waitUntil';

const ABSENCE_DATES = ['2030-08-02', '2030-08-13'] as const;

function waitForStoredList(phone: TestPhone, listName: string) {
  return waitUntil(`the list ${listName} is stored`, async () =>
    (await phone.fakes.storage.getAllKeys()).find((key) => key.endsWith(listName)),
  );
}

it('sends one event with its tap time after a restart', async () => {
  const { phone, assignment } = await queueArrival();
  phone.setTime(getJobInstant('09:00'));
  await phone.launchApp();
  await expectText('Status queued');

  await phone.setOnline(true);

  await expectNoText('Status queued');
  expect(await readStoredStatusEvents(assignment)).toMatchObject([
    { kind: 'arrived', at: getJobInstant('07:55') },
  ]);
});

it('schedules a reminder when the app is left with an unsent update', async () => {
  const { phone } = await queueArrival();

  phone.fakes.appLifecycle.emitBackground();

  await waitFor(() =>
    expect(phone.fakes.reminderScheduler.getReminders()).toContainEqual(
      expect.objectContaining({ title: 'Updates not sent yet', fireAt: getJobInstant('08:55') }),
    ),
  );
});

it('opens stored jobs and absences on a cold start, with their age', async () => {
  const { worker, job } = await createJobScenario();
  await createTestAbsence(worker, { from: '2030-08-02', to: '2030-08-02' });
  const phone = new TestPhone();
  phone.setTime(getJobInstant('06:02'));
  await phone.launchSignedIn(worker);
  await waitForStoredList(phone, 'live/absences');

  await phone.setOnline(false);
  phone.setTime(getJobInstant('07:30'));
  await phone.launchApp();

  await expectText('Offline. Last updated at 06:02');
  await expectText(job.title);
  await openTab('Absences');
  await expectText('Vacation');
});

it('fetches an unreadable stored list again', async () => {
  const { worker, job } = await createJobScenario();
  const phone = await launchPhone(worker);
  const key = await waitForStoredList(phone, 'live/jobs');
  await closeRunningApp();

  await phone.fakes.storage.setItem(key, '{"documents":');
  await phone.launchApp();

  await expectText(job.title);
  expect(phone.fakes.crashReporter.reports).toContainEqual(
    expect.objectContaining({ tags: { operation: 'readList' } }),
  );
});

it('shows the reason for a refused item and delivers the next one', async () => {
  const { worker, job } = await createJobScenario();
  const phone = await launchPhone(worker);
  await phone.setOnline(false);
  await pressButton('Accept');
  await expectText('Accepted, not confirmed yet');
  await requestAbsence(...ABSENCE_DATES);
  await cancelJob(dispatcher, job.id);

  await phone.setOnline(true);

  await waitForAbsence(worker);
  await pressButton('1 update was not accepted');
  await expectText('Job cancelled');
});

it('stores one cancelled absence for a request that was undone offline', async () => {
  const { worker } = await createWorkerScenario();
  const phone = await launchPhone(worker);
  await phone.setOnline(false);
  await requestAbsence(...ABSENCE_DATES);
  await pressButton('Cancel request');
  await pressButton('Yes, cancel');
  await expectText('Cancellation queued');

  await phone.setOnline(true);

  await waitForAbsence(worker, 'cancelled');
  expect(await readStoredAbsences(worker)).toHaveLength(1);
});

it('closes a job offline without Crew having been opened, and locks it after a restart', async () => {
  const { company, worker, job, assignment } = await createCrewScenario(getRunningSpan(60));
  const colleague = await createTestWorker(company, { name: 'Priya Nair' });
  const colleagueAssignment = await createTestAssignment(job, colleague, {
    ...ACCEPTED,
    state: 'started',
  });
  const phone = await launchPhone(worker);
  for (const name of ['assignments', 'timeEntries', 'signatures'])
    await waitForStoredList(phone, `${job.id}/${name}`);
  await phone.setOnline(false);
  await phone.launchApp();

  await openCrew(job.title);
  await reportNoShow('Tom Berg', 'Called twice');
  await expectText('Report queued');
  await pressButton('Same times for several');
  await pressButton('Select all');
  await pressButton('Submit for 2');
  await collectSignature();
  await phone.launchApp();
  await expectText('4 updates queued');
  await phone.setOnline(true);

  await waitForTimeEntry(assignment, 'locked');
  await waitForTimeEntry(colleagueAssignment, 'locked');
  expect(await readStoredNoShowReports(job)).toHaveLength(1);
});

describe('on a shared phone', () => {
  /** The first worker leaves a queued status and a draft, and signs out offline. */
  async function leaveUnsentData() {
    const scenario = await queueArrival();
    await openJob('Upcoming', scenario.job.title);
    await pressButton('Time');
    await pickTimes('08:00', '12:15');
    await pressButton('Save draft');
    await expectText('Add to calendar');
    goBack();
    await signOut();
    await scenario.phone.setOnline(true);
    return scenario;
  }

  it('gives the next worker none of the first worker’s data or pushes', async () => {
    const { company, worker, job, assignment } = await leaveUnsentData();
    const nextWorker = await createTestWorker(company);
    await createTestAssignment(job, nextWorker, ACCEPTED);

    await enterCredentials(nextWorker);
    await openJob('Upcoming', job.title);
    await pressButton('Time');

    await expectText(/^Filled in from the planned times/);
    await waitFor(async () => expect((await readStoredWorker(worker)).pushToken).toBeUndefined());
    expect(await readStoredStatusEvents(assignment)).toEqual([]);
  });

  it('sends the queue when its owner signs in again', async () => {
    const { worker, assignment } = await leaveUnsentData();

    await enterCredentials(worker);

    await waitFor(async () => expect(await readStoredStatusEvents(assignment)).toHaveLength(1));
  });
});
