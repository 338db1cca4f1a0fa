import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import germanStrings from './locales/native/de.json';
import englishStrings from './locales/native/en.json';
import packageJson from './package.json';

const BRAND_COLOR = '#2563EB';
const LIGHT_PAGE_COLOR = '#F9FAFB';
const DARK_PAGE_COLOR = '#111827';
const DEFAULT_APPLICATION_ID = 'com.staffdispatch.app';

// .env.example describes these variables. An empty value counts as unset.
const iosBundleIdentifier = process.env.IOS_BUNDLE_IDENTIFIER || DEFAULT_APPLICATION_ID;
const androidPackage = process.env.ANDROID_PACKAGE || DEFAULT_APPLICATION_ID;
const buildNumber = process.env.BUILD_NUMBER || '1';
const googleServicesFile = process.env.GOOGLE_SERVICES_FILE;
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const sentryOptions = { organization: process.env.SENTRY_ORG, project: process.env.SENTRY_PROJECT };

const locales = { en: englishStrings, de: germanStrings };

/** Absolute paths stay valid when a config in another project root extends this one. */
function resolvePath(relativePath: string): string {
  return path.resolve(__dirname, relativePath);
}

// `false` removes a purpose string that the plugin adds by default.
const plugins: ExpoConfig['plugins'] = [
  [
    'expo-calendar',
    {
      calendarPermission: englishStrings.ios.NSCalendarsUsageDescription,
      remindersPermission: false,
    },
  ],
  ['expo-localization', { supportedLocales: Object.keys(locales) }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: englishStrings.ios.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-notifications', { icon: resolvePath('assets/notification-icon.png'), color: BRAND_COLOR }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: resolvePath('assets/splash-icon.png'),
      imageWidth: 112,
      backgroundColor: LIGHT_PAGE_COLOR,
      dark: { image: resolvePath('assets/splash-icon.png'), backgroundColor: DARK_PAGE_COLOR },
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
];

// The plugin adds a source map upload, which fails a release build that has no Sentry project.
if (sentryOptions.organization && sentryOptions.project) {
  plugins.push(['@sentry/react-native/expo', sentryOptions]);
}

const config: ExpoConfig = {
  name: 'Staff Dispatch',
  slug: 'staff-dispatch',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: resolvePath('assets/icon.png'),
  locales,
  ios: {
    bundleIdentifier: iosBundleIdentifier,
    buildNumber,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: androidPackage,
    versionCode: Number(buildNumber),
    googleServicesFile: googleServicesFile ? resolvePath(googleServicesFile) : undefined,
    // A restored backup would bring another phone's outbox and calendar event IDs.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolvePath('assets/adaptive-icon.png'),
      // A themed icon uses only the alpha channel, so the single-colour foreground serves as both.
      monochromeImage: resolvePath('assets/adaptive-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins,
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};

export default config;
