import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  field,
  openApp,
  shown,
  signUp,
  tap,
  test,
} from './harness';

async function arrive(
  page: Page,
  fullName: string,
  role: 'Barber' | 'Customer',
) {
  await page.goto('/');
  await tap(page, 'Create account');
  await signUp(page, fullName, role);
}

test('two newcomers get from sign-up to a confirmed appointment', async ({
  anotherPage,
}) => {
  const barber = await anotherPage({ timezoneId: 'Europe/London' });
  await arrive(barber, 'Idris Cole', 'Barber');
  await barber.getByLabel('Shop name').fill('Kirkgate Clippers');
  await button(barber, 'Next').click();
  await button(barber, 'Skip for now').click();
  await barber.getByLabel('Address', { exact: true }).fill('4 Kirkgate, Leeds');
  await button(barber, /^Leeds, England/).click();
  await button(barber, 'Next').click();
  await barber.getByRole('checkbox', { name: 'Haircut', exact: true }).check();
  await barber.getByLabel('Price of Haircut').fill('18');
  await button(barber, 'Next').click();
  await tap(barber, 'Open my shop', 'Go to my agenda');
  await expect(barber.getByRole('heading', { name: 'Agenda' })).toBeVisible();

  const customer = await anotherPage({ timezoneId: 'Europe/London' });
  await arrive(customer, 'Ana Souza', 'Customer');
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

async function dropOneAnswer(page: Page, path: string) {
  let dropped = false;
  await page.route(`**/api/v1${path}`, async (route) => {
    if (dropped || route.request().method() === 'GET') return route.fallback();
    dropped = true;
    await route.fetch();
    await route.abort();
  });
}

test('a Vancouver shop is set up and booked once, at the right hour, while answers are dropped', async ({
  anotherPage,
}) => {
  const barber = await anotherPage();
  for (const path of ['/auth/sign-up', '/shops'])
    await dropOneAnswer(barber, path);
  await arrive(barber, 'Van Barber', 'Barber');
  await field(barber, 'Shop name').fill('Gastown Cuts');
  await tap(barber, 'Next', 'Skip for now');
  await barber
    .getByLabel('Address', { exact: true })
    .fill('12 Water Street, Vancouver, BC');
  await button(barber, /^Vancouver, British Columbia/)
    .first()
    .click();
  await expect(shown(barber, 'America/Vancouver')).toBeVisible();
  await tap(barber, 'Next', 'Haircut');
  await field(barber, 'Price of Haircut').fill('30');
  await tap(barber, 'Next', 'Open my shop');
  await expect(
    shown(barber, 'Clients cannot reach this address'),
  ).toBeVisible();

  const customer = await anotherPage();
  await dropOneAnswer(customer, '/appointments');
  await arrive(customer, 'Ana Souza', 'Customer');
  await expect(shown(customer, 'Find your barber')).toBeVisible();
  await customer.goto(await barber.getByText(/\/s\/gastown-cuts/).innerText());
  await tap(customer, 'Book');
  await customer
    .getByRole('radio', { name: /, 31 free times/ })
    .last()
    .click();
  await tap(
    customer,
    /9:00.AM shop time$/,
    'Confirm booking',
    'Done',
    'Appointments',
  );
  await expect(
    customer.getByRole('tab', { name: 'Upcoming (1)' }),
  ).toBeVisible();
  await expect(button(customer, /4:00.PM, Gastown Cuts/)).toBeVisible();
});

for (const [town, address, position, zone, currency] of [
  [
    '大阪',
    '大阪府大阪市中央区難波3-5-1',
    '34.6662, 135.5008',
    'Asia/Tokyo',
    'JPY',
  ],
  [
    'Newcastle upon Tyne',
    '12 Grey St, Newcastle NE1 6AE',
    'https://www.google.com/maps/place/X/@54.9,-1.6,17z/data=!3d54.9712!4d-1.6113',
    'Europe/London',
    'GBP',
  ],
  [
    'Porto Alegre',
    'Rua dos Andradas, 1001, Porto Alegre',
    'https://maps.apple.com/?ll=-30.0301,-51.2305',
    'America/Sao Paulo',
    'BRL',
  ],
  [
    'Chicago',
    '233 S Wacker Dr, Chicago, IL',
    'https://www.openstreetmap.org/?mlat=41.8789&mlon=-87.6359',
    'America/Chicago',
    'USD',
  ],
] as const) {
  test(`a barber in ${town} pastes an exact pin, and is found there`, async ({
    page,
    context,
    anotherPage,
    seed,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openApp(page, await seed.account('barber'));
    await field(page, 'Shop name').fill(`Cuts of ${town}`);
    await tap(page, 'Next', 'Skip for now');
    await page.getByLabel('Address', { exact: true }).fill(address);
    await expect(page.getByText(/^City only/).first()).toBeVisible();
    await page.evaluate(
      (text) => navigator.clipboard.writeText(text),
      position,
    );
    await tap(page, 'Paste from your maps app');
    for (const text of ['The pin is exact.', zone, currency])
      await expect(shown(page, text)).toBeVisible();
    await tap(page, 'Next', 'Haircut');
    await field(page, 'Price of Haircut').fill('30');
    await tap(page, 'Next', 'Open my shop', 'Go to my agenda');

    const visitor = await anotherPage();
    await visitor.goto('/');
    await tap(visitor, 'Find a barber');
    await visitor.getByLabel('Search an address or city').fill(town);
    await visitor.keyboard.press('Enter');
    await expect(shown(visitor, `Cuts of ${town}`)).toBeVisible();
  });
}
