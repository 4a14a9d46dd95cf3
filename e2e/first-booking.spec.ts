import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, PASSWORD, test } from './harness';

async function signUp(
  page: Page,
  fullName: string,
  role: 'Barber' | 'Customer',
) {
  await page.goto('/');
  await button(page, 'Create account').click();
  await page.getByLabel('Full name').fill(fullName);
  await page.getByLabel('Email').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await page.getByRole('radio', { name: role, exact: true }).click();
  await button(page, `Continue as a ${role.toLowerCase()}`).click();
}

test('two newcomers get from sign-up to a confirmed appointment', async ({
  anotherPage,
}) => {
  const barber = await anotherPage({ timezoneId: 'Europe/London' });
  await signUp(barber, 'Idris Cole', 'Barber');
  await barber.getByLabel('Shop name').fill('Kirkgate Clippers');
  await button(barber, 'Next').click();
  await button(barber, 'Skip for now').click();
  await barber.getByLabel('Address', { exact: true }).fill('4 Kirkgate, Leeds');
  await button(barber, /^Leeds, England/).click();
  await button(barber, 'Next').click();
  await barber.getByRole('checkbox', { name: 'Haircut', exact: true }).check();
  await barber.getByLabel('Price of Haircut').fill('18');
  await button(barber, 'Next').click();
  await button(barber, 'Open my shop').click();
  await expect(barber.getByRole('heading', { name: 'Agenda' })).toBeVisible();

  const customer = await anotherPage({ timezoneId: 'Europe/London' });
  await signUp(customer, 'Ana Souza', 'Customer');
  await expect(customer.getByText('Find your barber')).toBeVisible();
  await expectAccessible(customer);
  await customer.getByLabel('Search shop or barber').fill('kirkgate');
  await expect(button(customer, 'Book at Kirkgate Clippers')).toBeVisible();
  await expectAccessible(customer);
  await button(customer, 'Book at Kirkgate Clippers').click();
  await customer
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .last()
    .click();
  await button(customer, 'Confirm booking').click();
  await expect(customer.getByText('Request sent')).toBeVisible();

  await button(barber, /^Open Ana Souza/).click();
  await button(barber, 'Confirm').click();
  await expect(
    barber.getByText('Confirmed', { exact: true }).filter({ visible: true }),
  ).toBeVisible();
  await expect(customer.getByText('Booking confirmed')).toBeVisible();

  await customer.goto('/appointments');
  await expect(
    button(customer, /Kirkgate Clippers, Haircut, Confirmed$/),
  ).toContainText('£18.00');
});
