import { z } from "zod";
import {
	MAX_DURATION_SEC,
	MAX_HISTORY_ENTRY_COUNT,
	MAX_HOBBY_NAME_LENGTH,
	MAX_TIME_OFF_DAY_COUNT,
	MAX_UNAVAILABLE_WEEKDAY_COUNT,
} from "./limits";
import {
	calendarDateSchema,
	countCharacters,
	idSchema,
	instantSchema,
	textSchema,
	timeOfDaySchema,
	weekdaySchema,
} from "./primitives";

const DAY_MS = 24 * 60 * 60 * 1000;

const slugSchema = z.string().regex(/^[a-z0-9-]{1,50}$/);
const weekdaysSchema = z
	.array(weekdaySchema)
	.refine((weekdays) => new Set(weekdays).size === weekdays.length, "must be distinct");
const perWeekSchema = z.int().min(1).max(7);
const durationSecSchema = z.int().min(1).max(MAX_DURATION_SEC);

/** By author id, the time of the last edit that a value includes. */
const versionVectorSchema = z.record(idSchema, instantSchema);
/** The version vector of each field group that has been edited. See `merge/`. */
const fieldVersionsSchema = z.record(z.string().regex(/^[a-zA-Z]{1,30}$/), versionVectorSchema);

const syncedRecordSchema = z.object({
	id: idSchema,
	fieldVersions: fieldVersionsSchema.default({}),
	updatedAt: instantSchema,
	deletedAt: instantSchema.nullable(),
});

export const userSchema = syncedRecordSchema.omit({ deletedAt: true }).extend({
	email: z.string(),
	dailyReminderTime: timeOfDaySchema.nullable(),
	unavailableWeekdays: weekdaysSchema.max(MAX_UNAVAILABLE_WEEKDAY_COUNT).default([]),
	createdAt: instantSchema,
});

const scheduleEntrySchema = z.object({
	startDate: calendarDateSchema,
	weekdays: weekdaysSchema,
	/** Null for pinned weekdays. */
	perWeek: perWeekSchema.nullable(),
});

const pauseSchema = z.object({
	startDate: calendarDateSchema,
	/** The last paused date, or null while the hobby is paused. */
	endDate: calendarDateSchema.nullable(),
});

const hobbyFieldsSchema = z
	.object({
		name: textSchema
			.trim()
			.refine(
				(name) => countCharacters(name) <= MAX_HOBBY_NAME_LENGTH,
				`must have at most ${MAX_HOBBY_NAME_LENGTH} characters`,
			),
		color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
		icon: slugSchema,
		scheduleMode: z.enum(["weekdays", "count"]),
		/** The pinned days, or in count mode the days that the planner assigned. */
		weekdays: weekdaysSchema,
		perWeek: perWeekSchema.nullable(),
		reminderMode: z.enum(["off", "daily", "custom"]),
		reminderTime: timeOfDaySchema.nullable(),
	})
	.refine((hobby) => hobby.scheduleMode !== "weekdays" || hobby.weekdays.length > 0, {
		path: ["weekdays"],
		message: 'must not be empty when scheduleMode is "weekdays"',
	})
	.refine((hobby) => hobby.scheduleMode !== "count" || hobby.perWeek !== null, {
		path: ["perWeek"],
		message: 'must not be null when scheduleMode is "count"',
	})
	.refine((hobby) => hobby.reminderMode !== "custom" || hobby.reminderTime !== null, {
		path: ["reminderTime"],
		message: 'must not be null when reminderMode is "custom"',
	});

const hobbyNameSchema = hobbyFieldsSchema.shape.name.min(1);

/** The fields of a hobby that the user edits. */
export const hobbyDraftSchema = hobbyFieldsSchema.safeExtend({ name: hobbyNameSchema });

export const hobbySchema = hobbyFieldsSchema
	.safeExtend({
		...syncedRecordSchema.shape,
		userId: idSchema,
		createdAt: instantSchema,
		/** The user's last change to the schedule. An automatic assignment leaves it as it is. */
		scheduleUpdatedAt: instantSchema,
		/** The date from which the last schedule change applies. */
		scheduleStartDate: calendarDateSchema,
		/** Oldest first. Each entry applies until the next one starts. */
		scheduleHistory: z.array(scheduleEntrySchema).max(MAX_HISTORY_ENTRY_COUNT).default([]),
		archived: z.boolean(),
		pauses: z.array(pauseSchema).max(MAX_HISTORY_ENTRY_COUNT).default([]),
	})
	.refine((hobby) => hobby.name !== "" || hobby.deletedAt !== null, {
		path: ["name"],
		message: "must not be empty unless deletedAt is set",
	});

export const timeOffSchema = syncedRecordSchema
	.extend({ startDate: calendarDateSchema, endDate: calendarDateSchema })
	.refine(
		({ startDate, endDate }) => {
			const dayCount = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
			return dayCount >= 1 && dayCount <= MAX_TIME_OFF_DAY_COUNT;
		},
		{ path: ["endDate"], message: `must end a range of 1 to ${MAX_TIME_OFF_DAY_COUNT} days` },
	);

export const sessionSchema = syncedRecordSchema
	.extend({
		hobbyId: idSchema,
		/** The date that the planner generated it for. Null for an unscheduled session. */
		originalDate: calendarDateSchema.nullable(),
		plannedDate: calendarDateSchema.nullable(),
		practiceDate: calendarDateSchema.nullable(),
		status: z.enum(["planned", "done", "skipped"]),
		/** False for a version that the planner generated or deleted. */
		isUserEdited: z.boolean(),
		completedAt: instantSchema.nullable(),
		/** A reopened session keeps a timed or typed duration, so that no measurement is lost. */
		durationSec: durationSecSchema.nullable(),
		durationSource: z.enum(["timed", "typed", "usual"]).nullable(),
		/** The concurrently measured duration that durationSec replaced in a merge. */
		replacedDurationSec: durationSecSchema.nullable().default(null),
		/** Timers are not synced, so this tells other phones that one holds time. */
		hasStopwatchTime: z.boolean().default(false),
		note: textSchema,
		/** The attached media. In a tombstone, the media that was deleted with the session. */
		mediaIds: z.array(idSchema).default([]),
	})
	.refine((session) => (session.status === "done") === (session.completedAt !== null), {
		path: ["completedAt"],
		message: 'must be set if and only if status is "done"',
	})
	.refine((session) => session.status !== "done" || session.practiceDate !== null, {
		path: ["practiceDate"],
		message: 'must not be null when status is "done"',
	})
	.refine((session) => (session.durationSec === null) === (session.durationSource === null), {
		path: ["durationSource"],
		message: "must be set if and only if durationSec is set",
	});

export const mediaKindSchema = z.enum(["photo", "video", "audio"]);

export const mediaSchema = syncedRecordSchema.extend({
	sessionId: idSchema,
	kind: mediaKindSchema,
	remoteKey: textSchema.max(200).nullable(),
	durationSec: z.int32().min(0).nullable(),
	/** The filter that a video is played with. A photo's filter is part of its file. */
	filterId: slugSchema.nullable(),
	createdAt: instantSchema,
});

export type SyncedRecord = z.infer<typeof syncedRecordSchema>;
export type VersionVector = z.infer<typeof versionVectorSchema>;
export type FieldVersions = z.infer<typeof fieldVersionsSchema>;
export type User = z.infer<typeof userSchema>;
export type HobbyDraft = z.infer<typeof hobbyDraftSchema>;
export type Hobby = z.infer<typeof hobbySchema>;
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;
export type Pause = z.infer<typeof pauseSchema>;
export type TimeOff = z.infer<typeof timeOffSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type MediaKind = z.infer<typeof mediaKindSchema>;
export type Media = z.infer<typeof mediaSchema>;
