import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import DarkScreenHeader from "@/components/DarkScreenHeader";
import { TOUCH_TARGET_SIZE } from "@/theme/metrics";

type Props = { title: string; caption: string; trailing?: ReactNode };

export default function ViewerHeader({ title, caption, trailing }: Props): ReactNode {
	return (
		<DarkScreenHeader>
			<View style={styles.text}>
				<AppText role="heading" variant="bodyStrong" isCompact isCentered numberOfLines={1}>
					{title}
				</AppText>
				<AppText variant="caption" color="textMuted" isCompact isCentered numberOfLines={1}>
					{caption}
				</AppText>
			</View>
			<View style={styles.trailing}>{trailing}</View>
		</DarkScreenHeader>
	);
}

const styles = StyleSheet.create({
	text: { flex: 1 },
	trailing: { width: TOUCH_TARGET_SIZE },
});
