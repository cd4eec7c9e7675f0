import { getLocales } from "expo-localization";

const COMMON_PATTERNS = {
	day: "d",
	weekday: "EEEE",
	shortWeekday: "EEE",
	weekdayInitial: "EEEEE",
	weekdayAndDay: "EEE d",
	month: "MMMM",
	shortMonth: "MMM",
	monthInitial: "MMMMM",
	monthAndYear: "MMMM yyyy",
};

const DAY_FIRST_PATTERNS = {
	dayAndMonth: "d MMM",
	dayMonthAndYear: "d MMM yyyy",
	shortDate: "EEE d MMM",
	shortDateWithYear: "EEE d MMM yyyy",
	longDate: "EEEE d MMMM",
	// The ends of a range inside one month, which name that month once.
	monthRangeStart: "d",
	monthRangeEnd: "d MMM",
	monthRangeEndWithYear: "d MMM yyyy",
};

const MONTH_FIRST_PATTERNS: typeof DAY_FIRST_PATTERNS = {
	dayAndMonth: "MMM d",
	dayMonthAndYear: "MMM d, yyyy",
	shortDate: "EEE, MMM d",
	shortDateWithYear: "EEE, MMM d, yyyy",
	longDate: "EEEE, MMMM d",
	monthRangeStart: "MMM d",
	monthRangeEnd: "d",
	monthRangeEndWithYear: "d, yyyy",
};

/** date-fns patterns in the date order that the phone has at launch. */
export const DATE_PATTERNS = {
	...COMMON_PATTERNS,
	...(isMonthFirst() ? MONTH_FIRST_PATTERNS : DAY_FIRST_PATTERNS),
};

export type DateFormat = keyof typeof DATE_PATTERNS;

function isMonthFirst(): boolean {
	// The region setting decides the order, and can differ from the region in `languageTag`.
	const { languageTag, languageCode, regionCode } = getLocales()[0];
	const locale = languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
	const partTypes = new Intl.DateTimeFormat(locale, { month: "long", day: "numeric" })
		.formatToParts(new Date())
		.map(({ type }) => type);
	return partTypes.indexOf("month") < partTypes.indexOf("day");
}
