import { at, everyDay, fillIn, openApp, screen, seed, tap } from './harness';

async function openHours(bookedAt: Record<string, string> = {}) {
  const barber = await seed.shop();
  const { api, shopId, serviceId } = barber;
  const book = (fullName: string, startAt: string) =>
    api.requestAppointment({ serviceId, startAt, guest: { fullName } });
  for (const [name, startAt] of Object.entries(bookedAt))
    await book(name, startAt);
  await openApp(barber, '/shop/hours');
  await screen.findByText('Every week');
  const agenda = async () =>
    (await api.listAppointments({})).items.map(
      ({ customerName, startAt, status }) => [customerName, startAt, status],
    );
  return { book, agenda, hours: () => api.readHours({ shopId }) };
}

test('typed times are refused in words, then saved for several weekdays', async () => {
  const { hours } = await openHours();
  await tap(/^Monday, /);
  await fillIn('From', 'early');
  await tap('Save hours');
  await screen.findByText('Enter a time such as 9:00, 17:30 or 5pm');
  await fillIn('From', '9');
  await fillIn('To', '9am');
  await tap('Save hours');
  await screen.findByText(/The end must be after the start/);

  await fillIn('To', '1pm');
  await tap('Add another block');
  await fillIn('From, block 2', '12.30');
  await fillIn('To, block 2', 'midnight');
  await tap('Save hours');
  await screen.findByText('These hours overlap others on the same day');
  await fillIn('From, block 2', '1400');
  await tap('Friday', 'checkbox');
  await tap('Save hours');
  await screen.findByText('Hours saved');

  const { blocks } = await hours();
  expect(blocks).toHaveLength(9);
  expect(blocks.filter(({ weekday }) => weekday === 5)).toEqual([
    { weekday: 5, startTime: '09:00', endTime: '13:00' },
    { weekday: 5, startTime: '14:00', endTime: '24:00' },
  ]);
});

test('lunch is time off, which leaves the date to follow its weekday', async () => {
  const { hours } = await openHours();
  await tap('Time off or extra hours');
  await tap('Time off');
  await fillIn('From', 'noon');
  await fillIn('To', '1');
  await fillIn('Note (optional)', 'Lunch');
  await tap('Take this time off');
  await tap(/^Mon, Jan 11, 12:00.PM – 1:00.PM$/);
  expect((await hours()).exceptions).toEqual([]);
  await tap('Remove');
  await screen.findByText('Time off removed');
});

test('an evening is added without losing the rest of the day', async () => {
  const { hours } = await openHours();
  await tap('Time off or extra hours');
  await tap('Extra hours');
  await fillIn('From', '7pm');
  await fillIn('To', '21h');
  await tap('Add these hours');
  await tap(/^Today, .*9:00\sPM$/);
  expect((await hours()).exceptions[0]?.ranges).toEqual([
    { startTime: '09:00', endTime: '17:00' },
    { startTime: '19:00', endTime: '21:00' },
  ]);
  await tap('Back to usual hours');
  await screen.findByText(/None coming up/);
});

test('hours that pass midnight become two blocks, and it says so', async () => {
  const { hours } = await openHours();
  await tap(/^Saturday, /);
  await fillIn('From', '20:00');
  await fillIn('To', '02:00');
  await screen.findByText(/saved as two blocks/);
  await tap('Save hours');
  await screen.findByText('Hours saved');
  expect(
    (await hours()).blocks.filter(({ weekday }) => weekday % 6 === 0),
  ).toEqual([
    { weekday: 0, startTime: '00:00', endTime: '02:00' },
    { weekday: 0, startTime: '09:00', endTime: '17:00' },
    { weekday: 6, startTime: '20:00', endTime: '24:00' },
  ]);
});

test("a save over another device's change is refused once, showing that change", async () => {
  const barber = await seed.shop();
  const { api, shopId } = barber;
  await openApp(barber, '/shop/hours');
  await tap(/^Monday, /);
  await fillIn('To', '8pm');
  await api.setHours({ shopId, blocks: everyDay('10:00', '15:00') });
  await tap('Save hours');
  await screen.findByText(/changed on another device/);
  await screen.findByText(/^Currently: 10:00.AM – 3:00.PM$/);
  await tap('Save hours');
  await screen.findByText('Hours saved');
  expect(
    (await api.readHours({ shopId })).blocks.map(({ endTime }) => endTime),
  ).toEqual(['15:00', '20:00', ...Array(5).fill('15:00')]);
});

test('a holiday is one entry, and shortening it reopens the other dates', async () => {
  const { hours } = await openHours();
  await tap('Time off or extra hours');
  await tap('First day');
  await tap('Monday, January 18');
  await tap('Last day');
  await tap('Friday, January 22');
  await tap('Close for 5 days');
  await tap('Mon, Jan 18 – Fri, Jan 22, Closed');
  await tap('Last day');
  await tap('Tuesday, January 19');
  await tap('Close for 2 days');
  await screen.findByText('Mon, Jan 18 – Tue, Jan 19');
  expect((await hours()).exceptions).toHaveLength(2);
});

test('on a sick day each appointment is moved, kept or cancelled in one step', async () => {
  const { agenda, hours } = await openHours({
    Ana: at(11, '10:00'),
    Ben: at(11, '11:00'),
    Cy: at(11, '12:00'),
  });
  await tap('Time off or extra hours');
  await tap('Close for 1 day');
  await screen.findByText('3 appointments affected');
  await screen.findByText(/^Tue, Jan 12 · 9:00\sAM$/);
  expect((await hours()).exceptions).toEqual([]);

  await tap('Keep Ben');
  await tap('Cancel Cy');
  await tap('Save: move 1, keep 1, cancel 1');
  await screen.findByRole('button', { name: 'Today, Closed' });
  expect(await agenda()).toEqual([
    ['Ben', at(11, '11:00'), 'confirmed'],
    ['Cy', at(11, '12:00'), 'cancelled'],
    ['Ana', at(12, '09:00'), 'confirmed'],
  ]);
});

test('a booking made during the review is shown before anything is saved', async () => {
  const { book, agenda, hours } = await openHours({ Ana: at(12, '10:00') });
  await tap(/^Tuesday, /);
  await tap('Open');
  await tap('Save hours');
  await tap('Keep Ana');
  await book('Ben', at(12, '15:00'));
  await tap('Save: keep 1');
  await screen.findByText('2 appointments affected');
  await screen.findByText(/Your agenda changed meanwhile/);
  expect((await hours()).blocks).toHaveLength(7);

  await tap('Save: move 1, keep 1');
  await screen.findByRole('button', { name: 'Tuesday, Closed' });
  expect(await agenda()).toEqual([
    ['Ana', at(12, '10:00'), 'confirmed'],
    ['Ben', at(13, '09:30'), 'confirmed'],
  ]);
});
