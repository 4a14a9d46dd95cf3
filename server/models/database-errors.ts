import { slotTaken } from '@barbershop/core/book/claims';
import { phrase } from '@barbershop/core/language/phrase';
import { alreadyUndone, balanceTooLarge } from '@barbershop/core/points';
import { conflict, Refusal } from '@barbershop/core/refusal';
import { alreadyCorrected } from '@barbershop/core/status';
import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import type { Database } from './database';

/** Drizzle's wrapper puts the query's parameters in its message, so it is never logged. */
export function unwrapped(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

function databaseErrorOf(error: unknown): pg.DatabaseError | null {
  const cause = unwrapped(error);
  return cause instanceof pg.DatabaseError ? cause : null;
}

export function sqlStateOf(error: unknown): string | undefined {
  return databaseErrorOf(error)?.code;
}

/** Lost connections, a server that is stopping or starting or out of room, and time-outs. */
const OUTAGE_STATES = /^(08|57P0|53|55P03|57014|25P03)/;
const NETWORK_CODES =
  /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)/;
/** The driver gives these no code. */
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Client .* not queryable)/;

/** Whether the database could not be reached, so that the same call may work later. */
export function isOutage(error: unknown): boolean {
  const cause = unwrapped(error);
  if (!(cause instanceof Error)) return false;
  const { code = '', syscall, message } = cause as NodeJS.ErrnoException;
  return cause instanceof pg.DatabaseError
    ? OUTAGE_STATES.test(code)
    : syscall === 'connect' ||
        NETWORK_CODES.test(code) ||
        DRIVER_MESSAGES.test(message);
}

export function idReused(): Refusal {
  return conflict(
    'id_reused',
    phrase('This id was already used for a different call'),
  );
}

function shopExists(): Refusal {
  return conflict('shop_exists', phrase('You already have a shop'));
}

const CONSTRAINT_REFUSALS: Record<string, () => Refusal> = {
  appointments_no_overlap: slotTaken,
  appointments_pkey: idReused,
  points_one_undo_per_redemption: alreadyUndone,
  shop_customers_balance_limit: balanceTooLarge,
  appointments_one_correction: alreadyCorrected,
  shops_one_per_barber: shopExists,
  staff_one_chair_per_account: shopExists,
};

/** The refusal that a broken constraint stands for, or null for any other failure. */
export function constraintRefusal(error: unknown): Refusal | null {
  return (
    CONSTRAINT_REFUSALS[databaseErrorOf(error)?.constraint ?? '']?.() ?? null
  );
}

export function assertRoom(database: Database): void {
  if (!database.hasRoom())
    throw new Refusal(
      503,
      'disk_full',
      phrase("The server's disk is full, so nothing can be saved right now"),
    );
}
