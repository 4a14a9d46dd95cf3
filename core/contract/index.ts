import type * as z from 'zod';
import { accountCalls } from './accounts';
import { appointmentCalls } from './appointments';
import { availabilityCalls } from './availability';
import { bookCalls } from './book';
import { customerCalls } from './customers';
import { discoveryCalls } from './discovery';
import { inviteCalls } from './invites';
import { noticeCalls } from './notices';
import { photoCalls } from './photos';
import { placeCalls } from './places';
import { pointsCalls } from './points';
import { serviceCalls } from './services';
import { shopCalls } from './shops';
import { slotCalls } from './slots';
import { systemCalls } from './system';
import { teamCalls } from './team';
import { transferCalls } from './transfers';
import { visitorCalls } from './visitors';
import { waitlistCalls } from './waitlist';

/** Every call of the API. The client, the server and the OpenAPI document all come from it. */
export const contract = {
  ...systemCalls,
  ...accountCalls,
  ...photoCalls,
  ...noticeCalls,
  ...shopCalls,
  ...placeCalls,
  ...serviceCalls,
  ...availabilityCalls,
  ...slotCalls,
  ...appointmentCalls,
  ...customerCalls,
  ...inviteCalls,
  ...discoveryCalls,
  ...pointsCalls,
  ...teamCalls,
  ...bookCalls,
  ...waitlistCalls,
  ...visitorCalls,
  ...transferCalls,
};

export type Contract = typeof contract;
export type CallName = keyof Contract;
export const CALL_NAMES = Object.keys(contract) as CallName[];

/** What a caller sends. */
export type InputOf<Name extends CallName> = z.input<Contract[Name]['input']>;
/** What a route receives: checked, and in its clean form. */
export type CleanInputOf<Name extends CallName> = z.output<
  Contract[Name]['input']
>;
export type OutputOf<Name extends CallName> = z.output<
  Contract[Name]['output']
>;

/** One function per call, over HTTP or in memory. Each rejects with a `Refusal`. */
export type ApiClient = {
  [Name in CallName]: (input: InputOf<Name>) => Promise<OutputOf<Name>>;
};
