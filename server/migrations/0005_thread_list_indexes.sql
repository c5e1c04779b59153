DROP INDEX "threads_second_member_id_index";--> statement-breakpoint
DROP INDEX "messages_unread_index";--> statement-breakpoint
CREATE INDEX "threads_first_member_list_index" ON "threads" USING btree ("first_member_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "threads_second_member_list_index" ON "threads" USING btree ("second_member_id","last_message_at","id");--> statement-breakpoint
CREATE INDEX "messages_unread_index" ON "messages" USING btree ("recipient_id","thread_id","sender_id") WHERE "messages"."read_at" is null;