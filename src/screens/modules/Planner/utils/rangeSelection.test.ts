import { updateSelection } from "./rangeSelection";

test.each([
	["one tap selects one date", [14], [14, 14]],
	["a later date becomes the end", [14, 23], [14, 23]],
	["an earlier date becomes the start", [23, 14], [14, 23]],
	["a third tap starts a new range", [14, 23, 18], [18, 18]],
])("%s", (_title, tappedDays, [startDay, endDay]) => {
	const selection = tappedDays.map((day) => `2027-03-${day}`).reduce(updateSelection, null);

	expect(selection.range).toEqual({
		startDate: `2027-03-${startDay}`,
		endDate: `2027-03-${endDay}`,
	});
});
