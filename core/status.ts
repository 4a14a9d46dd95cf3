import { isAfter } from 'date-fns/isAfter';
import { subHours } from 'date-fns/subHours';
import { conflict, Refusal } from './refusal';

export const ROLES = ['barber', 'customer'] as const;
export type Role = (typeof ROLES)[number];

export const STATUSES = [
  'requested',
  'confirmed',
  'completed',
  'cancelled',
  'no_show',
] as const;
export type Status = (typeof STATUSES)[number];

export const STATUS_WORDS: Record<Status, string> = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  completed: 'Completed',
  cancelled: 'Cancelled',
  no_show: 'No-show',
};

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

function alreadySettled(status: Status): Refusal {
  const state = status === 'no_show' ? 'marked as a no-show' : status;
  return conflict('status_conflict', `This appointment is already ${state}`);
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
      'It is too late to change this appointment in the app. Please contact the shop',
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
  if (role === 'customer' && next !== 'cancelled') {
    return new Refusal(403, 'wrong_role', 'Only the barber can do that');
  }
  if (next === 'requested' || next === booked.status) {
    return alreadySettled(booked.status);
  }
  const refusal = changeRefusal(booked, role, now);
  if (refusal) return refusal;
  if (
    (next === 'completed' || next === 'no_show') &&
    isAfter(booked.startAt, now)
  ) {
    return conflict('not_started', 'This appointment has not started yet');
  }
  return null;
}

export function nextStatuses(booked: Booked, role: Role, now: Date): Status[] {
  return STATUSES.filter((next) => !statusRefusal(booked, next, role, now));
}
