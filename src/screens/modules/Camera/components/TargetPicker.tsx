import type { ReactNode } from "react";
import HobbyRow from "@/components/HobbyRow";
import ListCard from "@/components/ListCard";
import NavigationHeader from "@/components/NavigationHeader";
import NoHobbiesState from "@/components/NoHobbiesState";
import ScrollContent from "@/components/ScrollContent";
import SectionTitle from "@/components/SectionTitle";
import { useUserState } from "@/hooks/useUserStore";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectTodaySessions } from "@/store/selectors/planSelectors";

/** A null `sessionId` stands for a new unscheduled session. */
export type CaptureTarget = { hobbyId: string; sessionId: string | null };

type Props = { onSelect: (target: CaptureTarget) => void };

export default function TargetPicker({ onSelect }: Props): ReactNode {
	const hobbies = useUserState(selectHobbies);
	const sessions = useUserState(selectTodaySessions);

	const sessionRows = hobbies.flatMap((hobby) =>
		sessions
			.filter(({ hobbyId }) => hobbyId === hobby.id)
			.map(({ id, status }) => (
				<HobbyRow
					key={id}
					hobby={hobby}
					caption={getText(`session.status.${status}`)}
					onPress={() => onSelect({ hobbyId: hobby.id, sessionId: id })}
				/>
			)),
	);

	return (
		<>
			<NavigationHeader title={getText("camera.attachTo")} exit="close" />
			{hobbies.length === 0 ? (
				<NoHobbiesState />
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
