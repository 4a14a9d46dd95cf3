import sharp from 'sharp';
import { linkMailedTo } from '../server/test/outbox';
import {
  expect,
  expectAccessible,
  inDays,
  openApp,
  PASSWORD,
  test,
} from './harness';

test('a customer deletes the account, is signed out and cannot sign in again', async ({
  page,
  seed,
}) => {
  const customer = await seed.customer();
  await openApp(page, customer, '/profile');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(
    page.getByText('You lose your points at every shop.'),
  ).toBeVisible();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);

  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(customer.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await expectAccessible(page);
});

test('a mailed link survives a scanner, signs in and replaces the password', async ({
  page,
  anotherPage,
  seed,
}) => {
  const { email } = await seed.customer();
  await page.goto('/sign-in');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot your password?' }).click();
  await page.getByRole('button', { name: 'Send the link' }).click();
  await expect(page.getByText('Your link is ready')).toBeVisible();
  const { link } = linkMailedTo('test-results/data', email, '/link');

  const scanner = await anotherPage();
  await scanner.goto(link);
  await expect(scanner.getByText('Finish signing in')).toBeVisible();
  await expectAccessible(scanner);

  await page.goto(link);
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await expect(page.getByText('Your old password was cleared')).toBeVisible();
  await page.getByLabel('New password').fill('a new password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page).toHaveURL('/home');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a photo is resized and saved to the profile', async ({ page, seed }) => {
  const customer = await seed.customer();
  const buffer = await sharp({
    create: { width: 3000, height: 1500, channels: 3, background: 'teal' },
  })
    .png()
    .toBuffer();
  await openApp(page, customer, '/profile/details');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await (
    await chooser
  ).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(
    page.getByRole('button', { name: 'Change photo' }),
  ).toBeVisible();
  await expectAccessible(page);

  const { photoUrl } = await customer.api.readProfile({});
  const saved = await (await page.request.get(photoUrl!)).body();
  expect(await sharp(saved).metadata()).toMatchObject({
    width: 1024,
    height: 512,
  });
});

for (const when of ['after', 'before'])
  test(`a notice's toast opens its appointment when tapped ${when} the screens are ready, and it waits in the inbox`, async ({
    page,
    seed,
  }) => {
    const barber = await seed.shop();
    let loadShop = () => {};
    const mayLoad = new Promise<void>((resolve) => (loadShop = resolve));
    await page.route(/me\/shops/, (route) =>
      mayLoad.then(() => route.continue()),
    );
    const listening = page.waitForRequest(/me\/notices/);
    await openApp(page, barber, '/profile');
    await listening;
    if (when === 'after') {
      loadShop();
      await expect(
        page.getByRole('heading', { name: 'Profile' }),
      ).toBeVisible();
    }
    const { id } = await (
      await seed.customer()
    ).api.requestAppointment({
      serviceId: barber.serviceId,
      startAt: inDays(2, '10:00'),
    });
    await page.getByRole('alert').getByRole('button', { name: 'Open' }).click();
    loadShop();
    await expect(page).toHaveURL(`/appointments/${id}`);

    await page.goto('/inbox');
    await expect(
      page.getByRole('button', {
        name: /Cam Customer requested an appointment/,
      }),
    ).toBeVisible();
    await expectAccessible(page);
  });

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the profile's screens are accessible in ${colorScheme}`, async ({
    page,
    seed,
  }) => {
    await page.emulateMedia({ colorScheme });
    await openApp(page, await seed.customer(), '/profile');
    for (const name of [
      'Edit profile',
      'Notifications',
      'Change password',
      'Data credits',
      'Delete my account',
    ]) {
      await page.getByRole('button', { name }).click();
      await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
      await expectAccessible(page);
      await page.getByRole('button', { name: 'Back' }).click();
    }
    await expectAccessible(page);
  });
}
