import { buildDoneSession, buildHobby } from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { skipSessions } from "../actions/sessionActions";
import { selectMissedEntries } from "./backlogSelectors";
import { selectCurrentStreakDays } from "./streakSelectors";

function openStore(today, doneDate) {
	return openTestStore(`${today}T10:00`, {
		hobbies: [buildHobby({ weekdays: [1] })],
		sessions: [buildDoneSession(doneDate)],
	});
}

test("skipping all that Review lists after three weeks away restores the streak", async () => {
	const store = await openStore("2027-03-24", "2027-03-01");

	skipSessions(
		store,
		selectMissedEntries(store.getState()).map(({ session }) => session),
	);

	expect(selectCurrentStreakDays(store.getState())).toBe(1);
});

test.each([
	["before the last practice", "2027-03-24", "2027-03-08", "2027-03-15"],
	["more than four weeks ago", "2027-06-02", "2027-03-01", "2027-05-10"],
])(
	"Review leaves out the sessions missed %s",
	async (_description, today, doneDate, expectedFirstDate) => {
		const store = await openStore(today, doneDate);

		expect(selectMissedEntries(store.getState())[0].date).toBe(expectedFirstDate);
	},
);
