CREATE TABLE "runs" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"stops" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hidden_areas" (
	"driver_id" uuid NOT NULL,
	"job_id" uuid NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"until" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "road_speeds" (
	"hour" smallint PRIMARY KEY NOT NULL,
	"expected_s" double precision NOT NULL,
	"actual_s" double precision NOT NULL
);
--> statement-breakpoint
DROP INDEX "one_running_job_per_driver";--> statement-breakpoint
ALTER TABLE "engagements" DROP CONSTRAINT "engagements_pkey";--> statement-breakpoint
ALTER TABLE "searches" ALTER COLUMN "round_ends_at" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "engagements" ADD COLUMN "stops" jsonb;--> statement-breakpoint
ALTER TABLE "searches" ADD COLUMN "started_at" timestamp (3) with time zone;--> statement-breakpoint
UPDATE "searches" SET "started_at" = "jobs"."created_at" FROM "jobs" WHERE "jobs"."id" = "searches"."job_id";--> statement-breakpoint
ALTER TABLE "searches" ALTER COLUMN "started_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "drivers" ADD COLUMN "lapsed_offers" smallint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "pickup_due_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "over_usual_minutes" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "overdue_minutes" double precision DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "courier_wait_minutes" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_driver_id_drivers_user_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_areas" ADD CONSTRAINT "hidden_areas_driver_id_drivers_user_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_areas" ADD CONSTRAINT "hidden_areas_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "hidden_areas_driver_id_index" ON "hidden_areas" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "engagements_driver_id_index" ON "engagements" USING btree ("driver_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_live_offer_per_driver" ON "engagements" USING btree ("driver_id") WHERE offer is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_running_ride_per_driver" ON "jobs" USING btree ("driver_id") WHERE ended_at is null and kind = 'ride';--> statement-breakpoint
UPDATE "jobs" SET "pickup_due_at" = coalesce("ready_at", "food_due_at")
FROM "orders" WHERE "orders"."id" = "jobs"."id" AND "jobs"."ended_at" IS NULL;--> statement-breakpoint
INSERT INTO "hidden_areas" ("driver_id", "job_id", "lat", "lng")
SELECT "driver_id", "id", (area ->> 'lat')::float8, (area ->> 'lng')::float8
FROM "jobs", LATERAL (VALUES ("pickup_area", "kind" = 'ride'), ("drop_area", "started_at" IS NOT NULL)) door (area, known)
WHERE "ended_at" IS NULL AND "driver_id" IS NOT NULL AND known;--> statement-breakpoint
-- Jobs that are waiting already need the queue to be served once.
INSERT INTO "due_work" ("task", "subject", "run_at")
SELECT 'dispatch.queue', 'pulse', min("started_at") FROM "searches" HAVING count(*) > 0;
