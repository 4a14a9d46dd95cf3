import { act, fireEvent, render } from '@testing-library/react-native';
import { ShopMap } from '@/components/map';
import { currentPosition } from '@/services/device/location';
import { fillIn, openApp, phone, screen, seed, tap } from './harness';

const MAP = "Map for placing the shop's pin";

function dropPin(latitude: number, longitude: number) {
  fireEvent(screen.getByLabelText('Shop pin'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude, longitude } },
  });
}

async function openLocation() {
  const barber = await seed.shop({ timeZone: 'America/New_York' });
  await openApp(barber, 'shop/location');
  await screen.findByLabelText('Address');
  return async () => {
    await screen.findByText('Location saved');
    return barber.api.readShop({ shopId: barber.shopId });
  };
}

beforeEach(() => {
  phone.hasMapsKey = true;
});

test('without a Maps key no map is mounted, and an address still places the shop', async () => {
  phone.hasMapsKey = false;
  const saved = await openLocation();
  expect(screen.queryByLabelText(MAP)).not.toBeOnTheScreen();
  await fillIn('Address', '1745 t st se, washington');
  await tap(/^1745 T Street Southeast/);
  await tap('Save location');
  expect(await saved()).toMatchObject({
    address: '1745 t st se, washington',
    lat: 38.867033,
    approximate: false,
  });
});

test('a shop left at its city centre is approximate, and keeps its zone unless told', async () => {
  const saved = await openLocation();
  await fillIn('Address', '12 Nowhere Lane, Leeds');
  await tap(/^Leeds, England.*City only/);
  await screen.findByText('Only the city was found');
  await tap('Save location');
  await tap('Keep time zone');
  expect(await saved()).toMatchObject({
    address: '12 Nowhere Lane, Leeds',
    approximate: true,
    timeZone: 'America/New_York',
  });
});

test('dragging the pin makes it exact, and the zone follows once agreed', async () => {
  const saved = await openLocation();
  await fillIn('Address', '12 Nowhere Lane, Leeds');
  fireEvent(screen.getByLabelText('Address'), 'submitEditing');
  await screen.findByText('Only the city was found');
  dropPin(53.8, -1.55);
  await tap('Save location');
  await tap('Change time zone');
  expect(await saved()).toMatchObject({
    lat: 53.8,
    lng: -1.55,
    approximate: false,
    timeZone: 'Europe/London',
  });
});

test('an unknown address is kept as typed, with the current position', async () => {
  const saved = await openLocation();
  await fillIn('Address', 'zzqqxx');
  await screen.findByText('Address not found');
  phone.position = { latitude: 38.91, longitude: -77.04 };
  await tap('I’m at the shop now');
  await screen.findByText('Pin at 38.91000, -77.04000');
  await tap('Save location');
  expect(await saved()).toMatchObject({ address: 'zzqqxx', lat: 38.91 });
});

test('a denied position says so, and a hanging one leaves the search usable', async () => {
  await openLocation();
  phone.permissions.location = false;
  await tap('I’m at the shop now');
  await screen.findByText(/Location is not allowed/);

  phone.permissions.location = true;
  phone.position = null;
  await tap('I’m at the shop now');
  await screen.findByRole('button', {
    name: 'I’m at the shop now',
    busy: true,
  });
  await fillIn('Address', 'Baltimore');
  await tap(/^Baltimore, Maryland/);
  await screen.findByRole('button', {
    name: 'I’m at the shop now',
    busy: false,
  });
});

test('a position lookup that never answers gives up at ten seconds', async () => {
  phone.position = null;
  jest.useFakeTimers();
  const answered = jest.fn();
  void currentPosition().then(answered);
  await jest.advanceTimersByTimeAsync(9999);
  expect(answered).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(answered).toHaveBeenCalledWith({ problem: 'slow' });
  jest.useRealTimers();
});

test("a shared position offers every shop, and only the user's own move is reported", () => {
  const [onChoose, onViewMove] = [jest.fn(), jest.fn()];
  const here = { lat: 38.9, lng: -77.03 };
  const pins = [
    { id: 'a', label: 'Ace', ...here },
    { id: 'b', label: 'Blade', ...here },
    { id: 'c', label: 'Comb', lat: 38.96, lng: -77.1 },
  ];
  render(
    <ShopMap
      label="Shops"
      focus={{ centre: here, radiusKm: 10 }}
      {...{ pins, onChoose, onViewMove }}
    />,
  );
  fireEvent.press(screen.getByLabelText('2 shops'));
  fireEvent.press(screen.getByLabelText('Comb'));
  expect(onChoose.mock.calls).toEqual([[['a', 'b']], [['c']]]);

  const region = {
    latitude: 0,
    longitude: 5,
    latitudeDelta: 0.2,
    longitudeDelta: 0.4,
  };
  for (const isGesture of [false, true]) {
    act(() =>
      screen
        .getByLabelText('Shops')
        .props.onRegionChangeComplete(region, { isGesture }),
    );
  }
  expect(onViewMove.mock.calls).toEqual([
    [{ centre: { lat: 0, lng: 5 }, radiusKm: expect.closeTo(11.12) }],
  ]);
});
