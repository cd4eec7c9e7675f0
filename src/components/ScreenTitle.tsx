import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import AppText from "./AppText";

/** "Progress" then fits beside its button on a phone that is 320 pt wide. */
const MAX_TITLE_FONT_SCALE = 1.15;

type Props = { title: string; overline?: string; trailing?: ReactNode };

export default function ScreenTitle({ title, overline, trailing }: Props): ReactNode {
	return (
		<View style={styles.row}>
			<View style={styles.text}>
				{overline ? (
					<AppText variant="caption" color="textMuted">
						{overline}
					</AppText>
				) : null}
				<AppText
					role="heading"
					variant="screenTitle"
					maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
					numberOfLines={1}
					adjustsFontSizeToFit
				>
					{title}
				</AppText>
			</View>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		minHeight: 60,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	text: { flex: 1 },
});
