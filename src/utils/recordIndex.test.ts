import fc from "fast-check";
import difference from "lodash/difference";
import { buildIndex, getGroup, subtractIndex, updateIndex } from "./recordIndex";

const KEYS = ["a", "b", "c"];
const getKey = ({ key }) => key;
const recordsArbitrary = fc.array(
	fc.record({ id: fc.uuid(), key: fc.constantFrom(...KEYS, null) }),
);

const updateArbitrary = fc
	.tuple(recordsArbitrary, recordsArbitrary, recordsArbitrary)
	.map(([retainedRecords, previousRecords, nextRecords]) => {
		const index = buildIndex([...previousRecords, ...retainedRecords], getKey);
		const nextIndex = updateIndex(index, { previousRecords, nextRecords }, getKey);
		return { retainedRecords, previousRecords, nextRecords, index, nextIndex };
	});

test("updateIndex gives the groups that buildIndex gives for the resulting records", () => {
	fc.assert(
		fc.property(updateArbitrary, ({ retainedRecords, nextRecords, nextIndex }) => {
			const expectedIndex = buildIndex([...retainedRecords, ...nextRecords], getKey);

			for (const key of KEYS) {
				expect(getGroup(nextIndex, key)).toEqual(getGroup(expectedIndex, key));
			}
		}),
	);
});

test("updateIndex keeps the identity of each unchanged group", () => {
	fc.assert(
		fc.property(updateArbitrary, ({ previousRecords, nextRecords, index, nextIndex }) => {
			for (const key of difference(KEYS, [...previousRecords, ...nextRecords].map(getKey))) {
				expect(getGroup(nextIndex, key)).toBe(getGroup(index, key));
			}
		}),
	);
});

test("subtractIndex lists the indexed records that an update added", () => {
	fc.assert(
		fc.property(updateArbitrary, ({ nextRecords, index, nextIndex }) => {
			const expectedRecords = nextRecords.filter(({ key }) => key !== null);

			expect(new Set(subtractIndex(nextIndex, index))).toEqual(new Set(expectedRecords));
		}),
	);
});
