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
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** What a notice is about, so that a tap on it can open the right screen. */
export interface NoticeSubject {
  kind: NoticeKind;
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
