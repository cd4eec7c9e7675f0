import fc from "fast-check";
import { sumBy } from "lodash";
import { historyArbitrary } from "@dev/testing/arbitraries";
import { buildDoneSession } from "@dev/testing/builders";
import { listWeekStartDates } from "../calendar/dateRange";
import { buildWeekChart } from "./buildWeekChart";
import { summarizeProgress } from "./summarizeProgress";

const today = "2027-03-31";

function buildAllWeeks(sessions) {
	return listWeekStartDates({ startDate: "2027-02-15", endDate: today }).flatMap((weekStartDate) =>
		buildWeekChart({ sessions, weekStartDate }),
	);
}

test("the week that spans the new year holds the sessions of both years", () => {
	const sessions = [
		buildDoneSession("2026-12-31", { durationSec: 1800 }),
		buildDoneSession("2027-01-02", { durationSec: 2700 }),
	];

	const days = buildWeekChart({ sessions, weekStartDate: "2026-12-28" });

	expect(days.map(({ totalSec }) => totalSec)).toEqual([null, null, null, 1800, null, 2700, null]);
});

test("the bars of all weeks add up to the total", () => {
	fc.assert(
		fc.property(historyArbitrary, (sessions) => {
			expect(sumBy(buildAllWeeks(sessions), ({ totalSec }) => totalSec ?? 0)).toBe(
				summarizeProgress({ sessions, today }).totalSec ?? 0,
			);
		}),
	);
});

test("planned, skipped and deleted sessions change no total, calendar or bar", () => {
	const buildFigures = (sessions) => ({
		...summarizeProgress({ sessions, today }),
		days: buildAllWeeks(sessions),
	});
	fc.assert(
		fc.property(historyArbitrary, (sessions) => {
			const doneSessions = sessions.filter(
				({ status, deletedAt }) => status === "done" && !deletedAt,
			);

			expect(buildFigures(sessions)).toEqual(buildFigures(doneSessions));
		}),
	);
});
