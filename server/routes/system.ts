import { sql } from 'drizzle-orm';
import { assertRoom } from '../models/database-errors';
import { settleReceipt } from '../models/receipts';
import { openApiDocument } from '../services/openapi';
import { listRegions } from '../services/regions';
import type { Routes } from './route';

export const systemRoutes = {
  async checkHealth(_, { db, backend: { settings, database } }) {
    assertRoom(database);
    await db.execute(sql`select 1`);
    return {
      status: 'ok',
      sendsMail: Boolean(settings.smtpUrl),
      publicUrl: settings.publicUrl,
    };
  },

  async settleCall({ callId }, { backend, db, address, now }) {
    await backend.limits.settlingsByAddress.spend(address);
    return { wentThrough: await settleReceipt(db, callId, now) };
  },

  listRegions: async (_, { language, now }) => listRegions(language, now),

  describeApi: () => openApiDocument(),
} satisfies Partial<Routes>;
