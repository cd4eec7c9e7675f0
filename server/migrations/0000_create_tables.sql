CREATE TYPE "public"."reminder_mode" AS ENUM('off', 'daily', 'custom');--> statement-breakpoint
CREATE TYPE "public"."schedule_mode" AS ENUM('weekdays', 'count');--> statement-breakpoint
CREATE TYPE "public"."media_kind" AS ENUM('photo', 'video', 'audio');--> statement-breakpoint
CREATE TYPE "public"."duration_source" AS ENUM('timed', 'typed', 'usual');--> statement-breakpoint
CREATE TYPE "public"."session_status" AS ENUM('planned', 'done', 'skipped');--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"daily_reminder_time" time(0),
	"created_at" timestamp(3) with time zone NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"revision" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "bearer_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" text PRIMARY KEY NOT NULL,
	"request_count" integer NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hobbies" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"name" varchar(40) NOT NULL,
	"color" text NOT NULL,
	"icon" text NOT NULL,
	"schedule_mode" "schedule_mode" NOT NULL,
	"weekdays" smallint[] NOT NULL,
	"per_week" smallint,
	"archived" boolean NOT NULL,
	"schedule_start_date" date NOT NULL,
	"schedule_updated_at" timestamp(3) with time zone NOT NULL,
	"reminder_mode" "reminder_mode" NOT NULL,
	"reminder_time" time(0),
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "hobbies_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "hobbies_weekdays_range" CHECK (weekdays <@ '{1,2,3,4,5,6,7}'),
	CONSTRAINT "hobbies_weekdays_set" CHECK (schedule_mode <> 'weekdays' OR cardinality(weekdays) > 0),
	CONSTRAINT "hobbies_per_week_range" CHECK (per_week BETWEEN 1 AND 7),
	CONSTRAINT "hobbies_per_week_set" CHECK (schedule_mode <> 'count' OR per_week IS NOT NULL),
	CONSTRAINT "hobbies_reminder_time_set" CHECK (reminder_mode <> 'custom' OR reminder_time IS NOT NULL)
);
--> statement-breakpoint
CREATE TABLE "media" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"session_id" uuid NOT NULL,
	"kind" "media_kind" NOT NULL,
	"remote_key" text,
	"size_bytes" bigint NOT NULL,
	"duration_sec" integer,
	"filter_id" text,
	"created_at" timestamp(3) with time zone NOT NULL,
	CONSTRAINT "media_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "media_remote_key_set" CHECK ((deleted_at IS NULL) = (remote_key IS NOT NULL)),
	CONSTRAINT "media_size_range" CHECK (size_bytes >= 0),
	CONSTRAINT "media_duration_range" CHECK (duration_sec >= 0)
);
--> statement-breakpoint
CREATE TABLE "reset_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp(3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"hobby_id" uuid NOT NULL,
	"original_date" date,
	"planned_date" date,
	"practice_date" date,
	"status" "session_status" NOT NULL,
	"is_user_edited" boolean NOT NULL,
	"completed_at" timestamp(3) with time zone,
	"duration_sec" integer,
	"duration_source" "duration_source",
	"completion_updated_at" timestamp(3) with time zone,
	"note" varchar(10000) NOT NULL,
	"note_updated_at" timestamp(3) with time zone,
	CONSTRAINT "sessions_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "sessions_completed_at_set" CHECK ((status = 'done') = (completed_at IS NOT NULL)),
	CONSTRAINT "sessions_practice_date_set" CHECK (status <> 'done' OR practice_date IS NOT NULL),
	CONSTRAINT "sessions_duration_range" CHECK (duration_sec > 0),
	CONSTRAINT "sessions_duration_source_set" CHECK ((duration_sec IS NULL) = (duration_source IS NULL))
);
--> statement-breakpoint
ALTER TABLE "bearer_tokens" ADD CONSTRAINT "bearer_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hobbies" ADD CONSTRAINT "hobbies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_user_id_session_id_sessions_user_id_id_fk" FOREIGN KEY ("user_id","session_id") REFERENCES "public"."sessions"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reset_tokens" ADD CONSTRAINT "reset_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_hobby_id_hobbies_user_id_id_fk" FOREIGN KEY ("user_id","hobby_id") REFERENCES "public"."hobbies"("user_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "bearer_tokens_user_index" ON "bearer_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "rate_limits_expiry_index" ON "rate_limits" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "hobbies_revision_index" ON "hobbies" USING btree ("user_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "media_revision_index" ON "media" USING btree ("user_id","revision");--> statement-breakpoint
CREATE UNIQUE INDEX "media_remote_key_index" ON "media" USING btree ("remote_key");--> statement-breakpoint
CREATE INDEX "media_session_index" ON "media" USING btree ("session_id","user_id");--> statement-breakpoint
CREATE INDEX "reset_tokens_user_index" ON "reset_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_revision_index" ON "sessions" USING btree ("user_id","revision");--> statement-breakpoint
CREATE INDEX "sessions_hobby_index" ON "sessions" USING btree ("hobby_id","user_id");