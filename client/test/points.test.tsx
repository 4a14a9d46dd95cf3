import {
  at,
  failCalls,
  fillIn,
  openApp,
  screen,
  seed,
  setClock,
  setNetwork,
  tap,
  tapTab,
} from './harness';

async function regularWith(balance: number) {
  const barber = await seed.shop({ rewardDescription: 'Free haircut' });
  const customer = await seed.customer('Ana Souza');
  const link = { shopId: barber.shopId, customerId: customer.id };
  await customer.api.followShop(link);
  if (balance)
    await barber.api.adjustPoints({ ...link, delta: balance, note: 'Stamps' });
  const deltas = async () =>
    (await barber.api.readLedger(link)).items.map(({ delta }) => delta);
  const history = `/points/${link.shopId}/${link.customerId}`;
  return { barber, customer, link, deltas, history };
}

test('a completed visit shows as 10 points, and opens from the history', async () => {
  const { barber, customer } = await regularWith(0);
  const { id } = await customer.api.requestAppointment({
    serviceId: barber.serviceId,
    startAt: at(11, '09:00'),
  });
  await setClock(at(11, '09:30'));
  await openApp(barber, `/appointments/${id}`);
  await tap('Complete');
  await tap('Complete visit');
  await screen.findByText('Balance: 10 points');

  await openApp(customer);
  await tapTab('Points');
  await screen.findByText('90 points to go · about 9 more visits');
  await tap(/^Corner Cuts, 10 points/);
  await tap('Haircut, Visit, Jan 11, 2027, +10, Balance 10');
  expect(await screen.findByText('Earned 10 points')).toBeOnTheScreen();
});

test('a ready reward says to show it, but not from a saved copy', async () => {
  const { customer } = await regularWith(100);
  await openApp(customer, '/points');
  await screen.findByText('Show this to your barber to claim it');
  expect(screen.queryByText('Redeem reward')).not.toBeOnTheScreen();
  setNetwork(false);
  expect(screen.queryByText(/^Show this/)).not.toBeOnTheScreen();
});

test('a customer with no shop is pointed to Discover', async () => {
  await openApp(await seed.customer(), '/points');
  expect(
    await screen.findByRole('button', { name: 'Find a barber' }),
  ).toBeOnTheScreen();
});

test('the agenda redeems beside a visit only once it is closed, so that a free cut is not counted as paid', async () => {
  const { barber, link, deltas } = await regularWith(100);
  const { id: appointmentId } = await barber.api.requestAppointment({
    ...link,
    serviceId: barber.serviceId,
    startAt: at(11, '07:45'),
  });
  await openApp(barber);
  await screen.findByText('Reward ready');
  expect(screen.queryByText('Redeem reward')).not.toBeOnTheScreen();

  await barber.api.setAppointmentStatus({ appointmentId, status: 'completed' });
  await tap('Redeem reward for Ana Souza');
  await tap('Redeem 100 points');
  await screen.findByText('Reward redeemed');
  expect(await deltas()).toEqual([-100, 10, 100]);
});

test('the barber redeems once although the answer is lost, and undoes it', async () => {
  const { barber, deltas, history } = await regularWith(250);
  await openApp(barber, history);
  await tap('Redeem reward for Ana Souza');
  await tap('Not now');
  expect(await deltas()).toEqual([250]);

  failCalls('answer_lost', ['redeemReward']);
  await tap('Redeem reward for Ana Souza');
  await tap('Redeem 100 points');
  await screen.findByText('The server took too long to answer');
  failCalls(null);
  await screen.findByText('Ana Souza has 150 points left');

  await tap(/^Undo the redemption/);
  await tap('Give back 100 points');
  await screen.findByText('Redemption undone');
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
  expect(await deltas()).toEqual([100, -100, 250]);
});

test('an adjustment is refused in words until it is right', async () => {
  const { barber, deltas, history } = await regularWith(30);
  await openApp(barber, history);
  await tap('Adjust points');
  await tap('Add points');
  await screen.findByText('A reason is required');
  await fillIn('Reason', 'Counted twice');
  for (const [typed, message] of [
    ['0', 'An adjustment of 0 points would change nothing'],
    ['2.5', 'Points must be a whole number'],
    ['-5', 'Points cannot be negative'],
    ['9999999', /^Points must be between/],
  ] as const) {
    await fillIn('Points', typed);
    await screen.findByText(message);
  }

  await tap('Take off');
  await fillIn('Points', '40');
  await tap('Take off 40 points');
  await screen.findByRole('alert', { name: /cannot go below 0/ });
  expect(await deltas()).toEqual([30]);

  await tap('Add', 'tab');
  await fillIn('Points', ' 1,000 ');
  await tap('Add 1,000 points');
  await screen.findByText('Balance 1,030');
  expect(screen.getByText('Counted twice')).toBeOnTheScreen();
});

test('points cannot be changed offline', async () => {
  const { barber, history } = await regularWith(100);
  await openApp(barber, history);
  await screen.findByText('Reward ready');
  setNetwork(false);
  for (const name of ['Redeem reward for Ana Souza', 'Adjust points'])
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test.each([
  [/^Keep everyone/, 'Raise and keep progress', 150],
  [/^Leave balances/, 'Raise without adjusting', 100],
])(
  'a higher threshold is reviewed first: %s',
  async (choice, save, balance) => {
    const { barber, link } = await regularWith(100);
    await openApp(barber, '/shop/points');
    await fillIn('Points per reward', '150');
    await screen.findAllByText('A reward every 15 visits');
    await tap('Save');
    await screen.findByText(/rewards will take more visits/);
    await tap(choice);
    await screen.findByText(`100 of 100 becomes ${balance} of 150`);
    await tap(save);
    await screen.findByText('Points program saved');
    expect(await barber.api.readLedger(link)).toMatchObject({
      balance,
      pointsRewardThreshold: 150,
    });
  },
);

test("a service's points are changed from the program", async () => {
  await openApp(await seed.shop(), '/shop/points');
  await tap('Haircut');
  await fillIn('Points per visit', '25');
  await tap('Save points');
  expect(await screen.findByText('+25')).toBeOnTheScreen();
});

test("the overview's lists open their customers", async () => {
  const { barber } = await regularWith(90);
  await openApp(barber, '/shop/points/overview');
  await screen.findByText('Nobody has a reward ready');
  await tap('One visit away, 1 customer');
  await tap(/^Ana Souza/);
  expect(
    await screen.findByText('10 points to go · about 1 more visit'),
  ).toBeOnTheScreen();
});
