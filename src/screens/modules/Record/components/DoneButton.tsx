import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useCompleteSession } from "@/hooks/useCompleteSession";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectExceedsMaxDuration, selectSession } from "@/store/selectors/sessionSelectors";
import type { DurationDraft } from "../hooks/useDurationDraft";

type Props = { sessionId: string; hobby: Hobby; draft: DurationDraft };

/** Completes the session and closes the sheet, unless the duration needs a correction first. */
export default function DoneButton({ sessionId, hobby, draft }: Props): ReactNode {
	const store = useUserStore();
	const closeScreen = useCloseScreen();
	const completeSession = useCompleteSession();

	function handlePress(): void {
		const isDraftValid = draft.submitDraft();
		const session = selectSession(store.getState(), sessionId);
		if (!isDraftValid || !session) {
			return;
		}
		if (selectExceedsMaxDuration(store.getState(), sessionId, store.getNow())) {
			draft.requestDuration();
			return;
		}
		completeSession(session, hobby);
		closeScreen();
	}

	return <Button icon="checkmark" label={getText("record.done")} onPress={handlePress} />;
}
