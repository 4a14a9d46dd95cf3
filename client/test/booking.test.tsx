import { bookAsAnother, bookingScene, offeredTimes } from './booking-scene';
import {
  at,
  failCalls,
  fillIn,
  openApp,
  phone,
  screen,
  seed,
  setNetwork,
  tap,
  waitFor,
} from './harness';

const NOTE = 'Note for your barber (optional)';

describe('confirming', () => {
  test('a request says that it is one, follows its confirmation and goes in the calendar', async () => {
    const { shop, open, booked } = await bookingScene(
      { pointsRewardThreshold: 10 },
      `?startAt=${at(13, '09:15')}`,
    );
    await open();
    await screen.findByText('Earns 10 points, which unlocks your reward');
    await screen.findByText(/cancel or move it until Wed, Jan 13 at 7:15 AM/);
    await tap('Confirm booking');
    await screen.findByText('Request sent');

    const [{ id, startAt }] = await booked();
    expect(startAt).toBe(at(13, '09:15'));
    await shop.api.setAppointmentStatus({
      appointmentId: id,
      status: 'confirmed',
    });
    await screen.findByText('Booking confirmed');
    await tap('Add to calendar');
    await waitFor(() => expect(phone.calendarEvents).toHaveLength(1));
  });

  test('warnings are shown without refusing, and auto-confirm is said to have confirmed', async () => {
    const { customer, open } = await bookingScene({ autoConfirm: true });
    const { serviceId } = await seed.shop();
    await customer.api.requestAppointment({
      serviceId,
      startAt: at(11, '09:00'),
    });
    await open();
    await tap('9:00 AM');
    await screen.findByText(/already have another appointment/);
    await screen.findByText(/will not be able to cancel or move/);
    expect(screen.queryByText(/You can cancel/)).not.toBeOnTheScreen();
    await tap('Confirm booking');
    expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
  });

  test('another service keeps the chosen time and brings its own price', async () => {
    const { shop, customer, booked } = await bookingScene();
    const { shopId, serviceId } = shop;
    await shop.api.offerService({
      shopId,
      name: 'Shave',
      durationMin: 15,
      priceCents: 900,
      points: 0,
    });
    await openApp(customer, `/shops/${shopId}/book?serviceId=${serviceId}`);
    await tap('9:15 AM');
    await tap(/^Change service/);
    await tap(/^Shave/);
    await tap('Confirm booking');
    await screen.findByText('Request sent');
    expect(await booked()).toMatchObject([
      { startAt: at(11, '09:15'), priceCents: 900 },
    ]);
  });

  test('a lost race shows fresh times and keeps the note', async () => {
    const { shop, open, booked } = await bookingScene();
    await open();
    await tap('9:15 AM');
    await tap('9:00 AM');
    await fillIn(NOTE, 'Short on the sides');
    await bookAsAnother(shop.serviceId, at(11, '09:00'));
    await tap('Confirm booking');
    await screen.findByText('This time was just taken');
    await waitFor(async () =>
      expect(await offeredTimes()).toEqual(['9:30 AM']),
    );

    await tap('9:30 AM');
    expect(
      screen.queryByText('This time was just taken'),
    ).not.toBeOnTheScreen();
    await tap('Confirm booking');
    await screen.findByText('Request sent');
    expect(await booked()).toMatchObject([
      { startAt: at(11, '09:30'), note: 'Short on the sides' },
    ]);
  });

  test('a time from a link that has gone is not booked in silence', async () => {
    const { shop, open } = await bookingScene(
      {},
      `?startAt=${at(12, '09:00')}`,
    );
    await bookAsAnother(shop.serviceId, at(12, '09:00'));
    await open();
    await screen.findByText(/no longer free/);
    expect(
      screen.getByRole('button', { name: 'Confirm booking' }),
    ).toBeDisabled();
  });

  test('a changed price is shown and asked about again', async () => {
    const { shop, open, booked } = await bookingScene();
    await open();
    await tap('9:00 AM');
    await shop.api.editService({
      serviceId: shop.serviceId,
      priceCents: 2500,
      durationMin: 45,
    });
    await tap('Confirm booking');
    await screen.findByText('Haircut is now $25.00 for 45 min');
    expect(screen.getByText(/It was \$20.00 for 30 min/)).toBeOnTheScreen();
    expect(await booked()).toEqual([]);

    await tap('Confirm booking');
    await screen.findByText('Request sent');
    expect(await booked()).toMatchObject([
      { priceCents: 2500, durationMin: 45 },
    ]);
  });

  test('a service that is withdrawn meanwhile leads to the others', async () => {
    const { shop, open } = await bookingScene();
    await open();
    await tap('9:00 AM');
    await shop.api.offerService({
      shopId: shop.shopId,
      name: 'Shave',
      durationMin: 15,
      priceCents: 900,
      points: 0,
    });
    await shop.api.withdrawService({ serviceId: shop.serviceId });
    await tap('Confirm booking');
    await screen.findByText('That service is no longer offered.');
    await tap(/^Shave/);
    await tap('Confirm booking');
    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });

  test('after a lost answer no other time can be chosen, and the booking is found', async () => {
    const { open, booked } = await bookingScene();
    await open();
    await tap('9:00 AM');
    failCalls('answer_lost', ['requestAppointment', 'settleCall']);
    await tap('Confirm booking');
    await screen.findByText(/We are finding out whether it was saved/);
    expect(screen.getByRole('radio', { name: '9:30 AM' })).toBeDisabled();
    failCalls(null);
    await screen.findByText('Request sent');
    expect(await booked()).toMatchObject([{ startAt: at(11, '09:00') }]);
  });

  test('a note that is too long is refused beside its field, and leaving asks first', async () => {
    const { open, booked } = await bookingScene();
    await open();
    await tap('9:00 AM');
    await fillIn(NOTE, 'x'.repeat(501));
    await tap('Confirm booking');
    await screen.findByText('Note can have at most 500 characters');
    expect(await booked()).toEqual([]);
    await tap('Back');
    await tap('Keep editing');
    expect(screen.getByLabelText(NOTE)).toHaveDisplayValue('x'.repeat(501));
  });

  test('offline, it is disabled with the reason until the network is back', async () => {
    await (await bookingScene()).open();
    await tap('9:00 AM');
    setNetwork(false);
    await screen.findByText('You are offline. Changes need a connection.');
    expect(
      screen.getByRole('button', { name: 'Confirm booking' }),
    ).toBeDisabled();
    setNetwork(true);
    await tap('Confirm booking');
    expect(await screen.findByText('Request sent')).toBeOnTheScreen();
  });
});
