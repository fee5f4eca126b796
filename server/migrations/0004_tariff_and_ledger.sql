CREATE TABLE "ledger_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"owner_id" uuid,
	"balance_kurus" bigint NOT NULL,
	CONSTRAINT "ledger_accounts_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "ledger_days" (
	"account_id" uuid NOT NULL,
	"day" date NOT NULL,
	"line" text NOT NULL,
	"amount_kurus" bigint NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "ledger_days_account_id_day_line_pk" PRIMARY KEY("account_id","day","line")
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"seq" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"day" date NOT NULL,
	"job_id" uuid,
	"reverses" uuid,
	CONSTRAINT "ledger_entries_id_unique" UNIQUE("id"),
	CONSTRAINT "ledger_entries_reverses_unique" UNIQUE("reverses")
);
--> statement-breakpoint
CREATE TABLE "ledger_postings" (
	"entry" bigint NOT NULL,
	"account_id" uuid NOT NULL,
	"line" text NOT NULL,
	"day" date NOT NULL,
	"amount_kurus" integer NOT NULL,
	CONSTRAINT "ledger_postings_entry_account_id_line_pk" PRIMARY KEY("entry","account_id","line")
);
--> statement-breakpoint
CREATE TABLE "cards_to_forget" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"card_token" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "refunds_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"job_id" uuid NOT NULL,
	"amount_kurus" integer NOT NULL,
	"to_card_kurus" integer NOT NULL,
	"restaurant_kurus" integer NOT NULL,
	"lines" jsonb NOT NULL,
	"paid_back" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tariff_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" integer GENERATED ALWAYS AS IDENTITY (sequence name "tariff_versions_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"starts_at" timestamp (3) with time zone NOT NULL,
	"changes" jsonb NOT NULL
);
--> statement-breakpoint
DROP INDEX "payments_job_id_index";--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "commission_percent" numeric(5, 2) DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "orders" ADD COLUMN "complaint_id" uuid;--> statement-breakpoint
ALTER TABLE "sandbox_holds" ADD COLUMN "challenge" text;--> statement-breakpoint
ALTER TABLE "sandbox_holds" ADD COLUMN "refunds" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "part" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "payments" SET "part" = split_part("reference", '+', 2)::integer WHERE "reference" LIKE '%+%';--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "credit_kurus" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "refund_kurus" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "refunded_kurus" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "challenge" "bytea";--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "busy_until" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "unpaid_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "restaurants" ADD COLUMN "commission_percent" numeric(5, 2);--> statement-breakpoint
ALTER TABLE "rides" ADD COLUMN "rates" jsonb;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "lines" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "photo_id" uuid;--> statement-breakpoint
ALTER TABLE "tickets" ADD COLUMN "refunded_kurus" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "ledger_days" ADD CONSTRAINT "ledger_days_account_id_ledger_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_postings" ADD CONSTRAINT "ledger_postings_entry_ledger_entries_seq_fk" FOREIGN KEY ("entry") REFERENCES "public"."ledger_entries"("seq") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_postings" ADD CONSTRAINT "ledger_postings_account_id_ledger_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."ledger_accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "ledger_accounts_kind_index" ON "ledger_accounts" USING btree ("kind");--> statement-breakpoint
CREATE INDEX "ledger_entries_job_id_index" ON "ledger_entries" USING btree ("job_id");--> statement-breakpoint
CREATE INDEX "ledger_entries_day_seq_index" ON "ledger_entries" USING btree ("day","seq");--> statement-breakpoint
CREATE INDEX "ledger_postings_account_id_day_entry_index" ON "ledger_postings" USING btree ("account_id","day","entry");--> statement-breakpoint
CREATE INDEX "refunds_job_id_index" ON "refunds" USING btree ("job_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payments_job_id_part_index" ON "payments" USING btree ("job_id","part");--> statement-breakpoint
CREATE INDEX "tickets_with_photo" ON "tickets" USING btree ("created_at") WHERE photo_id is not null;--> statement-breakpoint
CREATE FUNCTION refuse_ledger_change() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  RAISE 'The ledger is append only: correct an entry with another';
END $$;--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON ledger_entries EXECUTE FUNCTION refuse_ledger_change();--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE ON ledger_postings EXECUTE FUNCTION refuse_ledger_change();--> statement-breakpoint
CREATE FUNCTION refuse_unbalanced_entry() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN
  IF EXISTS (SELECT FROM added GROUP BY entry HAVING sum(amount_kurus) <> 0) THEN
    RAISE 'A ledger entry must sum to zero';
  END IF;
  RETURN NULL;
END $$;--> statement-breakpoint
CREATE TRIGGER sums_to_zero AFTER INSERT ON ledger_postings REFERENCING NEW TABLE AS added
EXECUTE FUNCTION refuse_unbalanced_entry();--> statement-breakpoint

UPDATE payments SET capture_kurus = jobs.amount_kurus FROM jobs WHERE jobs.id = job_id AND state = 'collected';--> statement-breakpoint

-- Earlier releases refunded a completed job whole, by releasing its payments.
INSERT INTO refunds (id, job_id, amount_kurus, to_card_kurus, restaurant_kurus, lines, at)
SELECT gen_random_uuid(), jobs.id, sum(capture_kurus), sum(capture_kurus), 0, '[]', coalesce(max(released_at), ended_at)
FROM jobs JOIN payments ON job_id = jobs.id
WHERE completed AND state IN ('releasing', 'released') AND NOT failed
GROUP BY jobs.id;--> statement-breakpoint

-- Completed jobs enter the books as already settled. One whose money is still on its way is booked when that arrives.
INSERT INTO ledger_entries (at, day, job_id)
SELECT ended_at, (ended_at AT TIME ZONE INTERVAL '3 hours' - INTERVAL '5 hours')::date, id
FROM jobs
WHERE completed AND NOT EXISTS (SELECT FROM payments WHERE job_id = jobs.id AND state IN ('due', 'capturing'))
ORDER BY ended_at, seq;--> statement-breakpoint
CREATE TEMPORARY TABLE earlier_postings AS
WITH sold AS (
  SELECT entry.seq AS entry, entry.day, jobs.kind = 'order' AS is_order, right(jobs.id::text, 1) AS digit,
    jobs.driver_id, orders.restaurant_id, jobs.amount_kurus AS price, jobs.earnings_kurus AS earnings,
    coalesce(orders.subtotal_kurus, 0) AS food, paid.*
  FROM ledger_entries entry
  JOIN jobs ON jobs.id = entry.job_id
  LEFT JOIN orders ON orders.id = jobs.id
  JOIN (
    SELECT job_id, bool_or(failed) AS failed, bool_or(state = 'unpaid') AS cash_unpaid,
      coalesce(sum(capture_kurus) FILTER (WHERE state = 'captured'), 0) AS card,
      coalesce(sum(capture_kurus) FILTER (WHERE state = 'collected'), 0) AS cash,
      coalesce(sum(capture_kurus) FILTER (WHERE state IN ('releasing', 'released') AND NOT failed), 0) AS refunded
    FROM payments GROUP BY job_id
  ) paid ON paid.job_id = jobs.id
)
SELECT entry, day, posting.kind, posting.line, posting.amount, owner.id AS owner_id,
  posting.kind || ':' || CASE WHEN posting.kind IN ('operator', 'provider') THEN digit ELSE coalesce(owner.id::text, 'former') END AS key
FROM sold,
  LATERAL (SELECT CASE WHEN cash_unpaid AND NOT is_order THEN earnings ELSE 0 END AS lost,
    CASE WHEN is_order THEN 'courier_pay' ELSE 'fares' END AS pay) driver,
  LATERAL (VALUES
    ('operator', CASE WHEN is_order THEN 'order_sales' ELSE 'ride_sales' END, -price),
    ('operator', 'food', food), ('restaurant', 'food', -food),
    ('operator', pay, earnings), ('driver', pay, -earnings),
    ('provider', 'card_payment', card), ('driver', 'cash', cash),
    ('operator', 'refund', refunded), ('driver', 'unpaid', lost),
    ('operator', CASE WHEN failed THEN 'unpaid' ELSE 'pending' END, price - card - cash - refunded - lost)
  ) posting (kind, line, amount),
  LATERAL (SELECT CASE posting.kind WHEN 'driver' THEN driver_id WHEN 'restaurant' THEN restaurant_id END AS id) owner
WHERE posting.amount <> 0;--> statement-breakpoint
INSERT INTO earlier_postings (entry, day, kind, line, amount, owner_id, key)
SELECT entry, day, kind, 'settled_before', -sum(amount), owner_id, key
FROM earlier_postings GROUP BY entry, day, kind, owner_id, key HAVING sum(amount) <> 0;--> statement-breakpoint
INSERT INTO ledger_accounts (key, kind, owner_id, balance_kurus) SELECT DISTINCT key, kind, owner_id, 0 FROM earlier_postings;--> statement-breakpoint
INSERT INTO ledger_postings (entry, account_id, line, day, amount_kurus)
SELECT entry, ledger_accounts.id, line, day, amount FROM earlier_postings JOIN ledger_accounts USING (key);--> statement-breakpoint
INSERT INTO ledger_days (account_id, day, line, amount_kurus, count)
SELECT account_id, day, line, sum(amount_kurus), count(*) FROM ledger_postings GROUP BY account_id, day, line;--> statement-breakpoint
DROP TABLE earlier_postings;
