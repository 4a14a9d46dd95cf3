import { isAfter } from 'date-fns/isAfter';
import { subHours } from 'date-fns/subHours';
import { DAY_MS } from './calendar-date';
import { phrase, worded, type Phrase } from './language/phrase';
import { conflict, wrongRole, type Refusal } from './refusal';

export const ROLES = ['barber', 'customer'] as const;
export type Role = (typeof ROLES)[number];

export const FINAL_STATUSES = ['completed', 'cancelled', 'no_show'] as const;
export const STATUSES = ['requested', 'confirmed', ...FINAL_STATUSES] as const;
export type Status = (typeof STATUSES)[number];

/** How far back the barber may enter a visit, or put one right. */
export const LOOK_BACK_DAYS = 30;

export type ShownStatus = Status | 'unanswered';

const STATUS_PHRASES: Record<ShownStatus, Phrase> = {
  requested: phrase('Requested'),
  unanswered: phrase('Not answered'),
  confirmed: phrase('Confirmed'),
  completed: phrase('Completed'),
  cancelled: phrase('Cancelled'),
  no_show: phrase('No-show'),
};

const ALREADY: Record<Status, Phrase> = {
  requested: phrase('This appointment is already requested'),
  confirmed: phrase('This appointment is already confirmed'),
  completed: phrase('This appointment is already completed'),
  cancelled: phrase('This appointment is already cancelled'),
  no_show: phrase('This appointment is already marked as a no-show'),
};

export function statusWord(status: ShownStatus): string {
  return worded(STATUS_PHRASES[status]);
}

/** A request whose time has passed is no longer waiting for anyone. */
export function shownStatus(
  { status, endAt }: { status: Status; endAt: string },
  now: Date,
): ShownStatus {
  return status === 'requested' && !isAfter(endAt, now) ? 'unanswered' : status;
}

export interface Booked {
  status: Status;
  startAt: Date | string;
  cancelCutoffHours: number;
}

/** A live appointment holds its time; every other status is final. */
export function isLive(status: Status): boolean {
  return status === 'requested' || status === 'confirmed';
}

export function cutoffOf(booked: Omit<Booked, 'status'>): Date {
  return subHours(booked.startAt, booked.cancelCutoffHours);
}

/** A customer may cancel or move up to and including the cutoff instant. */
export function isPastCutoff(
  booked: Omit<Booked, 'status'>,
  now: Date,
): boolean {
  return isAfter(now, cutoffOf(booked));
}

export function alreadySettled(status: Status): Refusal {
  return conflict('status_conflict', ALREADY[status]);
}

export function barberOnly(): Refusal {
  return wrongRole(phrase('Only the barber can do that'));
}

/** Why `role` may not move or cancel this appointment, or null if they may. */
export function changeRefusal(
  booked: Booked,
  role: Role,
  now: Date,
): Refusal | null {
  if (!isLive(booked.status)) return alreadySettled(booked.status);
  if (role === 'customer' && isPastCutoff(booked, now)) {
    return conflict(
      'cutoff_passed',
      phrase(
        'It is too late to change this appointment in the app. Please contact the shop',
      ),
    );
  }
  return null;
}

/** Guards a status change on the server, and picks the buttons on screen. */
export function statusRefusal(
  booked: Booked,
  next: Status,
  role: Role,
  now: Date,
): Refusal | null {
  if (role === 'customer' && next !== 'cancelled') return barberOnly();
  if (next === 'requested' || next === booked.status) {
    return alreadySettled(booked.status);
  }
  const refusal = changeRefusal(booked, role, now);
  if (refusal) return refusal;
  if (
    (next === 'completed' || next === 'no_show') &&
    isAfter(booked.startAt, now)
  ) {
    return conflict(
      'not_started',
      phrase('This appointment has not started yet'),
    );
  }
  return null;
}

export function nextStatuses(booked: Booked, role: Role, now: Date): Status[] {
  return STATUSES.filter((next) => !statusRefusal(booked, next, role, now));
}

interface Closed {
  status: Status;
  startAt: string;
  closedAt: string | null;
  correctedById: string | null;
}

/** Guards a correction on the server, and picks its choices on screen. */
export function correctionRefusal(
  wrong: Closed,
  right: Exclude<Status, 'requested'>,
  now: Date,
): Refusal | null {
  const { status, startAt, closedAt } = wrong;
  if (isLive(status))
    return conflict(
      'status_conflict',
      phrase('This appointment is still open, so change it instead'),
    );
  if (wrong.correctedById) return alreadyCorrected();
  // Only a completed visit has anything else to put right: its amount or its reward.
  if (right === status && status !== 'completed') return alreadySettled(status);
  const since = Math.max(Date.parse(startAt), Date.parse(closedAt ?? startAt));
  if (now.getTime() - since > LOOK_BACK_DAYS * DAY_MS)
    return conflict(
      'too_old',
      phrase('An appointment can be corrected for {days} days only', {
        days: LOOK_BACK_DAYS,
      }),
    );
  const reopened = {
    status: 'requested',
    startAt,
    cancelCutoffHours: 0,
  } as const;
  return statusRefusal(reopened, right, 'barber', now);
}

export function alreadyCorrected(): Refusal {
  return conflict(
    'already_corrected',
    phrase(
      'This appointment was already corrected. Open the one that replaced it',
    ),
  );
}

/** The other statuses that a closed appointment can be corrected to now. */
export function corrections(
  wrong: Closed,
  now: Date,
): Exclude<Status, 'requested'>[] {
  return (['confirmed', ...FINAL_STATUSES] as const).filter(
    (right) => right !== wrong.status && !correctionRefusal(wrong, right, now),
  );
}
