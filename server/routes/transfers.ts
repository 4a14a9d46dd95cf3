import type { CleanInputOf } from '@barbershop/core/contract';
import type { ImportReport } from '@barbershop/core/contract/transfers';
import { worded } from '@barbershop/core/language/phrase';
import { spacedPhone } from '@barbershop/core/phones';
import { pointsPhrase } from '@barbershop/core/points';
import { rangeRunsBackwards } from '@barbershop/core/refusal';
import { reachOf } from '@barbershop/core/slots';
import { rangeOf } from '@barbershop/core/spans';
import { instantAt, spanOfDates, wordShopTime } from '@barbershop/core/zone';
import { listAll } from '../models/book/appointment-views';
import { readCustomers } from '../models/customers/customers';
import { UNPAGED } from '../models/paging';
import { readShopEntries } from '../models/points/ledger';
import { once } from '../models/receipts';
import { readShopRow, type ShopRow } from '../models/shops/shops';
import { importAppointments } from '../operations/imports/appointments';
import { importCustomers } from '../operations/imports/customers';
import type { Tally } from '../operations/imports/roster';
import { rehearsal, takeTurn, type Turn } from '../operations/turn';
import { readUpload } from '../services/files/reader';
import type { Problem } from '../services/files/table';
import type { Contents, Task } from '../services/files/worker';
import { inLanguage } from '../services/speakers';
import type { Context, Routes } from './route';

const FIRST_ROWS = 5;

async function runImport(
  context: Context,
  subject: Task['subject'],
  upload: CleanInputOf<'importAppointments'>,
  work: (turn: Turn, contents: Contents) => Promise<Tally>,
): Promise<ImportReport> {
  const { backend, caller, language, now } = context;
  await backend.limits.importsByUser.spend(caller.id);
  const preview = await rehearsal(context, upload.shopId);
  const { timeZone, country } = preview.shop;
  const window = {
    start: now.getTime(),
    end: instantAt(timeZone, reachOf('barber', timeZone, now).lastDate, 0),
  };
  const contents = await readUpload({
    subject,
    upload,
    shop: { timeZone, country },
    window,
    language,
  });

  const { problems, ...counts } = upload.dryRun
    ? await work(preview, contents)
    : await takeTurn(context, upload.shopId, async (turn) => {
        // A receipt is kept for months, so it holds the counts and no names.
        let problems: Problem[] = [];
        const counts = await once(turn.tx, context, upload, async () => {
          const tally = await work(turn, contents);
          problems = tally.problems;
          return { added: tally.added, matched: tally.matched };
        });
        return { ...counts, problems };
      });

  return inLanguage(language, () => ({
    ...counts,
    columns: contents.columns,
    problems: [...contents.problems, ...problems]
      .sort((a, b) => a.row - b.row)
      .map(({ row, message }) => ({ row, message: worded(message) })),
    firstRows: [
      ...contents.people
        .slice(0, FIRST_ROWS)
        .map(({ fullName, phone, email, points }) => [
          fullName,
          phone && spacedPhone(phone, country),
          email,
          points ? worded(pointsPhrase(points)) : null,
        ]),
      ...contents.visits
        .filter(({ start }) => start >= window.start)
        .slice(0, FIRST_ROWS)
        .map(({ person, start, service }) => [
          person.fullName,
          wordShopTime(timeZone, start, country),
          service,
        ]),
    ].map((cells) => cells.flatMap((cell) => cell || [])),
  }));
}

async function csvOfShop(
  { db, language, now }: Context,
  shop: ShopRow,
  {
    subject,
    from = '1970-01-01',
    to = '2999-01-01',
  }: CleanInputOf<'exportSheet'>,
): Promise<string> {
  const sheets = await import('../services/files/sheets-out');
  if (to < from) throw rangeRunsBackwards('to');
  const span = spanOfDates(shop.timeZone, from, to);
  if (subject === 'customers') {
    const { items } = await readCustomers(db, shop.id, undefined, UNPAGED);
    return inLanguage(language, () => sheets.customersCsv(shop, items));
  }
  if (subject === 'points') {
    const entries = await readShopEntries(db, shop.id, span);
    return inLanguage(language, () => sheets.pointsCsv(shop, entries));
  }
  const range = rangeOf(span);
  const visits = await listAll(db, { shopId: shop.id }, now, {
    view: 'history',
    ...range,
  });
  return inLanguage(language, () =>
    sheets.appointmentsCsv(
      shop,
      visits.filter((visit) => visit.startAt >= range.from).reverse(),
    ),
  );
}

export const transferRoutes = {
  importCustomers: (upload, context) =>
    runImport(context, 'customers', upload, (turn, { people }) =>
      importCustomers(turn, people, Boolean(upload.dryRun)),
    ),

  importAppointments: (upload, context) =>
    runImport(context, 'appointments', upload, (turn, { visits }) =>
      importAppointments(turn, visits, upload),
    ),

  async exportSheet(wanted, context) {
    const csv = await csvOfShop(
      context,
      await readShopRow(context.db, wanted.shopId),
      wanted,
    );
    return {
      contentType: 'text/csv; charset=utf-8',
      fileName: `${wanted.subject}.csv`,
      bytes: Buffer.from(csv),
    };
  },
} satisfies Partial<Routes>;
