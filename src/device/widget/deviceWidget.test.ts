import { DARK_COLORS, LIGHT_COLORS } from "@/theme/colors";
import { buildDoneSession, buildSession } from "@dev/testing/builders";
import { getSession } from "@dev/testing/openTestStore";
import { buildHobbies } from "@dev/testing/widget/buildHobbies";
import { displayWidget } from "@dev/testing/widget/nativeHost";
import { createClosedApp } from "@dev/testing/widget/widgetApp";

const MONDAY = "2027-03-01";
const MONDAY_MORNING = `${MONDAY}T09:00`;
const hobbies = buildHobbies({ Guitar: [1, 3], Sketching: [1, 3], Pottery: [2, 6] });

beforeEach(() => jest.useFakeTimers());

test("acceptance check 11: a session completed in the widget is done when the app opens", async () => {
	const app = await createClosedApp(MONDAY_MORNING, { hobbies });
	const widget = await displayWidget();

	await widget.pressControl("Mark Guitar done");
	await app.killProcess();
	const store = await app.openApp(`${MONDAY}T12:00`);

	expect(getSession(store, MONDAY, "Guitar").status).toBe("done");
	expect(getSession(store, MONDAY, "Sketching").status).toBe("planned");
});

test("completing a stale row of a session done in 42 timed minutes changes nothing", async () => {
	const app = await createClosedApp(MONDAY_MORNING, { hobbies });
	const staleWidget = await displayWidget();
	const doneSession = buildDoneSession(MONDAY, { durationSec: 42 * 60 });
	await app.writeWithoutPublishing({ sessions: [doneSession] });
	jest.setSystemTime(new Date(`${MONDAY}T11:00`));

	await staleWidget.pressControl("Mark Guitar done");
	const store = await app.openApp(`${MONDAY}T12:00`);

	expect(getSession(store, MONDAY)).toMatchObject({
		completedAt: doneSession.completedAt,
		durationSec: 42 * 60,
		durationSource: "timed",
	});
});

describe("when Monday's row is completed and the app stays closed", () => {
	let app;

	beforeEach(async () => {
		app = await createClosedApp(MONDAY_MORNING, { hobbies });
		const widget = await displayWidget();
		jest.setSystemTime(new Date(`${MONDAY}T20:30`));
		await widget.pressControl("Mark Guitar done");
		await app.killProcess();
	});

	test("the row is not offered for completion again after midnight", async () => {
		jest.setSystemTime(new Date("2027-03-02T00:30"));

		const { controlLabels } = await displayWidget({ size: "large" });

		expect(controlLabels).toEqual(["Mark Sketching done", "Mark Pottery done"]);
	});

	test("Monday's other session, completed at 00:30, is done on Monday", async () => {
		jest.setSystemTime(new Date("2027-03-02T00:30"));
		await (await displayWidget()).pressControl("Mark Sketching done");

		const store = await app.openApp("2027-03-03T08:00");

		expect(getSession(store, MONDAY, "Sketching")).toMatchObject({
			status: "done",
			practiceDate: MONDAY,
		});
	});

	test("the widget shows Tuesday from 04:00", async () => {
		jest.setSystemTime(new Date("2027-03-02T04:00"));

		const { texts, urls } = await displayWidget();

		expect(texts[0]).toBe("Today · 0 of 1");
		expect(urls).toHaveProperty(["Open Pottery, Today"]);
	});

	test("the session is done on Monday when the app opens on Wednesday", async () => {
		const store = await app.openApp("2027-03-03T08:00");

		expect(getSession(store, MONDAY)).toMatchObject({
			status: "done",
			practiceDate: MONDAY,
			completedAt: "2027-03-01T19:30:00.000Z",
		});
	});
});

test("completions made on several days with the app closed all reach the store", async () => {
	const app = await createClosedApp(MONDAY_MORNING, { hobbies });
	await (await displayWidget()).pressControl("Mark Guitar done");
	jest.setSystemTime(new Date("2027-03-02T18:00"));
	await (await displayWidget()).pressControl("Mark Pottery done");

	const store = await app.openApp("2027-03-03T08:00");

	expect(getSession(store, MONDAY, "Guitar").status).toBe("done");
	expect(getSession(store, "2027-03-02", "Pottery").status).toBe("done");
});

test("a completion shows in the widget before the app opens", async () => {
	await createClosedApp(MONDAY_MORNING, { hobbies });

	await (await displayWidget({ size: "large" })).pressControl("Mark Guitar done");

	const { texts, urls } = await displayWidget();
	expect(texts[0]).toBe("Today · 1 of 2");
	expect(urls).toHaveProperty(["Guitar done"]);
});

test("the medium widget lists today's sessions and summarizes the next days", async () => {
	await createClosedApp(MONDAY_MORNING, {
		hobbies,
		sessions: [buildDoneSession(MONDAY, { durationSec: 35 * 60 })],
	});

	const { texts } = await displayWidget({ size: "medium" });

	expect(texts.slice(-4)).toEqual([
		"Guitar",
		"35 min",
		"Sketching",
		"Tue Pottery · Wed Guitar +1 · Sat Pottery",
	]);
});

test("the large widget lists the next sessions with their days", async () => {
	await createClosedApp(MONDAY_MORNING, {
		hobbies: buildHobbies({ Guitar: [1, 3], Pottery: [2] }),
	});

	const { texts } = await displayWidget({ size: "large" });

	expect(texts[0]).toBe("Next few days");
	expect(texts.slice(-6)).toEqual([
		"Guitar",
		"Today",
		"Pottery",
		"Tomorrow",
		"Guitar",
		"Wednesday",
	]);
});

test.each([
	["Open Guitar, Wednesday", `whittle://session/${buildSession("2027-03-03").id}`],
	["Open the camera", "whittle://camera"],
])('"%s" opens %s', async (label, expectedUrl) => {
	await createClosedApp(MONDAY_MORNING, { hobbies });

	const { urls } = await displayWidget({ size: "large" });

	expect(urls[label]).toBe(expectedUrl);
});

test.each([
	["light", LIGHT_COLORS],
	["dark", DARK_COLORS],
])("the %s widget has the theme's surface color", async (colorScheme, colors) => {
	await createClosedApp(MONDAY_MORNING, { hobbies });

	expect((await displayWidget({ colorScheme })).backgroundColor).toBe(colors.surface);
});

test("without hobbies the widget says that nothing is planned", async () => {
	await createClosedApp(MONDAY_MORNING);

	expect((await displayWidget()).texts).toContain("Nothing planned");
});

test("after sign-out the widget shows only the signed-out notice", async () => {
	const app = await createClosedApp(MONDAY_MORNING, { hobbies });

	await app.signOut();

	expect((await displayWidget()).texts).toEqual([
		"Whittle",
		"You're signed out",
		"Sign in to see your next sessions here.",
	]);
});
