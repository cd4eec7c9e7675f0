import type { ReactNode } from "react";
import HobbyRow from "@/components/HobbyRow";
import ListCard from "@/components/ListCard";
import Sheet from "@/components/sheet/Sheet";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import {
	formatCompletionTime,
	formatSessionDuration,
	formatSessionState,
} from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { selectSession } from "@/store/selectors/sessionSelectors";
import { selectSessionState } from "@/store/selectors/weekSelectors";
import type { ScreenProps } from "@/types/navigation";

export default function DaySessionsScreen({
	navigation,
	route,
}: ScreenProps<"DaySessions">): ReactNode {
	const { date, sessionIds } = route.params;
	const state = useFocusedUserState();
	const sessions = sessionIds.flatMap((id) => selectSession(state, id) ?? []);
	return (
		<Sheet
			title={formatDate(date, "longDate")}
			caption={getText("session.count", { count: sessions.length })}
		>
			<ListCard>
				{sessions.map((session) => {
					const hobby = selectHobby(state, session.hobbyId);
					const caption =
						session.status === "done"
							? joinCaption(formatCompletionTime(session), formatSessionDuration(session))
							: formatSessionState(selectSessionState(state, session));
					return (
						hobby && (
							<HobbyRow
								key={session.id}
								hobby={hobby}
								caption={caption}
								onPress={() => navigation.replace("Record", { sessionId: session.id })}
							/>
						)
					);
				})}
			</ListCard>
		</Sheet>
	);
}
