import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { formatDate } from "@/i18n/formatDate";

type Props = { date: CalendarDate; isHighlighted: boolean };

export default function DayLabel({ date, isHighlighted }: Props): ReactNode {
	return (
		<View style={styles.label}>
			<AppText variant="caption" color={isHighlighted ? "primary" : "textMuted"} isCompact>
				{formatDate(date, "weekdayInitial")}
			</AppText>
			<AppText variant="bodyStrong" color={isHighlighted ? "primary" : "text"} isCompact>
				{formatDate(date, "day")}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	label: { alignItems: "center" },
});
