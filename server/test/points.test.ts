import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { pointsShop } from './points-world';
import { refusal, START, startWorld } from './world';

const world = await startWorld();

describe('a visit', () => {
  test('earns its points once, however often it is completed', async () => {
    const { cam } = await pointsShop(world);
    const { id } = await cam.book();
    await Promise.all([cam.complete(id), cam.complete(id)]);
    expect(await cam.complete(id)).toMatchObject({ points: 10, balance: 10 });
    expect(await cam.api.readLedger(cam.link)).toMatchObject({
      balance: 10,
      items: [
        {
          reason: 'visit',
          delta: 10,
          serviceName: 'Haircut',
          appointmentId: id,
          createdAt: START,
        },
      ],
    });
  });

  test('earns what it was booked for, and nothing as a no-show', async () => {
    const { api, serviceId, cam } = await pointsShop(world);
    const [kept, missed] = [await cam.book(), await cam.book()];
    await api.editService({ serviceId, points: 99 });
    await cam.complete(kept.id);
    await api.setAppointmentStatus({
      appointmentId: missed.id,
      status: 'no_show',
    });
    expect(await cam.deltas()).toEqual([10]);
  });
});

describe('a redemption', () => {
  test('succeeds once when two race for the same points', async () => {
    const { cam } = await pointsShop(world);
    await cam.adjust(100);
    const tries = await Promise.allSettled([cam.redeem(), cam.redeem()]);
    expect(tries.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 409, code: 'not_enough_points' } },
    ]);
    expect(await cam.balance()).toBe(0);
  });

  test('spends visits and adjustments alike, and keeps the remainder', async () => {
    const { api, shopId, cam } = await pointsShop(world, {
      service: { points: 60 },
    });
    await cam.visit();
    await cam.adjust(50);
    expect((await cam.redeem()).balance).toBe(10);
    expect((await refusal(cam.redeem())).message).toBe(
      'A reward takes 100 points, and this customer has 10 points',
    );
    await api.editShop({ shopId, rewardDescription: 'A comb' });
    expect((await cam.ledger()).items).toMatchObject([
      { reason: 'redeem', delta: -100, note: 'Free haircut', balanceAfter: 10 },
      { reason: 'adjust', delta: 50, note: 'Paper stamps', balanceAfter: 110 },
      { reason: 'visit', delta: 60, balanceAfter: 60 },
    ]);
  });

  test('sent again gives its first result, and its id serves nothing else', async () => {
    const { api, cam } = await pointsShop(world);
    await cam.adjust(300);
    const id = randomUUID();
    const [first, second] = await Promise.all([cam.redeem(id), cam.redeem(id)]);
    expect(second).toEqual(first);
    expect(
      await refusal(api.adjustPoints({ ...cam.link, id, delta: 1, note: 'x' })),
    ).toMatchObject({ status: 409, code: 'id_reused' });
    expect(await cam.deltas()).toEqual([-100, 300]);
  });

  test('is undone once, for what it took at the time', async () => {
    const { api, shopId, cam } = await pointsShop(world);
    await cam.adjust(110);
    const { transactionId } = await cam.redeem();
    await api.editShop({ shopId, pointsRewardThreshold: 500 });
    const id = randomUUID();
    expect((await cam.undo(transactionId, id)).balance).toBe(110);
    expect((await cam.undo(transactionId, id)).balance).toBe(110);
    expect(await refusal(cam.undo(transactionId))).toMatchObject({
      status: 409,
      message: 'This redemption was already undone',
    });
    expect((await cam.ledger()).items).toMatchObject([
      { reason: 'adjust', delta: 100, undoesId: transactionId },
      { id: transactionId, undone: true },
      { undone: false },
    ]);
  });

  test("is the only thing that can be undone, and only in its customer's ledger", async () => {
    const { cam, guest } = await pointsShop(world);
    const other = await guest();
    const adjusted = await cam.adjust(100);
    const redeemed = await cam.redeem();
    expect((await refusal(cam.undo(adjusted.transactionId))).status).toBe(404);
    expect((await refusal(other.undo(redeemed.transactionId))).status).toBe(
      404,
    );
  });
});

describe('an adjustment', () => {
  test.each([
    [
      -40,
      'Oops',
      409,
      { delta: 'A balance cannot go below 0, and this customer has 30 points' },
    ],
    [
      0,
      'Oops',
      422,
      { delta: 'An adjustment of 0 points would change nothing' },
    ],
    [1.5, 'Oops', 422, { delta: 'Points must be a whole number' }],
    [
      1e9,
      'Oops',
      422,
      { delta: expect.stringMatching(/^Points must be between/) },
    ],
    [5, ' \u200b ', 422, { note: 'A reason is required' }],
    [
      5,
      'x'.repeat(201),
      422,
      { note: 'A reason can have at most 200 characters' },
    ],
  ])(
    'of %d is refused, and changes nothing (%#)',
    async (delta, note, status, fields) => {
      const { member } = await pointsShop(world);
      const ana = await member('Ana', 30);
      expect(await refusal(ana.adjust(delta, note))).toMatchObject({
        status,
        fields,
      });
      expect([await ana.deltas(), await ana.news()]).toEqual([[30], []]);
    },
  );

  test('may empty a balance, and is made once when sent twice', async () => {
    const { api, member } = await pointsShop(world);
    const ana = await member('Ana', 30);
    const input = { ...ana.link, id: randomUUID(), delta: -30, note: 'Oops' };
    expect(await api.adjustPoints(input)).toEqual(
      await api.adjustPoints(input),
    );
    expect(await ana.deltas()).toEqual([-30, 30]);
  });

  test('cannot take a balance past the limit', async () => {
    const { shopId, cam } = await pointsShop(world);
    await world.sql(
      `insert into points_transactions (shop_id, customer_id, delta, reason, created_at)
      values ($1, $2, 999999999, 'adjust', now())`,
      [shopId, cam.id],
    );
    expect((await cam.adjust(1)).balance).toBe(1e9);
    expect((await refusal(cam.adjust(1))).code).toBe('balance_too_large');
  });
});

describe('a ledger', () => {
  test('keeps its running balances across pages while it grows', async () => {
    const { cam } = await pointsShop(world);
    for (const delta of [1, 2, 3, 4, 5]) await cam.adjust(delta);
    const balances = [];
    let cursor: string | undefined;
    do {
      const page = await cam.api.readLedger({ ...cam.link, limit: 2, cursor });
      balances.push(page.items.map(({ balanceAfter }) => balanceAfter));
      cursor = page.next ?? undefined;
      await cam.adjust(100);
    } while (cursor);
    expect(balances).toEqual([[15, 10], [6, 3], [1]]);
  });

  test('is written by no customer, and read by no other', async () => {
    const { cam, member } = await pointsShop(world);
    const { transactionId } = await cam.adjust(100);
    const neighbour = await member('Nia');
    const tries = [
      cam.api.redeemReward(cam.link),
      cam.api.adjustPoints({ ...cam.link, delta: 5, note: 'Mine' }),
      cam.api.undoRedemption({ ...cam.link, transactionId }),
      neighbour.api.readLedger(cam.link),
    ];
    expect(await Promise.all(tries.map(refusal))).toMatchObject(
      [403, 403, 403, 404].map((status) => ({ status })),
    );
    expect(await cam.deltas()).toEqual([100]);
  });

  test("takes in a guest's when the account joins, which spends the code", async () => {
    const { api, shopId, member, guest } = await pointsShop(world);
    const gus = await guest('Gus', 130);
    const ana = await member('Ana', 30);
    await gus.visit();
    const { transactionId } = await gus.redeem();
    const { code } = await api.issueInvite({ shopId, guestId: gus.id });
    expect((await ana.api.redeemInvite({ code })).balance).toBe(70);
    expect((await ana.api.readLedger(ana.link)).items).toMatchObject(
      [70, 170, 160, 130].map((balanceAfter) => ({ balanceAfter })),
    );
    const late = await world.customer();
    expect((await refusal(late.api.redeemInvite({ code }))).status).toBe(410);
    expect((await ana.undo(transactionId)).balance).toBe(170);
  });
});

test('each event sends one notice, and a completed reward replaces the usual one', async () => {
  const { member } = await pointsShop(world);
  const ana = await member('Ana', 80);
  async function told(event: () => Promise<unknown>) {
    await ana.news();
    await event();
    return (await ana.news()).map(({ kind, title, body }) => [
      kind,
      title,
      body,
    ]);
  }
  const [first, second] = [await ana.book(), await ana.book()];
  let redemption = '';

  expect(await told(() => ana.complete(first.id))).toEqual([
    [
      'points_earned',
      'You earned 10 points at Corner Cuts',
      'You have 90 points, 10 short of your next reward',
    ],
  ]);
  expect(await told(() => ana.complete(second.id))).toEqual([
    [
      'reward_ready',
      'Reward ready at Corner Cuts',
      'You earned 10 points. Show your barber to claim: Free haircut',
    ],
  ]);
  expect(
    await told(async () => (redemption = (await ana.redeem()).transactionId)),
  ).toEqual([
    [
      'points_redeemed',
      'Reward redeemed at Corner Cuts',
      'Free haircut. You have 0 points, 100 short of your next reward',
    ],
  ]);
  expect(await told(() => ana.undo(redemption))).toEqual([
    [
      'points_adjusted',
      'Corner Cuts added 100 points',
      'Redemption undone. You have 100 points, and a reward is ready',
    ],
  ]);
  expect(await told(() => ana.adjust(-1, 'Miscounted.'))).toEqual([
    [
      'points_adjusted',
      'Corner Cuts took off 1 point',
      'Miscounted. You have 99 points, 1 short of your next reward',
    ],
  ]);
  expect(await told(() => ana.adjust(1, 'Thanks'))).toEqual([
    [
      'reward_ready',
      'Reward ready at Corner Cuts',
      '1 point added: Thanks. Show your barber to claim: Free haircut',
    ],
  ]);
});
