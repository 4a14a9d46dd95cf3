ALTER TABLE "notices" ADD COLUMN "facts" jsonb,
  ALTER COLUMN "title" SET DEFAULT '',
  ALTER COLUMN "body" SET DEFAULT '';
--> statement-breakpoint
CREATE TABLE "mails" (
  "id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
  "kind" text NOT NULL,
  "address" text NOT NULL,
  "profile_id" uuid,
  "language" text NOT NULL,
  "created_at" timestamp (3) with time zone NOT NULL,
  "due_at" timestamp (3) with time zone,
  "handed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE INDEX "mails_address_index" ON "mails" ("address");
--> statement-breakpoint
CREATE INDEX "mails_due" ON "mails" ("due_at") WHERE due_at IS NOT NULL;
--> statement-breakpoint
CREATE UNIQUE INDEX "mails_one_digest" ON "mails" ("profile_id") WHERE kind = 'news' AND due_at IS NOT NULL;
