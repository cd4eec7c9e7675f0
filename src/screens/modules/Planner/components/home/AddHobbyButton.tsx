import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import IconButton from "@/components/IconButton";
import { getText } from "@/i18n/getText";
import { FLOATING_SHADOW, RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

const FLOATING_SIZE = 52;
/** The height of the area at the bottom of the screen that the floating button covers. */
export const ADD_BUTTON_CLEARANCE = FLOATING_SIZE + SPACING.lg;

type Props = { isFloating: boolean };

export default function AddHobbyButton({ isFloating }: Props): ReactNode {
	const navigation = useNavigation();
	return (
		<Animated.View entering={FadeIn.duration(160)} style={isFloating && styles.corner}>
			<IconButton
				icon="add"
				variant="inverse"
				size={isFloating ? FLOATING_SIZE : TOUCH_TARGET_SIZE}
				label={getText("hobby.add")}
				onPress={() => navigation.navigate("HobbyEditor")}
				style={isFloating ? styles.floatingButton : styles.headerButton}
			/>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	corner: { alignSelf: "flex-end" },
	floatingButton: { borderRadius: RADIUS.card, boxShadow: FLOATING_SHADOW },
	headerButton: { borderRadius: RADIUS.field },
});
