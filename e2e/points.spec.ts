import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  inDays,
  openApp,
  test,
} from './harness';

const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

test("a completed visit puts 10 points on the customer's open card", async ({
  page,
  anotherPage,
  seed,
}) => {
  const barber = await seed.shop();
  const customer = await seed.customer('Ana Souza');
  await customer.api.followShop(barber);
  const { id } = await barber.api.requestAppointment({
    serviceId: barber.serviceId,
    customerId: customer.id,
    startAt: inDays(0, '00:00'),
  });
  await openApp(page, customer, '/points');
  await expect(button(page, /^Corner Cuts, 0 points/)).toBeVisible();

  const chair = await anotherPage();
  await openApp(chair, barber, `/appointments/${id}`);
  await button(chair, 'Complete').click();
  await button(chair, 'Complete visit').click();
  await expect(shown(chair, 'Balance: 10 points')).toBeVisible();

  await expect(shown(page, 'about 9 more visits')).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Corner Cuts, 10 points/).click();
  const visit = button(page, /^Haircut, Visit, .*, \+10, Balance 10$/);
  await expect(visit).toBeVisible();
  await expectAccessible(page);
  await visit.click();
  await expect(page).toHaveURL(`/appointments/${id}`);
});

test("a guest's stamps, visit and next booking are there when they join", async ({
  page,
  anotherPage,
  seed,
}) => {
  const barber = await seed.shop({ rewardDescription: 'Free haircut' });
  const { api, serviceId } = barber;
  const { id, customerId } = await api.requestAppointment({
    serviceId,
    guest: { fullName: 'Gus' },
    startAt: inDays(0, '00:00'),
  });
  await api.setAppointmentStatus({ appointmentId: id, status: 'completed' });
  await api.requestAppointment({
    serviceId,
    customerId,
    startAt: inDays(1, '10:00'),
  });

  await openApp(page, barber, `/customers/${customerId}`);
  await button(page, 'Adjust points').click();
  await page.getByRole('textbox', { name: 'Points' }).fill('90');
  await button(page, 'Paper stamp card').click();
  await expectAccessible(page);
  await button(page, 'Add 90 points').click();
  await expect(button(page, 'Redeem reward for Gus')).toBeVisible();
  await button(page, 'Give a personal code').click();
  const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();

  const phone = await anotherPage();
  await openApp(phone, await seed.customer('Gus Grant'), '/invite');
  await phone.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await button(phone, 'Accept invite').click();
  await expect(shown(phone, /Tomorrow · 10:00/)).toBeVisible();
  await phone.getByRole('tab', { name: 'Points' }).click();
  await expect(shown(phone, 'Show this to your barber')).toBeVisible();
  await expectAccessible(phone);
  await button(phone, /^Corner Cuts, 100 points/).click();
  await expect(shown(phone, 'Paper stamp card')).toBeVisible();
  await expect(button(phone, /^Haircut, Visit/)).toBeVisible();
});

test('the barber redeems, undoes, and raises the threshold at no cost to anyone', async ({
  page,
  seed,
}) => {
  const barber = await seed.shop();
  const { api, shopId } = barber;
  const { id: customerId } = await api.addGuest({ shopId, fullName: 'Gus' });
  await api.adjustPoints({ shopId, customerId, delta: 110, note: 'Stamps' });

  await openApp(page, barber, '/shop/points/overview');
  await expect(button(page, /^Gus/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Gus/).click();
  await button(page, 'Redeem reward for Gus').click();
  await button(page, 'Redeem 100 points').click();
  await button(page, 'Points history').click();
  await expect(button(page, /^Undo the redemption/)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Undo the redemption/).click();
  await button(page, 'Give back 100 points').click();
  await expect(shown(page, 'Redemption undone')).toBeVisible();

  await page.goto('/shop/points');
  await page.getByLabel('Points per reward').fill('150');
  await expect(shown(page, 'A reward every 15 visits')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, '110 of 100 becomes 165 of 150')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Raise and keep progress').click();
  await expect(shown(page, 'Points program saved')).toBeVisible();
  await button(page, 'Points overview').click();
  await expect(button(page, /^Gus.*165 points/)).toBeVisible();
});

test('a long history arrives page by page', async ({ page, seed }) => {
  const barber = await seed.shop();
  const { api, shopId } = barber;
  const { id: customerId } = await api.addGuest({ shopId, fullName: 'Gus' });
  for (let count = 1; count <= 40; count++)
    await api.adjustPoints({
      shopId,
      customerId,
      delta: 1,
      note: `#${count}.`,
    });

  await openApp(page, barber, `/points/${shopId}/${customerId}`);
  await page.getByText('#40.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('#1.')).toBeVisible({ timeout: 500 });
  }).toPass();
});
