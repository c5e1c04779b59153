CREATE TYPE "public"."call_end_reason" AS ENUM('hung_up', 'declined', 'failed', 'busy', 'missed');--> statement-breakpoint
CREATE TYPE "public"."call_state" AS ENUM('ringing', 'active', 'ended', 'missed');--> statement-breakpoint
CREATE TABLE "call_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"room_name" uuid DEFAULT gen_random_uuid() NOT NULL,
	"caller_id" uuid NOT NULL,
	"callee_id" uuid NOT NULL,
	"about_record_id" uuid,
	"about_record_type" text,
	"state" "call_state" DEFAULT 'ringing' NOT NULL,
	"end_reason" "call_end_reason",
	"caller_connection_id" uuid,
	"callee_connection_id" uuid,
	"caller_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"callee_seen_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"accepted_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "call_sessions" ADD CONSTRAINT "call_sessions_caller_id_users_id_fk" FOREIGN KEY ("caller_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_sessions" ADD CONSTRAINT "call_sessions_callee_id_users_id_fk" FOREIGN KEY ("callee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "call_sessions_caller_id_ended_at_index" ON "call_sessions" USING btree ("caller_id","ended_at");--> statement-breakpoint
CREATE INDEX "call_sessions_callee_id_ended_at_index" ON "call_sessions" USING btree ("callee_id","ended_at");--> statement-breakpoint
CREATE INDEX "call_sessions_open_index" ON "call_sessions" USING btree ("created_at") WHERE "call_sessions"."ended_at" is null;