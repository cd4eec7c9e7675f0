import fc from "fast-check";
import {
	countScheduleArbitrary,
	dateArbitrary,
	pinnedScheduleArbitrary,
	unavailableWeekdaysArbitrary,
} from "@dev/testing/arbitraries";
import { buildHobby } from "@dev/testing/builders";
import { findOptimalAssignment, calculateAssignmentCost } from "@dev/testing/findOptimalAssignment";
import { assignWeekdays } from "./assignWeekdays";

const MONDAY = "2027-03-01";

test("a new hobby starts today when the load allows it", () => {
	const hobby = buildHobby({ perWeek: 2 });

	expect(assignWeekdays({ hobbies: [hobby], today: "2027-03-06" })[hobby.id]).toContain(6);
});

test("a count hobby avoids pinned days", () => {
	const pinned = buildHobby({ name: "Pottery", weekdays: [1, 3, 5, 7] });
	const counted = buildHobby({ perWeek: 3 });

	expect(assignWeekdays({ hobbies: [pinned, counted], today: MONDAY })).toEqual({
		[pinned.id]: [1, 3, 5, 7],
		[counted.id]: [2, 4, 6],
	});
});

test("a hobby that has to move changes as few days as possible", () => {
	const pinned = buildHobby({ name: "Pottery", weekdays: [5] });
	const counted = buildHobby({ perWeek: 3, weekdays: [1, 3, 5] });

	expect(assignWeekdays({ hobbies: [pinned, counted], today: MONDAY })[counted.id]).toEqual([
		1, 3, 6,
	]);
});

test("paused and deleted hobbies get no days and add no load", () => {
	const paused = buildHobby({ name: "Paused", weekdays: [1], archived: true });
	const deleted = buildHobby({
		name: "Deleted",
		weekdays: [1],
		deletedAt: "2027-01-01T00:00:00.000Z",
	});
	const hobby = buildHobby({ perWeek: 1 });

	expect(assignWeekdays({ hobbies: [paused, deleted, hobby], today: MONDAY })).toEqual({
		[hobby.id]: [1],
	});
});

describe("adding random hobbies one at a time, in random order", () => {
	const schedulesArbitrary = fc
		.tuple(
			fc.array(countScheduleArbitrary, { minLength: 1, maxLength: 8 }),
			fc.array(pinnedScheduleArbitrary, { maxLength: 3 }),
		)
		.map((schedules) => schedules.flat())
		.chain((schedules) => fc.shuffledSubarray(schedules, { minLength: schedules.length }));

	function applyAssignment(hobbies, today, unavailableWeekdays) {
		const weekdaysById = assignWeekdays({ hobbies, today, unavailableWeekdays });
		return hobbies.map((hobby) => ({ ...hobby, weekdays: weekdaysById[hobby.id] }));
	}

	function addHobbies(schedules, today, unavailableWeekdays) {
		return schedules
			.map((schedule, index) => buildHobby({ name: `Hobby ${index}`, ...schedule }))
			.reduce(
				(hobbies, hobby) => applyAssignment([...hobbies, hobby], today, unavailableWeekdays),
				[],
			);
	}

	test.each([
		["without", fc.constant([])],
		["with", unavailableWeekdaysArbitrary],
	])(
		"reaches the load and spacing of exhaustive search %s unavailable days",
		(_description, weekdaysArbitrary) => {
			fc.assert(
				fc.property(
					schedulesArbitrary,
					dateArbitrary,
					weekdaysArbitrary,
					(schedules, today, unavailableWeekdays) => {
						const hobbies = addHobbies(schedules, today, unavailableWeekdays);

						expect(calculateAssignmentCost(hobbies.map(({ weekdays }) => weekdays))).toEqual(
							findOptimalAssignment(hobbies, unavailableWeekdays),
						);
					},
				),
				{ numRuns: 30 },
			);
		},
	);

	test("moves an earlier hobby only if that lowers the load", () => {
		fc.assert(
			fc.property(schedulesArbitrary, dateArbitrary, (schedules, today) => {
				const before = addHobbies(schedules.slice(0, -1), today);
				const after = addHobbies(schedules, today);
				fc.pre(
					before.some((hobby, index) => String(hobby.weekdays) !== String(after[index].weekdays)),
				);
				const loadWithoutMoves = findOptimalAssignment([
					...before.map((hobby) => ({ ...hobby, perWeek: null })),
					after.at(-1),
				]);

				expect(
					calculateAssignmentCost(after.map(({ weekdays }) => weekdays)).squaredLoadSum,
				).toBeLessThan(loadWithoutMoves.squaredLoadSum);
			}),
			{ numRuns: 25 },
		);
	});

	test("leaves an assignment that a second run does not change", () => {
		fc.assert(
			fc.property(
				schedulesArbitrary,
				dateArbitrary,
				dateArbitrary,
				(schedules, today, laterDate) => {
					const hobbies = addHobbies(schedules, today);

					expect(applyAssignment(hobbies, laterDate)).toEqual(hobbies);
				},
			),
			{ numRuns: 40 },
		);
	});
});
