import { buildDoneSession } from "@dev/testing/builders";
import { summarizeProgress } from "./summarizeProgress";

const today = "2027-03-15";

test("lists twelve months from the oldest to the current one", () => {
	const months = summarizeProgress({ sessions: [], today }).months.map(({ month }) => month);

	expect([months.length, months.at(0), months.at(-1)]).toEqual([12, "2026-04", "2027-03"]);
});

test("the total leaves out the thirteenth month", () => {
	const sessions = [
		buildDoneSession("2026-03-31", { durationSec: 600 }),
		buildDoneSession("2026-04-01", { durationSec: 1800 }),
	];

	expect(summarizeProgress({ sessions, today }).totalSec).toBe(1800);
});

test("a session counts for the month in which it was practised", () => {
	const sessions = [buildDoneSession("2027-02-28", { practiceDate: "2027-03-01" })];

	expect(summarizeProgress({ sessions, today }).months.at(-1).sessions).toEqual(sessions);
});

test("the best month has the most time, not the most sessions", () => {
	const sessions = [
		buildDoneSession("2027-01-04", { durationSec: 3600 }),
		buildDoneSession("2027-02-01", { durationSec: 600 }),
		buildDoneSession("2027-02-03", { durationSec: 600 }),
	];

	expect(summarizeProgress({ sessions, today }).bestMonth).toBe("2027-01");
});

test("the only month with any time is not called the best", () => {
	const sessions = [buildDoneSession("2027-03-01", { durationSec: 3600 })];

	expect(summarizeProgress({ sessions, today }).bestMonth).toBeNull();
});
