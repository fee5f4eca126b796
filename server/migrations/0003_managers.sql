ALTER TABLE "users" ADD COLUMN "manager" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "has_signed_in" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "payment_methods" ADD COLUMN "fingerprint" text;--> statement-breakpoint
UPDATE "users" SET "manager" = true WHERE "role" = 'agent';--> statement-breakpoint
UPDATE "users" SET "has_signed_in" = true
WHERE ("first_name" IS NOT NULL OR "id" IN (SELECT "user_id" FROM "sessions"))
  AND "id" IN (SELECT "owner_id" FROM "phone_numbers" WHERE "use" = 'account');
