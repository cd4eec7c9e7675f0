import { MAX_ACTIVE_HOBBY_COUNT } from "@whittle/contract/limits";
import { type ReactNode, useState } from "react";
import EmptyState from "@/components/EmptyState";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectHasHobbyCapacity, selectHobby } from "@/store/selectors/hobbySelectors";
import type { ScreenProps } from "@/types/navigation";
import HobbyForm from "../components/editor/HobbyForm";

export default function HobbyEditorScreen({ route }: ScreenProps<"HobbyEditor">): ReactNode {
	const store = useUserStore();
	const isNewHobby = route.params?.hobbyId === undefined;
	// The id breaks ties between equal assignments, so the preview and the save must share it.
	const [hobbyId] = useState(() => route.params?.hobbyId ?? store.createId());
	const hobby = useUserState((state) => selectHobby(state, hobbyId));
	const hasCapacity = useUserState(selectHasHobbyCapacity);

	if (hobby || (isNewHobby && hasCapacity)) {
		return (
			<Screen isModal isEdgeToEdge>
				<HobbyForm
					hobbyId={hobbyId}
					hobby={hobby}
					isNewHobby={isNewHobby}
					starter={route.params?.starter}
				/>
			</Screen>
		);
	}
	return (
		<Screen isModal>
			<NavigationHeader exit="close" />
			{isNewHobby ? (
				<EmptyState
					icon="albums-outline"
					title={getText("editor.limitTitle")}
					message={getText("editor.limitReached", { max: MAX_ACTIVE_HOBBY_COUNT })}
				/>
			) : (
				<EmptyState
					icon="trash-outline"
					title={getText("editor.missingTitle")}
					message={getText("editor.missingMessage")}
				/>
			)}
		</Screen>
	);
}
