import type { Session } from "@whittle/contract/records";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import ButtonRow from "@/components/ButtonRow";
import HobbyRow from "@/components/HobbyRow";
import { useToday, useUserState } from "@/hooks/useUserStore";
import { formatRelativeDate } from "@/i18n/formatDate";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { selectIsPlannedToday } from "@/store/selectors/planSelectors";
import { ROW_GAP } from "@/theme/metrics";
import { useSessionActions } from "../../hooks/useSessionActions";

type Props = { session: Session };

export default function MissedSessionRow({ session }: Props): ReactNode {
	const today = useToday();
	const hobby = useUserState((state) => selectHobby(state, session.hobbyId));
	const isPlannedToday = useUserState((state) => selectIsPlannedToday(state, session.hobbyId));
	const getActions = useSessionActions();
	if (!hobby) {
		return null;
	}

	const actions = getActions(session, hobby);
	// A day holds one planned session of a hobby, so when today has one, another day is offered.
	const moveAction = isPlannedToday ? actions.move : actions.moveToToday;
	return (
		<View style={styles.row}>
			<HobbyRow
				hobby={hobby}
				caption={formatRelativeDate(session.plannedDate ?? today, today)}
				onPress={actions.open.onPress}
			/>
			<ButtonRow buttons={[actions.complete, moveAction, actions.skip]} />
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingBottom: ROW_GAP },
});
