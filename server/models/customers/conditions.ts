import { sql } from 'drizzle-orm';

// Each of these reads `shop_customers`, joined to `profiles`.

export const customerPhone = sql<
  string | null
>`coalesce(shop_customers.phone, profiles.phone)`;

/** May book at a shop that is closed to newcomers. */
export const IS_KNOWN = sql<
  boolean | null
>`(shop_customers.admitted or shop_customers.visits > 0)`;

/** Anyone can type an address, so a visitor's gets nothing until a barber confirms. */
export const IS_MAILED_GUEST = sql<boolean>`(shop_customers.email is not null
  and profiles.notify_by_email and shop_customers.visitor is distinct from 'new')`;
