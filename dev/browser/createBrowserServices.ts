import { createAppLifecycle } from '@/services/device/appLifecycle';
import { createConnectivity } from '@/services/device/connectivity';
import type { LocaleSettings } from '@/services/device/types';
import type { Services } from '@/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';
import { createEmulatorClients } from '../emulatorClients';
import { connectFakePushes } from '../fakes/connectFakePushes';
import { createFakeCalendar } from '../fakes/fakeCalendar';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { createFakeLinkOpener } from '../fakes/fakeLinkOpener';
import { createFakeLocation } from '../fakes/fakeLocation';
import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';
import { FakeSiteMap } from '../fakes/FakeSiteMap';
import type { SystemNotice } from '../fakes/SystemNotices';

function getBrowserLocaleSettings(): LocaleSettings {
  const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
  const { hour12, timeZone } = timeFormat.resolvedOptions();
  return { languageTags: [...navigator.languages], uses24HourClock: !hour12, timeZone };
}

/** `?deny=notifications,calendar,location,map` in the URL turns off any of those four. */
export function createBrowserServices(showNotice: (notice: SystemNotice) => void): Services {
  const { hostname, search } = window.location;
  const deniedFeatures = new URLSearchParams(search).get('deny')?.split(',') ?? [];
  const appLifecycle = createAppLifecycle();
  const pushGateway = connectFakePushes(hostname, showNotice);
  const calendar = createFakeCalendar(randomUUID);
  const location = createFakeLocation();
  if (deniedFeatures.includes('notifications')) pushGateway.setPermission('denied');
  if (deniedFeatures.includes('calendar')) calendar.setPermission('denied');
  if (deniedFeatures.includes('location')) location.setPermission('denied');

  return {
    firebase: createEmulatorClients(hostname, browserLocalPersistence),
    storage: AsyncStorage,
    secureStorage: AsyncStorage,
    pushGateway,
    reminderScheduler: createFakeReminderScheduler(),
    calendar,
    location,
    connectivity: createConnectivity(appLifecycle),
    appLifecycle,
    linkOpener: createFakeLinkOpener(({ target, content }) =>
      showNotice({ title: target, body: content }),
    ),
    localization: { getSettings: getBrowserLocaleSettings },
    haptics: { playConfirmation: () => undefined },
    crashReporter: { reportError: console.error },
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    appVersion: Constants.expoConfig?.version ?? '',
    SiteMap: deniedFeatures.includes('map') ? null : FakeSiteMap,
    DateTimePicker: FakeDateTimePicker,
  };
}
