import sharp from 'sharp';
import { openDatabase, type DatabaseSettings } from '../models/connection/open';
import type { Database } from '../models/database';
import type { seeding } from './seeding';

export async function samplePhoto() {
  const create = {
    width: 600,
    height: 400,
    channels: 3,
    background: 'teal',
  } as const;
  return (await sharp({ create }).png().toBuffer()).toString('base64');
}

/** A shop with a photo, awkward text, a visit, a redemption and a booking to come. */
export async function fillBook(
  seed: ReturnType<typeof seeding>,
  visitAt: string,
  nextAt: string,
) {
  const barber = await seed.shop({
    name: 'Zé\'s "Cuts", (\\N) 💈',
    lat: 38.123456789012345,
  });
  const customer = await seed.customer('NULL');
  const { api, shopId, serviceId } = barber;
  const who = { shopId, customerId: customer.id };
  await api.setShopPhoto({ shopId, base64: await samplePhoto() });
  await api.setException({ shopId, date: '2030-01-01', closed: true });
  const booked = await customer.api.requestAppointment({
    id: crypto.randomUUID(),
    serviceId,
    startAt: nextAt,
    note: 'One\n"two",\t{three}\u2028\\',
  });
  const visit = await api.requestAppointment({
    serviceId,
    startAt: visitAt,
    customerId: customer.id,
  });
  await api.setAppointmentStatus({
    appointmentId: visit.id,
    status: 'completed',
  });
  await api.adjustPoints({ ...who, delta: 120, note: 'Stamp card' });
  await api.redeemReward(who);
  return { barber, customer, who, booked };
}

/** Every row of every table, and where each sequence stands. Shares no code with the backup. */
export async function contentsOf({ pool }: Database) {
  await pool.query("set time zone 'UTC'");
  const rowsOf = async (query: string) => (await pool.query(query)).rows;
  const contents: Record<string, unknown[]> = {
    sequences: await rowsOf(
      'select sequencename, last_value from pg_sequences where schemaname = \'public\' order by sequencename::text collate "C"',
    ),
  };
  for (const { tablename } of await rowsOf(
    "select tablename from pg_tables where schemaname = 'public'",
  )) {
    const rows = await rowsOf(
      `select to_jsonb(each)::text as text from "${tablename}" each`,
    );
    contents[tablename] = rows.map(({ text }) => text).sort();
  }
  return contents;
}

/** Opens the database that these settings name, while no server has it. */
export async function inDatabase<Result>(
  { DATA_DIR = '', DATABASE_URL }: Record<string, string>,
  work: (database: Database) => Promise<Result>,
  open: (settings: DatabaseSettings) => Promise<Database> = openDatabase,
) {
  const database = await open({ dataDir: DATA_DIR, databaseUrl: DATABASE_URL });
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}
