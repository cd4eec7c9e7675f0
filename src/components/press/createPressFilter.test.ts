import { Platform } from "react-native";
import { createPressFilter } from "./createPressFilter";

/** Returns whether each of `taps` is accepted. */
function filterTaps(...taps) {
	const filter = createPressFilter();
	return taps.map(({ isRepeatable = false, ...touch }) => {
		filter.recordTouch({ pageX: 100, pageY: 100, ...touch });
		return filter.acceptPress({ isRepeatable });
	});
}

test("ignores a second tap near the first after 250 ms", () => {
	expect(filterTaps({ timestamp: 0 }, { timestamp: 250, pageX: 110 })).toEqual([true, false]);
});

test("accepts a second tap after 400 ms", () => {
	expect(filterTaps({ timestamp: 0 }, { timestamp: 400 })).toEqual([true, true]);
});

test("accepts a quick tap on the adjacent control", () => {
	expect(filterTaps({ timestamp: 0 }, { timestamp: 100, pageX: 144 })).toEqual([true, true]);
});

test("allows for the offset of a closed modal on iOS only", () => {
	const [, isAccepted] = filterTaps({ timestamp: 0 }, { timestamp: 250, pageY: 169 });

	expect(isAccepted).toBe(Platform.OS !== "ios");
});

test("accepts quick taps on a repeatable control", () => {
	const taps = [0, 100, 200].map((timestamp) => ({ timestamp, isRepeatable: true }));

	expect(filterTaps(...taps)).toEqual([true, true, true]);
});

test("ignores a second tap on a repeatable control that the first tap uncovered", () => {
	expect(filterTaps({ timestamp: 0 }, { timestamp: 100, isRepeatable: true })).toEqual([
		true,
		false,
	]);
});

test("an ignored tap does not extend the interval", () => {
	const taps = [0, 250, 500].map((timestamp) => ({ timestamp }));

	expect(filterTaps(...taps)).toEqual([true, false, true]);
});

test("accepts a screen reader's press right after a tap", () => {
	const filter = createPressFilter();
	filter.recordTouch({ pageX: 100, pageY: 100, timestamp: 0 });
	filter.acceptPress({ isRepeatable: false });

	expect(filter.acceptPress({ isRepeatable: false })).toBe(true);
});
