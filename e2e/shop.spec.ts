import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  button,
  expect,
  expectAccessible,
  field,
  inDays,
  openApp,
  test,
} from './harness';

async function choosePhoto(page: Page, label: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await chooser
  ).setFiles({ name: 'shop.png', mimeType: 'image/png', buffer });
}

function photo(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}

test('a barber in Tokyo sets up with a photo, reloading at every step', async ({
  page,
  seed,
}) => {
  const barber = await seed.account('barber');
  const resume = async (step: number) => {
    await page.reload();
    await expect(page.getByText(`Step ${step} of 5`)).toBeVisible();
    await expectAccessible(page);
  };
  await openApp(page, barber);
  await field(page, 'Shop name').fill('床屋 Sakura');
  await resume(1);
  await button(page, 'Next').click();

  await choosePhoto(page, 'Add a photo', await photo(2400, 1200));
  await expect(button(page, 'Change photo')).toBeVisible();
  await resume(2);
  await button(page, 'Next').click();

  await page.getByLabel('Address', { exact: true }).fill('Tokyo');
  await page
    .getByRole('button', { name: /^Tokyo.*Japan/ })
    .first()
    .click();
  await expect(page.getByText('JPY')).toBeVisible();
  await resume(3);
  await button(page, 'Next').click();

  await page.getByRole('checkbox', { name: 'Haircut', exact: true }).click();
  await field(page, 'Price of Haircut').fill('30.50');
  await button(page, 'Next').click();
  await expect(page.getByText('A price in JPY has no decimals')).toBeVisible();
  await field(page, 'Price of Haircut').fill('¥3,000');
  await resume(4);
  await button(page, 'Next').click();

  await field(page, 'To').fill('9am');
  await button(page, 'Open my shop').click();
  await expect(page.getByText(/The end must be after the start/)).toBeVisible();
  await expect(field(page, 'To')).toHaveValue(/^9:00\sAM$/);
  await field(page, 'To').fill('7pm');
  await resume(5);
  await expect(page.getByText(/on the shop’s clock/)).toBeVisible();
  await button(page, 'Open my shop').click();

  await button(page, 'Go to my agenda').click();
  await page.getByRole('tab', { name: 'Shop' }).click();
  await expect(page.getByText('1 active service')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Services').click();
  await button(page, /^Haircut, ¥3,000/).click();
  await expect(field(page, 'Price (JPY)')).toHaveValue('3000');
  await expectAccessible(page);

  const [shop] = (await barber.api.listMyShops({})).items;
  expect(shop).toMatchObject({ name: '床屋 Sakura', timeZone: 'Asia/Tokyo' });
  const stored = await (await page.request.get(shop!.photoUrl!)).body();
  expect(await sharp(stored).metadata()).toMatchObject({
    width: 1024,
    height: 512,
  });
});

test('settings refuse a file that is no photo, and take a real one', async ({
  page,
  seed,
}) => {
  const barber = await seed.shop();
  const shop = () => barber.api.readShop({ shopId: barber.shopId });
  await openApp(page, barber, '/shop/settings');
  await choosePhoto(page, 'Add a photo', Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toContainText('JPEG or PNG');
  await choosePhoto(page, 'Add a photo', await photo(600, 400));
  await expect(button(page, 'Change photo')).toBeVisible();
  expect((await shop()).photoUrl).not.toBeNull();
  await expectAccessible(page);

  await button(page, 'Slot step').click();
  await field(page, 'Slot step (minutes)').fill('2');
  await button(page, 'Save').click();
  await expect(
    page.getByText('Slot step must be between 5 and 240'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, '30 minutes').click();
  await button(page, 'Save').click();
  await expect(page.getByText('A start time every 30 min')).toBeVisible();
  await button(page, 'Remove photo').click();
  await expect.poll(shop).toMatchObject({ photoUrl: null, slotStepMin: 30 });
});

test('an invite code puts the shop under My barbers, and the customer on the list', async ({
  page,
  seed,
  anotherPage,
}) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, await seed.shop({ name: 'Invited Cuts' }), '/customers');
  await expect(page.getByText('No customers yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Invite your first customer').click();
  await expect(page.getByText(/^Expires on /)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Copy code').click();
  await expect(page.getByText('Code copied').first()).toBeVisible();
  const code = await page.evaluate<string>('navigator.clipboard.readText()');
  await button(page, 'Close').click();

  const ana = await anotherPage();
  await openApp(ana, await seed.customer('Ana Souza'));
  await button(ana, 'Enter invite code').click();
  await field(ana, 'Invite code').fill(code);
  await button(ana, 'Accept invite').click();
  await expect(button(page, /^Ana Souza, /)).toBeVisible();
  await ana.goto('/');
  await expect(ana.getByText('My barbers')).toBeVisible();
  await expect(ana.getByText('Invited Cuts')).toBeVisible();

  await button(page, /^Ana Souza, /).click();
  await button(page, 'Add private notes').click();
  await field(page, 'Notes').fill('<b>No. 2</b> on the sides');
  await button(page, 'Save notes').click();
  await expect(
    button(page, 'Private notes: <b>No. 2</b> on the sides'),
  ).toBeVisible();
  await expectAccessible(page);
});

test('a day off moves one appointment and cancels another', async ({
  page,
  seed,
}) => {
  const barber = await seed.shop();
  const { api, serviceId } = barber;
  const ana = await seed.customer('Ana Souza');
  const moved = await ana.api.requestAppointment({
    serviceId,
    startAt: inDays(2, '16:00'),
  });
  const cancelled = await api.requestAppointment({
    serviceId,
    startAt: inDays(2, '16:30'),
    guest: { fullName: 'Gus Guest' },
  });
  const date = moved.startAt.slice(0, 10);
  await openApp(page, barber, '/shop/hours');
  await button(page, /^Monday, /).click();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await expectAccessible(page);

  await page.goto(`/agenda?date=${date}`);
  await button(page, /^Hours: time off/).click();
  await page.getByRole('radio', { name: 'Close the shop' }).click();
  await expectAccessible(page);
  await button(page, 'Close for 1 day').click();
  await expect(page.getByText('2 appointments affected')).toBeVisible();
  await page.getByRole('radio', { name: 'Cancel Gus Guest' }).click();
  await expect(page.getByText('Guest: let them know yourself')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save: move 1, cancel 1').click();
  await expect(page.getByText('Hours saved')).toBeVisible();

  const read = ({ id }: { id: string }) =>
    api.readAppointment({ appointmentId: id });
  expect((await read(moved)).startAt).toBe(inDays(3, '09:00'));
  expect((await read(cancelled)).status).toBe('cancelled');
  expect(
    (await api.readHours({ shopId: barber.shopId })).exceptions,
  ).toMatchObject([{ date, closed: true }]);
});
