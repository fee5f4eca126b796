ALTER TABLE "drivers" ADD COLUMN "has_terminal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "tip_kurus" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "needs_terminal" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "deliver_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "jobs" ADD COLUMN "kitchen_at" timestamp (3) with time zone;--> statement-breakpoint
CREATE UNIQUE INDEX "one_terminal_method" ON "payment_methods" USING btree ("user_id") WHERE kind = 'terminal';