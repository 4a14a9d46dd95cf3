import { act } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  KeyboardAvoidingView,
  Linking,
  Modal,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { catchUp } from '@/hooks/notices';
import { catchUpInBackground } from '@/services/device/catch-up';
import { currentPosition } from '@/services/device/location';
import { notifier } from '@/services/device/notifier';
import { pickPhoto } from '@/services/device/photos';
import {
  at,
  closeApp,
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
import { backgroundTasks } from './harness/phone';

test('a keychain that cannot be read leads to Welcome', async () => {
  await openApp(await seed.customer());
  phone.broken = ['keychain'];
  await openApp();
  expect(await screen.findByText('Create account')).toBeOnTheScreen();
});

test('a channel that cannot be made does not skip the permission', async () => {
  phone.broken = ['channel'];
  expect(await notifier.register()).toMatch(/^local-/);
});

test('the ten seconds for a position start once permission is given', async () => {
  let allow!: () => void;
  phone.locationDialog = new Promise<void>((answer) => (allow = answer));
  jest.useFakeTimers();
  const lookup = currentPosition();
  await jest.advanceTimersByTimeAsync(60_000);
  allow();
  expect(await lookup).toEqual({ position: { lat: 38.9, lng: -77.03 } });
  jest.useRealTimers();
});

test('a 7 MB photo is shrunk and accepted, and a PNG stays one', async () => {
  phone.pickedPhoto = {
    base64: 'AAAA',
    fileSize: 7_000_000,
    width: 4000,
    mimeType: 'image/png',
  };
  expect(await pickPhoto()).toMatchObject({ base64: 'AAAA' });
  expect(phone.pickedPhoto).toMatchObject({ width: 1024, format: 'png' });
});

test("the system's Back goes back a step in the wizard", async () => {
  const handlers: Function[] = [];
  const listening = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.unshift(handler);
      return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
    });
  await openApp(await seed.account('barber'));
  await fillIn('Shop name', 'Fade Street');
  await tap('Next');
  await screen.findByText('Skip for now');
  act(() => void handlers.some((handler) => handler()));
  expect(await screen.findByText('Step 1 of 5')).toBeOnTheScreen();
  listening.mockRestore();
});

test('a sheet avoids the keyboard, announces its errors, and shares its modal with a dialog', async () => {
  await openApp(await seed.shop(), '/customers');
  await tap('Add a guest');
  await fillIn('Phone (optional)', '2025550143');
  await tap('Add as new');
  await screen.findByText('Name is required');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Name is required',
  );
  const avoiding = within(screen.UNSAFE_getByType(Modal)).UNSAFE_getByType(
    KeyboardAvoidingView,
  );
  expect(within(avoiding).getByLabelText('Name')).toBeOnTheScreen();
  await tap('Close');
  await screen.findByText('Discard what you typed?');
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a private link opens at a cold start, and a shop’s at a warm one', async () => {
  const { api, shopId } = await seed.shop({ name: 'Warm Cuts' });
  const { id: customerId } = await api.addGuest({
    shopId,
    fullName: 'Gus Guest',
  });
  const { token } = await api.makePrivateLink({ shopId, customerId });
  await openApp(null, `/g#${token}`);
  await screen.findByText('Gus Guest');
  const [, onLink] = jest.mocked(Linking.addEventListener).mock.calls.at(-1)!;
  act(() => onLink({ url: 'barbershop://s/warm-cuts' }));
  expect(await screen.findByText('Opening hours')).toBeOnTheScreen();
});

test('a reminder goes by WhatsApp or SMS with a private link, and is ticked only if that opened', async () => {
  const barber = await seed.shop();
  await barber.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt: at(12, '10:00'),
    guest: { fullName: 'Gus Guest', phone: '202 555 0143' },
  });
  await openApp(barber);
  await tap('Remind tomorrow’s clients');
  phone.broken = ['links'];
  await tap('SMS to Gus Guest');
  await screen.findByText('This device cannot send messages');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'This device cannot send messages',
  );
  expect(screen.queryByText('Sent')).not.toBeOnTheScreen();
  phone.broken = [];
  await tap('SMS to Gus Guest');
  await screen.findByText('Sent');
  await tap('WhatsApp to Gus Guest');
  await waitFor(() =>
    expect(phone.openedLinks.map(decodeURIComponent)).toEqual([
      expect.stringContaining(
        `sms:2025550143${Platform.OS === 'ios' ? '&' : '?'}body=Hi Gus!`,
      ),
      expect.stringMatching(
        /^https:\/\/wa.me\/12025550143\?text=.*Tue, Jan 12 at 10:00.AM.*\/g#[\w-]+$/,
      ),
    ]),
  );
});

test('only the contacts that are ticked are imported, once access is allowed', async () => {
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async () =>
      phone.permissions.contacts ? 'granted' : 'denied',
    );
  phone.contacts = [
    {
      id: '1',
      fullName: 'Lima, Ana',
      phones: [
        { label: 'work fax', number: '202 555 0100' },
        { label: 'mobile', number: '202 555 0143' },
      ],
      emails: [],
    },
    { id: '2', fullName: 'Mum', phones: [], emails: [] },
    { id: '3', fullName: null, phones: [], emails: [] },
  ];
  phone.permissions.contacts = false;
  const barber = await seed.shop();
  await openApp(barber, '/customers');
  await tap('Import your customers');
  await tap('Choose contacts');
  await screen.findByText(/Allow access to your contacts/);
  phone.permissions.contacts = true;
  for (const name of [
    'Choose contacts',
    'Lima, Ana',
    'Continue with 1',
    'Import 1 customer',
  ])
    await tap(name);
  await screen.findByText('Imported 1 customer');
  expect(
    (await barber.api.listCustomers({ shopId: barber.shopId })).items,
  ).toMatchObject([{ fullName: 'Lima, Ana', phone: '2025550143' }]);
});

test('a picked file is asked about and imported, and an export goes to the share sheet twice', async () => {
  await openApp(await seed.shop(), '/shop/import/appointments');
  await tap('Choose a file');
  phone.pickedFile = { name: 'big.csv', text: '', size: 11_000_000 };
  await tap('Choose a file');
  await screen.findByText('A file can be at most 10 MB');
  phone.pickedFile = {
    name: 'book.csv',
    text: 'Date,Time,Name\n02/03/2027,10:00,Gus\n',
  };
  for (const name of ['Choose a file', /^Day first/, 'Import 1 appointment'])
    await tap(name);
  await screen.findByText('Imported 1 appointment');
  await tapTab('Shop');
  await tap('Import and export');
  for (const count of [1, 2]) {
    await tap('Appointments');
    await waitFor(() => expect(phone.sharedFiles).toHaveLength(count));
  }
  expect(
    Buffer.from(phone.files.get(phone.sharedFiles[0]!)!).toString(),
  ).toMatch(/2027-03-02.*10:00.*Gus/);
});

test('a closed app raises its notices and drops a cancelled reminder when the phone runs it', async () => {
  const { api, serviceId } = await seed.shop();
  const customer = await seed.customer();
  const { id } = await customer.api.requestAppointment({
    serviceId,
    startAt: at(15, '10:00'),
  });
  await openApp(customer);
  await waitFor(() => expect(phone.scheduled.size).toBe(1));
  await closeApp();
  await api.setAppointmentStatus({ appointmentId: id, status: 'cancelled' });
  catchUpInBackground(catchUp);
  const [task] = backgroundTasks.values();
  failCalls('unreachable');
  expect(await task!()).toBe(2);
  failCalls(null);
  expect(await task!()).toBe(1);
  expect(phone.notifications).toMatchObject([
    { title: 'Corner Cuts cancelled your appointment' },
  ]);
  expect(phone.scheduled.size).toBe(0);
});

test("the poster holds the shop's name as text", async () => {
  await openApp(await seed.shop({ name: '<script>x</script>' }), '/shop/link');
  await tap('Print a poster');
  expect(phone.printed).toEqual([
    expect.stringMatching(/&lt;script&gt;x.*<svg/s),
  ]);
  expect(phone.printed[0]).not.toContain('<script');
  expect(screen.queryByText(/cannot reach/)).not.toBeOnTheScreen();
});
