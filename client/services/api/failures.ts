import { Refusal } from '@barbershop/core/refusal';
import { t } from '@lingui/core/macro';

export function unreachable(): Refusal {
  return new Refusal(503, 'unreachable', t`The server could not be reached`);
}

export function timedOut(): Refusal {
  return new Refusal(503, 'timed_out', t`The server took too long to answer`);
}

/** The call may or may not have taken effect, and sending it again may work. */
export function isWorthRetrying(refusal: Refusal): boolean {
  return refusal.status >= 500;
}

/** The server as a whole is away, as opposed to one call going wrong. */
export function isOutage(refusal: Refusal): boolean {
  return refusal.status === 503;
}
