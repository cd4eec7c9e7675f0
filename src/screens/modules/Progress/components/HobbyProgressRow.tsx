import { useNavigation } from "@react-navigation/native";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HobbyRow from "@/components/HobbyRow";
import Icon from "@/components/Icon";
import type { ProgressSummary } from "@/domain/progress/summarizeProgress";
import { formatTotalDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import DurationPill from "./DurationPill";

type Props = { hobby: Hobby; summary: ProgressSummary };

export default function HobbyProgressRow({ hobby, summary }: Props): ReactNode {
	const navigation = useNavigation();
	const streak = summary.streaks.byHobbyId.get(hobby.id);
	const count = streak?.currentStreakDays ?? 0;
	return (
		<HobbyRow
			hobby={hobby}
			caption={
				hobby.archived
					? getText("plan.paused")
					: getText("progress.bestStreak", { count: streak?.longestStreakDays ?? 0 })
			}
			onPress={() => navigation.navigate("HobbyDetail", { hobbyId: hobby.id })}
			trailing={
				<View style={styles.row}>
					<View
						accessible
						aria-label={getText("progress.streakValue", { count })}
						style={[styles.row, styles.streak]}
					>
						<Icon
							name={count > 0 ? "flame" : "flame-outline"}
							size={16}
							customColor={hobby.color}
						/>
						<AppText variant="bodyStrong" isCompact>
							{count}
						</AppText>
					</View>
					<DurationPill
						text={formatTotalDuration(summary.totalSecByHobbyId.get(hobby.id) ?? null)}
						hobbyId={hobby.id}
					/>
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	streak: { minWidth: 46 },
});
