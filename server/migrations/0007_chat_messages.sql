CREATE TABLE "chat_messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigint GENERATED ALWAYS AS IDENTITY (sequence name "chat_messages_seq_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"job_id" uuid NOT NULL,
	"from_side" text NOT NULL,
	"to_side" text NOT NULL,
	"author_id" uuid,
	"driver_id" uuid,
	"content" "bytea" NOT NULL,
	"revised_content" "bytea",
	"after_job" boolean NOT NULL,
	"withheld" boolean NOT NULL,
	"unread" boolean NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_job_id_jobs_id_fk" FOREIGN KEY ("job_id") REFERENCES "public"."jobs"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "chat_messages" ADD CONSTRAINT "chat_messages_driver_id_users_id_fk" FOREIGN KEY ("driver_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "chat_messages_job_id_seq_index" ON "chat_messages" USING btree ("job_id","seq");--> statement-breakpoint
CREATE INDEX "chat_messages_author_id_index" ON "chat_messages" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "chat_messages_driver_id_index" ON "chat_messages" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "chat_messages_at_index" ON "chat_messages" USING btree ("at");--> statement-breakpoint
CREATE INDEX "unread_chat_messages" ON "chat_messages" USING btree ("job_id") WHERE unread;