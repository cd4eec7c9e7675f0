import { useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import isEqual from "lodash/isEqual";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import HobbyIcon from "@/components/HobbyIcon";
import Icon from "@/components/Icon";
import Touchable from "@/components/Touchable";
import { getWeekday } from "@/domain/calendar/calendarDate";
import { isEmptyWeek, isGoalMet } from "@/domain/planning/classifySessions";
import { formatDate } from "@/i18n/formatDate";
import { formatSchedule } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import type { GridRow } from "@/store/selectors/planGridSelectors";
import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";
import { joinLabel } from "../../utils/formatLabel";
import { formatProgress } from "../../utils/formatProgress";
import PlanCell from "./PlanCell";

type Props = { row: GridRow };

function HobbyWeekRow({ row: { hobby, progress, cells, substitutions } }: Props): ReactNode {
	const navigation = useNavigation();
	const isMet = isGoalMet(progress);
	const progressText = isEmptyWeek(progress) ? null : formatProgress(progress);
	const editLabel = getText("plan.editHobby", {
		name: hobby.name,
		schedule: formatSchedule(hobby),
	});

	function formatDay(date: CalendarDate): string {
		const isInWeek = cells.some((cell) => cell.date === date);
		return formatDate(date, isInWeek ? "weekday" : "shortDate");
	}

	return (
		<View style={styles.row}>
			<Touchable
				aria-label={joinLabel(editLabel, progressText)}
				onPress={() => navigation.navigate("HobbyEditor", { hobbyId: hobby.id })}
				style={styles.header}
			>
				<HobbyIcon icon={hobby.icon} color={hobby.color} size={20} />
				<AppText variant="bodyStrong" style={styles.name}>
					{hobby.name}
				</AppText>
				<View style={styles.progress}>
					{isMet && <Icon name="checkmark-circle" size={15} color="success" />}
					<AppText
						variant={isMet ? "captionStrong" : "caption"}
						color={isMet ? "success" : "textMuted"}
						isCompact
					>
						{progressText}
					</AppText>
					<Icon name="chevron-forward" size={16} />
				</View>
			</Touchable>
			<View style={styles.cells}>
				{cells.map((cell) => (
					<PlanCell key={getWeekday(cell.date)} hobby={hobby} cell={cell} />
				))}
			</View>
			{substitutions.map(({ practiceDate, plannedDate }) => (
				<AppText key={`${practiceDate}/${plannedDate}`} variant="caption" color="textMuted">
					{getText("plan.substitution", {
						practiceDay: formatDay(practiceDate),
						plannedDay: formatDay(plannedDate),
					})}
				</AppText>
			))}
		</View>
	);
}

// Each change of the store builds new rows, most of them equal to the previous ones.
export default memo(HobbyWeekRow, isEqual);

const styles = StyleSheet.create({
	row: { paddingBottom: SPACING.sm },
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.sm,
		minHeight: TOUCH_TARGET_SIZE,
		paddingVertical: SPACING.sm,
	},
	name: { flex: 1 },
	progress: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
	cells: { flexDirection: "row", marginTop: -SPACING.sm },
});
