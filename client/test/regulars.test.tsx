import { act } from '@testing-library/react-native';
import { queryClient } from '@/hooks/query-client';
import { bookAsAnother, bookingScene } from './booking-scene';
import {
  at,
  everyDay,
  fillIn,
  openApp,
  runJob,
  screen,
  seed,
  setClock,
  START,
  tap,
} from './harness';

test('a customer asks for a free cut, the barber gives it, and nothing counts as taken', async () => {
  const barber = await seed.shop({ rewardDescription: 'Free cut' });
  const { api, shopId } = barber;
  const customer = await seed.customer();
  await customer.api.followShop({ shopId });
  await api.adjustPoints({
    shopId,
    customerId: customer.id,
    delta: 100,
    note: 'Stamps',
  });
  await openApp(customer, `/shops/${shopId}/book`);
  for (const name of ['9:00 AM', 'Use my reward', 'Confirm booking'])
    await tap(name);
  await screen.findByText('Request sent');
  await setClock(at(11, '09:10'));
  await openApp(barber);
  await tap(/^9:00.AM, Cam Customer.*Wants their reward/);
  await tap('Complete');
  await screen.findByText('To pay: $0.00');
  await tap('Complete visit');
  await screen.findByText('Reward used: $20.00 off');
  expect(screen.getByText('Balance: 10 points')).toBeOnTheScreen();
  expect(
    await api.readTakings({ shopId, from: '2027-01-11', to: '2027-01-11' }),
  ).toMatchObject({ takenCents: 0, visits: 1 });
});

test('setting a raised threshold back offers to undo the raise', async () => {
  const barber = await seed.shop();
  const { api, shopId } = barber;
  const { id: customerId } = await api.addGuest({ shopId, fullName: 'Gus' });
  await api.adjustPoints({ shopId, customerId, delta: 80, note: 'Stamps' });
  await api.editShop({
    shopId,
    pointsRewardThreshold: 150,
    keepProgress: true,
  });
  await openApp(barber, '/shop/points');
  await screen.findByText('Undo the change from 100 to 150');
  await fillIn('Points per reward', '100');
  await tap('An amount off');
  await fillIn('Amount off (USD)', '5');
  await tap('Save');
  await screen.findByRole('switch', { name: /^First undo/, checked: true });
  await screen.findByText('Rewards ready: 0 now, 0 after');
  await tap('Save the change');
  await screen.findByText('Points program saved');
  expect((await api.readLedger({ shopId, customerId })).balance).toBe(80);
  expect(await api.readShop({ shopId })).toMatchObject({
    pointsRewardThreshold: 100,
    rewardValueCents: 500,
  });
});

test('a full day is waited for, and the notice opens booking at the time that came free', async () => {
  const { shop, customer, open } = await bookingScene({
    blocks: everyDay('09:00', '09:30'),
  });
  const { id } = await bookAsAnother(shop.serviceId, at(13, '09:00'));
  await open();
  await tap('Wednesday, January 13, Full');
  await tap('Tell me if a time comes free');
  await screen.findByText('On the waitlist');
  await shop.api.setAppointmentStatus({
    appointmentId: id,
    status: 'cancelled',
  });
  await runJob('waitlist');
  await openApp(shop, '/agenda?date=2027-01-13');
  await screen.findByText('Waiting: Cam Customer');
  await openApp(customer, '/inbox');
  await tap(/A time came free/);
  await tap('Confirm booking');
  await screen.findByText('Request sent');
  expect((await customer.api.listWaits({})).items).toEqual([]);
});

test('several requests are declined at once, and their sender blocked', async () => {
  const barber = await seed.shop();
  const { shopId, serviceId } = barber;
  const customer = await seed.customer();
  for (const day of [12, 13, 14])
    await customer.api.requestAppointment({
      serviceId,
      startAt: at(day, '10:00'),
    });
  await openApp(barber);
  for (const name of [
    'Needs answer (3)',
    'Decline several',
    'Tick all',
    'Decline 3',
  ])
    await tap(name);
  await screen.findByText('3 requests declined');
  await openApp(barber, `/customers/${customer.id}`);
  await tap('Block or remove');
  await tap('Block');
  await screen.findByText('Blocked');
  await openApp(customer, `/shops/${shopId}/book`);
  expect(
    await screen.findByText('Please contact the shop to book'),
  ).toBeOnTheScreen();
});

test('a likely duplicate is shown before it is added, and two guests are merged', async () => {
  const barber = await seed.shop();
  const { api, shopId } = barber;
  for (const fullName of ['Gus Grant', 'Gussie'])
    await api.addGuest({ shopId, fullName, phone: '2025550143' });
  await openApp(barber, '/customers');
  await fillIn('Search name or phone', 'nobody');
  await screen.findByText('No customer matches');
  await tap('Add a guest');
  await fillIn('Name', 'gussie');
  await screen.findByText('Already on your list');
  for (const name of [/^Gussie/, 'Merge them', 'Merge']) await tap(name);
  await screen.findByRole('heading', { name: 'Gus Grant' });
  expect((await api.listCustomers({ shopId })).items).toHaveLength(1);
});

test('a cancel that a move overtook says that it failed, and an old request reads "Not answered"', async () => {
  const { api, serviceId } = await seed.shop();
  const customer = await seed.customer();
  const { id } = await customer.api.requestAppointment({
    serviceId,
    startAt: at(12, '10:00'),
  });
  await openApp(customer, `/appointments/${id}`);
  await tap('Cancel');
  await screen.findByText('Keep appointment');
  await api.moveAppointment({ appointmentId: id, startAt: at(12, '11:00') });
  await tap('Cancel appointment');
  await screen.findByText('Not cancelled: the time has changed');
  await setClock(at(20, '08:00'));
  await openApp(customer, `/appointments/${id}`);
  expect(await screen.findByText('Not answered')).toBeOnTheScreen();
});

test('a barber who leaves hands their visit to a colleague', async () => {
  const barber = await seed.shop();
  const { api, shopId, serviceId } = barber;
  const { id: staffId } = await api.addStaff({ shopId, name: 'Lee' });
  const { id } = await api.requestAppointment({
    serviceId,
    staffId,
    startAt: at(12, '10:00'),
    guest: { fullName: 'Gus' },
  });
  await openApp(barber, `/shop/team/${staffId}`);
  await tap('Remove from the team');
  await tap('Remove');
  await screen.findByText('Goes to Bo Barber');
  await tap('Another time for Gus');
  await tap('11:00 AM');
  await tap('Save: move 1');
  await screen.findByText('Bring them back');
  expect(await api.readAppointment({ appointmentId: id })).toMatchObject({
    staffName: 'Bo Barber',
    startAt: at(12, '11:00'),
  });
});

test('the language is changed in Profile, which stays open', async () => {
  await openApp(await seed.customer(), '/profile');
  await tap('Language');
  await tap(/^Português/);
  expect(await screen.findByText('Editar perfil')).toBeOnTheScreen();
  expect(screen.getByText('Explorar')).toBeOnTheScreen();
});

test('a notice of an unknown kind is harmless', async () => {
  await openApp(await seed.customer(), '/inbox');
  await screen.findByText('Nothing yet');
  const notice = {
    id: 1,
    kind: 'from_the_future',
    title: 'Something new',
    body: '',
    read: true,
    createdAt: START,
    extra: 1,
  };
  act(
    () =>
      void queryClient.setQueryData(['readInbox', {}, 'paged'], {
        pages: [{ items: [notice], next: null }],
        pageParams: [null],
      }),
  );
  await tap(/Something new/);
  expect(screen.getByText('Something new')).toBeOnTheScreen();
});
