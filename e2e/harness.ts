import AxeBuilder from '@axe-core/playwright';
import {
  expect,
  test as plainTest,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { httpClient } from '../server/test/http-client';
import { seeding, type Account } from '../server/test/seeding';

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

export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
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
      message.location().url.endsWith('/favicon.ico');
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
