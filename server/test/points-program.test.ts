import { describe, expect, test } from 'vitest';
import { pointsShop } from './points-world';
import { refusal, startWorld } from './world';

const world = await startWorld();
const namesOf = ({ items }: { items: { fullName: string }[] }) =>
  items.map(({ fullName }) => fullName);

describe("a customer's cards", () => {
  test('count visits to go by what they usually book', async () => {
    const { api, shopId, cam } = await pointsShop(world);
    const cards = async () => (await cam.api.listPointsCards({})).items;
    expect(await cards()).toMatchObject([
      { shopId, balance: 0, rewardDescription: 'Free haircut', visitsToGo: 10 },
    ]);
    const { id: works } = await api.offerService({
      shopId,
      name: 'The works',
      durationMin: 30,
      priceCents: 5000,
      points: 20,
    });
    for (const service of [works, works, undefined]) await cam.visit(service);
    expect(await cards()).toMatchObject([{ balance: 50, visitsToGo: 3 }]);
  });

  test('come nearest first, and outlast unfollowing or closing if they have history', async () => {
    const ana = await world.customer();
    async function cardAt(name: string, delta: number, threshold = 100) {
      const { api, shopId } = await world.shop({
        name,
        pointsRewardThreshold: threshold,
      });
      await ana.api.followShop({ shopId });
      const link = { shopId, customerId: ana.id };
      if (delta) await api.adjustPoints({ ...link, delta, note: 'Stamps' });
      return { api, shopId, link };
    }
    const closing = await cardAt('Closing', 500);
    await cardAt('Far', 60, 1000);
    await ana.api.unfollowShop(await cardAt('Left', 40));
    await ana.api.unfollowShop(await cardAt('Never visited', 0));
    await closing.api.deleteAccount({});

    expect((await ana.api.listPointsCards({})).items).toMatchObject([
      { shopName: 'Left', balance: 40 },
      { shopName: 'Far', balance: 60 },
      { shopName: 'Closed shop', shopClosed: true, visitsToGo: null },
    ]);
    expect((await ana.api.readLedger(closing.link)).items).toHaveLength(1);
  });
});

describe('a higher threshold', () => {
  test('is previewed with who would lose a ready reward', async () => {
    const { api, shopId, guest } = await pointsShop(world);
    const balances = { Al: 80, Bea: 100, Cy: 149, Di: 150, Ed: 200 };
    for (const [name, balance] of Object.entries(balances))
      await guest(name, balance);
    await api.eraseGuest((await guest('Erased', 120)).link);
    const preview = await api.previewThreshold({ shopId, threshold: 150 });
    expect(namesOf(preview)).toEqual(['Bea', 'Cy', 'Ed']);
    expect(preview).toMatchObject({ losing: 3, holders: 5, pointsAdded: 340 });
    expect(await api.previewThreshold({ shopId, threshold: 50 })).toMatchObject(
      { items: [], losing: 0, pointsAdded: 0 },
    );
  });

  test("keeps everyone's progress, rounded up, once when sent twice", async () => {
    const { api, shopId, cam, member, guest } = await pointsShop(world);
    const [ana, gus] = [await member('Ana', 80), await guest('Gus', 1)];
    const elsewhere = await (await pointsShop(world)).member('Eli', 80);
    const raise = { shopId, pointsRewardThreshold: 150, keepProgress: true };
    await Promise.all([api.editShop(raise), api.editShop(raise)]);

    expect(await ana.ledger()).toMatchObject({
      balance: 120,
      pointsRewardThreshold: 150,
      items: [
        {
          reason: 'adjust',
          delta: 40,
          note: 'Progress kept: a reward now takes 150 points',
        },
        { delta: 80 },
      ],
    });
    expect(await ana.news()).toMatchObject([
      {
        kind: 'points_adjusted',
        title: 'Corner Cuts added 40 points',
        silent: false,
        ...ana.link,
      },
    ]);
    expect(await gus.balance()).toBe(2);
    expect([await cam.deltas(), await cam.news()]).toEqual([[], []]);
    expect([await elsewhere.deltas(), await elsewhere.news()]).toEqual([
      [80],
      [],
    ]);
  });

  test('leaves balances alone unless asked, and applies at once', async () => {
    const { api, shopId, member } = await pointsShop(world);
    const ana = await member('Ana', 100);
    await api.editShop({ shopId, pointsRewardThreshold: 150 });
    expect((await refusal(ana.redeem())).code).toBe('not_enough_points');
    expect(await ana.deltas()).toEqual([100]);
  });

  test('changes nothing at all if a scaled balance would pass the limit', async () => {
    const { api, shopId, member } = await pointsShop(world, {
      pointsRewardThreshold: 1,
    });
    const [small] = [await member('Ana', 5), await member('Bo', 100_000)];
    const raise = {
      shopId,
      pointsRewardThreshold: 100_000,
      keepProgress: true,
    };
    expect((await refusal(api.editShop(raise))).code).toBe('balance_too_large');
    expect(await small.ledger()).toMatchObject({
      balance: 5,
      pointsRewardThreshold: 1,
    });
  });
});

test('a lower threshold takes no points, and tells those whose reward it readies', async () => {
  const { api, shopId, member } = await pointsShop(world);
  const [near, quiet, far] = [
    await member('Ana', 80),
    await member('Bo', 80),
    await member('Cy', 10),
  ];
  await quiet.api.editProfile({ notifyPoints: false });
  await api.editShop({ shopId, pointsRewardThreshold: 50, keepProgress: true });
  expect(await near.deltas()).toEqual([80]);
  expect([
    await near.news(),
    await quiet.news(),
    await far.news(),
  ]).toMatchObject([
    [{ kind: 'reward_ready', silent: false }],
    [{ kind: 'reward_ready', silent: true }],
    [],
  ]);
});

describe('the overview', () => {
  test('counts what is outstanding, and lists each group', async () => {
    const { api, shopId, guest } = await pointsShop(world);
    await guest('Ready', 250);
    await guest('Close', 90);
    await (await guest('Away', 79)).visit();
    await api.removeCustomer((await guest('Removed', 100)).link);
    await api.eraseGuest((await guest('Erased', 100)).link);
    const listed = async (group: 'ready' | 'close' | 'lapsed') =>
      namesOf(await api.listPointsGroup({ shopId, group }));

    expect(await api.readPointsOverview({ shopId })).toMatchObject({
      outstanding: 429,
      holders: 3,
      rewardsReady: 2,
      groups: { ready: 1, close: 1, lapsed: 0 },
    });
    expect([await listed('ready'), await listed('close')]).toEqual([
      ['Ready'],
      ['Close'],
    ]);

    const lastVisit = (daysAgo: number) =>
      world.sql(
        `update shop_customers set last_visit_at = $2::timestamptz - $3 * interval '24 hours' where shop_id = $1 and visits > 0`,
        [shopId, world.backend.clock(), daysAgo],
      );
    await lastVisit(59);
    expect(await listed('lapsed')).toEqual([]);
    await lastVisit(60);
    expect(await listed('lapsed')).toEqual(['Away']);
  });

  test.each([
    ['UTC', '2027-01-01T00:00:00Z'],
    ['Pacific/Kiritimati', '2026-12-31T10:00:00Z'],
    ['Asia/Kathmandu', '2026-12-31T18:15:00Z'],
    ['Pacific/Pago_Pago', '2027-01-01T11:00:00Z'],
  ])(
    'turns the month at midnight in %s, chosen after the fact',
    async (timeZone, midnight) => {
      const { api, shopId, cam } = await pointsShop(world);
      await world.sql(
        `insert into points_transactions (shop_id, customer_id, reason, delta, created_at) values
      ($1, $2, 'visit', 1000, '2026-01-20'), ($1, $2, 'visit', 100, '2026-02-20'),
      ($1, $2, 'visit', 1, $3::timestamptz - interval '1 millisecond'), ($1, $2, 'visit', 10, $3)`,
        [shopId, cam.id, midnight],
      );
      await api.editShop({ shopId, timeZone });
      const { months } = await api.readPointsOverview({ shopId });
      expect(months).toHaveLength(12);
      expect(months.filter(({ earned }) => earned > 0)).toEqual([
        { month: '2026-02', earned: 100, redeemed: 0 },
        { month: '2026-12', earned: 1, redeemed: 0 },
        { month: '2027-01', earned: 10, redeemed: 0 },
      ]);
    },
  );

  test('leaves adjustments out of the chart, and takes an undo off the month of its redemption', async () => {
    const { api, shopId, cam } = await pointsShop(world);
    await cam.adjust(300);
    await cam.redeem();
    const { transactionId } = await cam.redeem();
    world.setClock('2027-02-03T12:00:00Z');
    await cam.undo(transactionId);
    expect((await api.readPointsOverview({ shopId })).months.slice(-2)).toEqual(
      [
        { month: '2027-01', earned: 0, redeemed: 100 },
        { month: '2027-02', earned: 0, redeemed: 0 },
      ],
    );
  });
});
