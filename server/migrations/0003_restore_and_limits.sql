CREATE TABLE "version_floor" (
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_accounts" (
	"key_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "token_version" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "skipped_versions" "int8multirange" DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "record_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
INSERT INTO "version_floor" ("version") VALUES (0);--> statement-breakpoint
UPDATE "users" SET "record_count" = (SELECT count(*) FROM "records" WHERE "owner_id" = "users"."id");
