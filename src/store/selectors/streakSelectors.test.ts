import fc from "fast-check";
import { calculateStreak } from "@/domain/progress/calculateStreak";
import { historyArbitrary } from "@dev/testing/arbitraries";
import { buildDoneSession, buildHobby, buildSession } from "@dev/testing/builders";
import {
	getSession,
	listPlannedDates,
	openTestStore,
	saveNamedHobby,
} from "@dev/testing/openTestStore";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { completeSession } from "../actions/completionActions";
import { reconcilePlan } from "../actions/reconcilePlan";
import { moveSession } from "../actions/sessionActions";
import { selectUpcomingSessions } from "./planSelectors";
import { selectCurrentStreakDays } from "./streakSelectors";

test("a schedule change keeps the streak", async () => {
	const sessions = ["01", "03", "08", "10"].map((day) => buildDoneSession(`2027-03-${day}`));
	const store = await openTestStore("2027-03-11T10:00", {
		hobbies: [buildHobby({ weekdays: [1, 3] })],
		sessions,
	});

	saveNamedHobby(store, "Guitar", { weekdays: [2, 6] });

	expect(selectCurrentStreakDays(store.getState())).toBe(4);
	expect(selectUpcomingSessions(store.getState())[0].plannedDate).toBe("2027-03-13");
});

test("doing a missed session today keeps the streak, and counts it for today", async () => {
	const sessions = [buildDoneSession("2027-03-01"), buildSession("2027-03-03")];
	const store = await openTestStore("2027-03-04T10:00", { hobbies: [buildHobby()], sessions });

	moveSession(store, sessions[1], "2027-03-04");
	completeSession(store, sessions[1].id);

	expect(selectCurrentStreakDays(store.getState())).toBe(2);
	expect(getSession(store, "2027-03-03").practiceDate).toBe("2027-03-04");
});

test("five weeks without opening the app end the streak", async () => {
	const store = await openTestStore("2027-03-01T10:00", {
		hobbies: [buildHobby()],
		sessions: [buildDoneSession("2027-03-01")],
	});

	store.setNow("2027-04-05T10:00");

	expect(selectCurrentStreakDays(store.getState())).toBe(0);
});

test("travel to the previous day neither moves nor duplicates a done session", async () => {
	const store = await openTestStore("2027-03-16T07:00", {
		hobbies: [buildHobby({ weekdays: [2] })],
	});
	completeSession(store, getSession(store, "2027-03-16").id);

	setTimeZone("America/Los_Angeles");
	reconcilePlan(store);

	expect(getSession(store, "2027-03-16").practiceDate).toBe("2027-03-16");
	expect(listPlannedDates(store, "2027-03-15")).toEqual(["2027-03-16"]);
});

test("the streak added up by month equals that of the whole history", () =>
	fc.assert(
		fc.asyncProperty(historyArbitrary, async (sessions) => {
			const store = await openTestStore("2027-03-04T10:00", { sessions });

			expect(selectCurrentStreakDays(store.getState())).toBe(
				calculateStreak({ sessions, today: "2027-03-04" }).currentStreakDays,
			);
		}),
	));
