import { buildSession } from "@dev/testing/builders";
import { listDates } from "../calendar/calendarDate";
import { resolveCollisions } from "./resolveCollisions";

/** Returns the moves after Monday's and Friday's sessions were both moved to Saturday. */
function listMoves({ fridayNote = "", unavailableWeekdays = [] }) {
	const sessions = [
		buildSession("2027-03-01", { plannedDate: "2027-03-06" }),
		buildSession("2027-03-05", { plannedDate: "2027-03-06", note: fridayNote }),
	];
	const dates = listDates("2027-03-02", "2027-03-07");
	return resolveCollisions({
		sessions,
		dates,
		today: dates[0],
		timeOff: [],
		unavailableWeekdays,
	}).map(({ originalDate, plannedDate }) => [originalDate, plannedDate]);
}

test("the session with the later originalDate returns to its own date", () => {
	expect(listMoves({})).toEqual([["2027-03-05", "2027-03-05"]]);
});

test("a session with content stays, and one whose own date has passed takes the nearest", () => {
	expect(listMoves({ fridayNote: "Lesson" })).toEqual([["2027-03-01", "2027-03-05"]]);
});

test("the nearest date is an available one", () => {
	expect(listMoves({ fridayNote: "Lesson", unavailableWeekdays: [5] })).toEqual([
		["2027-03-01", "2027-03-07"],
	]);
});
