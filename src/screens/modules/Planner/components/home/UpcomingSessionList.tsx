import { type ReactNode, useCallback, useState } from "react";
import { SectionList, StyleSheet } from "react-native";
import { listDates } from "@/domain/calendar/calendarDate";
import { getUpcomingRange } from "@/domain/planning/planWindow";
import { getDisplayDate } from "@/domain/records";
import { useToday, useUserState } from "@/hooks/useUserStore";
import { selectUpcomingSessions } from "@/store/selectors/planSelectors";
import { SPACING } from "@/theme/metrics";
import DayHeader from "./DayHeader";
import MissedSessions from "./MissedSessions";
import SessionCard from "./SessionCard";

/** Lets the last card scroll clear of the floating button. */
const BOTTOM_PADDING = 96;
const INITIAL_ROW_COUNT = 32;

export default function UpcomingSessionList(): ReactNode {
	const today = useToday();
	const sessions = useUserState(selectUpcomingSessions);
	const [expandedSessionId, setExpandedSessionId] = useState<string | null>(null);

	const handleToggle = useCallback((sessionId: string) => {
		setExpandedSessionId((currentId) => (currentId === sessionId ? null : sessionId));
	}, []);

	const { startDate, endDate } = getUpcomingRange(today);
	const sections = listDates(startDate, endDate).map((date) => ({
		key: date,
		data: sessions.filter((session) => getDisplayDate(session) === date),
	}));

	return (
		<SectionList
			sections={sections}
			initialNumToRender={INITIAL_ROW_COUNT}
			stickySectionHeadersEnabled={false}
			ListHeaderComponent={MissedSessions}
			renderSectionHeader={({ section }) => (
				<DayHeader date={section.key} today={today} isRestDay={section.data.length === 0} />
			)}
			renderItem={({ item }) => (
				<SessionCard
					session={item}
					isExpanded={item.id === expandedSessionId}
					onToggle={handleToggle}
				/>
			)}
			contentContainerStyle={styles.content}
		/>
	);
}

const styles = StyleSheet.create({
	content: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom: BOTTOM_PADDING },
});
