import type { Db } from '../../models/database';
import { findReadersWithNews, type Reader } from '../../models/notices/notices';

const CHECK_EVERY_MS = 300;

interface Waiter extends Reader {
  wake(): void;
}

/**
 * Wakes long polls. One query asks on behalf of all who wait, which also finds the notices
 * of other server processes and needs no connection of its own.
 */
export class NoticeWatch {
  private readonly waiters = new Set<Waiter>();
  private checking = false;
  private stopped = false;

  constructor(private readonly db: Db) {}

  /** Resolves once there may be a notice, or when time is up, the caller left or the server stops. */
  wait(reader: Reader, ms: number, left?: AbortSignal): Promise<void> {
    if (this.stopped || left?.aborted) return Promise.resolve();
    return new Promise((resolve) => {
      const wake = (): void => {
        clearTimeout(timer);
        this.waiters.delete(waiter);
        resolve();
      };
      const waiter = { ...reader, wake };
      const timer = setTimeout(wake, ms);
      left?.addEventListener('abort', wake, { once: true });
      this.waiters.add(waiter);
      this.checkSoon();
    });
  }

  get waiting(): number {
    return this.waiters.size;
  }

  stop(): void {
    this.stopped = true;
    for (const waiter of this.waiters) waiter.wake();
  }

  private checkSoon(): void {
    if (this.checking || this.waiters.size === 0) return;
    this.checking = true;
    setTimeout(() => void this.check(), CHECK_EVERY_MS).unref();
  }

  private async check(): Promise<void> {
    const waiters = [...this.waiters];
    // On failure everyone wakes, and their own read reports it.
    const positions = await findReadersWithNews(this.db, waiters).catch(() =>
      waiters.keys(),
    );
    for (const position of positions) waiters[position]?.wake();
    this.checking = false;
    this.checkSoon();
  }
}
