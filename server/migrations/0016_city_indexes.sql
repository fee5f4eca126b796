CREATE INDEX "jobs_code_seq_index" ON "jobs" USING btree ("code","seq");--> statement-breakpoint
CREATE INDEX "running_jobs" ON "jobs" USING btree ("seq") WHERE ended_at is null;