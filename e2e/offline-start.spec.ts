import { expect, inDays, openApp, test } from './harness';

test('the web build starts with no network, and shows the saved agenda', async ({
  page,
  context,
  seed,
}) => {
  const barber = await seed.shop();
  const startAt = inDays(1, '10:00');
  await barber.api.requestAppointment({
    serviceId: barber.serviceId,
    guest: { fullName: 'Cam Cached' },
    startAt,
  });
  await openApp(page, barber, `/agenda?date=${startAt.slice(0, 10)}`);
  await expect(page.getByText('Cam Cached')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage['offline-cache']))
    .toContain('Cam Cached');
  await expect
    .poll(
      () => page.evaluate(() => navigator.serviceWorker.controller?.state),
      { timeout: 60_000 },
    )
    .toBe('activated');

  await context.setOffline(true);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(page.getByText('Cam Cached')).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Offline', { exact: true })).toBeHidden();
});
