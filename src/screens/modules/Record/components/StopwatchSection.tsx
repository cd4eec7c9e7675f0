import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "@/theme/metrics";
import type { DurationDraft } from "../hooks/useDurationDraft";
import { useStopSoundOnUnmount } from "../hooks/useStopSoundOnUnmount";
import type { SessionSummary } from "../utils/selectSessionSummary";
import DurationEditor from "./DurationEditor";
import SoundColumn from "./SoundColumn";
import StopwatchCard from "./StopwatchCard";

type Props = { session: SessionSummary; draft: DurationDraft };

/** The stopwatch beside the sounds. The duration editor replaces both while it is open. */
export default function StopwatchSection({ session, draft }: Props): ReactNode {
	useStopSoundOnUnmount();
	if (draft.text !== null) {
		return <DurationEditor sessionId={session.id} draft={draft} />;
	}
	return (
		<View style={styles.row}>
			<View style={styles.stopwatch}>
				<StopwatchCard session={session} onEdit={draft.requestDuration} />
			</View>
			<SoundColumn />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm },
	stopwatch: { flex: 1 },
});
