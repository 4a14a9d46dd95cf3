import { Share } from 'react-native';
import {
  at,
  fillIn,
  openApp,
  phone,
  screen,
  seed,
  setNetwork,
  tap,
  tapTab,
  waitFor,
} from './harness';

async function shopWithGuest() {
  const barber = await seed.shop();
  const { api, shopId, serviceId } = barber;
  const { id: customerId } = await api.addGuest({
    shopId,
    fullName: 'Gus Guest',
    phone: '+1 202 555 0143',
  });
  const book = (startAt: string) =>
    api.requestAppointment({ serviceId, customerId, startAt });
  return { barber, api, shopId, customerId, book };
}

const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

test('an invite code puts the shop under My barbers, and the customer on the list', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({} as any);
  const barber = await seed.shop();
  await openApp(barber, '/customers');
  await tap('Invite your first customer');
  await screen.findByText('Expires on Monday, January 25');
  await tap('Copy code');
  await tap('Share code and link');
  const code = phone.clipboard;
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining(`/invite/${code}`),
  });

  await openApp(await seed.customer('Ana Souza'));
  await tap('Enter invite code');
  await fillIn('Invite code', code.toLowerCase());
  await tap('Accept invite');
  await screen.findAllByText('Corner Cuts');
  await openApp();
  await screen.findByText('My barbers');
  await screen.findByText('Corner Cuts');

  await openApp(barber);
  await tapTab('Customers');
  expect(await screen.findByText('Ana Souza')).toBeOnTheScreen();
});

test('a guest is added, and found by name or by phone', async () => {
  const { barber } = await shopWithGuest();
  await openApp(barber, '/customers');
  await tap('Add a guest');
  await fillIn('Name', '  Zoë   Ødegård ');
  await fillIn('Phone (optional)', 'ask her');
  await tap('Add as new');
  await screen.findByText(/A phone number has 5 to 15 digits/);
  await fillIn('Phone (optional)', '(202) 555.0199');
  await tap('Add as new');
  await screen.findByText('Zoë Ødegård');

  await fillIn('Search name or phone', 'zoe');
  await gone('Gus Guest');
  await fillIn('Search name or phone', '555 0143');
  await screen.findByText('Gus Guest');
  expect(screen.queryByText('Zoë Ødegård')).not.toBeOnTheScreen();
  await fillIn('Search name or phone', 'nobody');
  await screen.findByText('No customer matches');
});

test('a customer opens to their history, notes and phone', async () => {
  const { barber, api, shopId, customerId, book } = await shopWithGuest();
  const { id: appointmentId } = await book(at(11, '07:00'));
  await api.setAppointmentStatus({ appointmentId, status: 'completed' });
  await api.adjustPoints({ shopId, customerId, delta: 90, note: 'Old card' });
  await openApp(barber, '/customers');
  await tap(/Gus Guest.*Last visit: Today, 100 points, Reward ready/);
  await screen.findByRole('button', { name: /Haircut, Completed/ });
  await tap('Call');
  expect(phone.openedLinks).toEqual(['tel:+12025550143']);

  await tap('Add private notes');
  await fillIn('Notes', 'Number 2 on the sides');
  await tap('Save notes');
  await screen.findByText('Number 2 on the sides');

  await tap('Edit details');
  await fillIn('Name', 'Gustavo Lima');
  await tap('Save');
  await screen.findByRole('heading', { name: 'Gustavo Lima' });
  expect(await api.readCustomer({ shopId, customerId })).toMatchObject({
    phone: '+12025550143',
    notes: 'Number 2 on the sides',
  });
});

test("a guest's personal code hands their points to an account", async () => {
  const { barber, api, shopId, customerId } = await shopWithGuest();
  await api.adjustPoints({ shopId, customerId, delta: 40, note: 'Old card' });
  await openApp(barber, `/customers/${customerId}`);
  await tap('Give a personal code');
  await tap('Copy code');
  const customer = await seed.customer();
  const shop = await customer.api.redeemInvite({ code: phone.clipboard });
  expect(shop.balance).toBe(40);
  await screen.findByRole('heading', { name: 'Cam Customer' });
  await screen.findByText('+1 202 555 0143');
});

test('a booked guest cannot be removed, but erasing cancels the booking', async () => {
  const { barber, api, book } = await shopWithGuest();
  const { id: appointmentId } = await book(at(12, '10:00'));
  await openApp(barber, '/customers');
  await tap(/^Gus Guest/);
  await tap('Block or remove');
  await tap('Remove from list');
  await tap('Remove');
  await screen.findByText(/has an upcoming appointment/);

  await tap('Erase guest');
  await tap('Erase');
  await screen.findByText('No customers yet');
  expect(await api.readAppointment({ appointmentId })).toMatchObject({
    status: 'cancelled',
    customerName: 'Deleted customer',
  });
});

test('offline, the list stays and a search says that it needs a connection', async () => {
  const { barber } = await shopWithGuest();
  await openApp(barber, '/customers');
  await screen.findByText('Gus Guest');
  setNetwork(false);
  await fillIn('Search name or phone', 'zoe');
  await screen.findByText('Search needs a connection');
  await tap('Clear');
  expect(await screen.findByText('Gus Guest')).toBeOnTheScreen();
});
