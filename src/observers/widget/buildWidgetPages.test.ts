import { pauseHobby } from "@/store/actions/hobbyActions";
import { setSessionNote, skipSessions } from "@/store/actions/sessionActions";
import {
	buildDoneSession,
	buildExtraSession,
	buildHobby,
	buildSession,
	buildTimeOff,
} from "@dev/testing/builders";
import { getSession, openTestStore } from "@dev/testing/openTestStore";
import { buildHobbies } from "@dev/testing/widget/buildHobbies";
import { buildWidgetPages } from "./buildWidgetPages";
import { selectWidgetPlan } from "./selectWidgetPlan";

const MONDAY = "2027-03-01";
const TUESDAY = "2027-03-02";
const MONDAY_MORNING = `${MONDAY}T10:00`;
const hobbies = buildHobbies({ Guitar: [1, 3, 5] });

function getPages(store) {
	return buildWidgetPages(selectWidgetPlan(store.getState()));
}

async function buildPages(now, records) {
	return getPages(await openTestStore(now, records));
}

function listCaptions(page) {
	return page.rows.map(({ caption }) => caption);
}

describe("rows", () => {
	test("a rest day lists the next sessions", async () => {
		const { medium } = await buildPages(`${TUESDAY}T10:00`, { hobbies });

		expect(medium).toMatchObject({
			title: "Today · Rest day",
			rows: [{ caption: "Tomorrow" }, { caption: "Friday" }],
			footer: "Mon Guitar",
		});
	});

	test("a later day's row has no checkbox", async () => {
		const { large } = await buildPages(MONDAY_MORNING, { hobbies });

		expect(large.rows.map((row) => "checkbox" in row)).toEqual([true, false, false]);
	});

	test("an untimed done session shows no duration", async () => {
		const sessions = [buildDoneSession(MONDAY)];

		const { medium } = await buildPages(MONDAY_MORNING, { hobbies, sessions });

		expect(medium.rows[0]).toMatchObject({ caption: "", checkbox: { isChecked: true } });
	});

	test("a skipped session is not listed", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies });

		skipSessions(store, [getSession(store, MONDAY)]);

		expect(listCaptions(getPages(store).large)).toEqual(["Wednesday", "Friday"]);
	});

	test("a session that an extra one replaced is not listed", async () => {
		const { large } = await buildPages(`${TUESDAY}T10:00`, {
			hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })],
			sessions: [buildDoneSession(MONDAY), buildExtraSession(TUESDAY)],
		});

		expect(listCaptions(large)).toEqual(["Today", "Friday", "Monday"]);
	});

	test("a paused hobby's session is not listed, even with a note", async () => {
		const store = await openTestStore(MONDAY_MORNING, { hobbies });
		setSessionNote(store, buildSession(MONDAY).id, "Scales");

		pauseHobby(store, hobbies[0].id);

		expect(getPages(store).large.heading).toBe("Nothing planned");
	});
});

describe("footers", () => {
	test("the medium footer shortens a long name and omits a day that does not fit", async () => {
		const { medium } = await buildPages(MONDAY_MORNING, {
			hobbies: buildHobbies({
				"Wheel-thrown stoneware and glazes": [1, 2, 3, 4, 5],
				Guitar: [1, 2],
			}),
		});

		expect(medium.footer).toBe("Tue Wheel-thrown… +1 · Wed Wheel-thrown…");
	});

	test("the large footer counts the sessions after its six rows", async () => {
		const { large } = await buildPages(MONDAY_MORNING, {
			hobbies: buildHobbies({ Guitar: [1, 2, 3, 4], Pottery: [4, 5, 6, 7] }),
		});

		expect(large).toMatchObject({ footer: "+2 more", overflowFooter: "+2 more" });
	});
});

describe("time off", () => {
	test.each([
		[MONDAY, "Away today"],
		["2027-03-04", "Away until Thursday"],
	])("until %s has the title %p", async (endDate, expectedTitle) => {
		const timeOff = [buildTimeOff(MONDAY, endDate)];

		const { medium, large } = await buildPages(MONDAY_MORNING, { hobbies, timeOff });

		expect([medium.title, large.title]).toEqual([expectedTitle, expectedTitle]);
	});

	test("lists only the sessions after it", async () => {
		const timeOff = [buildTimeOff(MONDAY, "2027-03-04")];

		const { large } = await buildPages(MONDAY_MORNING, { hobbies, timeOff });

		expect(listCaptions(large)).toEqual(["Friday"]);
	});

	test("in adjacent ranges that cover the next seven days is one notice", async () => {
		const timeOff = [buildTimeOff(MONDAY, "2027-03-04"), buildTimeOff("2027-03-05", "2027-03-13")];

		const { medium } = await buildPages(MONDAY_MORNING, { hobbies, timeOff });

		expect(medium.heading).toBe("Away until Sat 13 Mar");
	});

	test("still shows today's practice", async () => {
		const { medium } = await buildPages(MONDAY_MORNING, {
			hobbies,
			timeOff: [buildTimeOff(MONDAY, "2027-03-13")],
			sessions: [buildExtraSession(MONDAY)],
		});

		expect(medium.title).toBe("Today · 1 of 1");
	});
});

describe("at 00:30", () => {
	const dailyHobbies = buildHobbies({ Guitar: [1, 2] });

	test("yesterday's planned session is listed as Tonight, with a checkbox", async () => {
		const { medium } = await buildPages(`${TUESDAY}T00:30`, { hobbies: dailyHobbies });

		expect(medium).toMatchObject({
			title: "Tonight",
			rows: [
				{ sessionId: buildSession(MONDAY).id, caption: "Tonight", checkbox: { isChecked: false } },
				{ sessionId: buildSession(TUESDAY).id, caption: "Today" },
			],
		});
	});

	test("yesterday's done session is not listed", async () => {
		const { large } = await buildPages(`${TUESDAY}T00:30`, {
			hobbies: dailyHobbies,
			sessions: [buildDoneSession(MONDAY)],
		});

		expect(listCaptions(large)).toEqual(["Today", "Monday"]);
	});
});

test("there is no camera link without a hobby to attach a capture to", async () => {
	const { medium } = await buildPages(MONDAY_MORNING, {});

	expect(medium).not.toHaveProperty("cameraLink");
});
