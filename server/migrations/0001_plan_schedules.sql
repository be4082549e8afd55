CREATE TABLE "plan_schedules" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"drafted_date" date,
	"updated_at" timestamp with time zone NOT NULL,
	"next_run_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "plan_schedules" ADD CONSTRAINT "plan_schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "plan_schedules_next_run_at_index" ON "plan_schedules" USING btree ("next_run_at");--> statement-breakpoint
CREATE INDEX "plan_schedules_updated_at_index" ON "plan_schedules" USING btree ("updated_at");