-- What must stay true with many server processes, and under direct SQL.
CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
ALTER TABLE appointments ADD CONSTRAINT appointments_no_overlap
  EXCLUDE USING gist (shop_id WITH =, tstzrange(start_at, end_at) WITH &&)
  WHERE (status IN ('requested', 'confirmed'));
--> statement-breakpoint
ALTER TABLE availability_blocks ADD CONSTRAINT availability_blocks_no_overlap
  EXCLUDE USING gist (
    shop_id WITH =,
    weekday WITH =,
    tsrange(DATE '2000-01-01' + start_time, DATE '2000-01-01' + end_time) WITH &&
  );
--> statement-breakpoint
CREATE FUNCTION refuse() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '%', TG_ARGV[0] USING ERRCODE = 'restrict_violation';
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_keeps_rows BEFORE DELETE OR TRUNCATE ON points_transactions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse('A points transaction is never removed');
--> statement-breakpoint
CREATE TRIGGER ledger_keeps_amounts
  BEFORE UPDATE OF id, position, shop_id, appointment_id, delta, reason, created_at ON points_transactions
  FOR EACH STATEMENT EXECUTE FUNCTION refuse('Only the customer and note of a points transaction may change');
--> statement-breakpoint
CREATE TRIGGER balance_starts_empty BEFORE INSERT ON shop_customers
  FOR EACH ROW WHEN (NEW.balance <> 0)
  EXECUTE FUNCTION refuse('A balance changes only through a points transaction');
--> statement-breakpoint
CREATE TRIGGER balance_follows_ledger BEFORE UPDATE OF balance ON shop_customers
  FOR EACH ROW WHEN (pg_trigger_depth() = 0 AND NEW.balance <> OLD.balance)
  EXECUTE FUNCTION refuse('A balance changes only through a points transaction');
--> statement-breakpoint
CREATE FUNCTION post_to_balances() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE shop_customers link SET balance = balance + posted.total
  FROM (SELECT shop_id, customer_id, sum(delta) AS total FROM new_rows GROUP BY 1, 2) posted
  WHERE (link.shop_id, link.customer_id) = (posted.shop_id, posted.customer_id);
  IF TG_OP = 'UPDATE' THEN
    UPDATE shop_customers link SET balance = balance - posted.total
    FROM (SELECT shop_id, customer_id, sum(delta) AS total FROM old_rows GROUP BY 1, 2) posted
    WHERE (link.shop_id, link.customer_id) = (posted.shop_id, posted.customer_id);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ledger_posts_new AFTER INSERT ON points_transactions
  REFERENCING NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION post_to_balances();
--> statement-breakpoint
CREATE TRIGGER ledger_posts_moved AFTER UPDATE ON points_transactions
  REFERENCING OLD TABLE AS old_rows NEW TABLE AS new_rows
  FOR EACH STATEMENT EXECUTE FUNCTION post_to_balances();
