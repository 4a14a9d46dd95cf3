import { runInThisContext } from 'node:vm';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { App } from '@/app/root';
import { beginSession, session, suspendSession } from '@/hooks/session';
import { serverSilent } from '@/services/api/connectivity';
import { seeding, type Account } from '../../../server/test/seeding';
import { ask, clientFor } from './backend';
import { phone } from './phone';

export { screen, waitFor, within } from '@testing-library/react-native';
export { at, everyDay, PASSWORD, START } from '../../../server/test/seeding';
export { clientFor } from './backend';
export { callsMade, failCalls } from './memory-api';
export { phone };

/** Accounts and shops, made through the API. The tests of one file share a database. */
export const seed = seeding(clientFor);

export const runJob = (name: string) => ask('runJob', name);
export const sql = (text: string, values?: unknown[]) =>
  ask('sql', text, values);
export const dataDir = (): Promise<string> => ask('dataDir');

const REAL = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
] as const;

/** Stops the server's clock at an instant, and runs the phone's on from it. Timers stay real. */
export async function setClock(instant: string) {
  jest.useFakeTimers({
    now: new Date(instant),
    advanceTimers: true,
    doNotFake: [...REAL],
  });
  await ask('setClock', instant);
}

export function setDeviceZone(zone: string) {
  // Jest's own `process.env` is a copy, which the date functions do not read.
  runInThisContext('process').env.TZ = zone;
}

export function setNetwork(connected: boolean | null) {
  phone.connected = connected;
  act(() =>
    phone.networkListeners.forEach((listener) =>
      listener({ isConnected: connected }),
    ),
  );
}

/** Ends the app as the system would, leaving what it has stored. */
export async function closeApp() {
  await cleanupAsync();
  suspendSession();
  serverSilent.set(false);
}

/** A cold start, signed in as `account` or else as the app was left, optionally from a link. */
export async function openApp(account?: Account | null, path?: string) {
  await closeApp();
  if (account) {
    await beginSession({
      token: account.token,
      profile: await account.api.readProfile({}),
    });
    suspendSession();
  }
  phone.launchLink = path ? `barbershop://${path}` : null;
  render(<App />);
  await waitFor(() => expect(session.get().state).not.toBe('restoring'));
}

/** Waits until the one control with this name is there and enabled, and presses it. */
export async function tap(
  name: string | RegExp,
  role: string | RegExp = /^(button|radio|checkbox|switch|tab|link)$/,
) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillIn(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function tapTab(name: string) {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
}

export function tapNotification(content: { data: unknown }) {
  act(() =>
    phone.tapListeners.forEach((listener) =>
      listener({ notification: { request: { content } } }),
    ),
  );
}
