import { button, expect, inDays, openApp, test } from './harness';

test('a long list of long names pages to its end on a small phone', async ({
  page,
  seed,
}) => {
  const name =
    'The Extraordinarily Distinguished Grooming Parlour of Upper Featherstonehaugh';
  const { api, shopId, serviceId } = await seed.shop({
    name,
    service: { name },
  });
  const customer = await seed.customer();
  await customer.api.followShop({ shopId });
  for (let day = 2; day <= 41; day++)
    await api.requestAppointment({
      serviceId,
      customerId: customer.id,
      startAt: inDays(day, day === 41 ? '16:30' : '09:00'),
    });
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, customer, '/appointments');
  await expect(page.getByRole('tab', { name: 'Upcoming (40)' })).toBeVisible();

  await page.mouse.move(160, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(button(page, /4:30.PM/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30_000 });

  await page.getByTestId('tab-Home').click();
  await button(page, `Book at ${name}`).click();
  await page
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .last()
    .click();
  await expect(button(page, 'Confirm booking')).toBeInViewport({ ratio: 1 });
});
