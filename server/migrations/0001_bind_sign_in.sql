-- Existing codes and nonces have no verifier, and expire within 15 minutes anyway.
TRUNCATE "magic_links", "nonces";--> statement-breakpoint
ALTER TABLE "identities" ADD COLUMN "encrypted_grant" text;--> statement-breakpoint
ALTER TABLE "magic_links" ADD COLUMN "verifier_hash" text NOT NULL;--> statement-breakpoint
ALTER TABLE "nonces" ADD COLUMN "verifier_hash" text NOT NULL;
