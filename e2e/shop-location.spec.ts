import { distanceKm } from '../core/distance';
import { expect, expectAccessible, openApp, test } from './harness';

const LEEDS = { lat: 53.79648, lng: -1.54785 };

test('a pin that is dragged on a map with no streets stays approximate', async ({
  page,
  seed,
}) => {
  const barber = await seed.shop();
  await openApp(page, barber, '/shop/location');
  await page
    .getByLabel('Address', { exact: true })
    .fill('12 Nowhere Lane, Leeds');
  const suggestion = page.getByRole('button', { name: /^Leeds, England/ });
  await expect(suggestion).toContainText('City only');
  await expectAccessible(page);
  await suggestion.click();
  await expect(page.getByText('Only the city was found')).toBeVisible();
  await expect(
    page.locator('.map-label > span', { hasText: /^Leeds$/ }),
  ).toBeVisible();
  await expectAccessible(page);

  const pin = page.getByRole('img', { name: 'Shop pin' });
  await pin.hover();
  const { x, y } = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 22 + 40, y + 22 + 30, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Only the city was found')).toBeHidden();
  await page.getByRole('button', { name: 'Save location' }).click();
  await page.getByRole('button', { name: 'Change time zone' }).click();
  await expect(page.getByText('Location saved')).toBeVisible();

  const shop = await barber.api.readShop({ shopId: barber.shopId });
  expect(shop).toMatchObject({
    address: '12 Nowhere Lane, Leeds',
    approximate: true,
    timeZone: 'Europe/London',
  });
  expect(shop.lat).toBeLessThan(LEEDS.lat);
  expect(shop.lng).toBeGreaterThan(LEEDS.lng);
  expect(distanceKm(shop, LEEDS)).toBeGreaterThan(1);
  expect(distanceKm(shop, LEEDS)).toBeLessThan(2.5);
});

test('the current position places the pin, and a tap moves it', async ({
  page,
  context,
  seed,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -16.8, longitude: 179.9995 });
  await openApp(page, await seed.shop(), '/shop/location');
  await page.getByRole('button', { name: 'I’m at the shop now' }).click();
  await expect(page.getByText('Pin at -16.80000, 179.99950')).toBeVisible();

  await page
    .getByRole('group', { name: /^Map for placing/ })
    .click({ position: { x: 280, y: 60 } });
  await expect(page.getByText(/^Pin at -16\.79\d+, -179\.99/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Shop pin' })).toBeInViewport();
});
