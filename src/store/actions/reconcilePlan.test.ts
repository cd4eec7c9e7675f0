import { buildHobby } from "@dev/testing/builders";
import { formatStoredDays, openTestStore } from "@dev/testing/openTestStore";

test("the repeated hour of 31 October generates one session for that day", async () => {
	const store = await openTestStore("2027-10-31T02:30+02:00", {
		hobbies: [buildHobby({ weekdays: [6, 7] })],
	});

	store.setNow("2027-10-31T02:30+01:00");

	expect(formatStoredDays(store, "2027-10-25")).toBe("Sat Sun");
});

test("after five weeks without a launch, the plan is stored from last week to next week", async () => {
	const store = await openTestStore("2027-03-01T10:00", {
		hobbies: [buildHobby({ weekdays: [3] })],
	});

	store.setNow("2027-04-05T10:00");

	const weeks = ["2027-03-22", "2027-03-29", "2027-04-05", "2027-04-12", "2027-04-19"];
	expect(weeks.map((week) => formatStoredDays(store, week))).toEqual(["", "Wed", "Wed", "Wed", ""]);
});
