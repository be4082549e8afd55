ALTER TABLE "event_writes" ADD COLUMN "is_private" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "events" ADD COLUMN "overridden_edit" jsonb;--> statement-breakpoint
UPDATE "event_writes" SET "is_private" = true WHERE "operation" = 'create' AND "event_id" IN (SELECT "event_id" FROM "blocks");--> statement-breakpoint
INSERT INTO "event_writes" ("user_id", "calendar_id", "event_id", "operation", "external_id", "is_private", "base_event")
SELECT e."user_id", e."calendar_id", e."id", 'update', e."external_id", true, jsonb_build_object(
	'id', e."id", 'calendarId', e."calendar_id", 'externalId', e."external_id", 'title', e."title", 'start', e."start", 'end', e."end",
	'allDay', e."all_day", 'location', e."location", 'busy', e."busy", 'source', e."source", 'isRecurring', e."is_recurring",
	'hasAttendees', e."has_attendees", 'readOnlyReason', e."read_only_reason"
)
FROM "events" e
JOIN "calendars" c ON c."id" = e."calendar_id"
WHERE e."id" IN (SELECT "event_id" FROM "blocks" WHERE "end" > now())
	AND e."external_id" IS NOT NULL AND e."write_status" <> 'failed' AND c."account_id" IS NOT NULL;
