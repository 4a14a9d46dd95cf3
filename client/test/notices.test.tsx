import {
  at,
  callsMade,
  closeApp,
  openApp,
  phone,
  runJob,
  screen,
  seed,
  setClock,
  tap,
  tapNotification,
  tapTab,
  waitFor,
} from './harness';

const titles = () => phone.notifications.map(({ title }) => title);
const listening = () =>
  waitFor(() =>
    expect(callsMade.map(({ name }) => name)).toContain('collectNotices'),
  );

/** A customer with the app open and a request for Friday at 10:00. */
async function openWithRequest() {
  const barber = await seed.shop();
  const customer = await seed.customer();
  const { id } = await customer.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt: at(15, '10:00'),
  });
  await openApp(customer);
  await listening();
  const answer = (status: 'confirmed' | 'cancelled') =>
    barber.api.setAppointmentStatus({ appointmentId: id, status });
  return { barber, customer, id, answer };
}

test('a notice refreshes the screen and raises a notification that opens the appointment', async () => {
  const { answer } = await openWithRequest();
  await answer('confirmed');
  await waitFor(() =>
    expect(titles()).toEqual(['Corner Cuts confirmed your appointment']),
  );
  await screen.findByText('Confirmed');
  tapNotification(phone.notifications[0]);
  expect(await screen.findByText('Add to calendar')).toBeOnTheScreen();
});

test('a closed app catches up when opened, and raises nothing twice', async () => {
  const { answer } = await openWithRequest();
  await closeApp();
  await answer('confirmed');
  await openApp();
  await waitFor(() => expect(titles()).toHaveLength(1));
  await openApp();
  await answer('cancelled');
  await waitFor(() =>
    expect(titles()).toEqual([
      'Corner Cuts confirmed your appointment',
      'Corner Cuts cancelled your appointment',
    ]),
  );
});

test('with notifications refused, the token stays empty and the inbox still works', async () => {
  phone.permissions.notifications = false;
  const { answer, customer } = await openWithRequest();
  await answer('confirmed');
  await tap('Inbox, 1 unread');
  await screen.findByText('New');
  await waitFor(async () =>
    expect((await customer.api.readInbox({})).unread).toBe(0),
  );
  expect(phone.notifications).toEqual([]);
  expect(phone.scheduled.size).toBe(0);
  expect(callsMade.filter(({ input }) => input.pushToken)).toEqual([]);
});

test('with its toggle off, a notice refreshes the screen and raises nothing', async () => {
  const { answer, customer } = await openWithRequest();
  await customer.api.editProfile({ notifyBookings: false });
  await answer('confirmed');
  await screen.findByText('Confirmed');
  expect(phone.notifications).toEqual([]);
});

test("the phone's reminder follows a move and a cancellation", async () => {
  const { barber, id, answer } = await openWithRequest();
  await waitFor(() =>
    expect(phone.scheduled.get(id)?.at.toISOString()).toBe(at(14, '10:00')),
  );
  await barber.api.moveAppointment({
    appointmentId: id,
    startAt: at(16, '12:00'),
  });
  await waitFor(() =>
    expect(phone.scheduled.get(id)?.at.toISOString()).toBe(at(15, '12:00')),
  );
  await answer('cancelled');
  await waitFor(() => expect(phone.scheduled.size).toBe(0));
});

test("the server's reminder is not raised on a phone that scheduled its own", async () => {
  const { id, answer, customer } = await openWithRequest();
  await waitFor(() => expect(phone.scheduled.has(id)).toBe(true));
  await setClock(at(14, '10:00:05'));
  await runJob('reminders');
  await answer('confirmed');
  await waitFor(() =>
    expect(titles()).toEqual(['Corner Cuts confirmed your appointment']),
  );
  expect(
    (await customer.api.readInbox({})).items.map(({ kind }) => kind),
  ).toContain('reminder');
});

test('turning reminders off, or signing out, removes the scheduled ones', async () => {
  await openWithRequest();
  await waitFor(() => expect(phone.scheduled.size).toBe(1));
  await tapTab('Profile');
  await tap('Notifications');
  await tap('Reminders');
  await waitFor(() => expect(phone.scheduled.size).toBe(0));
  await tap('Reminders');
  await waitFor(() => expect(phone.scheduled.size).toBe(1));
  await tap('Back');
  await tap('Sign out');
  await waitFor(() => expect(phone.scheduled.size).toBe(0));
});
