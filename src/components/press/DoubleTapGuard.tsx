import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { createPressFilter } from "./createPressFilter";
import { PressFilterContext } from "./usePressFilter";

type Props = { children: ReactNode };

/**
 * Observes every touch, so that controls can ignore the second tap of a double tap. That tap often
 * lands on another control, which the first tap has moved under the finger or uncovered.
 */
export default function DoubleTapGuard({ children }: Props): ReactNode {
	const [pressFilter] = useState(() => createPressFilter());

	/** Returns false, which leaves the touch to the control that it hit. */
	function handleTouchCapture({ nativeEvent }: GestureResponderEvent): boolean {
		pressFilter.recordTouch(nativeEvent);
		return false;
	}

	return (
		<View onStartShouldSetResponderCapture={handleTouchCapture} style={styles.container}>
			<PressFilterContext value={pressFilter}>{children}</PressFilterContext>
		</View>
	);
}

const styles = StyleSheet.create({
	container: { flex: 1 },
});
