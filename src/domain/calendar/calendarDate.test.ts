import fc from "fast-check";
import { dateArbitrary, timeZoneArbitrary } from "@dev/testing/arbitraries";
import { setTimeZone } from "@dev/testing/setTimeZone";
import {
	addDays,
	getWeekday,
	getWeekStartDate,
	listWeekDates,
	toCalendarDate,
	WEEKDAYS,
} from "./calendarDate";

test("toCalendarDate uses the phone's time zone, not UTC", () => {
	setTimeZone("America/Chicago");

	expect(toCalendarDate(new Date("2027-03-10T01:00:00Z"))).toBe("2027-03-09");
});

test("addDays crosses a leap day", () => {
	expect(addDays("2028-02-28", 2)).toBe("2028-03-01");
});

test("a Sunday belongs to the week of the preceding Monday", () => {
	expect(getWeekStartDate("2027-01-03")).toBe("2026-12-28");
});

test("the week of any date runs from Monday to Sunday in any time zone", () => {
	fc.assert(
		fc.property(dateArbitrary, timeZoneArbitrary, (date, timeZone) => {
			setTimeZone(timeZone);
			const dates = listWeekDates(getWeekStartDate(date));

			expect(dates).toContain(date);
			expect(dates.map(getWeekday)).toEqual(WEEKDAYS);
		}),
	);
});
