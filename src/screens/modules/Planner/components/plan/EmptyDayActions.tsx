import { StackActions, useNavigation } from "@react-navigation/native";
import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby } from "@whittle/contract/records";
import type { ReactNode } from "react";
import Banner from "@/components/Banner";
import ListCard from "@/components/ListCard";
import ListRow from "@/components/ListRow";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import type { HobbyEntry } from "@/store/selectors/entrySelectors";
import { selectMovableEntries } from "@/store/selectors/moveSelectors";
import { isPlannable, selectAvailability } from "@/store/selectors/planGridSelectors";
import type { UserState } from "@/store/userStore";
import { useExtraSessionActions } from "../../hooks/useExtraSessionActions";
import { useMoveSession } from "../../hooks/useMoveSession";

type Props = { state: UserState; hobby: Hobby; date: CalendarDate };

/** Logs practice on a date up to today, and plans it on a date from today on. */
export default function EmptyDayActions({ state, hobby, date }: Props): ReactNode {
	const navigation = useNavigation();
	const closeScreen = useCloseScreen();
	const moveSession = useMoveSession();
	const { logSession, planSession, startSession } = useExtraSessionActions();
	const { today, openDate } = state;
	const availability = selectAvailability(state, hobby, date);
	const canPlan = date >= today && isPlannable(availability);

	function handleMovePress(entry: HobbyEntry): void {
		closeScreen();
		moveSession(entry, date);
	}

	function handleTimeOffPress(): void {
		navigation.dispatch(StackActions.replace("TimeOff", { date, isDateSelected: true }));
	}

	if (date > today && availability === "paused") {
		return <Banner icon="pause" message={getText("plan.pausedDay", { name: hobby.name })} />;
	}
	return (
		<ListCard>
			{(date === today || date === openDate) && (
				<ListRow
					icon="play-outline"
					title={getText("extraSession.startTiming")}
					onPress={() => startSession(hobby, date)}
				/>
			)}
			{date <= today && (
				<ListRow
					icon="checkmark"
					title={getText("extraSession.log")}
					onPress={() => logSession(hobby, date)}
				/>
			)}
			{canPlan && (
				<ListRow
					icon="add"
					title={getText("extraSession.plan")}
					onPress={() => planSession(hobby, date)}
				/>
			)}
			{canPlan &&
				selectMovableEntries(state, hobby.id, date).map((entry) => (
					<ListRow
						key={entry.session.id}
						icon="arrow-redo-outline"
						title={getText("move.moveHere", { weekday: formatDate(entry.date, "weekday") })}
						onPress={() => handleMovePress(entry)}
					/>
				))}
			{availability === "timeOff" && (
				<ListRow
					icon="airplane-outline"
					title={getText("timeOff.edit")}
					hasChevron
					onPress={handleTimeOffPress}
				/>
			)}
		</ListCard>
	);
}
