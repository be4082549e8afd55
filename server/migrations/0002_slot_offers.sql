CREATE TABLE "slot_offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"label" text,
	"slots" jsonb NOT NULL,
	"duration_min" integer NOT NULL,
	"is_joined" boolean NOT NULL,
	"windows" text[] NOT NULL,
	"includes_weekends" boolean NOT NULL,
	"recipient_time_zone" text,
	"message" text NOT NULL,
	"status" text NOT NULL,
	"hold_until" timestamp with time zone,
	"event_id" uuid,
	"sent_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "slot_offers" ADD CONSTRAINT "slot_offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "slot_offers_user_id_version_id_index" ON "slot_offers" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "slot_offers_user_id_hold_until_index" ON "slot_offers" USING btree ("user_id","hold_until");--> statement-breakpoint
CREATE INDEX "slot_offers_event_id_index" ON "slot_offers" USING btree ("event_id");