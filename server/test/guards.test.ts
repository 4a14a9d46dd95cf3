import {
  CALL_NAMES,
  contract,
  type ApiClient,
  type CallName,
} from '@barbershop/core/contract';
import { pathParameters, type Call } from '@barbershop/core/contract/call';
import { describe, expect, test } from 'vitest';
import { at, refusal, startWorld } from './world';

const world = await startWorld();
const barber = await world.shop({ name: 'Guarded Shop' });
const regular = await world.customer('Guarded Regular');
const { shopId, serviceId } = barber;
const appointment = await regular.api.requestAppointment({
  serviceId,
  startAt: at(12, '09:00'),
});
await barber.api.editShop({ shopId, discoverable: false });

const strangers = {
  barber: await world.shop(),
  customer: await world.customer(),
};
const undecided = await world.account(null);

/** A valid value for every required field of the contract. A new field must be added here. */
const SAMPLES: Record<string, unknown> = {
  shopId,
  serviceId,
  customerId: regular.id,
  appointmentId: appointment.id,
  transactionId: appointment.id,
  date: '2027-01-12',
  startAt: at(12, '11:00'),
  from: at(11, '00:00'),
  to: at(18, '00:00'),
  status: 'cancelled',
  closed: true,
  name: 'Name',
  fullName: 'Name',
  durationMin: 30,
  priceCents: 100,
  points: 1,
  delta: 1,
  threshold: 150,
  group: 'ready',
  note: 'Note',
  blocks: [],
  base64: null,
  lat: 38.9,
  lng: -77.03,
};

function inputFor(name: CallName) {
  const { input }: Call = contract[name];
  const required = Object.keys(input.shape).filter(
    (key) => key === 'closed' || !input.shape[key].safeParse(undefined).success,
  );
  return Object.fromEntries(required.map((key) => [key, SAMPLES[key]]));
}

const statusOf = async (api: ApiClient, name: CallName) =>
  (await refusal(api[name](inputFor(name) as never))).status;
const guarded = CALL_NAMES.filter((name) => contract[name].access !== 'public');
const namesAThing = (name: CallName) =>
  Object.keys(inputFor(name)).some((key) => key.endsWith('Id'));

test('only these calls are public', () => {
  expect(CALL_NAMES.filter((name) => !guarded.includes(name)).sort()).toEqual([
    'checkHealth',
    'confirmEmail',
    'describeApi',
    'readPhoto',
    'redeemSignInLink',
    'sendSignInLink',
    'signIn',
    'signUp',
  ]);
});

describe.each(guarded)('%s', (name) => {
  const call: Call = contract[name];
  const role = call.access === 'owner' ? 'barber' : call.access;

  test('refuses nobody, and a made-up token', async () => {
    expect([
      await statusOf(world.nobody, name),
      await statusOf(world.as('made-up'), name),
    ]).toEqual([401, 401]);
  });

  if (role !== 'account') {
    test('refuses the wrong role', async () => {
      expect(await statusOf(undecided.api, name)).toBe(403);
      if (role !== 'member')
        expect(
          await statusOf(role === 'barber' ? regular.api : barber.api, name),
        ).toBe(403);
    });
  }

  if (namesAThing(name)) {
    test("answers a stranger as if someone else's things were not there", async () => {
      expect(call.input.safeParse(inputFor(name)).error).toBeUndefined();
      for (const [strangerRole, { api }] of Object.entries(strangers)) {
        if (role === 'member' || role === strangerRole)
          expect(await statusOf(api, name)).toBe(404);
      }
    });
  }

  if (call.access === 'owner' && pathParameters(call).includes('customerId')) {
    test("does not reach another shop's customer through one's own shop", async () => {
      const input = { ...inputFor(name), shopId: strangers.barber.shopId };
      expect(
        (await refusal(strangers.barber.api[name](input as never))).status,
      ).toBe(404);
    });
  }

  if (
    call.method === 'GET' &&
    !namesAThing(name) &&
    call.input.safeParse(inputFor(name)).success
  ) {
    test("shows a stranger nothing of someone else's", async () => {
      for (const [strangerRole, { api }] of Object.entries(strangers)) {
        if ((role === 'barber' || role === 'customer') && role !== strangerRole)
          continue;
        expect(
          JSON.stringify(await api[name](inputFor(name) as never)),
        ).not.toContain('Guarded');
      }
    });
  }
});

test('the OpenAPI document describes every call', async () => {
  const { paths } = (await world.nobody.describeApi({})) as any;
  const described = Object.values(paths).flatMap((methods: any) =>
    Object.values(methods).map((operation: any) => operation.operationId),
  );
  expect(described.sort()).toEqual([...CALL_NAMES].sort());
});
