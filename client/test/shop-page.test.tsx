import { Platform, Share } from 'react-native';
import { openApp, phone, screen, seed, tap, waitFor } from './harness';

const MAPS_APP = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

async function openShopPage(shopId: string) {
  const customer = await seed.customer();
  await openApp(customer, `/shops/${shopId}`);
  return customer;
}

test('shows services, points and hours, with a holiday as one line', async () => {
  const { api, shopId } = await seed.shop({ rewardDescription: 'Free cut' });
  for (const date of ['2027-01-18', '2027-01-19'])
    await api.setException({ shopId, date, closed: true });
  await openShopPage(shopId);
  await screen.findByText('Earns 10 points');
  await screen.findByText('Mon, Jan 18 – Tue, Jan 19');
  expect(screen.getByText('100 points to go')).toBeOnTheScreen();
  await tap(/^Haircut/);
  expect(await screen.findByText('Book a time')).toBeOnTheScreen();
});

test('follows and unfollows', async () => {
  const { api } = await openShopPage((await seed.shop()).shopId);
  await tap('Follow');
  await screen.findByText('Following');
  expect((await api.listMyShops({})).items).toHaveLength(1);
  await tap('Following. Unfollow');
  await screen.findByText('Follow');
  expect((await api.listMyShops({})).items).toEqual([]);
});

test('calls, gives directions and shares a link', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction' });
  const { shopId } = await seed.shop({ phone: '+1 202 555 0100' });
  await openShopPage(shopId);
  await tap('Call');
  await tap('Directions');
  await tap('Share this shop');
  await waitFor(() =>
    expect(phone.openedLinks).toEqual([
      'tel:+12025550100',
      `${MAPS_APP}38.900000%2C-77.030000`,
    ]),
  );
  expect(share).toHaveBeenCalledWith({
    message: expect.stringMatching(
      '^Book at Corner Cuts: https://barbershop.example/s/corner-cuts',
    ),
  });
});

test('an approximate shop says so, and directions go to its address', async () => {
  const { shopId } = await seed.shop({
    approximate: true,
    address: 'Unit #2, A&B Lane',
  });
  await openShopPage(shopId);
  await screen.findByText('The position on the map is approximate');
  await tap('Directions');
  expect(phone.openedLinks).toEqual([
    `${MAPS_APP}Unit%20%232%2C%20A%26B%20Lane`,
  ]);
});

test('a shop with no hours offers no booking, and a hidden one is not found', async () => {
  await openShopPage((await seed.shop({ blocks: [] })).shopId);
  await screen.findByText(/not taking bookings/);
  expect(screen.queryByText('Book')).not.toBeOnTheScreen();
  await openShopPage((await seed.shop({ discoverable: false })).shopId);
  expect(await screen.findByText(/not found/)).toBeOnTheScreen();
});
