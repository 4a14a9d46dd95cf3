CREATE TABLE "points_periods" (
	"shop_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"earned" bigint NOT NULL,
	"redeemed" bigint NOT NULL,
	CONSTRAINT "points_periods_shop_id_start_at_pk" PRIMARY KEY("shop_id","start_at")
);
--> statement-breakpoint
ALTER TABLE "points_transactions" ADD COLUMN "undoes_id" uuid;--> statement-breakpoint
CREATE INDEX "profiles_deleted" ON "profiles" USING btree ("id") WHERE deletion_requested_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "points_one_undo_per_redemption" ON "points_transactions" USING btree ("undoes_id") WHERE undoes_id is not null;--> statement-breakpoint
ALTER TABLE "shop_customers" ADD CONSTRAINT "shop_customers_balance_limit" CHECK (balance <= 1000000000);--> statement-breakpoint
ALTER TABLE "points_transactions" ADD CONSTRAINT "points_transactions_sign" CHECK (case reason when 'visit' then delta >= 0 when 'redeem' then delta < 0 else delta <> 0 end);
--> statement-breakpoint
-- A balance cannot be parted from its ledger by moving or replacing its row.
CREATE TRIGGER balance_keeps_owner BEFORE UPDATE OF shop_id, customer_id ON shop_customers
  FOR EACH ROW WHEN (OLD.balance <> 0)
  EXECUTE FUNCTION refuse('A balance changes only through a points transaction');
--> statement-breakpoint
CREATE TRIGGER balance_keeps_row BEFORE DELETE ON shop_customers
  FOR EACH ROW WHEN (OLD.balance <> 0)
  EXECUTE FUNCTION refuse('A balance changes only through a points transaction');
--> statement-breakpoint
-- Moved rows are netted in one step, so that a balance never passes through a false value.
CREATE OR REPLACE FUNCTION post_to_balances() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    UPDATE shop_customers link SET balance = balance + posted.total
    FROM (SELECT shop_id, customer_id, sum(delta) AS total FROM new_rows GROUP BY 1, 2) posted
    WHERE (link.shop_id, link.customer_id) = (posted.shop_id, posted.customer_id);
  ELSE
    UPDATE shop_customers link SET balance = balance + posted.total
    FROM (
      SELECT shop_id, customer_id, sum(delta) AS total FROM (
        SELECT shop_id, customer_id, delta FROM new_rows
        UNION ALL SELECT shop_id, customer_id, -delta FROM old_rows) moved
      GROUP BY 1, 2) posted
    WHERE (link.shop_id, link.customer_id) = (posted.shop_id, posted.customer_id) AND posted.total <> 0;
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_keeps_undos BEFORE UPDATE OF undoes_id ON points_transactions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse('Only the customer and note of a points transaction may change');
--> statement-breakpoint
CREATE FUNCTION check_undo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.reason <> 'adjust' OR NOT EXISTS (
    SELECT FROM points_transactions WHERE id = NEW.undoes_id AND reason = 'redeem'
      AND (shop_id, customer_id, delta) = (NEW.shop_id, NEW.customer_id, -NEW.delta)
  ) THEN
    RAISE EXCEPTION 'An undo gives back exactly what one redemption took' USING ERRCODE = 'check_violation';
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_checks_undos AFTER INSERT ON points_transactions
  FOR EACH ROW WHEN (NEW.undoes_id IS NOT NULL) EXECUTE FUNCTION check_undo();
--> statement-breakpoint
-- Zones lie from 12 hours behind UTC to 14 ahead, in quarter hours. Outside the hours in which
-- their months turn, all agree on the month, and its 15th stands for it.
CREATE FUNCTION points_period(at timestamptz) RETURNS timestamptz LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN date_trunc('month', at - interval '12 hours', 'UTC') = date_trunc('month', at + interval '14 hours', 'UTC')
    THEN date_trunc('month', at, 'UTC') + interval '336 hours'
    ELSE date_bin('15 minutes', at, timestamptz '2000-01-01 00:00Z') END
$$;
--> statement-breakpoint
-- An undo is taken off the period of its redemption.
CREATE FUNCTION post_to_periods() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO points_periods AS totals (shop_id, start_at, earned, redeemed)
  SELECT shop_id,
    points_period(CASE WHEN undoes_id IS NULL THEN created_at
      ELSE (SELECT created_at FROM points_transactions WHERE id = entry.undoes_id) END),
    coalesce(sum(delta) FILTER (WHERE reason = 'visit'), 0),
    coalesce(-sum(delta) FILTER (WHERE reason <> 'visit'), 0)
  FROM new_rows entry WHERE reason <> 'adjust' OR undoes_id IS NOT NULL GROUP BY 1, 2
  ON CONFLICT (shop_id, start_at) DO UPDATE
  SET earned = totals.earned + excluded.earned, redeemed = totals.redeemed + excluded.redeemed;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_posts_periods AFTER INSERT ON points_transactions
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION post_to_periods();
