import { Platform } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "@/theme/metrics";

const MAX_OFFSET_X = 32;
/** iOS measures a touch in a modal from that modal's top, which is up to 72 pt below the screen's. */
const MAX_OFFSET_Y = Platform.OS === "ios" ? MAX_OFFSET_X + 72 : MAX_OFFSET_X;

type TouchStart = { pageX: number; pageY: number; timestamp: number };
type PressOptions = { isRepeatable: boolean };

type Press = TouchStart & PressOptions;

export type PressFilter = {
	recordTouch: (touch: TouchStart) => void;
	/** Returns false if the press that ends the recorded touch is the second of a double tap. */
	acceptPress: (options: PressOptions) => boolean;
};

export function createPressFilter(): PressFilter {
	let currentTouch: TouchStart | null = null;
	let acceptedPress: Press | null = null;

	function recordTouch({ pageX, pageY, timestamp }: TouchStart): void {
		currentTouch = { pageX, pageY, timestamp };
	}

	function acceptPress({ isRepeatable }: PressOptions): boolean {
		// A screen reader or a keyboard presses without a touch.
		if (!currentTouch) {
			return true;
		}
		const press = { ...currentTouch, isRepeatable };
		currentTouch = null;
		if (acceptedPress && isAccidentalRepeat(acceptedPress, press)) {
			return false;
		}
		acceptedPress = press;
		return true;
	}

	return { recordTouch, acceptPress };
}

function isAccidentalRepeat(first: Press, second: Press): boolean {
	const isDoubleTap =
		second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS &&
		Math.abs(second.pageX - first.pageX) <= MAX_OFFSET_X &&
		Math.abs(second.pageY - first.pageY) <= MAX_OFFSET_Y;
	return isDoubleTap && !(first.isRepeatable && second.isRepeatable);
}
