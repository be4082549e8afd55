ALTER TABLE "tasks" ADD COLUMN "has_hard_deadline" boolean DEFAULT false NOT NULL;--> statement-breakpoint
UPDATE "tasks" SET "has_hard_deadline" = true WHERE "source_import_id" IS NOT NULL AND "title" ~* '^(study|revise|prepare) for ';
