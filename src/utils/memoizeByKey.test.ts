import { memoizeByKey } from "./memoizeByKey";

test("returns each key's own value", () => {
	const getLength = memoizeByKey((key) => key.length);

	expect(["a", "abc", "a"].map(getLength)).toEqual([1, 3, 1]);
});

test("calculates a value once, also if it is null", () => {
	const calculate = jest.fn(() => null);
	const getValue = memoizeByKey(calculate);

	getValue("a");
	getValue("a");

	expect(calculate).toHaveBeenCalledTimes(1);
});
