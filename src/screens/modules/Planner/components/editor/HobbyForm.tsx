import type { Hobby } from "@whittle/contract/records";
import { type ReactNode, useState } from "react";
import { FormProvider } from "react-hook-form";
import Button from "@/components/Button";
import NavigationHeader from "@/components/NavigationHeader";
import ScrollContent from "@/components/ScrollContent";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { getText } from "@/i18n/getText";
import { useDiscardPrompt } from "../../hooks/useDiscardPrompt";
import { useHobbyActions } from "../../hooks/useHobbyActions";
import { type HobbyFormValues, type Starter, useHobbyForm } from "../../hooks/useHobbyForm";
import HobbyManagement from "./HobbyManagement";
import IdentityFields from "./IdentityFields";
import ReminderFields from "./ReminderFields";
import ScheduleFields from "./ScheduleFields";

type Props = { hobbyId: string; hobby?: Hobby; isNewHobby: boolean; starter?: Starter };

export default function HobbyForm({ hobbyId, hobby, isNewHobby, starter }: Props): ReactNode {
	const form = useHobbyForm(hobby, starter);
	const { isDirty } = form.formState;
	const { saveForm } = useHobbyActions();
	const handleCancelPress = useCloseScreen();
	const closeEditor = useDiscardPrompt(isDirty);
	const [wasPaused] = useState(hobby?.archived);
	// A pause or a resume is stored at once, so "Cancel" would wrongly promise to revert it.
	const exitLabel = getText(hobby?.archived === wasPaused ? "common.cancel" : "common.close");

	function handleValidSubmit(values: HobbyFormValues): void {
		if (isNewHobby || isDirty) {
			saveForm(hobbyId, values);
		}
		closeEditor();
	}

	return (
		<FormProvider {...form}>
			<NavigationHeader
				title={getText(isNewHobby ? "editor.newTitle" : "editor.editTitle")}
				leading={<Button variant="plain" isCompact label={exitLabel} onPress={handleCancelPress} />}
				trailing={
					<Button
						variant="plain"
						isCompact
						label={getText("common.save")}
						onPress={form.handleSubmit(handleValidSubmit)}
					/>
				}
			/>
			<ScrollContent>
				<IdentityFields isNewHobby={isNewHobby} />
				<ScheduleFields hobbyId={hobbyId} />
				<ReminderFields />
				{hobby && !isNewHobby && <HobbyManagement hobby={hobby} onDeleted={closeEditor} />}
			</ScrollContent>
		</FormProvider>
	);
}
