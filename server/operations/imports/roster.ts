import { randomUUID } from 'node:crypto';
import type { Customer } from '@barbershop/core/contract/customers';
import { internationalPhone } from '@barbershop/core/phones';
import { readCustomers } from '../../models/customers/customers';
import type { NewGuest } from '../../models/customers/guests';
import { UNPAGED } from '../../models/paging';
import type { Person } from '../../services/files/people';
import type { Problem } from '../../services/files/table';
import type { Turn } from '../turn';

type Known = Pick<Customer, 'id' | 'fullName' | 'phone' | 'email'> & {
  /** The id in the file of the row that they were matched with. */
  rowId?: string | undefined;
};

/** Without case, accents or punctuation, but in its own script, where two names can sound alike. */
export function likenessOf(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\p{P}\s]/gu, '');
}

/** A shop's customers and those that an import is adding, for telling who is already there. */
export class Roster {
  readonly added: NewGuest[] = [];
  private readonly byId = new Map<string, Known>();
  private readonly byName = new Map<string, Known[]>();
  /** By name and one of phone, email or neither, so that many namesakes cost no more than a few. */
  private readonly byDetail = new Map<string, Known[]>();

  constructor(
    customers: Customer[],
    private readonly country: string,
    people: Person[],
  ) {
    const rowIds = new Set(people.map(({ id }) => id));
    const names = new Set(people.map(({ fullName }) => likenessOf(fullName)));
    for (const customer of customers) {
      const known = {
        ...customer,
        rowId: rowIds.has(customer.id) ? customer.id : undefined,
      };
      this.byId.set(customer.id, known);
      // Details that a stranger typed prove nothing.
      const isProven =
        customer.visits > 0 ||
        !(customer.visitor || customer.source === 'follow');
      if (isProven && names.has(likenessOf(customer.fullName)))
        this.list(known);
    }
  }

  /** `byNameAlone` also lets a bare name find the one customer who has it. */
  find(person: Person, { byNameAlone = false } = {}): string | undefined {
    const namesakes = this.byName.get(likenessOf(person.fullName)) ?? [];
    const isFree = ({ rowId }: Known): boolean =>
      !rowId || !person.id || rowId === person.id;
    const found =
      this.byId.get(person.id ?? '') ??
      (namesakes[0] &&
        this.detailsOf(person)
          .map((detail) => this.byDetail.get(detail)?.find(isFree))
          .find(Boolean)) ??
      (byNameAlone &&
      namesakes.length === 1 &&
      !(person.phone && namesakes[0]?.phone)
        ? namesakes[0]
        : undefined);
    if (found) found.rowId ??= person.id;
    return found?.id;
  }

  add(person: Person): string {
    const guest = { ...person, id: randomUUID() };
    this.added.push(guest);
    this.list({ ...guest, rowId: person.id });
    return guest.id;
  }

  private detailsOf({
    fullName,
    phone,
    email,
    dialled,
  }: Omit<Known, 'id'> & { dialled?: string | null }): string[] {
    const details = [
      phone && (dialled ?? internationalPhone(phone, this.country) ?? phone),
      email,
    ].filter(Boolean);
    return (details.length > 0 ? details : ['']).map(
      (detail) => `${likenessOf(fullName)} ${detail}`,
    );
  }

  private list(known: Known): void {
    const put = (index: Map<string, Known[]>, key: string): unknown =>
      index.get(key)?.push(known) ?? index.set(key, [known]);
    put(this.byName, likenessOf(known.fullName));
    for (const detail of this.detailsOf(known)) put(this.byDetail, detail);
  }
}

export async function openRoster(
  { tx, shop }: Turn,
  people: Person[],
): Promise<Roster> {
  return new Roster(
    (await readCustomers(tx, shop.id, undefined, UNPAGED)).items,
    shop.country,
    people,
  );
}

export interface Tally {
  added: number;
  matched: number;
  problems: Problem[];
}
