import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { embeddedDatabase } from '../models/connection/embedded';
import { engineOver, startPglite } from '../models/connection/engine';
import { migrateDatabase } from '../models/connection/migrate';
import type { Patience } from '../models/database';
import { packageRoot } from '../paths';

async function templatePath() {
  const folder = join(packageRoot, 'server/models/migrations');
  const hash = createHash('sha256');
  for (const name of (await readdir(folder)).filter((name) =>
    name.endsWith('.sql'),
  )) {
    hash.update(await readFile(join(folder, name)));
  }
  return join(
    packageRoot,
    'node_modules/.cache/barbershop',
    `${hash.digest('hex')}.tar`,
  );
}

/** An empty, migrated database. Loading a saved one is several times quicker than initialising. */
export async function memoryDatabase(patience?: Patience) {
  const template = await templatePath();
  if (existsSync(template)) {
    return embeddedDatabase(
      engineOver(
        await startPglite({
          loadDataDir: new Blob([await readFile(template)]),
        }),
      ),
      patience,
    );
  }
  const pglite = await startPglite();
  const database = embeddedDatabase(engineOver(pglite), patience);
  await migrateDatabase(database);
  await database.pool.query('checkpoint');
  const draft = `${template}.${randomUUID()}`;
  await mkdir(dirname(template), { recursive: true });
  await writeFile(
    draft,
    Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()),
  );
  await rename(draft, template);
  return database;
}
