import fc from "fast-check";
import { addDays, WEEKDAYS } from "@/domain/calendar/calendarDate";
import { buildDoneSession, buildId } from "./builders";

export const dateArbitrary = fc.nat(3 * 365).map((dayCount) => addDays("2026-12-01", dayCount));

const historyDateArbitrary = fc.nat(27).map((dayCount) => addDays("2027-02-20", dayCount));

/** Sessions of two hobbies in any state, from 20 February to 19 March 2027. */
export const historyArbitrary = fc.array(
	fc
		.record({
			hobbyId: fc.constantFrom(buildId("Guitar"), buildId("Pottery")),
			status: fc.constantFrom("done", "done", "done", "planned", "skipped"),
			plannedDate: fc.option(historyDateArbitrary),
			practiceDate: historyDateArbitrary,
			durationSec: fc.option(fc.integer({ min: 1, max: 43_200 })),
			deletedAt: fc.constantFrom(null, null, null, "2027-03-20T00:00:00.000Z"),
		})
		.map((fields) => buildDoneSession(fields.practiceDate, { ...fields, id: buildId() })),
	{ size: "medium" },
);

export const timeZoneArbitrary = fc.constantFrom(
	"Europe/Berlin",
	"America/Los_Angeles",
	"America/Santiago",
	"Asia/Kathmandu",
	"Australia/Lord_Howe",
	"Pacific/Kiritimati",
	"Pacific/Pago_Pago",
);

export const countScheduleArbitrary = fc.record({ perWeek: fc.integer({ min: 1, max: 7 }) });
export const pinnedScheduleArbitrary = fc.record({
	weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
});
export const scheduleArbitrary = fc.oneof(countScheduleArbitrary, pinnedScheduleArbitrary);
export const unavailableWeekdaysArbitrary = fc.subarray([...WEEKDAYS], { maxLength: 6 });
