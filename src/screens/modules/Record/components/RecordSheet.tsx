import { useNavigation } from "@react-navigation/native";
import type { Hobby } from "@whittle/contract/records";
import { type ReactNode, useEffect } from "react";
import IconButton from "@/components/IconButton";
import LastTimeNote from "@/components/LastTimeNote";
import Sheet from "@/components/sheet/Sheet";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { markSessionOpen } from "@/store/actions/sessionActions";
import { useDurationDraft } from "../hooks/useDurationDraft";
import type { SessionSummary } from "../utils/selectSessionSummary";
import AttachButtons from "./AttachButtons";
import DoneButton from "./DoneButton";
import DoneDuration from "./DoneDuration";
import DoneMedia from "./DoneMedia";
import MediaStrip from "./MediaStrip";
import NoteField from "./NoteField";
import RecordCaption from "./RecordCaption";
import StopwatchSection from "./StopwatchSection";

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
					<StopwatchSection session={session} draft={draft} />
					<LastTimeNote hobby={hobby} sessionId={sessionId} />
					<MediaStrip sessionId={sessionId} />
				</>
			)}
			<NoteField sessionId={sessionId} />
			<AttachButtons sessionId={sessionId} />
		</Sheet>
	);
}
