ALTER TABLE "event_writes" ADD COLUMN "suspended_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "is_truncated" boolean DEFAULT false NOT NULL;