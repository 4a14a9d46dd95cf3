import {
  failCalls,
  fillIn,
  openApp,
  phone,
  screen,
  seed,
  tap,
  tapTab,
} from './harness';

const TOKYO = { lat: 35.68, lng: 139.76 };
const WASHINGTON = { lat: 38.9, lng: -77.03 };

async function barberAtServices(place = WASHINGTON) {
  const barber = await seed.account('barber');
  const { id: shopId } = await barber.api.openShop({
    name: 'Corner Cuts',
    address: '1 High Street',
    ...place,
  });
  await openApp(barber);
  await screen.findByText('Step 4 of 5');
  const offered = async () => (await barber.api.listServices({ shopId })).items;
  return { ...barber, shopId, offered };
}

async function reachAddress() {
  const barber = await seed.account('barber');
  await openApp(barber);
  await fillIn('Shop name', 'Fade Street');
  await tap('Next');
  await tap('Skip for now');
  await fillIn('Address', 'Behind the market');
  await tap('I’m at the shop now');
  await screen.findByText('USD');
  return async () => (await barber.api.listMyShops({})).items;
}

test('setup resumes after a restart at every step, with what was typed', async () => {
  const barber = await seed.account('barber');
  await openApp(barber);
  await tap('Next');
  await screen.findByText('Name is required');
  await fillIn('Shop name', 'Fade Street');
  await openApp();
  await screen.findByDisplayValue('Fade Street');
  await tap('Next');
  await tap('Skip for now');

  await fillIn('Address', 'Behind the market');
  await tap('Next');
  await screen.findByText(/Show where the shop is/);
  await tap('I’m at the shop now');
  await screen.findByText('USD');
  await openApp();
  await screen.findByDisplayValue('Behind the market');
  await screen.findByText('USD');
  await tap('Next');

  await tap('Beard trim');
  await fillIn('Price of Beard trim', '12,50');
  await openApp();
  await screen.findByDisplayValue('12,50');
  await tap('Next');

  for (const day of ['Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'])
    await tap(day);
  await fillIn('From', '9.30');
  await fillIn('To', '6pm');
  await openApp();
  await screen.findByDisplayValue('6pm');
  await tap('Open my shop');
  await tap('Go to my agenda');
  await tapTab('Shop');
  await screen.findByText('Customers nearby can find you');

  const [shop] = (await barber.api.listMyShops({})).items;
  expect(shop).toMatchObject({ name: 'Fade Street', fromPriceCents: 1250 });
  expect((await barber.api.readHours({ shopId: shop!.id })).blocks).toEqual([
    { weekday: 1, startTime: '09:30', endTime: '18:00' },
    { weekday: 6, startTime: '09:30', endTime: '18:00' },
  ]);
});

test('a lost answer while opening the shop is retried into the same shop', async () => {
  const shops = await reachAddress();
  failCalls('answer_lost', ['openShop']);
  await tap('Next');
  await screen.findByText(/^The server took too long to answer/);
  failCalls(null);
  await screen.findByText('Step 4 of 5');
  expect(await shops()).toHaveLength(1);
});

test('going back and moving the pin abroad changes zone and currency', async () => {
  const shops = await reachAddress();
  await tap('Next');
  await screen.findByText('What do you offer?');
  await tap('Back');
  phone.position = { latitude: TOKYO.lat, longitude: TOKYO.lng };
  await tap('I’m at the shop now');
  await screen.findByText('JPY');
  await tap('Next');
  await screen.findByText('Step 4 of 5');
  expect(await shops()).toMatchObject([
    { timeZone: 'Asia/Tokyo', currency: 'JPY' },
  ]);
});

test('neither a retry after a restart nor going back adds a service twice', async () => {
  const { offered } = await barberAtServices();
  await tap('Haircut');
  await fillIn('Price of Haircut', '$25');
  await tap('Add your own service');
  await fillIn('Name of service 7', 'Haircut');
  await fillIn('Price of service 7', '8');
  await tap('Next');
  await screen.findByText('This service is already on the list');
  await fillIn('Name of service 7', 'Line-up');

  failCalls('answer_lost', ['offerService']);
  await tap('Next');
  await screen.findByRole('button', { name: 'Retry' });
  failCalls(null);
  await openApp();
  await screen.findByDisplayValue('Line-up');
  await tap('Next');
  await screen.findByText('Step 5 of 5');
  expect(await offered()).toMatchObject([
    { name: 'Haircut', priceCents: 2500, durationMin: 30, points: 10 },
    { name: 'Line-up', priceCents: 800 },
  ]);

  await tap('Back');
  await tap('Remove service 7');
  await fillIn('Price of Haircut', '27');
  await tap('Next');
  await screen.findByText('Step 5 of 5');
  expect(await offered()).toMatchObject([
    { name: 'Haircut', priceCents: 2700 },
  ]);
});

test('a shop in Tokyo prices in whole yen', async () => {
  await barberAtServices(TOKYO);
  await tap('Next');
  await screen.findByText('Tick at least one service, or add your own');
  await tap('Haircut');
  await fillIn('Price of Haircut', '30.50');
  await tap('Next');
  await screen.findByText('A price in JPY has no decimals');
  await fillIn('Price of Haircut', '3,000');
  await tap('Next');
  await screen.findByText(/on the shop’s clock \(Asia\/Tokyo\)/);
  await tap('Open my shop');
  await tap('Go to my agenda');
  await tapTab('Shop');
  await tap('Services');
  expect(await screen.findByText('¥3,000')).toBeOnTheScreen();
});
