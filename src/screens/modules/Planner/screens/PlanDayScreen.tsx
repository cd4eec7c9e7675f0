import type { ReactNode } from "react";
import MissingSessionSheet from "@/components/sheet/MissingSessionSheet";
import Sheet from "@/components/sheet/Sheet";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate } from "@/i18n/formatDate";
import { joinCaption } from "@/i18n/formatList";
import { selectHobbyEntries } from "@/store/selectors/entrySelectors";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { selectAvailability } from "@/store/selectors/planGridSelectors";
import type { ScreenProps } from "@/types/navigation";
import DaySessionCard from "../components/plan/DaySessionCard";
import EmptyDayActions from "../components/plan/EmptyDayActions";
import { formatAvailability } from "../utils/formatLabel";

/** The actions for one cell of the Plan tab. Each of them closes this sheet. */
export default function PlanDayScreen({ route }: ScreenProps<"PlanDay">): ReactNode {
	const { hobbyId, date } = route.params;
	const state = useFocusedUserState();
	const hobby = selectHobby(state, hobbyId);
	if (!hobby) {
		return <MissingSessionSheet />;
	}
	const entries = selectHobbyEntries(state, { startDate: date, endDate: date }).filter(
		(entry) => entry.hobby.id === hobbyId,
	);
	const availabilityText = formatAvailability(selectAvailability(state, hobby, date));

	return (
		<Sheet
			hobby={hobby}
			title={hobby.name}
			caption={joinCaption(formatDate(date, "longDate"), availabilityText)}
		>
			{entries.map((entry) => (
				<DaySessionCard key={entry.session.id} entry={entry} />
			))}
			{entries.length === 0 && <EmptyDayActions state={state} hobby={hobby} date={date} />}
		</Sheet>
	);
}
