import './setupAcceptance';
import { randomUUID } from 'node:crypto';
import { cleanupAsync, render } from '@testing-library/react-native';
import { deleteApp, type FirebaseApp, getApps } from 'firebase/app';
import {
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  getFirestore,
} from 'firebase/firestore';
import type { TestWorker } from '../fixtures';
import { waitUntil } from '../waitUntil';
import { waitUntilJobsLoaded } from './userActions';
import { App } from '@/app/App';
import { createEmulatorClients } from '@/dev/emulatorClients';
import { LOOPBACK_HOST } from '@/dev/emulatorSettings';
import { createFakeAppLifecycle } from '@/dev/fakes/fakeAppLifecycle';
import { createFakeCalendar } from '@/dev/fakes/fakeCalendar';
import { createFakeConnectivity } from '@/dev/fakes/fakeConnectivity';
import { createFakeCrashReporter } from '@/dev/fakes/fakeCrashReporter';
import { FakeDateTimePicker } from '@/dev/fakes/FakeDateTimePicker';
import { createFakeLinkOpener, type LinkRequest } from '@/dev/fakes/fakeLinkOpener';
import { createFakeLocation } from '@/dev/fakes/fakeLocation';
import { createFakePushGateway } from '@/dev/fakes/fakePushGateway';
import { createFakeReminderScheduler } from '@/dev/fakes/fakeReminderScheduler';
import { FakeSiteMap } from '@/dev/fakes/FakeSiteMap';
import { listenToFakePushes } from '@/dev/fakes/listenToFakePushes';
import { createMemoryStorage } from '@/dev/fakes/memoryStorage';
import type { PushData, PushMessage } from '@/domain/pushMessages';
import type { LocaleSettings } from '@/services/device/types';
import { createSecurePersistence } from '@/services/firebase/firebaseClients';
import { writeAccount } from '@/services/session/accountStorage';
import { authenticateWorker } from '@/services/session/authentication';
import type { FirebaseClients, Services } from '@/services/types';

/**
 * The emulator keeps evaluating the listeners of a closed channel, which slows every later write.
 * One more round trip ensures that it has first received their removal.
 */
async function closeFirebaseApp(app: FirebaseApp) {
  await Promise.allSettled([getDocFromServer(doc(getFirestore(app), 'companies/none'))]);
  await deleteApp(app);
}

export async function closeRunningApp() {
  await cleanupAsync();
  await Promise.all(getApps().map(closeFirebaseApp));
}

afterEach(closeRunningApp);

/** A phone made of fakes. Its storage, permissions and calendar outlive each launch of the app. */
export class TestPhone {
  readonly pushToken = `test-${randomUUID()}`;
  readonly receivedPushes: PushMessage[] = [];
  readonly linkRequests: LinkRequest[] = [];
  readonly fakes = {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    pushGateway: createFakePushGateway({ token: this.pushToken, platform: 'android' }),
    reminderScheduler: createFakeReminderScheduler(),
    calendar: createFakeCalendar(randomUUID),
    location: createFakeLocation(),
    connectivity: createFakeConnectivity(),
    appLifecycle: createFakeAppLifecycle(),
    crashReporter: createFakeCrashReporter(),
    linkOpener: createFakeLinkOpener((request) => this.linkRequests.push(request)),
    haptics: { playConfirmation: jest.fn() },
  };
  localeSettings: LocaleSettings = {
    languageTags: ['en-GB'],
    uses24HourClock: true,
    timeZone: 'Europe/Berlin',
  };
  private fixedTime: string | undefined;
  private firebase: FirebaseClients | undefined;

  constructor() {
    this.fakes.pushGateway.onMessage((message) => this.receivedPushes.push(message));
  }

  /** Stops the phone's clock at `instant`. The server's clock is unaffected. */
  setTime(instant: string) {
    this.fixedTime = instant;
    this.fakes.appLifecycle.emitForeground();
  }

  async setOnline(isOnline: boolean) {
    if (this.firebase) await (isOnline ? enableNetwork : disableNetwork)(this.firebase.firestore);
    this.fakes.connectivity.setOnline(isOnline);
  }

  waitForPush(kind: PushData['kind']) {
    return waitUntil(`a ${kind} push arrives`, () =>
      this.receivedPushes.find((push) => push.data.kind === kind),
    );
  }

  /** Kills the running app, if any, and starts it again. */
  async launchApp(overrides: Partial<Services> = {}) {
    await closeRunningApp();
    await this.renderApp({ ...this.createServices(), ...overrides });
  }

  /** Stores a session without the sign-in screen, launches the app and waits for the jobs. */
  async launchSignedIn(worker: TestWorker, overrides: Partial<Services> = {}) {
    await closeRunningApp();
    const services = { ...this.createServices(), ...overrides };
    await writeAccount(await authenticateWorker(worker, worker.companyId, services), services);
    await this.renderApp(services);
    await waitUntilJobsLoaded();
  }

  private createServices(): Services {
    this.firebase = createEmulatorClients(
      LOOPBACK_HOST,
      createSecurePersistence(this.fakes.secureStorage),
    );
    return {
      ...this.fakes,
      firebase: this.firebase,
      localization: { getSettings: () => this.localeSettings },
      clock: { getNow: () => new Date(this.fixedTime ?? Date.now()) },
      createId: randomUUID,
      appVersion: '1.0.0',
      SiteMap: FakeSiteMap,
      DateTimePicker: FakeDateTimePicker,
    };
  }

  private async renderApp(services: Services) {
    await this.setOnline(this.fakes.connectivity.isOnline());
    listenToFakePushes(LOOPBACK_HOST, this.pushToken, this.fakes.pushGateway.emitMessage);
    render(<App services={services} />);
  }
}

export async function launchPhone(worker: TestWorker) {
  const phone = new TestPhone();
  await phone.launchSignedIn(worker);
  return phone;
}
