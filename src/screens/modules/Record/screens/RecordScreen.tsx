import type { ReactNode } from "react";
import MissingSessionSheet from "@/components/sheet/MissingSessionSheet";
import { useUserState } from "@/hooks/useUserStore";
import { selectSessionHobby } from "@/store/selectors/sessionSelectors";
import type { ScreenProps } from "@/types/navigation";
import RecordSheet from "../components/RecordSheet";
import { selectSessionSummary } from "../utils/selectSessionSummary";

export default function RecordScreen({ route }: ScreenProps<"Record">): ReactNode {
	const { sessionId, shouldPromptForDuration = false, durationText = "" } = route.params;
	const session = useUserState((state) => selectSessionSummary(state, sessionId));
	const hobby = useUserState((state) => selectSessionHobby(state, sessionId));
	if (!session || !hobby) {
		return <MissingSessionSheet />;
	}
	return (
		<RecordSheet
			key={sessionId}
			session={session}
			hobby={hobby}
			initialDurationText={shouldPromptForDuration ? durationText : null}
		/>
	);
}
