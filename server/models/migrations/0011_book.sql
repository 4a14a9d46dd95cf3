ALTER TABLE "shops" ADD COLUMN "revision" bigint DEFAULT 0 NOT NULL;
--> statement-breakpoint
ALTER TABLE "appointments"
  DROP CONSTRAINT appointments_no_overlap,
  ADD COLUMN "staff_id" uuid,
  ADD COLUMN "services" jsonb,
  ADD COLUMN "paid_cents" integer,
  ADD COLUMN "wants_reward" boolean DEFAULT false NOT NULL,
  ADD COLUMN "reward_cents" integer,
  ADD COLUMN "cancel_reason" text,
  ADD COLUMN "closed_at" timestamp (3) with time zone,
  ADD COLUMN "series_id" uuid,
  ADD COLUMN "corrects_id" uuid,
  ADD COLUMN "corrected_by_id" uuid,
  ADD COLUMN "sequence" integer DEFAULT 0 NOT NULL;
--> statement-breakpoint
DROP INDEX "appointments_live";
--> statement-breakpoint
UPDATE appointments SET staff_id = shop_id,
  paid_cents = CASE WHEN status = 'completed' THEN price_cents END;
--> statement-breakpoint
ALTER TABLE "appointments"
  ALTER COLUMN "staff_id" SET NOT NULL,
  ADD CONSTRAINT "appointments_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "staff",
  ADD CONSTRAINT appointments_no_overlap
    EXCLUDE USING gist (staff_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (status IN ('requested', 'confirmed'));
--> statement-breakpoint
CREATE INDEX "appointments_live" ON "appointments" ("shop_id", "start_at", "id", "end_at", "staff_id")
  WHERE status IN ('requested', 'confirmed');
--> statement-breakpoint
CREATE UNIQUE INDEX "appointments_one_correction" ON "appointments" ("corrects_id") WHERE corrects_id IS NOT NULL;
