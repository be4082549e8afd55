ALTER TABLE "users" ADD COLUMN "work_days" text[] DEFAULT '{"mon","tue","wed","thu","fri"}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "day_hours" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "break_hours" jsonb;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "away_answers" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "date_order" text;