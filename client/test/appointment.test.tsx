import {
  at,
  failCalls,
  openApp,
  phone,
  screen,
  seed,
  setClock,
  setDeviceZone,
  tap,
  waitFor,
} from './harness';

async function requested(
  options?: Parameters<typeof seed.shop>[0],
  startAt = at(12, '14:00'),
) {
  const [barber, customer] = await Promise.all([
    seed.shop(options),
    seed.customer(),
  ]);
  const { id } = await customer.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt,
    note: 'Short on the sides',
  });
  const read = () => barber.api.readAppointment({ appointmentId: id });
  return {
    barber,
    customer,
    appointmentId: id,
    path: `/appointments/${id}`,
    read,
  };
}

const button = (name: string | RegExp) =>
  screen.queryByRole('button', { name });

test('the barber opens a request from the agenda and confirms it', async () => {
  const { barber, customer, appointmentId } = await requested();
  await openApp(barber);
  await tap(/^Open Cam Customer, Tomorrow/);
  await screen.findByText('Short on the sides');
  expect(screen.getByText('First visit')).toBeOnTheScreen();
  expect(button('Complete')).toBeNull();

  await tap('Confirm');
  await screen.findByText('Confirmed');
  expect((await customer.api.readAppointment({ appointmentId })).status).toBe(
    'confirmed',
  );
});

test("a confirmation reaches the customer's open screen, with a notification", async () => {
  const { barber, customer, appointmentId, path } = await requested();
  await openApp(customer, path);
  await screen.findByText('Requested');
  expect(button('Confirm')).toBeNull();

  await barber.api.setAppointmentStatus({ appointmentId, status: 'confirmed' });
  await screen.findByText('Confirmed');
  await waitFor(() =>
    expect(phone.notifications.map(({ title }) => title)).toEqual([
      'Corner Cuts confirmed your appointment',
    ]),
  );
});

test("an hour before, with a cutoff of two, the shop's phone stands in place of Cancel", async () => {
  const { customer, path } = await requested({ phone: '+12025550123' });
  await setClock(at(12, '13:00'));
  await openApp(customer, path);
  await tap('Call');
  expect(button('Cancel')).toBeNull();
  expect(button('Move')).toBeNull();
  expect(phone.openedLinks).toEqual(['tel:+12025550123']);
});

test('before the cutoff the customer cancels, once asked', async () => {
  const { customer, path, read } = await requested();
  await openApp(customer, path);
  await tap('Cancel');
  await tap('Keep appointment');
  expect((await read()).status).toBe('requested');

  await tap('Cancel');
  await tap('Cancel appointment');
  await screen.findByText('Cancelled by you.');
  expect(button('Book again')).toBeOnTheScreen();
  expect((await read()).cancelledBy).toBe('customer');
});

test('an appointment keeps its price when the service gets dearer', async () => {
  const { barber, customer, path } = await requested();
  await barber.api.editService({
    serviceId: barber.serviceId,
    priceCents: 2500,
  });
  for (const viewer of [barber, customer]) {
    await openApp(viewer, path);
    await screen.findByText('$20.00');
    expect(screen.queryByText(/\$25/)).not.toBeOnTheScreen();
  }
});

test.each([
  ['before the screen has heard of it', false],
  ['after the screen has heard of it', true],
])(
  'Confirm is refused once for a request that was moved, %s',
  async (_, heard) => {
    const { barber, customer, appointmentId, path, read } = await requested();
    if (!heard) failCalls('server_error', ['collectNotices']);
    await openApp(barber, path);
    await screen.findByText('2:00 PM – 2:30 PM');
    await customer.api.moveAppointment({
      appointmentId,
      startAt: at(12, '16:00'),
    });
    if (heard) await screen.findByText('The time has changed');

    await tap('Confirm');
    await screen.findByText('Not confirmed: the time has changed');
    expect(screen.getByText('4:00 PM – 4:30 PM')).toBeOnTheScreen();
    expect((await read()).status).toBe('requested');

    await tap('Confirm');
    await screen.findByText('Confirmed');
  },
);

test('Complete shows the award and the balance, and the reward is redeemed on the spot', async () => {
  const { barber, path, read } = await requested({ pointsRewardThreshold: 10 });
  await setClock(at(12, '14:30'));
  await openApp(barber, path);
  await tap('Complete');
  await tap('Complete visit');
  await screen.findByText('Earned 10 points');
  expect(screen.getByText('Balance: 10 points')).toBeOnTheScreen();

  await tap('Redeem reward for Cam Customer');
  await tap('Redeem 10 points');
  await screen.findByText('Balance: 0 points');
  expect(await read()).toMatchObject({ status: 'completed', balance: 0 });
});

test('a no-show is counted, and booked again weeks later at the same time', async () => {
  const { barber, path } = await requested();
  await setClock(at(12, '14:20'));
  await openApp(barber, path);
  await tap('No-show');
  await tap('Mark as no-show');
  await screen.findByText('0 visits · 1 no-show');

  await tap('Book again in 2 weeks');
  await tap('Book');
  await screen.findByText('Booked Cam Customer');
  const { items } = await barber.api.listAppointments({ view: 'upcoming' });
  expect(items).toMatchObject([
    { startAt: at(26, '14:00'), status: 'confirmed' },
  ]);
});

test("the barber's move may overlap its own time, and keeps the status", async () => {
  const { barber, path, read } = await requested();
  await openApp(barber, path);
  await tap('Move');
  await tap('2:15 PM');
  await tap('Move here');
  await screen.findByText('2:15 PM – 2:45 PM');
  expect(screen.queryByText('The time has changed')).not.toBeOnTheScreen();
  expect(await read()).toMatchObject({
    startAt: at(12, '14:15'),
    status: 'requested',
  });
});

test("a phone in Los Angeles shows a Melbourne appointment in its own time, beside the shop's", async () => {
  setDeviceZone('America/Los_Angeles');
  const { customer, path } = await requested(
    { timeZone: 'Australia/Melbourne' },
    at(11, '22:00'),
  );
  await openApp(customer, path);
  await screen.findByText('2:00 PM – 2:30 PM');
  expect(screen.getByText('Jan 12, 9:00 AM shop time')).toBeOnTheScreen();
});

test.each([
  ['customer', 'Haircut at Corner Cuts'],
  ['barber', 'Haircut for Cam Customer'],
] as const)(
  "an appointment goes into the %s's calendar",
  async (role, title) => {
    const request = await requested();
    await openApp(request[role], request.path);
    await tap('Add to calendar');
    await waitFor(() =>
      expect(phone.calendarEvents).toMatchObject([
        { title, startDate: at(12, '14:00') },
      ]),
    );
  },
);
