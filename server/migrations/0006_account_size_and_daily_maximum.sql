ALTER TABLE "booking_links" ADD COLUMN "max_bookings_per_day" integer;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "estimated_record_count" bigint;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "estimated_byte_count" bigint;