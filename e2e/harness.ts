import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as plainTest,
} from '@playwright/test';
import { httpClient } from '../server/test/http-client';
import { type Account, PASSWORD, seeding } from '../server/test/seeding';

export { expect };
export { everyDay, PASSWORD } from '../server/test/seeding';

/** The server's clock is the real one: `inDays(1, '10:00')` is tomorrow morning, in UTC. */
export function inDays(days: number, time: string) {
  const date = new Date(Date.now() + days * 86_400_000)
    .toISOString()
    .slice(0, 10);
  return new Date(`${date}T${time}Z`).toISOString();
}

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Taps each in turn, so the number of names is the number of taps. */
export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    const dialog = page.getByRole('dialog').last();
    const named = (within: Page | Locator) =>
      (['button', 'radio', 'checkbox', 'switch', 'tab'] as const)
        .map((role) => within.getByRole(role, { name, exact: true }))
        .reduce((either, other) => either.or(other));
    await named((await dialog.count()) ? dialog : page).click();
  }
}

/** A zone in which it is now early afternoon, so that today has hours both behind and ahead. */
export const MIDDAY_ZONE = [
  'Pacific/Honolulu',
  'America/Phoenix',
  'America/Bogota',
  'America/Sao_Paulo',
  'Africa/Abidjan',
  'Africa/Nairobi',
  'Asia/Dhaka',
  'Asia/Tokyo',
  'Pacific/Tarawa',
].find((timeZone) =>
  /^1[234]/.test(new Date().toLocaleTimeString('en-GB', { timeZone })),
)!;

/** The instant at which the clocks of `MIDDAY_ZONE` read `time`, today or some days on. */
export function atLocal(time: string, days = 0) {
  const timeZone = MIDDAY_ZONE;
  const offset =
    new Date()
      .toLocaleString('en', { timeZone, timeZoneName: 'longOffset' })
      .split('GMT')[1] || 'Z';
  const date = new Date(Date.now() + days * 86_400_000).toLocaleDateString(
    'sv-SE',
    { timeZone },
  );
  return new Date(`${date}T${time}${offset}`).toISOString();
}

export async function signUp(
  page: Page,
  fullName: string,
  role: 'Barber' | 'Customer',
) {
  await field(page, 'Full name').fill(fullName);
  await field(page, 'Email').fill(`${randomUUID()}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await tap(
    page,
    'Create account',
    role,
    `Continue as a ${role.toLowerCase()}`,
  );
}

/** Opens the app at `path`, signed in as `account`. */
export async function openApp(page: Page, account: Account, path = '/') {
  const profile = JSON.stringify(await account.api.readProfile({}));
  await page.goto('/api/v1/health');
  await page.evaluate((stored) => Object.assign(localStorage, stored) && null, {
    token: account.token,
    profile,
    owner: account.id,
  });
  await page.goto(path);
}

/** Controls that run off the side of the window, other than in a strip that scrolls sideways. */
function clippedControls(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null): boolean =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));
    return [
      ...document.querySelectorAll(
        'button, a, input, [role=button], [role=heading], [role=tab]',
      ),
    ]
      .filter((element) => {
        const { left, right, width } = element.getBoundingClientRect();
        const isOut = width > 0 && (left < -1 || right > window.innerWidth + 1);
        return (
          isOut &&
          !scrollsSideways(element) &&
          !element.closest('.leaflet-container')
        );
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });
}

/** With SCREENSHOTS set to a folder, it also saves a picture there. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  if (process.env.SCREENSHOTS)
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${basename(plainTest.info().file, '.spec.ts')}-${page.viewportSize()?.width}-${Date.now()}.png`,
    });
  expect(await clippedControls(page)).toEqual([]);
  const grave = violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  );
  expect(
    grave.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`),
    ),
  ).toEqual([]);
}

function watch(context: BrowserContext, origin: string, faults: string[]) {
  context.on('weberror', (error) =>
    faults.push(`Uncaught: ${error.error().stack}`),
  );
  context.on('console', (message) => {
    // The browser logs every refused or offline API call, which tests cause on purpose.
    const failedCall =
      message.text().startsWith('Failed to load resource') &&
      message.location().url.includes('/api/');
    // It also asks for the page's icon at each change of address, offline too.
    const iconOffline =
      message.text().includes('ERR_INTERNET_DISCONNECTED') &&
      message.location().url.endsWith('/icon-192.png');
    if (
      ['error', 'warning'].includes(message.type()) &&
      !failedCall &&
      !iconOffline
    )
      faults.push(`Console: ${message.text()}`);
  });
  context.on('request', (request) => {
    if (
      request.url().startsWith('http') &&
      new URL(request.url()).origin !== origin
    )
      faults.push(`Outside request: ${request.url()}`);
  });
}

/** Every test fails on a console error or warning, or on a request to another host. */
export const test = plainTest.extend<{
  faults: string[];
  /** Accounts and shops, made through the API. All tests share one server. */
  seed: ReturnType<typeof seeding>;
  /** A page in a browser of its own, for a second person. */
  anotherPage: (options?: BrowserContextOptions) => Promise<Page>;
}>({
  faults: [
    async ({ context, baseURL }, use) => {
      const faults: string[] = [];
      watch(context, baseURL!, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
  seed: ({ baseURL }, use) =>
    use(seeding((token) => httpClient(baseURL!, token))),
  anotherPage: async ({ browser, baseURL, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watch(context, baseURL!, faults);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },
});
