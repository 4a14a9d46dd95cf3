import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Customer } from '@barbershop/core/contract/customers';
import { type Phrase, phrase, worded } from '@barbershop/core/language/phrase';
import { centsPerUnit, writesDecimalComma } from '@barbershop/core/money';
import { spacedPhone } from '@barbershop/core/phones';
import { statusWord } from '@barbershop/core/status';
import { dateIn, wallText } from '@barbershop/core/zone';
import Papa from 'papaparse';
import type { ShopEntry } from '../../models/points/ledger';
import type { ShopRow } from '../../models/shops/shops';
import { noteOf } from '../notices/points-words';

type Cell = string | number | null;

/** Excel splits at semicolons wherever the comma is the decimal mark. */
function csvOf(headings: Phrase[], rows: Cell[][]): string {
  const writesComma = writesDecimalComma();
  const data = rows.map((row) =>
    row.map((cell) =>
      writesComma && typeof cell === 'number' && !Number.isInteger(cell)
        ? String(cell).replace('.', ',')
        : cell,
    ),
  );
  const text = Papa.unparse([headings.map(worded), ...data], {
    delimiter: writesComma ? ';' : ',',
    escapeFormulae: /^'*[=+\-@\t\r]/,
  });
  // The mark is what tells Excel that it is UTF-8.
  return `\ufeff${text}\r\n`;
}

/** With spaces, so that a spreadsheet does not take it for a figure and drop its zero. */
const phoneCell = (phone: string | null, { country }: ShopRow): Cell =>
  phone && spacedPhone(phone, country).replace(/^(\d{3})(\d+)$/, '$1 $2');

export function customersCsv(shop: ShopRow, customers: Customer[]): string {
  return csvOf(
    [
      phrase('ID'),
      phrase('Name'),
      phrase('Phone'),
      phrase('Email'),
      phrase('Notes'),
      phrase('Points'),
      phrase('Blocked'),
      phrase('Visits'),
      phrase('No-shows'),
      phrase('Last visit'),
    ],
    customers.map((each) => [
      each.id,
      each.fullName,
      phoneCell(each.phone, shop),
      each.email,
      each.notes,
      each.balance,
      worded(each.blocked ? phrase('Yes') : phrase('No')),
      each.visits,
      each.noShows,
      each.lastVisitAt && dateIn(shop.timeZone, Date.parse(each.lastVisitAt)),
    ]),
  );
}

export function appointmentsCsv(shop: ShopRow, visits: Appointment[]): string {
  const money = (cents: number | null): Cell =>
    cents && cents / centsPerUnit(shop.currency);
  return csvOf(
    [
      phrase('Date'),
      phrase('Time'),
      phrase('Minutes'),
      phrase('Customer'),
      phrase('Phone'),
      phrase('Service'),
      phrase('Barber'),
      phrase('Status'),
      phrase('Price'),
      phrase('Paid'),
      phrase('Currency'),
      phrase('Points'),
      phrase('Note'),
    ],
    visits.map((each) => [
      ...wallText(shop.timeZone, Date.parse(each.startAt)).split(' '),
      each.durationMin,
      each.customerName,
      phoneCell(each.customerPhone, shop),
      each.serviceName,
      each.staffName,
      statusWord(each.status),
      money(each.priceCents),
      money(each.paidCents),
      each.currency,
      each.points,
      each.note,
    ]),
  );
}

const REASONS = {
  visit: phrase('Visit'),
  redeem: phrase('Reward'),
  adjust: phrase('Adjustment'),
};

export function pointsCsv(shop: ShopRow, entries: ShopEntry[]): string {
  return csvOf(
    [
      phrase('Date'),
      phrase('Time'),
      phrase('Customer'),
      phrase('Points'),
      phrase('Reason'),
      phrase('Note'),
      phrase('Customer ID'),
    ],
    entries.map((each) => [
      ...wallText(shop.timeZone, each.createdAt.getTime()).split(' '),
      each.customerName,
      each.delta,
      worded(REASONS[each.reason]),
      noteOf(each) ?? each.serviceName,
      each.customerId,
    ]),
  );
}
