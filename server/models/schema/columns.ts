import {
  customType,
  timestamp,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export function instant(): PgTimestampBuilderInitial<''> {
  return timestamp({ withTimezone: true, precision: 3 });
}

export const bytes = customType<{ data: Buffer }>({ dataType: () => 'bytea' });
