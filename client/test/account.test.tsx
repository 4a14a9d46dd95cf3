import { linkMailedTo } from '../../server/test/outbox';
import {
  clientFor,
  dataDir,
  fillIn,
  openApp,
  PASSWORD,
  phone,
  screen,
  seed,
  tap,
  tapTab,
} from './harness';

const mailedLink = async (
  email: string,
  path: '/link' | '/confirm-email' = '/link',
) => linkMailedTo(await dataDir(), email, path);

test('a customer deletes the account, is signed out and cannot sign in again', async () => {
  const customer = await seed.customer();
  await openApp(customer);
  await tapTab('Profile');
  await tap('Delete my account');
  await screen.findByText('You lose your points at every shop.');
  await tap('Delete my account');
  await tap('Keep my account');
  await customer.api.readProfile({});

  await tap('Delete my account');
  await tap('Delete for good');
  await screen.findByText('Your account has been deleted.');
  await tap('Sign in');
  await fillIn('Email', customer.email);
  await fillIn('Password', PASSWORD);
  await tap('Sign in');
  expect(await screen.findByText('Wrong email or password')).toBeOnTheScreen();
});

test('a link makes an account for a new address, and an invite opened before it survives', async () => {
  const { api, shopId } = await seed.shop({ name: 'Inviting Cuts' });
  const { code } = await api.issueInvite({ shopId });
  await openApp(null, `/invite/${code}`);
  await screen.findByText(/You are invited. Book now/);
  await tap('Sign in');
  await tap('Email me a link');
  await screen.findByText('This server sends no mail');
  await fillIn('Email', 'Linked@Example.com');
  await tap('Send the link');
  await screen.findByText('Your link is ready');

  await openApp(null, (await mailedLink('linked@example.com')).link);
  await tap('Continue');
  await tap('Customer');
  await tap('Continue as a customer');
  await screen.findByText('Name is required');
  await fillIn('Full name', 'Lin Ked');
  await tap('Continue as a customer');
  await tap('Accept invite');
  expect(
    await screen.findByRole('button', { name: 'Book at Inviting Cuts' }),
  ).toBeOnTheScreen();
});

test('a link to an unconfirmed address says that it cleared the password, and asks for a new one', async () => {
  const { email } = await seed.customer();
  await clientFor().sendSignInLink({ email });
  await openApp(null, (await mailedLink(email)).link);
  await tap('Continue');
  await screen.findByText('Your old password was cleared');
  await fillIn('New password', 'a new password');
  await tap('Save password');
  await screen.findByText('Password saved');
  await clientFor().signIn({ email, password: 'a new password' });
});

test('a confirmed address replaces a forgotten password by link', async () => {
  const customer = await seed.customer();
  const { email } = customer;
  await openApp(customer, (await mailedLink(email, '/confirm-email')).link);
  await tap('Confirm my address');
  await screen.findByText('Email confirmed');

  await clientFor().sendSignInLink({ email });
  await openApp(customer, (await mailedLink(email)).link);
  await tap('Continue and set a new password');
  await fillIn('New password', 'a new password');
  expect(screen.queryByLabelText('Current password')).not.toBeOnTheScreen();
  await tap('Save password');
  await screen.findByText('Password saved');
  await clientFor().signIn({ email, password: 'a new password' });
});

test('a dead link offers a new one', async () => {
  await openApp(null, '/link?code=spent');
  await tap('Get a new link');
  expect(await screen.findByText('Sign in by email')).toBeOnTheScreen();
});

test('a wrong current password is refused beside its field', async () => {
  await openApp(await seed.customer(), '/profile/password');
  await fillIn('Current password', 'a guess');
  await fillIn('New password', 'a new password');
  await tap('Save password');
  expect(
    await screen.findByText('This is not your current password'),
  ).toBeOnTheScreen();
});

test('the profile takes a phone as people type it, and asks before dropping an edit', async () => {
  const customer = await seed.customer();
  await openApp(customer, '/profile');
  await tap('Edit profile');
  await fillIn('Phone (optional)', '202.555 0143');
  await tap('Back');
  await tap('Keep editing');
  await tap('Save');
  await screen.findByText('(202) 555-0143');
  expect((await customer.api.readProfile({})).phone).toBe('2025550143');
});

test('a refused or oversized photo leaves the placeholder', async () => {
  const customer = await seed.customer();
  phone.permissions.photos = false;
  await openApp(customer, '/profile/details');
  await tap('Add a photo');
  await screen.findByText(/Allow photo access/);

  phone.permissions.photos = true;
  phone.pickedPhoto = { base64: 'A'.repeat(8_000_000) };
  await tap('Add a photo');
  await screen.findByText('A photo can be at most 5 MB');
  expect((await customer.api.readProfile({})).photoUrl).toBeNull();
});
