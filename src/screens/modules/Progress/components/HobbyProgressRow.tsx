import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HobbyRow from "@/components/HobbyRow";
import Icon from "@/components/Icon";
import { formatTotalDuration } from "@/i18n/formatDuration";
import { formatSchedule } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import type { HobbyProgress } from "@/store/selectors/progressSelectors";
import { SPACING } from "@/theme/metrics";
import DurationPill from "./DurationPill";

type Props = HobbyProgress;

function HobbyProgressRow({ hobby, streakDays, weeksOnGoal, durationSec }: Props): ReactNode {
	const navigation = useNavigation();
	const isOnGoal = weeksOnGoal > 0 && !hobby.archived;
	return (
		<HobbyRow
			hobby={hobby}
			caption={
				isOnGoal ? getText("progress.weeksOnGoal", { count: weeksOnGoal }) : formatSchedule(hobby)
			}
			onPress={() => navigation.navigate("HobbyDetail", { hobbyId: hobby.id })}
			trailing={
				<View style={styles.row}>
					<View
						accessible
						aria-label={getText("progress.streakValue", { count: streakDays })}
						style={styles.streak}
					>
						<Icon
							name={streakDays > 0 ? "flame" : "flame-outline"}
							size={16}
							customColor={hobby.color}
						/>
						<AppText variant="bodyStrong" isCompact>
							{streakDays}
						</AppText>
					</View>
					<DurationPill text={formatTotalDuration(durationSec)} hobbyId={hobby.id} />
				</View>
			}
		/>
	);
}

export default memo(HobbyProgressRow);

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	streak: { flexDirection: "row", alignItems: "center", gap: 2, minWidth: 40 },
});
