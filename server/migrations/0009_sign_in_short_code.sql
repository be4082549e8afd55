ALTER TABLE "magic_links" ADD COLUMN "short_code_hash" text;--> statement-breakpoint
ALTER TABLE "magic_links" ADD COLUMN "attempt_count" integer DEFAULT 0 NOT NULL;