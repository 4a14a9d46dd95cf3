import {
  type ApiClient,
  CALL_NAMES,
  type CallName,
  contract,
} from '@barbershop/core/contract';
import { type Call, pathParameters } from '@barbershop/core/contract/call';
import { calendarDate } from '@barbershop/core/contract/fields';
import { describe, expect, test } from 'vitest';
import { teamShop } from './team-world';
import { at, startWorld } from './world';

const world = await startWorld();
const shop = await teamShop(world, ['Guarded Staff', 'Former Member'], {
  name: 'Guarded Shop',
  referralPoints: 5,
});
const {
  shopId,
  serviceId,
  team: [member, former],
} = shop;
const regular = await shop.client('Guarded Regular');
const appointment = await regular.api.requestAppointment({
  serviceId,
  startAt: at(12, '09:00'),
});
const walkIn = await shop.api.addGuest({ shopId, fullName: 'Guarded Guest' });
await shop.api.editStaff({ staffId: former.staffId, active: false });

/** A valid value for every required field of the contract. A new field must be added here. */
const SAMPLES: Record<string, unknown> = {
  shopId,
  serviceId,
  customerId: regular.id,
  appointmentId: appointment.id,
  transactionId: appointment.id,
  guestId: walkIn.id,
  staffId: shopId,
  photoId: shopId,
  beforeServiceId: null,
  waitId: (
    await regular.api.joinWaitlist({ shopId, serviceId, date: '2027-01-13' })
  ).id,
  timeOffId: (
    await shop.api.takeTimeOff({
      staffId: shopId,
      startAt: at(20, '09:00'),
      endAt: at(20, '10:00'),
    })
  ).id,
  slug: (await shop.api.editShop({ shopId, discoverable: false })).slug,
  appointmentIds: [appointment.id],
  visits: [{ appointmentId: appointment.id, status: 'cancelled' }],
  date: '2027-01-12',
  startAt: at(12, '11:00'),
  endAt: at(12, '12:00'),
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
  base64: 'AA',
  lat: 38.9,
  lng: -77.03,
  wantsReward: false,
  everyWeeks: 1,
  count: 1,
  minutes: 5,
  fileName: 'a.csv',
  data: 'U2Ft',
  subject: 'customers',
};

function inputFor(name: CallName) {
  const { shape } = (contract[name] as Call).input;
  const required = Object.keys(shape).filter(
    (key) =>
      ['closed', 'serviceId'].includes(key) ||
      !shape[key].safeParse(undefined).success,
  );
  return Object.fromEntries(
    required.map((key) => [
      key,
      shape[key] === calendarDate ? SAMPLES.date : SAMPLES[key],
    ]),
  );
}

const statusOf = (api: ApiClient, name: CallName, more = {}) =>
  api[name]({ ...inputFor(name), ...more } as never).then(
    () => 200,
    (error) => error.status ?? error,
  );
const namesAThing = (name: CallName) =>
  Object.keys(inputFor(name)).some((key) => /Id$|slug/.test(key));
const callsWhere = (holds: (call: Call) => unknown) =>
  CALL_NAMES.filter((name) => holds(contract[name]))
    .sort()
    .join(' ');

async function guestOf({ api, shopId }: { api: ApiClient; shopId: string }) {
  const { id } = await api.addGuest({ shopId, fullName: 'Other Guest' });
  return world.as(
    (await api.makePrivateLink({ shopId, customerId: id })).token,
  );
}

const rival = await teamShop(world, ['Rival Staff']);
const customer = await world.customer();
const undecided = await world.account(null);

test('only these calls need no token', () => {
  expect(callsWhere(({ access }) => access === 'public')).toBe(
    'bookAsVisitor checkHealth confirmEmail describeApi previewSignInLink readCalendarFeed readPhoto redeemSignInLink sendSignInLink settleCall signIn signUp stopMail',
  );
  expect(callsWhere(({ access }) => access === 'anyone')).toBe(
    'discoverShops findPlaces listBookingWarnings listDays listServices listSlots listStaff previewInvite readBaseMap readHours readPublicShop readShop readSurroundings searchShops surveyShops',
  );
});

test("a guest's link opens only these others", () => {
  expect(
    callsWhere(({ access, guests }) => guests && access !== 'anyone'),
  ).toBe(
    'askForReward countAppointments deleteAccount exportAppointment joinWaitlist leaveWaitlist listAppointments listPointsCards listWaits moveAppointment readAppointment readLedger readProfile requestAppointment setAppointmentStatus',
  );
});

test("staff do not see others' takings, give personal codes, or touch others' time", async () => {
  expect([
    await statusOf(member.api, 'readTakings', { staffId: shopId }),
    await statusOf(member.api, 'issueInvite', { guestId: walkIn.id }),
    await statusOf(member.api, 'takeTimeOff'),
    await statusOf(member.api, 'dropTimeOff'),
    await statusOf(member.api, 'applyHoursChange', { blocks: [] }),
  ]).toEqual([403, 403, 403, 403, 403]);
});

describe.each(CALL_NAMES.filter((name) => contract[name].access !== 'public'))(
  '%s',
  (name) => {
    const call: Call = contract[name];
    const { access } = call;
    const role = ['owner', 'staff'].includes(access) ? 'barber' : access;
    const strangers = [
      ...(role === 'customer' ? [] : [rival, rival.team[0], former]),
      ...(role === 'barber' ? [] : [customer]),
    ];

    test('refuses a made-up token, and shows nobody what is hidden', async () => {
      expect(await statusOf(world.as('made-up'), name)).toBe(401);
      if (access !== 'anyone' || namesAThing(name))
        expect(await statusOf(world.nobody, name)).toBe(
          access === 'anyone' ? 404 : 401,
        );
    });

    if (role !== 'account' && role !== 'anyone') {
      test('refuses the wrong role', async () => {
        expect(await statusOf(undecided.api, name)).toBe(403);
        if (role !== 'member')
          expect(
            await statusOf(role === 'barber' ? regular.api : shop.api, name),
          ).toBe(403);
        if (access === 'owner')
          expect(await statusOf(member.api, name)).toBe(403);
      });
    }

    if (!call.guests && access !== 'anyone') {
      test("refuses a guest's link", async () => {
        expect(await statusOf(await guestOf(shop), name)).toBe(403);
      });
    }

    if (namesAThing(name)) {
      test("answers strangers, other shops' staff and former members as if the thing were not there", async () => {
        expect(call.input.safeParse(inputFor(name)).error).toBeUndefined();
        for (const stranger of strangers)
          expect(
            stranger === rival.team[0] && access === 'owner'
              ? [403, 404]
              : [404],
          ).toContain(await statusOf(stranger.api, name));
        if (call.guests)
          expect(await statusOf(await guestOf(rival), name)).toBe(404);
        if (call.guests && /:(appointment|customer|wait)Id/.test(call.path))
          expect(await statusOf(await guestOf(shop), name)).toBe(404);
      });
    }

    if (role === 'barber' && pathParameters(call).includes('customerId')) {
      test("does not reach another shop's customer through one's own shop", async () => {
        expect(await statusOf(rival.api, name, { shopId: rival.shopId })).toBe(
          404,
        );
      });
    }

    if (
      call.method === 'GET' &&
      !namesAThing(name) &&
      call.input.safeParse(inputFor(name)).success
    ) {
      test("shows a stranger nothing of someone else's", async () => {
        for (const { api } of strangers)
          expect(
            JSON.stringify(await api[name](inputFor(name) as never)),
          ).not.toContain('Guarded');
      });
    }
  },
);

test('the OpenAPI document describes every call', async () => {
  const { paths } = (await world.nobody.describeApi({})) as any;
  const described = Object.values(paths).flatMap((methods: any) =>
    Object.values(methods).map((operation: any) => operation.operationId),
  );
  expect(described.sort()).toEqual([...CALL_NAMES].sort());
});
