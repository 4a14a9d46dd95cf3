import AsyncStorage from '@react-native-async-storage/async-storage';
import { FlashList } from '@shopify/flash-list';
import { queryClient, refresh } from '@/hooks/query-client';
import {
  at,
  callsMade,
  failCalls,
  fillIn,
  openApp,
  PASSWORD,
  phone,
  screen,
  seed,
  setClock,
  setNetwork,
  tap,
  tapTab,
  waitFor,
} from './harness';

const stored = async () =>
  JSON.stringify(
    (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).filter(
      ([, value]) => value,
    ),
  );

/** A barber whose agenda, with Cam on it, has been seen and saved to the device. */
async function barberWithSavedAgenda() {
  const barber = await seed.shop();
  const { shopId, serviceId, api } = barber;
  const guest = await api.addGuest({ shopId, fullName: 'Cam Cached' });
  await api.requestAppointment({
    serviceId,
    customerId: guest.id,
    startAt: at(11, '10:00'),
  });
  await openApp(barber);
  await screen.findByText('Cam Cached');
  await waitFor(async () => expect(await stored()).toContain('Cam Cached'));
  return barber;
}

/** Causes a save of the cache as it now stands, and waits for it. */
async function savedAgain() {
  queryClient.setQueryData(['readShop', { shopId: 'marker' }], {});
  await waitFor(async () => expect(await stored()).toContain('marker'));
}

async function signIn(email: string) {
  await tap('Sign in');
  await fillIn('Email', email);
  await fillIn('Password', PASSWORD);
  await tap('Sign in');
}

test('with no network, a cold start shows the cache, and reconnecting refreshes it', async () => {
  const { api, serviceId } = await barberWithSavedAgenda();
  setNetwork(false);
  await openApp();
  await screen.findByText('Offline');
  await screen.findByText('Cam Cached');

  await api.requestAppointment({
    serviceId,
    guest: { fullName: 'Newly Booked' },
    startAt: at(11, '11:00'),
  });
  setNetwork(true);
  await screen.findByText('Newly Booked');
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('the agenda is still saved after the clock was set back', async () => {
  const { api, serviceId } = await barberWithSavedAgenda();
  await setClock(at(11, '06:00'));
  await api.requestAppointment({
    serviceId,
    guest: { fullName: 'Late Addition' },
    startAt: at(11, '11:00'),
  });
  await refresh();
  await waitFor(async () => expect(await stored()).toContain('Late Addition'));
});

test('a long list on a covered tab is asked for again only once it is seen', async () => {
  const barber = await seed.shop();
  const { shopId, api } = barber;
  for (let nth = 100; nth < 260; nth++)
    await api.addGuest({ shopId, fullName: `Guest ${nth}` });
  const pagesAsked = () =>
    callsMade.filter(({ name }) => name === 'listCustomers').length;
  const savedPages = () =>
    queryClient.getQueriesData<any>({ queryKey: ['listCustomers'] })[0]?.[1]
      ?.pages.length ?? 0;
  await openApp(barber, '/customers');
  await screen.findByText('Guest 100');
  await waitFor(() => {
    screen.UNSAFE_getByType(FlashList).props.onEndReached();
    expect(savedPages()).toBe(4);
  });
  await tapTab('Agenda');
  await screen.findByText('No appointments today');

  await api.addGuest({ shopId, fullName: 'Abe Added' });
  const before = pagesAsked();
  await refresh();
  expect(pagesAsked()).toBe(before);
  await tapTab('Customers');
  expect(await screen.findByText('Abe Added')).toBeOnTheScreen();
});

test.each(['unreachable', 'timed_out'] as const)(
  'a server that is %s raises the banner and keeps the agenda',
  async (fault) => {
    await barberWithSavedAgenda();
    failCalls(fault);
    await openApp();
    await screen.findByText('Offline');
    expect(await screen.findByText('Cam Cached')).toBeOnTheScreen();

    // The failed refreshes must not have cost the saved copy.
    await savedAgain();
    await openApp();
    await screen.findByText('Cam Cached');
    await screen.findByText('Offline');

    failCalls(null);
    await waitFor(() =>
      expect(screen.queryByText('Offline')).not.toBeOnTheScreen(),
    );
  },
);

test('an unknown network state at launch shows no banner and keeps the sign-in', async () => {
  const barber = await seed.shop();
  setNetwork(null);
  await openApp(barber);
  await screen.findByText('No appointments today');
  expect(screen.queryByText('Offline')).not.toBeOnTheScreen();
});

test('three failures to connect, with nothing to show, sign out, and one tap brings the sign-in back', async () => {
  const barber = await seed.shop();
  failCalls('unreachable');
  await openApp(barber);
  await screen.findByText(
    'The server could not be reached, so you were signed out.',
  );
  expect(callsMade.filter(({ name }) => name === 'listMyShops')).toHaveLength(
    3,
  );
  await openApp();
  failCalls(null);
  await tap('Continue as Bo Barber');
  await screen.findByText('No appointments today');
});

test.each(['timed_out', 'server_error'] as const)(
  'a read that ends in %s offers Retry',
  async (fault) => {
    const customer = await seed.customer();
    failCalls(fault, ['readInbox']);
    await openApp(customer, '/inbox');
    await screen.findByText('This did not load');
    failCalls(null);
    await tap('Retry');
    expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
  },
);

test.each(['timed_out', 'server_error', 'unreachable'] as const)(
  'a write that ends in %s keeps what was typed for Retry',
  async (fault) => {
    const customer = await seed.customer();
    await openApp(customer, '/profile/details');
    await fillIn('Full name', 'Cam Renamed');
    failCalls(fault);
    await tap('Save');
    await screen.findByText('Retry');
    if (fault === 'unreachable') await screen.findByText('Offline');
    expect(screen.getByLabelText('Full name')).toHaveDisplayValue(
      'Cam Renamed',
    );

    failCalls(null);
    await tap('Retry');
    await screen.findByText('Profile saved');
    expect((await customer.api.readProfile({})).fullName).toBe('Cam Renamed');
  },
);

test('a write is disabled while offline, with the reason', async () => {
  await openApp(await seed.customer(), '/profile/details');
  await screen.findByLabelText('Full name');
  setNetwork(false);
  await screen.findByText('You are offline. Changes need a connection.');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an expired token signs out and says so, and the next user finds nothing of the last', async () => {
  await barberWithSavedAgenda();
  await setClock('2027-02-11T08:00:00Z');
  await openApp();
  await screen.findByText('Your sign-in has expired. Please sign in again.');
  expect(screen.queryByText('Cam Cached')).not.toBeOnTheScreen();

  await signIn((await seed.shop()).email);
  await screen.findByText('No appointments today');
  expect(await stored()).not.toContain('Cam Cached');
});

test('signing out ends the token and leaves nothing on the device', async () => {
  const { api } = await barberWithSavedAgenda();
  await tapTab('Profile');
  await tap('Sign out');
  await screen.findByText('Create account');
  await waitFor(async () => expect(await stored()).toBe('[]'));
  expect(phone.keychain.size).toBe(0);
  await expect(api.readProfile({})).rejects.toMatchObject({ status: 401 });
});

test("a customer's position is never written to the device", async () => {
  await seed.shop({ name: 'Nearby Cuts' });
  phone.position = { latitude: 38.912345, longitude: -77.031234 };
  await openApp(await seed.customer(), '/discover');
  await screen.findByText('Nearby Cuts');
  await savedAgain();
  expect(await stored()).toContain('queries');
  expect(await stored()).not.toMatch(/38\.912|Nearby Cuts/);
});
