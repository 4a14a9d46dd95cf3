import { at, type World } from './world';

/** A shop with one customer, and shorthands for what can happen to a balance there. */
export async function pointsShop(
  world: World,
  options?: Parameters<World['shop']>[0],
) {
  const barber = await world.shop({
    rewardDescription: 'Free haircut',
    ...options,
  });
  const { api, shopId, serviceId } = barber;
  let minutes = 0;

  function cardOf(customerId: string) {
    const link = { shopId, customerId };
    /** Books the next half hour of the first day, which starts at midnight. */
    const book = (service = serviceId) =>
      api.requestAppointment({
        customerId,
        serviceId: service,
        startAt: new Date(
          Date.parse(at(11, '00:00')) + (minutes += 30) * 60_000,
        ).toISOString(),
      });
    const complete = (appointmentId: string) =>
      api.setAppointmentStatus({ appointmentId, status: 'completed' });
    const ledger = () => api.readLedger(link);
    return {
      link,
      book,
      complete,
      ledger,
      visit: async (service?: string) => complete((await book(service)).id),
      adjust: (delta: number, note = 'Paper stamps') =>
        api.adjustPoints({ ...link, delta, note }),
      redeem: (id?: string) => api.redeemReward({ ...link, id }),
      undo: (transactionId: string, id?: string) =>
        api.undoRedemption({ ...link, transactionId, id }),
      balance: async () => (await ledger()).balance,
      deltas: async () => (await ledger()).items.map(({ delta }) => delta),
    };
  }

  async function member(fullName?: string, balance = 0) {
    const account = await world.customer(fullName);
    await account.api.followShop({ shopId });
    const card = cardOf(account.id);
    if (balance) await card.adjust(balance);
    let seen = (await account.api.readInbox({})).latestId;
    /** The notices since this was last asked. */
    async function news() {
      const { items } = await account.api.collectNotices({ after: seen });
      seen = items.at(-1)?.id ?? seen;
      return items;
    }
    return { ...account, ...card, news };
  }

  async function guest(fullName = 'Gus Guest', balance = 0) {
    const { id } = await api.addGuest({ shopId, fullName });
    const card = cardOf(id);
    if (balance) await card.adjust(balance);
    return { id, ...card };
  }

  return { ...barber, member, guest, cam: await member() };
}
