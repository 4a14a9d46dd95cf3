import type { NoticeSubject } from '@barbershop/core/notifier';

export interface Message {
  title: string;
  body: string;
  subject: NoticeSubject;
}

export interface DeviceNotifications {
  /** Asks for permission if it has not been asked before. */
  allow(mayAsk: boolean): Promise<boolean>;
  raise(message: Message): Promise<unknown>;
  /** Replaces whatever was scheduled under `id`. */
  schedule(id: string, at: Date, message: Message): Promise<unknown>;
  cancel(id: string): Promise<void>;
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. */
  watchTaps(onTap: (subject: NoticeSubject) => void): () => void;
}

/** A browser tab cannot schedule notifications, so the web build has none and shows toasts. */
export const deviceNotifications: DeviceNotifications | null = null;
