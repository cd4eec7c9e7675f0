import { existsSync } from "node:fs";
import { listDates } from "@/domain/calendar/calendarDate";
import { selectMissedSessions, selectTodaySessions } from "@/store/selectors/planSelectors";
import { selectAllEntries } from "@/store/selectors/progressSelectors";
import { TEST_USER } from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { addMilestones } from "./addMilestones";
import { buildHistory } from "./buildHistory";

const TODAY = "2027-03-05";

function buildDemoHistory(options = {}) {
	return buildHistory({
		userId: TEST_USER.id,
		today: TODAY,
		hobbyCount: 4,
		dayCount: 365,
		...options,
	});
}

describe.each(listDates("2027-03-01", "2027-03-07"))("two weeks of history on %s", (today) => {
	async function loadState() {
		const store = await openTestStore(`${today}T10:00`, buildDemoHistory({ today, dayCount: 14 }));
		return store.getState();
	}

	test("has a replaced session", async () => {
		expect(selectAllEntries(await loadState()).map(({ state }) => state)).toContain("replaced");
	});

	test("has no missed session", async () => {
		expect(selectMissedSessions(await loadState())).toEqual([]);
	});

	test("has a session today", async () => {
		expect(selectTodaySessions(await loadState())).not.toEqual([]);
	});
});

test("builds mediaCount distinct media records", () => {
	const { media } = buildDemoHistory({ mediaCount: 1000 });

	expect(new Set(media.map(({ id }) => id)).size).toBe(1000);
});

test("each milestone's file exists", () => {
	const { uploads } = addMilestones(buildDemoHistory(), TODAY);

	expect(uploads.filter(({ fileName }) => existsSync(`dev/demo/media/${fileName}`))).toHaveLength(
		14,
	);
});
