import {
  atLocal,
  button,
  everyDay,
  expect,
  expectAccessible,
  field,
  MIDDAY_ZONE,
  openApp,
  shown,
  signUp,
  tap,
  test,
} from './harness';

test.use({ timezoneId: MIDDAY_ZONE });

test('three barbers run a day from phones and a desk, and one calls in sick', async ({
  page,
  anotherPage,
  seed,
}) => {
  const owner = await seed.shop({
    barberName: 'Ann',
    timeZone: MIDDAY_ZONE,
    blocks: everyDay('08:00', '20:00'),
  });
  const { api, shopId, serviceId } = owner;
  await openApp(page, owner, '/shop');
  await tap(page, 'Add a barber');
  await expect(button(page, 'Ann')).toBeVisible();
  await tap(page, 'Add a barber');
  await field(page, 'Name').fill('Bea');
  await expectAccessible(page);
  await tap(page, 'Save');
  await button(page, 'Invite to sign in').click();

  const bea = await anotherPage();
  await bea.goto(await page.getByText(/\/invite\//).innerText());
  await tap(bea, 'Create account');
  await signUp(bea, 'Bea Blade', 'Barber');
  await tap(bea, 'Join the team');
  await expect(
    bea.getByRole('radio', { name: 'Bea', exact: true }),
  ).toBeChecked();

  await api.addStaff({ shopId, name: 'Cal' });
  const desk = await anotherPage({ viewport: { width: 1280, height: 800 } });
  await openApp(desk, owner, '/agenda');
  const column = (name: string) =>
    desk.getByRole('group', { name, exact: true });
  await expect(desk.getByRole('img', { name: /^Now,/ })).toBeInViewport();
  await column('Bea')
    .getByRole('button', { name: /^Book at 4:00/ })
    .click();
  await desk.getByLabel('Name or phone').fill('Wally');
  await tap(desk, /as a new guest$/, 'Book');
  await expect(button(bea, /^4:00.PM, Wally/)).toBeVisible();

  const customer = await anotherPage();
  await openApp(customer, await seed.customer(), `/shops/${shopId}/book`);
  await expect(customer.getByRole('radio', { name: 'Anyone' })).toBeChecked();
  await expectAccessible(customer);
  await tap(customer, 'Bea', /^5:00.PM$/, 'Confirm booking');
  await expect(shown(customer, 'Request sent')).toBeVisible();
  await tap(bea, /^Confirm Cam Customer/);
  await api.requestAppointment({
    serviceId,
    staffId: shopId,
    startAt: atLocal('16:00'),
    guest: { fullName: 'Gus' },
  });

  await tap(bea, 'Time off', 'All day');
  await field(bea, 'Note (optional)').fill('Sick');
  await expectAccessible(bea);
  await tap(bea, 'Take this time off');
  await expect(shown(bea, 'Goes to Cal')).toBeVisible();
  await expectAccessible(bea);
  await tap(bea, 'Save: move 2');

  await expect(
    column('Bea').getByRole('button', { name: /^Sick/ }),
  ).toBeAttached();
  await expect(
    column('Ann').getByRole('button', { name: /^5:00.PM, Cam Customer/ }),
  ).toBeAttached();
  await column('Cal')
    .getByRole('button', { name: /^4:00.PM, Wally/ })
    .click();
  await expect(shown(desk, '30 min · With Cal')).toBeVisible();
  await expect(column('Ann')).toBeVisible();
  await expectAccessible(desk);
  await page.goto('/agenda');
  await expect(button(page, /^4:00.PM, Wally/)).toBeAttached();
  await expectAccessible(page);

  await bea.getByTestId('tab-Shop').click();
  await expect(button(bea, 'Takings')).toBeVisible();
  await expect(button(bea, 'Settings')).toHaveCount(0);
});

test('a phone swipes to the last of twelve barbers, under their own name', async ({
  page,
  seed,
}) => {
  const owner = await seed.shop({
    timeZone: MIDDAY_ZONE,
    blocks: everyDay('08:00', '20:00'),
  });
  for (let nth = 2; nth <= 12; nth++)
    await owner.api.addStaff({ shopId: owner.shopId, name: `Chair ${nth}` });
  await openApp(page, owner, '/agenda');
  const column = (name: string) =>
    page.getByRole('group', { name, exact: true });
  const gapOf = (name: string) =>
    column(name).getByRole('button', { name: /^Book at 4:00/ });
  await gapOf('Chair 2').hover();
  await page.mouse.wheel(2000, 0);
  await expect(gapOf('Chair 12')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByText('Chair 12').last()).toBeInViewport();
  await gapOf('Chair 12').click();
  await page.getByLabel('Name or phone').fill('Wally');
  await tap(page, /as a new guest$/, 'Book');
  await expect(
    column('Chair 12').getByRole('button', { name: /^4:00.PM, Wally/ }),
  ).toBeInViewport();
});
