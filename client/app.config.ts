import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import APP_LINK_PATHS from '@barbershop/core/app-link-paths.json';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const appId = process.env.APP_ID || 'app.barbershopbooking';
/** A phone opens a server's links in the app only over HTTPS. */
const linkHost = /^https:\/\/([^/:]+)/.exec(
  process.env.EXPO_PUBLIC_API_URL ?? '',
)?.[1];
const mapsKey = process.env.GOOGLE_MAPS_API_KEY || undefined;
/** The top of Welcome's hero. The system draws the splash and the icon before the theme exists. */
const night = '#0B1120';

const config: ExpoConfig = {
  name: 'Barbershop Booking',
  slug: 'barbershop-booking',
  scheme: 'barbershop',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
  },
  android: {
    package: appId,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: APP_LINK_PATHS.map((pathPrefix) => ({
              scheme: 'https',
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
    // The offline cache holds customers' names and phones.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: night,
    },
    // The system's own photo picker and event editor need none of these.
    blockedPermissions: [
      'WRITE_CONTACTS',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
    ].map((name) => `android.permission.${name}`),
  },

  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 132, backgroundColor: night },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png' }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    [
      'expo-localization',
      {
        supportedLocales: [
          'en',
          ...readdirSync(join(__dirname, 'locales')).map((file) =>
            file.replace('.po', ''),
          ),
        ],
      },
    ],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Only the contacts that you tick are added to your customer list.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          "Your position finds shops near you, or places your own shop's pin. Only a shop's pin is saved.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The library links Core Motion, and the App Store refuses that without a purpose.
        motionUsagePermission:
          'The app does not read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission:
          'The photo that you choose is uploaded as your profile or shop picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission:
          'An appointment is added to your calendar when you ask. Your other events are not read.',
        remindersPermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: mapsKey, iosGoogleMapsApiKey: mapsKey },
    ],
  ],
  experiments: { reactCompiler: true },
  extra: { hasMapsKey: Boolean(mapsKey) },
};

export default config;
