import { randomUUID } from 'node:crypto';
import type { ApiClient, InputOf } from '@barbershop/core/contract';
import type { Role } from '@barbershop/core/status';

export const PASSWORD = 'correct horse battery';

export interface Account {
  id: string;
  email: string;
  token: string;
  api: ApiClient;
}

/** Every test starts on this Monday, at 08:00 in the default shop's zone, which is UTC. */
export const START = '2027-01-11T08:00:00.000Z';

/** An instant in January 2027: `at(12, '09:00')` is Tuesday morning. */
export function at(day: number, time: string) {
  return new Date(
    `2027-01-${String(day).padStart(2, '0')}T${time}Z`,
  ).toISOString();
}

export function everyDay(startTime: string, endTime: string) {
  return [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
    weekday,
    startTime,
    endTime,
  }));
}

export function seedingWith(
  account: (role: Role | null, fullName?: string) => Promise<Account>,
) {
  /** A barber whose shop opens 09:00 to 17:00 daily, with one 30-minute service. */
  async function shop(
    options: Partial<InputOf<'openShop'>> & {
      barberName?: string;
      service?: Partial<InputOf<'offerService'>>;
      blocks?: InputOf<'setHours'>['blocks'];
    } = {},
  ) {
    const barber = await account('barber', options.barberName ?? 'Bo Barber');
    const { api } = barber;
    const { id: shopId } = await api.openShop({
      name: 'Corner Cuts',
      address: '1 High Street',
      lat: 38.9,
      lng: -77.03,
      timeZone: 'UTC',
      currency: 'USD',
      ...options,
    });
    const terms = {
      name: 'Haircut',
      durationMin: 30,
      priceCents: 2000,
      points: 10,
      ...options.service,
    };
    const { id: serviceId } = await api.offerService({ ...terms, shopId });
    await api.setHours({
      shopId,
      blocks: options.blocks ?? everyDay('09:00', '17:00'),
    });
    return { ...barber, shopId, serviceId };
  }

  return {
    account,
    shop,
    customer: (fullName = 'Cam Customer') => account('customer', fullName),
  };
}

/** Seeds through the API alone, so its accounts can sign in with `PASSWORD`. */
export function seeding(clientFor: (token?: string) => ApiClient) {
  return seedingWith(async (role, fullName = 'Sam Sample') => {
    const email = `${randomUUID()}@example.com`;
    const { token, profile } = await clientFor().signUp({
      email,
      password: PASSWORD,
      fullName,
    });
    const api = clientFor(token);
    if (role) await api.chooseRole({ role });
    return { id: profile.id, email, token, api };
  });
}
