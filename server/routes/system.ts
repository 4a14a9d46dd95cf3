import { sql } from 'drizzle-orm';
import { openApiDocument } from '../services/openapi';
import type { Routes } from './route';

export const systemRoutes = {
  async checkHealth(_, { db, backend: { settings } }) {
    await db.execute(sql`select 1`);
    return {
      status: 'ok',
      sendsMail: Boolean(settings.smtpUrl),
      publicUrl: settings.publicUrl,
    };
  },

  describeApi: () => openApiDocument(),
} satisfies Partial<Routes>;
