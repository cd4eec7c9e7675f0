import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FIXED_COLORS } from "@/theme/colors";
import { SPACING } from "@/theme/metrics";
import AppText from "../AppText";
import Icon, { type IconName } from "../Icon";

type Props = { icon?: IconName; text: string };

export default function OverlayLabel({ icon, text }: Props): ReactNode {
	return (
		<View style={styles.label}>
			{icon && <Icon name={icon} size={11} customColor={FIXED_COLORS.white} />}
			<AppText variant="small" isCompact style={styles.text}>
				{text}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	label: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "flex-start",
		gap: 3,
		maxWidth: "100%",
		paddingHorizontal: 6,
		paddingVertical: 2,
		borderRadius: SPACING.sm,
		backgroundColor: FIXED_COLORS.scrim,
	},
	text: { flexShrink: 1, color: FIXED_COLORS.white },
});
