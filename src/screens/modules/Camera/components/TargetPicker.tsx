import { useNavigation, usePreventRemove } from "@react-navigation/native";
import type { ReactNode } from "react";
import HobbyRow from "@/components/HobbyRow";
import ListCard from "@/components/ListCard";
import NavigationHeader from "@/components/NavigationHeader";
import NoHobbiesState from "@/components/NoHobbiesState";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatSessionState } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectTodaySessions } from "@/store/selectors/planSelectors";
import { selectSessionState } from "@/store/selectors/weekSelectors";
import type { CaptureTarget } from "../utils/selectInitialTarget";

type Props = {
	onSelect: (target: CaptureTarget) => void;
	/** Handles the header's button and Android's back button. Without it, they close the screen. */
	onCancel?: () => void;
};

export default function TargetPicker({ onSelect, onCancel }: Props): ReactNode {
	const navigation = useNavigation();
	usePreventRemove(onCancel !== undefined, ({ data: { action } }) => {
		if (action.type === "GO_BACK") {
			onCancel?.();
		} else {
			navigation.dispatch(action);
		}
	});

	const state = useFocusedUserState();
	const hobbies = selectHobbies(state);
	const sessions = selectTodaySessions(state);
	const sessionRows = hobbies.flatMap((hobby) =>
		sessions
			.filter(({ hobbyId }) => hobbyId === hobby.id)
			.map((session) => (
				<HobbyRow
					key={session.id}
					hobby={hobby}
					caption={formatSessionState(selectSessionState(state, session))}
					onPress={() => onSelect({ hobbyId: hobby.id, sessionId: session.id })}
				/>
			)),
	);

	return (
		<>
			<NavigationHeader title={getText("camera.attachTo")} exit={onCancel ? "back" : "close"} />
			{hobbies.length === 0 ? (
				<NoHobbiesState
					icon="camera-outline"
					title={getText("camera.noHobbiesTitle")}
					message={getText("camera.noHobbiesMessage")}
				/>
			) : (
				<ScrollContent>
					{sessions.length > 0 && <SectionTitle title={getText("camera.todaySessions")} />}
					{sessions.length > 0 && <ListCard>{sessionRows}</ListCard>}
					<SectionTitle title={getText("camera.newSession")} />
					<ListCard>
						{hobbies.map((hobby) => (
							<HobbyRow
								key={hobby.id}
								hobby={hobby}
								onPress={() => onSelect({ hobbyId: hobby.id, sessionId: null })}
							/>
						))}
					</ListCard>
				</ScrollContent>
			)}
		</>
	);
}
