export const NOTICE_KINDS = [
  'requested',
  'booked',
  'confirmed',
  'moved',
  'cancelled',
  'completed',
  'no_show',
  'reminder',
  'summary',
  'customer_joined',
  'points_earned',
  'reward_ready',
  'points_redeemed',
  'points_adjusted',
  'threshold_changed',
  'changed',
  'repeated',
  'slot_opened',
  'shop_moved',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** What a notice is about, so that a tap on it can open the right screen. */
export interface NoticeSubject {
  /** A newer server may send kinds that this app does not know. */
  kind: string;
  date?: string | null;
  opening?: {
    startAt: string;
    serviceIds: string[];
    staffId: string | null;
  } | null;
  appointmentId?: string | null;
  shopId?: string | null;
  customerId?: string | null;
}

export interface Notifier {
  /** Empty when permission is refused. */
  register(): Promise<string>;
  send(
    userId: string,
    title: string,
    body: string,
    subject: NoticeSubject,
  ): Promise<void>;
  scheduleReminder(appointmentId: string, at: Date): Promise<void>;
}
