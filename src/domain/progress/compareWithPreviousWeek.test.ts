import { buildDoneSession } from "@dev/testing/builders";
import { compareWithPreviousWeek } from "./compareWithPreviousWeek";

const weekStartDate = "2027-03-08";

test.each([
	[1800, 3000, "more", 1200],
	[3000, 1800, "less", 1200],
	[1790, 1810, "same", null],
	[1800, null, "previousOnly", 1800],
	[null, 1800, "noPrevious", null],
])("%p seconds followed by %p is %s", (previousSec, totalSec, trend, durationSec) => {
	const sessions = [
		buildDoneSession("2027-03-07", { durationSec: previousSec }),
		buildDoneSession("2027-03-08", { durationSec: totalSec }),
	];

	expect(compareWithPreviousWeek({ sessions, weekStartDate, today: "2027-03-14" })).toEqual({
		trend,
		durationSec,
		isPartial: false,
	});
});

test("on a Wednesday, the previous week counts up to its Wednesday", () => {
	const sessions = [
		buildDoneSession("2027-03-03", { durationSec: 1200 }),
		buildDoneSession("2027-03-04", { durationSec: 7200 }),
		buildDoneSession("2027-03-08", { durationSec: 1800 }),
	];

	expect(compareWithPreviousWeek({ sessions, weekStartDate, today: "2027-03-10" })).toEqual({
		trend: "more",
		durationSec: 600,
		isPartial: true,
	});
});
