import type { Page } from '@playwright/test';
import {
  button,
  everyDay,
  expect,
  expectAccessible,
  inDays,
  openApp,
  PASSWORD,
  test,
} from './harness';

const ONE_HOUR = { blocks: everyDay('09:00', '10:00') };

const radio = (page: Page, name: RegExp) => page.getByRole('radio', { name });
const times = (page: Page) => radio(page, /^\d+:\d\d/);

/** "Tuesday, January 12", for a date that many days ahead. */
const dayName = (days: number) =>
  new Date(inDays(days, '12:00')).toLocaleDateString('en-US', {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    timeZone: 'UTC',
  });
const chooseDay = (page: Page, days: number) =>
  radio(page, new RegExp(`^${dayName(days)},`)).click();

test('the grid fits the hours, and a lost race keeps the note', async ({
  page,
  seed,
}) => {
  const shop = await seed.shop(ONE_HOUR);
  const customer = await seed.customer();
  await openApp(page, customer, `/shops/${shop.shopId}/book`);
  await chooseDay(page, 3);
  await expect(times(page)).toHaveText([/9:00/, /9:15/, /9:30/]);
  await radio(page, /^9:15/).click();
  await page.getByLabel('Note for your barber').fill('Short on the sides');
  await expectAccessible(page);

  const rival = await seed.customer();
  const { id } = await rival.api.requestAppointment({
    serviceId: shop.serviceId,
    startAt: inDays(3, '09:00'),
  });
  await shop.api.setAppointmentStatus({
    appointmentId: id,
    status: 'confirmed',
  });
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('This time was just taken')).toBeInViewport();
  await expect(times(page)).toHaveText([/9:30/]);

  await times(page).click();
  await expect(page.getByLabel('Note for your barber')).toHaveValue(
    'Short on the sides',
  );
  await button(page, 'Confirm booking').click();
  await expect(page.getByText('Request sent')).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  expect((await download).suggestedFilename()).toMatch(/\.ics$/);
});

test('a followed shop takes four taps from Home, and booking again takes three', async ({
  page,
  seed,
}) => {
  const { api, shopId, serviceId } = await seed.shop();
  await api.offerService({
    shopId,
    name: 'Shave',
    durationMin: 15,
    priceCents: 900,
    points: 5,
  });
  const customer = await seed.customer();
  await customer.api.followShop({ shopId });
  const visit = await api.requestAppointment({
    serviceId,
    customerId: customer.id,
    startAt: inDays(0, '00:00'),
  });
  await api.setAppointmentStatus({
    appointmentId: visit.id,
    status: 'completed',
  });
  await openApp(page, customer);

  await button(page, 'Book at Corner Cuts').click();
  await radio(page, /^Shave/).click();
  await times(page).last().click();
  await expect(page.getByText('Summary')).toBeInViewport();
  await button(page, 'Confirm booking').click();
  await button(page, 'Done').click();
  await expect(button(page, /^Next appointment.*Shave/)).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Book again/).click();
  await times(page).last().click();
  await button(page, 'Confirm booking').click();
  await button(page, 'Done').click();

  await page.getByTestId('tab-Appointments').click();
  await expect(page.getByRole('tab', { name: 'Upcoming (2)' })).toBeVisible();
  await page.getByRole('tab', { name: 'Past (1)' }).click();
  await expect(page.getByText('Completed')).toBeVisible();
  await expectAccessible(page);
});

test('a changed price is asked about, and a lost answer books once', async ({
  page,
  seed,
}) => {
  const { api, shopId, serviceId } = await seed.shop();
  const customer = await seed.customer();
  const startAt = inDays(20, '15:00');
  await openApp(
    page,
    customer,
    `/shops/${shopId}/book?serviceId=${serviceId}&startAt=${startAt}`,
  );
  await expect(page.getByText('Summary')).toBeInViewport();
  await api.editService({ serviceId, priceCents: 2500 });
  await button(page, 'Confirm booking').click();
  await expect(
    page.getByText('Haircut is now $25.00 for 30 min'),
  ).toBeInViewport();

  await page.route(
    '**/api/v1/appointments',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await button(page, 'Confirm booking').click();

  await expect(page.getByText('Request sent')).toBeVisible();
  expect((await customer.api.listAppointments({})).items).toMatchObject([
    { startAt, priceCents: 2500 },
  ]);
});

test('an appointment is moved from its detail, with the month picker', async ({
  page,
  seed,
}) => {
  const { api, serviceId } = await seed.shop(ONE_HOUR);
  const customer = await seed.customer();
  const { id } = await customer.api.requestAppointment({
    serviceId,
    startAt: inDays(3, '09:00'),
  });
  await api.setAppointmentStatus({ appointmentId: id, status: 'confirmed' });
  await openApp(page, customer, `/appointments/${id}`);
  await button(page, /^Move/).click();
  await expect(page.getByText(/becomes a request again/)).toBeVisible();
  await button(page, 'Open calendar').click();
  const sameDay = page
    .getByRole('dialog')
    .getByRole('radio', { name: dayName(3), exact: true });
  await expect(sameDay).toBeChecked();
  await expectAccessible(page);
  await sameDay.click();
  await radio(page, /^9:15/).click();
  await button(page, 'Confirm new time').click();
  await expect(page).toHaveURL(`/appointments/${id}`);
  await expect(
    page.getByRole('main').getByText('Requested').last(),
  ).toBeVisible();
  expect(
    await customer.api.readAppointment({ appointmentId: id }),
  ).toMatchObject({
    startAt: inDays(3, '09:15'),
    status: 'requested',
  });
});

test('an invite link that is opened before sign-up survives it', async ({
  page,
  seed,
}) => {
  const { api, shopId } = await seed.shop({
    name: 'Back Room',
    discoverable: false,
  });
  const { code } = await api.issueInvite({ shopId });
  await page.goto(`/invite/${code}`);
  await button(page, 'Create account').click();
  await page.getByLabel('Full name').fill('Ana Souza');
  await page.getByLabel('Email').fill(`${code}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Create account').click();
  await radio(page, /Customer/).click();
  await button(page, 'Continue as a customer').click();
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(
    code,
  );
  await expectAccessible(page);
  await button(page, 'Accept invite').click();
  await expect(button(page, 'Book at Back Room')).toBeVisible();
  expect((await api.listCustomers({ shopId })).items).toMatchObject([
    { fullName: 'Ana Souza' },
  ]);
});

const wallClock = (instant: string, timeZone: string) =>
  new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);

for (const [deviceZone, timeZone] of [
  ['America/Los_Angeles', 'Australia/Melbourne'],
  ['America/Sao_Paulo', 'America/Sao_Paulo'],
  ['Pacific/Auckland', 'Pacific/Auckland'],
] as const) {
  test(`a phone in ${deviceZone} books the date it taps at a shop in ${timeZone}`, async ({
    anotherPage,
    seed,
  }) => {
    const page = await anotherPage({ timezoneId: deviceZone });
    const { shopId } = await seed.shop({ ...ONE_HOUR, timeZone });
    const customer = await seed.customer();
    await openApp(page, customer, `/shops/${shopId}/book`);
    await chooseDay(page, 6);
    await times(page).first().click();
    await button(page, 'Confirm booking').click();
    await expect(page.getByText('Request sent')).toBeVisible();

    const { startAt } = (await customer.api.listAppointments({})).items[0]!;
    expect(wallClock(startAt, timeZone)).toBe(
      `${inDays(6, '12:00').slice(0, 10)} 09:00`,
    );
    const onPhone = (options: Intl.DateTimeFormatOptions) =>
      new Date(startAt).toLocaleString('en-US', {
        ...options,
        timeZone: deviceZone,
      });
    const day = onPhone({ weekday: 'long', month: 'long', day: 'numeric' });
    await expect(page.getByText(day)).toBeVisible();
    await expect(
      page.getByText(`${onPhone({ timeStyle: 'short' })} –`),
    ).toBeVisible();
    await expect(
      page.getByText(/, 9:00\sAM shop time/).filter({ visible: true }),
    ).toHaveCount(deviceZone === timeZone ? 0 : 1);
  });
}
