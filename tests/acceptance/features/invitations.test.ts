import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { closeRunningApp, launchPhone, TestPhone } from '@/tests/support/app/testPhone';
import {
  expectNoText,
  expectText,
  openJob,
  pressButton,
  typeText,
} from '@/tests/support/app/userActions';
import {
  createTestAbsence,
  createTestAssignment,
  createTestJob,
  dispatcher,
  readStoredAssignment,
} from '@/tests/support/fixtures';
import {
  ACCEPTED,
  createJobScenario,
  createWorkerScenario,
  getJobSpan,
  JOB_DATE,
  waitForPushToken,
} from '@/tests/support/scenarios';

it('declines from the detail with a reason', async () => {
  const { worker, job, assignment } = await createJobScenario();
  await launchPhone(worker);
  await openJob('Invitations', job.title);

  await pressButton('Decline');
  await typeText('Reason (optional)', ' Exam that day ');
  await pressButton('Decline job');

  await expectText('You declined this job');
  expect(await readStoredAssignment(assignment)).toMatchObject({
    answer: 'declined',
    declineReason: 'Exam that day',
  });
});

it('asks before closing a sheet with typed text', async () => {
  const { worker } = await createJobScenario();
  await launchPhone(worker);
  await pressButton('Decline');
  await typeText('Reason (optional)', 'Exam');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(await screen.findByDisplayValue('Exam')).toBeOnTheScreen();
});

it('asks before accepting an invitation that overlaps an accepted job', async () => {
  const { company, worker } = await createJobScenario();
  const acceptedJob = await createTestJob(company, {
    title: 'Stage build-up',
    ...getJobSpan('07:00', '15:00'),
  });
  await createTestAssignment(acceptedJob, worker, ACCEPTED);
  await launchPhone(worker);
  await expectText('Overlaps Stage build-up, 07:00–15:00');

  await pressButton('Accept');
  await pressButton('Accept anyway');

  await expectText('No invitations yet');
});

it('names an overlapping absence on the detail', async () => {
  const { worker, job } = await createJobScenario();
  await createTestAbsence(worker, { from: JOB_DATE, to: JOB_DATE });
  await launchPhone(worker);

  await openJob('Invitations', job.title);

  await expectText(/^Overlaps your absence: Vacation/);
});

it('skips and reports a malformed job without hiding the others', async () => {
  const { company, worker, job } = await createJobScenario();
  const malformedJob = await createTestJob(company, { title: 'Malformed' });
  await createTestAssignment(malformedJob, worker);
  await dispatcher.firestore.doc(`jobs/${malformedJob.id}`).update({ lat: 'north' });

  const phone = await launchPhone(worker);

  await expectText(job.title);
  expect(phone.fakes.crashReporter.reports).toEqual([
    { error: new Error('A document in jobs has invalid fields: lat') },
  ]);
});

it('opens the job of the push that launched the app', async () => {
  const { worker, job } = await createJobScenario();
  const phone = await launchPhone(worker);
  await closeRunningApp();

  phone.fakes.pushGateway.emitTap({ kind: 'invitation', jobId: job.id });
  await phone.launchApp();

  await expectText(job.description);
});

it('says so when a pull to refresh has no connection', async () => {
  const phone = await launchPhone((await createWorkerScenario()).worker);
  await phone.setOnline(false);

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await expectText('Couldn’t refresh. Check your connection.');
});

describe('with notifications denied', () => {
  async function launchWithDeniedNotifications() {
    const phone = new TestPhone();
    phone.fakes.pushGateway.setPermission('denied');
    const { company, worker } = await createWorkerScenario();
    await phone.launchSignedIn(worker);
    await expectText('New invitations appear only when you refresh.');
    return { phone, company, worker };
  }

  it('lists a new invitation after a pull to refresh, without a push', async () => {
    const { phone, company, worker } = await launchWithDeniedNotifications();
    await createTestAssignment(await createTestJob(company), worker);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    await expectText('Pending');
    expect(phone.receivedPushes).toEqual([]);
  });

  it('links to the system settings', async () => {
    const { phone } = await launchWithDeniedNotifications();

    await pressButton('Open settings');

    expect(phone.linkRequests).toMatchObject([{ target: 'Settings' }]);
  });

  it('registers for pushes on return from granting the permission', async () => {
    const { phone, worker } = await launchWithDeniedNotifications();

    phone.fakes.pushGateway.setPermission('granted');
    phone.fakes.appLifecycle.emitForeground();

    await expectNoText('Notifications are off');
    expect(await waitForPushToken(worker)).toBe(phone.pushToken);
  });
});
