import { buildExtraSession, buildHobby, buildSession } from "@dev/testing/builders";
import { classifySessions } from "./classifySessions";

const SESSIONS = [
	buildSession("2027-03-01", { status: "skipped" }),
	buildSession("2027-03-02"),
	buildSession("2027-03-03"),
	buildSession("2027-03-07"),
];

function listStates(extraDates, input = {}) {
	const entries = classifySessions({
		sessions: [...SESSIONS, ...extraDates.map((date) => buildExtraSession(date))],
		hobbies: [buildHobby({ perWeek: 4, weekdays: [1, 2, 3, 7] })],
		today: "2027-03-05",
		...input,
	});
	return entries.slice(0, SESSIONS.length).map(({ state }) => state);
}

test.each([
	[0, ["skipped", "missed", "missed", "planned"]],
	[1, ["skipped", "replaced", "missed", "planned"]],
	[3, ["replaced", "replaced", "replaced", "planned"]],
	[4, ["replaced", "replaced", "replaced", "replaced"]],
])("%i extra sessions leave the states %j", (extraCount, expected) => {
	expect(listStates(Array(extraCount).fill("2027-03-04"))).toEqual(expected);
});

test("an extra session replaces the session of its own date before an older missed one", () => {
	expect(listStates(["2027-03-03"])).toEqual(["skipped", "missed", "replaced", "planned"]);
});

test("an excused session is not replaced", () => {
	const timeOff = [{ startDate: "2027-03-01", endDate: "2027-03-02" }];

	expect(listStates(["2027-03-02"], { timeOff })).toEqual([
		"excused",
		"excused",
		"replaced",
		"planned",
	]);
});

describe("after the count is lowered to 2 on Friday", () => {
	const scheduleHistory = [
		{ startDate: "2027-03-01", weekdays: [1, 2, 3, 7], perWeek: 4 },
		{ startDate: "2027-03-05", weekdays: [7], perWeek: 2 },
	];
	const hobbies = [buildHobby({ perWeek: 2, scheduleHistory })];

	test("the missed sessions beyond it are excused", () => {
		expect(listStates([], { hobbies })).toEqual(["skipped", "excused", "excused", "planned"]);
	});

	test("they stay excused when time off covers the remaining session", () => {
		const timeOff = [{ startDate: "2027-03-06", endDate: "2027-03-07" }];

		expect(listStates([], { hobbies, timeOff })).not.toContain("missed");
	});
});
