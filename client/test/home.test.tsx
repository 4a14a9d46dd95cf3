import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  at,
  fillIn,
  openApp,
  PASSWORD,
  screen,
  seed,
  setClock,
  setNetwork,
  tap,
  tapTab,
  waitFor,
} from './harness';

/** A customer with a completed visit on Monday morning, an hour ago. */
async function regular() {
  const shop = await seed.shop();
  const { shopId, serviceId } = shop;
  await shop.api.offerService({
    shopId,
    name: 'Shave',
    durationMin: 15,
    priceCents: 900,
    points: 5,
  });
  const customer = await seed.customer();
  const { id } = await customer.api.requestAppointment({
    serviceId,
    startAt: at(11, '09:00'),
  });
  await setClock(at(11, '10:00'));
  await shop.api.setAppointmentStatus({
    appointmentId: id,
    status: 'completed',
  });
  const upcoming = async () =>
    (await customer.api.listAppointments({ view: 'upcoming' })).items;
  return { shop, customer, upcoming };
}

describe('Home', () => {
  test('a followed shop is booked in four taps, and becomes the next appointment', async () => {
    const { customer } = await regular();
    await openApp(customer);
    await screen.findByText(/10 of 100 points/);
    await tap('Book at Corner Cuts');
    await tap(/^Shave/);
    await tap('2:00 PM');
    await tap('Confirm booking');
    await screen.findByText('Request sent');
    await tap('Done');
    expect(
      await screen.findByRole('button', {
        name: 'Next appointment: Today · 2:00 PM, Shave at Corner Cuts, Requested',
      }),
    ).toBeOnTheScreen();
  });

  test('the last visit is booked again in three taps', async () => {
    const { customer, upcoming } = await regular();
    await openApp(customer);
    await tap('Book again: Haircut at Corner Cuts');
    await tap('2:00 PM');
    await tap('Confirm booking');
    await screen.findByText('Request sent');
    expect(await upcoming()).toMatchObject([{ serviceName: 'Haircut' }]);
  });

  test("a newcomer finds a shop by its barber's name, whatever the case and accents", async () => {
    await seed.shop({ name: 'Navalha', barberName: 'João Lima' });
    await openApp(await seed.customer());
    await screen.findByText('Find your barber');
    await fillIn('Search shop or barber', 'zzqq');
    await screen.findByText('No shop or barber by that name');
    await fillIn('Search shop or barber', ' JOAO ');
    await tap('Book at Navalha');
    await tap('2:00 PM');
    await tap('Confirm booking');
    await tap('Done');
    await screen.findByText('My barbers');
    expect(screen.getByLabelText('Search shop or barber')).toHaveDisplayValue(
      '',
    );
  });
});

describe('My appointments', () => {
  test('it counts both lists, and books again from the past', async () => {
    const { shop, customer, upcoming } = await regular();
    for (const day of [12, 13])
      await customer.api.requestAppointment({
        serviceId: shop.serviceId,
        startAt: at(day, '09:00'),
      });
    await openApp(customer, '/appointments');
    await screen.findByRole('tab', { name: 'Upcoming (2)' });
    await screen.findByText('Tomorrow · 9:00 AM');
    await tap('Past (1)');
    await screen.findByText('Completed');
    await tap(/^Book again/);
    await tap('2:00 PM');
    await tap('Confirm booking');
    await screen.findByText('Request sent');
    expect(await upcoming()).toHaveLength(3);
  });

  test('it opens offline after a cold start, having never been visited', async () => {
    const { shop, customer } = await regular();
    await customer.api.requestAppointment({
      serviceId: shop.serviceId,
      startAt: at(12, '09:00'),
    });
    await openApp(customer);
    await screen.findByText('Next appointment');
    await screen.findByText('Book again');
    await waitFor(async () => {
      const saved = await AsyncStorage.getItem('offline-cache');
      expect(saved).toContain('"view":"past"');
      expect(saved).toContain('countAppointments');
    });

    setNetwork(false);
    await openApp();
    await tapTab('Appointments');
    await screen.findByText('Offline');
    await screen.findByRole('button', { name: /^Tomorrow · 9:00 AM/ });
    await tap('Past (1)');
    expect(await screen.findByText('Completed')).toBeOnTheScreen();
  });
});

describe('invites', () => {
  async function invitingShop() {
    const shop = await seed.shop({ name: 'Back Room', discoverable: false });
    const { code } = await shop.api.issueInvite({ shopId: shop.shopId });
    const customers = async () =>
      (await shop.api.listCustomers({ shopId: shop.shopId })).items;
    return { code, customers };
  }

  test('a code, however it is typed, links both sides', async () => {
    const { code, customers } = await invitingShop();
    await openApp(await seed.customer());
    await tap('Enter invite code');
    await fillIn(
      'Invite code',
      ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase(),
    );
    await tap('Accept invite');
    await screen.findByRole('heading', { name: 'My barbers' });
    await screen.findByRole('button', { name: 'Book at Back Room' });
    expect(await customers()).toMatchObject([{ fullName: 'Cam Customer' }]);
  });

  test('short, unknown and expired codes each get their own message', async () => {
    const { code } = await invitingShop();
    await setClock(at(26, '08:00'));
    await openApp(await seed.customer(), '/invite');
    for (const [typed, message] of [
      ['ABC', 'An invite code has 8 letters and digits'],
      ['ZZZZZZZZ', 'No invite has this code. Check it and try again'],
      [code, 'Invite expired, ask your barber for a new one'],
    ]) {
      await fillIn('Invite code', typed);
      await tap('Accept invite');
      await screen.findByText(message);
      expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(typed);
    }
  });

  test('an expired link says so as it opens', async () => {
    const { code } = await invitingShop();
    await setClock(at(26, '08:00'));
    await openApp(await seed.customer(), `/invite/${code}`);
    expect(
      await screen.findByText('Invite expired, ask your barber for a new one'),
    ).toBeOnTheScreen();
  });

  test('a link that is opened before sign-up survives it', async () => {
    const { code, customers } = await invitingShop();
    await openApp(null, `/invite/${code}`);
    await tap('Create account');
    await fillIn('Full name', 'Ana Souza');
    await fillIn('Email', 'invited@example.com');
    await fillIn('Password', PASSWORD);
    await tap('Create account');
    await tap('Customer');
    await tap('Continue as a customer');
    await screen.findByText('Back Room');
    expect(await customers()).toEqual([]);
    await tap('Accept invite');
    await screen.findByRole('button', { name: 'Book at Back Room' });
    expect(await customers()).toMatchObject([{ fullName: 'Ana Souza' }]);
  });
});
