import type { ReactNode } from "react";
import { View } from "react-native";
import AppText from "@/components/AppText";
import Touchable from "@/components/Touchable";
import { createThemedStyles } from "@/theme/createThemedStyles";
import { RADIUS, TOUCH_TARGET_SIZE } from "@/theme/metrics";

type Props = {
	role: "radio" | "checkbox";
	label: string;
	text: string;
	isSelected: boolean;
	onPress: () => void;
};

export default function RoundOption({ role, label, text, isSelected, onPress }: Props): ReactNode {
	const styles = useStyles();
	return (
		<Touchable
			role={role}
			aria-label={label}
			aria-checked={isSelected}
			onPress={onPress}
			style={styles.target}
		>
			<View style={[styles.circle, isSelected && styles.selected]}>
				<AppText variant="bodyStrong" color={isSelected ? "onPrimary" : "text"} isCompact>
					{text}
				</AppText>
			</View>
		</Touchable>
	);
}

const useStyles = createThemedStyles((colors) => ({
	target: { flex: 1, alignItems: "center", justifyContent: "center", minHeight: TOUCH_TARGET_SIZE },
	circle: {
		alignItems: "center",
		justifyContent: "center",
		width: "88%",
		aspectRatio: 1,
		borderRadius: RADIUS.full,
		backgroundColor: colors.fill,
	},
	selected: { backgroundColor: colors.primary },
}));
