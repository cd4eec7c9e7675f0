import fc from "fast-check";
import { buildDoneSession, buildHobby } from "@dev/testing/builders";
import { formatVisibleDays, openTestStore, saveNamedHobby } from "@dev/testing/openTestStore";
import { replanWeek } from "./replanActions";
import { setUnavailableWeekdays } from "./userActions";

const MONDAY = "2027-03-01";
const NEXT_MONDAY = "2027-03-08";

test("3 and 2 a week on Monday to Friday become Mon/Wed/Fri and Tue/Thu", async () => {
	const store = await openTestStore("2027-03-04T10:00");
	saveNamedHobby(store, "Guitar", { perWeek: 3 });
	saveNamedHobby(store, "Pottery", { perWeek: 2 });

	setUnavailableWeekdays(store, [6, 7]);

	expect(["Guitar", "Pottery"].map((name) => formatVisibleDays(store, NEXT_MONDAY, name))).toEqual([
		"Mon Wed Fri",
		"Tue Thu",
	]);
});

test("a mid-week change keeps this week's count on the days that remain", async () => {
	const store = await openTestStore("2027-03-04T10:00", {
		hobbies: [buildHobby({ perWeek: 3, weekdays: [1, 3, 5] })],
		sessions: [buildDoneSession(MONDAY), buildDoneSession("2027-03-03")],
	});

	setUnavailableWeekdays(store, [4, 5, 6]);

	expect(formatVisibleDays(store, MONDAY)).toBe("Mon Wed Sun");
});

test("a week that was fitted today keeps its count when a new hobby moves it", async () => {
	const store = await openTestStore("2027-03-06T10:00", {
		hobbies: [buildHobby({ perWeek: 4, weekdays: [1, 2, 4, 6] })],
	});
	setUnavailableWeekdays(store, [6]);

	saveNamedHobby(store, "Pottery", { weekdays: store.getState().hobbies[0].weekdays });

	expect(formatVisibleDays(store, MONDAY, "Guitar")).toBe("Mon Tue Thu Sun");
});

test("a freed day takes a session that did not fit", async () => {
	const store = await openTestStore("2027-03-03T10:00", {
		hobbies: [buildHobby({ weekdays: [1] })],
	});
	setUnavailableWeekdays(store, [7]);
	saveNamedHobby(store, "Guitar", { perWeek: 6 });

	setUnavailableWeekdays(store, []);

	expect(formatVisibleDays(store, MONDAY)).toBe("Mon Wed Thu Fri Sat Sun");
});

test("a replanned session leaves a day that becomes unavailable", async () => {
	const store = await openTestStore("2027-03-02T10:00", {
		hobbies: [buildHobby({ perWeek: 1, weekdays: [1] })],
	});
	replanWeek(store);

	setUnavailableWeekdays(store, [2]);

	expect(formatVisibleDays(store, MONDAY)).toBe("Wed");
});

test("a count above the available days takes all of them and the fewest others", async () => {
	const store = await openTestStore(`${MONDAY}T10:00`);
	setUnavailableWeekdays(store, [1, 2, 3, 4, 5]);

	saveNamedHobby(store, "Guitar", { perWeek: 3 });

	expect(formatVisibleDays(store, NEXT_MONDAY)).toBe("Wed Sat Sun");
});

test("a pinned hobby keeps an unavailable day", async () => {
	const store = await openTestStore(`${MONDAY}T10:00`, {
		hobbies: [buildHobby({ weekdays: [4] })],
	});

	setUnavailableWeekdays(store, [4]);

	expect(formatVisibleDays(store, MONDAY)).toBe("Thu");
});

test("all seven weekdays are rejected", async () => {
	const store = await openTestStore(`${MONDAY}T10:00`);

	expect(() => setUnavailableWeekdays(store, [1, 2, 3, 4, 5, 6, 7])).toThrow("at most 6");
});

test("no count session falls on an unavailable Thursday, in any order of adding and editing", () => {
	const editArbitrary = fc.record({
		name: fc.constantFrom("Guitar", "Pottery", "Writing"),
		perWeek: fc.integer({ min: 1, max: 6 }),
		hourCount: fc.nat(48),
	});
	return fc.assert(
		fc.asyncProperty(fc.array(editArbitrary, { minLength: 1, maxLength: 6 }), async (edits) => {
			const store = await openTestStore(`${MONDAY}T10:00`);
			setUnavailableWeekdays(store, [4]);

			for (const { name, perWeek, hourCount } of edits) {
				store.setNow(store.getNow().getTime() + hourCount * 3_600_000);
				saveNamedHobby(store, name, { perWeek });
			}

			for (const week of [MONDAY, NEXT_MONDAY, "2027-03-15", "2027-12-27"]) {
				expect(formatVisibleDays(store, week)).not.toContain("Thu");
			}
		}),
		{ numRuns: 40 },
	);
});
