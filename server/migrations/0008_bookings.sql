CREATE TABLE "booking_links" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"slug" text NOT NULL,
	"title" text NOT NULL,
	"duration_min" integer NOT NULL,
	"window_days" integer NOT NULL,
	"buffer_min" integer NOT NULL,
	"min_notice_min" integer NOT NULL,
	"hours" jsonb NOT NULL,
	"calendar_id" uuid NOT NULL,
	"active" boolean NOT NULL,
	"offer_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "booking_links_slug_unique" UNIQUE("slug")
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"link_id" uuid NOT NULL,
	"title" text NOT NULL,
	"guest_name" text NOT NULL,
	"guest_email" text NOT NULL,
	"guest_time_zone" text NOT NULL,
	"guest_clock_format" text NOT NULL,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"cancelled_by" text,
	"event_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"guest_token" uuid DEFAULT gen_random_uuid() NOT NULL,
	"request_key_hash" text,
	"sequence" integer DEFAULT 0 NOT NULL,
	"mailed_sequence" integer,
	CONSTRAINT "bookings_guest_token_unique" UNIQUE("guest_token")
);
--> statement-breakpoint
ALTER TABLE "booking_links" ADD CONSTRAINT "booking_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "booking_links_user_id_version_id_index" ON "booking_links" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "bookings_user_id_version_id_index" ON "bookings" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "bookings_user_id_end_index" ON "bookings" USING btree ("user_id","end");--> statement-breakpoint
CREATE INDEX "bookings_event_id_index" ON "bookings" USING btree ("event_id");