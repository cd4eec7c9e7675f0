import type { Hobby, Session } from "@whittle/contract/records";
import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Button from "@/components/Button";
import ListCard from "@/components/ListCard";
import PastDateRow from "@/components/PastDateRow";
import Sheet from "@/components/sheet/Sheet";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useCompleteSession } from "@/hooks/useCompleteSession";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { reopenSession, setPracticeDate } from "@/store/actions/completionActions";
import { selectExceedsMaxDuration } from "@/store/selectors/sessionSelectors";
import { SPACING } from "@/theme/metrics";
import { useDurationDraft } from "../hooks/useDurationDraft";
import DeleteSessionButton from "./DeleteSessionButton";
import DurationEditor from "./DurationEditor";
import NoteField from "./NoteField";
import RecordCaption from "./RecordCaption";
import SessionJournal from "./SessionJournal";
import SoundColumn from "./SoundColumn";
import StopwatchCard from "./StopwatchCard";

type Props = { session: Session; hobby: Hobby; shouldPromptForDuration: boolean };

export default function RecordSheet({ session, hobby, shouldPromptForDuration }: Props): ReactNode {
	const closeScreen = useCloseScreen();
	const { ambientPlayer } = useRuntime();
	const store = useUserStore();
	const completeSession = useCompleteSession();
	const draft = useDurationDraft(session.id, shouldPromptForDuration);
	const isDone = session.status === "done";

	useEffect(() => ambientPlayer.stopIfPreferred, [ambientPlayer]);

	function handleDonePress(): void {
		if (!draft.submitDraft()) {
			return;
		}
		if (selectExceedsMaxDuration(store.getState(), session.id, store.getNow())) {
			return draft.setText("");
		}
		completeSession(session, hobby);
		closeScreen();
	}

	const footer = isDone ? (
		<Button
			variant="tonal"
			icon="arrow-undo-outline"
			label={getText("record.reopen")}
			onPress={() => reopenSession(store, session.id)}
		/>
	) : (
		<Button icon="checkmark" label={getText("sessionActions.markDone")} onPress={handleDonePress} />
	);

	return (
		<Sheet
			hobby={hobby}
			title={hobby.name}
			caption={<RecordCaption session={session} />}
			headerButton={<DeleteSessionButton sessionId={session.id} />}
			footer={footer}
		>
			<View style={styles.timerRow}>
				{draft.text === null ? (
					<StopwatchCard session={session} onEdit={() => draft.setText("")} />
				) : (
					<DurationEditor sessionId={session.id} draft={draft} />
				)}
				<SoundColumn />
			</View>
			{isDone && session.practiceDate !== null && (
				<ListCard>
					<PastDateRow
						label={getText("record.practiceDate")}
						date={session.practiceDate}
						onChange={(date) => setPracticeDate(store, session.id, date)}
					/>
				</ListCard>
			)}
			<NoteField session={session} />
			<SessionJournal sessionId={session.id} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	timerRow: { flexDirection: "row", gap: SPACING.sm },
});
