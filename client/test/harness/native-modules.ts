import 'react-native-gesture-handler/jestSetup';
import { backgroundTasks as mockTasks, phone as mockPhone } from './phone';

function mockPermission(name: keyof typeof mockPhone.permissions) {
  return async () => {
    const granted = mockPhone.permissions[name];
    return {
      granted,
      status: granted ? 'granted' : 'denied',
      canAskAgain: granted,
    };
  };
}

function mockMayFail(part: (typeof mockPhone.broken)[number]) {
  if (mockPhone.broken.includes(part)) throw new Error(`No ${part}`);
}

function mockListen(listeners: Set<Function>, listener: Function) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock',
  ),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () =>
  jest.requireActual('react-native-reanimated/mock'),
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({ selectionAsync: async () => {} }));
jest.mock('expo-image', () => ({ Image: 'Image' }));

jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function MapView({ ref, ...props }: any) {
    useImperativeHandle(ref, () => ({
      animateToRegion() {},
      animateCamera() {},
    }));
    return createElement('MapView', props);
  }
  return {
    __esModule: true,
    default: MapView,
    Marker: 'Marker',
    Circle: 'Circle',
    PROVIDER_GOOGLE: 'google',
  };
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const extra = {
    get hasMapsKey() {
      return mockPhone.hasMapsKey;
    },
  };
  return {
    ...actual,
    __esModule: true,
    default: { ...actual.default, expoConfig: { extra } },
  };
});

jest.mock('expo-localization', () => {
  const region = () => mockPhone.locale.split('-')[1];
  return {
    getLocales: () => [
      {
        languageTag: mockPhone.locale,
        languageCode: mockPhone.locale.split('-')[0],
        regionCode: region(),
        measurementSystem: { US: 'us', GB: 'uk' }[region()!] ?? 'metric',
      },
    ],
    getCalendars: () => [
      {
        uses24hourClock: region() !== 'US',
        firstWeekday: ['US', 'BR'].includes(region()!) ? 1 : 2,
      },
    ],
  };
});

// Nothing has a size in a test, and a list of no height would draw no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: sized(3000),
    measureFirstChildLayout: sized(3000),
    measureItemLayout: sized(100),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => {},
  addEventListener: (listener: Function) => {
    listener({ isConnected: mockPhone.connected });
    return mockListen(mockPhone.networkListeners, listener);
  },
}));

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key: string) => {
    mockMayFail('keychain');
    return mockPhone.keychain.get(key) ?? null;
  },
  setItemAsync: async (key: string, value: string) =>
    void mockPhone.keychain.set(key, value),
  deleteItemAsync: async (key: string) => void mockPhone.keychain.delete(key),
}));

jest.mock('expo-linking', () => ({
  createURL: (path: string) => `barbershop://${path}`,
  openURL: async (url: string) => {
    mockMayFail('links');
    mockPhone.openedLinks.push(url);
  },
  openSettings: async () => void mockPhone.openedLinks.push('settings'),
}));

jest.mock('@/services/device/launch-link', () => ({
  launchLink: async () => mockPhone.launchLink,
  spendLaunchLink: () => (mockPhone.launchLink = null),
}));

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => mockPhone.clipboard,
  setStringAsync: async (text: string) => {
    mockPhone.clipboard = text;
    return true;
  },
}));

jest.mock('expo-calendar/legacy', () => ({
  requestCalendarPermissionsAsync: async () => ({ granted: true }),
  createEventInCalendarAsync: async (event: unknown) =>
    void mockPhone.calendarEvents.push(event),
}));

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: mockPermission('location'),
  requestForegroundPermissionsAsync: () =>
    mockPhone.locationDialog.then(mockPermission('location')),
  getCurrentPositionAsync: () =>
    new Promise(
      (answer) => mockPhone.position && answer({ coords: mockPhone.position }),
    ),
}));

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
  launchImageLibraryAsync: async () => {
    if (!mockPhone.permissions.photos) throw new Error('Permission denied');
    const photo = mockPhone.pickedPhoto;
    return {
      assets: photo && [
        { uri: 'file:///photo', width: 800, height: 600, ...photo },
      ],
    };
  },
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: {
    manipulate: (uri: string) => ({
      resize: (size: object) => Object.assign(mockPhone.pickedPhoto!, size),
      renderAsync: async () => ({
        saveAsync: async ({ format }: any) => ({
          uri,
          ...Object.assign(mockPhone.pickedPhoto!, { format }),
        }),
      }),
    }),
  },
}));

jest.mock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones', EMAILS: 'emails' },
  requestPermissionsAsync: mockPermission('contacts'),
  Contact: { getAllDetails: async () => mockPhone.contacts },
}));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => {
    const file = mockPhone.pickedFile;
    if (!file) return { canceled: true, assets: null };
    mockPhone.files.set('file:///picked', file.text);
    return {
      canceled: false,
      assets: [{ uri: 'file:///picked', name: file.name, size: file.size }],
    };
  },
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function (...parts: string[]) {
    const uri = parts.join('/');
    return {
      uri,
      create({ overwrite = false } = {}) {
        if (mockPhone.files.has(uri) && !overwrite)
          throw new Error('The file already exists');
      },
      write: (content: string | Uint8Array) =>
        void mockPhone.files.set(uri, content),
      base64: async () =>
        Buffer.from(mockPhone.files.get(uri)!).toString('base64'),
    };
  },
}));

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri: string) => void mockPhone.sharedFiles.push(uri),
}));
jest.mock('expo-print', () => ({
  printAsync: async ({ html }: any) => void mockPhone.printed.push(html),
}));
jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, work: any) => mockTasks.set(name, work),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (name: string) => {
    if (!mockTasks.has(name)) throw new Error(`Task ${name} is not defined`);
  },
}));

let mockAsked = false;
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: () => {},
  setNotificationChannelAsync: async () => mockMayFail('channel'),
  // As on Android 13, where a permission that was never asked for reads as denied.
  getPermissionsAsync: async () =>
    mockAsked
      ? mockPermission('notifications')()
      : { granted: false, status: 'denied', canAskAgain: true },
  requestPermissionsAsync: () => {
    mockAsked = true;
    return mockPermission('notifications')();
  },
  scheduleNotificationAsync: async ({ identifier, content, trigger }: any) =>
    trigger.date
      ? mockPhone.scheduled.set(identifier, { at: trigger.date, content })
      : mockPhone.notifications.push(content),
  cancelScheduledNotificationAsync: async (id: string) =>
    void mockPhone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.clear(),
  dismissAllNotificationsAsync: async () => {},
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => {},
  addNotificationResponseReceivedListener: (listener: Function) => ({
    remove: mockListen(mockPhone.tapListeners, listener),
  }),
}));
