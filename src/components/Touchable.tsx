import type { ReactNode } from "react";
import {
	type GestureResponderEvent,
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";
import { usePressFilter } from "./press/usePressFilter";

type Props = Omit<PressableProps, "style"> & {
	/** Set for a control that users tap several times in a row, such as a stepper or a pager. */
	isRepeatable?: boolean;
	style?: StyleProp<ViewStyle>;
};

/** A button that shows its pressed and disabled states, and acts once on a double tap. */
export default function Touchable({
	isRepeatable = false,
	style,
	onPress,
	...pressableProps
}: Props): ReactNode {
	const pressFilter = usePressFilter();

	function handlePress(event: GestureResponderEvent): void {
		if (pressFilter.acceptPress({ isRepeatable })) {
			onPress?.(event);
		}
	}

	return (
		<Pressable
			role="button"
			{...pressableProps}
			onPress={handlePress}
			style={({ pressed }) => [
				style,
				pressed && styles.pressed,
				pressableProps.disabled && styles.disabled,
			]}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.6 },
	disabled: { opacity: 0.4 },
});
