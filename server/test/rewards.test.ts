import { describe, expect, test } from 'vitest';
import { at, START } from './seeding';
import { codeOf, teamShop } from './team-world';
import { refusal, startWorld } from './world';

const world = await startWorld();

async function shopWith(...balances: number[]) {
  const shop = await teamShop(world, [], { referralPoints: 20 });
  const clients = [];
  for (const delta of balances) {
    const client = await shop.client();
    if (delta)
      await shop.api.adjustPoints({ ...client.link, delta, note: 'Stamps' });
    await client.news();
    clients.push({
      ...client,
      balance: async () => (await shop.api.readLedger(client.link)).balance,
    });
  }
  const setThreshold = (pointsRewardThreshold: number, more = {}) =>
    shop.api.editShop({ shopId: shop.shopId, pointsRewardThreshold, ...more });
  return { ...shop, clients, setThreshold };
}

describe('a reward on a visit', () => {
  test('takes off the dearest service, and comes back if the visit is corrected', async () => {
    const {
      api,
      shopId,
      serviceId,
      beardId,
      clients: [cam],
      complete,
      takings,
    } = await shopWith(100);
    const visit = await cam.api.requestAppointment({
      serviceIds: [serviceId, beardId],
      startAt: at(11, '09:00'),
      wantsReward: true,
    });
    expect(visit).toMatchObject({ wantsReward: true, balance: 100 });
    world.setClock(at(11, '10:00'));
    expect(await complete(visit, { useReward: true })).toMatchObject({
      paidCents: 800,
      balance: 15,
    });
    expect([
      (await takings()).takenCents,
      (await api.readPointsOverview({ shopId })).rewardsCostCents,
    ]).toEqual([800, 2000]);
    expect(
      (
        await api.correctAppointment({
          appointmentId: visit.id,
          status: 'no_show',
        })
      ).balance,
    ).toBe(100);
    const redemption = (await api.readLedger(cam.link)).items.find(
      ({ reason }) => reason === 'redeem',
    )!;
    expect(
      await codeOf(
        api.undoRedemption({ ...cam.link, transactionId: redemption.id }),
      ),
    ).toBe('already_undone');
  });

  test("cannot be paid for by that visit's own points", async () => {
    const {
      clients: [cam],
      book,
      complete,
      starts,
    } = await shopWith(95);
    expect(
      await codeOf(
        complete(await book(at(11, '07:00'), cam.link), { useReward: true }),
      ),
    ).toBe('not_enough_points');
    expect(await starts()).toHaveLength(1);
  });

  test.each([
    [0, 2000],
    [500, 1500],
    [9000, 0],
  ])('worth %d leaves %d to pay', async (rewardValueCents, paidCents) => {
    const {
      api,
      shopId,
      clients: [cam],
      book,
      complete,
    } = await shopWith(100);
    await api.editShop({ shopId, rewardValueCents });
    expect(
      await complete(await book(at(11, '07:00'), cam.link), {
        useReward: true,
      }),
    ).toMatchObject({ paidCents });
  });
});

describe('a change of threshold', () => {
  test('is undone exactly, once', async () => {
    const {
      api,
      shopId,
      clients: [cam],
      setThreshold,
      book,
      complete,
    } = await shopWith(85);
    await setThreshold(150, { keepProgress: true });
    expect(
      (await complete(await book(at(11, '07:00'), cam.link))).balance,
    ).toBe(138);
    expect((await api.undoThreshold({ shopId })).pointsRewardThreshold).toBe(
      100,
    );
    expect(await cam.balance()).toBe(95);
    expect(await codeOf(api.undoThreshold({ shopId }))).toBe('nothing_to_undo');
  });

  test('that corrects a typo mints nothing', async () => {
    const {
      api,
      shopId,
      clients: [cam],
      setThreshold,
    } = await shopWith(80);
    await setThreshold(1200, { keepProgress: true });
    expect(
      (await api.previewThreshold({ shopId, threshold: 120 })).rewardsAfter,
    ).toBe(8);
    expect(
      (await api.previewThreshold({ shopId, threshold: 120, undoLast: 'true' }))
        .rewardsKeepingProgress,
    ).toBe(0);
    await setThreshold(120, { keepProgress: true, undoLast: true });
    expect(await cam.balance()).toBe(96);
  });

  test('scales a redemption that is undone later', async () => {
    const {
      api,
      clients: [cam],
      setThreshold,
    } = await shopWith(100);
    const { transactionId } = await api.redeemReward(cam.link);
    await setThreshold(150, { keepProgress: true });
    expect(
      (await api.undoRedemption({ ...cam.link, transactionId })).balance,
    ).toBe(150);
  });

  test('tells whoever loses a reward, and refuses a redemption at the old number', async () => {
    const {
      api,
      clients: [cam, rich],
      setThreshold,
    } = await shopWith(105, 130);
    await setThreshold(120);
    expect([await cam.news(), await rich.news()]).toMatchObject([
      [{ kind: 'threshold_changed' }],
      [],
    ]);
    expect(
      await refusal(api.redeemReward({ ...rich.link, expectedThreshold: 100 })),
    ).toMatchObject({
      code: 'threshold_changed',
      message: expect.stringContaining('120'),
    });
  });
});

describe("a friend's link", () => {
  test('gives both the points once, for as long as a visit stands', async () => {
    const {
      api,
      shopId,
      clients: [cam, friend],
      book,
      complete,
    } = await shopWith(0, 0);
    await friend.api.redeemInvite(await cam.api.issueReferral({ shopId }));
    const visits = [
      await complete(await book(at(11, '06:00'), friend.link)),
      await complete(await book(at(11, '07:00'), friend.link)),
    ];
    expect([await friend.balance(), await cam.balance()]).toEqual([40, 20]);
    expect((await cam.api.readLedger(cam.link)).items).toMatchObject([
      { note: 'For bringing a friend', appointmentId: null },
    ]);
    expect((await api.readPointsOverview({ shopId })).friendsBrought).toBe(1);
    for (const { id } of visits)
      await api.correctAppointment({ appointmentId: id, status: 'no_show' });
    expect([await friend.balance(), await cam.balance()]).toEqual([0, 0]);
  });

  test('gives nothing to a regular, or to its own sender', async () => {
    const {
      shopId,
      clients: [cam, regular],
      book,
      complete,
    } = await shopWith(0, 0);
    await complete(await book(at(8, '07:00'), regular.link));
    for (const client of [cam, regular]) {
      await client.api.redeemInvite(await cam.api.issueReferral({ shopId }));
      await complete(await book(at(11, '07:00'), client.link));
    }
    expect([await cam.balance(), await regular.balance()]).toEqual([10, 20]);
  });

  test('is taken back if the friend turns out to be a guest who had visited', async () => {
    const {
      api,
      shopId,
      clients: [cam, friend],
      book,
      complete,
    } = await shopWith(0, 0);
    const earlier = await complete(await book(at(4, '10:00')));
    await friend.api.redeemInvite(await cam.api.issueReferral({ shopId }));
    await complete(await book(at(11, '07:00'), friend.link));
    await api.mergeGuest({ ...friend.link, guestId: earlier.customerId });
    expect([await friend.balance(), await cam.balance()]).toEqual([20, 0]);
  });

  test('opens a hidden shop, but not one that is closed to newcomers', async () => {
    const {
      api,
      shopId,
      clients: [cam],
    } = await shopWith(0);
    const link = await cam.api.issueReferral({ shopId });
    await api.editShop({ shopId, discoverable: false });
    expect((await (await world.customer()).api.redeemInvite(link)).id).toBe(
      shopId,
    );
    await api.editShop({ shopId, newCustomers: false });
    expect(await codeOf((await world.customer()).api.redeemInvite(link))).toBe(
      'contact_shop',
    );
  });
});

test('a regular is due back after their own gap, until they book; a visit with no points leaves the estimate', async () => {
  const {
    api,
    shopId,
    beardId,
    clients: [cam],
    book,
    complete,
  } = await shopWith(0);
  await api.editService({ serviceId: beardId, points: 0 });
  await complete(await book('2026-12-14T10:00:00Z', cam.link));
  for (const day of [21, 28])
    await complete(
      await book(`2026-12-${day}T10:00:00Z`, {
        ...cam.link,
        serviceId: beardId,
      }),
    );
  expect(await cam.api.readLedger(cam.link)).toMatchObject({
    dueBack: true,
    visitsToGo: 9,
  });
  await api.editCustomer({ ...cam.link, nudged: true });
  expect(
    (await api.listPointsGroup({ shopId, group: 'due' })).items,
  ).toMatchObject([{ id: cam.id, nudgedAt: START }]);
  await book(at(14, '10:00'), cam.link);
  expect((await api.readPointsOverview({ shopId })).groups.due).toBe(0);
});
