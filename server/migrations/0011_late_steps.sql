ALTER TABLE "jobs" ADD COLUMN "cash_taken_kurus" integer;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "asked_if_left" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "delivery_check" text;--> statement-breakpoint
CREATE INDEX "fares_under_review" ON "rides" USING btree ("id") WHERE metered_kurus is not null;