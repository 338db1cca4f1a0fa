import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { createCalendarGateway } from './calendar/calendarGateway';
import { createAppLifecycle } from './device/appLifecycle';
import { createConnectivity } from './device/connectivity';
import { createCrashReporter } from './device/crashReporter';
import { createHaptics } from './device/haptics';
import { createLinkOpener } from './device/linkOpener';
import { createLocalization } from './device/localization';
import { createLocationProvider } from './device/locationProvider';
import type { Clock } from './device/types';
import { createReminderScheduler } from './push/reminderScheduler';
import { createSecureStorage } from './storage/secureStorage';
import type { Services } from './types';

type DeviceServices = Omit<Services, 'firebase' | 'pushGateway' | 'SiteMap' | 'DateTimePicker'>;

/** The fields of app.config.ts that the adapters use. */
const appConfigSchema = v.object({
  name: v.string(),
  slug: v.string(),
  version: v.string(),
  primaryColor: v.string(),
});

/** Builds the adapters that every entry point uses on a phone. Call it once per process. */
export function createDeviceServices(): DeviceServices {
  const appConfig = v.parse(appConfigSchema, Constants.expoConfig);
  // Created first, so that it reports a failure in any other adapter's set-up.
  const crashReporter = createCrashReporter({
    dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
    release: `${appConfig.slug}@${appConfig.version}`,
  });
  const clock: Clock = { getNow: () => new Date() };
  const localization = createLocalization();
  const appLifecycle = createAppLifecycle();

  return {
    storage: AsyncStorage,
    secureStorage: createSecureStorage(),
    reminderScheduler: createReminderScheduler(localization, clock),
    calendar: createCalendarGateway({ title: appConfig.name, color: appConfig.primaryColor }),
    location: createLocationProvider(),
    connectivity: createConnectivity(appLifecycle),
    appLifecycle,
    linkOpener: createLinkOpener(),
    localization,
    haptics: createHaptics(),
    crashReporter,
    clock,
    createId: randomUUID,
    appVersion: appConfig.version,
  };
}
