CREATE TABLE "stale_calendar_notices" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_sync_at" timestamp with time zone,
	"is_suspended" boolean NOT NULL
);
--> statement-breakpoint
ALTER TABLE "stale_calendar_notices" ADD CONSTRAINT "stale_calendar_notices_account_id_calendar_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."calendar_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stale_calendar_notices" ADD CONSTRAINT "stale_calendar_notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "stale_calendar_notices_user_id_index" ON "stale_calendar_notices" USING btree ("user_id");