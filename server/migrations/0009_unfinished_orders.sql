CREATE INDEX "running_jobs_by_customer" ON "jobs" USING btree ("customer_id") WHERE ended_at is null;--> statement-breakpoint
-- Waits for the customer's other checkouts and then counts, which one plain statement cannot do:
-- it would count from a snapshot taken before the wait.
CREATE FUNCTION lock_and_count_unfinished_orders(customer uuid) RETURNS integer LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_advisory_xact_lock(hashtext('orders of ' || customer));
  RETURN (SELECT count(*) FROM jobs WHERE customer_id = customer AND kind = 'order' AND ended_at IS NULL);
END $$;
