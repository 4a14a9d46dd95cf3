ALTER TABLE "profiles"
	ADD COLUMN "language" text,
	ADD COLUMN "pending_email" text;
--> statement-breakpoint
-- A deletion frees its address at once.
UPDATE profiles SET email = NULL WHERE deletion_requested_at IS NOT NULL AND email IS NOT NULL;
--> statement-breakpoint
ALTER TABLE "mailed_codes"
	ADD COLUMN "profile_id" uuid,
	ADD COLUMN "spent_by" text;
--> statement-breakpoint
ALTER TABLE "sessions"
	ADD COLUMN "guest_of" uuid,
	ADD COLUMN "made_by" uuid;
--> statement-breakpoint
CREATE INDEX "sessions_made_by_index" ON "sessions" ("made_by") WHERE made_by IS NOT NULL;
