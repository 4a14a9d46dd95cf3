import type { InputOf } from '@barbershop/core/contract';
import type { Account } from './seeding';
import { refusal, type World } from './world';

/** A shop with Cut and Beard, its owner Ann, and whichever other barbers are named, each signed in. */
export async function teamShop(
  world: World,
  names: string[] = [],
  options?: Parameters<World['shop']>[0],
) {
  const owner = await world.shop({
    barberName: 'Ann',
    service: { name: 'Cut' },
    ...options,
  });
  const { api, shopId, serviceId } = owner;
  const { id: beardId } = await api.offerService({
    shopId,
    name: 'Beard',
    durationMin: 15,
    priceCents: 800,
    points: 5,
  });
  const team = [];
  for (const name of names) {
    const { id: staffId } = await api.addStaff({ shopId, name });
    const account = await world.account('barber', name);
    await account.api.redeemInvite(await api.inviteStaff({ staffId }));
    team.push({ ...account, staffId });
  }

  async function client(fullName = 'Cam Customer') {
    const account = await world.customer(fullName);
    await account.api.followShop({ shopId });
    return {
      ...account,
      link: { shopId, customerId: account.id },
      news: newsFor(account),
    };
  }
  const book = (
    startAt: string,
    more: Partial<InputOf<'requestAppointment'>> = {},
  ) =>
    api.requestAppointment({
      serviceId,
      startAt,
      ...(!more.customerId && { guest: { fullName: 'Wes Walkin' } }),
      ...more,
    });
  const complete = ({ id }: { id: string }, more = {}) =>
    api.setAppointmentStatus({
      appointmentId: id,
      status: 'completed',
      ...more,
    });
  const takings = () =>
    api.readTakings({ shopId, from: '2026-12-01', to: '2027-01-31' });
  const starts = async () =>
    (await api.listAppointments({ view: 'live' })).items.map(
      ({ startAt }) => startAt,
    );
  return { ...owner, beardId, team, client, book, complete, takings, starts };
}

/** Gives the notices since it was last asked. */
export function newsFor({ api }: Account) {
  let after = 0;
  return async () => {
    const { items } = await api.collectNotices({ after });
    after = items.at(-1)?.id ?? after;
    return items;
  };
}

export const codeOf = async (call: Promise<unknown>) =>
  (await refusal(call)).code;

export async function outcomesOf(calls: Promise<unknown>[]) {
  return (await Promise.allSettled(calls))
    .map((each) => (each.status === 'fulfilled' ? 'done' : each.reason.code))
    .sort();
}
