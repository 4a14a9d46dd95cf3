ALTER TABLE "points_transactions" ADD COLUMN "cause" text, ADD COLUMN "cause_id" uuid;
--> statement-breakpoint
CREATE INDEX "points_transactions_cause_id_index" ON "points_transactions" ("cause_id") WHERE cause_id IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "shop_customers"
  ADD COLUMN "due_at" timestamp (3) with time zone,
  ADD COLUMN "nudged_at" timestamp (3) with time zone;
--> statement-breakpoint
CREATE TABLE "threshold_changes" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
  "position" bigint NOT NULL,
  "shop_id" uuid NOT NULL,
  "from" integer NOT NULL,
  "to" integer NOT NULL,
  "kept_progress" boolean NOT NULL,
  "undone" boolean DEFAULT false NOT NULL,
  "created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE INDEX "threshold_changes_shop_id_position_index" ON "threshold_changes" ("shop_id", "position");
--> statement-breakpoint
CREATE TABLE "referrals" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
  "shop_id" uuid NOT NULL,
  "customer_id" uuid NOT NULL,
  "referrer_id" uuid NOT NULL,
  "points" integer,
  CONSTRAINT "referrals_one_per_friend" UNIQUE("shop_id", "customer_id"),
  CONSTRAINT "referrals_friend" FOREIGN KEY ("shop_id", "customer_id") REFERENCES "shop_customers" ("shop_id", "customer_id")
);
--> statement-breakpoint
-- A customer's figures at one shop, from the appointments that stand.
CREATE FUNCTION visit_figures(shop uuid, customer uuid)
  RETURNS TABLE (visits bigint, no_shows bigint, last_visit_at timestamptz, usual_points integer, due_at timestamptz)
  LANGUAGE sql STABLE AS $$
  WITH theirs AS MATERIALIZED (
    -- Not "=", so that the planner goes by the customer's few rows and not the shop's many.
    SELECT status, start_at, points FROM appointments
    WHERE shop_id IS NOT DISTINCT FROM shop AND customer_id = customer AND corrected_by_id IS NULL
  ), completed AS (SELECT * FROM theirs WHERE status = 'completed')
  SELECT count(*), (SELECT count(*) FROM theirs WHERE status = 'no_show'), max(start_at),
    (SELECT points FROM (SELECT * FROM completed WHERE points > 0 ORDER BY start_at DESC LIMIT 5) recent
      GROUP BY points ORDER BY count(*) DESC, max(start_at) DESC LIMIT 1),
    -- A regular has at least two gaps between visits, and is due after the middle one of the latest.
    max(start_at) + (SELECT make_interval(secs => percentile_cont(0.5) WITHIN GROUP (ORDER BY gap)) FROM (
      SELECT date_part('epoch', start_at - lag(start_at) OVER (ORDER BY start_at)) AS gap
      FROM completed ORDER BY start_at DESC LIMIT 6) gaps
      WHERE gap > 86400 HAVING count(*) >= 2)
  FROM completed
$$;
--> statement-breakpoint
UPDATE shop_customers SET (visits, no_shows, last_visit_at, usual_points, due_at) =
  (SELECT * FROM visit_figures(shop_id, customer_id)) WHERE visits > 0;
--> statement-breakpoint
-- An undo is taken off the period of its redemption, and a correction off what was earned.
CREATE OR REPLACE FUNCTION post_to_periods() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO points_periods AS totals (shop_id, start_at, earned, redeemed)
  SELECT shop_id,
    points_period(CASE WHEN undoes_id IS NULL THEN created_at
      ELSE (SELECT created_at FROM points_transactions WHERE id = entry.undoes_id) END),
    coalesce(sum(delta) FILTER (WHERE reason = 'visit' OR cause = 'correction'), 0),
    coalesce(-sum(delta) FILTER (WHERE reason = 'redeem' OR undoes_id IS NOT NULL), 0)
  FROM new_rows entry WHERE reason <> 'adjust' OR undoes_id IS NOT NULL OR cause = 'correction'
  GROUP BY 1, 2
  ON CONFLICT (shop_id, start_at) DO UPDATE
    SET earned = totals.earned + excluded.earned, redeemed = totals.redeemed + excluded.redeemed;
  RETURN NULL;
END $$;
