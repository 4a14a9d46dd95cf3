import type { Status } from '@barbershop/core/status';
import type { Cause } from '../schema';

export interface VisitFacts {
  about: 'visit';
  service: string;
  startAt: string;
  timeZone: string;
  /** As it was when the notice was made; for a cancellation, just before. */
  status: Status;
  /** Only where the barber is worth naming. */
  staffId?: string | undefined;
  fromStartAt?: string;
  reason?: string | null | undefined;
  /** How many later visits of its series this is about too. */
  more?: number;
  everyWeeks?: number;
  durationMin?: number | undefined;
  price?: { cents: number; currency: string } | undefined;
}

export interface PointsFacts {
  about: 'points';
  delta: number;
  balance: number;
  threshold: number;
  reward: string;
  /** What the barber typed. */
  reason?: string | null | undefined;
  cause?: Cause | 'visit' | 'threshold' | undefined;
}

/** The values of a notice. */
export type Facts =
  | VisitFacts
  | PointsFacts
  | {
      about: 'day';
      date: string;
      count: number;
      startAt: string;
      timeZone: string;
    }
  | {
      about: 'opening';
      date: string;
      service: string;
      serviceIds: string[];
      staffId: string | null;
      startAt: string;
      timeZone: string;
    }
  | { about: 'joining'; wasGuest: boolean }
  | { about: 'address'; address?: string };
