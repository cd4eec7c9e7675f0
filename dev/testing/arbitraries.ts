import fc from "fast-check";
import { addDays, WEEKDAYS } from "@/domain/calendar/calendarDate";

export const dateArbitrary = fc.nat(3 * 365).map((dayCount) => addDays("2026-12-01", dayCount));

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
