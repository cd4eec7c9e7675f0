import { z } from "zod";
import { MAX_DURATION_SEC, MAX_HOBBY_NAME_LENGTH, MAX_NOTE_LENGTH } from "./limits";
import {
	calendarDateSchema,
	countCharacters,
	idSchema,
	instantSchema,
	textSchema,
	timeOfDaySchema,
	weekdaySchema,
} from "./primitives";

const slugSchema = z.string().regex(/^[a-z0-9-]{1,50}$/);

const syncedRecordSchema = z.object({
	id: idSchema,
	updatedAt: instantSchema,
	deletedAt: instantSchema.nullable(),
});

export const userSchema = z.object({
	id: idSchema,
	email: z.string(),
	dailyReminderTime: timeOfDaySchema.nullable(),
	createdAt: instantSchema,
	updatedAt: instantSchema,
});

export const hobbyNameSchema = textSchema
	.trim()
	.min(1)
	.refine(
		(name) => countCharacters(name) <= MAX_HOBBY_NAME_LENGTH,
		`must have at most ${MAX_HOBBY_NAME_LENGTH} characters`,
	);

/** The fields of a hobby that the user edits. */
export const hobbyDraftSchema = z
	.object({
		name: hobbyNameSchema,
		color: z.string().regex(/^#[0-9A-Fa-f]{6}$/),
		icon: slugSchema,
		scheduleMode: z.enum(["weekdays", "count"]),
		/** The pinned days, or in count mode the days that the planner assigned. */
		weekdays: z
			.array(weekdaySchema)
			.refine((weekdays) => new Set(weekdays).size === weekdays.length, "must be distinct"),
		perWeek: z.int().min(1).max(7).nullable(),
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

export const hobbySchema = hobbyDraftSchema.safeExtend({
	...syncedRecordSchema.shape,
	userId: idSchema,
	archived: z.boolean(),
	createdAt: instantSchema,
	/** The last change to scheduleMode, weekdays, perWeek, archived or scheduleStartDate. */
	scheduleUpdatedAt: instantSchema,
	/** The planner changes no session of this hobby before this date. */
	scheduleStartDate: calendarDateSchema,
});

export const sessionSchema = syncedRecordSchema
	.extend({
		hobbyId: idSchema,
		/** The date that the planner generated it for. Null for an unscheduled session. */
		originalDate: calendarDateSchema.nullable(),
		plannedDate: calendarDateSchema.nullable(),
		practiceDate: calendarDateSchema.nullable(),
		status: z.enum(["planned", "done", "skipped"]),
		/** The planner never changes or recreates a user-edited session. */
		isUserEdited: z.boolean(),
		completedAt: instantSchema.nullable(),
		/** A reopened session keeps a timed or typed duration, so that no measurement is lost. */
		durationSec: z.int().min(1).max(MAX_DURATION_SEC).nullable(),
		durationSource: z.enum(["timed", "typed", "usual"]).nullable(),
		completionUpdatedAt: instantSchema.nullable(),
		note: textSchema.refine(
			(note) => countCharacters(note) <= MAX_NOTE_LENGTH,
			`must have at most ${MAX_NOTE_LENGTH} characters`,
		),
		noteUpdatedAt: instantSchema.nullable(),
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
export type User = z.infer<typeof userSchema>;
export type HobbyDraft = z.infer<typeof hobbyDraftSchema>;
export type Hobby = z.infer<typeof hobbySchema>;
export type Session = z.infer<typeof sessionSchema>;
export type MediaKind = z.infer<typeof mediaKindSchema>;
export type Media = z.infer<typeof mediaSchema>;
