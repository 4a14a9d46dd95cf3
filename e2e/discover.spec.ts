import type { Page } from '@playwright/test';
import { distanceKm } from '../core/distance';
import { button, expect, expectAccessible, openApp, test } from './harness';

async function standAt(page: Page, { lat, lng }: { lat: number; lng: number }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
}

test('a new barber drags the pin to the door, and a customer nearby finds the shop there', async ({
  page,
  seed,
  anotherPage,
}) => {
  const barber = await seed.account('barber');
  await openApp(page, barber);
  await page.getByLabel('Shop name').fill('Harbour Cuts');
  await button(page, 'Next').click();
  await button(page, 'Skip for now').click();
  await page
    .getByLabel('Address', { exact: true })
    .fill('9 Nowhere Lane, Hobart');
  await button(page, /^Hobart, Tasmania/).click();
  const pin = page.getByRole('img', { name: 'Shop pin' });
  await pin.hover();
  const { x, y } = (await pin.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x - 20, y + 50, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText('Only the city was found')).toBeHidden();
  await button(page, 'Next').click();
  await page.getByRole('checkbox', { name: 'Haircut', exact: true }).check();
  await page.getByLabel('Price of Haircut').fill('30');
  await button(page, 'Next').click();
  for (const name of ['Tuesday', 'Wednesday', 'Thursday', 'Friday'])
    await page.getByRole('checkbox', { name }).uncheck();
  await button(page, 'Open my shop').click();
  await button(page, 'Go to my agenda').click();
  await page.getByRole('tab', { name: 'Shop' }).click();
  await expect(page.getByText('Customers nearby can find you')).toBeVisible();
  await expect(page.getByText(/^Next free/)).toBeVisible();
  await expectAccessible(page);

  const [shop] = (await barber.api.listMyShops({})).items;
  const [centre] = (await barber.api.findPlaces({ q: 'Hobart' })).items;
  expect(distanceKm(shop!, centre!)).toBeGreaterThan(0.5);
  const customer = await anotherPage();
  await standAt(customer, { lat: shop!.lat + 0.08, lng: shop!.lng });
  await openApp(customer, await seed.customer(), '/discover');
  await expect(button(customer, /^Harbour Cuts About 5\.5 mi/)).toContainText(
    'From A$30.00',
  );
  await button(customer, /Book at Harbour Cuts$/)
    .first()
    .click();
  await button(customer, 'Confirm booking').click();
  await expect(customer.getByText('Request sent')).toBeVisible();
});

test('with location denied, a city search lists its complete shops only', async ({
  page,
  seed,
}) => {
  const oslo = { lat: 59.915, lng: 10.75 };
  await seed.shop({ ...oslo, name: 'Fjord Frisør', phone: '+47 22 00 00 00' });
  const idle = await seed.shop({ ...oslo, name: 'Unfinished' });
  await idle.api.editService({ serviceId: idle.serviceId, active: false });
  await openApp(page, await seed.customer(), '/discover');
  await expect(page.getByText('Where should we look?')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Search an address or city').fill('oslo');
  await page.keyboard.press('Enter');
  await expect(page.getByText('1 shop within 6.2 mi')).toBeVisible();
  await expect(page.getByText('Fjord Frisør')).toBeVisible();
  await expect(page.getByText('Unfinished')).toBeHidden();
  await expectAccessible(page);

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'Pick a date' }).click();
  await page.getByLabel('Service, shop or barber').fill('perm');
  await expectAccessible(page);
  await button(page, 'Show shops').click();
  await expect(
    page.getByText('No shops nearby — widen the radius'),
  ).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await page.getByText('Fjord Frisør').click();
  await button(page, 'Follow').click();
  await expect(button(page, 'Following. Unfollow')).toBeVisible();
  await page
    .getByRole('heading', { name: 'Location' })
    .evaluate((heading) => heading.scrollIntoView());
  await expect(page.getByRole('img', { name: 'Shop pin' })).toBeAttached();
  await expectAccessible(page);
});

test('the map and the list move together, page after page', async ({
  page,
  seed,
}) => {
  const here = { lat: -1.29, lng: 36.82 };
  for (let index = 0; index < 21; index++)
    await seed.shop({ ...here, name: `Stall ${index + 10}` });
  await seed.shop({ ...here, lat: -1.29, lng: 36.74, name: '<b>West</b>' });
  await standAt(page, here);
  await openApp(page, await seed.customer(), '/discover');
  await expect(page.getByText('22 shops within 6.2 mi')).toBeVisible();

  const chosen = page.getByRole('region', { name: 'Chosen on the map' });
  await button(page, '<b>West</b>, from $20').click();
  await expect(chosen).toContainText('<b>West</b>');
  await expect(chosen).toContainText('5.5 mi');
  await expectAccessible(page);
  await button(page, '21 shops').click();
  await expect(chosen.getByText(/^Stall/)).toHaveCount(21);
  await button(page, 'Close').click();

  await expect(async () => {
    await page.mouse.move(10, 600);
    await page.mouse.wheel(0, 1500);
    await expect(page.getByText('<b>West</b>')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();

  const map = page.getByRole('group', { name: 'Map of nearby shops' });
  await map.hover({ position: { x: 260, y: 60 } });
  const { x, y } = (await map.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 60, { steps: 8 });
  await page.mouse.up();
  await button(page, 'Search this area').click();
  await expect(
    page.getByText('No shops nearby — widen the radius'),
  ).toBeVisible();
  await button(page, /^Widen to/).click();
  await expect(page.getByText('Stall 10')).toBeVisible();
});
