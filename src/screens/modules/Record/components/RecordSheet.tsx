import { useNavigation } from "@react-navigation/native";
import type { Hobby } from "@whittle/contract/records";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import IconButton from "@/components/IconButton";
import LastTimeNote from "@/components/LastTimeNote";
import Sheet from "@/components/sheet/Sheet";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { markSessionOpen } from "@/store/actions/sessionActions";
import { SPACING } from "@/theme/metrics";
import { useDurationDraft } from "../hooks/useDurationDraft";
import type { SessionSummary } from "../utils/selectSessionSummary";
import AttachButtons from "./AttachButtons";
import DoneButton from "./DoneButton";
import DoneDuration from "./DoneDuration";
import DoneMedia from "./DoneMedia";
import DurationEditor from "./DurationEditor";
import MediaStrip from "./MediaStrip";
import NoteField from "./NoteField";
import RecordCaption from "./RecordCaption";
import SoundColumn from "./SoundColumn";
import StopwatchCard from "./StopwatchCard";

type Props = { session: SessionSummary; hobby: Hobby; initialDurationText: string | null };

export default function RecordSheet({ session, hobby, initialDurationText }: Props): ReactNode {
	const navigation = useNavigation();
	const store = useUserStore();
	const sessionId = session.id;
	const draft = useDurationDraft(sessionId, initialDurationText);
	const isDone = session.status === "done";

	useEffect(() => {
		const markClosed = markSessionOpen(store, sessionId);
		return () => markClosed();
	}, [store, sessionId]);

	return (
		<Sheet
			hobby={hobby}
			title={hobby.name}
			caption={<RecordCaption session={session} />}
			headerButton={
				<IconButton
					variant="muted"
					icon="ellipsis-horizontal"
					label={getText("record.menu")}
					onPress={() => navigation.navigate("SessionMenu", { sessionId })}
				/>
			}
			footer={!isDone && <DoneButton sessionId={sessionId} hobby={hobby} draft={draft} />}
		>
			{isDone ? (
				<>
					<DoneDuration session={session} draft={draft} />
					<DoneMedia sessionId={sessionId} color={hobby.color} />
				</>
			) : (
				<>
					<View style={styles.timerRow}>
						<View style={styles.timer}>
							{draft.text === null ? (
								<StopwatchCard session={session} onEdit={() => draft.setText("")} />
							) : (
								<DurationEditor sessionId={sessionId} draft={draft} />
							)}
						</View>
						<SoundColumn />
					</View>
					<LastTimeNote hobby={hobby} sessionId={sessionId} />
					<MediaStrip sessionId={sessionId} />
				</>
			)}
			<NoteField sessionId={sessionId} />
			<AttachButtons sessionId={sessionId} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	timerRow: { flexDirection: "row", gap: SPACING.sm },
	timer: { flex: 1 },
});
