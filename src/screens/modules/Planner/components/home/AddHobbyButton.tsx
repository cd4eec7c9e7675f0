import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import IconButton from "@/components/IconButton";
import { getText } from "@/i18n/getText";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";

const SIZE = 52;
/** Every checkbox and chevron of Home scrolls in this column, so the button stays left of it. */
const CONTROL_COLUMN_WIDTH = 54;

/** The height of the area at the bottom of the screen that the button covers. */
export const ADD_BUTTON_CLEARANCE = SIZE + SPACING.lg;

export default function AddHobbyButton(): ReactNode {
	const navigation = useNavigation();
	return (
		<IconButton
			icon="add"
			variant="inverse"
			size={SIZE}
			label={getText("hobby.add")}
			onPress={() => navigation.navigate("HobbyEditor")}
			style={styles.button}
		/>
	);
}

const styles = StyleSheet.create({
	button: {
		alignSelf: "flex-end",
		marginRight: CONTROL_COLUMN_WIDTH,
		borderRadius: RADIUS.card,
		boxShadow: FLOATING_SHADOW,
	},
});
