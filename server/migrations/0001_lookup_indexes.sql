CREATE INDEX "call_sessions_agent_id_index" ON "call_sessions" USING btree ("agent_id") WHERE agent_id is not null;--> statement-breakpoint
CREATE INDEX "driver_documents_picture_id_index" ON "driver_documents" USING btree ("picture_id");--> statement-breakpoint
CREATE INDEX "pending_documents" ON "driver_documents" USING btree ("driver_id") WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX "unused_payments" ON "payments" USING btree ("method_id") WHERE state in ('declined', 'released');