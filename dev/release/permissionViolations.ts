import * as v from 'valibot';

const ALLOWED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.READ_CALENDAR',
  'android.permission.VIBRATE',
  'android.permission.WRITE_CALENDAR',
];

const ALLOWED_IOS_PURPOSE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

const dictionarySchema = v.record(v.string(), v.unknown());
const permissionElementSchema = v.object({
  $: v.object({ 'android:name': v.string(), 'tools:node': v.optional(v.string()) }),
});
const manifestFileSchema = v.object({
  manifest: v.object({ 'uses-permission': v.array(permissionElementSchema) }),
});

/** The part of `expo config --type introspect --json` that declares permissions. */
export const introspectedConfigSchema = v.object({
  ios: v.object({ infoPlist: dictionarySchema }),
  locales: v.record(v.string(), v.object({ ios: dictionarySchema })),
  _internal: v.object({
    modResults: v.object({ android: v.object({ manifest: manifestFileSchema }) }),
  }),
});
export type IntrospectedConfig = v.InferOutput<typeof introspectedConfigSchema>;

function listAndroidViolations(config: IntrospectedConfig): string[] {
  const { manifest } = config._internal.modResults.android.manifest;
  return manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'])
    .filter((permission) => !ALLOWED_ANDROID_PERMISSIONS.includes(permission))
    .map((permission) => `The Android permission ${permission} is not in the allowlist`);
}

function listPurposeViolations(config: IntrospectedConfig, purposeKey: string): string[] {
  if (!ALLOWED_IOS_PURPOSE_KEYS.includes(purposeKey)) {
    return [`The iOS purpose string ${purposeKey} is not in the allowlist`];
  }
  return Object.entries(config.locales)
    .filter(([, strings]) => !strings.ios[purposeKey])
    .map(([language]) => `The iOS purpose string ${purposeKey} has no "${language}" translation`);
}

export function listPermissionViolations(config: IntrospectedConfig): string[] {
  const purposeKeys = Object.keys(config.ios.infoPlist).filter((key) =>
    key.includes('UsageDescription'),
  );
  return [
    ...listAndroidViolations(config),
    ...purposeKeys.flatMap((purposeKey) => listPurposeViolations(config, purposeKey)),
  ];
}
