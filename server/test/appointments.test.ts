import { describe, expect, test } from 'vitest';
import { at, refusal, startWorld } from './world';

const world = await startWorld();

async function booked(
  startAt = at(12, '14:00'),
  options?: Parameters<typeof world.shop>[0],
) {
  const barber = await world.shop(options);
  const customer = await world.customer();
  const appointment = await customer.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt,
  });
  return { barber, customer, appointment, appointmentId: appointment.id };
}

describe('status', () => {
  test('confirming shows on both sides and tells the customer once', async () => {
    const { barber, customer, appointmentId } = await booked();
    await barber.api.setAppointmentStatus({
      appointmentId,
      status: 'confirmed',
    });
    await barber.api.setAppointmentStatus({
      appointmentId,
      status: 'confirmed',
    });
    expect((await customer.api.readAppointment({ appointmentId })).status).toBe(
      'confirmed',
    );
    expect((await customer.api.collectNotices({})).items).toMatchObject([
      {
        kind: 'confirmed',
        appointmentId,
        title: 'Corner Cuts confirmed your appointment',
      },
    ]);
  });

  test('a customer may cancel exactly at the cutoff and no later', async () => {
    const { barber, customer, appointmentId } = await booked();
    const cancel = () =>
      customer.api.setAppointmentStatus({ appointmentId, status: 'cancelled' });
    world.setClock(at(12, '12:01'));
    expect(await refusal(cancel())).toMatchObject({
      status: 409,
      code: 'cutoff_passed',
    });
    world.setClock(at(12, '12:00'));
    expect(await cancel()).toMatchObject({
      status: 'cancelled',
      cancelledBy: 'customer',
    });
    expect((await barber.api.collectNotices({})).items.at(-1)).toMatchObject({
      kind: 'cancelled',
    });
  });

  test.each(['confirmed', 'completed', 'no_show'] as const)(
    'a customer may not set %s',
    async (status) => {
      const { customer, appointmentId } = await booked();
      expect(
        (
          await refusal(
            customer.api.setAppointmentStatus({ appointmentId, status }),
          )
        ).status,
      ).toBe(403);
    },
  );

  test.each(['completed', 'no_show'] as const)(
    '%s waits for the start, and is final',
    async (status) => {
      const { barber, appointmentId } = await booked();
      expect(
        (
          await refusal(
            barber.api.setAppointmentStatus({ appointmentId, status }),
          )
        ).code,
      ).toBe('not_started');
      world.setClock(at(12, '14:00'));
      expect(
        await barber.api.setAppointmentStatus({ appointmentId, status }),
      ).toMatchObject({
        status,
        customerVisits: status === 'completed' ? 1 : 0,
        customerNoShows: status === 'no_show' ? 1 : 0,
        balance: status === 'completed' ? 10 : 0,
      });
      for (const next of ['cancelled', 'confirmed', 'requested'] as const) {
        expect(
          (
            await refusal(
              barber.api.setAppointmentStatus({ appointmentId, status: next }),
            )
          ).code,
        ).toBe('status_conflict');
      }
    },
  );

  test('of two changes at once, one wins and the other is told the status', async () => {
    const { barber, appointmentId } = await booked();
    world.setClock(at(12, '15:00'));
    const outcomes = await Promise.allSettled(
      (['completed', 'cancelled'] as const).map((status) =>
        barber.api.setAppointmentStatus({ appointmentId, status }),
      ),
    );
    const { status } = await barber.api.readAppointment({ appointmentId });
    expect(
      outcomes.filter((outcome) => outcome.status === 'rejected'),
    ).toMatchObject([
      {
        reason: {
          status: 409,
          message: `This appointment is already ${status}`,
        },
      },
    ]);
  });

  test('confirming one that was moved meanwhile is refused with the new time', async () => {
    const { barber, customer, appointment, appointmentId } = await booked();
    await customer.api.moveAppointment({
      appointmentId,
      startAt: at(13, '10:00'),
    });
    const confirm = barber.api.setAppointmentStatus({
      appointmentId,
      status: 'confirmed',
      expectedStartAt: appointment.startAt,
    });
    expect(await refusal(confirm)).toMatchObject({
      code: 'appointment_moved',
      message: expect.stringMatching(/Jan 13, 10:00/),
    });
  });
});

describe('moving', () => {
  test('ignores its own range and keeps its terms', async () => {
    const { barber, customer, appointmentId } = await booked(at(12, '11:30'), {
      service: { durationMin: 60 },
    });
    const { shopId, serviceId } = barber;
    await barber.api.setAppointmentStatus({
      appointmentId,
      status: 'confirmed',
    });
    await barber.api.editService({
      serviceId,
      priceCents: 9000,
      durationMin: 15,
      active: false,
    });
    const slots = await customer.api.listSlots({
      shopId,
      serviceId,
      appointmentId,
      date: '2027-01-12',
    });
    expect(slots.items).toContainEqual({
      startAt: at(12, '11:45'),
      endAt: at(12, '12:45'),
      shopOffsetMin: 0,
    });

    await customer.api.moveAppointment({
      appointmentId,
      startAt: at(12, '11:45'),
    });
    expect((await barber.api.listAppointments({})).items).toMatchObject([
      {
        id: appointmentId,
        status: 'requested',
        startAt: at(12, '11:45'),
        endAt: at(12, '12:45'),
        priceCents: 2000,
      },
    ]);
  });

  test('by the barber keeps the status and needs no slot', async () => {
    const { barber, customer, appointmentId } = await booked();
    expect(
      await barber.api.moveAppointment({
        appointmentId,
        startAt: at(12, '19:07'),
      }),
    ).toMatchObject({ status: 'requested' });
    expect((await customer.api.collectNotices({})).items).toMatchObject([
      { kind: 'moved' },
    ]);
  });

  test('by the customer needs an offered slot, before the cutoff', async () => {
    const { customer, appointmentId } = await booked();
    const move = (startAt: string) =>
      refusal(customer.api.moveAppointment({ appointmentId, startAt }));
    expect((await move(at(12, '19:00'))).code).toBe('slot_unavailable');
    world.setClock(at(12, '12:01'));
    expect((await move(at(13, '10:00'))).code).toBe('cutoff_passed');
  });

  test("two onto each other's times together changes nothing", async () => {
    const { barber, customer, appointment } = await booked();
    const other = await customer.api.requestAppointment({
      serviceId: barber.serviceId,
      startAt: at(12, '15:00'),
    });
    const refusals = await Promise.all([
      refusal(
        barber.api.moveAppointment({
          appointmentId: appointment.id,
          startAt: other.startAt,
        }),
      ),
      refusal(
        customer.api.moveAppointment({
          appointmentId: other.id,
          startAt: appointment.startAt,
        }),
      ),
    ]);
    expect(refusals.map(({ code }) => code)).toEqual([
      'slot_taken',
      'slot_taken',
    ]);
    expect((await barber.api.listAppointments({})).items).toEqual([
      appointment,
      other,
    ]);
  });
});

describe('lists', () => {
  async function threeDays() {
    const { barber, customer } = await booked(at(12, '09:00'));
    for (const day of [13, 14])
      await customer.api.requestAppointment({
        serviceId: barber.serviceId,
        startAt: at(day, '09:00'),
      });
    return { barber, customer };
  }
  const days = ({ items }: { items: { startAt: string }[] }) =>
    items.map(({ startAt }) => Number(startAt.slice(8, 10)));

  test('split at the end of an appointment', async () => {
    const { barber, customer } = await threeDays();
    world.setClock(at(13, '09:29'));
    expect(
      days(await customer.api.listAppointments({ view: 'upcoming' })),
    ).toEqual([13, 14]);
    world.setClock(at(13, '09:30'));
    expect(days(await customer.api.listAppointments({ view: 'past' }))).toEqual(
      [13, 12],
    );
    expect(await customer.api.countAppointments({})).toEqual({
      upcoming: 1,
      past: 2,
    });
    expect(
      days(await barber.api.listAppointments({ view: 'needs_answer' })),
    ).toEqual([14]);
    expect(
      days(await barber.api.listAppointments({ view: 'needs_closing' })),
    ).toEqual([12, 13]);
  });

  test('hold whatever overlaps the range', async () => {
    const { barber } = await threeDays();
    expect(
      days(
        await barber.api.listAppointments({
          from: at(12, '09:15'),
          to: at(14, '09:00'),
        }),
      ),
    ).toEqual([12, 13]);
  });

  test.each([
    [undefined, [12, 13], [14]],
    ['history', [14, 13], [12]],
  ] as const)('are paged (view: %s)', async (view, firstDays, lastDays) => {
    const { barber, customer } = await threeDays();
    const query = { view, customerId: customer.id, limit: 2 };
    const first = await barber.api.listAppointments(query);
    const last = await barber.api.listAppointments({
      ...query,
      cursor: first.next!,
    });
    expect([days(first), days(last), last.next]).toEqual([
      firstDays,
      lastDays,
      null,
    ]);
    expect(
      (await refusal(barber.api.listAppointments({ cursor: 'nonsense' })))
        .fields,
    ).toHaveProperty('cursor');
  });
});

test("a calendar file keeps users' text as text", async () => {
  const { barber, customer } = await booked(at(12, '09:00'), {
    name: 'Cuts; and, more',
  });
  const { id } = await customer.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt: at(13, '09:00'),
    note: 'Hi\rEND:VEVENT',
  });
  const lines = (
    await customer.api.exportAppointment({ appointmentId: id })
  ).ics.split('\r\n');
  expect(lines).toEqual(
    expect.arrayContaining([
      'DTSTART:20270113T090000Z',
      'SUMMARY:Haircut\\, Cuts\\; and\\, more',
      'DESCRIPTION:Hi\\nEND:VEVENT',
    ]),
  );
});
