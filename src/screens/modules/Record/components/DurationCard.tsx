import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import Button from "@/components/Button";
import Card from "@/components/Card";
import WeekChartLink from "@/components/WeekChartLink";
import { formatDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { ROW_GAP, SPACING } from "@/theme/metrics";
import type { SessionSummary } from "../utils/selectSessionSummary";

type Props = { session: SessionSummary; onEdit: () => void };

export default function DurationCard({ session, onEdit }: Props): ReactNode {
	const { hobbyId, practiceDate, durationSec, durationSource, replacedDurationSec } = session;
	return (
		<Card style={styles.card}>
			<View style={styles.text}>
				<AppText variant="caption" color="textMuted">
					{getText(`record.source.${durationSource ?? "none"}`)}
				</AppText>
				{durationSec === null ? (
					<View style={styles.untimedRow}>
						<AppText aria-hidden variant="title" color="textMuted" isCompact style={styles.value}>
							{formatDuration(null)}
						</AppText>
						<AppText variant="detail" color="textMuted" style={styles.text}>
							{getText("record.untimedHint")}
						</AppText>
					</View>
				) : (
					<WeekChartLink hobbyId={hobbyId} date={practiceDate ?? undefined} style={styles.link}>
						<AppText variant="title" isCompact style={styles.value}>
							{formatDuration(durationSec)}
						</AppText>
					</WeekChartLink>
				)}
				{replacedDurationSec !== null && (
					<AppText variant="caption" color="textMuted">
						{getText("record.replacedLength", { duration: formatDuration(replacedDurationSec) })}
					</AppText>
				)}
			</View>
			<Button
				variant="tonal"
				isCompact
				icon="pencil"
				label={getText("record.edit")}
				aria-label={getText("record.editLabel")}
				onPress={onEdit}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: ROW_GAP },
	text: { flex: 1 },
	untimedRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	link: { alignSelf: "flex-start" },
	value: { fontSize: 30, lineHeight: 38 },
});
