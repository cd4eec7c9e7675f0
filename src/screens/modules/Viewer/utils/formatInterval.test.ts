import { formatInterval } from "./formatInterval";

test.each([
	["2026-02-14", "The same day"],
	["2026-02-15", "1 day apart"],
	["2026-02-01", "13 days apart"],
	["2026-02-28", "2 weeks apart"],
	["2027-01-05", "11 months apart"],
	["2028-02-14", "2 years apart"],
])("from 14 February 2026 to %s is %p", (date, expected) => {
	expect(formatInterval("2026-02-14", date)).toBe(expected);
});
