// Builds the app for browsers, with a Brotli and a gzip copy beside each file that shrinks.
import { createHash } from 'node:crypto';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import sharp from 'sharp';
import { packageRoot } from '../server/paths';
import { bundleWeb } from './bundle-web';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|ico)$/;
const NEEDED_OFFLINE = /(?<!service-worker)\.(js|css|ttf|png|ico)$/;
const output = join(packageRoot, 'dist/web');

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

async function listInServiceWorker(names: string[]): Promise<void> {
  const files = names
    .map((name) => name.replaceAll(sep, '/'))
    .filter((name) => NEEDED_OFFLINE.test(name))
    .map((name) => `/${name}`);
  const id = createHash('sha256').update(files.join()).digest('hex');
  const path = join(output, 'service-worker.js');
  const script = await readFile(path, 'utf8');
  await writeFile(
    path,
    script.replace(
      /(?<=^const BUILD = ).*(?=;$)/m,
      JSON.stringify({ id, files }),
    ),
  );
}

await cp(join(packageRoot, 'client/public'), output, { recursive: true });
const index = join(output, 'index.html');
await writeFile(
  index,
  (await readFile(index, 'utf8')).replace(
    '</head>',
    `${await bundleWeb(output)}</head>`,
  ),
);
for (const edge of [192, 512])
  await sharp(join(packageRoot, 'client/assets/icon.png'))
    .resize(edge)
    .toFile(join(output, `icon-${edge}.png`));

const names = await readdir(output, { recursive: true });
await listInServiceWorker(names);
await Promise.all(
  names
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => compress(join(output, name))),
);
