import { type Hobby, hobbySchema } from "@whittle/contract/records";
import fc from "fast-check";
import { hobbyArbitrary } from "@dev/testing/server/arbitraries";
import { getInstant, HOBBY } from "@dev/testing/server/fixtures";
import { mergeHobby } from "./mergeHobby";

const SCHEDULE_START = { scheduleUpdatedAt: getInstant(1), scheduleStartDate: "2027-03-02" };

test.each<[string, Partial<Hobby>]>([
	["a new schedule", { ...SCHEDULE_START, scheduleMode: "count", perWeek: 2, weekdays: [2, 6] }],
	["a pause", { ...SCHEDULE_START, archived: true }],
	["a deletion", { deletedAt: getInstant(1) }],
])("%s survives a later rename, in either arrival order", (_name, changes) => {
	const changed = { ...HOBBY, ...changes, updatedAt: getInstant(1) };
	const renamed = { ...HOBBY, name: "Bass", updatedAt: getInstant(2) };

	expect(mergeHobby(changed, renamed)).toEqual({ ...renamed, ...changes });
	expect(mergeHobby(renamed, changed)).toEqual({ ...renamed, ...changes });
});

test("the result of any merge satisfies the contract", () => {
	fc.assert(
		fc.property(hobbyArbitrary, hobbyArbitrary, (stored, incoming) => {
			expect(hobbySchema.safeParse(mergeHobby(stored, incoming)).error).toBeUndefined();
		}),
	);
});

test("a retry of any merge changes nothing", () => {
	fc.assert(
		fc.property(hobbyArbitrary, hobbyArbitrary, (stored, incoming) => {
			const merged = mergeHobby(stored, incoming);

			expect(mergeHobby(merged, incoming)).toEqual(merged);
		}),
	);
});
