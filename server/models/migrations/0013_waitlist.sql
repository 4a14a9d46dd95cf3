CREATE TABLE "waitlist" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"shop_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"date" date NOT NULL,
	"day_start_at" timestamp (3) with time zone NOT NULL,
	"day_end_at" timestamp (3) with time zone NOT NULL,
	"service_ids" uuid[] NOT NULL,
	"staff_id" uuid CONSTRAINT "waitlist_staff_id_staff_id_fk" REFERENCES "staff",
	"from_time" text,
	"to_time" text,
	"known_starts" timestamp (3) with time zone[] NOT NULL,
	"told_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "waitlist_one_per_date" UNIQUE("customer_id", "shop_id", "date"),
	CONSTRAINT "waitlist_customer" FOREIGN KEY ("shop_id", "customer_id") REFERENCES "shop_customers" ("shop_id", "customer_id") ON DELETE CASCADE
);
--> statement-breakpoint
CREATE INDEX "waitlist_shop_id_date_index" ON "waitlist" ("shop_id", "date");
--> statement-breakpoint
CREATE FUNCTION end_wait() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	DELETE FROM waitlist
	WHERE customer_id = NEW.customer_id AND shop_id = NEW.shop_id
		AND NEW.start_at >= day_start_at AND NEW.start_at < day_end_at
		-- Someone who waits for a better time goes on waiting when their visit is pushed within the day.
		AND (OLD.customer_id = customer_id AND OLD.start_at >= day_start_at AND OLD.start_at < day_end_at) IS NOT TRUE;
	RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER appointments_end_wait AFTER INSERT OR UPDATE OF start_at, customer_id ON appointments
	FOR EACH ROW WHEN (NEW.status IN ('requested', 'confirmed')) EXECUTE FUNCTION end_wait();
