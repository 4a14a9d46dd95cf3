ALTER TABLE "shop_customers"
  ADD COLUMN "phone" text,
  ADD COLUMN "email" text,
  ADD COLUMN "blocked" boolean DEFAULT false NOT NULL,
  ADD COLUMN "admitted" boolean DEFAULT false NOT NULL,
  ADD COLUMN "visitor" text,
  ADD COLUMN "former_ids" uuid[],
  ADD COLUMN "changes" integer DEFAULT 0 NOT NULL,
  ADD COLUMN "changes_since" timestamp (3) with time zone;
--> statement-breakpoint
UPDATE shop_customers SET admitted = true
  WHERE source <> 'follow' OR (shop_id, customer_id) IN (SELECT shop_id, redeemed_by FROM invites);
--> statement-breakpoint
ALTER TABLE "invites" ADD COLUMN "staff_id" uuid, ADD COLUMN "referrer_id" uuid;
--> statement-breakpoint
ALTER TABLE "profiles" ADD COLUMN "feed_hash" text;
--> statement-breakpoint
CREATE UNIQUE INDEX "profiles_feed" ON "profiles" ("feed_hash") WHERE feed_hash IS NOT NULL;
--> statement-breakpoint
-- A search also finds the phone that the shop kept, until the customer gives a new one.
CREATE OR REPLACE FUNCTION copy_search_key() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'shop_customers' THEN
    NEW.search_key := concat_ws(' ',
      (SELECT search_key_of(profiles) FROM profiles WHERE id = NEW.customer_id), ltrim(NEW.phone, '+'));
  ELSE
    UPDATE shop_customers SET phone = CASE WHEN NEW.phone IS NOT DISTINCT FROM OLD.phone THEN phone END
      WHERE customer_id = NEW.id;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE OR REPLACE TRIGGER link_takes_search_key BEFORE INSERT OR UPDATE OF phone ON shop_customers
  FOR EACH ROW EXECUTE FUNCTION copy_search_key();
