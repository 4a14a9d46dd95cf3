import {
  button,
  expect,
  expectAccessible,
  field,
  inDays,
  openApp,
  PASSWORD,
  shown,
  signUp,
  tap,
  test,
} from './harness';

test('a stranger books in 3 taps and 2 fields, moves the visit, and keeps it in a new account', async ({
  page,
  anotherPage,
  seed,
}) => {
  const barber = await seed.shop({ name: 'Poster Cuts', cancelCutoffHours: 0 });
  const { api, shopId } = barber;
  await api.offerService({
    shopId,
    name: 'Shave',
    durationMin: 15,
    priceCents: 900,
    points: 5,
  });
  await page.goto((await api.readShop({ shopId })).url);
  await expect(shown(page, 'Opening hours')).toBeVisible();
  await expectAccessible(page);

  await tap(page, /^Shave/);
  await expect(shown(page, 'Book a time')).toBeVisible();
  await page
    .getByRole('radio', { name: /^\d+:\d\d/ })
    .last()
    .click();
  await field(page, 'Full name').fill('Vi Visitor');
  await field(page, 'Phone').fill('202 555 0143');
  await expectAccessible(page);
  await tap(page, 'Confirm booking');
  await expect(shown(page, 'Request sent')).toBeVisible();

  const chair = await anotherPage();
  await openApp(chair, barber);
  await tap(chair, /^Confirm Vi Visitor/);
  await expect(button(chair, 'WhatsApp to Vi Visitor')).toBeVisible();

  await page.goto('/');
  await expect(button(page, /Shave, Confirmed$/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, /Shave, Confirmed$/, 'Move');
  await page
    .getByRole('radio', { name: /free times$/ })
    .last()
    .click();
  await tap(page, /^10:00.AM$/, 'Confirm new time');
  await expect(page).toHaveURL(/\/appointments\//);
  await tap(page, 'Back', 'Make an account');
  await signUp(page, 'Vi Visitor', 'Customer');
  await expect(
    button(page, /^Next appointment.*10:00.AM, Shave at Poster Cuts/),
  ).toBeVisible();
});

test("a private link opens a guest's page until it is ended, and then offers the shop's", async ({
  page,
  anotherPage,
  seed,
}) => {
  const { api, shopId } = await seed.shop();
  const { id: customerId } = await api.addGuest({
    shopId,
    fullName: 'Gus Guest',
  });
  const { url } = await api.makePrivateLink({ shopId, customerId });
  // A chat or a mail filter fetches a link before anyone taps it.
  for (const method of ['HEAD', 'GET'])
    await expect(await page.request.fetch(url, { method })).toBeOK();
  const preview = await anotherPage();
  await preview.goto(url);
  await expect(shown(preview, 'Gus Guest')).toBeVisible();
  await page.goto(url);
  await expect(shown(page, 'Gus Guest')).toBeVisible();
  await api.endPrivateLinks({ shopId, customerId });
  const later = await anotherPage();
  await later.goto(url);
  await expect(shown(later, 'This link no longer works')).toBeVisible();
  await tap(later, 'Open Corner Cuts');
  await expect(shown(later, 'Opening hours')).toBeVisible();
});

test('someone who signs in halfway keeps the time that they chose', async ({
  page,
  seed,
}) => {
  const { shopId } = await seed.shop();
  const customer = await seed.customer();
  const startAt = inDays(3, '10:00');
  await page.goto(`/shops/${shopId}/book?startAt=${startAt}`);
  await tap(page, 'I have an account');
  await field(page, 'Email').fill(customer.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await tap(page, 'Sign in', 'Confirm booking');
  await expect(shown(page, 'Request sent')).toBeVisible();
  expect((await customer.api.listAppointments({})).items).toMatchObject([
    { startAt },
  ]);
});

test("the shop's name and services are in the page before any script, as text", async ({
  anotherPage,
  seed,
}) => {
  const name = '</title><script>x</script> $& "';
  const { api, shopId } = await seed.shop({ name });
  const page = await anotherPage({ javaScriptEnabled: false });
  await page.goto((await api.readShop({ shopId })).url);
  expect(await page.title()).toContain(name);
  await expect(page.locator('meta[property="og:title"]')).toHaveAttribute(
    'content',
    name,
  );
  await expect(page.getByText('Haircut')).toBeVisible();
});

test('a guest copies their link, is forgotten once asked, and comes back by it', async ({
  page,
  context,
  seed,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { api, shopId } = await seed.shop();
  const guest = await api.addGuest({ shopId, fullName: 'Gus Guest' });
  const { url } = await api.makePrivateLink({ shopId, customerId: guest.id });
  await page.goto(url);
  await tap(page, /^Copy my link/);
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(url);

  await tap(page, /^Forget me on this device/, 'Forget me');
  await expect(button(page, 'Create account')).toBeVisible();
  await page.goto(url);
  await expect(shown(page, 'Gus Guest')).toBeVisible();
});
