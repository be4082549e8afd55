CREATE TABLE "event_series" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"time_zone" text NOT NULL,
	"origin_date" date NOT NULL,
	"segments" jsonb NOT NULL,
	"excluded_dates" jsonb NOT NULL,
	"materialized_until" date
);
--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "series_id" uuid;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "series_date" date;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "recurrence" text;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "recurrence_time_zone" text;--> statement-breakpoint
ALTER TABLE "event_series" ADD CONSTRAINT "event_series_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "event_series_user_id_version_id_index" ON "event_series" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "event_series_materialized_until_index" ON "event_series" USING btree ("materialized_until");--> statement-breakpoint
CREATE INDEX "events_series_id_index" ON "events" USING btree ("series_id") WHERE series_id is not null;