import type { NoticeKind, Notifier } from '@barbershop/core/notifier';
import type { Db } from '../models/database';
import { insertNotice, type NoticeToggle } from '../models/notices';

const TOGGLES: Record<NoticeKind, NoticeToggle> = {
  requested: 'bookings',
  booked: 'bookings',
  confirmed: 'bookings',
  moved: 'bookings',
  cancelled: 'bookings',
  completed: 'bookings',
  no_show: 'bookings',
  customer_joined: 'bookings',
  reminder: 'reminders',
  summary: 'reminders',
  points_earned: 'points',
  reward_ready: 'points',
  points_redeemed: 'points',
  points_adjusted: 'points',
};

/**
 * Stores notices in the transaction that causes them. A title names people only as
 * `{shop}` and `{customer}`; whatever a user typed belongs in the body.
 */
export function storedNotifier(
  tx: Db,
  now: Date,
  { read = false } = {},
): Pick<Notifier, 'send'> {
  return {
    send: (
      userId,
      title,
      body,
      { kind, appointmentId = null, shopId = null, customerId = null },
    ) =>
      insertNotice(tx, {
        userId,
        title,
        body,
        kind,
        appointmentId,
        shopId,
        customerId,
        toggle: TOGGLES[kind],
        read,
        now,
      }),
  };
}
