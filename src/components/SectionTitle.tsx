import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import AppText from "./AppText";

type Props = { title: string; trailing?: ReactNode };

export default function SectionTitle({ title, trailing }: Props): ReactNode {
	return (
		<View style={styles.row}>
			<AppText role="heading" variant="section" style={styles.title}>
				{title}
			</AppText>
			{trailing}
		</View>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		paddingTop: SPACING.sm,
		paddingHorizontal: 2,
	},
	title: { flex: 1 },
});
