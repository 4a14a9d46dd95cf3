import type { CleanInputOf } from '@barbershop/core/contract';
import type { ErrorBody } from '@barbershop/core/contract/client';
import {
  CUSTOMER_COLUMNS,
  type ImportReport,
  VISIT_COLUMNS,
} from '@barbershop/core/contract/transfers';
import type { Language } from '@barbershop/core/language/languages';
import { phrase } from '@barbershop/core/language/phrase';
import { Refusal } from '@barbershop/core/refusal';
import type { Span } from '@barbershop/core/spans';
import type { ShopRow } from '../../models/shops/shops';
import { inLanguage } from '../speakers';
import { visitsInCalendar } from './calendar';
import { readSheet } from './columns';
import {
  type Person,
  personOf,
  writtenFreely,
  writtenIn,
  writtenOnCards,
} from './people';
import { isWorkbook, type Problem, textOf, unusable } from './table';
import { type Visit, visitsInSheet } from './visits';

// Runs in a thread of its own, so that no file can hold up other calls.

export interface Task {
  subject: 'customers' | 'appointments';
  upload: Pick<
    CleanInputOf<'importAppointments'>,
    'data' | 'columns' | 'dateOrder'
  >;
  shop: Pick<ShopRow, 'timeZone' | 'country'>;
  window: Span;
  language: Language;
}

export interface Contents {
  columns: ImportReport['columns'];
  people: Person[];
  visits: Visit[];
  problems: Problem[];
}

/** An editor that padded the first line padded them all, and a folded value would take the spaces in. */
function withoutPadding(text: string): string {
  const lines = text.split(/\r{0,2}\n|\r/);
  const [first = ''] = lines;
  const padding = first.slice(first.trimEnd().length);
  return lines
    .map((line) =>
      line.endsWith(padding)
        ? line.slice(0, line.length - padding.length)
        : line,
    )
    .join('\r\n');
}

async function contentsOf({
  subject,
  upload,
  shop,
  window,
  language,
}: Task): Promise<Contents> {
  const bytes = Buffer.from(upload.data, 'base64');
  if (bytes.length === 0)
    throw unusable(phrase('This file has no rows to import'));
  const content = isWorkbook(bytes) ? bytes : textOf(bytes);
  const text = typeof content === 'string' ? content.trimStart() : '';
  const kind = /^BEGIN:(VCARD|VCALENDAR)/i.exec(text)?.[1]?.toUpperCase();
  if (kind === (subject === 'customers' ? 'VCALENDAR' : 'VCARD'))
    throw unusable(
      kind === 'VCARD'
        ? phrase('This file holds contacts. Import it as customers')
        : phrase('This file is a calendar. Import it as bookings'),
    );
  const sheet = kind
    ? null
    : await readSheet(
        content,
        subject === 'customers' ? CUSTOMER_COLUMNS : VISIT_COLUMNS,
        upload.columns,
      );

  return inLanguage(language, () => {
    const problems: Problem[] = [];
    const empty = {
      columns: sheet?.columns ?? [],
      people: [],
      visits: [],
      problems,
    };
    if (subject === 'appointments')
      return {
        ...empty,
        visits: sheet
          ? visitsInSheet(sheet, shop, upload.dateOrder, problems)
          : visitsInCalendar(withoutPadding(text), shop, window, problems),
      };
    const written = sheet
      ? sheet.rows.map((row) =>
          sheet.hasHeading || upload.columns
            ? writtenIn(sheet, row)
            : writtenFreely(row),
        )
      : writtenOnCards(withoutPadding(text), problems);
    return {
      ...empty,
      people: written.flatMap(
        (each) => personOf(each, shop.country, problems) ?? [],
      ),
    };
  });
}

export type Reading = Contents | (ErrorBody & { status: number });

export default async function read(task: Task): Promise<Reading> {
  try {
    return await contentsOf(task);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { status, code, message, fields } = inLanguage(task.language, () =>
      error.reword(),
    );
    return { status, error: { code, message, fields } };
  }
}
