import { randomUUID } from 'node:crypto';
import { CALL_NAMES, type CallName, contract } from '@barbershop/core/contract';
import type { Call } from '@barbershop/core/contract/call';
import { afterAll, expect, test, vi } from 'vitest';
import { issueCode } from '../models/accounts/mailed-codes';
import { contentsOf, samplePhoto } from './full-book';
import { startMailbox } from './mailbox';
import { linkIn } from './outbox';
import { PASSWORD } from './seeding';
import { teamShop } from './team-world';
import { at, everyDay, startWorld } from './world';

const mailbox = await startMailbox();
const world = await startWorld({ smtpUrl: mailbox.smtpUrl });
afterAll(mailbox.close);
const base64 = await samplePhoto();
const file = (text: string) => Buffer.from(text).toString('base64');
const newEmail = () => `${randomUUID()}@example.com`;

async function newScene() {
  const shop = await teamShop(world, [], { referralPoints: 5 });
  const { api, shopId, serviceId } = shop;
  const customer = await shop.client();
  await api.adjustPoints({ ...customer.link, delta: 300, note: 'Stamps' });
  const { id: appointmentId } = await shop.book(at(12, '09:00'), customer.link);
  const values: Record<string, unknown> = {
    ...customer.link,
    serviceId,
    appointmentId,
    base64,
    id: randomUUID(),
    callId: randomUUID(),
    staffId: (await api.addStaff({ shopId, name: 'Bo' })).id,
    email: newEmail(),
    password: PASSWORD,
    name: 'Name',
    fullName: 'Name',
    phone: '2025550123',
    role: 'customer',
    upTo: 1,
    address: '1 Main St',
    lat: 38.9,
    lng: -77.03,
    durationMin: 30,
    priceCents: 100,
    points: 1,
    beforeServiceId: null,
    blocks: [],
    date: '2027-01-14',
    startAt: at(13, '11:00'),
    endAt: at(13, '12:00'),
    status: 'cancelled',
    wantsReward: true,
    delta: 1,
    note: 'Note',
    everyWeeks: 1,
    count: 2,
    minutes: 5,
    fileName: 'a.csv',
  };
  const guestId = (await api.addGuest({ shopId, fullName: 'Gus' })).id;
  return {
    ...shop,
    customer,
    values,
    guestId,
    guest: { shopId, customerId: guestId },
  };
}
type Scene = Awaited<ReturnType<typeof newScene>>;

async function signedUp() {
  const email = newEmail();
  const { token } = await world.nobody.signUp({
    email,
    password: PASSWORD,
    fullName: 'Ana',
  });
  const { code } = await vi.waitFor(
    () => linkIn(mailbox.mailTo(email), '/confirm-email'),
    20_000,
  );
  return { email, code, by: world.as(token) };
}
async function withMailedLink() {
  const email = newEmail();
  await world.nobody.sendSignInLink({ email });
  return { code: linkIn(mailbox.mailTo(email), '/link').code };
}
const asCustomer = ({ customer }: Scene) => ({ by: customer.api });
const onGuest = ({ guest }: Scene) => guest;
const pastVisit = ({ book }: Scene) => book(at(11, '07:00'));

/** Who makes a call, where it is not the owner, and what it takes beyond the scene's values. */
const PREPARED: Partial<Record<CallName, (scene: Scene) => any>> = {
  signIn: async () => ({ email: (await signedUp()).email }),
  previewSignInLink: withMailedLink,
  redeemSignInLink: withMailedLink,
  confirmEmail: async () => ({ code: (await signedUp()).code }),
  editProfile: () => ({ fullName: 'Anna' }),
  chooseRole: async () => ({ by: (await world.account(null)).api }),
  setPassword: async () => ({
    by: (await signedUp()).by,
    currentPassword: PASSWORD,
    password: `${PASSWORD}!`,
  }),
  changeEmail: async () => ({ by: (await signedUp()).by, password: PASSWORD }),
  stopMail: async ({ customer }) => ({
    code: await issueCode(
      world.backend.database.db,
      'unsubscribe',
      { email: customer.email, profileId: customer.id },
      world.backend.clock(),
    ),
  }),
  dropGalleryPhoto: async ({ api, shopId }) => ({
    photoId: (await api.addGalleryPhoto({ shopId, base64 })).gallery[0].id,
  }),
  openShop: async () => ({ by: (await world.account('barber')).api }),
  editShop: () => ({ pointsRewardThreshold: 150, keepProgress: true }),
  followShop: async () => ({ by: (await world.customer()).api }),
  unfollowShop: asCustomer,
  editService: () => ({ priceCents: 900 }),
  withdrawService: ({ beardId }) => ({ serviceId: beardId }),
  setHours: () => ({ blocks: everyDay('08:00', '20:00') }),
  setException: () => ({ closed: true }),
  previewHoursChange: () => ({ blocks: [] }),
  applyHoursChange: () => ({ blocks: everyDay('08:00', '20:00') }),
  requestAppointment: ({ customer, serviceId }) => ({
    by: customer.api,
    serviceId,
  }),
  askForReward: asCustomer,
  editCustomer: () => ({ notes: 'Short at the sides' }),
  removeCustomer: onGuest,
  mergeGuest: ({ guestId }) => ({ guestId }),
  makePrivateLink: onGuest,
  endPrivateLinks: onGuest,
  eraseGuest: onGuest,
  issueReferral: asCustomer,
  previewInvite: async ({ api, shopId }) => ({
    code: (await api.issueInvite({ shopId })).code,
  }),
  redeemInvite: async ({ api, shopId, guestId, customer }) => ({
    by: customer.api,
    code: (await api.issueInvite({ shopId, guestId })).code,
  }),
  undoRedemption: async ({ api, customer }) => ({
    transactionId: (await api.redeemReward(customer.link)).transactionId,
  }),
  undoThreshold: async ({ api, shopId }) =>
    void (await api.editShop({
      shopId,
      pointsRewardThreshold: 150,
      keepProgress: true,
    })),
  editStaff: () => ({ active: false }),
  dropTimeOff: async ({ api, shopId }) => ({
    timeOffId: (
      await api.takeTimeOff({
        staffId: shopId,
        startAt: at(20, '09:00'),
        endAt: at(20, '10:00'),
      })
    ).id,
  }),
  editAppointment: () => ({ durationMin: 45 }),
  correctAppointment: async (scene) => ({
    appointmentId: (await scene.complete(await pastVisit(scene))).id,
    status: 'no_show',
  }),
  declineRequests: async ({ customer, serviceId }) => ({
    appointmentIds: [
      (
        await customer.api.requestAppointment({
          serviceId,
          startAt: at(13, '10:00'),
        })
      ).id,
    ],
  }),
  closeDay: async (scene) => ({
    visits: [
      { appointmentId: (await pastVisit(scene)).id, status: 'completed' },
    ],
  }),
  joinWaitlist: ({ customer, serviceId }) => ({ by: customer.api, serviceId }),
  leaveWaitlist: async ({ customer, shopId, serviceId }) => ({
    waitId: (
      await customer.api.joinWaitlist({ shopId, serviceId, date: '2027-01-14' })
    ).id,
  }),
  bookAsVisitor: ({ serviceId }) => ({ serviceId }),
  adoptGuest: async ({ api, customer, guest }) => ({
    by: customer.api,
    token: (await api.makePrivateLink(guest)).token,
  }),
  importCustomers: () => ({ data: file('Name,Points\nSam,5') }),
  importAppointments: ({ serviceId }) => ({
    serviceId,
    data: file('Date,Time,Name\n2027-01-15,10:00,Sam'),
  }),
};

/** A repeat is counted, and gets a secret of its own, since the first one is kept only as a hash. */
const MAY_DIFFER = [
  'sequences',
  'rate_limits',
  'sessions',
  'mailed_codes',
  'mails',
  'invites',
];

/** A row that is replaced by its like gets a new id or count. */
const RENEWED = /"(revision|sequence|feed_hash|id|photo_id|photoId)": [^,}]+/g;

async function saved() {
  return Object.entries(await contentsOf(world.backend.database))
    .filter(([table]) => !MAY_DIFFER.includes(table))
    .flatMap(([table, rows]) =>
      rows.map((row) => `${table} ${row}`.replace(RENEWED, '')),
    )
    .sort();
}

/** The app takes "not signed in" for success after these. */
const END_THE_SIGN_IN = ['signOut', 'deleteAccount'];

test.each(CALL_NAMES.filter((name) => contract[name].method !== 'GET'))(
  '%s, sent again after its answer was lost, succeeds and saves nothing more',
  async (name) => {
    const scene = await newScene();
    const { shape } = (contract[name] as Call).input;
    const needed = Object.keys(shape).filter(
      (key) => key === 'id' || !shape[key].safeParse(undefined).success,
    );
    const { by = scene.api, ...more } = (await PREPARED[name]?.(scene)) ?? {};
    const send = () =>
      by[name]({
        ...Object.fromEntries(needed.map((key) => [key, scene.values[key]])),
        ...more,
      });

    await scene.api.listAppointments({});
    await send();
    // The agenda that was kept in memory must not outlive what the call changed.
    if (!END_THE_SIGN_IN.includes(name))
      expect(await scene.api.listAppointments({})).toEqual(
        await scene.api.listAppointments({ limit: 199 }),
      );
    const once = await saved();
    if (END_THE_SIGN_IN.includes(name))
      await expect(send()).rejects.toMatchObject({ status: 401 });
    else await send();
    expect(await saved()).toEqual(once);
    if ('id' in shape)
      expect(
        await world.nobody.settleCall({ callId: scene.values.id as string }),
      ).toEqual({ wentThrough: true });
  },
);
