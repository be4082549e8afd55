ALTER TABLE "import_jobs" ADD COLUMN "other_items" json DEFAULT '[]'::json NOT NULL;--> statement-breakpoint
ALTER TABLE "import_jobs" ADD COLUMN "course_key" text;--> statement-breakpoint
ALTER TABLE "imported_items" ADD COLUMN "course_key" text;--> statement-breakpoint
ALTER TABLE "tasks" ADD COLUMN "event_id" uuid;--> statement-breakpoint
UPDATE "tasks" SET "event_id" = (
  SELECT min("events"."id"::text)::uuid FROM "events"
  WHERE "events"."user_id" = "tasks"."user_id" AND "events"."start" = "tasks"."due"
    AND "tasks"."title" IN ('Study for ' || "events"."title", 'Prepare for ' || "events"."title")
) WHERE "source_import_id" IS NOT NULL;
