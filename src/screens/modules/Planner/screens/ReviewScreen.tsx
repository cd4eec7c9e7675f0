import type { ReactNode } from "react";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import Sheet from "@/components/sheet/Sheet";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { useUndoToast } from "@/hooks/useUndoToast";
import { useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { runWithUndo } from "@/store/actions/runWithUndo";
import { skipSessions } from "@/store/actions/sessionActions";
import { selectMissedEntries } from "@/store/selectors/backlogSelectors";
import MissedSessionCard from "../components/review/MissedSessionCard";

export default function ReviewScreen(): ReactNode {
	const closeScreen = useCloseScreen();
	const store = useUserStore();
	const showUndoToast = useUndoToast();
	const state = useFocusedUserState();
	const entries = selectMissedEntries(state);
	const count = entries.length;

	function handleSkipAllPress(): void {
		closeScreen();
		const sessions = entries.map(({ session }) => session);
		const undo = runWithUndo(store, () => skipSessions(store, sessions));
		showUndoToast(getText("review.skippedAll", { count }), undo);
	}

	return (
		<Sheet
			title={getText("review.title")}
			caption={getText("review.caption")}
			footer={
				count > 1 && (
					<Button
						variant="surface"
						label={getText("review.skipAll", { count })}
						onPress={handleSkipAllPress}
					/>
				)
			}
		>
			{entries.map((entry) => (
				<MissedSessionCard
					key={entry.session.id}
					state={state}
					entry={entry}
					onBeforeAction={count === 1 ? closeScreen : undefined}
				/>
			))}
			{count === 0 && <Banner icon="checkmark-circle" message={getText("review.empty")} />}
		</Sheet>
	);
}
