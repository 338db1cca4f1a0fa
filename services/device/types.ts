export type Unsubscribe = () => void;

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Clock {
  getNow: () => Date;
}

export interface Connectivity {
  /** True unless the operating system reports no connection. */
  isOnline: () => boolean;
  /** Calls `listener` when the result of `isOnline` changes. */
  onChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface AppLifecycle {
  onForeground: (listener: () => void) => Unsubscribe;
  onBackground: (listener: () => void) => Unsubscribe;
}

export interface LocationProvider {
  /** Resolves to `denied` also when location services are switched off. */
  getPermission: () => Promise<PermissionState>;
  /** Like `getPermission`, but shows the system prompt when the system allows it. */
  requestPermission: () => Promise<PermissionState>;
  /** Emits the last known position first, then live updates. Requires the permission. */
  watchPosition: (onPosition: (position: Coordinates) => void, onError: () => void) => Unsubscribe;
}

/** Each method rejects when no app on the phone handles the request. */
export interface LinkOpener {
  openNavigation: (destination: Coordinates) => Promise<void>;
  openDialer: (phoneNumber: string) => Promise<void>;
  openSettings: () => Promise<void>;
  shareText: (text: string) => Promise<void>;
}

export interface LocaleSettings {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
  /** The phone's IANA time zone. */
  timeZone: string;
}

export interface Localization {
  getSettings: () => LocaleSettings;
}

export interface Haptics {
  /** Never throws. */
  playConfirmation: () => void;
}

/** Tag values must never hold personal data or an outbox payload. */
export type ReportTags = Record<string, string | number>;

export interface CrashReporter {
  /** Never throws. */
  reportError: (error: unknown, tags?: ReportTags) => void;
}

export interface SiteMapProps {
  site: Coordinates;
  siteLabel: string;
  userPosition: Coordinates | null;
  userLabel: string;
  /** The map fits the site and `userPosition` into view again whenever this value changes. */
  recenterCount: number;
}

/** A modal picker: it opens on mount, and the parent unmounts it after either callback. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** The field's name, such as "Start time". */
  title: string;
  /** A wall-clock value without a zone: `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** Inclusive `YYYY-MM-DD` bounds in date mode. */
  minimumDate?: string;
  maximumDate?: string;
  onConfirm: (value: string) => void;
  onDismiss: () => void;
}
