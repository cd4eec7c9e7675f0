import type { ReactNode } from "react";
import MissingSessionSheet from "@/components/sheet/MissingSessionSheet";
import { useUserState } from "@/hooks/useUserStore";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { selectSession } from "@/store/selectors/sessionSelectors";
import type { ScreenProps } from "@/types/navigation";
import RecordSheet from "../components/RecordSheet";

export default function RecordScreen({ route }: ScreenProps<"Record">): ReactNode {
	const { sessionId, shouldPromptForDuration = false } = route.params;
	const session = useUserState((state) => selectSession(state, sessionId));
	const hobby = useUserState((state) => session && selectHobby(state, session.hobbyId));
	if (!session || !hobby) {
		return <MissingSessionSheet />;
	}
	return (
		<RecordSheet
			key={sessionId}
			session={session}
			hobby={hobby}
			shouldPromptForDuration={shouldPromptForDuration}
		/>
	);
}
