CREATE TABLE "listings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"from_price_cents" integer NOT NULL,
	"shortest_min" integer NOT NULL,
	"name" text NOT NULL,
	"currency" text NOT NULL,
	"time_zone" text NOT NULL,
	"search_name" text NOT NULL,
	"name_words" text NOT NULL,
	"all_words" text NOT NULL,
	"closing_minutes" smallint[] NOT NULL,
	"card" json NOT NULL
);
--> statement-breakpoint
DROP INDEX "shops_position";--> statement-breakpoint
ALTER TABLE "listings" ADD CONSTRAINT "listings_id_shops_id_fk" FOREIGN KEY ("id") REFERENCES "public"."shops"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "listings_position" ON "listings" USING gist (point(lng, lat));
--> statement-breakpoint
-- A shop is listed while it is discoverable, with an active service and weekly hours.
CREATE FUNCTION relist(shop_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  -- Two changes to one shop take turns, so that the later sees the earlier.
  PERFORM FROM shops WHERE id = ANY (shop_ids) ORDER BY id FOR NO KEY UPDATE;
  DELETE FROM listings WHERE id = ANY (shop_ids);
  INSERT INTO listings (id, lat, lng, from_price_cents, shortest_min, name, currency, time_zone,
    search_name, name_words, all_words, closing_minutes, card)
  SELECT shops.id, lat, lng, menu.from_price_cents, menu.shortest_min, shops.name, currency, time_zone,
    shops.search_name,
    concat_ws(' ', shops.search_name, barber_search_name),
    concat_ws(' ', shops.search_name, barber_search_name, menu.words),
    ARRAY(
      SELECT (SELECT date_part('epoch', max(end_time)) / 60 FROM availability_blocks
        WHERE shop_id = shops.id AND weekday = day)
      FROM generate_series(0, 6) day ORDER BY day),
    json_strip_nulls(json_build_object(
      'barberName', (SELECT full_name FROM profiles WHERE id = owner_id),
      'photoId', photo_id, 'address', address, 'approximate', approximate,
      'pointsRewardThreshold', points_reward_threshold, 'rewardDescription', reward_description,
      'slotStepMin', slot_step_min, 'blocks', week.blocks, 'offers', menu.offers))
  FROM shops,
    LATERAL (
      SELECT min(price_cents) AS from_price_cents, min(duration_min) AS shortest_min,
        string_agg(search_name, ' ') AS words,
        json_agg(json_build_object('id', id, 'name', name, 'durationMin', duration_min,
          'priceCents', price_cents) ORDER BY position) AS offers
      FROM services WHERE shop_id = shops.id AND active) menu,
    LATERAL (
      SELECT json_agg(json_build_object('weekday', weekday, 'startTime', left(start_time::text, 5),
        'endTime', left(end_time::text, 5))) AS blocks
      FROM availability_blocks WHERE shop_id = shops.id) week
  WHERE shops.id = ANY (shop_ids) AND discoverable AND closed_at IS NULL
    AND menu.offers IS NOT NULL AND week.blocks IS NOT NULL;
END $$;
--> statement-breakpoint
CREATE FUNCTION relist_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'shops' THEN
    PERFORM relist(ARRAY[NEW.id]);
  ELSE
    PERFORM relist(ARRAY(SELECT DISTINCT shop_id FROM changed));
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
-- A barber's new name arrives through barber_search_name.
CREATE TRIGGER shops_relist AFTER UPDATE OF name, search_name, barber_search_name, photo_id, address,
  lat, lng, approximate, time_zone, currency, discoverable, slot_step_min, points_reward_threshold,
  reward_description, closed_at ON shops
  FOR EACH ROW EXECUTE FUNCTION relist_changed();
--> statement-breakpoint
CREATE TRIGGER services_relist_insert AFTER INSERT ON services
  REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION relist_changed();
--> statement-breakpoint
CREATE TRIGGER services_relist_update AFTER UPDATE ON services
  REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION relist_changed();
--> statement-breakpoint
CREATE TRIGGER services_relist_delete AFTER DELETE ON services
  REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION relist_changed();
--> statement-breakpoint
CREATE TRIGGER availability_blocks_relist_insert AFTER INSERT ON availability_blocks
  REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION relist_changed();
--> statement-breakpoint
CREATE TRIGGER availability_blocks_relist_update AFTER UPDATE ON availability_blocks
  REFERENCING NEW TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION relist_changed();
--> statement-breakpoint
CREATE TRIGGER availability_blocks_relist_delete AFTER DELETE ON availability_blocks
  REFERENCING OLD TABLE AS changed FOR EACH STATEMENT EXECUTE FUNCTION relist_changed();
--> statement-breakpoint
SELECT relist(ARRAY(SELECT id FROM shops));
