// Exports the app for browsers, with a Brotli and a gzip copy beside each file that shrinks.
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { packageRoot } from '../server/paths';
import { startExpo } from './expo';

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

// The web build calls the server that serves it, whatever address is set for phones.
const expo = startExpo(
  ['export', '--platform', 'web', '--output-dir', output],
  {
    EXPO_PUBLIC_API_URL: '',
    EXPO_NO_DOTENV: '1',
  },
);
const [status] = await once(expo, 'exit');
if (status !== 0) process.exit(1);

const names = await readdir(output, { recursive: true });
await listInServiceWorker(names);
await Promise.all(
  names
    .filter((name) => COMPRESSIBLE.test(name))
    .map((name) => compress(join(output, name))),
);
