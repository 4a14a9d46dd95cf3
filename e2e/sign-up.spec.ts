import { expect, expectAccessible, openApp, PASSWORD, test } from './harness';

test('a newcomer signs up, becomes a customer and stays signed in', async ({
  page,
}) => {
  await page.goto('/');
  await expect(
    page.getByRole('heading', { name: 'Barbershop Booking' }),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByLabel('Full name').fill('Ana Souza');
  await page.getByLabel('Email').fill(`${crypto.randomUUID()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create account' }).click();

  await page.getByRole('radio', { name: 'Customer' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Continue as a customer' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page).toHaveURL('/profile');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
});

test("the browser's back button returns to the last tab", async ({
  page,
  seed,
}) => {
  await openApp(page, await seed.shop(), '/agenda');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page).toHaveURL('/profile');
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Agenda' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
