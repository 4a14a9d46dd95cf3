// Imports real OpenStreetMap extracts with the built command, and looks addresses up in them.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Place } from '@barbershop/core/contract/places';
import { distanceKm } from '@barbershop/core/distance';
import { withDatabase } from '../server/cli/command';
import { readSettings } from '../server/cli/settings';
import { packageRoot } from '../server/paths';
import { geocode } from '../server/services/gazetteer/geocoder';
import { importedInto } from '../server/services/gazetteer/imported';

const EXTRACTS = ['porto', 'liechtenstein', 'porto-alegre'].map(
  (name) => `${name}.osm.pbf`,
);

/** The query, where its first answer lies, and how precise it is. */
const EXPECTED: [string, number, number, Place['precision']][] = [
  ['Rua das Flores 20, Porto', 41.144, -8.613, 'street'],
  ['Rua das Flores, São Mamede de Infesta', 41.188, -8.611, 'street'],
  ['Stadtle 43, Vaduz', 47.1382, 9.5227, 'house'],
  ['Unit 2, Rathaus, Städtle 43, Vaduz', 47.1382, 9.5227, 'house'],
  ['Rua dos Andradas, Porto Alegre - RS', -30.03, -51.231, 'street'],
];
const TOLERANCE_KM = { house: 0.01, street: 0.15, city: 2 };

const folder = process.argv[2] ?? process.env.OSM_EXTRACTS;
if (!folder) {
  console.error(
    `Usage: npm run test:streets -- FOLDER, where FOLDER holds ${EXTRACTS.join(', ')}`,
  );
  process.exit(2);
}
if (!existsSync(folder)) {
  console.log(`NOT RUN: ${folder} is absent, so no real extract was imported.`);
  process.exit(0);
}

const dataDir = mkdtempSync(join(tmpdir(), 'barbershop-extracts-'));
const env = { DATA_DIR: dataDir };
try {
  for (const extract of EXTRACTS) {
    const command = [
      join(packageRoot, 'dist/cli.js'),
      'import-streets',
      join(folder, extract),
    ];
    const said = execFileSync(process.execPath, command, {
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    });
    console.log(`${extract}: ${said.trim()}`);
  }
  await withDatabase(readSettings(env), async ({ db }) => {
    for (const [query, lat, lng, precision] of EXPECTED) {
      const [place] = await geocode(query, {}, importedInto(db));
      const said = `${query} → ${place?.label} (${place?.lat}, ${place?.lng})`;
      assert.equal(place?.precision, precision, said);
      assert.ok(
        place && distanceKm(place, { lat, lng }) < TOLERANCE_KM[precision],
        said,
      );
      console.log(said);
    }
    const [bendern] = await geocode(
      'Schaaner Strasse 19, 9487 Bendern',
      {},
      importedInto(db),
    );
    assert.equal(bendern?.country, 'LI');
  });
} finally {
  rmSync(dataDir, { recursive: true });
}
