import type {
  ImportReport,
  Meaning,
} from '@barbershop/core/contract/transfers';
import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { searchKey } from '../../models/search-text';
import { lowest } from '../gazetteer/towns';
import {
  assertFewEnough,
  type Row,
  textRows,
  unusable,
  workbookRows,
} from './table';

/** Tried in order on a heading in lower-case ASCII. Null marks what only looks like one of ours. */
const HEADINGS: [Meaning | null, RegExp][] = [
  [
    null,
    /\b(fax|label|type|tipo|rotulo|phonetic|yomi|nickname|apelido|prefix|suffix|company|organization|empresa|emergency|emergencia|marketing|subscription|opt|accepts?|consent|birth|birthday|nascimento|aniversario|created|updated|cadastro|referral|referred|redeemed|resgatados|lifetime|user ?name|last visit|first visit|ultima visita|country code|ddi|cpf|rg)\b/,
  ],
  [
    'id',
    /^(id|((client|customer|cliente|reference|square customer) id)|(id|codigo)( do)? cliente|codigo)$/,
  ],
  [
    'barber',
    /\b(barber|barbeiro|staff|stylist|employee|team member|provider|profissional)\b/,
  ],
  [
    'service',
    /^(services?|servicos?|treatment|procedimento)( name)?$|^nome do servico$/,
  ],
  [
    'firstName',
    /^(client |customer )?(first|given|fore) ?names?$|^primeiro nome$|^first$/,
  ],
  ['middleName', /^(middle|additional) ?name$|^nome do meio$/],
  [
    'lastName',
    /^(client |customer )?(last|family|sur) ?name$|^(sobrenome|ultimo nome|last)$/,
  ],
  ['email', /\be ?mail\b/],
  [
    'mobile',
    /\b(mobile|mob|cell|cellphone|cel|celular|telemovel|whats ?app)\b/,
  ],
  [
    'phone',
    /\b(phone|telephone|tel|telefone|fone|phonenumber)\b|^(number|numero|contato|contact( number| no)?)$/,
  ],
  [
    'name',
    /^((full|display|client|customer|contact) ?)?names?$|^(clients?|customers?|clientes?|nome( completo| do cliente| cliente)?)$/,
  ],
  [
    'notes',
    /\b(notes?|memo|comments?|remarks?|notas?|obs|observac(ao|oes)|anotacoes|comentarios?)\b/,
  ],
  ['points', /\b(points?|stamps?|pontos?|selos?|carimbos?)\b/],
  ['blocked', /^(is )?(blocked|banned|bloquead[oa])$/],
  [
    'endTime',
    /^(end|ends|finish|until|to|fim|termino|ate)( time| at)?$|^hora(rio)? (de |do )?(fim|termino|final)$/,
  ],
  ['length', /\b(duration|length|minutes|mins?|duracao|minutos)\b/],
  [
    'date',
    /^((appointment|scheduled|start|booking) )?(date|day|data|dia|when|quando)( (and |e )?(time|hora))?$/,
  ],
  [
    'time',
    /^((appointment|scheduled|start) )?time$|^(starts?( at)?|from|inicio|hora(rio)?( (de )?inicio)?)$/,
  ],
  ['status', /^(status|situacao|estado)$/],
];

/** Of the others, only the first such column is read. */
const MAY_REPEAT: Meaning[] = ['mobile', 'phone', 'email', 'notes'];
const ROWS_BEFORE_HEADING = 20;

function meaningsOf(
  headings: string[],
  wanted: readonly Meaning[],
): (Meaning | null)[] {
  const found = headings.map((heading) => {
    const words = searchKey(
      heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\(.*\)/, ''),
    );
    const isHeading = words.length <= 40 && !/@|\d{3}/.test(heading);
    const meaning = isHeading
      ? HEADINGS.find(([, pattern]) => pattern.test(words))?.[0]
      : null;
    return meaning && wanted.includes(meaning) ? meaning : null;
  });
  // Beside a surname, "Name" is the first name.
  const isSplit = found.includes('lastName') && !found.includes('firstName');
  return found.map((meaning, index) => {
    if (
      meaning &&
      found.indexOf(meaning) < index &&
      !MAY_REPEAT.includes(meaning)
    )
      return null;
    return meaning === 'name' &&
      isSplit &&
      !/full|completo/i.test(headings[index] ?? '')
      ? 'firstName'
      : meaning;
  });
}

const countOf = (meanings: (Meaning | null)[]): number =>
  new Set(meanings.filter(Boolean)).size;
const namesSomeone = (meanings: (Meaning | null)[]): boolean =>
  meanings.some((meaning) => /name/i.test(meaning ?? ''));

export interface Sheet {
  columns: ImportReport['columns'];
  rows: Row[];
  hasHeading: boolean;
}

/** Finds the heading, and what each column holds unless the owner has said. */
export async function readSheet(
  textOrWorkbook: string | Buffer,
  wanted: readonly Meaning[],
  chosen: (Meaning | null)[] | undefined,
): Promise<Sheet> {
  const rate = (lines: string[][]): number =>
    1000 *
      Math.max(
        0,
        ...lines.map((cells) => countOf(meaningsOf(cells, wanted)) - 1),
      ) +
    lines.filter((cells) => cells.length > 1).length;
  const all =
    typeof textOrWorkbook === 'string'
      ? textRows(textOrWorkbook, rate)
      : await workbookRows(textOrWorkbook);
  const candidates = all.slice(0, ROWS_BEFORE_HEADING).filter(({ cells }) => {
    const meanings = meaningsOf(cells, wanted);
    return (
      namesSomeone(meanings) ||
      countOf(meanings) >
        (cells.some((cell) => /@|\d{3}/.test(cell))
          ? 2
          : all[0]?.cells === cells && cells.length > 1
            ? 0
            : 1)
    );
  });
  const heading = lowest(
    candidates,
    ({ cells }) => -countOf(meaningsOf(cells, wanted)),
  );
  const rows = heading
    ? all.filter(
        ({ row, cells }) =>
          row > heading.row && cells.join() !== heading.cells.join(),
      )
    : all;
  assertFewEnough(rows.length);
  if (rows.length === 0)
    throw unusable(phrase('This file has no rows to import'));

  const meanings = chosen ?? meaningsOf(heading?.cells ?? [], wanted);
  const width = Math.max(
    ...all.map(({ cells }) => cells.findLastIndex(Boolean) + 1),
  );
  const columns = Array.from({ length: width }, (_, index) => ({
    heading: heading?.cells[index]?.slice(0, LIMITS.nameChars) ?? '',
    example:
      rows
        .find(({ cells }) => cells[index])
        ?.cells[index]?.slice(0, LIMITS.nameChars) ?? '',
    meaning: meanings[index] ?? null,
  }));
  return { columns, rows, hasHeading: heading !== undefined };
}

const NOTHING = /^([\p{Pd}?.]*|#?n\/a|NA|null|none|nan)$/iu;

/** What a row has in the columns of one meaning, without the apostrophe that guards a formula's sign. */
export function cellsOf(
  { columns }: Sheet,
  { cells }: Row,
  meaning: Meaning,
): string[] {
  return cells
    .filter(
      (cell, index) =>
        columns[index]?.meaning === meaning &&
        !(
          NOTHING.test(cell) &&
          !/^N[a-z]+$/.test(/name/i.test(meaning) ? cell : '')
        ),
    )
    .map((cell) => cell.replace(/^'(?='*[=+\-@\t\r])/, ''));
}
