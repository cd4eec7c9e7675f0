import { listEvenPatterns } from "./listEvenPatterns";

function listGaps(weekdays) {
	return weekdays.map((weekday, index) => (weekdays[index + 1] ?? weekdays[0] + 7) - weekday);
}

test.each([
	[1, "7"],
	[2, "34"],
	[3, "223"],
	[4, "1222"],
	[5, "11212"],
	[6, "111112"],
	[7, "1111111"],
])("every pattern of %i days is a rotation of the gaps %s", (perWeek, gaps) => {
	for (const weekdays of listEvenPatterns(perWeek)) {
		expect(weekdays).toHaveLength(perWeek);
		expect(gaps + gaps).toContain(listGaps(weekdays).join(""));
	}
});

test.each([1, 2, 3, 4, 5, 6])("%i days have seven distinct patterns", (perWeek) => {
	expect(new Set(listEvenPatterns(perWeek).map(String)).size).toBe(7);
});

test.each([0, 8, 2.5, null])("rejects a perWeek of %p", (perWeek) => {
	expect(() => listEvenPatterns(perWeek)).toThrow(`from 1 to 7, received ${perWeek}`);
});
