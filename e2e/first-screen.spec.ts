import { expect, openApp, test } from './harness';

const BUDGET_BYTES = 600_000;

for (const [who, shown] of [
  ['nobody', 'Create account'],
  ['customer', 'Enter invite code'],
  ['shop', 'No appointments today'],
] as const) {
  test(`the first screen, with "${shown}", is within its budget of script`, async ({
    page,
    seed,
  }) => {
    // A file that the service worker hands over would be counted at its uncompressed size.
    await page.addInitScript('delete Navigator.prototype.serviceWorker');
    if (who === 'nobody') await page.goto('/');
    else await openApp(page, await seed[who]());
    await expect(page.getByText(shown).first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);

    const bytes = await page.evaluate(() =>
      (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
        .filter(({ name }) => name.endsWith('.js'))
        .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0),
    );
    console.log(`${Math.round(bytes / 1000)} KB of compressed script`);
    expect(bytes).toBeGreaterThan(0);
    expect(bytes).toBeLessThanOrEqual(BUDGET_BYTES);
  });
}
