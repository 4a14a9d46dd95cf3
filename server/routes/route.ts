import type {
  CallName,
  CleanInputOf,
  Contract,
  OutputOf,
} from '@barbershop/core/contract';
import type { Access } from '@barbershop/core/contract/call';
import type { Language } from '@barbershop/core/language/languages';
import type { Role } from '@barbershop/core/status';
import type { Backend } from '../backend';
import type { Database, Db } from '../models/database';
import type { Caller } from '../models/accounts/sessions';

export interface Member extends Caller {
  role: Role;
}

export interface TeamMember extends Member {
  shopId: string;
  staffId: string;
}

export interface Context<Who = Member> {
  backend: Backend;
  db: Db;
  transaction: Database['transaction'];
  callName: CallName;
  caller: Who;
  /** The caller's network address, for rate limits only. */
  address: string;
  /** The request's, from Accept-Language. */
  language: Language;
  now: Date;
  /** Makes a signal that fires when the caller hangs up. */
  hangUp?: (() => AbortSignal) | undefined;
}

type CallerFor<Who extends Access> = Who extends 'public'
  ? null
  : Who extends 'anyone'
    ? Caller | null
    : Who extends 'account'
      ? Caller
      : Who extends 'staff' | 'owner'
        ? TeamMember
        : Member;

export type Route<Name extends CallName> = (
  input: CleanInputOf<Name>,
  context: Context<CallerFor<Contract[Name]['access']>>,
) => Promise<OutputOf<Name>>;

/** A route runs only once the contract's `access` and `input` hold. */
export type Routes = { [Name in CallName]: Route<Name> };
