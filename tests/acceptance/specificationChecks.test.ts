import { screen } from '@testing-library/react-native';
import { inviteWorkers } from '@/dev/dispatcher/assignments';
import { changeJob } from '@/dev/dispatcher/jobs';
import {
  expectCalendarStarts,
  launchOnTimeEntry,
  launchWithAcceptedJob,
  openCredentialsStep,
  openCrewWithAllEntries,
  queueArrival,
  waitForAbsence,
} from '@/tests/support/app/appStates';
import { launchPhone } from '@/tests/support/app/testPhone';
import {
  addBreak,
  collectSignature,
  enterCredentials,
  expectNoText,
  expectText,
  fillAbsenceForm,
  openCrew,
  openTab,
  pickTimes,
  pressButton,
  reportNoShow,
  requestAbsence,
} from '@/tests/support/app/userActions';
import {
  createTestAbsence,
  createTestAssignment,
  createTestJob,
  createTestTimeEntry,
  createTestWorker,
  dispatcher,
  readStoredAssignment,
  readStoredNoShowReports,
  readStoredSignatures,
  readStoredStatusEvents,
  readStoredTimeEntry,
} from '@/tests/support/fixtures';
import {
  ACCEPTED,
  createCrewScenario,
  createJobScenario,
  createWorkerScenario,
  getJobInstant,
  getJobSpan,
  getRunningSpan,
  readCreationTimeMs,
  waitForPushToken,
  waitForTimeEntry,
} from '@/tests/support/scenarios';

it('check 1: announces an invitation by push and lists it as pending', async () => {
  const { company, worker } = await createWorkerScenario();
  const phone = await launchPhone(worker);
  await expectText('No invitations yet');
  await waitForPushToken(worker);

  const job = await createTestJob(company);
  await inviteWorkers(dispatcher, job.id, [worker]);

  const push = await phone.waitForPush('invitation');
  expect(push.data.jobId).toBe(job.id);
  await expectText(job.title);
  await expectText('Pending');
});

it('check 2: accepts with one tap and moves the job to Upcoming', async () => {
  const { worker, job, assignment } = await createJobScenario();
  await launchPhone(worker);

  await pressButton('Accept');

  await expectText('No invitations yet');
  expect(await readStoredAssignment(assignment)).toMatchObject({
    answer: 'accepted',
    answeredAt: expect.any(String),
  });
  await openTab('Upcoming');
  await expectText(job.title);
});

it('check 3: refuses an accept for a filled job and keeps the invitation pending', async () => {
  const { company, worker, job, assignment } = await createJobScenario({}, { requiredCount: 1 });
  await createTestAssignment(job, await createTestWorker(company), ACCEPTED);
  await launchPhone(worker);

  await pressButton('Accept');

  await expectText('Job already filled');
  await expectText('Pending');
  expect(await readStoredAssignment(assignment)).toMatchObject({ answer: 'pending' });
});

it('check 4: announces a new start by push, in the banner and in the calendar', async () => {
  const { phone, job } = await launchWithAcceptedJob();

  await changeJob(dispatcher, job.id, { start: getJobInstant('07:00') });

  await phone.waitForPush('change');
  await expectText('Changed');
  await pressButton(job.title);
  expect(await screen.findByLabelText('Start changed from 08:00 to 07:00')).toBeOnTheScreen();
  await expectCalendarStarts(phone, ['07:00']);
});

it('check 5: blocks an end before the start with an error on the end field', async () => {
  const { phone, assignment } = await launchOnTimeEntry();

  await pickTimes('08:00', '07:00');
  await pressButton('Submit');

  await expectText('End must be after start');
  await expectText('Check the times marked in red');
  expect(await phone.fakes.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('/outbox/'),
  );
  expect(await readStoredTimeEntry(assignment)).toBeUndefined();
});

it('check 6: shows and submits the net hours', async () => {
  const { assignment } = await launchOnTimeEntry();

  await pickTimes('08:00', '16:30');
  await addBreak(1, '12:00', '12:30');
  await expectText('8 h 0 min');
  await pressButton('Submit');

  await expectText('Submitted · 8 h 0 min');
  expect(await waitForTimeEntry(assignment)).toMatchObject({
    ...getJobSpan('08:00', '16:30'),
    breaks: [getJobSpan('12:00', '12:30')],
    netMinutes: 480,
  });
});

it('check 7: queues a status and an absence, and sends both in order', async () => {
  const { phone, worker, assignment } = await queueArrival();
  await requestAbsence('2030-08-02', '2030-08-13');
  await expectText('Queued');
  await expectText('2 updates queued');

  await phone.setOnline(true);

  const absence = await waitForAbsence(worker);
  const [event] = await readStoredStatusEvents(assignment);
  expect(await readCreationTimeMs(`statusEvents/${event?.id}`)).toBeLessThan(
    await readCreationTimeMs(`absences/${absence.id}`),
  );
});

it('check 8: files a no-show and leaves the member off the signature', async () => {
  const span = getRunningSpan(20);
  const { worker, job, assignment, memberAssignment } = await createCrewScenario(span);
  await createTestTimeEntry(assignment, { ...span, breaks: [] });
  await launchPhone(worker);
  await openCrew(job.title);

  await reportNoShow('Tom Berg', 'Called twice');

  await expectText('Reported to dispatch');
  await expectText('No-show');
  expect(await readStoredNoShowReports(job)).toMatchObject([{ comment: 'Called twice' }]);
  expect(await readStoredAssignment(memberAssignment)).toMatchObject({ state: 'noShow' });
  await pressButton('Collect signature');
  await expectText('1 person');
  await expectNoText('Tom Berg');
});

it('check 9: stores the signature and locks the entries', async () => {
  const { job, assignment, memberAssignment } = await openCrewWithAllEntries();

  await collectSignature('J. Hartmann');

  await waitForTimeEntry(assignment, 'locked');
  await waitForTimeEntry(memberAssignment, 'locked');
  expect(await readStoredSignatures(job)).toMatchObject([
    { signerName: 'J. Hartmann', strokesSvg: expect.stringContaining('<path d="M10 60Q') },
  ]);
  await pressButton('Tom Berg');
  expect(await screen.findByRole('button', { name: 'Edit time' })).toBeDisabled();
});

it('check 10: refuses an absence that overlaps an approved one', async () => {
  const { worker } = await createWorkerScenario();
  await createTestAbsence(worker, { from: '2027-05-03', to: '2027-05-05', state: 'approved' });
  await launchPhone(worker);

  await fillAbsenceForm('2027-05-04', '2027-05-06');

  await expectText(/^Overlaps your absence: Vacation, 3–5 May/);
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});

it('check 11: denies an account without a worker and loads no company data', async () => {
  const { company, worker } = await createJobScenario();
  await dispatcher.firestore.doc(`workers/${worker.id}`).delete();
  const phone = await openCredentialsStep(company);

  await enterCredentials(worker);

  await expectText('Your account is not enabled for this company.');
  expect(await phone.fakes.storage.getAllKeys()).toEqual(['v1/company']);
  expect(await phone.fakes.secureStorage.getAllKeys()).toEqual([]);
});
