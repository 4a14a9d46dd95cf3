import {
  at,
  callsMade,
  everyDay,
  failCalls,
  fillIn,
  openApp,
  phone,
  screen,
  seed,
  setClock,
  setDeviceZone,
  setNetwork,
  tap,
  waitFor,
} from './harness';

const NOTE = 'Note for your barber (optional)';
const TIME = /^\d+:\d\d/;

async function openBooking(
  options?: Parameters<typeof seed.shop>[0],
  query = '',
) {
  const shop = await seed.shop({
    blocks: everyDay('09:00', '10:00'),
    ...options,
  });
  const customer = await seed.customer();
  const open = () => openApp(customer, `/shops/${shop.shopId}/book${query}`);
  const booked = async () => (await customer.api.listAppointments({})).items;
  return { shop, customer, open, booked };
}

async function offeredTimes() {
  const slots = await screen.findAllByRole('radio', { name: TIME });
  return slots.map(({ props }) => props.accessibilityLabel.replace(/\s/g, ' '));
}

const bookAsAnother = async (serviceId: string, startAt: string) =>
  (await seed.customer()).api.requestAppointment({ serviceId, startAt });

describe('the times on offer', () => {
  test('an hour holds a 30-minute service at 9:00, 9:15 and 9:30 only', async () => {
    await (await openBooking()).open();
    expect(await offeredTimes()).toEqual(['9:00 AM', '9:15 AM', '9:30 AM']);
    expect(
      screen.getByRole('button', { name: 'Confirm booking' }),
    ).toBeDisabled();
  });

  test('times that overlap a confirmed appointment are absent, and cannot be forced', async () => {
    const { shop, customer, open } = await openBooking();
    const { id } = await bookAsAnother(shop.serviceId, at(11, '09:00'));
    await shop.api.setAppointmentStatus({
      appointmentId: id,
      status: 'confirmed',
    });
    await open();
    expect(await offeredTimes()).toEqual(['9:30 AM']);
    await expect(
      customer.api.requestAppointment({
        serviceId: shop.serviceId,
        startAt: at(11, '09:15'),
      }),
    ).rejects.toThrow('This time was just taken');
  });

  test('full and closed days are marked, the first free one is chosen and the next is fetched ahead', async () => {
    const { shop, open } = await openBooking({
      blocks: everyDay('09:00', '09:30').filter(({ weekday }) => weekday !== 2),
    });
    await bookAsAnother(shop.serviceId, at(11, '09:00'));
    await open();
    const day = (name: string) => screen.findByRole('radio', { name });
    expect(await day('Monday, January 11, Full')).toBeDisabled();
    expect(await day('Tuesday, January 12, Closed')).toBeDisabled();
    expect(await day('Wednesday, January 13, 1 free time')).toBeChecked();
    expect(screen.getAllByRole('radio', { name: /day, / })).toHaveLength(30);
    await waitFor(() =>
      expect(datesAskedFor()).toEqual(['2027-01-13', '2027-01-14']),
    );

    await tap('Open calendar');
    await tap('Next month');
    await tap('Monday, February 8');
    expect(await day('Monday, February 8, 1 free time')).toBeChecked();
  });

  test('a shop with no free time says so, and can be called', async () => {
    await (
      await openBooking({ phone: '2025550100', service: { durationMin: 90 } })
    ).open();
    await screen.findByText('No free times in the next 30 days');
    await tap('Call the shop');
    expect(phone.openedLinks).toEqual(['tel:2025550100']);
  });
});

function datesAskedFor() {
  const asked = callsMade.filter(({ name }) => name === 'listSlots');
  return [...new Set(asked.map(({ input }) => input.date))].sort();
}

describe('time zones', () => {
  test("a Melbourne morning is shown in Los Angeles time, with the shop's beside it", async () => {
    await setClock(at(10, '08:00'));
    setDeviceZone('America/Los_Angeles');
    const { open, booked } = await openBooking({
      timeZone: 'Australia/Melbourne',
    });
    await open();
    await tap(/^Tuesday, January 12/);
    await screen.findByText('Afternoon of Monday, January 11');
    await tap('2:00 PM, Jan 12, 9:00 AM shop time');
    await screen.findByText('Mon, Jan 11 · 2:00 PM');
    await tap('Confirm booking');
    await screen.findByText('Request sent');
    expect(await booked()).toMatchObject([{ startAt: at(11, '22:00') }]);
  });

  test.each([
    ['America/Sao_Paulo', at(12, '12:00')],
    ['Pacific/Auckland', at(11, '20:00')],
  ])(
    'in %s, a tap on 12 January books 12 January',
    async (timeZone, startAt) => {
      await setClock(at(9, '08:00'));
      setDeviceZone(timeZone);
      const { open, booked } = await openBooking({ timeZone });
      await open();
      await tap(/^Tuesday, January 12/);
      await tap('9:00 AM');
      await screen.findByText('Tue, Jan 12 · 9:00 AM');
      expect(screen.queryByText(/shop time/)).toBeNull();
      await tap('Confirm booking');
      await screen.findByText('Request sent');
      expect(await booked()).toMatchObject([{ startAt }]);
    },
  );
});

describe('confirming', () => {
  test('a request says that it is one, follows its confirmation and goes in the calendar', async () => {
    const { shop, open, booked } = await openBooking(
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
    const { customer, open } = await openBooking({ autoConfirm: true });
    const { serviceId } = await seed.shop();
    await customer.api.requestAppointment({
      serviceId,
      startAt: at(11, '09:00'),
    });
    await open();
    await tap('9:00 AM');
    await screen.findByText(/already have another appointment/);
    await screen.findByText(/will not be able to cancel or move/);
    expect(screen.queryByText(/You can cancel/)).toBeNull();
    await tap('Confirm booking');
    expect(await screen.findByText('Booking confirmed')).toBeOnTheScreen();
  });

  test('another service keeps the chosen time and brings its own price', async () => {
    const { shop, customer, booked } = await openBooking();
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
    const { shop, open, booked } = await openBooking();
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
    expect(screen.queryByText('This time was just taken')).toBeNull();
    await tap('Confirm booking');
    await screen.findByText('Request sent');
    expect(await booked()).toMatchObject([
      { startAt: at(11, '09:30'), note: 'Short on the sides' },
    ]);
  });

  test('a time from a link that has gone is not booked in silence', async () => {
    const { shop, open } = await openBooking({}, `?startAt=${at(12, '09:00')}`);
    await bookAsAnother(shop.serviceId, at(12, '09:00'));
    await open();
    await screen.findByText(/no longer free/);
    expect(
      screen.getByRole('button', { name: 'Confirm booking' }),
    ).toBeDisabled();
  });

  test('a changed price is shown and asked about again', async () => {
    const { shop, open, booked } = await openBooking();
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
    const { shop, open } = await openBooking();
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

  test('a lost answer is retried into the same appointment, though its slot has left the list', async () => {
    const { shop, open, booked } = await openBooking();
    await open();
    await tap('9:00 AM');
    failCalls('answer_lost', ['requestAppointment']);
    await tap('Confirm booking');
    await screen.findByText(/took too long/);
    failCalls(null);
    const [{ id }] = await booked();
    await shop.api.setAppointmentStatus({
      appointmentId: id,
      status: 'confirmed',
    });
    await waitFor(async () =>
      expect(await offeredTimes()).toEqual(['9:30 AM']),
    );

    await tap('Retry');
    await screen.findByText('Booking confirmed');
    expect(await booked()).toMatchObject([{ id }]);
  });

  test('a note that is too long is refused beside its field, and leaving asks first', async () => {
    const { open, booked } = await openBooking();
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
    await (await openBooking()).open();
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

describe('moving', () => {
  async function openMove(startAt: string) {
    const { shop, customer, booked } = await openBooking();
    const { id } = await customer.api.requestAppointment({
      serviceId: shop.serviceId,
      startAt,
    });
    await shop.api.setAppointmentStatus({
      appointmentId: id,
      status: 'confirmed',
    });
    await shop.api.editService({ serviceId: shop.serviceId, priceCents: 9900 });
    await openApp(customer, `/shops/${shop.shopId}/book?appointmentId=${id}`);
    return { id, booked };
  }

  test('it may overlap its own time, keeps its price and becomes a request again', async () => {
    const { id, booked } = await openMove(at(13, '09:00'));
    await screen.findByText(/becomes a request again/);
    expect(await offeredTimes()).toEqual(['9:15 AM', '9:30 AM']);
    await tap('9:15 AM');
    expect(screen.queryByText('$99.00')).toBeNull();
    await tap('Confirm new time');
    await screen.findByText('Moved to Wed, Jan 13 at 9:15 AM');
    expect(await booked()).toMatchObject([
      { id, startAt: at(13, '09:15'), status: 'requested', priceCents: 2000 },
    ]);
  });

  test('past the cutoff it offers no times', async () => {
    await openMove(at(11, '09:00'));
    await screen.findByText(/too late to change/);
    expect(screen.queryByRole('radio')).toBeNull();
  });
});
