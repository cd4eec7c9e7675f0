import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Banner from "@/components/Banner";
import { ROW_GAP, SPACING } from "@/theme/metrics";

type Props = { note: string; syncError: string | undefined };

/** Its height is fixed, so that the picture keeps its size from page to page. */
export default function ViewerNote({ note, syncError }: Props): ReactNode {
	return (
		<View style={styles.area}>
			<ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
				{syncError !== undefined && <Banner icon="cloud-offline-outline" message={syncError} />}
				<AppText variant="detail">{note}</AppText>
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create({
	area: { height: "13%" },
	content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingVertical: ROW_GAP },
});
