import type { NoticeSubject, Notifier } from '@barbershop/core/notifier';
import { t } from '@lingui/core/macro';
import { toast } from '@/services/toast';
import { deviceNotifications, type Message } from './device-notifications';
import { randomId } from './random-id';

const REMEMBERED_MESSAGES = 100;

/** It fires with the app closed, so it must stay true if the booking has changed unseen. */
function reminderWords(): Pick<Message, 'title' | 'body'> {
  return {
    title: t`Check your appointment`,
    body: t`You booked a visit for about this time tomorrow. Tap to see its latest details.`,
  };
}

/** A toast can come, and be tapped, while the screens are still loading. */
let earlyTap: NoticeSubject | undefined;
function holdTap(subject: NoticeSubject): void {
  earlyTap = subject;
}
let onToastTap = holdTap;

export function watchNoticeTaps(
  onTap: (subject: NoticeSubject) => void,
): () => void {
  onToastTap = onTap;
  if (earlyTap) onTap(earlyTap);
  earlyTap = undefined;
  const stop = deviceNotifications?.watchTaps(onTap);
  return () => {
    onToastTap = holdTap;
    stop?.();
  };
}

/** Needs no push vendor: records messages in memory and raises them on this device. */
class LocalNotifier implements Notifier {
  messages: (Message & { userId: string })[] = [];
  private token = '';

  get allowed(): boolean {
    return this.token !== '';
  }

  async register({ mayAsk = true } = {}): Promise<string> {
    const allowed = await deviceNotifications?.allow(mayAsk);
    this.token = allowed ? this.token || `local-${randomId()}` : '';
    return this.token;
  }

  async send(
    userId: string,
    title: string,
    body: string,
    subject: NoticeSubject,
  ): Promise<void> {
    this.messages = [...this.messages, { userId, title, body, subject }].slice(
      -REMEMBERED_MESSAGES,
    );
    if (this.allowed)
      await deviceNotifications?.raise({ title, body, subject });
    else
      toast.info(title, {
        body,
        action: { label: t`Open`, onPress: () => onToastTap(subject) },
      });
  }

  async scheduleReminder(appointmentId: string, at: Date): Promise<void> {
    await deviceNotifications?.schedule(appointmentId, at, {
      ...reminderWords(),
      subject: { kind: 'reminder', appointmentId },
    });
  }

  async forget(): Promise<void> {
    this.messages = [];
    earlyTap = undefined;
    this.token = '';
    await deviceNotifications?.clear();
  }
}

export const notifier = new LocalNotifier();
