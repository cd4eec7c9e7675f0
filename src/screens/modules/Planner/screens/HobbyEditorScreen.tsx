import { MAX_ACTIVE_HOBBY_COUNT } from "@whittle/contract/limits";
import { type ReactNode, useState } from "react";
import { FormProvider } from "react-hook-form";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import NavigationHeader from "@/components/NavigationHeader";
import Screen from "@/components/Screen";
import ScrollContent from "@/components/ScrollContent";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { saveHobby } from "@/store/actions/hobbyActions";
import { setDailyReminderTime } from "@/store/actions/userActions";
import { selectHasHobbyCapacity, selectHobby } from "@/store/selectors/hobbySelectors";
import type { ScreenProps } from "@/types/navigation";
import HobbyManagement from "../components/editor/HobbyManagement";
import IdentityFields from "../components/editor/IdentityFields";
import ReminderFields from "../components/editor/ReminderFields";
import ScheduleFields from "../components/editor/ScheduleFields";
import { useDiscardPrompt } from "../hooks/useDiscardPrompt";
import { type HobbyFormValues, useHobbyForm } from "../hooks/useHobbyForm";

export default function HobbyEditorScreen({ route }: ScreenProps<"HobbyEditor">): ReactNode {
	const store = useUserStore();
	// The id breaks ties between equal assignments, so the preview and the save must share it.
	const [hobbyId] = useState(() => route.params?.hobbyId ?? store.createId());
	const hobby = useUserState((state) => selectHobby(state, hobbyId));
	const isOverLimit = useUserState((state) => !hobby && !selectHasHobbyCapacity(state));
	const isNewHobby = route.params?.hobbyId === undefined;
	const form = useHobbyForm(hobby, route.params?.starter);
	const { isDirty } = form.formState;
	const handleCancelPress = useCloseScreen();
	const closeEditor = useDiscardPrompt(isDirty);

	function saveValues({ dailyReminderTime, ...draft }: HobbyFormValues): void {
		if (
			draft.reminderMode === "daily" &&
			dailyReminderTime !== store.getState().user.dailyReminderTime
		) {
			setDailyReminderTime(store, dailyReminderTime);
		}
		saveHobby(store, hobbyId, draft);
		closeEditor();
	}

	return (
		<Screen isModal isEdgeToEdge>
			<NavigationHeader
				title={getText(isNewHobby ? "editor.newTitle" : "editor.editTitle")}
				leading={
					<Button
						variant="plain"
						isCompact
						label={getText("common.cancel")}
						onPress={handleCancelPress}
					/>
				}
				trailing={
					<Button
						variant="plain"
						isCompact
						label={getText("common.save")}
						isDisabled={isOverLimit}
						onPress={form.handleSubmit(saveValues)}
					/>
				}
			/>
			<FormProvider {...form}>
				<ScrollContent>
					{isOverLimit && (
						<Banner
							icon="albums-outline"
							message={getText("editor.limitReached", { max: MAX_ACTIVE_HOBBY_COUNT })}
						/>
					)}
					<IdentityFields isNewHobby={isNewHobby} />
					<ScheduleFields hobbyId={hobbyId} />
					<ReminderFields />
					{hobby && <HobbyManagement hobby={hobby} onDeleted={closeEditor} />}
				</ScrollContent>
			</FormProvider>
		</Screen>
	);
}
