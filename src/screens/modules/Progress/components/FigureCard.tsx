import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import Icon, { type IconName } from "@/components/Icon";
import WeekChartLink from "@/components/WeekChartLink";
import { ROW_GAP, SPACING } from "@/theme/metrics";

type Props = { value: string; label: string; icon?: IconName; isTime?: boolean; hobbyId?: string };

export default function FigureCard({ value, label, icon, isTime, hobbyId }: Props): ReactNode {
	const card = (
		<Card accessible={!isTime} style={styles.card}>
			<View style={styles.valueRow}>
				{icon && <Icon name={icon} size={20} color="primary" />}
				<AppText variant={icon ? "title" : "section"} style={styles.grow}>
					{value}
				</AppText>
				{isTime && <Icon name="chevron-forward" size={14} />}
			</View>
			<AppText variant="caption" color="textMuted">
				{label}
			</AppText>
		</Card>
	);
	return isTime ? (
		<WeekChartLink hobbyId={hobbyId} style={styles.grow}>
			{card}
		</WeekChartLink>
	) : (
		card
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, padding: ROW_GAP },
	grow: { flexGrow: 1 },
	valueRow: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
