CREATE TABLE "alerts" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "alerts_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"job_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"driver_id" uuid,
	"opened_at" timestamp (3) with time zone NOT NULL,
	"seen_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "job_events" (
	"job_id" uuid NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "job_events_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"action" text NOT NULL,
	"status" text NOT NULL,
	"by" text NOT NULL,
	"user_id" uuid,
	"audience" text[] NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "job_events_job_id_seq_pk" PRIMARY KEY("job_id","seq")
);
--> statement-breakpoint
DROP INDEX "jobs_for_agents";--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "versions" jsonb DEFAULT '{"customer":1,"driver":1,"restaurant":1}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "unreachable_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_events" ADD CONSTRAINT "job_events_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "job_events" ADD CONSTRAINT "job_events_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "alerts_job_id_index" ON "alerts" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "alerts_driver_id_index" ON "alerts" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "open_alerts" ON "alerts" USING btree ("job_id") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "job_events_by_user" ON "job_events" USING btree ("user_id") WHERE user_id is not null;--> statement-breakpoint
-- Every timeline entry but the request becomes an event. An agent who has since left is no longer named.
INSERT INTO job_events (job_id, action, status, "by", user_id, audience, at)
SELECT jobs.id, entry->>'action', entry->>'status', entry->>'by', users.id,
	CASE
		WHEN entry->>'action' LIKE 'attention:%' THEN '{}'
		WHEN entry->>'action' ~ '^(refund|payment:)' THEN '{customer}'
		WHEN entry->>'action' = 'acknowledge' THEN '{restaurant}'
		WHEN jobs.kind = 'ride' OR entry->>'action' IN ('move_pin', 'unreachable', 'cash_collected', 'not_paid') THEN '{customer,driver}'
		ELSE '{customer,driver,restaurant}'
	END::text[],
	(entry->>'at')::timestamptz
FROM jobs
CROSS JOIN jsonb_array_elements(timeline) WITH ORDINALITY AS entries (entry, n)
LEFT JOIN users ON users.id = (entry->>'userId')::uuid
WHERE n > 1
ORDER BY jobs.seq, n;--> statement-breakpoint
-- Each side keeps the version that its app holds.
UPDATE jobs SET
	versions = jsonb_build_object('customer', version, 'restaurant', version, 'driver', version - (
		SELECT count(*) FROM job_events WHERE job_id = jobs.id AND action ~ '^(refund|payment:|attention:)'
	)),
	unreachable_at = (SELECT max(at) FROM job_events WHERE job_id = jobs.id AND action = 'unreachable');--> statement-breakpoint
INSERT INTO alerts (job_id, reason, driver_id, opened_at)
SELECT id, attention,
	CASE attention
		WHEN 'hand_backs' THEN (
			SELECT user_id FROM job_events
			WHERE job_id = jobs.id AND action = 'unassign'
				AND seq < (SELECT max(seq) FROM job_events WHERE job_id = jobs.id AND action = 'attention:hand_backs')
			ORDER BY seq DESC LIMIT 1
		)
		WHEN 'driver_suspended' THEN (SELECT users.id FROM users WHERE users.id = jobs.driver_id AND suspended)
		ELSE driver_id
	END,
	coalesce(
		(SELECT max(at) FROM job_events WHERE job_id = jobs.id AND action = 'attention:' || attention),
		ended_at,
		unreachable_at,
		(SELECT max(at) FROM job_events WHERE job_id = jobs.id AND action = 'courier_late'),
		created_at
	)
FROM jobs WHERE attention IS NOT NULL ORDER BY seq;--> statement-breakpoint
ALTER TABLE "jobs" DROP COLUMN "timeline";--> statement-breakpoint
ALTER TABLE "jobs" DROP COLUMN "attention";