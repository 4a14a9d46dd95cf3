import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { packageRoot } from '../../paths';
import { samplePhoto } from '../full-book';
import { morningIn, scratchPath, startServer, type Server } from '../program';

const INSTALL_MS = 1_200_000;

/** Without what the npm that runs these tests has set, as in a terminal of its own. */
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(lifecycle|package|config_local_prefix)|NODE_ENV|WIREIT_)/.test(
        name,
      ),
  ),
);

async function npm(cwd: string, ...args: string[]) {
  return (await promisify(execFile)('npm', args, { cwd, env })).stdout;
}

function newFolder(name: string) {
  const folder = scratchPath(name);
  mkdirSync(folder);
  return folder;
}

const SOURCES = {
  async 'the tarball'() {
    const folder = newFolder('packed');
    await npm(packageRoot, 'pack', '--pack-destination', folder);
    return join(folder, readdirSync(folder)[0]!);
  },
  // This installs the last commit, and builds it from nothing.
  'a git URL': async () =>
    `git+${pathToFileURL(packageRoot).href.replace(/\/$/, '')}`,
};

describe.each(Object.entries(SOURCES))('installed from %s', (_, source) => {
  const host = newFolder('host');
  let server: Server;

  beforeAll(async () => {
    writeFileSync(join(host, 'package.json'), '{}');
    await npm(
      host,
      'install',
      '--no-audit',
      '--no-fund',
      '--prefer-offline',
      await source(),
    );
    server = await startServer(
      { DATA_DIR: join(host, 'data') },
      join(host, 'node_modules/.bin/barbershop'),
    );
  }, INSTALL_MS);

  test('it has its command, and no phone or build tools', async () => {
    expect(
      await npm(host, 'exec', '--no', '--', 'barbershop', '--help'),
    ).toContain('Usage: barbershop');
    const tools = [
      'expo',
      'react',
      'react-native',
      'metro',
      'esbuild',
      'typescript',
    ];
    expect(
      tools.filter((name) => existsSync(join(host, 'node_modules', name))),
    ).toEqual([]);
  });

  test('a customer finds a town and books a shop with a photo', async () => {
    const barber = await server.shop();
    const { shopId, serviceId } = barber;
    expect(
      (await barber.api.setShopPhoto({ shopId, base64: await samplePhoto() }))
        .photoUrl,
    ).toBeTruthy();
    const { api } = await server.customer();
    expect((await api.findPlaces({ q: 'lodz' })).items[0]!.label).toContain(
      'Łódź',
    );
    const { id } = await api.requestAppointment({
      serviceId,
      startAt: morningIn(2),
    });
    expect(
      await barber.api.readAppointment({ appointmentId: id }),
    ).toMatchObject({ status: 'requested' });
  });

  test('every screen is the app, under a strict policy, with its files compressed and cached for good', async () => {
    const page = await fetch(`${server.origin}/invite/ABCD2345`);
    expect(page.headers.get('cache-control')).toBe('no-cache');
    expect(page.headers.get('referrer-policy')).toBe('no-referrer');
    const policy = page.headers.get('content-security-policy');
    expect(policy).toContain("default-src 'self';");
    expect(policy).not.toMatch(/script-src|upgrade-insecure/);

    const [, path] = /<script type="module" src="([^"]+)"/.exec(
      await page.text(),
    )!;
    for (const encoding of ['br', 'gzip']) {
      const script = await fetch(server.origin + path, {
        headers: { 'accept-encoding': encoding },
      });
      expect(Object.fromEntries(script.headers)).toMatchObject({
        'cache-control': 'public, max-age=31536000, immutable',
        'content-encoding': encoding,
        'content-type': expect.stringContaining('javascript'),
      });
      expect(await script.text()).toContain('function');
    }
  });
});
