import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExportSubject } from '@barbershop/core/contract/transfers';
import { LIMITS } from '@barbershop/core/limits';
import { zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';
import { samplePhoto } from './full-book';
import { at } from './seeding';
import { codeOf, newsFor, teamShop } from './team-world';
import { refusal, startWorld } from './world';

const world = await startWorld();
const SAMPLES = [
  'google.csv',
  'square.csv',
  'fresha.csv',
  'excel-pt.csv',
  'pasted.txt',
  'phone.vcf',
];
const sample = (name: string) =>
  readFileSync(join(import.meta.dirname, 'imports', name));

async function shopIn(timeZone = 'Europe/London') {
  const shop = await teamShop(world, [], { timeZone, country: 'GB' });
  const { api, shopId, serviceId } = shop;
  const upload = (content: string | Uint8Array) => ({
    shopId,
    fileName: 'file',
    data: Buffer.from(content).toString('base64'),
  });
  return {
    ...shop,
    people: (content: string | Uint8Array, more = {}) =>
      api.importCustomers({ ...upload(content), ...more }),
    visits: (content: string | Uint8Array, more = {}) =>
      api.importAppointments({ ...upload(content), serviceId, ...more }),
    list: async () => (await api.listCustomers({ shopId })).items,
    exported: async (subject: ExportSubject, language = 'en') =>
      String(
        (
          await world
            .as(shop.token, { 'accept-language': language })
            .exportSheet({ shopId, subject })
        ).bytes,
      ),
  };
}

describe('customers', () => {
  test.each(SAMPLES)(
    'in %s are the same three, and no other file adds any',
    async (name) => {
      const { people, list } = await shopIn();
      expect((await people(sample(name), { dryRun: true })).added).toBe(3);
      expect(await list()).toEqual([]);
      expect(
        (await people(sample(name))).problems.map(({ row }) => row),
      ).toEqual(name === 'excel-pt.csv' ? [7] : []);
      for (const other of SAMPLES)
        expect(await people(sample(other))).toMatchObject({
          added: 0,
          matched: 3,
        });
      expect(await list()).toMatchObject([
        {
          fullName: 'João da Amostra',
          phone: expect.stringMatching(/^(0|\+44)7700900002$/),
          email: null,
        },
        { fullName: 'Öz Sample', phone: null, blocked: true },
        {
          fullName: 'Zoë O’Test',
          phone: expect.stringMatching(/^(0|\+44)7700900001$/),
          email: 'zoe@example.org',
          balance: 40,
          notes: 'No. 2 on the sides,\nscissors on top',
        },
      ]);
    },
  );

  test('are told apart by name and phone together, and a visitor is never matched', async () => {
    const { people, shopId, serviceId } = await shopIn();
    await world.nobody.bookAsVisitor({
      shopId,
      serviceId,
      startAt: at(12, '10:00'),
      fullName: 'Sam Test',
      phone: '07700900001',
    });
    const file =
      'Name,Fax,Phone\nSam Test,1,07700900001\nSam Test,2,07700900002\nKit Test,3,07700900001';
    expect([(await people(file)).added, (await people(file)).added]).toEqual([
      3, 0,
    ]);
  });

  test('come from a workbook, by columns that the owner may choose', async () => {
    const { people, list } = await shopIn();
    const workbook = await writeWorkbook([
      ['Who', 'Mobile', 'Email'],
      ['Sam Test', 7700900001, 'not one'],
    ]).toBuffer();
    expect(await people(workbook, { dryRun: true })).toMatchObject({
      added: 0,
      columns: [
        { heading: 'Who', meaning: null },
        { meaning: 'mobile' },
        { meaning: 'email' },
      ],
    });
    expect(
      (await people(workbook, { columns: ['name', 'mobile', 'email'] }))
        .problems,
    ).toMatchObject([{ row: 2 }]);
    expect(await list()).toMatchObject([
      { fullName: 'Sam Test', phone: '+447700900001', email: null },
    ]);
  });

  test.each(['en', 'pt-BR'])(
    'exported in %s hold no formula, and import back the same',
    async (language) => {
      const [from, to] = [await shopIn(), await shopIn()];
      const { api, shopId } = from;
      for (const fullName of ['@Sam', 'Twin', 'Twin'])
        await api.addGuest({ shopId, fullName });
      const { id } = await api.addGuest({
        shopId,
        fullName: '=1+1',
        phone: '+447700900123',
      });
      for (const delta of [30, -5])
        await api.adjustPoints({ shopId, customerId: id, delta, note: '-cmd' });
      const [customers, points] = [
        await from.exported('customers', language),
        await from.exported('points', language),
      ];
      const cells = [customers, points].flatMap((csv) =>
        Papa.parse<string[]>(csv.trim()).data.flat(),
      );
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual(['-5']);
      for (const shop of [from, to, to]) {
        await shop.people(customers);
        expect(await shop.list()).toMatchObject([
          { fullName: '=1+1', phone: '+447700900123', balance: 25 },
          { fullName: '@Sam' },
          { fullName: 'Twin' },
          { fullName: 'Twin' },
        ]);
      }
    },
  );

  test('past a limit are refused, with the cause', async () => {
    const { people } = await shopIn();
    const causeOf = async (content: string | Uint8Array) =>
      (await refusal(people(content))).message;
    expect(await causeOf('Sam\n'.repeat(20_001))).toContain('20,000 rows');
    expect(await causeOf('a'.repeat(LIMITS.importBytes + 1))).toContain(
      '10 MB',
    );
    expect(
      await causeOf(
        zipSync(
          { 'xl/a.xml': new Uint8Array(LIMITS.workbookBytes + 1) },
          { level: 1 },
        ),
      ),
    ).toContain('unpacks');
    expect(await causeOf('Name,Notes\nSam,"open\nKit,')).toContain('Row 2');
    expect(await causeOf(Buffer.from(await samplePhoto(), 'base64'))).toContain(
      'cannot be read',
    );
  });
});

describe('bookings', () => {
  test('in a calendar are expanded, its clashes listed, and added once', async () => {
    world.setClock('2027-03-01T08:00:00Z');
    const { api, visits, starts, list } = await shopIn('Europe/Vienna');
    expect((await visits(sample('calendar.ics'))).problems).toMatchObject([
      { message: expect.stringContaining('Clash') },
      { message: expect.stringContaining('Holiday') },
    ]);
    expect((await starts()).map((start) => start.slice(5, 16))).toEqual([
      '03-16T09:00',
      '03-17T14:00',
      '03-31T12:00',
      '04-06T08:00',
      '07-13T08:00',
    ]);
    const last = (await api.listAppointments({})).items[4];
    expect(last.durationMin).toBe(45);
    await api.moveAppointment({
      appointmentId: last.id,
      startAt: '2027-07-14T08:00:00Z',
    });
    expect(await visits(sample('calendar.ics'))).toMatchObject({
      added: 0,
      matched: 5,
    });
    expect(await list()).toHaveLength(3);
    expect(
      (
        await refusal(
          visits(
            String(sample('calendar.ics')).replace(
              'WEEKLY;COUNT=4',
              'SECONDLY',
            ),
          ),
        )
      ).message,
    ).toContain('more than once a day');
  });

  test('in a sheet are asked about where a date could be either, and tell nobody', async () => {
    const { api, shopId, visits, exported } = await shopIn();
    const cam = await world.customer('Sam Test');
    await cam.api.redeemInvite(await api.issueInvite({ shopId }));
    const sheet =
      'Date;Time;Client;Service\n02/07/2027;3:30pm;sam test;beard\n01/01/2020;10:00;Past;\nsoon;10:00;Kit;';
    expect(await codeOf(visits(sheet))).toBe('date_order_needed');
    expect(await visits(sheet, { dateOrder: 'day-first' })).toMatchObject({
      added: 1,
      problems: [{ row: 4 }],
    });
    expect((await cam.api.listAppointments({})).items).toMatchObject([
      { startAt: '2027-07-02T14:30:00.000Z', serviceName: 'Beard' },
    ]);
    expect(await newsFor(cam)()).toEqual([]);
    expect(await exported('appointments')).toContain(
      '2027-07-02,15:30,15,Sam Test',
    );
  });
});

test.each([['\r'], ['\r\r\n'], ['  \r\n'], ['\t\n']])(
  'cards and calendars whose lines end in %j read as the clean files do',
  async (end) => {
    const { people, visits } = await shopIn();
    for (const [read, name] of [
      [people, 'phone.vcf'],
      [visits, 'calendar.ics'],
    ] as const) {
      const clean = await read(sample(name), { dryRun: true });
      expect(clean.added).toBeGreaterThan(0);
      expect(
        await read(String(sample(name)).replace(/\r?\n/g, end), {
          dryRun: true,
        }),
      ).toEqual(clean);
    }
  },
);
