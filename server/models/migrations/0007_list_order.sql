DROP INDEX "appointments_shop_id_start_at_index";--> statement-breakpoint
DROP INDEX "appointments_live";--> statement-breakpoint
ALTER TABLE "receipts" ALTER COLUMN "result" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "shop_customers" ADD COLUMN "search_key" text DEFAULT '' NOT NULL;--> statement-breakpoint
CREATE INDEX "appointments_shop_id_start_at_id_index" ON "appointments" USING btree ("shop_id","start_at","id");--> statement-breakpoint
CREATE INDEX "shop_customers_by_name" ON "shop_customers" USING btree ("shop_id",search_key collate "C","customer_id");--> statement-breakpoint
CREATE INDEX "shops_by_name" ON "shops" USING btree (search_name collate "C","id");--> statement-breakpoint
CREATE INDEX "appointments_live" ON "appointments" USING btree ("shop_id","start_at","id","end_at") WHERE status in ('requested', 'confirmed');--> statement-breakpoint
CREATE FUNCTION search_key_of(person profiles) RETURNS text LANGUAGE sql IMMUTABLE AS $$
  SELECT person.search_name || coalesce(' ' || ltrim(person.phone, '+'), '')
$$;
--> statement-breakpoint
CREATE FUNCTION copy_search_key() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    NEW.search_key := coalesce((SELECT search_key_of(profiles) FROM profiles WHERE id = NEW.customer_id), '');
  ELSE
    UPDATE shop_customers SET search_key = search_key_of(NEW) WHERE customer_id = NEW.id;
  END IF;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER link_takes_search_key BEFORE INSERT ON shop_customers
  FOR EACH ROW EXECUTE FUNCTION copy_search_key();
--> statement-breakpoint
CREATE TRIGGER profile_passes_search_key AFTER UPDATE OF search_name, phone ON profiles
  FOR EACH ROW EXECUTE FUNCTION copy_search_key();
--> statement-breakpoint
UPDATE shop_customers SET search_key = search_key_of(profiles) FROM profiles WHERE profiles.id = customer_id;
