import { buildDoneSession, buildSession } from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { buildHobbies } from "@dev/testing/widget/buildHobbies";
import { buildWidgetTimeline } from "./buildWidgetTimeline";
import { selectWidgetPlan } from "./selectWidgetPlan";

const MONDAY = "2027-03-01";
const hobbies = buildHobbies({ Guitar: [1, 3, 5] });

async function buildTimeline(today, records) {
	const store = await openTestStore(`${today}T10:00`, records);
	return buildWidgetTimeline(selectWidgetPlan(store.getState()));
}

test("entries start at local midnight across a daylight saving change", async () => {
	const timeline = await buildTimeline("2027-03-27", { hobbies });

	expect(timeline.slice(0, 3).map(({ startsAt }) => startsAt.toISOString())).toEqual([
		"2027-03-26T23:00:00.000Z",
		"2027-03-27T23:00:00.000Z",
		"2027-03-28T22:00:00.000Z",
	]);
});

test("the entry after the stored plan asks the user to open the app", async () => {
	const timeline = await buildTimeline(MONDAY, { hobbies });

	expect(timeline.at(-1)).toMatchObject({
		startsAt: new Date("2027-03-15T00:00"),
		pages: { medium: { message: "Open Whittle to see your next sessions." } },
	});
});

test("a rest day lists the next sessions", async () => {
	const [{ pages }] = await buildTimeline("2027-03-02", { hobbies });

	expect(pages.medium).toMatchObject({
		title: "Today · Rest day",
		rows: [{ caption: "Tomorrow" }, { caption: "Friday" }],
		footer: "Mon Guitar",
	});
});

test("only today's rows have a checkbox", async () => {
	const [{ pages }] = await buildTimeline(MONDAY, { hobbies });

	expect(pages.large.rows.map((row) => "checkbox" in row)).toEqual([true, false, false]);
});

test("a skipped session is not listed", async () => {
	const sessions = [buildSession(MONDAY, { status: "skipped", isUserEdited: true })];

	const [{ pages }] = await buildTimeline(MONDAY, { hobbies, sessions });

	expect(pages.large.rows.map(({ caption }) => caption)).toEqual(["Wednesday", "Friday"]);
});

test("an untimed done session shows no duration", async () => {
	const [{ pages }] = await buildTimeline(MONDAY, {
		hobbies,
		sessions: [buildDoneSession(MONDAY)],
	});

	expect(pages.medium.rows[0]).toMatchObject({ caption: "", checkbox: { isChecked: true } });
});

test("there is no camera link without a hobby to attach a capture to", async () => {
	const [{ pages }] = await buildTimeline(MONDAY, {});

	expect(pages.medium).not.toHaveProperty("cameraLink");
});
