import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { FadeIn, FadeOut } from "react-native-reanimated";
import AppText from "@/components/AppText";
import Card from "@/components/Card";
import PeriodPager from "@/components/PeriodPager";
import { addWeeks } from "@/domain/calendar/calendarDate";
import type { ChartDay } from "@/domain/progress/buildWeekChart";
import type { WeekComparison } from "@/domain/progress/compareWithPreviousWeek";
import { sumDurationSec } from "@/domain/progress/practice";
import { useToday } from "@/hooks/useUserStore";
import { formatRelativeWeek, formatWeekRange } from "@/i18n/formatDate";
import { formatDuration } from "@/i18n/formatDuration";
import { getText } from "@/i18n/getText";
import { SPACING } from "@/theme/metrics";
import { formatSessionCounts } from "../../utils/formatSessionCounts";
import DayBar from "./DayBar";
import WeekComparisonRow from "./WeekComparisonRow";

const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const FADE_DURATION_MS = 160;

type Props = {
	weekStartDate: CalendarDate;
	days: readonly ChartDay[];
	comparison: WeekComparison;
	hobbies: readonly Hobby[];
	onWeekChange: (weekStartDate: CalendarDate) => void;
};

export default function WeekChartCard({
	weekStartDate,
	days,
	comparison,
	hobbies,
	onWeekChange,
}: Props): ReactNode {
	const today = useToday();
	const sessions = days.flatMap((day) => day.sessions);
	const maxSec = Math.max(...days.map(({ totalSec }) => totalSec ?? 0));
	const hasNext = addWeeks(weekStartDate, 1) <= today;

	function handlePage(offset: -1 | 1): void {
		if (offset < 0 || hasNext) {
			onWeekChange(addWeeks(weekStartDate, offset));
		}
	}

	// A swipe to the left goes to the previous week, like the left arrow.
	const swipeGesture = Gesture.Pan()
		.withTestId("week-swipe")
		.runOnJS(true)
		.activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
		.onEnd(({ translationX }, isCompleted) => {
			if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
				handlePage(translationX < 0 ? -1 : 1);
			}
		});

	return (
		<GestureDetector gesture={swipeGesture}>
			<View collapsable={false}>
				<Card style={styles.card}>
					<PeriodPager
						title={formatRelativeWeek(weekStartDate, today)}
						caption={formatWeekRange(weekStartDate, today)}
						previousLabel={getText("calendar.previousWeek")}
						nextLabel={getText("calendar.nextWeek")}
						hasNext={hasNext}
						onPage={handlePage}
					/>
					<Animated.View
						key={weekStartDate}
						entering={FadeIn.duration(FADE_DURATION_MS)}
						exiting={FadeOut.duration(FADE_DURATION_MS)}
					>
						<AppText testID="week-total" variant="screenTitle" isCompact>
							{formatDuration(sumDurationSec(sessions))}
						</AppText>
						<AppText variant="caption" color="textMuted">
							{formatSessionCounts(sessions)}
						</AppText>
						<View style={styles.bars}>
							{days.map((day) => (
								<DayBar
									key={day.date}
									day={day}
									hobbies={hobbies}
									maxSec={maxSec}
									isToday={day.date === today}
								/>
							))}
							{sessions.length === 0 && (
								<AppText variant="detail" color="textMuted" isCentered style={styles.emptyMessage}>
									{getText("chart.noSessions")}
								</AppText>
							)}
						</View>
					</Animated.View>
					<WeekComparisonRow comparison={comparison} />
				</Card>
			</View>
		</GestureDetector>
	);
}

const styles = StyleSheet.create({
	card: { gap: SPACING.md },
	emptyMessage: { position: "absolute", top: "35%", width: "100%" },
	bars: { flexDirection: "row" },
});
