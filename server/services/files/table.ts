import { type Phrase, phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { Refusal } from '@barbershop/core/refusal';
import { withoutMarks } from '@barbershop/core/typed-text';
import { detect } from 'chardet';
import { unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';
import { lowest } from '../gazetteer/towns';

export interface Row {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Problem {
  row: number;
  message: Phrase | string;
}

export function unusable(reason: Phrase, status: 413 | 422 = 422): Refusal {
  return new Refusal(status, status === 413 ? 'too_large' : 'invalid', reason, {
    data: reason,
  });
}

export function assertFewEnough(rows: number): void {
  if (rows > LIMITS.importRows)
    throw unusable(
      phrase(
        'A file can have at most {most, number} rows. Split it into several',
        { most: LIMITS.importRows },
      ),
      413,
    );
}

export function isWorkbook(bytes: Buffer): boolean {
  return bytes.toString('hex', 0, 4) === '504b0304';
}

import { isUtf8 } from 'node:buffer';
export function textOf(bytes: Buffer): string {
  // The detector goes by counts, and takes a long UTF-8 file with a single accent for Latin-1.
  const encoding = isUtf8(bytes) ? 'utf8' : (detect(bytes) ?? '');
  const text = iconv.encodingExists(encoding)
    ? iconv.decode(bytes, encoding)
    : '\0';
  if (text.includes('\0'))
    throw unusable(
      phrase(
        'This kind of file cannot be read. Save it as CSV or .xlsx, and try again',
      ),
    );
  return text;
}

function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  // A workbook keeps times as fractions of a day, from a day in 1899.
  const [date = '', time = ''] = new Date(cell.getTime() + 30_000)
    .toISOString()
    .slice(0, 16)
    .split('T');
  return [date > '1905' && date, (time !== '00:00' || date < '1905') && time]
    .filter(Boolean)
    .join(' ');
}

function numbered(lines: string[][]): Row[] {
  const rows = lines.map((cells, index) => ({
    row: index + 1,
    cells: cells
      .slice(0, LIMITS.importColumns)
      .map((cell) => withoutMarks(cell).trim()),
  }));
  return rows.filter(({ cells }) => cells.some(Boolean));
}

/** The rows of its fullest sheet. */
export async function workbookRows(bytes: Buffer): Promise<Row[]> {
  let unpacked = 0;
  function filter({ originalSize }: { originalSize: number }): boolean {
    if ((unpacked += originalSize) <= LIMITS.workbookBytes) return true;
    throw unusable(
      phrase(
        'This workbook unpacks to more than {size} MB. Save the sheet as CSV instead',
        { size: LIMITS.workbookBytes / 2 ** 20 },
      ),
      413,
    );
  }
  try {
    // Packed again, so that the reader sees no more than the sizes that were checked.
    const sheets = await readWorkbook(
      Buffer.from(zipSync(unzipSync(bytes, { filter }), { level: 0 })),
    );
    const lines =
      sheets.map(({ data }) => data).sort((a, b) => b.length - a.length)[0] ??
      [];
    return numbered(lines.map((cells) => cells.map(cellText)));
  } catch (error) {
    throw error instanceof Refusal
      ? error
      : unusable(phrase('This workbook is damaged, or is not an .xlsx file'));
  }
}

const DELIMITERS = ['\t', ';', ',', '|'];
const LINES_TO_JUDGE = 50;

/** `rate` says how well a way of splitting turns out, since a title above the heading misleads the library's guess. */
export function textRows(
  text: string,
  rate: (lines: string[][]) => number,
): Row[] {
  const even = text.replace(/\r\n?/g, '\n');
  const delimiter = lowest(
    DELIMITERS,
    (delimiter) =>
      -rate(
        Papa.parse<string[]>(even, {
          delimiter,
          newline: '\n',
          preview: LINES_TO_JUDGE,
        }).data,
      ),
  );
  const { data, errors } = Papa.parse<string[]>(even, {
    delimiter,
    newline: '\n',
  });
  const unclosed = errors.find(({ type }) => type === 'Quotes');
  if (unclosed)
    throw unusable(
      phrase('Row {row} has a quotation mark that is not closed', {
        row: (unclosed.row ?? 0) + 1,
      }),
    );
  return numbered(data);
}
