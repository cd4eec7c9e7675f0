import { parse } from "papaparse";
import { buildDoneSession, buildHobby } from "@dev/testing/builders";
import { buildSessionsCsv } from "./buildSessionsCsv";

const hobby = buildHobby({ name: "Ink, wash" });

function exportSession(overrides = {}) {
	const sessions = [buildDoneSession("2027-03-01", { hobbyId: hobby.id, ...overrides })];
	return parse(buildSessionsCsv({ hobbies: [hobby], sessions }), {
		header: true,
		skipEmptyLines: true,
	}).data;
}

test("an untimed session of a hobby with a comma parses back, with an empty duration", () => {
	expect(exportSession()).toEqual([
		{
			hobby: "Ink, wash",
			status: "done",
			planned_date: "2027-03-01",
			practice_date: "2027-03-01",
			completed_at: "2027-03-01T07:00:00.000Z",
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

test("a deleted session is not exported", () => {
	expect(exportSession({ deletedAt: "2027-03-02T00:00:00.000Z" })).toEqual([]);
});
