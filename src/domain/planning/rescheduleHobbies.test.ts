import {
	buildDoneSession,
	buildExtraSession,
	buildHobby,
	buildSession,
} from "@dev/testing/builders";
import { applyWeekPlan } from "./applyWeekPlan";
import { classifySessions } from "./classifySessions";
import { rescheduleHobbies } from "./rescheduleHobbies";

/** Reschedules `hobby` on Friday 5 March, and returns the state of each planned date of that week. */
function getStatesAfterChange(hobby, change) {
	const input = { timeOff: [], unavailableWeekdays: [], today: "2027-03-05", ...change };
	const hobbies = rescheduleHobbies({ ...input, hobbies: [hobby] });
	const week = applyWeekPlan({ ...input, hobbies, weekStartDate: "2027-03-01" });
	return Object.fromEntries(
		classifySessions({ ...week, today: input.today })
			.filter(({ session }) => session.plannedDate !== null)
			.map(({ session, state }) => [session.plannedDate, state]),
	);
}

describe("when the weekend becomes unavailable to a hobby with a count of 4", () => {
	const hobby = buildHobby({ perWeek: 4, weekdays: [1, 3, 5, 7] });
	const unavailableWeekdays = [6, 7];
	const earlierSessions = [buildDoneSession("2027-03-01"), buildExtraSession("2027-03-02")];

	test("an extra session counts for the session that no longer fits", () => {
		const sessions = [...earlierSessions, buildDoneSession("2027-03-03")];

		expect(getStatesAfterChange(hobby, { sessions, unavailableWeekdays })).toEqual({
			"2027-03-01": "done",
			"2027-03-02": "replaced",
			"2027-03-03": "done",
			"2027-03-05": "planned",
		});
	});

	test("an extra session that replaced a missed one still replaces it", () => {
		const sessions = [...earlierSessions, buildSession("2027-03-03")];

		expect(getStatesAfterChange(hobby, { sessions, unavailableWeekdays })).toEqual({
			"2027-03-01": "done",
			"2027-03-03": "replaced",
			"2027-03-05": "planned",
		});
	});
});

test("a schedule edit generates no session on a past date that had none", () => {
	const hobby = buildHobby({ perWeek: 2, weekdays: [3, 6] });
	// Tuesday's session is from an earlier schedule, and counted for Wednesday's.
	const sessions = [buildDoneSession("2027-03-02"), buildSession("2027-03-06")];

	expect(getStatesAfterChange(hobby, { sessions, editedHobbyId: hobby.id })).toEqual({
		"2027-03-02": "done",
		"2027-03-06": "planned",
	});
});
