import { listHeatmapCells } from "./listHeatmapCells";

// March 2027 starts on a Monday, so it has no leading null.
const cells = listHeatmapCells("2027-03", {
	levels: { "2027-03-08": "high", "2027-03-11": "low" },
	timeOff: [{ startDate: "2027-03-10", endDate: "2027-03-12" }],
	trackedRange: { startDate: "2027-03-08", endDate: "2027-03-15" },
});

test.each([
	["before the user began", 7, "untracked"],
	["with practice", 8, "high"],
	["without practice", 9, "empty"],
	["of time off", 10, "timeOff"],
	["of time off with practice", 11, "low"],
	["after today", 16, "untracked"],
])("a day %s (%i March) is %s", (_description, day, expected) => {
	expect(cells[day - 1]).toBe(expected);
});
