CREATE TABLE "driver_seals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"identity" "bytea" NOT NULL,
	"identity_document" "bytea",
	"left_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "legal_showings" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"version" integer NOT NULL,
	"shown_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "legal_showings_user_id_kind_version_pk" PRIMARY KEY("user_id","kind","version")
);
--> statement-breakpoint
CREATE TABLE "legal_texts" (
	"kind" text NOT NULL,
	"version" integer NOT NULL,
	"en" text NOT NULL,
	"tr" text NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "legal_texts_kind_version_pk" PRIMARY KEY("kind","version")
);
--> statement-breakpoint
CREATE TABLE "sealed_jobs" (
	"job_id" uuid NOT NULL,
	"seal_id" uuid NOT NULL,
	CONSTRAINT "sealed_jobs_job_id_seal_id_pk" PRIMARY KEY("job_id","seal_id")
);
--> statement-breakpoint
ALTER TABLE "orders" ALTER COLUMN "note" SET DEFAULT '';--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device" text DEFAULT 'unknown' NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "created_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "sealed_name" "bytea";--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "number_moves_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "number_moves_from_id" uuid;--> statement-breakpoint
ALTER TABLE "agent_actions" ADD COLUMN "cause" text;--> statement-breakpoint
ALTER TABLE "agent_actions" ADD COLUMN "seal_reason" "bytea";--> statement-breakpoint
ALTER TABLE "driver_blocks" ADD COLUMN "driver_left_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "notes" "bytea";--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "seller" "bytea";--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "precontract_version" integer;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "next_key_check" text;--> statement-breakpoint
ALTER TABLE "installation" ADD COLUMN "sealed_hashing_key" "bytea";--> statement-breakpoint
ALTER TABLE "standings" ADD COLUMN "left_at" timestamp (3) with time zone DEFAULT now() NOT NULL;--> statement-breakpoint
-- Earlier releases did not record when an account went, so its two years start now.
ALTER TABLE "standings" ALTER COLUMN "left_at" DROP DEFAULT;--> statement-breakpoint
UPDATE "driver_blocks" SET "driver_left_at" = now() WHERE "driver_id" IS NULL;--> statement-breakpoint
ALTER TABLE "legal_showings" ADD CONSTRAINT "legal_showings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sealed_jobs" ADD CONSTRAINT "sealed_jobs_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sealed_jobs" ADD CONSTRAINT "sealed_jobs_seal_id_driver_seals_id_fk" FOREIGN KEY ("seal_id") REFERENCES "public"."driver_seals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sealed_jobs_seal_id_index" ON "sealed_jobs" USING btree ("seal_id");--> statement-breakpoint
CREATE INDEX "users_with_plain_name" ON "users" USING btree ("id") WHERE first_name is not null;--> statement-breakpoint
CREATE INDEX "orders_with_plain_notes" ON "orders" USING btree ("id") WHERE (note <> '' or items @? '$[*] ? (@.note != "")');--> statement-breakpoint
-- Requests are hashed differently now, so a retry across the upgrade would not match its first try.
UPDATE "idempotency_keys" SET "request_hash" = '';
