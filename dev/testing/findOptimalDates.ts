import fc from "fast-check";
import { countBy, difference, flatten, sortBy, sum, sumBy } from "lodash";
import { countDaysBetween, getWeekday, listDates } from "@/domain/calendar/calendarDate";
import type { DateRequest } from "@/domain/planning/chooseDates";
import { listCombinations } from "@/utils/listCombinations";

const WEEK_DATES = listDates("2027-03-01", "2027-03-07");

const requestArbitrary = fc
	.record({
		hobbyId: fc.uuid(),
		dateCount: fc.integer({ min: 1, max: 3 }),
		availableDates: fc.subarray(WEEK_DATES, { minLength: 2, maxLength: 6 }),
		previousDate: fc.constantFrom(...listDates("2027-02-22", "2027-02-28")),
		weekDates: fc.subarray(WEEK_DATES, { maxLength: 3 }),
		nextDate: fc.constantFrom(...listDates("2027-03-08", "2027-03-14")),
	})
	.map(({ availableDates, previousDate, weekDates, nextDate, ...request }) => ({
		...request,
		freeDates: difference(availableDates, weekDates),
		fixedDates: [previousDate, ...weekDates, nextDate],
	}));

/** The arguments of chooseDates, for up to four hobbies in the week of 1 March 2027. */
export const dateChoiceArbitrary = fc.tuple(
	fc.uniqueArray(requestArbitrary, {
		minLength: 1,
		maxLength: 4,
		selector: ({ hobbyId }) => hobbyId,
	}),
	fc.array(fc.constantFrom(...WEEK_DATES)),
);

export function measureDates(
	requests: DateRequest[],
	loadDates: string[],
	datesByRequest: string[][],
) {
	const gaps = requests.flatMap(({ fixedDates }, requestIndex) => {
		const dates = [...fixedDates, ...datesByRequest[requestIndex]].sort();
		return dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
	});
	const loads = Object.values(countBy([...loadDates, ...flatten(datesByRequest)]));
	return {
		dateCount: flatten(datesByRequest).length,
		squaredGapSum: sumBy(gaps, (gap) => gap ** 2),
		peakLoad: Math.max(0, ...loads),
		squaredLoadSum: sumBy(loads, (load) => load ** 2),
		weekdaySum: sum(flatten(datesByRequest).map(getWeekday)),
	};
}

/** The reference for chooseDates: it measures every combination of every hobby's choices. */
export function findOptimalDates(requests: DateRequest[], loadDates: string[]) {
	const choices = requests.reduce(
		(earlierChoices, { freeDates, dateCount }) =>
			listCombinations(freeDates, Math.min(dateCount, freeDates.length)).flatMap((dates) =>
				earlierChoices.map((choice) => [...choice, dates]),
			),
		[[]],
	);
	const measurements = choices.map((choice) => measureDates(requests, loadDates, choice));
	return sortBy(measurements, "squaredGapSum", "peakLoad", "squaredLoadSum", "weekdaySum")[0];
}
