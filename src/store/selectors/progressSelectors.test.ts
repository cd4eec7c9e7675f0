import {
	buildDoneSession,
	buildExtraSession,
	buildHobby,
	buildId,
	buildSession,
	buildTimeOff,
} from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { selectAllEntries, selectCalendarDays, selectStartDate } from "./progressSelectors";

// Guitar is planned on Mon, Wed and Fri from Monday 1 March. The app first opens on Thursday 18.
async function loadState(records = {}) {
	const store = await openTestStore("2027-03-18T10:00", { hobbies: [buildHobby()], ...records });
	return store.getState();
}

describe("selectCalendarDays", () => {
	const timeOff = [buildTimeOff("2027-03-03")];

	test.each([
		["a done session", "done", { sessions: [buildDoneSession("2027-03-03")] }],
		["no launch of the app", "missed", {}],
		[
			"a skipped session",
			"skipped",
			{ sessions: [buildSession("2027-03-03", { status: "skipped" })] },
		],
		["time off", "timeOff", { timeOff }],
		["practice during time off", "done", { timeOff, sessions: [buildExtraSession("2027-03-03")] }],
		[
			"a session that was practised later",
			"free",
			{ sessions: [buildDoneSession("2027-03-03", { practiceDate: "2027-03-04" })] },
		],
		[
			"a replaced session",
			"free",
			{ sessions: [buildDoneSession("2027-03-01"), buildExtraSession("2027-03-02")] },
		],
	])("a planned day with %s is %s", async (_description, expected, records) => {
		const days = selectCalendarDays(await loadState(records), buildId("Guitar"), "2027-03");

		expect(days.find(({ date }) => date === "2027-03-03").state).toBe(expected);
	});
});

describe("selectAllEntries", () => {
	test.each([
		["a week without a launch", "2027-03-01", "missed"],
		["next week", "2027-03-26", "planned"],
		["a later week with a note", "2027-06-07", "planned"],
	])("includes %s", async (_description, date, expected) => {
		const state = await loadState({ sessions: [buildSession("2027-06-07", { note: "Recital" })] });

		const entries = selectAllEntries(state).filter(({ session }) => session.plannedDate === date);
		expect(entries).toMatchObject([{ state: expected }]);
	});

	test("leaves out a deleted session", async () => {
		const deletedSession = buildExtraSession("2027-03-02", {
			deletedAt: "2027-03-03T00:00:00.000Z",
		});
		const state = await loadState({ sessions: [deletedSession] });

		expect(selectAllEntries(state).map(({ session }) => session.id)).not.toContain(
			deletedSession.id,
		);
	});
});

test("selectStartDate returns the first date of the given hobby", async () => {
	const hobbyId = buildId("Pottery");
	const state = await loadState({
		hobbies: [buildHobby(), buildHobby({ name: "Pottery" })],
		sessions: [buildDoneSession("2026-11-02"), buildDoneSession("2027-01-09", { hobbyId })],
	});

	expect(selectStartDate(state, hobbyId)).toBe("2027-01-09");
});
