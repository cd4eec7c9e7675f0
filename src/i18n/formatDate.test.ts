import type * as formatDateModule from "./formatDate";

const TODAY = "2027-01-08";

/** The date order is read at launch, so each locale needs a new copy of the module. */
function loadFormatters(locale): typeof formatDateModule {
	jest.resetModules();
	jest.doMock("expo-localization", () => ({ getLocales: () => [locale] }));
	return jest.requireActual("./formatDate");
}

test.each([
	["en-GB", "Friday 8 January"],
	["de-DE", "Friday 8 January"],
	["en-US", "Friday, January 8"],
	["ja-JP", "Friday, January 8"],
])("follows the date order of %s", (languageTag, expected) => {
	expect(loadFormatters({ languageTag }).formatDate(TODAY, "longDate")).toBe(expected);
});

test("prefers the phone's region to the region of its language", () => {
	const locale = { languageTag: "en-US", languageCode: "en", regionCode: "GB" };

	expect(loadFormatters(locale).formatDate(TODAY, "dayAndMonth")).toBe("8 Jan");
});

test.each([
	["en-GB", "2027-01-14", "2027-01-14", "14 Jan"],
	["en-GB", "2027-01-14", "2027-01-23", "14 – 23 Jan"],
	["en-GB", "2026-03-02", "2026-03-08", "2 – 8 Mar 2026"],
	["en-GB", "2026-12-28", "2027-01-03", "28 Dec – 3 Jan"],
	["en-GB", "2026-01-05", "2027-01-03", "5 Jan 2026 – 3 Jan 2027"],
	["en-US", "2027-01-14", "2027-01-23", "Jan 14 – 23"],
	["en-US", "2026-03-02", "2026-03-08", "Mar 2 – 8, 2026"],
	["en-US", "2027-12-27", "2028-01-02", "Dec 27 – Jan 2, 2028"],
])("formats a range in %s from %s to %s as %s", (languageTag, startDate, endDate, expected) => {
	const { formatDateRange } = loadFormatters({ languageTag });

	expect(formatDateRange({ startDate, endDate }, TODAY)).toBe(expected);
});

test.each([
	["2027-01-02", "Saturday"],
	["2027-01-14", "Thursday"],
	["2027-01-15", "Fri 15 Jan"],
	["2026-12-31", "Thu 31 Dec 2026"],
])("names only the weekday of a date within six days: %s is %s", (date, expected) => {
	const { formatNearbyDate } = loadFormatters({ languageTag: "en-GB" });

	expect(formatNearbyDate(date, TODAY, "weekday")).toBe(expected);
});
