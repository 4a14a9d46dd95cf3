import { phrase, type Phrase } from '@barbershop/core/language/phrase';
import { Refusal } from '@barbershop/core/refusal';
import type pg from 'pg';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import { digest } from '../models/accounts/sessions';

const MINUTE = 60;
const HOUR = 3600;

type Allowance = [uses: number, seconds: number, cause: Phrase];

export class RateRefusal extends Refusal {
  readonly retryAfterSeconds: number;

  constructor(cause: Phrase, waitMs: number) {
    const minutes = Math.max(1, Math.ceil(waitMs / 1000 / MINUTE));
    super(
      429,
      'rate_limited',
      minutes > 120
        ? phrase('{cause}. Try again in {hours} hours', {
            cause,
            hours: Math.ceil(minutes / 60),
          })
        : phrase(
            '{cause}. Try again in {minutes, plural, one {a minute} other {# minutes}}',
            { cause, minutes },
          ),
    );
    this.retryAfterSeconds = Math.ceil(waitMs / 1000);
  }
}

export class RateLimit {
  constructor(
    private readonly limiter: RateLimiterAbstract,
    private readonly cause: Phrase,
    private readonly keyOf: (who: string) => string = String,
  ) {}

  /** Counts one use, and refuses it if it is one too many. */
  async spend(who: string): Promise<void> {
    try {
      await this.limiter.consume(this.keyOf(who));
    } catch (reason) {
      if (!(reason instanceof RateLimiterRes)) throw reason;
      await this.refund(who);
      throw new RateRefusal(this.cause, reason.msBeforeNext);
    }
  }

  /** Counts one use, and says whether it was allowed. */
  async allows(who: string): Promise<boolean> {
    try {
      await this.spend(who);
      return true;
    } catch (error) {
      if (error instanceof RateRefusal) return false;
      throw error;
    }
  }

  private async refund(who: string): Promise<void> {
    await this.limiter.reward(this.keyOf(who));
  }

  /** Counts one use only if `work` succeeds. Not for use inside a transaction. */
  async spendOn<Result>(
    who: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    await this.spend(who);
    try {
      return await work();
    } catch (error) {
      await this.refund(who);
      throw error;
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
  callsByUser: [1200, MINUTE, phrase('Too many calls')],
  callsByAddress: [6000, MINUTE, phrase('Too many calls')],
  signUpsByAddress: [1000, HOUR, phrase('Too many sign-ups from this network')],
  settlingsByAddress: [1000, HOUR, phrase('Too many calls')],
  photosByUser: [60, HOUR, phrase('Too many photos')],
  importsByUser: [600, HOUR, phrase('Too many imports')],
} satisfies Record<string, Allowance>;

/** Guesses are counted in the database, so that more processes give no more tries. */
const SHARED = {
  wrongPasswordsByEmailAndAddress: [
    10,
    15 * MINUTE,
    phrase('Too many wrong passwords'),
  ],
  wrongPasswordsByEmail: [100, HOUR, phrase('Too many wrong passwords')],
  wrongPasswordsByAddress: [
    200,
    15 * MINUTE,
    phrase('Too many wrong passwords'),
  ],
  linksByEmail: [5, 15 * MINUTE, phrase('Too many emails to this address')],
  confirmationsByEmail: [5, HOUR, phrase('Too many emails to this address')],
  linksByAddress: [200, HOUR, phrase('Too many emails from this network')],
  wrongInvitesByUser: [10, 15 * MINUTE, phrase('Too many wrong codes')],
  wrongInvitesByAddress: [200, 15 * MINUTE, phrase('Too many wrong codes')],
  visitorBookingsByAddress: [
    10,
    24 * HOUR,
    phrase('Too many bookings from this network'),
  ],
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
