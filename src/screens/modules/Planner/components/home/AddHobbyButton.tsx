import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";
import IconButton from "@/components/IconButton";
import { getText } from "@/i18n/getText";
import { FLOATING_SHADOW, RADIUS, SHORT_SPRING, SPACING } from "@/theme/metrics";

const SIZE = 52;
const CHECKBOX_COLUMN_WIDTH = 64;

/** The height of the area at the bottom of the screen that the button covers. */
export const ADD_BUTTON_CLEARANCE = SIZE + SPACING.lg;

type Props = {
	/** Moves the button to the left of the cards' checkboxes. */
	isInset: boolean;
};

export default function AddHobbyButton({ isInset }: Props): ReactNode {
	const navigation = useNavigation();
	const insetStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: withSpring(isInset ? -CHECKBOX_COLUMN_WIDTH : 0, SHORT_SPRING) }],
	}));
	return (
		<Animated.View style={[styles.container, insetStyle]}>
			<IconButton
				icon="add"
				variant="inverse"
				size={SIZE}
				label={getText("hobby.add")}
				onPress={() => navigation.navigate("HobbyEditor")}
				style={styles.button}
			/>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	container: { alignSelf: "flex-end" },
	button: { borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
});
