import { Refusal } from '@barbershop/core/refusal';
import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { digest } from '../models/sessions';

const MINUTE = 60;
const HOUR = 3600;

type Allowance = [uses: number, seconds: number, cause: string];

export class RateRefusal extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(cause: string, waitMs: number) {
    const minutes = Math.ceil(waitMs / 1000 / MINUTE);
    super(
      429,
      'rate_limited',
      `${cause}. Try again in ${minutes > 1 ? `${minutes} minutes` : 'a minute'}`,
    );
    this.retryAfterSeconds = Math.ceil(waitMs / 1000);
  }
}

export class RateLimit {
  constructor(
    private readonly limiter: RateLimiterAbstract,
    private readonly cause: string,
    private readonly keyOf: (who: string) => string = String,
  ) {}

  /** Counts one use, and refuses it if it is one too many. */
  async spend(who: string): Promise<void> {
    try {
      await this.limiter.consume(this.keyOf(who));
    } catch (reason) {
      throw reason instanceof RateLimiterRes
        ? new RateRefusal(this.cause, reason.msBeforeNext)
        : reason;
    }
  }

  /** Refuses if nothing is left, without counting a use. */
  async check(who: string): Promise<void> {
    const state = await this.limiter.get(this.keyOf(who));
    if (state?.remainingPoints === 0)
      throw new RateRefusal(this.cause, state.msBeforeNext);
  }

  async reset(who: string): Promise<void> {
    await this.limiter.delete(this.keyOf(who));
  }
}

const PER_PROCESS = {
  callsByUser: [1200, MINUTE, 'Too many calls'],
  callsByAddress: [6000, MINUTE, 'Too many calls'],
  signUpsByAddress: [1000, HOUR, 'Too many sign-ups from this network'],
  photosByUser: [60, HOUR, 'Too many photos'],
} satisfies Record<string, Allowance>;

/** Guesses are counted in the database, so that more processes give no more tries. */
const SHARED = {
  wrongPasswordsByEmail: [10, 15 * MINUTE, 'Too many wrong passwords'],
  wrongPasswordsByAddress: [200, 15 * MINUTE, 'Too many wrong passwords'],
  linksByEmail: [5, 15 * MINUTE, 'Too many emails to this address'],
  linksByAddress: [200, HOUR, 'Too many emails from this network'],
  wrongInvitesByUser: [10, 15 * MINUTE, 'Too many wrong codes'],
  wrongInvitesByAddress: [200, 15 * MINUTE, 'Too many wrong codes'],
} satisfies Record<string, Allowance>;

export type RateLimits = Record<
  keyof typeof PER_PROCESS | keyof typeof SHARED,
  RateLimit
>;

export function rateLimitsOn(pool: pg.Pool): RateLimits {
  const store = {
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
  };
  return Object.fromEntries([
    ...Object.entries(PER_PROCESS).map(([name, [points, duration, cause]]) => [
      name,
      new RateLimit(new RateLimiterMemory({ points, duration }), cause),
    ]),
    // Keys are hashed, so that the table holds no email or network address.
    ...Object.entries(SHARED).map(([name, [points, duration, cause]]) => [
      name,
      new RateLimit(
        new RateLimiterPostgres({
          ...store,
          keyPrefix: name,
          points,
          duration,
        }),
        cause,
        digest,
      ),
    ]),
  ]);
}
