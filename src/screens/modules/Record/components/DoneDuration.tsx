import { type ReactNode, useState } from "react";
import ButtonRow from "@/components/ButtonRow";
import ListCard from "@/components/ListCard";
import PastDateRow from "@/components/PastDateRow";
import { useUndoToast } from "@/hooks/useUndoToast";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { clearDuration, setPracticeDate } from "@/store/actions/completionActions";
import { runWithUndo } from "@/store/actions/runWithUndo";
import type { DurationDraft } from "../hooks/useDurationDraft";
import type { SessionSummary } from "../utils/selectSessionSummary";
import DurationCard from "./DurationCard";
import DurationEditor from "./DurationEditor";
import StopwatchCard from "./StopwatchCard";

type Props = { session: SessionSummary; draft: DurationDraft };

/** A done session's duration. Edit expands it to controls that store each correction at once. */
export default function DoneDuration({ session, draft }: Props): ReactNode {
	const store = useUserStore();
	const showUndoToast = useUndoToast();
	const [isEditing, setIsEditing] = useState(false);

	function handleClearPress(): void {
		const undoClear = runWithUndo(store, () => clearDuration(store, session.id));
		showUndoToast(getText("record.lengthCleared"), undoClear);
	}

	if (draft.text !== null) {
		return <DurationEditor sessionId={session.id} draft={draft} />;
	}
	if (!isEditing) {
		return <DurationCard session={session} onEdit={() => setIsEditing(true)} />;
	}
	return (
		<>
			<StopwatchCard session={session} onEdit={draft.requestDuration} />
			{session.practiceDate !== null && (
				<ListCard>
					<PastDateRow
						label={getText("record.practiceDate")}
						date={session.practiceDate}
						onChange={(date) => setPracticeDate(store, session.id, date)}
					/>
				</ListCard>
			)}
			<ButtonRow
				buttons={[
					{
						label: getText("record.clearLength"),
						isDisabled: session.durationSec === null,
						onPress: handleClearPress,
					},
					{
						label: getText("record.finishEditing"),
						variant: "primary",
						onPress: () => setIsEditing(false),
					},
				]}
			/>
		</>
	);
}
