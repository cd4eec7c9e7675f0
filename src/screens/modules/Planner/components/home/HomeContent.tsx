import { type ReactNode, useCallback, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import ScrollContent from "@/components/ScrollContent";
import { selectBacklog } from "@/store/selectors/backlogSelectors";
import { selectAgenda } from "@/store/selectors/homeSelectors";
import type { UserState } from "@/store/userStore";
import { SPACING } from "@/theme/metrics";
import type { BottomOverlap } from "../../hooks/useBottomOverlap";
import { ADD_BUTTON_CLEARANCE } from "./AddHobbyButton";
import BacklogCards from "./BacklogCards";
import RunningStopwatch from "./RunningStopwatch";
import TodayCards from "./TodayCards";
import UpcomingDays from "./UpcomingDays";

/** Lets the last row scroll clear of the floating button and of a toast above it. */
const BOTTOM_PADDING = 2 * ADD_BUTTON_CLEARANCE;

type Props = { state: UserState; streakDays: number; cardOverlap: BottomOverlap };

export default function HomeContent({ state, streakDays, cardOverlap }: Props): ReactNode {
	const agenda = useMemo(() => selectAgenda(state), [state]);
	const backlog = useMemo(() => selectBacklog(state), [state]);
	const [expandedSessionId, setExpandedSessionId] = useState<string | null>(null);
	const { runningEntry } = agenda;
	// Only the first card is sure to be on the screen, so any other running stopwatch gets a banner.
	const firstCardEntry = agenda.tonightEntries[0] ?? agenda.todayEntries[0];

	const handleToggle = useCallback((sessionId: string) => {
		setExpandedSessionId((currentId) => (currentId === sessionId ? null : sessionId));
	}, []);

	return (
		<>
			{runningEntry && runningEntry !== firstCardEntry && <RunningStopwatch entry={runningEntry} />}
			<ScrollContent {...cardOverlap.scrollViewProps} style={styles.content}>
				<View onLayout={cardOverlap.handleBlockLayout} style={styles.cards}>
					<BacklogCards backlog={backlog} />
					<TodayCards
						agenda={agenda}
						streakDays={streakDays}
						hasPrimaryAction={!backlog.absence && backlog.moves.length === 0}
						expandedSessionId={expandedSessionId}
						onToggle={handleToggle}
					/>
				</View>
				<UpcomingDays
					days={agenda.laterDays}
					expandedSessionId={expandedSessionId}
					onToggle={handleToggle}
				/>
			</ScrollContent>
		</>
	);
}

const styles = StyleSheet.create({
	content: { paddingBottom: BOTTOM_PADDING },
	cards: { gap: SPACING.sm },
});
