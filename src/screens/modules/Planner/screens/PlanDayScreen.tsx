import type { Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ButtonProps } from "@/components/Button";
import ButtonRow from "@/components/ButtonRow";
import Card from "@/components/Card";
import ListRow from "@/components/ListRow";
import MissingSessionSheet from "@/components/sheet/MissingSessionSheet";
import Sheet from "@/components/sheet/Sheet";
import { getDisplayDate } from "@/domain/records";
import { useToday, useUserState } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { formatSessionStatus } from "@/i18n/formatSession";
import { getText } from "@/i18n/getText";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { SPACING } from "@/theme/metrics";
import type { ScreenProps } from "@/types/navigation";
import SessionMarker from "../components/plan/SessionMarker";
import { type SessionActions, useSessionActions } from "../hooks/useSessionActions";
import { useWeekSessions } from "../hooks/useWeekSessions";

/** The actions for one cell of the Plan tab: a hobby's sessions on one day. */
export default function PlanDayScreen({ route }: ScreenProps<"PlanDay">): ReactNode {
	const { hobbyId, date } = route.params;
	const today = useToday();
	const hobby = useUserState((state) => selectHobby(state, hobbyId));
	const getActions = useSessionActions();
	const sessions = useWeekSessions(date).filter(
		(session) => session.hobbyId === hobbyId && getDisplayDate(session) === date,
	);
	if (!hobby || sessions.length === 0) {
		return <MissingSessionSheet />;
	}

	return (
		<Sheet hobby={hobby} title={hobby.name} caption={formatDate(date, "longDate")}>
			{sessions.map((session) => (
				<Card key={session.id} style={styles.card}>
					<ListRow
						leading={<SessionMarker hobby={hobby} session={session} today={today} />}
						title={formatSessionStatus(session, today)}
						caption={session.plannedDate === null ? getText("plan.extraSession") : undefined}
					/>
					<ButtonRow buttons={listButtons(session, getActions(session, hobby))} />
				</Card>
			))}
		</Sheet>
	);
}

function listButtons({ status, plannedDate }: Session, actions: SessionActions): ButtonProps[] {
	const buttonsByStatus = {
		planned:
			plannedDate === null ? [actions.complete] : [actions.complete, actions.move, actions.skip],
		skipped: [actions.unskip],
		done: [actions.reopen],
	};
	return [actions.open, ...buttonsByStatus[status]];
}

const styles = StyleSheet.create({
	card: { paddingTop: SPACING.xs },
});
