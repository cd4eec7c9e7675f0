import fc from "fast-check";
import { dateChoiceArbitrary, findOptimalDates, measureDates } from "@dev/testing/findOptimalDates";
import { chooseDates } from "./chooseDates";

const REQUEST = {
	hobbyId: "guitar",
	dateCount: 1,
	freeDates: ["2027-03-03", "2027-03-04", "2027-03-05"],
	fixedDates: ["2027-03-01", "2027-03-08"],
};

test.each([
	["the earliest of the most even dates", [], "2027-03-04"],
	["the one with the lower load of two equally even dates", ["2027-03-04"], "2027-03-05"],
	["an even date before one with a lower load", ["2027-03-04", "2027-03-05"], "2027-03-04"],
])("chooses %s", (_description, loadDates, expected) => {
	expect(chooseDates([REQUEST], loadDates)).toEqual({ guitar: [expected] });
});

test("equals exhaustive search", () => {
	fc.assert(
		fc.property(dateChoiceArbitrary, ([requests, loadDates]) => {
			const datesByHobbyId = chooseDates(requests, loadDates);

			expect(
				measureDates(
					requests,
					loadDates,
					requests.map(({ hobbyId }) => datesByHobbyId[hobbyId]),
				),
			).toEqual(findOptimalDates(requests, loadDates));
		}),
	);
});
