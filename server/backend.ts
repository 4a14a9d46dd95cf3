import type { Database } from './models/database';
import { NoticeWatch } from './services/notices/watch';
import { type RateLimits, rateLimitsOn } from './services/rate-limits';

export interface BackendSettings {
  /** Where people reach the server, with no trailing slash. Every link starts with it. */
  publicUrl: string;
  dataDir: string;
  smtpUrl?: string | undefined;
  /** The sender's address; no-reply at the public host unless given. */
  mailFrom?: string | undefined;
  appleAppId?: string | undefined;
  androidPackage?: string | undefined;
  androidFingerprints?: string[] | undefined;
}

/** All that routes and jobs run on. Nothing here knows of HTTP. */
export interface Backend {
  database: Database;
  settings: BackendSettings;
  clock(): Date;
  limits: RateLimits;
  noticeWatch: NoticeWatch;
}

export function assembleBackend(
  database: Database,
  settings: BackendSettings,
  clock = (): Date => new Date(),
): Backend {
  return {
    database,
    settings,
    clock,
    limits: rateLimitsOn(database.pool),
    noticeWatch: new NoticeWatch(database.db),
  };
}
