CREATE TABLE "device_upload_pages" (
	"user_id" uuid NOT NULL,
	"calendar_id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"page_index" integer NOT NULL,
	"events_json" text NOT NULL,
	CONSTRAINT "device_upload_pages_calendar_id_page_index_pk" PRIMARY KEY("calendar_id","page_index")
);
--> statement-breakpoint
ALTER TABLE "device_upload_pages" ADD CONSTRAINT "device_upload_pages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_upload_pages" ADD CONSTRAINT "device_upload_pages_calendar_id_calendars_id_fk" FOREIGN KEY ("calendar_id") REFERENCES "public"."calendars"("id") ON DELETE cascade ON UPDATE no action;