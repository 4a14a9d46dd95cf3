import { at, fillIn, openApp, screen, seed, setNetwork, tap } from './harness';

test('a service is checked beside its fields, then added and edited', async () => {
  const barber = await seed.shop();
  await openApp(barber, '/shop/services');
  await tap('Add a service');
  await fillIn('Name', 'Shave');
  await fillIn('Price (USD)', '1,200');
  await fillIn('Duration (minutes)', '3');
  await fillIn('Points earned', '2.5');
  await tap('Save service');
  await screen.findByText(/1,200 could be read two ways/);
  await screen.findByText('Duration must be between 5 and 480');
  await screen.findByText('Points must be a whole number');

  await fillIn('Price (USD)', '$12.5');
  await fillIn('Duration (minutes)', ' 75 ');
  await fillIn('Points earned', '5');
  await tap('Save service');
  await tap('Shave, $12.50, 1 h 15 min · 5 points');
  await tap('Active');
  await tap('Save service');
  await screen.findByText('Inactive');
});

test('an unused service is deleted, and a booked one only deactivated', async () => {
  const barber = await seed.shop();
  const { api, shopId, serviceId } = barber;
  const terms = { durationMin: 15, priceCents: 900, points: 0 };
  await api.offerService({ shopId, name: 'Shave', ...terms });
  const customer = await seed.customer();
  await customer.api.requestAppointment({
    serviceId,
    startAt: at(12, '10:00'),
  });
  await openApp(barber, '/shop/services');

  for (const [name, outcome] of [
    ['Shave', 'deleted'],
    ['Haircut', 'deactivated'],
  ]) {
    await tap(new RegExp(`^${name}, `));
    await tap('Delete service');
    await tap('Delete');
    await screen.findByText(`${name} ${outcome}`);
  }
  await screen.findByText(/No service is active/);
  expect((await api.listServices({ shopId })).items).toMatchObject([
    { name: 'Haircut', active: false },
  ]);
});

test('settings are saved one by one, and the zone is chosen from a list', async () => {
  const barber = await seed.shop();
  await openApp(barber, '/shop/settings');
  await tap('Auto-confirm');
  await screen.findByRole('switch', { name: 'Auto-confirm', checked: true });
  await tap('Cancellation cutoff');
  await tap('24 hours');
  await tap('Save');
  await screen.findByText('24 hours before');

  await tap('Time zone');
  await fillIn('Search', 'new york');
  await tap(/New York/, 'radio');
  await screen.findByText('America/New York');
  expect(await barber.api.readShop({ shopId: barber.shopId })).toMatchObject({
    autoConfirm: true,
    cancelCutoffHours: 24,
    timeZone: 'America/New_York',
  });

  setNetwork(false);
  expect(screen.getByRole('switch', { name: 'Discoverable' })).toBeDisabled();
});

test('the currency is fixed by the first appointment', async () => {
  const barber = await seed.shop();
  await openApp(barber, '/shop/settings');
  await tap('Currency');
  await fillIn('Search', 'euro');
  await tap(/EUR|Euro/, 'radio');
  await screen.findByText('EUR');

  await barber.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt: at(12, '10:00'),
    guest: { fullName: 'Gus Guest' },
  });
  await openApp(barber, '/shop/settings');
  await screen.findByText('EUR, fixed by your first appointment');
  expect(
    screen.queryByRole('button', { name: 'Currency' }),
  ).not.toBeOnTheScreen();
});
