import { expect } from 'vitest';
import { contentsOf, fillBook, inDatabase } from './full-book';
import {
  barbershop,
  morningIn,
  scratchPath,
  startServer,
  type Variables,
} from './program';

/** Fills the first install through its server, and carries it through the others by backup. */
export async function expectRoundTrip(
  first: Variables,
  ...others: Variables[]
) {
  const server = await startServer(first);
  const midnight = `${new Date().toISOString().slice(0, 10)}T00:00:00Z`;
  const { barber, customer, who } = await fillBook(
    server,
    midnight,
    morningIn(3),
  );
  await server.stop();
  const original = await inDatabase(first, contentsOf);
  for (const table of [
    'photos',
    'appointments',
    'points_transactions',
    'points_periods',
    'notices',
  ]) {
    expect(original[table], table).not.toHaveLength(0);
  }

  let from = first;
  for (const to of others) {
    const file = scratchPath('book.backup');
    expect(await barbershop(['backup', file], from)).toMatchObject({
      status: 0,
    });
    expect(await barbershop(['restore', file], to)).toMatchObject({
      status: 0,
    });
    expect(await inDatabase(to, contentsOf)).toEqual(original);
    from = to;
  }

  // Sign-ins, sequences, triggers and constraints all work on.
  const restored = await startServer(from);
  const api = restored.as(barber.token);
  expect(
    await api.adjustPoints({ ...who, delta: 5, note: 'After' }),
  ).toMatchObject({ balance: 35 });
  await expect(
    api.requestAppointment({
      serviceId: barber.serviceId,
      startAt: morningIn(3),
      customerId: customer.id,
    }),
  ).rejects.toMatchObject({ code: 'slot_taken' });
  await restored.stop();
}
