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
CREATE TABLE "identities" (
	"provider" text NOT NULL,
	"subject" text NOT NULL,
	"user_id" uuid NOT NULL,
	CONSTRAINT "identities_provider_subject_pk" PRIMARY KEY("provider","subject")
);
--> statement-breakpoint
CREATE TABLE "magic_links" (
	"code_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nonces" (
	"nonce_hash" text PRIMARY KEY NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "session_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"acknowledged" boolean DEFAULT true NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "entitlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"active" boolean NOT NULL,
	"product_id" text NOT NULL,
	"expires_at" timestamp with time zone,
	"in_trial" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"receipt" text,
	"expires_at" timestamp with time zone,
	"in_trial" boolean NOT NULL
);
--> statement-breakpoint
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
CREATE TABLE "calendar_accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"provider" text NOT NULL,
	"external_account_id" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"installation_id" text,
	"status" text NOT NULL,
	"last_sync_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "calendars" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"account_id" uuid,
	"external_id" text,
	"name" text NOT NULL,
	"color" text NOT NULL,
	"visible" boolean NOT NULL,
	"writable" boolean NOT NULL,
	"is_default_write" boolean NOT NULL,
	"affects_availability" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "event_writes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence" bigserial NOT NULL,
	"user_id" uuid NOT NULL,
	"calendar_id" uuid NOT NULL,
	"event_id" uuid NOT NULL,
	"operation" text NOT NULL,
	"external_id" text,
	"base_event" jsonb NOT NULL,
	"changed_fields" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"is_failed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"calendar_id" uuid NOT NULL,
	"external_id" text,
	"title" text NOT NULL,
	"start" text COLLATE "C" NOT NULL,
	"end" text COLLATE "C" NOT NULL,
	"all_day" boolean NOT NULL,
	"location" text,
	"busy" boolean NOT NULL,
	"source" text NOT NULL,
	"is_recurring" boolean DEFAULT false NOT NULL,
	"has_attendees" boolean DEFAULT false NOT NULL,
	"read_only_reason" text,
	"write_status" text DEFAULT 'synced' NOT NULL,
	"failed_operation" text,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "calendar_authorizations" (
	"state_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"account_id" uuid,
	"status" text NOT NULL,
	"encrypted_secrets" text NOT NULL,
	"code_hash" text,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "calendar_authorizations_code_hash_unique" UNIQUE("code_hash")
);
--> statement-breakpoint
CREATE TABLE "provider_connections" (
	"account_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"provider" text NOT NULL,
	"encrypted_tokens" text NOT NULL,
	"next_poll_at" timestamp with time zone,
	"failure_count" integer DEFAULT 0 NOT NULL,
	"retry_at" timestamp with time zone,
	"lease_id" uuid,
	"lease_expires_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"superseded_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "checkpoints_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"id" uuid NOT NULL,
	"entity" text NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "tombstones_user_id_version_id_entity_pk" PRIMARY KEY("user_id","version","id","entity")
);
--> statement-breakpoint
CREATE TABLE "device_upload_pages" (
	"user_id" uuid NOT NULL,
	"calendar_id" uuid NOT NULL,
	"upload_id" uuid NOT NULL,
	"page_index" integer NOT NULL,
	"events_json" text NOT NULL,
	CONSTRAINT "device_upload_pages_calendar_id_page_index_pk" PRIMARY KEY("calendar_id","page_index")
);
--> statement-breakpoint
CREATE TABLE "import_files" (
	"import_id" uuid NOT NULL,
	"file_index" integer NOT NULL,
	"user_id" uuid NOT NULL,
	"content" "bytea" NOT NULL,
	CONSTRAINT "import_files_import_id_file_index_pk" PRIMARY KEY("import_id","file_index")
);
--> statement-breakpoint
CREATE TABLE "import_jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"file_key" text NOT NULL,
	"file_name" text NOT NULL,
	"kind" text NOT NULL,
	"status" text NOT NULL,
	"page_count" integer NOT NULL,
	"read_page_count" integer DEFAULT 0 NOT NULL,
	"items" json DEFAULT '[]'::json NOT NULL,
	"is_date_order_ambiguous" boolean DEFAULT false NOT NULL,
	"error_code" text,
	"result" json,
	"lease_id" uuid,
	"lease_expires_at" timestamp with time zone DEFAULT now() NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "imported_items" (
	"task_id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"item_key" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "areas" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"name" text NOT NULL,
	"color" text NOT NULL,
	"icon" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "boards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"area_id" uuid NOT NULL,
	"name" text NOT NULL,
	"order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"board_id" uuid NOT NULL,
	"title" text NOT NULL,
	"weekly_target_min" integer NOT NULL,
	"session_min" integer NOT NULL,
	"windows" text[] NOT NULL,
	"deadline" date,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"board_id" uuid NOT NULL,
	"goal_id" uuid,
	"title" text NOT NULL,
	"notes" text,
	"due" text COLLATE "C",
	"start_date" date,
	"estimate_min" integer,
	"status" text NOT NULL,
	"source_import_id" uuid,
	"created_at" timestamp with time zone NOT NULL,
	"completed_at" timestamp with time zone
);
--> statement-breakpoint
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
CREATE TABLE "blocks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"goal_id" uuid,
	"task_id" uuid,
	"event_id" uuid,
	"start" timestamp with time zone NOT NULL,
	"end" timestamp with time zone NOT NULL,
	"status" text NOT NULL,
	"plan_id" uuid
);
--> statement-breakpoint
CREATE TABLE "daily_plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"date" date NOT NULL,
	"status" text NOT NULL,
	"revision" integer NOT NULL,
	"generated_at" timestamp with time zone NOT NULL,
	"announced_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "plan_schedules" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"drafted_date" date,
	"updated_at" timestamp with time zone NOT NULL,
	"next_run_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"version" bigint DEFAULT 0 NOT NULL,
	"change_version" bigint DEFAULT 0 NOT NULL,
	"checkpoint_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text,
	"time_zone" text NOT NULL,
	"work_start" text NOT NULL,
	"work_end" text NOT NULL,
	"plan_time" text NOT NULL,
	"tier" text NOT NULL,
	"onboarded" boolean NOT NULL,
	"clock_format" text NOT NULL,
	"daily_task_cap_min" integer,
	"plan_notification_days" text[] NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"result" json NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
ALTER TABLE "assistant_drafts" ADD CONSTRAINT "assistant_drafts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "identities" ADD CONSTRAINT "identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session_tokens" ADD CONSTRAINT "session_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "entitlements" ADD CONSTRAINT "entitlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "booking_links" ADD CONSTRAINT "booking_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_accounts" ADD CONSTRAINT "calendar_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendars" ADD CONSTRAINT "calendars_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendars" ADD CONSTRAINT "calendars_account_id_calendar_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."calendar_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_writes" ADD CONSTRAINT "event_writes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "event_writes" ADD CONSTRAINT "event_writes_calendar_id_calendars_id_fk" FOREIGN KEY ("calendar_id") REFERENCES "public"."calendars"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "events" ADD CONSTRAINT "events_calendar_id_calendars_id_fk" FOREIGN KEY ("calendar_id") REFERENCES "public"."calendars"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_authorizations" ADD CONSTRAINT "calendar_authorizations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "calendar_authorizations" ADD CONSTRAINT "calendar_authorizations_account_id_calendar_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."calendar_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_connections" ADD CONSTRAINT "provider_connections_account_id_calendar_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."calendar_accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_connections" ADD CONSTRAINT "provider_connections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "checkpoints" ADD CONSTRAINT "checkpoints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_upload_pages" ADD CONSTRAINT "device_upload_pages_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_upload_pages" ADD CONSTRAINT "device_upload_pages_calendar_id_calendars_id_fk" FOREIGN KEY ("calendar_id") REFERENCES "public"."calendars"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_files" ADD CONSTRAINT "import_files_import_id_import_jobs_id_fk" FOREIGN KEY ("import_id") REFERENCES "public"."import_jobs"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_files" ADD CONSTRAINT "import_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD CONSTRAINT "import_jobs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_items" ADD CONSTRAINT "imported_items_task_id_tasks_id_fk" FOREIGN KEY ("task_id") REFERENCES "public"."tasks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "imported_items" ADD CONSTRAINT "imported_items_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "areas" ADD CONSTRAINT "areas_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boards" ADD CONSTRAINT "boards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "boards" ADD CONSTRAINT "boards_area_id_areas_id_fk" FOREIGN KEY ("area_id") REFERENCES "public"."areas"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_board_id_boards_id_fk" FOREIGN KEY ("board_id") REFERENCES "public"."boards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_board_id_boards_id_fk" FOREIGN KEY ("board_id") REFERENCES "public"."boards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slot_offers" ADD CONSTRAINT "slot_offers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "blocks" ADD CONSTRAINT "blocks_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_plans" ADD CONSTRAINT "daily_plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_schedules" ADD CONSTRAINT "plan_schedules_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "assistant_drafts_user_id_created_at_index" ON "assistant_drafts" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "assistant_drafts_created_at_index" ON "assistant_drafts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "identities_user_id_index" ON "identities" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "magic_links_email_index" ON "magic_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "session_tokens_user_id_index" ON "session_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "session_tokens_session_id_index" ON "session_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "session_tokens_expires_at_index" ON "session_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "entitlements_user_id_version_id_index" ON "entitlements" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "entitlements_active_expires_at_index" ON "entitlements" USING btree ("expires_at") WHERE active;--> statement-breakpoint
CREATE INDEX "subscriptions_user_id_index" ON "subscriptions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "booking_links_user_id_version_id_index" ON "booking_links" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "bookings_user_id_version_id_index" ON "bookings" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "bookings_user_id_end_index" ON "bookings" USING btree ("user_id","end");--> statement-breakpoint
CREATE INDEX "bookings_event_id_index" ON "bookings" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "calendar_accounts_user_id_version_id_index" ON "calendar_accounts" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "calendar_accounts_external_account_id_index" ON "calendar_accounts" USING btree ("external_account_id");--> statement-breakpoint
CREATE INDEX "calendars_user_id_version_id_index" ON "calendars" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "calendars_account_id_index" ON "calendars" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "event_writes_calendar_id_index" ON "event_writes" USING btree ("calendar_id");--> statement-breakpoint
CREATE INDEX "event_writes_user_id_event_id_index" ON "event_writes" USING btree ("user_id","event_id");--> statement-breakpoint
CREATE INDEX "events_user_id_version_id_index" ON "events" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "events_user_id_end_start_index" ON "events" USING btree ("user_id","end","start");--> statement-breakpoint
CREATE INDEX "events_calendar_id_external_id_index" ON "events" USING btree ("calendar_id","external_id");--> statement-breakpoint
CREATE INDEX "provider_connections_user_id_index" ON "provider_connections" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "provider_connections_next_poll_at_index" ON "provider_connections" USING btree ("next_poll_at");--> statement-breakpoint
CREATE INDEX "checkpoints_superseded_at_index" ON "checkpoints" USING btree ("superseded_at");--> statement-breakpoint
CREATE INDEX "tombstones_created_at_index" ON "tombstones" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "import_files_user_id_index" ON "import_files" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "import_jobs_user_id_created_at_index" ON "import_jobs" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "import_jobs_status_created_at_index" ON "import_jobs" USING btree ("status","created_at");--> statement-breakpoint
CREATE INDEX "imported_items_user_id_index" ON "imported_items" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "areas_user_id_version_id_index" ON "areas" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "boards_user_id_version_id_index" ON "boards" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "boards_area_id_index" ON "boards" USING btree ("area_id");--> statement-breakpoint
CREATE INDEX "goals_user_id_version_id_index" ON "goals" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "goals_board_id_index" ON "goals" USING btree ("board_id");--> statement-breakpoint
CREATE INDEX "tasks_user_id_version_id_index" ON "tasks" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "tasks_board_id_index" ON "tasks" USING btree ("board_id");--> statement-breakpoint
CREATE INDEX "tasks_goal_id_index" ON "tasks" USING btree ("goal_id");--> statement-breakpoint
CREATE INDEX "slot_offers_user_id_version_id_index" ON "slot_offers" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "slot_offers_user_id_hold_until_index" ON "slot_offers" USING btree ("user_id","hold_until");--> statement-breakpoint
CREATE INDEX "slot_offers_event_id_index" ON "slot_offers" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "blocks_user_id_version_id_index" ON "blocks" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE INDEX "blocks_user_id_end_index" ON "blocks" USING btree ("user_id","end");--> statement-breakpoint
CREATE INDEX "blocks_task_id_index" ON "blocks" USING btree ("task_id");--> statement-breakpoint
CREATE INDEX "blocks_goal_id_index" ON "blocks" USING btree ("goal_id");--> statement-breakpoint
CREATE INDEX "blocks_event_id_index" ON "blocks" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "blocks_plan_id_index" ON "blocks" USING btree ("plan_id");--> statement-breakpoint
CREATE INDEX "blocks_approved_end_index" ON "blocks" USING btree ("end") WHERE status = 'approved';--> statement-breakpoint
CREATE INDEX "daily_plans_user_id_version_id_index" ON "daily_plans" USING btree ("user_id","version","id");--> statement-breakpoint
CREATE UNIQUE INDEX "daily_plans_user_id_date_index" ON "daily_plans" USING btree ("user_id","date");--> statement-breakpoint
CREATE INDEX "daily_plans_draft_date_index" ON "daily_plans" USING btree ("date") WHERE status = 'draft';--> statement-breakpoint
CREATE INDEX "plan_schedules_next_run_at_index" ON "plan_schedules" USING btree ("next_run_at");--> statement-breakpoint
CREATE INDEX "plan_schedules_updated_at_index" ON "plan_schedules" USING btree ("updated_at");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");