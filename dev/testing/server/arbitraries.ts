import { MAX_DURATION_SEC } from "@whittle/contract/limits";
import { eraseDeletedHobby, HOBBY_GROUPS } from "@whittle/contract/merge/mergeHobby";
import { eraseDeletedSession, SESSION_GROUPS } from "@whittle/contract/merge/mergeSession";
import { removeUnstorableCharacters } from "@whittle/contract/primitives";
import { hobbySchema, mediaSchema, sessionSchema } from "@whittle/contract/records";
import fc from "fast-check";
import type { z } from "zod";
import { buildId } from "../builders";

const instant = fc
	.oneof(
		fc.date({
			min: new Date("1000-01-01T00:00:00.000Z"),
			max: new Date("9999-12-31T23:59:59.999Z"),
			noInvalidDate: true,
		}),
		// A few values, so that timestamps also tie.
		fc.constantFrom(0, 10, 100).map((ms) => new Date(Date.UTC(2027, 2, 1) + ms)),
	)
	.map((date) => date.toISOString());
const calendarDate = instant.map((value) => value.slice(0, 10));
const slug = fc.stringMatching(/^[a-z0-9-]{1,50}$/);
const text = fc
	.string({ unit: "binary", maxLength: 40, size: "max" })
	.map(removeUnstorableCharacters);
const weekdays = fc.shuffledSubarray([1, 2, 3, 4, 5, 6, 7]);
const perWeek = fc.option(fc.integer({ min: 1, max: 7 }));
const versionVector = fc.dictionary(
	fc.constantFrom(buildId("first phone"), buildId("second phone")),
	instant,
);
const syncedFields = {
	fieldVersions: fc.dictionary(
		fc.constantFrom(...Object.keys({ ...HOBBY_GROUPS, ...SESSION_GROUPS })),
		versionVector,
	),
	id: fc.uuid(),
	updatedAt: instant,
	deletedAt: fc.option(instant, { freq: 2 }),
};

/** Generates the combinations of `fields` that `schema` accepts. */
function buildRecordArbitrary<T>(
	schema: z.ZodType<T>,
	fields: Record<keyof T, fc.Arbitrary<unknown>>,
) {
	return fc
		.record<Record<string, unknown>>(fields)
		.filter((record) => schema.safeParse(record).success)
		.map((record) => schema.parse(record));
}

export const hobbyArbitrary = buildRecordArbitrary(hobbySchema, {
	...syncedFields,
	userId: fc.uuid(),
	name: text,
	color: fc.stringMatching(/^#[0-9A-Fa-f]{6}$/),
	icon: slug,
	scheduleMode: fc.constantFrom("weekdays", "count"),
	weekdays,
	perWeek,
	archived: fc.boolean(),
	scheduleStartDate: calendarDate,
	scheduleUpdatedAt: instant,
	scheduleHistory: fc.array(fc.record({ startDate: calendarDate, weekdays, perWeek }), {
		maxLength: 2,
	}),
	pauses: fc.array(fc.record({ startDate: calendarDate, endDate: fc.option(calendarDate) }), {
		maxLength: 2,
	}),
	reminderMode: fc.constantFrom("off", "daily", "custom"),
	reminderTime: fc.option(instant.map((value) => value.slice(11, 16))),
	createdAt: instant,
}).map(eraseDeletedHobby);

export const sessionArbitrary = buildRecordArbitrary(sessionSchema, {
	...syncedFields,
	hobbyId: fc.uuid(),
	originalDate: fc.option(calendarDate),
	plannedDate: fc.option(calendarDate),
	practiceDate: fc.option(calendarDate),
	status: fc.constantFrom("planned", "done", "skipped"),
	isUserEdited: fc.boolean(),
	completedAt: fc.option(instant, { freq: 3 }),
	durationSec: fc.option(fc.integer({ min: 1, max: MAX_DURATION_SEC }), { freq: 3 }),
	durationSource: fc.option(fc.constantFrom("timed", "typed", "usual"), { freq: 3 }),
	replacedDurationSec: fc.option(fc.integer({ min: 1, max: MAX_DURATION_SEC })),
	hasStopwatchTime: fc.boolean(),
	note: text,
	mediaIds: fc.array(fc.uuid(), { maxLength: 2 }),
}).map(eraseDeletedSession);

export const mediaArbitrary = buildRecordArbitrary(mediaSchema, {
	...syncedFields,
	sessionId: fc.uuid(),
	kind: fc.constantFrom("photo", "video", "audio"),
	remoteKey: fc.option(text),
	durationSec: fc.option(fc.nat()),
	filterId: fc.option(slug),
	createdAt: instant,
});
