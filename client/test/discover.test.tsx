import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent } from '@testing-library/react-native';
import {
  at,
  everyDay,
  failCalls,
  fillIn,
  openApp,
  phone,
  screen,
  seed,
  tap,
  tapTab,
  waitFor,
  within,
} from './harness';

const MAP = 'Map of nearby shops';
const NO_SHOPS = 'No shops nearby — widen the radius';

/** Puts the phone in a town of its own, far from every other test's. */
let towns = 0;
function town() {
  const lng = -100 + towns++ * 2;
  phone.position = { latitude: 40, longitude: lng };
  return (
    name: string,
    km: number,
    options: Parameters<typeof seed.shop>[0] = {},
  ) => seed.shop({ name, lat: 40 + km / 111.195, lng, ...options });
}

async function openDiscover() {
  const customer = await seed.customer();
  await openApp(customer, '/discover');
  return customer;
}

test('a barber who finishes setup appears to a customer within 10 km', async () => {
  town();
  await openApp(await seed.account('barber'));
  await fillIn('Shop name', 'Fade Street');
  await tap('Next');
  await tap('Skip for now');
  await fillIn('Address', 'Behind the market');
  await tap('I’m at the shop now');
  await screen.findByText('USD');
  await tap('Next');
  await tap('Haircut', 'checkbox');
  await fillIn('Price of Haircut', '20');
  await tap('Next');
  for (const day of ['Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await tap(day);
  await tap('Open my shop');
  await tap('Go to my agenda');
  await screen.findByTestId('tab-Agenda');

  phone.position!.latitude += 0.08;
  await openDiscover();
  await screen.findByText('Fade Street');
  expect(screen.getByText('5.5 mi · Closed now')).toBeOnTheScreen();
  expect(screen.getByText('From $20.00')).toBeOnTheScreen();
});

test('a shop with no active service is not listed, and its barber is told why', async () => {
  const shop = town();
  await shop('Ready', 2);
  const idle = await shop('Idle', 1);
  await idle.api.editService({ serviceId: idle.serviceId, active: false });
  await openDiscover();
  await screen.findByText('Ready');
  await screen.findByText('1 shop within 6.2 mi');
  expect(screen.queryByText('Idle')).not.toBeOnTheScreen();

  await openApp(idle, '/shop');
  await screen.findByText('Customers nearby cannot find you');
  await tap('Add a service');
  expect(
    await screen.findByRole('heading', { name: 'Services' }),
  ).toBeOnTheScreen();
});

test("a findable barber sees the shop's card, and is prompted to fix a rough pin", async () => {
  await openApp(await town()('Rough', 0, { approximate: true }), '/shop');
  await screen.findByText('Customers nearby can find you');
  await screen.findByText('Next free: Today');
  await tap('Put the pin on your door');
  expect(await screen.findByText('Save location')).toBeOnTheScreen();
});

test('with location denied, searching a city lists its shops, and the city is remembered', async () => {
  await seed.shop({ name: 'Kirkgate Cuts', lat: 53.797, lng: -1.54 });
  phone.permissions.location = false;
  await openDiscover();
  await screen.findByText(/Location is not allowed/);
  await fillIn('Search an address or city', 'leeds');
  await tap(/^Leeds, England/);
  await screen.findByText('Kirkgate Cuts');

  await openApp();
  await tapTab('Discover');
  await screen.findByText('Kirkgate Cuts');
  expect(screen.getByText('Near Leeds')).toBeOnTheScreen();
});

test('while the position hangs the address search works, and the wait ends by itself', async () => {
  await seed.shop({ name: 'Baixa', lat: 38.72, lng: -9.14 });
  phone.position = null;
  await openDiscover();
  await screen.findByText('Finding your position…');
  await screen.findByText(/could not be found in time/);
  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();

  await tap('Use my position');
  await screen.findByText('Finding your position…');
  await fillIn('Search an address or city', 'Lisboa');
  await tap(/^Lisbon, .*Portugal/);
  expect(await screen.findByText('Baixa')).toBeOnTheScreen();
});

test('with no Maps key the list works, and the next free time is one tap from confirming', async () => {
  phone.hasMapsKey = false;
  await town()('Corner', 1);
  const customer = await openDiscover();
  await screen.findByText('Corner');
  expect(screen.queryByLabelText(MAP)).not.toBeOnTheScreen();
  await tap(/^Today at 9:00/);
  await tap('Confirm booking');
  await screen.findByText('Request sent');
  expect((await customer.api.listAppointments({})).items).toMatchObject([
    { startAt: at(11, '09:00') },
  ]);

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toMatch(/lat\\?":40[,}]/);
});

test('with nothing in range, one button widens the radius to the nearest shop', async () => {
  await town()('Outpost', 22.4);
  await openDiscover();
  await screen.findByText(NO_SHOPS);
  await tap('Widen to 14.3 mi');
  expect(await screen.findByText('Outpost')).toBeOnTheScreen();
});

test('filters narrow the list, and a price that cannot be read is refused beside its field', async () => {
  const shop = town();
  await shop('Dear', 1, { service: { name: 'Skin fade', priceCents: 4000 } });
  await shop('Cheap', 2, {
    service: { name: 'Fade', priceCents: 1250 },
    blocks: everyDay('06:00', '08:00'),
  });
  await shop('Plain', 3);
  await openDiscover();
  await screen.findByText('3 shops within 6.2 mi');
  await tap('Filters');
  await fillIn('Service, shop or barber', 'FADE');
  await fillIn('Highest price (USD)', 'twelve');
  await tap('Show shops');
  await screen.findByText('Enter a price such as 12.50');
  await fillIn('Highest price (USD)', '$12,50');
  await tap('Show shops');
  await screen.findByText('1 shop within 6.2 mi');
  await waitFor(() => expect(screen.queryByText('Dear')).not.toBeOnTheScreen());
  expect(screen.getByText('Cheap')).toBeOnTheScreen();

  await tap('Free today');
  await screen.findByText(NO_SHOPS);
  await tap('Clear filters');
  expect(await screen.findByText('3 shops within 6.2 mi')).toBeOnTheScreen();
});

test('a pin offers both shops at one position, and a moved map can be searched', async () => {
  phone.hasMapsKey = true;
  const shop = town();
  await shop('Chair one', 1);
  await shop('Chair two', 1);
  await shop('Next town', 30);
  await openDiscover();
  fireEvent.press(await screen.findByLabelText('2 shops'));
  const chosen = within(await screen.findByLabelText('Chosen on the map'));
  await chosen.findByText('Chair one');
  expect(chosen.getByText('Chair two')).toBeOnTheScreen();

  const view = {
    ...phone.position,
    latitude: 40.27,
    latitudeDelta: 0.09,
    longitudeDelta: 0.2,
  };
  fireEvent(screen.getByLabelText(MAP), 'regionChangeComplete', view, {
    isGesture: true,
  });
  await tap('Search this area');
  await screen.findByText('Next town');
  await screen.findByText('1 shop within 3.1 mi');
  expect(screen.queryByText('Chair one')).not.toBeOnTheScreen();
});

test('a failed search can be retried', async () => {
  await town()('Corner', 1);
  failCalls('server_error', ['discoverShops']);
  await openDiscover();
  await screen.findByText('This did not load');
  failCalls(null);
  await tap('Retry');
  expect(await screen.findByText('Corner')).toBeOnTheScreen();
});
