import { listPermissionViolations, type IntrospectedConfig } from './permissionViolations';

const CAMERA_PERMISSION = 'android.permission.CAMERA';

interface ConfigOptions {
  infoPlist?: Record<string, string>;
  permissions?: { 'android:name': string; 'tools:node'?: string }[];
}

function buildConfig({ infoPlist = {}, permissions = [] }: ConfigOptions): IntrospectedConfig {
  const manifest = { 'uses-permission': permissions.map((attributes) => ({ $: attributes })) };
  return {
    ios: { infoPlist },
    locales: { de: { ios: { NSCalendarsUsageDescription: 'Zweck' } } },
    _internal: { modResults: { android: { manifest: { manifest } } } },
  };
}

it.each<[string, ConfigOptions]>([
  ['an allowed permission', { permissions: [{ 'android:name': 'android.permission.INTERNET' }] }],
  [
    'a blocked permission',
    { permissions: [{ 'android:name': CAMERA_PERMISSION, 'tools:node': 'remove' }] },
  ],
  [
    'an allowed, translated purpose string',
    { infoPlist: { NSCalendarsUsageDescription: 'Purpose' } },
  ],
])('accepts %s', (_, options) => {
  expect(listPermissionViolations(buildConfig(options))).toEqual([]);
});

it('reports an Android permission outside the allowlist', () => {
  const config = buildConfig({ permissions: [{ 'android:name': CAMERA_PERMISSION }] });

  expect(listPermissionViolations(config)).toEqual([expect.stringContaining(CAMERA_PERMISSION)]);
});

it('reports a purpose string outside the allowlist', () => {
  const config = buildConfig({ infoPlist: { NSFaceIDUsageDescription: 'Purpose' } });

  expect(listPermissionViolations(config)).toEqual([
    expect.stringContaining('NSFaceIDUsageDescription is not in the allowlist'),
  ]);
});

it('reports a purpose string without a translation', () => {
  const config = buildConfig({ infoPlist: { NSLocationWhenInUseUsageDescription: 'Purpose' } });

  expect(listPermissionViolations(config)).toEqual([
    expect.stringContaining('no "de" translation'),
  ]);
});
