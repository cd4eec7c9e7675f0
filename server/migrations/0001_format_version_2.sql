CREATE TABLE "phones" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"reported_revision" bigint NOT NULL,
	CONSTRAINT "phones_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "time_off" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"revision" bigint NOT NULL,
	"field_versions" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"updated_at" timestamp(3) with time zone NOT NULL,
	"deleted_at" timestamp(3) with time zone,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	CONSTRAINT "time_off_user_id_id_pk" PRIMARY KEY("user_id","id"),
	CONSTRAINT "time_off_date_order" CHECK (start_date <= end_date)
);
--> statement-breakpoint
ALTER TABLE "media" ALTER COLUMN "size_bytes" SET DEFAULT 0;--> statement-breakpoint
ALTER TABLE "sessions" ALTER COLUMN "note" SET DATA TYPE text;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "unavailable_weekdays" smallint[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "users" ADD COLUMN "field_versions" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "bearer_tokens" ADD COLUMN "is_revoked" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "hobbies" ADD COLUMN "field_versions" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "hobbies" ADD COLUMN "schedule_history" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "hobbies" ADD COLUMN "pauses" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "media" ADD COLUMN "field_versions" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "field_versions" jsonb DEFAULT '{}'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "replaced_duration_sec" integer;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "has_stopwatch_time" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "media_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "phones" ADD CONSTRAINT "phones_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "time_off" ADD CONSTRAINT "time_off_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE UNIQUE INDEX "time_off_revision_index" ON "time_off" USING btree ("user_id","revision");--> statement-breakpoint
-- Each of version 1's timestamps becomes a version vector whose author is the nil UUID.
CREATE FUNCTION pg_temp.to_vector(edited_at timestamptz) RETURNS jsonb STRICT LANGUAGE sql AS $$
	SELECT jsonb_build_object(
		'00000000-0000-0000-0000-000000000000',
		to_char(edited_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
	)
$$;--> statement-breakpoint
UPDATE users SET field_versions = jsonb_build_object('reminder', pg_temp.to_vector(updated_at));--> statement-breakpoint
UPDATE hobbies SET field_versions = jsonb_build_object(
	'name', pg_temp.to_vector(updated_at),
	'color', pg_temp.to_vector(updated_at),
	'icon', pg_temp.to_vector(updated_at),
	'reminder', pg_temp.to_vector(updated_at),
	'schedule', pg_temp.to_vector(schedule_updated_at),
	'pauses', pg_temp.to_vector(schedule_updated_at)
);--> statement-breakpoint
-- Version 1 left weeks without a launch empty. A history that starts today keeps them so.
UPDATE hobbies SET schedule_history = jsonb_build_array(jsonb_build_object(
	'startDate', greatest(schedule_start_date, current_date), 'weekdays', weekdays, 'perWeek', per_week
)) WHERE deleted_at IS NULL;--> statement-breakpoint
UPDATE hobbies SET pauses = jsonb_build_array(jsonb_build_object('startDate', schedule_start_date, 'endDate', NULL))
WHERE archived AND deleted_at IS NULL;--> statement-breakpoint
UPDATE sessions SET
	field_versions = jsonb_strip_nulls(jsonb_build_object(
		'plannedDate', CASE WHEN planned_date <> original_date THEN pg_temp.to_vector(updated_at) END,
		'status', pg_temp.to_vector(CASE status WHEN 'skipped' THEN updated_at ELSE completion_updated_at END),
		'practiceDate', pg_temp.to_vector(completion_updated_at),
		'duration', pg_temp.to_vector(completion_updated_at),
		'note', pg_temp.to_vector(note_updated_at),
		'deletion', pg_temp.to_vector(deleted_at)
	)),
	has_stopwatch_time = status <> 'done' AND planned_date IS NOT NULL AND practice_date IS NOT NULL,
	media_ids = ARRAY(
		SELECT media.id FROM media
		WHERE media.user_id = sessions.user_id AND media.session_id = sessions.id AND media.deleted_at IS NULL
		ORDER BY media.id
	);--> statement-breakpoint
-- A tombstone holds no name, note or duration.
UPDATE hobbies SET name = '' WHERE deleted_at IS NOT NULL;--> statement-breakpoint
UPDATE sessions SET
	status = 'planned', completed_at = NULL, duration_sec = NULL, duration_source = NULL,
	has_stopwatch_time = false, note = ''
WHERE deleted_at IS NOT NULL;--> statement-breakpoint
UPDATE media SET duration_sec = NULL WHERE deleted_at IS NOT NULL;--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "completion_updated_at";--> statement-breakpoint
ALTER TABLE "sessions" DROP COLUMN "note_updated_at";
