import { mergeRanges } from "./dateRange";

function buildRange(startDay: number, endDay: number) {
	return { startDate: `2027-03-${startDay}`, endDate: `2027-03-${endDay}` };
}

test.each([
	["overlapping", buildRange(12, 16), buildRange(10, 16)],
	["adjacent", buildRange(15, 16), buildRange(10, 16)],
	["nested", buildRange(11, 12), buildRange(10, 14)],
])("mergeRanges joins %s ranges", (_name, range, expectedRange) => {
	expect(mergeRanges([range, buildRange(10, 14)])).toEqual([expectedRange]);
});

test("mergeRanges keeps ranges with a date between them separate", () => {
	const ranges = [buildRange(10, 14), buildRange(16, 17)];

	expect(mergeRanges(ranges)).toEqual(ranges);
});
