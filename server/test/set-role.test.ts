import type { Role } from '@barbershop/core/status';
import { expect, test } from 'vitest';
import { changeRole } from '../cli/set-role';
import { at, startWorld } from './world';

const world = await startWorld();
const { database, clock } = world.backend;
const setRole = (email: string, role: Role, mayCloseShop = false) =>
  database.transaction((tx) =>
    changeRole(tx, { email, role, mayCloseShop }, clock()),
  );

test('a customer becomes a barber, however the address is typed', async () => {
  const { email, api } = await world.customer();
  expect(await setRole(` ${email.toUpperCase()} `, 'barber')).toBe(
    `${email} is now a barber.`,
  );
  expect(await api.readProfile({})).toMatchObject({
    role: 'barber',
    shopId: null,
  });
  expect(await setRole(email, 'barber')).toContain('already');
});

test('an unknown or deleted account is refused', async () => {
  const { email, api } = await world.customer();
  await api.deleteAccount({});
  for (const each of [email, 'nobody@example.com', 'nonsense']) {
    await expect(setRole(each, 'barber')).rejects.toThrow('No account');
  }
});

test('an unused shop closes with the role, and comes back with it', async () => {
  const { email, api, shopId } = await world.shop();
  expect(await setRole(email, 'customer')).toContain('shop is closed');
  expect(await api.readProfile({})).toMatchObject({
    role: 'customer',
    shopId: null,
  });
  await expect(
    (await world.customer()).api.readShop({ shopId }),
  ).rejects.toMatchObject({ status: 404 });
  await setRole(email, 'barber');
  expect(await api.readShop({ shopId })).toMatchObject({ discoverable: false });
});

test('nobody is left with a booking that they cannot see, nor a shop closed by accident', async () => {
  const barber = await world.shop();
  const customer = await world.customer();
  const { id } = await customer.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt: at(12, '09:00'),
  });
  await expect(setRole(customer.email, 'barber')).rejects.toThrow(
    'upcoming appointments',
  );
  await expect(setRole(barber.email, 'customer', true)).rejects.toThrow(
    'upcoming appointments',
  );

  await barber.api.setAppointmentStatus({
    appointmentId: id,
    status: 'cancelled',
  });
  await expect(setRole(barber.email, 'customer')).rejects.toThrow(
    '--close-shop',
  );
  await setRole(barber.email, 'customer', true);
  expect(
    await customer.api.readAppointment({ appointmentId: id }),
  ).toMatchObject({ shopClosed: true });
});
