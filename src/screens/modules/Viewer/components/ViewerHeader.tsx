import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import IconButton from "@/components/IconButton";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { getText } from "@/i18n/getText";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

type Props = { title: string; caption: string; trailing?: ReactNode };

export default function ViewerHeader({ title, caption, trailing }: Props): ReactNode {
	const closeScreen = useCloseScreen();
	return (
		<View style={styles.row}>
			<IconButton icon="close" label={getText("common.close")} onPress={closeScreen} />
			<View style={styles.text}>
				<AppText role="heading" variant="bodyStrong" isCompact isCentered numberOfLines={1}>
					{title}
				</AppText>
				<AppText variant="caption" color="textMuted" isCompact isCentered numberOfLines={1}>
					{caption}
				</AppText>
			</View>
			<View style={styles.trailing}>{trailing}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
	},
	text: { flex: 1 },
	trailing: { width: TOUCH_TARGET_SIZE },
});
