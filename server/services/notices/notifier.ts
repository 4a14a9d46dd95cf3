import type { NoticeKind } from '@barbershop/core/notifier';
import type { Db } from '../../models/database';
import { insertNotices, type NewNotice } from '../../models/notices/notices';

const TOGGLES: Record<NoticeKind, NewNotice['toggle']> = {
  requested: 'bookings',
  booked: 'bookings',
  confirmed: 'bookings',
  moved: 'bookings',
  changed: 'bookings',
  repeated: 'bookings',
  completed: 'bookings',
  no_show: 'bookings',
  customer_joined: 'bookings',
  // Whoever missed one of these would make a journey for nothing, or asked for it just now.
  cancelled: null,
  shop_moved: null,
  slot_opened: null,
  reminder: 'reminders',
  summary: 'reminders',
  points_earned: 'points',
  reward_ready: 'points',
  points_redeemed: 'points',
  points_adjusted: 'points',
  threshold_changed: 'points',
};

export type News = Omit<NewNotice, 'toggle'>;

/** Stores notices in the transaction that causes them. They are worded when they are read. */
export function storedNotifier({ tx, now }: { tx: Db; now: Date }): {
  send(news: News | News[]): Promise<void>;
} {
  return {
    send: (news) =>
      insertNotices(
        tx,
        [news].flat().map((each) => ({ ...each, toggle: TOGGLES[each.kind] })),
        now,
      ),
  };
}
