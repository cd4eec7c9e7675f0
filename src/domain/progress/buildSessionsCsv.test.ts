import { parse } from "papaparse";
import { buildDoneSession, buildHobby } from "@dev/testing/builders";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { buildSessionsCsv } from "./buildSessionsCsv";

const hobby = buildHobby({ name: "Ink, wash" });

function buildCsv(overrides = {}) {
	const session = buildDoneSession("2027-03-01", { hobbyId: hobby.id, ...overrides });
	return buildSessionsCsv({ hobbies: [hobby], entries: [{ session, state: "done" }] });
}

function exportSession(overrides = {}) {
	return parse(buildCsv(overrides), { header: true, skipEmptyLines: true }).data;
}

test("an untimed session of a hobby with a comma parses back, with an empty duration", () => {
	expect(exportSession()).toEqual([
		{
			hobby: "Ink, wash",
			status: "done",
			planned_date: "2027-03-01",
			practice_date: "2027-03-01",
			completed_at: "2027-03-01T08:00:00+01:00",
			duration_seconds: "",
			duration_source: "",
			note: "",
		},
	]);
});

test.each(['=1+1 "quoted"\nsecond line', "+1", "-1", "@SUM(A1)", "  =1+1", "\t1"])(
	"the note %j stays text in a spreadsheet",
	(note) => {
		expect(exportSession({ note })).toMatchObject([{ note: `'${note}` }]);
	},
);

test("a completion time has the local date and its offset", () => {
	setTimeZone("America/Los_Angeles");

	expect(exportSession({ completedAt: "2027-03-02T04:30:00.000Z" })).toMatchObject([
		{ completed_at: "2027-03-01T20:30:00-08:00" },
	]);
});

test("every text field is quoted", () => {
	const [, row] = buildCsv({ durationSec: 1800, note: "slow;=1+1" }).split("\r\n");

	expect(row).toBe(
		'"Ink, wash","done","2027-03-01","2027-03-01","2027-03-01T08:00:00+01:00",1800,"timed","slow;=1+1"',
	);
});
