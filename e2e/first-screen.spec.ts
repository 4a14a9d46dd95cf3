import { expect, openApp, test } from './harness';

for (const [who, shown, budget] of [
  ['nobody', 'Create account', 600_000],
  ['visitor', 'Opening hours', 450_000],
  ['customer', 'Enter invite code', 600_000],
  ['shop', 'No appointments today', 600_000],
] as const) {
  test(`the first screen, with "${shown}", is within its budget of script`, async ({
    page,
    seed,
  }) => {
    // A file that the service worker hands over would be counted at its uncompressed size.
    await page.addInitScript('delete Navigator.prototype.serviceWorker');
    if (who === 'nobody') await page.goto('/');
    else if (who === 'visitor') {
      const barber = await seed.shop();
      await page.goto(
        (await barber.api.readShop({ shopId: barber.shopId })).url,
      );
    } else await openApp(page, await seed[who]());
    await expect(page.getByText(shown).first()).toBeVisible();
    await expect(
      page.getByRole('progressbar', { name: /^Loading/ }),
    ).toHaveCount(0);

    const bytes = await page.evaluate(() =>
      (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
        .filter(({ name }) => name.endsWith('.js'))
        .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
    );
    console.log(`${Math.round(bytes / 1000)} KB of compressed script`);
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThanOrEqual(budget);
  });
}
