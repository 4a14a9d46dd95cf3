import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { importStreets, type Progress } from '../services/street-import';
import { OsmFile } from './osm-file';
import { startWorld } from './world';

const world = await startWorld();
const { api } = await world.customer();
const find = async (q: string, near = {}) =>
  (await api.findPlaces({ q, ...near })).items;
const tables = async () => [
  await world.sql('select * from street_parts order by osm_id'),
  await world.sql(
    'select name, town, lat, lng, houses from streets order by 1, 2, 3',
  ),
];

function importBytes(bytes: Buffer, progress: Progress = () => {}) {
  const file = join(world.backend.settings.dataDir, 'extract.osm.pbf');
  writeFileSync(file, bytes);
  return importStreets(world.backend.database, file, progress);
}

/** A street of 200 m, running north. */
function street(
  file: OsmFile,
  name: string,
  lat: number,
  lng: number,
  highway = 'residential',
) {
  file.way(
    [
      [lat - 0.001, lng],
      [lat, lng],
      [lat + 0.001, lng],
    ],
    { highway, name },
  );
}

function sample(renamed = 'Rua Velha') {
  const file = new OsmFile();
  street(file, 'Rua das Flores', 41.144, -8.613);
  street(file, 'Rua das Flores', 41.146, -8.613);
  street(file, 'Rua das Flores', 41.55, -8.42);
  street(file, 'Rua da Fonte', 41.15, -8.6);
  street(file, 'Rua da Fonte', 41.15, -8.625);
  street(file, 'Rua 31 de Janeiro', 41.147, -8.609);
  street(file, 'Avenida da Boavista', 41.158, -8.63, 'primary');
  street(file, renamed, 41.152, -8.61);
  street(file, 'Hauptstraße', 47.141, 9.521);
  file.node([41.1442, -8.6131], {
    'addr:street': 'Rua das Flores',
    'addr:housenumber': '7',
  });
  file.way(
    [
      [47.1411, 9.5212],
      [47.1413, 9.5214],
    ],
    { 'addr:street': 'Hauptstraße', 'addr:housenumber': '12 A' },
  );
  for (let lane = 0; lane < 200; lane++) {
    file.way(
      [
        [41 + lane / 1000, -8],
        [41 + lane / 1000, -8.001],
      ],
      { highway: 'residential' },
    );
  }
  return file.bytes();
}

beforeEach(async () => {
  await world.sql('truncate streets, street_parts');
  await importBytes(sample());
});

test.each([
  ['Rua das Flores 7, Porto', 'Rua das Flores 7, Porto, Portugal', 'house'],
  ['7 r. flores oporto', '7 Rua das Flores, Porto, Portugal', 'house'],
  [
    'Rua das Flroes, nº 7, 4050-262 Porto',
    'Rua das Flores 7, Porto, Portugal',
    'house',
  ],
  ['Porto, Rua das Flores 7', 'Rua das Flores 7, Porto, Portugal', 'house'],
  ['Rua das Flores 20, Porto', 'Rua das Flores, Porto, Portugal', 'street'],
  ['Rua das Flores 7, Braga', 'Rua das Flores, Braga, Portugal', 'street'],
  ['Rua das Flores 7, Lisboa', 'Lisbon, Portugal', 'city'],
  [
    'Rua 31 de Janeiro 5, Porto',
    'Rua 31 de Janeiro, Porto, Portugal',
    'street',
  ],
  ['av boavi', 'Avenida da Boavista, Porto, Portugal', 'street'],
  [
    'Hauptstr. 12a, 9490 Vaduz',
    'Hauptstraße 12A, Vaduz, Liechtenstein',
    'house',
  ],
  [
    'haupt strasse 12 a, vaduz',
    'Hauptstraße 12A, Vaduz, Liechtenstein',
    'house',
  ],
])('%s is %s', async (q, label, precision) => {
  expect((await find(q))[0]).toMatchObject({ label, precision });
});

test('a building is placed at its centre', async () => {
  const [house] = await find('Hauptstrasse 12a Vaduz');
  expect(house).toMatchObject({ lat: 47.1412, lng: 9.5213, partial: false });
});

test('streets of one name are never averaged, in two towns or in one', async () => {
  const streetsFor = async (q: string) =>
    (await find(q)).filter((place) => place.precision === 'street');
  const flores = await streetsFor('Rua das Flores');
  expect(flores.map(({ lat }) => lat).sort()).toEqual([41.145, 41.55]);
  const fontes = await streetsFor('Rua da Fonte, Porto');
  expect(fontes.map(({ lng }) => lng).sort()).toEqual([-8.6, -8.625]);
});

test('the nearer of two namesakes comes first', async () => {
  expect((await find('Rua das Flores', { lat: 41.5, lng: -8.4 }))[0].area).toBe(
    'Braga, Portugal',
  );
  expect((await find('Rua das Flores', { lat: 41.1, lng: -8.6 }))[0].area).toBe(
    'Porto, Portugal',
  );
});

test("a town's limits count for more than the nearest centre", async () => {
  const file = new OsmFile(10_000);
  street(file, 'Cais do Rio', 41.138, -8.612);
  const limits = [
    file.way([
      [41.14, -8.7],
      [41.14, -8.5],
      [41.05, -8.5],
    ]),
    file.way([
      [41.14, -8.7],
      [41.05, -8.7],
      [41.05, -8.5],
    ]),
  ];
  await importBytes(file.bytes());
  expect((await find('Cais do Rio'))[0].area).toBe('Porto, Portugal');

  file.relation(limits, {
    boundary: 'administrative',
    admin_level: '7',
    name: 'Vila Nova de Gaia',
  });
  await importBytes(file.bytes());
  expect((await find('Cais do Rio'))[0].area).toBe(
    'Vila Nova de Gaia, Porto, Portugal',
  );
  expect((await find('Rua das Flores 7, Porto'))[0].precision).toBe('house');
});

test('importing again changes nothing, and reports its progress', async () => {
  const before = await tables();
  const stages = new Map();
  const totals = await importBytes(sample(), (stage, share) =>
    stages.set(stage, share),
  );
  expect(totals).toEqual({ roads: 209, houses: 2, streets: 8 });
  expect([...stages.values()]).toEqual([1, 1, 1]);
  expect(await tables()).toEqual(before);
});

test('a newer extract renames a street', async () => {
  await importBytes(sample('Rua Nova'));
  expect((await find('Rua Nova, Porto'))[0].precision).toBe('street');
  expect((await find('Rua Velha, Porto'))[0].precision).toBe('city');
});

const other = sample('Rua Nova');
test.each([
  ['cut short', other.subarray(0, -20), /damaged/],
  ['corrupted', Buffer.from(other).fill(7, 2000, 2040), /damaged/],
  [
    'another format',
    Buffer.from('<?xml version="1.0"?><osm></osm>'),
    /not an .osm.pbf/,
  ],
  [
    'endless garbage',
    Buffer.alloc(34 * 1024 * 1024, 0x7f).fill(0xff, 0, 4),
    /damaged/,
  ],
  ['empty', Buffer.alloc(0), /damaged/],
  ['without streets', new OsmFile().bytes(), /no named streets/],
  ['out of order', Buffer.concat([other, other]), /osmium sort/],
])(
  'a file that is %s is refused, and the streets stay',
  async (_, bytes, cause) => {
    const before = await tables();
    await expect(importBytes(bytes)).rejects.toThrow(cause);
    expect(await tables()).toEqual(before);
  },
);

test('the base map has main roads from afar, and every street close up', async () => {
  const namesAt = async (zoom: number) => {
    const { roads } = await api.readBaseMap({
      south: 41.14,
      west: -8.64,
      north: 41.16,
      east: -8.611,
      zoom,
    });
    return [...new Set(roads.map((road) => road.name))].sort();
  };
  expect(await namesAt(8)).toEqual([]);
  expect(await namesAt(11)).toEqual(['Avenida da Boavista']);
  expect(await namesAt(15)).toEqual([
    'Avenida da Boavista',
    'Rua da Fonte',
    'Rua das Flores',
  ]);
});
