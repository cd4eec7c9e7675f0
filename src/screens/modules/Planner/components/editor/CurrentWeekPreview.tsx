import type { Hobby } from "@whittle/contract/records";
import isEqual from "lodash/isEqual";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import AppText from "@/components/AppText";
import SessionMark from "@/components/SessionMark";
import { getWeekday, getWeekStartDate, listWeekDates } from "@/domain/calendar/calendarDate";
import { getWeekRange } from "@/domain/calendar/dateRange";
import { getDisplayDate } from "@/domain/records";
import { formatWeekdays } from "@/i18n/formatHobby";
import { getText } from "@/i18n/getText";
import { selectVisibleEntries } from "@/store/selectors/planSelectors";
import type { UserState } from "@/store/userStore";
import { SPACING } from "@/theme/metrics";
import PreviewNote from "./PreviewNote";

type Props = { hobby: Hobby; previewState: UserState };

/** Shows the hobby's current week, unless it has the same days as every later week. */
export default function CurrentWeekPreview({ hobby, previewState }: Props): ReactNode {
	const weekStartDate = getWeekStartDate(previewState.today);
	const dates = listWeekDates(weekStartDate);
	const entries = selectVisibleEntries(previewState, getWeekRange(weekStartDate)).filter(
		({ session }) => session.hobbyId === hobby.id,
	);
	const statesByDate = new Map(
		entries.map(({ session, state }) => [getDisplayDate(session), state]),
	);
	const weekdays = dates.filter((date) => statesByDate.has(date)).map(getWeekday);

	if (isEqual(weekdays, hobby.weekdays)) {
		return null;
	}
	if (weekdays.length === 0) {
		return <PreviewNote icon="calendar-outline" message={getText("editor.emptyCurrentWeek")} />;
	}
	return (
		<View style={styles.section}>
			<AppText variant="caption" color="textMuted">
				{getText("editor.currentWeek", { weekdays: formatWeekdays(weekdays) })}
			</AppText>
			<View aria-hidden style={styles.row}>
				{dates.map((date) => (
					<View key={date} style={styles.cell}>
						<SessionMark hobby={hobby} state={statesByDate.get(date)} />
					</View>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	section: { gap: SPACING.sm, paddingTop: SPACING.xs },
	row: { flexDirection: "row", alignItems: "center" },
	cell: { flex: 1, alignItems: "center" },
});
