import type { ReactNode } from "react";
import {
	Pressable,
	type PressableProps,
	type StyleProp,
	StyleSheet,
	type ViewStyle,
} from "react-native";

type Props = Omit<PressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** A Pressable with the button role that shows its pressed and disabled states. */
export default function Touchable({ style, ...pressableProps }: Props): ReactNode {
	return (
		<Pressable
			role="button"
			{...pressableProps}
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
