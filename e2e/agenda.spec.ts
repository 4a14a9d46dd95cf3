import type { seeding } from '../server/test/seeding';
import {
  button,
  everyDay,
  expect,
  expectAccessible,
  inDays,
  openApp,
  shown,
  test,
} from './harness';

const ALWAYS_OPEN = everyDay('00:00', '24:00');

async function requested(
  seed: ReturnType<typeof seeding>,
  startAt = inDays(2, '14:00'),
) {
  const [barber, customer] = await Promise.all([
    seed.shop({ blocks: ALWAYS_OPEN, phone: '+12025550123' }),
    seed.customer(),
  ]);
  const { id } = await customer.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt,
  });
  return {
    barber,
    customer,
    appointmentId: id,
    path: `/appointments/${id}`,
    dayPath: `/agenda?date=${startAt.slice(0, 10)}`,
  };
}

test('a confirmation shows in both browsers, and the customer is notified', async ({
  page,
  anotherPage,
  seed,
}) => {
  const { barber, customer, path } = await requested(seed);
  const customerPage = await anotherPage();
  await openApp(customerPage, customer, path);
  await expect(shown(customerPage, 'Requested')).toBeVisible();
  await expectAccessible(customerPage);

  await openApp(page, barber, '/agenda');
  await button(page, /^Open Cam Customer/).click();
  await expect(shown(page, 'Waiting for your answer.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Confirm').click();

  await expect(
    shown(customerPage, 'Corner Cuts confirmed your appointment'),
  ).toBeVisible();
  await expect(shown(customerPage, 'Confirmed')).toBeVisible();
  await expect(shown(page, 'Confirmed')).toBeVisible();
});

test('an hour before, with a cutoff of two, there is no Cancel', async ({
  page,
  seed,
}) => {
  const quarter = 15 * 60_000;
  const inAnHour = new Date((Math.round(Date.now() / quarter) + 4) * quarter);
  // The last quarter of a day is too short for a haircut.
  if (inAnHour.toISOString().includes('T23:45'))
    inAnHour.setTime(inAnHour.getTime() + quarter);
  const { customer, path } = await requested(seed, inAnHour.toISOString());
  await openApp(page, customer, path);
  await expect(button(page, 'Call')).toBeVisible();
  await expect(button(page, 'Cancel')).toHaveCount(0);
});

test('an appointment keeps its price when the service gets dearer', async ({
  page,
  seed,
}) => {
  const { barber, dayPath } = await requested(seed);
  await barber.api.editService({
    serviceId: barber.serviceId,
    priceCents: 2500,
  });
  await openApp(page, barber, dayPath);
  await button(page, /^2:00.PM, Cam Customer/).click();
  await expect(shown(page, '$20.00')).toBeVisible();
  await expect(page.getByText('$25.00')).toHaveCount(0);
});

test('Confirm is refused for a request that was moved while it was open', async ({
  page,
  seed,
}) => {
  const { barber, customer, appointmentId, path } = await requested(seed);
  await openApp(page, barber, path);
  await expect(shown(page, /^2:00.PM – 2:30.PM$/)).toBeVisible();
  await customer.api.moveAppointment({
    appointmentId,
    startAt: inDays(2, '16:00'),
  });
  await button(page, 'Confirm').click();

  await expect(
    shown(page, 'Not confirmed: the time has changed'),
  ).toBeVisible();
  await expect(shown(page, /^4:00.PM – 4:30.PM$/)).toBeVisible();
  expect((await barber.api.readAppointment({ appointmentId })).status).toBe(
    'requested',
  );
});

test('offline, the agenda stays and Confirm is disabled, after a cold start too', async ({
  page,
  context,
  seed,
}) => {
  const { barber, dayPath } = await requested(seed);
  const entry = button(page, /^2:00.PM, Cam Customer/);
  async function expectReadOnly() {
    await expect(shown(page, 'Offline')).toBeVisible();
    await expect(button(page, /^Confirm Cam Customer/)).toBeDisabled();
    await entry.click();
    await expect(button(page, 'Confirm')).toBeDisabled();
    await expect(
      shown(page, 'You are offline. Changes need a connection.'),
    ).toBeVisible();
    await button(page, 'Back').click();
  }
  await openApp(page, barber, dayPath);
  await expect(entry).toBeVisible();
  await expect(
    page.getByRole('radio', { name: /1 appointment$/ }),
  ).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage['offline-cache']))
    .toContain('listServices');

  await context.setOffline(true);
  await expectReadOnly();

  // A phone carries its app, so only the API is out of reach at a cold start.
  await context.route('**/api/**', (route) => route.abort());
  await context.setOffline(false);
  await page.reload();
  await expectReadOnly();

  await context.unroute('**/api/**');
  await button(page, /^Confirm Cam Customer/).click();
  await expect(button(page, /Cam Customer, Haircut, Confirmed/)).toBeVisible();
});

test('a walk-in takes five taps and a name, and is then moved from the week', async ({
  page,
  seed,
}) => {
  const barber = await seed.shop({ blocks: ALWAYS_OPEN });
  await barber.api.offerService({
    shopId: barber.shopId,
    name: 'Shave',
    durationMin: 20,
    priceCents: 1500,
    points: 5,
  });
  await openApp(page, barber, '/agenda');
  await expect(shown(page, 'No appointments today')).toBeVisible();

  await button(page, 'New appointment').click();
  await expect(page.getByLabel('Name or phone')).toBeFocused();
  await page.keyboard.type('Wally Walkin');
  await button(page, /as a new guest$/).click();
  await page.getByRole('radio', { name: 'Shave' }).click();
  await page.getByRole('radio', { name: 'Now' }).click();
  await expectAccessible(page);
  await button(page, 'Book').click();

  await expect(button(page, /Wally Walkin, Shave, Confirmed/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Week' }).click();
  const block = button(page, /^\w+, \w+ \d+, .*Wally Walkin/).first();
  await expect(block).toBeAttached();
  await expectAccessible(page);

  await block.click();
  await button(page, 'Move').click();
  await button(page, 'Next week').click();
  await page.getByRole('radio', { name: /^11:15.AM$/ }).click();
  await expectAccessible(page);
  await button(page, 'Move here').click();
  await expect(shown(page, /^11:15.AM – 11:35.AM$/)).toBeVisible();
});
