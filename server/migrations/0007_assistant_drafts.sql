CREATE TABLE "assistant_drafts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"transcript" text NOT NULL,
	"replies" text[] NOT NULL,
	"status" text NOT NULL,
	"interpretation" json NOT NULL,
	"resolution" json NOT NULL,
	"resolved_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "assistant_drafts" ADD CONSTRAINT "assistant_drafts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assistant_drafts_user_id_created_at_index" ON "assistant_drafts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "assistant_drafts_created_at_index" ON "assistant_drafts" USING btree ("created_at");