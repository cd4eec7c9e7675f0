import fc from "fast-check";
import { uniq } from "lodash";
import { historyArbitrary } from "@dev/testing/arbitraries";
import { buildDoneSession, buildId, buildSession } from "@dev/testing/builders";
import { addDays } from "../calendar/calendarDate";
import { calculateStreak, calculateStreaks } from "./calculateStreak";

/** Builds one session every second day from 1 March. */
function buildHistory(statuses) {
	return statuses.map((status, index) => {
		const date = addDays("2027-03-01", 2 * index);
		return status === "done" ? buildDoneSession(date) : buildSession(date, { status });
	});
}

function getCurrentDays(sessions, today = "2027-04-01") {
	return calculateStreak({ sessions, today }).currentStreakDays;
}

test("skipped and unplanned days neither count nor break the streak", () => {
	expect(getCurrentDays(buildHistory(["done", "done", "skipped", "skipped", "done"]))).toBe(3);
});

test("a missed day ends the streak and leaves the longest", () => {
	const sessions = buildHistory(["done", "done", "planned", "done"]);

	expect(calculateStreak({ sessions, today: "2027-04-01" })).toEqual({
		currentStreakDays: 1,
		longestStreakDays: 2,
	});
});

test("today's planned session does not break the streak", () => {
	expect(getCurrentDays(buildHistory(["done", "planned"]), "2027-03-03")).toBe(1);
});

test.each([
	["completes a planned day", "2027-03-03", 2],
	["adds nothing on an unplanned day", "2027-03-04", 0],
])("an unscheduled session %s", (_description, date, expected) => {
	const extraSession = buildDoneSession(date, { plannedDate: null });

	expect(getCurrentDays([...buildHistory(["done", "planned"]), extraSession])).toBe(expected);
});

test("one done hobby completes the day overall, but not for a missed hobby", () => {
	const potteryId = buildId("Pottery");
	const sessions = [
		buildSession("2027-03-01", { hobbyId: potteryId }),
		buildDoneSession("2027-03-01"),
	];

	const { overall, byHobbyId } = calculateStreaks({ sessions, today: "2027-03-02" });

	expect([overall.currentStreakDays, byHobbyId.get(potteryId).currentStreakDays]).toEqual([1, 0]);
});

test("every streak of a random history equals the rule applied day by day", () => {
	const today = "2027-03-15";

	function classifyDay(sessions, date) {
		const statuses = sessions
			.filter((session) => (session.plannedDate ?? session.practiceDate) === date)
			.filter(({ plannedDate, status }) => plannedDate !== null || status === "done")
			.map(({ status }) => status);
		return statuses.includes("done")
			? "C"
			: statuses.includes("planned") && date < today
				? "M"
				: "";
	}

	function applyRule(sessions) {
		const plannedDates = uniq(sessions.map(({ plannedDate }) => plannedDate))
			.filter((date) => date !== null && date <= today)
			.sort();
		const runLengths = plannedDates
			.map((date) => classifyDay(sessions, date))
			.join("")
			.split("M")
			.map(({ length }) => length);
		return { currentStreakDays: runLengths.at(-1), longestStreakDays: Math.max(...runLengths) };
	}

	fc.assert(
		fc.property(historyArbitrary, (sessions) => {
			const liveSessions = sessions.filter(({ deletedAt }) => deletedAt === null);

			const { overall, byHobbyId } = calculateStreaks({ sessions, today });

			expect(overall).toMatchObject(applyRule(liveSessions));
			byHobbyId.forEach((streak, id) =>
				expect(streak).toMatchObject(
					applyRule(liveSessions.filter(({ hobbyId }) => hobbyId === id)),
				),
			);
		}),
	);
});
