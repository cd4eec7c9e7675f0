import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import { formatDate } from "@/i18n/formatDate";

type Props = { date: CalendarDate | null };

/** The first column of "Coming up". It keeps its width when `date` is null. */
export default function DateColumn({ date }: Props): ReactNode {
	return (
		<View style={styles.column}>
			{date !== null && (
				<>
					<AppText variant="caption" color="textMuted" isCompact>
						{formatDate(date, "shortWeekday")}
					</AppText>
					<AppText variant="bodyStrong" isCompact style={styles.day}>
						{formatDate(date, "day")}
					</AppText>
				</>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	column: { alignItems: "center", width: 36 },
	day: { marginTop: -2 },
});
