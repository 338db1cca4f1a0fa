import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';
import type { CalendarGateway } from './calendar/types';
import type {
  AppLifecycle,
  Clock,
  Connectivity,
  CrashReporter,
  DateTimePickerProps,
  Haptics,
  LinkOpener,
  Localization,
  LocationProvider,
  SiteMapProps,
} from './device/types';
import type { PushGateway, ReminderScheduler } from './push/types';
import type { KeyValueStorage, SecureStorage } from './storage/types';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

/** Everything that touches the device or a vendor. An entry point builds it for `<App>`. */
export interface Services {
  firebase: FirebaseClients;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  pushGateway: PushGateway;
  reminderScheduler: ReminderScheduler;
  calendar: CalendarGateway;
  location: LocationProvider;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  linkOpener: LinkOpener;
  localization: Localization;
  haptics: Haptics;
  crashReporter: CrashReporter;
  clock: Clock;
  /** Returns a random UUID. */
  createId: () => string;
  appVersion: string;
  /** Null when the build cannot show a map (Android without a Google Maps key). */
  SiteMap: ComponentType<SiteMapProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
