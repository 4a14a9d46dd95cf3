import type { Page } from '@playwright/test';
import {
  everyDay,
  expect,
  expectAccessible,
  inDays,
  openApp,
  test,
} from './harness';

const LONG_NAME =
  'Maximiliana Wolfeschlegelsteinhausenbergerdorff-Fitzgerald de la Cruz';
const LONG_SHOP =
  'The Right Honourable Gentlemen’s Grooming Emporium & <b>Shave</b> Parlour';
const PROFILE = [
  '/profile',
  '/profile/details',
  '/profile/notifications',
  '/profile/password',
  '/profile/credits',
  '/profile/email',
  '/profile/calendar',
  '/profile/delete',
  '/inbox',
];

async function inspect(page: Page, paths: string[]) {
  for (const path of paths) {
    await test.step(path, async () => {
      await page.goto(path);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(
        page.getByLabel(/^Loading/).filter({ visible: true }),
      ).toHaveCount(0);
      expect(new URL(page.url()).pathname).toBe(path.split('?')[0]);
      await expectAccessible(page);
    });
  }
}

for (const [title, options] of Object.entries({
  'a small phone in another zone': {
    viewport: { width: 320, height: 568 },
    timezoneId: 'Asia/Kolkata',
  },
  'a dark desktop window': {
    viewport: { width: 1280, height: 800 },
    colorScheme: 'dark' as const,
  },
})) {
  test.describe(`with long names on ${title}, every screen is accessible and unclipped`, () => {
    test.use({
      ...options,
      geolocation: { latitude: -41.29, longitude: 174.78 },
      permissions: ['geolocation'],
    });
    test.slow();

    test('before there is a role or a shop', async ({ page, seed }) => {
      await inspect(page, [
        '/',
        '/sign-up',
        '/sign-in',
        '/email-link',
        '/link?code=unknown',
        '/discover',
        '/unsubscribe',
      ]);
      const newcomer = await seed.account(null, LONG_NAME);
      await openApp(page, newcomer);
      await inspect(page, ['/role']);
      await newcomer.api.chooseRole({ role: 'barber' });
      await openApp(page, newcomer);
      await inspect(page, ['/setup']);
    });

    for (const role of ['barber', 'customer'] as const) {
      test(`for a ${role}`, async ({ page, seed }) => {
        const barber = await seed.shop({
          name: LONG_SHOP,
          barberName: LONG_NAME,
          rewardDescription: LONG_SHOP,
          lat: -41.29,
          lng: 174.78,
          service: { name: LONG_SHOP, priceCents: 123_456 },
          blocks: everyDay('00:00', '24:00'),
        });
        const customer = await seed.customer(LONG_NAME);
        const { shopId, serviceId } = barber;
        const link = { shopId, customerId: customer.id };
        const { id } = await customer.api.requestAppointment({
          serviceId,
          startAt: inDays(2, '22:00'),
          note: LONG_NAME,
        });
        const visit = await barber.api.requestAppointment({
          ...link,
          serviceId,
          startAt: inDays(0, '00:00'),
        });
        await barber.api.setAppointmentStatus({
          appointmentId: visit.id,
          status: 'completed',
        });
        await barber.api.adjustPoints({ ...link, delta: 100, note: LONG_SHOP });

        const own = {
          barber: [
            ...[
              '/agenda',
              '/agenda/new',
              `/appointments/${id}/move`,
              '/customers',
              `/customers/${customer.id}`,
            ],
            ...[
              '',
              '/services',
              '/hours',
              '/settings',
              '/location',
              '/points',
              '/points/overview',
              '/link',
              '/takings',
              '/team',
              `/team/${shopId}`,
              '/transfer',
              '/import/customers',
              '/import/appointments',
            ].map((page) => `/shop${page}`),
          ],
          customer: [
            ...[
              '/home',
              '/discover',
              '/appointments',
              '/points',
              '/invite',
              `/booked/${id}`,
            ],
            ...[
              '',
              '/book',
              `/book?serviceId=${serviceId}&appointmentId=${id}`,
            ].map((page) => `/shops/${shopId}${page}`),
          ],
        };
        await openApp(page, { barber, customer }[role]);
        await inspect(page, [
          ...own[role],
          `/appointments/${id}`,
          `/appointments/${visit.id}`,
          `/points/${shopId}/${customer.id}`,
          ...PROFILE,
        ]);
      });
    }
  });
}
