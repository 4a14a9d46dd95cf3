import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  at,
  callsMade,
  everyDay,
  failCalls,
  fillIn,
  openApp,
  screen,
  seed,
  setClock,
  setDeviceZone,
  setNetwork,
  sql,
  tap,
  waitFor,
  within,
} from './harness';

type Barber = Awaited<ReturnType<typeof seed.shop>>;

const OFFLINE_REASON = 'You are offline. Changes need a connection.';
const button = (name: string | RegExp) => screen.findByRole('button', { name });
const booked = async ({ api }: Barber) =>
  (await api.listAppointments({})).items;

function walkIn({ api, serviceId }: Barber, fullName: string, startAt: string) {
  return api.requestAppointment({ serviceId, startAt, guest: { fullName } });
}

async function withRequest() {
  const [barber, customer] = await Promise.all([seed.shop(), seed.customer()]);
  await customer.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt: at(11, '14:00'),
  });
  return barber;
}

test("a team's week shows one barber at a time, the viewer first", async () => {
  const barber = await seed.shop();
  const { api, shopId, serviceId } = barber;
  const bea = await api.addStaff({ shopId, name: 'Bea' });
  for (const [staffId, fullName] of [
    [shopId, 'Ann'],
    [bea.id, 'Ben'],
  ])
    await api.requestAppointment({
      serviceId,
      staffId,
      startAt: at(12, '10:00'),
      guest: { fullName },
    });
  await openApp(barber);
  await screen.findByText('Everyone');
  await tap('Week');
  await button(/10:00.AM, Ann/);
  expect(screen.queryByLabelText(/10:00.AM, Ben/)).not.toBeOnTheScreen();
  await tap('Bea');
  await button(/10:00.AM, Ben/);
});

test("a block of another week opens that week's appointment", async () => {
  const barber = await seed.shop({ blocks: everyDay('09:00', '10:00') });
  await walkIn(barber, 'Ann', at(12, '09:00'));
  await walkIn(barber, 'Ben', at(19, '09:00'));
  await openApp(barber);
  await tap('Week');
  await button(/9:00.AM, Ann/);
  await tap('Next week');
  await tap(/9:00.AM, Ben/);
  expect(await button(/^Open Ben/)).toBeOnTheScreen();
});

test('a search of the services to tick goes by their names and categories alone', async () => {
  const barber = await seed.shop();
  const { api, shopId, serviceId } = barber;
  const terms = { shopId, durationMin: 30, priceCents: 100, points: 0 };
  for (const name of 'GHIJKLMN')
    await api.offerService({
      ...terms,
      name,
      category: name < 'I' ? 'Nails' : null,
    });
  await openApp(barber, '/shop/team');
  await tap('Add a barber');
  await tap('Does every service');
  await fillIn('Search', 'nails');
  await waitFor(() => expect(screen.getAllByRole('checkbox')).toHaveLength(2));
  await fillIn('Search', serviceId.slice(0, 4));
  await waitFor(() => expect(screen.queryAllByRole('checkbox')).toEqual([]));
});

test('a day off is marked on its tile and lasts "All day"', async () => {
  const barber = await seed.shop();
  await barber.api.takeTimeOff({
    staffId: barber.shopId,
    startAt: at(12, '00:00'),
    endAt: at(13, '00:00'),
  });
  await openApp(barber);
  await tap('Tuesday, January 12, Time off');
  expect(await screen.findByText('All day')).toBeOnTheScreen();
});

test("a guest's message stays off other appointments, and folds away after five minutes", async () => {
  const barber = await seed.shop();
  await walkIn(barber, 'Ann', at(11, '10:00'));
  await walkIn(barber, 'Ben', at(11, '10:30'));
  await walkIn(barber, 'Cal', at(11, '15:00'));
  await openApp(barber);
  for (const name of [/^10:00.AM, Ann/, 'Running late', 'Push and tell them'])
    await tap(name);
  await button('WhatsApp to Ben');
  await tap('Back');
  await setClock(at(11, '08:06'));
  await tap(/^3:00.PM, Cal/);
  await button('Repeat');
  expect(screen.queryByText(/^Let them know/)).not.toBeOnTheScreen();
  await tap('Back');
  await screen.findByRole('button', {
    name: 'Let them know (1)',
    expanded: false,
  });
});

describe('the day', () => {
  test.each(['cancelled', 'no_show'])(
    'three live visits show behind 600 %s ones of the same week',
    async (status) => {
      const barber = await seed.shop();
      const { id } = await walkIn(barber, 'Ann', at(11, '10:00'));
      await walkIn(barber, 'Ben', at(11, '11:00'));
      await walkIn(barber, 'Cal', at(11, '12:00'));
      await sql(
        `insert into appointments select copy.* from appointments visit, generate_series(1, 600) nth,
          jsonb_populate_record(visit, jsonb_build_object('id', md5(visit.id::text || nth), 'status', $2::text,
            'start_at', $3::text, 'end_at', $4::text)) copy where visit.id = $1`,
        [id, status, at(10, '10:00'), at(10, '10:30')],
      );
      await openApp(barber);
      await button(/^10:00.AM, Ann/);
      expect(
        screen.getAllByLabelText(/^\d+:00.[AP]M, .*Confirmed/),
      ).toHaveLength(3);
    },
  );

  test('an empty day says so, and its free stretch starts a booking', async () => {
    await openApp(await seed.shop());
    await screen.findByText('No appointments today');
    await tap('Book at 9:00 AM, free until 5:00 PM');
    expect(
      await screen.findByRole('radio', { name: '9:00 AM', checked: true }),
    ).toBeOnTheScreen();
  });

  test('a break stands between its two free stretches', async () => {
    const blocks = [
      ...everyDay('09:00', '12:00'),
      ...everyDay('13:00', '17:00'),
    ];
    await openApp(await seed.shop({ blocks }));
    expect(await screen.findByText(/^Closed until 1:00.PM$/)).toBeOnTheScreen();
    expect(
      await button('Book at 1:00 PM, free until 5:00 PM'),
    ).toBeOnTheScreen();
  });

  test('shows totals, gaps from now on, bookings outside the hours, and folds the cancelled', async () => {
    const barber = await seed.shop();
    const done = await walkIn(barber, 'Dee Done', at(11, '09:00'));
    const gone = await walkIn(barber, 'Gus Gone', at(11, '11:00'));
    await walkIn(barber, 'Nia Next', at(11, '12:00'));
    await walkIn(barber, 'Lou Late', at(11, '18:00'));
    await setClock(at(11, '10:02'));
    await barber.api.setAppointmentStatus({
      appointmentId: done.id,
      status: 'completed',
    });
    await barber.api.setAppointmentStatus({
      appointmentId: gone.id,
      status: 'cancelled',
    });

    await openApp(barber);
    await screen.findByText('3 appointments · 1 h 30 min');
    expect(screen.getByText('$20.00 taken of $60.00')).toBeOnTheScreen();
    await button(/^Book at 10:05/);
    const lines = screen.getAllByLabelText(/^(\d+:\d\d|Book at|Now,)/);
    expect(
      lines.map(({ props }) =>
        (props['aria-label'] ?? props.accessibilityLabel).replace(/\s/g, ' '),
      ),
    ).toEqual([
      '9:00 AM, Dee Done, Haircut, Completed',
      'Now, 10:02 AM',
      'Book at 10:05 AM, free until 12:00 PM',
      '12:00 PM, Nia Next, Haircut, Confirmed',
      'Book at 12:30 PM, free until 5:00 PM',
      '6:00 PM, Lou Late, Haircut, Confirmed, Outside hours',
    ]);
    await tap('Cancelled (1)');
    expect(screen.getByText('Gus Gone')).toBeOnTheScreen();
  });

  test('a booking on a day that was closed afterwards is still shown', async () => {
    const barber = await seed.shop();
    await walkIn(barber, 'Fay Friday', at(15, '10:00'));
    await barber.api.setException({
      shopId: barber.shopId,
      date: '2027-01-15',
      closed: true,
    });
    await openApp(barber);
    await tap('Friday, January 15, 1 appointment');
    expect(await button(/Fay Friday.*Outside hours/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Book at/)).not.toBeOnTheScreen();
  });

  test("days are the device's, with the shop's time beside each entry", async () => {
    setDeviceZone('America/Los_Angeles');
    const barber = await seed.shop({ timeZone: 'Australia/Melbourne' });
    await walkIn(barber, 'Mel Bourne', at(11, '22:00'));
    await openApp(barber, '/agenda?date=2027-01-11');
    expect(
      await button(/^2:00.PM, Jan 12, 9:00.AM shop time, Mel Bourne/),
    ).toBeOnTheScreen();
  });

  test('the week shows every day, and an entry opens from it', async () => {
    const barber = await seed.shop();
    await walkIn(barber, 'Tom Tuesday', at(19, '10:00'));
    await walkIn(barber, 'Fay Friday', at(22, '15:00'));
    await openApp(barber);
    await tap('Next week');
    await tap('Week');
    await button(/^Tue, Jan 19, 10:00.AM, Tom Tuesday/);
    await tap(/^Fri, Jan 22, 3:00.PM, Fay Friday/);
    expect(await screen.findByText('3:00 PM – 3:30 PM')).toBeOnTheScreen();
  });

  test('a request is confirmed in one tap, an old visit closed, and the tab counts both', async () => {
    const barber = await withRequest();
    await walkIn(barber, 'Ol Open', at(11, '07:00'));
    await openApp(barber);
    await within(await screen.findByTestId('tab-Agenda')).findAllByText('2');

    await tap(/^Confirm Cam Customer/);
    await tap('Needs closing (1)');
    await tap(/^Complete Ol Open/);
    await tap('Complete visit');
    await waitFor(() =>
      expect(screen.queryByText(/^Needs/)).not.toBeOnTheScreen(),
    );
    expect((await booked(barber)).map(({ status }) => status)).toEqual([
      'completed',
      'confirmed',
    ]);
  });
});

describe('booking someone in', () => {
  test('a walk-in takes five taps and a name', async () => {
    const barber = await seed.shop();
    await barber.api.offerService({
      shopId: barber.shopId,
      name: 'Shave',
      durationMin: 20,
      priceCents: 1500,
      points: 5,
    });
    await setClock(at(11, '10:07'));
    await openApp(barber);

    await tap('New appointment');
    expect(await screen.findByLabelText('Name or phone')).toHaveProp(
      'autoFocus',
      true,
    );
    await fillIn('Name or phone', ' Wally  Walkin ');
    for (const name of [/as a new guest$/, 'Shave · 20 min', 'Now', 'Book'])
      await tap(name);

    await button(/^10:07.AM, Wally Walkin, Shave, Confirmed/);
    expect(await booked(barber)).toMatchObject([
      { startAt: at(11, '10:07'), priceCents: 1500 },
    ]);
  });

  test('a listed customer gets a typed time outside the hours, after a warning', async () => {
    const barber = await seed.shop();
    const regular = await barber.api.addGuest({
      shopId: barber.shopId,
      fullName: 'Reg Ular',
    });
    await openApp(barber, '/agenda/new?date=2027-01-12');
    await tap('Book');
    await screen.findByText('Choose a customer, or add a new guest');
    expect(screen.getByText('Choose a time')).toBeOnTheScreen();

    await fillIn('Name or phone', 'reg');
    await tap(/Reg Ular/);
    await fillIn(/^Type any time/, '25:70');
    await tap('Book');
    await screen.findByText('Enter a time such as 9:00, 17:30 or 5pm');

    await fillIn(/^Type any time/, '6.10pm');
    await screen.findByText(/outside your opening hours/);
    await tap('Book');
    await button(/^6:10.PM, Reg Ular/);
    expect(await booked(barber)).toMatchObject([
      { customerId: regular.id, startAt: at(12, '18:10') },
    ]);
  });

  test('a time that was just taken is refused, and what was typed stays', async () => {
    const barber = await seed.shop();
    await openApp(barber, '/agenda/new');
    await fillIn('Name or phone', '(202) 555-0123');
    await tap(/as a new guest$/);
    await fillIn('Note (optional)', 'Brings his son');
    await tap('10:15 AM');
    await tap('Book');
    await screen.findByText('Name is required');
    await fillIn('Name', 'Wally Walkin');

    await walkIn(barber, 'Quick Quinn', at(11, '10:00'));
    await tap('Book');
    await screen.findByText('This time was just taken');
    await waitFor(() =>
      expect(
        screen.queryByRole('radio', { name: '10:15 AM' }),
      ).not.toBeOnTheScreen(),
    );

    await tap('10:30 AM');
    await tap('Book');
    await button(/^10:30.AM, Wally Walkin/);
    expect((await booked(barber))[1]).toMatchObject({
      customerPhone: '2025550123',
      note: 'Brings his son',
    });
  });

  test('a lost answer is found out, and books once', async () => {
    const barber = await seed.shop();
    await openApp(barber, '/agenda/new');
    await fillIn('Name or phone', 'Wally Walkin');
    await tap(/as a new guest$/);
    await tap('Now');
    failCalls('answer_lost', ['requestAppointment']);
    await tap('Book');
    await button('Retry');
    await setClock(at(11, '08:02'));
    failCalls(null);
    await screen.findByText('Booked Wally Walkin');
    expect(await booked(barber)).toHaveLength(1);
  });
});

describe('offline', () => {
  async function expectReadOnly() {
    await screen.findByText('Offline');
    expect(await button(/^Confirm Cam Customer/)).toBeDisabled();
    await tap(/^2:00.PM, Cam Customer/);
    expect(await button('Confirm')).toBeDisabled();
    expect(screen.getAllByText(OFFLINE_REASON)).not.toHaveLength(0);
    expect(callsMade.map(({ name }) => name)).not.toContain(
      'setAppointmentStatus',
    );
  }

  async function openAndSave(barber: Barber, lastSaved: string) {
    await openApp(barber);
    await button(/^2:00.PM, Cam Customer/);
    await waitFor(async () => {
      const saved = await AsyncStorage.getItem('offline-cache');
      expect(saved).toContain('needs_answer');
      expect(saved).toContain(lastSaved);
    });
  }

  test('the agenda and a detail stay, Confirm is disabled, and it returns with the network', async () => {
    await openAndSave(await withRequest(), 'Cam Customer');
    setNetwork(false);
    await expectReadOnly();

    setNetwork(true);
    await tap('Confirm');
    expect(await screen.findByText('Confirmed')).toBeOnTheScreen();
  });

  test('after a cold start too, with the week ahead that was never opened', async () => {
    const barber = await withRequest();
    await walkIn(barber, 'Nia Next', at(18, '10:00'));
    await openAndSave(barber, 'Nia Next');
    setNetwork(false);
    await openApp();
    await tap('Next week');
    await button(/^10:00.AM, Nia Next/);
    await tap('Today');
    await expectReadOnly();
  });

  test('a server that stops answering costs neither the agenda nor the sign-in', async () => {
    await openAndSave(await withRequest(), 'Cam Customer');
    failCalls('unreachable');
    await openApp();
    await expectReadOnly();
  });
});
