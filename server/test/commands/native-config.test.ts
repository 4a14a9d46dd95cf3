import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';

const { ios, android } = JSON.parse(
  execFileSync(
    process.execPath,
    [
      createRequire(import.meta.url).resolve('expo/bin/cli'),
      ...'config --type introspect --json'.split(' '),
    ],
    {
      cwd: 'client',
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://book.example',
      },
    },
  ),
)._internal.modResults;

test('iOS gives our own purpose for each thing that the app links, and for no other', () => {
  const purposes = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );
  expect(purposes.map((key) => key.slice(2, -16)).sort()).toEqual([
    'Calendars',
    'CalendarsFullAccess',
    'Contacts',
    'LocationWhenInUse',
    'Motion',
    'PhotoLibrary',
  ]);
  for (const key of purposes)
    expect(ios.infoPlist[key]).toMatch(/^[^$]{30,}\.$/);
});

test('iOS has scenes, background work and the links of the server', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty(
    'UISceneConfigurations',
  );
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:book.example',
  ]);
});

test('Android asks for no more than it uses, and opens the links of the server', () => {
  const { application, 'uses-permission': permissions } =
    android.manifest.manifest;
  expect(
    permissions
      .filter(({ $ }: any) => $['tools:node'] !== 'remove')
      .map(({ $ }: any) => $['android:name'].split('.').at(-1))
      .sort(),
  ).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_CONTACTS',
    'VIBRATE',
  ]);
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(
    application[0].activity[0]['intent-filter'].find(
      ({ $ }: any) => $?.['android:autoVerify'] === 'true',
    ).data,
  ).toContainEqual({
    $: {
      'android:scheme': 'https',
      'android:host': 'book.example',
      'android:pathPrefix': '/s/',
    },
  });
});
