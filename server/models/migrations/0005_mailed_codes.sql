CREATE TABLE "mailed_codes" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"purpose" text NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "may_reset_until" timestamp (3) with time zone;--> statement-breakpoint
CREATE INDEX "mailed_codes_email_index" ON "mailed_codes" USING btree ("email");