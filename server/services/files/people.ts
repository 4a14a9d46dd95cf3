import { email } from '@barbershop/core/contract/accounts';
import { privateNotes } from '@barbershop/core/contract/customers';
import { name, phone } from '@barbershop/core/contract/fields';
import type { Meaning } from '@barbershop/core/contract/transfers';
import { phrase, type Phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import {
  internationalPhone,
  savedPhone,
  spacedPhone,
} from '@barbershop/core/phones';
import { plainText } from '@barbershop/core/typed-text';
import iconv from 'iconv-lite';
import { decode } from 'libqp';
import Card from 'vcf';
import { onlyRow } from '../../models/database';
import { cellsOf, type Sheet } from './columns';
import { assertFewEnough, type Problem, type Row } from './table';

/** A person as a file has them. Phones are in order of preference. */
export interface Written {
  row: number;
  id?: string | undefined;
  name: string;
  phones: string[];
  emails?: string[];
  notes?: string | undefined;
  points?: string | undefined;
  blocked?: string | undefined;
}

export interface Person {
  row: number;
  id: string | undefined;
  fullName: string;
  phone: string | null;
  /** The phone's international form. */
  dialled: string | null;
  email: string | null;
  notes: string | null;
  points: number;
  blocked: boolean;
}

export function writtenIn(sheet: Sheet, row: Row): Written {
  const all = (...meanings: Meaning[]): string[] =>
    meanings.flatMap((meaning) => cellsOf(sheet, row, meaning));
  return {
    row: row.row,
    id: all('id')[0]?.toLowerCase(),
    name:
      all('name')[0] ?? all('firstName', 'middleName', 'lastName').join(' '),
    phones: all('mobile', 'phone'),
    emails: all('email'),
    notes: all('notes').join('\n'),
    points: all('points')[0],
    blocked: all('blocked')[0],
  };
}

const LIST_MARK =
  /^(\d{1,5}([.)]\s*(?!\d)|[.)]\s+|\s+(?=[\p{L}\p{Pd}]))|[•*·\p{Pd}]\s+)/u;
const EMAIL = /[^\s,;<>()]+@[^\s,;<>()]+/g;
const PHONE = /\+?\(?\p{Nd}[\p{Nd} \u00a0().\p{Pd}]{3,}\p{Nd}/gu;

/** A line with no heading: a name, with a phone or an email on either side. Further cells are notes. */
export function writtenFreely({ row, cells }: Row): Written {
  const line = cells.join('\t').trim().replace(LIST_MARK, '');
  const rest = line.replace(EMAIL, '\t');
  const [name = '', ...notes] = rest
    .replace(PHONE, '\t')
    .split('\t')
    .map((part) =>
      part.replace(/^[\s\p{Pd}:,;|/)>]+|[\s\p{Pd}:,;|/(<]+$/gu, ''),
    )
    .filter(Boolean);
  return {
    row,
    name,
    phones: rest.match(PHONE) ?? [],
    emails: line.match(EMAIL) ?? [],
    notes: notes.join(', '),
  };
}

function valuesOf(card: Card, field: string): string[] {
  const properties = [card.get(field) ?? []].flat().map((property) => ({
    parameters: JSON.stringify(property.toJSON()[1]),
    value: String(property.valueOf()),
  }));
  const isMobile = ({ parameters }: { parameters: string }): number =>
    Number(/cell|iphone/i.test(parameters));
  return properties
    .filter(({ parameters }) => !/fax/i.test(parameters))
    .sort((a, b) => isMobile(b) - isMobile(a))
    .map(({ parameters, value }) =>
      /quoted-printable/i.test(parameters)
        ? iconv.decode(
            decode(value),
            /"charset":"(.*?)"/.exec(parameters)?.[1] ?? 'utf8',
          )
        : value,
    );
}

const unescaped = (text: string): string =>
  text.replace(/\\(.)/g, (_, letter: string) =>
    /n/i.test(letter) ? '\n' : letter,
  );

/** Each card counts as a row. */
export function writtenOnCards(text: string, problems: Problem[]): Written[] {
  const cards = text
    .split(/^(?=BEGIN:VCARD)/im)
    .filter((card) => /^BEGIN/i.test(card));
  assertFewEnough(cards.length);
  return cards.flatMap((source, index) => {
    const row = index + 1;
    try {
      // The library would cut a quoted-printable value at its soft line break.
      const card = new Card().parse(
        source
          .trim()
          .replace(/^[^:\r\n]*QUOTED-PRINTABLE(.*=\r\n)+/gim, (value) =>
            value.replaceAll('=\r\n', ''),
          ),
      );
      const [last, first, middle] =
        valuesOf(card, 'n')[0]?.split(/(?<!\\);/) ?? [];
      return {
        row,
        name: unescaped(
          valuesOf(card, 'fn')[0] || [first, middle, last].join(' '),
        ),
        phones: valuesOf(card, 'tel').map((phone) =>
          phone.replace(/^tel:/, ''),
        ),
        emails: valuesOf(card, 'email'),
        notes: unescaped(valuesOf(card, 'note').join('\n')),
      };
    } catch {
      problems.push({ row, message: phrase('This contact card is damaged') });
      return [];
    }
  });
}

const SEVERAL = /\s*(?::::|[;,|\n](?!ext)|\s\/\s)\s*/;

/** A spreadsheet drops the leading 0 or +, which the shop's country gives back. */
function readPhone(typed: string, country: string): string | null {
  const clean = phone.safeParse(
    typed.replace(/^'|^="|"$|(?<=^\d+)\.0$/g, ''),
  ).data;
  const international = clean && internationalPhone(clean, country);
  if (!clean || !international) return null;
  const isDialled =
    spacedPhone(clean, country) !== clean || clean.startsWith('+');
  return isDialled ? savedPhone<never>(clean) : international;
}

/** A bad phone, email or figure is reported, and does not lose the person. */
export function personOf(
  written: Written,
  country: string,
  problems: Problem[],
): Person | null {
  const {
    row,
    id,
    phones,
    emails = [],
    notes = '',
    points = '0',
    blocked = '',
  } = written;
  const report = (message: Phrase | string): null => (
    problems.push({ row, message }),
    null
  );
  const shown = (value = ''): { value: string } => ({
    value: value.slice(0, 60),
  });
  const fullName = name.safeParse(written.name);
  if (!fullName.success) return report(onlyRow(fullName.error.issues).message);

  const isRounded = (typed: string): boolean => /\dE\+\d/i.test(typed);
  const numbers = phones
    .filter((typed) => !isRounded(typed))
    .flatMap((cell) => cell.split(SEVERAL));
  const note = privateNotes.safeParse(notes);
  const figure = plainText(points)
    .replace(/[.,]00?$/, '')
    .replace(/[., ](?=\d{3}\b)/g, '');
  const person = {
    row,
    id,
    fullName: fullName.data,
    phone:
      numbers.map((typed) => readPhone(typed, country)).find(Boolean) ??
      (phones[0]
        ? report(
            isRounded(phones[0])
              ? phrase(
                  'The spreadsheet shortened the phone to “{value}”, so it was left out',
                  shown(phones[0]),
                )
              : phrase(
                  '“{value}” is not a phone number, so it was left out',
                  shown(phones[0]),
                ),
          )
        : null),
    email:
      emails
        .flatMap((cell) => cell.split(SEVERAL))
        .map((typed) => email.safeParse(typed).data)
        .find(Boolean) ??
      (emails[0]
        ? report(
            phrase(
              '“{value}” is not an email address, so it was left out',
              shown(emails[0]),
            ),
          )
        : null),
    notes: note.success
      ? note.data
      : report(onlyRow(note.error.issues).message),
    points:
      /^\+?\d+$/.test(figure) && Number(figure) <= LIMITS.balance
        ? Number(figure)
        : (report(
            phrase(
              '“{value}” is not a number of points, so none were given',
              shown(points),
            ),
          ) ?? 0),
    blocked: /^(y|yes|true|1|x|s|sim|verdadeiro|blocked|bloquead[oa])$/i.test(
      blocked,
    ),
  };
  return {
    ...person,
    dialled: person.phone && internationalPhone(person.phone, country),
  };
}
