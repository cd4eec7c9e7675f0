import { buildDoneSession, buildExtraSession, buildId, buildSession } from "@dev/testing/builders";
import { addDays } from "../calendar/calendarDate";
import { calculateStreak } from "./calculateStreak";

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

test("an extra session restores a streak that a missed day of its week ended", () => {
	expect(
		getCurrentDays([...buildHistory(["done", "planned"]), buildExtraSession("2027-03-04")]),
	).toBe(2);
});

test("an extra session does not restore a streak that ended in the week before", () => {
	expect(
		getCurrentDays([...buildHistory(["done", "planned"]), buildExtraSession("2027-03-08")]),
	).toBe(0);
});

test("a session that was done early counts once its planned day has come", () => {
	const sessions = [buildDoneSession("2027-03-03", { practiceDate: "2027-03-01" })];

	expect(["2027-03-02", "2027-03-03"].map((today) => getCurrentDays(sessions, today))).toEqual([
		0, 1,
	]);
});

test("one done hobby completes a day on which another was missed", () => {
	const missedSession = buildSession("2027-03-01", { hobbyId: buildId("Pottery") });

	expect(getCurrentDays([missedSession, buildDoneSession("2027-03-01")])).toBe(1);
});
