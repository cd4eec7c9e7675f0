import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Icon, { type IconName } from "@/components/Icon";
import { ROW_GAP, SPACING } from "@/theme/metrics";

type Props = { value: string; label: string; icon?: IconName };

/** A value over its label. With an icon, it is larger. */
export default function MetricCard({ value, label, icon }: Props): ReactNode {
	return (
		<Card style={[styles.card, !icon && styles.compactCard]}>
			<View style={styles.valueRow}>
				{icon && <Icon name={icon} size={20} color="primary" />}
				<AppText variant={icon ? "title" : "section"} style={styles.value}>
					{value}
				</AppText>
			</View>
			<AppText variant="caption" color="textMuted">
				{label}
			</AppText>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, paddingVertical: ROW_GAP },
	compactCard: { paddingLeft: ROW_GAP, paddingRight: SPACING.xs },
	valueRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	value: { flexShrink: 1 },
});
