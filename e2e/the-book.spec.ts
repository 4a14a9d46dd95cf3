import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { seeding } from '../server/test/seeding';
import {
  atLocal,
  button,
  everyDay,
  expect,
  expectAccessible,
  field,
  MIDDAY_ZONE,
  openApp,
  shown,
  tap,
  test,
} from './harness';

test.use({ timezoneId: MIDDAY_ZONE });

/** Today's agenda, with a guest's haircut at each of the given times. */
async function openDay(
  page: Page,
  seed: ReturnType<typeof seeding>,
  visits: Record<string, string>,
) {
  const barber = await seed.shop({
    timeZone: MIDDAY_ZONE,
    blocks: everyDay('08:00', '20:00'),
  });
  const { api, shopId, serviceId } = barber;
  await api.offerService({
    shopId,
    name: 'Beard',
    durationMin: 15,
    priceCents: 800,
    points: 5,
  });
  const book = (fullName: string, startAt: string) =>
    api.requestAppointment({ serviceId, startAt, guest: { fullName } });
  for (const [name, time] of Object.entries(visits))
    await book(name, atLocal(time));
  await openApp(page, barber, '/agenda');
  return {
    ...barber,
    book,
    all: async () => (await api.listAppointments({})).items,
  };
}

const entry = (name: string) => new RegExp(`^\\d+:\\d\\d.[AP]M, ${name},`);

test('a service is added in 4 taps, and a visit in the way can be pushed', async ({
  page,
  seed,
}) => {
  const { all } = await openDay(page, seed, { Ana: '16:00', Ben: '16:45' });
  await tap(page, entry('Ana'), 'Edit', 'Add Beard', 'Save');
  await expect(shown(page, '$28.00')).toBeVisible();
  await tap(page, 'Edit', 'Add Beard', 'Save');
  await expect(shown(page, 'The next visit is in the way')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Push the next');
  await expect(shown(page, /moved your Haircut to .* 5:00.PM/)).toBeVisible();
  expect(await all()).toMatchObject([
    { durationMin: 60, priceCents: 3600 },
    { startAt: atLocal('17:00') },
  ]);
});

test('running late takes 4 taps, and leaves a message for each guest who is pushed', async ({
  page,
  seed,
}) => {
  const { all } = await openDay(page, seed, {
    Ana: '16:00',
    Ben: '16:30',
    Cy: '18:00',
  });
  await tap(page, entry('Ana'), 'Running late', '15 min');
  await expect(shown(page, /4:30.PM → 4:45.PM/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Push and tell them');
  await expect(button(page, 'WhatsApp to Ben')).toBeVisible();
  await expectAccessible(page);
  await page.waitForFunction(() =>
    localStorage['offline-cache']?.includes('"news":"moved"'),
  );
  await page.goto('/agenda');
  await expect(button(page, 'WhatsApp to Ben')).toBeVisible();
  expect((await all()).map(({ startAt }) => startAt)).toEqual(
    ['16:00', '16:45', '18:00'].map((time) => atLocal(time)),
  );
});

test('a walk-in is squeezed into 20 minutes with one more tap', async ({
  page,
  seed,
}) => {
  const { all } = await openDay(page, seed, { Ana: '16:00', Ben: '16:50' });
  await tap(page, /^Book at 4:30.PM/);
  await page.getByLabel('Name or phone').fill('Wally');
  await tap(page, /as a new guest$/);
  await expectAccessible(page);
  await tap(page, 'Shorten to 20 min', 'Book');
  await expect(button(page, entry('Wally'))).toBeVisible();
  expect((await all())[1]).toMatchObject({ durationMin: 20, priceCents: 2000 });
});

test('a regular is repeated in 5 taps, past a date that clashes', async ({
  page,
  seed,
}) => {
  const { all, book } = await openDay(page, seed, { Ana: '16:00' });
  await book('Ben', atLocal('16:00', 14));
  await tap(page, entry('Ana'), 'Repeat', '2 weeks', '6 visits');
  await expect(shown(page, 'Taken')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Book 5 visits');
  await expect.poll(all).toHaveLength(7);
});

test('a visit from last week is entered as a booking', async ({
  page,
  seed,
}) => {
  const { all } = await openDay(page, seed, {});
  await tap(page, 'Previous week', 'New appointment');
  await page.getByLabel('Name or phone').fill('Wally');
  await page.getByLabel(/^Type any time/).fill('3:30');
  await expect(shown(page, /^Read as 3:30.PM$/)).toBeVisible();
  await tap(page, /as a new guest$/, 'Book');
  await expect.poll(all).toMatchObject([{ startAt: atLocal('15:30', -7) }]);
});

test('a messy day is completed, closed and corrected, and its takings add up', async ({
  page,
  seed,
}) => {
  await openDay(page, seed, {
    Ana: '08:00',
    Ben: '09:00',
    Cy: '10:00',
    Dee: '10:30',
    Ed: '11:00',
  });
  await tap(page, entry('Ana'), 'Complete', 'Complete visit');
  await expect(shown(page, 'Paid')).toBeVisible();
  await tap(page, 'Back', entry('Ben'), 'Complete');
  await page.getByLabel(/^Amount taken/).fill('25,50');
  await expectAccessible(page);
  await tap(page, 'Complete visit');
  await expect(shown(page, '$25.50')).toBeVisible();
  await tap(page, 'Back');
  await expectAccessible(page);

  await tap(page, 'Close the day');
  await page
    .getByRole('radiogroup', { name: 'Cy' })
    .getByRole('radio', { name: 'No-show' })
    .click();
  await expectAccessible(page);
  await tap(page, 'Complete 2 visits · $40.00');
  await expect(shown(page, '$85.50 taken')).toBeVisible();

  await tap(page, 'Finished earlier (5)', entry('Cy'), 'Correct');
  await expectAccessible(page);
  await tap(page, 'Save correction');
  await expect(shown(page, '1 visit · 0 no-shows')).toBeVisible();

  await tap(page, 'Back', 'Shop', 'Takings');
  await expect(shown(page, '$105.50').first()).toBeVisible();
  await expect(shown(page, /^5 visits · 0 no-shows/)).toBeVisible();
  await expectAccessible(page);
});

test('a second tap reaches neither the next request nor a sheet that has just opened', async ({
  page,
  seed,
}) => {
  const { serviceId, all } = await openDay(page, seed, { Ana: '08:00' });
  for (const days of [1, 2])
    await (
      await seed.customer()
    ).api.requestAppointment({ serviceId, startAt: atLocal('10:00', days) });

  /** The page's own timer spaces the taps, which a busy machine cannot stretch past its other timers. */
  async function doubleTap(name: string | RegExp) {
    await button(page, name).click({ trial: true });
    await button(page, name).evaluate(async (element: HTMLElement) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const pause = new Promise((resume) => setTimeout(resume, 400));
      element.click();
      await pause;
      (
        document.elementFromPoint(x + width / 2, y + height / 2) as HTMLElement
      ).click();
    });
  }

  await expect(button(page, 'Needs answer (2)')).toBeVisible();
  await doubleTap(/^Confirm Cam/);
  await tap(page, entry('Ana'));
  await doubleTap('Cancel');
  await tap(page, 'Keep appointment');
  expect((await all()).map(({ status }) => status)).toEqual([
    'confirmed',
    'confirmed',
    'requested',
  ]);
});

test('a pasted list is previewed and imported with its stamps, and comes out again', async ({
  page,
  seed,
}) => {
  await openApp(page, await seed.shop(), '/customers');
  await tap(page, 'Import your customers');
  const rows = Array.from(
    { length: 399 },
    (_, nth) => `Client ${nth};202555${1000 + nth};${nth % 90}`,
  );
  await field(page, 'Or paste a list').fill(
    ['Nome;Celular;Saved up', 'Zoë;ask her;40', ...rows].join('\n'),
  );
  await tap(page, 'Read this list', 'Saved up', 'Points');
  await expect(shown(page, 'Zoë · 40 points')).toBeVisible();
  await expect(shown(page, /^Row 2: “ask her” is not a phone/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Import 400 customers');
  await expect(button(page, /^Client 1, .*1 point$/)).toBeVisible();
  const download = page.waitForEvent('download');
  await tap(page, 'Shop', 'Import and export');
  await button(page, 'Customers').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(
    /Zoë.*,40,/,
  );
});
