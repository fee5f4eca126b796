CREATE TABLE "sms_notices" (
	"key" text PRIMARY KEY NOT NULL,
	"country" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "kitchen_rings" (
	"call_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"restaurant_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "kitchen_rings_call_id_job_id_pk" PRIMARY KEY("call_id","job_id")
);
--> statement-breakpoint
ALTER TABLE "call_records" ADD COLUMN "stage" text;--> statement-breakpoint
ALTER TABLE "call_records" ADD COLUMN "stage_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "kitchen_rings" ADD CONSTRAINT "kitchen_rings_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sms_notices_country_created_at_index" ON "sms_notices" USING btree ("country","created_at");--> statement-breakpoint
CREATE INDEX "kitchen_rings_restaurant_id_at_index" ON "kitchen_rings" USING btree ("restaurant_id","at");--> statement-breakpoint
CREATE INDEX "queued_calls" ON "call_records" USING btree ("stage_at") WHERE stage is not null and outcome is null;