import { bookAsAnother, bookingScene, offeredTimes } from './booking-scene';
import {
  at,
  callsMade,
  everyDay,
  openApp,
  phone,
  screen,
  setClock,
  setDeviceZone,
  tap,
  waitFor,
} from './harness';

describe('the times on offer', () => {
  test('an hour holds a 30-minute service at 9:00, 9:15 and 9:30 only', async () => {
    await (await bookingScene()).open();
    expect(await offeredTimes()).toEqual(['9:00 AM', '9:15 AM', '9:30 AM']);
    expect(
      screen.getByRole('button', { name: 'Confirm booking' }),
    ).toBeDisabled();
  });

  test('times that overlap a confirmed appointment are absent, and cannot be forced', async () => {
    const { shop, customer, open } = await bookingScene();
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
    const { shop, open } = await bookingScene({
      blocks: everyDay('09:00', '09:30').filter(({ weekday }) => weekday !== 2),
    });
    await bookAsAnother(shop.serviceId, at(11, '09:00'));
    await open();
    const day = (name: string) => screen.findByRole('radio', { name });
    expect(await day('Monday, January 11, Full')).toBeEnabled();
    expect(await day('Tuesday, January 12, Closed')).toBeDisabled();
    expect(await day('Wednesday, January 13, 1 free time')).toBeChecked();
    await waitFor(() =>
      expect(screen.getAllByRole('radio', { name: /day, / })).toHaveLength(30),
    );
    await waitFor(() =>
      expect(datesAskedFor()).toEqual(['2027-01-13', '2027-01-14']),
    );

    await tap('Open calendar');
    await tap('Next month');
    await tap('Monday, February 8');
    expect(await day('Monday, February 8, 1 free time')).toBeChecked();
  });

  test('a shop with no open day says so, and can be called', async () => {
    const { shop, open } = await bookingScene({
      phone: '2025550100',
      blocks: [{ weekday: 2, startTime: '09:00', endTime: '10:00' }],
    });
    for (const date of ['01-12', '01-19', '01-26', '02-02', '02-09'])
      await shop.api.setException({
        shopId: shop.shopId,
        date: `2027-${date}`,
        closed: true,
      });
    await open();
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
    const { open, booked } = await bookingScene({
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
      const { open, booked } = await bookingScene({ timeZone });
      await open();
      await tap(/^Tuesday, January 12/);
      await tap('9:00 AM');
      await screen.findByText('Tue, Jan 12 · 9:00 AM');
      expect(screen.queryByText(/shop time/)).not.toBeOnTheScreen();
      await tap('Confirm booking');
      await screen.findByText('Request sent');
      expect(await booked()).toMatchObject([{ startAt }]);
    },
  );
});

describe('moving', () => {
  async function openMove(startAt: string) {
    const { shop, customer, booked } = await bookingScene();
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
    expect(screen.queryByText('$99.00')).not.toBeOnTheScreen();
    await tap('Confirm new time');
    await screen.findByText('Moved to Wed, Jan 13 at 9:15 AM');
    expect(await booked()).toMatchObject([
      { id, startAt: at(13, '09:15'), status: 'requested', priceCents: 2000 },
    ]);
  });

  test('past the cutoff it offers no times', async () => {
    await openMove(at(11, '09:00'));
    await screen.findByText(/too late to change/);
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });
});
