import type { CallName } from '@barbershop/core/contract';
import { bookingScene } from './booking-scene';
import {
  failCalls,
  fillIn,
  openApp,
  PASSWORD,
  phone,
  screen,
  seed,
  tap,
  tapTab,
  waitFor,
} from './harness';

const gone = (text: string | RegExp) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

/** The write takes effect, and neither its answer nor any news of it arrives. */
const loseAnswer = (name: CallName) =>
  failCalls('answer_lost', [name, 'settleCall']);

test('points that were added unseen are not added again from a new sheet', async () => {
  const barber = await seed.shop();
  const { api, shopId } = barber;
  const { id: customerId } = await api.addGuest({ shopId, fullName: 'Gus' });
  await api.adjustPoints({ shopId, customerId, delta: 20, note: 'Stamps' });
  await openApp(barber, `/points/${shopId}/${customerId}`);
  loseAnswer('adjustPoints');
  async function add() {
    await tap('Adjust points');
    await fillIn('Points', '30');
    await tap('Thank you');
    await tap('Add 30 points');
    await screen.findByText(/finding out/);
  }
  await add();
  await tap('Close');
  await screen.findByText(/We do not know yet whether this was saved/);
  await tap('Discard');
  await add();
  failCalls(null);
  await screen.findByText('Your last change was saved');
  expect((await api.readLedger({ shopId, customerId })).balance).toBe(50);
});

test('a service whose answer was lost is not added twice after its price is changed', async () => {
  const barber = await seed.shop();
  await openApp(barber, '/shop/services');
  await tap('Add a service');
  await fillIn('Name', 'Shave');
  await fillIn('Price (USD)', '10');
  loseAnswer('offerService');
  await tap('Save service');
  await fillIn('Price (USD)', '12');
  await tap('Retry');
  failCalls(null);
  await screen.findByText('Shave saved');
  expect(
    (await barber.api.listServices({ shopId: barber.shopId })).items,
  ).toHaveLength(2);
});

test('a second redemption after a lost one takes its own points', async () => {
  const barber = await seed.shop();
  const { api, shopId } = barber;
  const { id: customerId } = await api.addGuest({ shopId, fullName: 'Gus' });
  await api.adjustPoints({ shopId, customerId, delta: 200, note: 'Stamps' });
  await openApp(barber, `/points/${shopId}/${customerId}`);
  loseAnswer('redeemReward');
  await tap('Redeem reward for Gus');
  await tap('Redeem 100 points');
  await screen.findByText(/took too long/);
  failCalls(null);
  await screen.findByText('Gus has 100 points left');
  await tap('Redeem reward for Gus');
  await tap('Redeem 100 points');
  expect(await screen.findByText('Gus has 0 points left')).toBeOnTheScreen();
});

test('sign-up, a change of password and deletion each succeed after a lost answer', async () => {
  async function lose(name: CallName, label: string) {
    loseAnswer(name);
    await tap(label);
    await screen.findByText(/took too long/);
    failCalls(null);
  }
  await openApp(null, '/sign-up');
  await fillIn('Full name', 'Ana');
  await fillIn('Email', 'lost@example.com');
  await fillIn('Password', PASSWORD);
  await lose('signUp', 'Create account');
  await tap('Customer');
  await tap('Continue as a customer');
  await tapTab('Profile');
  await tap('Change password');
  await fillIn('Current password', PASSWORD);
  await fillIn('New password', 'another password');
  await lose('setPassword', 'Save password');
  await screen.findByText('Password saved');
  await tap('Delete my account');
  await screen.findByText(/You lose your points/);
  await tap('Delete my account');
  await lose('deleteAccount', 'Delete for good');
  await tap('Retry');
  await tap('Delete for good');
  await screen.findByText('Your account has been deleted.');
  await waitFor(() => expect(phone.keychain.size).toBe(0));
});

test("nothing of one user's failed write is left for the next", async () => {
  await openApp(await seed.customer(), '/profile');
  await tap('Edit profile');
  phone.pickedPhoto = { base64: 'AAAA' };
  failCalls('timed_out', ['setProfilePhoto']);
  await tap('Add a photo');
  await screen.findByText('Retry');
  await tap('Back');
  await tap('Sign out');
  await screen.findByText('Create account');
  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

test('Back during a booking leads home, where the booking then shows', async () => {
  const { open, booked } = await bookingScene();
  await open();
  await tap('9:00 AM');
  loseAnswer('requestAppointment');
  await tap('Confirm booking');
  await tap('Back');
  await gone('Book a time');
  failCalls(null);
  await screen.findByText('Next appointment');
  expect(screen.getByTestId('tab-Home')).toBeOnTheScreen();
  expect(await booked()).toHaveLength(1);
});

test("a form sends only what was edited, and so keeps another device's change", async () => {
  const barber = await seed.shop();
  const { api, shopId } = barber;
  await openApp(barber, '/profile/details');
  await fillIn('Full name', 'Bo Renamed');
  await api.editProfile({ phone: '+12025550143' });
  await tap('Save');
  await screen.findByText('Profile saved');
  expect(await api.readProfile({})).toMatchObject({
    fullName: 'Bo Renamed',
    phone: '+12025550143',
  });

  await openApp(barber, '/shop/points');
  await fillIn('Reward', 'Free shave');
  await api.editShop({ shopId, pointsRewardThreshold: 80 });
  await screen.findByDisplayValue('80');
  await tap('Save');
  await screen.findByText('Points program saved');
  expect(await api.readShop({ shopId })).toMatchObject({
    rewardDescription: 'Free shave',
    pointsRewardThreshold: 80,
  });
});

test('an unsaved week on a dead signal raises the banner, and keeps the sign-in', async () => {
  await openApp(await seed.shop());
  await screen.findByText('No appointments today');
  failCalls('unreachable');
  for (let weeks = 0; weeks < 3; weeks++) await tap('Next week');
  await screen.findByText('This did not load');
  await tap('Today');
  await screen.findByText('No appointments today');
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});
