// Initialises an embedded database once, here, so that no server's first start has to.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { create } from 'tar';
import { BLANK_DATABASE, runInitdb } from '../server/models/connection/blank';

const folder = mkdtempSync(join(tmpdir(), 'barbershop-blank-'));
await runInitdb(folder);
mkdirSync(dirname(BLANK_DATABASE), { recursive: true });
await create(
  { file: BLANK_DATABASE, cwd: folder, gzip: true, portable: true },
  ['.'],
);
rmSync(folder, { recursive: true });
