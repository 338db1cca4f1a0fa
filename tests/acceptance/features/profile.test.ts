import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchPhone, TestPhone } from '@/tests/support/app/testPhone';
import { expectText, openTab, pressButton, signOut } from '@/tests/support/app/userActions';
import {
  createTestAssignment,
  createTestCompany,
  createTestJob,
  createTestWorker,
  dispatcher,
  readStoredWorker,
} from '@/tests/support/fixtures';
import {
  ACCEPTED,
  createJobScenario,
  createWorkerScenario,
  waitForPushToken,
} from '@/tests/support/scenarios';

it('turns calendar sync off with a note when the permission is denied', async () => {
  const phone = await launchPhone((await createWorkerScenario()).worker);
  phone.fakes.calendar.setPermission('denied');
  await openTab('Profile');

  fireEvent(screen.getByLabelText('Calendar sync'), 'valueChange', true);

  await expectText(/^Calendar access is off/);
  expect(screen.getByLabelText('Calendar sync')).not.toBeChecked();
});

it('shows the name, the company logo and the notification state', async () => {
  await launchPhone(
    await createTestWorker(await createTestCompany({ logoUrl: 'data:image/png;base64,AAAA' })),
  );

  await openTab('Profile');

  await expectText('Ada Lindner');
  await expectText('On');
  expect(screen.getByLabelText('Test Staffing logo')).toBeOnTheScreen();
});

it('calls dispatch', async () => {
  const company = await createTestCompany({ dispatchPhone: '+49 40 555 0199' });
  const phone = await launchPhone(await createTestWorker(company));
  await openTab('Profile');

  await pressButton('Call dispatch');

  expect(phone.linkRequests).toEqual([{ target: 'Phone app', content: '+49 40 555 0199' }]);
});

it('stores a rotated push token', async () => {
  const { worker } = await createWorkerScenario();
  const phone = await launchPhone(worker);
  const token = `${await waitForPushToken(worker)}-rotated`;

  phone.fakes.pushGateway.emitTokenChange({ token, platform: 'android' });

  await waitFor(async () => expect((await readStoredWorker(worker)).pushToken).toBe(token));
});

describe('signing out', () => {
  it('removes lists, calendar events, reminders and the session from the phone', async () => {
    const { worker } = await createJobScenario(ACCEPTED);
    const phone = new TestPhone();
    const { calendar, reminderScheduler, storage, secureStorage } = phone.fakes;
    calendar.setPermission('granted');
    await phone.launchSignedIn(worker);
    await waitFor(() => expect(reminderScheduler.getReminders()).toHaveLength(2));
    expect(calendar.eventsById.size).toBe(1);

    await signOut();

    expect(calendar.eventsById.size).toBe(0);
    expect(reminderScheduler.getReminders()).toEqual([]);
    expect(await storage.getAllKeys()).toEqual(['v1/company']);
    expect(await secureStorage.getAllKeys()).toEqual([]);
  });

  it('clears the push token of this phone', async () => {
    const { worker } = await createWorkerScenario();
    await launchPhone(worker);
    await waitForPushToken(worker);

    await signOut();

    await waitFor(async () => expect((await readStoredWorker(worker)).pushToken).toBeUndefined());
  });

  it('keeps the push token of another phone', async () => {
    const { worker } = await createWorkerScenario();
    await launchPhone(worker);
    const pushToken = `${await waitForPushToken(worker)}-other`;
    await dispatcher.firestore
      .doc(`workers/${worker.id}`)
      .update({ pushToken, name: 'Ada Renamed' });
    await openTab('Profile');
    await expectText('Ada Renamed');

    await signOut();

    expect((await readStoredWorker(worker)).pushToken).toBe(pushToken);
  });
});

describe('phone settings', () => {
  it('selects German for screens and pushes', async () => {
    const { company, worker } = await createWorkerScenario();
    const phone = new TestPhone();
    phone.localeSettings.languageTags = ['de-DE'];
    await phone.launchSignedIn(worker);
    await expectText('Noch keine Anfragen');
    await waitFor(async () =>
      expect(await readStoredWorker(worker)).toMatchObject({
        locale: 'de',
        pushToken: phone.pushToken,
      }),
    );

    await createTestAssignment(await createTestJob(company), worker);

    expect((await phone.waitForPush('invitation')).title).toBe('Neue Anfrage');
  });

  it('shows the time of the job’s zone, labelled, on the phone’s 12-hour clock', async () => {
    const phone = new TestPhone();
    phone.localeSettings = {
      languageTags: ['en-US'],
      uses24HourClock: false,
      timeZone: 'Europe/London',
    };

    await phone.launchSignedIn((await createJobScenario()).worker);

    await expectText('8:00 AM–4:30 PM (Berlin time)');
  });
});
