ALTER TABLE "idempotency_keys" ADD COLUMN "open_tries" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD COLUMN "last_tried_at" timestamp (3) with time zone;