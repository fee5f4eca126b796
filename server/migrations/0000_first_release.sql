CREATE TABLE "phone_numbers" (
	"owner_id" uuid PRIMARY KEY NOT NULL,
	"use" text NOT NULL,
	"hash" text NOT NULL,
	"sealed" "bytea" NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"id" integer PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "sign_in_codes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"phone_hash" text NOT NULL,
	"country" text NOT NULL,
	"code_hash" text NOT NULL,
	"tries_left" integer NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"first_name" text,
	"role" text DEFAULT 'customer' NOT NULL,
	"suspended" boolean DEFAULT false NOT NULL,
	"cash_barred" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "addresses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "addresses_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"sealed" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "agent_actions" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "agent_actions_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"agent_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "engagements" (
	"driver_id" uuid PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"offer" jsonb,
	CONSTRAINT "engagements_jobId_unique" UNIQUE("job_id"),
	CONSTRAINT "engagements_offerId_unique" UNIQUE("offer_id")
);
--> statement-breakpoint
CREATE TABLE "hand_backs" (
	"driver_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "searches" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"round_ends_at" timestamp (3) with time zone NOT NULL,
	"declined" uuid[] NOT NULL,
	"timed_out" uuid[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "applications_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"driver_id" uuid NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"interview_at" timestamp (3) with time zone,
	"interview_place" text DEFAULT '' NOT NULL,
	"test_passed" boolean,
	"notes" "bytea",
	CONSTRAINT "applications_driverId_unique" UNIQUE("driver_id")
);
--> statement-breakpoint
CREATE TABLE "driver_documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "driver_documents_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"driver_id" uuid NOT NULL,
	"type" text NOT NULL,
	"picture_id" uuid,
	"status" text NOT NULL,
	"expires_on" date,
	"note" "bytea",
	"consent_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"plate" text,
	"portrait_id" uuid,
	"rating_avg" double precision,
	"online" boolean DEFAULT false NOT NULL,
	"last_lat" double precision,
	"last_lng" double precision,
	"last_seen_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "driver_blocks" (
	"job_id" uuid PRIMARY KEY NOT NULL,
	"customer_id" uuid NOT NULL,
	"driver_id" uuid,
	"driver_phone_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ratings" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"job_id" uuid NOT NULL,
	"customer_id" uuid,
	"driver_id" uuid,
	"stars" integer,
	"comment" "bytea" NOT NULL,
	"block_driver" boolean NOT NULL,
	"escalated" boolean NOT NULL,
	"ticket_id" uuid,
	"published" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "ratings_jobId_unique" UNIQUE("job_id")
);
--> statement-breakpoint
CREATE TABLE "jobs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "jobs_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"kind" text NOT NULL,
	"code" text NOT NULL,
	"status" text NOT NULL,
	"version" integer NOT NULL,
	"timeline" jsonb NOT NULL,
	"attention" text,
	"customer_id" uuid,
	"driver_id" uuid,
	"partner_id" uuid,
	"places" "bytea" NOT NULL,
	"pickup_area" jsonb NOT NULL,
	"drop_area" jsonb NOT NULL,
	"amount_kurus" integer NOT NULL,
	"earnings_kurus" integer NOT NULL,
	"pays_cash" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"assigned_at" timestamp (3) with time zone,
	"started_at" timestamp (3) with time zone,
	"waiting_since" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"completed" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"restaurant_id" uuid NOT NULL,
	"address_id" uuid,
	"items" jsonb NOT NULL,
	"subtotal_kurus" integer NOT NULL,
	"delivery_fee_kurus" integer NOT NULL,
	"note" text NOT NULL,
	"wishes" jsonb NOT NULL,
	"road_s" integer NOT NULL,
	"food_due_at" timestamp (3) with time zone,
	"ready_at" timestamp (3) with time zone,
	"delay_minutes" integer DEFAULT 0 NOT NULL,
	"courier_late" boolean DEFAULT false NOT NULL,
	"end_reason" text,
	"needs_acknowledgement" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sandbox_holds" (
	"reference" text PRIMARY KEY NOT NULL,
	"amount_kurus" integer NOT NULL,
	"captured_kurus" integer,
	"refunded" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_methods" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payment_methods_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"card_token" "bytea",
	"last4" text,
	"is_default" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"reference" text PRIMARY KEY NOT NULL,
	"job_id" uuid NOT NULL,
	"method_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"last4" text,
	"card_token" "bytea",
	"state" text NOT NULL,
	"amount_kurus" integer NOT NULL,
	"capture_kurus" integer DEFAULT 0 NOT NULL,
	"hold_id" text,
	"failed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"released_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "due_work" (
	"task" text NOT NULL,
	"subject" text NOT NULL,
	"run_at" timestamp (3) with time zone NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"lease" uuid,
	CONSTRAINT "due_work_task_subject_pk" PRIMARY KEY("task","subject")
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"key" text PRIMARY KEY NOT NULL,
	"request_hash" text NOT NULL,
	"result_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"only" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"key_check" text NOT NULL,
	"demo" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pictures" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sealed_webp" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"restaurant_id" uuid NOT NULL,
	CONSTRAINT "favourites_user_id_restaurant_id_pk" PRIMARY KEY("user_id","restaurant_id")
);
--> statement-breakpoint
CREATE TABLE "menu_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"restaurant_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"section" text NOT NULL,
	"name" text NOT NULL,
	"folded_name" text NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"price_kurus" integer NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"sold_out_until" timestamp (3) with time zone,
	"art" text DEFAULT 'fork-and-knife-with-plate' NOT NULL,
	"photo_id" uuid,
	"allergens" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"option_groups" jsonb DEFAULT '[]'::jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "restaurants" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"partner_id" uuid,
	"name" text NOT NULL,
	"folded_name" text NOT NULL,
	"category" text NOT NULL,
	"art" text DEFAULT 'fork-and-knife-with-plate' NOT NULL,
	"cover_art" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"photo_id" uuid,
	"street" text NOT NULL,
	"neighbourhood" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"radius_km" double precision NOT NULL,
	"preparation_minutes" integer DEFAULT 10 NOT NULL,
	"hours" jsonb NOT NULL,
	"open_minutes" "int4multirange" NOT NULL,
	"switched_on" boolean DEFAULT true NOT NULL,
	"paused_until" timestamp (3) with time zone,
	"unanswered_in_a_row" integer DEFAULT 0 NOT NULL,
	"menu_version" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "restaurants_partnerId_unique" UNIQUE("partner_id")
);
--> statement-breakpoint
CREATE TABLE "rides" (
	"id" uuid PRIMARY KEY NOT NULL,
	"estimate_kurus" integer NOT NULL,
	"distance_m" integer NOT NULL,
	"duration_s" integer NOT NULL,
	"metered_kurus" integer,
	"end_reason" text
);
--> statement-breakpoint
CREATE TABLE "track_points" (
	"job_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"point" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ticket_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ticket_messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"ticket_id" uuid NOT NULL,
	"sender" text NOT NULL,
	"author_id" uuid,
	"text" "bytea" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "tickets_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid,
	"job_id" uuid,
	"category" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"unread" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "addresses" ADD CONSTRAINT "addresses_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "engagements" ADD CONSTRAINT "engagements_driver_id_drivers_user_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "engagements" ADD CONSTRAINT "engagements_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hand_backs" ADD CONSTRAINT "hand_backs_driver_id_drivers_user_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "searches" ADD CONSTRAINT "searches_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_driver_id_drivers_user_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_documents" ADD CONSTRAINT "driver_documents_driver_id_drivers_user_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."drivers"("user_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_documents" ADD CONSTRAINT "driver_documents_picture_id_pictures_id_fk" FOREIGN KEY ("picture_id") REFERENCES "public"."pictures"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_portrait_id_pictures_id_fk" FOREIGN KEY ("portrait_id") REFERENCES "public"."pictures"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_blocks" ADD CONSTRAINT "driver_blocks_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_blocks" ADD CONSTRAINT "driver_blocks_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "driver_blocks" ADD CONSTRAINT "driver_blocks_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ratings" ADD CONSTRAINT "ratings_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "jobs" ADD CONSTRAINT "jobs_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_id_jobs_id_fk" FOREIGN KEY ("id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD CONSTRAINT "payment_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_restaurant_id_restaurants_id_fk" FOREIGN KEY ("restaurant_id") REFERENCES "public"."restaurants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "restaurants" ADD CONSTRAINT "restaurants_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "rides" ADD CONSTRAINT "rides_id_jobs_id_fk" FOREIGN KEY ("id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "track_points" ADD CONSTRAINT "track_points_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_messages" ADD CONSTRAINT "ticket_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "phone_numbers_hash_index" ON "phone_numbers" USING btree ("hash");--> statement-breakpoint
CREATE UNIQUE INDEX "one_account_per_number" ON "phone_numbers" USING btree ("hash") WHERE use = 'account';--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_phone_hash_id_index" ON "sign_in_codes" USING btree ("phone_hash","id");--> statement-breakpoint
CREATE INDEX "sign_in_codes_country_created_at_index" ON "sign_in_codes" USING btree ("country","created_at");--> statement-breakpoint
CREATE INDEX "agents" ON "users" USING btree ("id") WHERE role = 'agent';--> statement-breakpoint
CREATE INDEX "addresses_user_id_index" ON "addresses" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "agent_actions_subject_id_at_index" ON "agent_actions" USING btree ("subject_id","at");--> statement-breakpoint
CREATE INDEX "agent_actions_agent_id_at_index" ON "agent_actions" USING btree ("agent_id","at");--> statement-breakpoint
CREATE INDEX "hand_backs_driver_id_at_index" ON "hand_backs" USING btree ("driver_id","at");--> statement-breakpoint
CREATE INDEX "driver_documents_driver_id_index" ON "driver_documents" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "online_drivers" ON "drivers" USING gist (point(last_lng, degrees(asinh(tan(radians(last_lat)))))) WHERE online;--> statement-breakpoint
CREATE UNIQUE INDEX "driver_blocks_customer_id_driver_id_index" ON "driver_blocks" USING btree ("customer_id","driver_id");--> statement-breakpoint
CREATE INDEX "driver_blocks_driver_id_index" ON "driver_blocks" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "driver_blocks_driver_phone_hash_index" ON "driver_blocks" USING btree ("driver_phone_hash");--> statement-breakpoint
CREATE INDEX "ratings_customer_id_index" ON "ratings" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "ratings_driver_id_index" ON "ratings" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "ratings_ticket_id_index" ON "ratings" USING btree ("ticket_id");--> statement-breakpoint
CREATE INDEX "unpublished_ratings" ON "ratings" USING btree ("driver_id") WHERE stars is not null and not published;--> statement-breakpoint
CREATE INDEX "jobs_customer_id_seq_index" ON "jobs" USING btree ("customer_id","seq");--> statement-breakpoint
CREATE INDEX "jobs_driver_id_seq_index" ON "jobs" USING btree ("driver_id","seq");--> statement-breakpoint
CREATE INDEX "jobs_partner_id_seq_index" ON "jobs" USING btree ("partner_id","seq");--> statement-breakpoint
CREATE INDEX "jobs_driver_id_ended_at_index" ON "jobs" USING btree ("driver_id","ended_at");--> statement-breakpoint
CREATE INDEX "jobs_partner_id_ended_at_index" ON "jobs" USING btree ("partner_id","ended_at");--> statement-breakpoint
CREATE INDEX "jobs_for_agents" ON "jobs" USING btree ("seq") WHERE attention is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_running_job_per_driver" ON "jobs" USING btree ("driver_id") WHERE ended_at is null;--> statement-breakpoint
CREATE UNIQUE INDEX "one_running_order_per_code" ON "jobs" USING btree ("partner_id","code") WHERE ended_at is null;--> statement-breakpoint
CREATE INDEX "orders_ringing" ON "orders" USING btree ("restaurant_id") WHERE needs_acknowledgement;--> statement-breakpoint
CREATE INDEX "payment_methods_user_id_index" ON "payment_methods" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "one_cash_method" ON "payment_methods" USING btree ("user_id") WHERE kind = 'cash';--> statement-breakpoint
CREATE INDEX "payments_job_id_index" ON "payments" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "open_attempts" ON "payments" USING btree ("created_at") WHERE state = 'attempted';--> statement-breakpoint
CREATE INDEX "due_work_run_at_index" ON "due_work" USING btree ("run_at");--> statement-breakpoint
CREATE INDEX "idempotency_keys_created_at_index" ON "idempotency_keys" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "menu_items_restaurant_id_index" ON "menu_items" USING btree ("restaurant_id");--> statement-breakpoint
CREATE INDEX "menu_items_photo_id_index" ON "menu_items" USING btree ("photo_id") WHERE "menu_items"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "restaurants_position_index" ON "restaurants" USING gist (point("lng", degrees(asinh(tan(radians("lat"))))));--> statement-breakpoint
CREATE INDEX "restaurants_folded_name_index" ON "restaurants" USING btree ("folded_name");--> statement-breakpoint
CREATE INDEX "restaurants_photo_id_index" ON "restaurants" USING btree ("photo_id") WHERE "restaurants"."photo_id" is not null;--> statement-breakpoint
CREATE INDEX "track_points_job_id_at_index" ON "track_points" USING btree ("job_id","at");--> statement-breakpoint
CREATE INDEX "ticket_messages_ticket_id_seq_index" ON "ticket_messages" USING btree ("ticket_id","seq");--> statement-breakpoint
CREATE INDEX "ticket_messages_author_id_at_index" ON "ticket_messages" USING btree ("author_id","at");--> statement-breakpoint
CREATE INDEX "tickets_user_id_seq_index" ON "tickets" USING btree ("user_id","seq");--> statement-breakpoint
CREATE INDEX "tickets_job_id_index" ON "tickets" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "unclosed_tickets" ON "tickets" USING btree ("seq") WHERE status <> 'closed';