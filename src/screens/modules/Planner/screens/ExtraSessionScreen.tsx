import type { Hobby } from "@whittle/contract/records";
import { type ReactNode, useState } from "react";
import Button from "@/components/Button";
import HobbyChips from "@/components/HobbyChips";
import ListCard from "@/components/ListCard";
import PastDateRow from "@/components/PastDateRow";
import Sheet from "@/components/sheet/Sheet";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { getText } from "@/i18n/getText";
import { selectActiveHobbies, selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectTodaySessions } from "@/store/selectors/planSelectors";
import type { UserState } from "@/store/userStore";
import type { ScreenProps } from "@/types/navigation";
import { useExtraSessionActions } from "../hooks/useExtraSessionActions";

export default function ExtraSessionScreen({ route }: ScreenProps<"ExtraSession">): ReactNode {
	const state = useFocusedUserState();
	const { logSession, startSession } = useExtraSessionActions();
	const [hobbyId, setHobbyId] = useState(() => selectUnplannedHobby(state)?.id);
	const [date, setDate] = useState(route.params?.initialDate ?? state.openDate);
	const hobbies = selectHobbies(state);
	const hobby = hobbies.find(({ id }) => id === hobbyId) ?? hobbies[0];
	if (!hobby) {
		return <Sheet title={getText("plan.extraSession")} caption={getText("extraSession.noHobby")} />;
	}

	const canStart = date >= state.openDate;
	const footer = (
		<>
			{canStart && (
				<Button
					icon="play"
					label={getText("extraSession.startTiming")}
					onPress={() => startSession(hobby, date)}
				/>
			)}
			<Button
				variant={canStart ? "surface" : "primary"}
				icon="checkmark"
				label={getText("extraSession.log")}
				onPress={() => logSession(hobby, date)}
			/>
		</>
	);
	return (
		<Sheet
			title={getText("plan.extraSession")}
			caption={getText("extraSession.subtitle")}
			footer={footer}
		>
			<HobbyChips hobbies={hobbies} selectedHobbyId={hobby.id} onSelect={setHobbyId} />
			<ListCard>
				<PastDateRow label={getText("extraSession.day")} date={date} onChange={setDate} />
			</ListCard>
		</Sheet>
	);
}

/** Returns the first active hobby that has no session today. */
function selectUnplannedHobby(state: UserState): Hobby | undefined {
	const plannedHobbyIds = selectTodaySessions(state).map(({ hobbyId }) => hobbyId);
	return selectActiveHobbies(state).find(({ id }) => !plannedHobbyIds.includes(id));
}
