import {
  fillIn,
  openApp,
  PASSWORD,
  phone,
  screen,
  seed,
  tap,
  tapTab,
} from './harness';

test('a newcomer signs up, becomes a customer and stays signed in', async () => {
  await openApp();
  await tap('Create account');
  await fillIn('Full name', 'Ana Souza');
  await fillIn('Email', ' Ana@Example.com ');
  await fillIn('Password', 'short');
  await tap('Create account');
  await screen.findByText('A password needs at least 8 characters');

  await fillIn('Password', PASSWORD);
  await tap('Create account');
  await tap('Customer');
  await tap('Continue as a customer');
  await screen.findByTestId('tab-Discover');
  expect(phone.keychain.get('token')).toBeTruthy();

  await openApp();
  await tapTab('Profile');
  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
});

test('a taken email is refused beside its field, and what was typed stays', async () => {
  const { email } = await seed.customer();
  await openApp(null, '/sign-up');
  await fillIn('Full name', 'Ana Souza');
  await fillIn('Email', email);
  await fillIn('Password', PASSWORD);
  await tap('Create account');
  await screen.findByText('This email already has an account');
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ana Souza');
});

test('a barber signs in after a wrong password', async () => {
  const { email } = await seed.shop();
  await openApp();
  await tap('Sign in');
  await fillIn('Email', email);
  await fillIn('Password', 'not the password');
  await tap('Sign in');
  await screen.findByText('Wrong email or password');

  await fillIn('Password', PASSWORD);
  await tap('Sign in');
  expect(await screen.findByTestId('tab-Agenda')).toBeOnTheScreen();
});
