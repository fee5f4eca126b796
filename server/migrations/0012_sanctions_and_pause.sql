CREATE TABLE "sanctions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"kind" text NOT NULL,
	"reason" "bytea" NOT NULL,
	"imposed_at" timestamp (3) with time zone NOT NULL,
	"phone_hash" text,
	"account_deleted_at" timestamp (3) with time zone,
	CONSTRAINT "one_sanction_of_a_kind" UNIQUE("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "service_pause" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"message" text NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "pending_portrait_id" uuid;--> statement-breakpoint
ALTER TABLE "applications" ADD COLUMN "portrait_note" "bytea";--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "draft" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sanctions" ADD CONSTRAINT "sanctions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sanctions_phone_hash_index" ON "sanctions" USING btree ("phone_hash");--> statement-breakpoint
CREATE INDEX "pending_portraits" ON "applications" USING btree ("driver_id") WHERE pending_portrait_id is not null;