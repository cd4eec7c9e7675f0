import type { ReactNode } from "react";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import MissingSessionSheet from "@/components/sheet/MissingSessionSheet";
import Sheet from "@/components/sheet/Sheet";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useServices } from "@/hooks/useRuntime";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { reopenSession } from "@/store/actions/completionActions";
import { deleteSession } from "@/store/actions/sessionActions";
import { selectSession, selectSessionHobby } from "@/store/selectors/sessionSelectors";
import type { ScreenProps } from "@/types/navigation";

/** This menu, and the Record sheet that opened it. */
const SESSION_ROUTE_COUNT = 2;

export default function SessionMenuScreen({
	navigation,
	route,
}: ScreenProps<"SessionMenu">): ReactNode {
	const { sessionId } = route.params;
	const closeScreen = useCloseScreen();
	const { requestConfirmation } = useServices();
	const store = useUserStore();
	const hobby = useUserState((state) => selectSessionHobby(state, sessionId));
	const isDone = useUserState((state) => selectSession(state, sessionId)?.status === "done");

	function handleReopenPress(): void {
		closeScreen();
		reopenSession(store, sessionId);
	}

	async function handleDeletePress(): Promise<void> {
		const isConfirmed = await requestConfirmation({
			title: getText("record.deleteTitle"),
			message: getText("record.deleteMessage"),
			confirmLabel: getText("common.delete"),
			cancelLabel: getText("common.cancel"),
		});
		if (isConfirmed && navigation.isFocused()) {
			navigation.pop(SESSION_ROUTE_COUNT);
			deleteSession(store, sessionId);
		}
	}

	if (!hobby) {
		return <MissingSessionSheet />;
	}
	return (
		<Sheet hobby={hobby} title={hobby.name}>
			<ListCard>
				{isDone && (
					<ListRow
						icon="arrow-undo-outline"
						title={getText("record.reopen")}
						onPress={handleReopenPress}
					/>
				)}
				<ListRow
					icon="trash-outline"
					title={getText("record.delete")}
					isDestructive
					onPress={handleDeletePress}
				/>
			</ListCard>
		</Sheet>
	);
}
