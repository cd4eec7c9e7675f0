import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import Banner from "@/components/Banner";
import MissingSessionSheet from "@/components/sheet/MissingSessionSheet";
import Sheet from "@/components/sheet/Sheet";
import { getMoveRange, listWeekStartDates } from "@/domain/planning/planWindow";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { useRuntime } from "@/hooks/useRuntime";
import { useUserState, useUserStore } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { moveSession } from "@/store/actions/sessionActions";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { selectMoveDates } from "@/store/selectors/planSelectors";
import type { ScreenProps } from "@/types/navigation";
import MoveWeekPicker from "../components/plan/MoveWeekPicker";
import { useWeekSessions } from "../hooks/useWeekSessions";

export default function MoveSessionScreen({
	navigation,
	route,
}: ScreenProps<"MoveSession">): ReactNode {
	const { sessionId, date } = route.params;
	const { toasts } = useRuntime();
	const store = useUserStore();
	const planState = useFocusedUserState();
	const session = useWeekSessions(date).find(({ id }) => id === sessionId);
	const hobby = useUserState((state) => session && selectHobby(state, session.hobbyId));
	if (!session || !hobby) {
		return <MissingSessionSheet />;
	}

	const { name } = hobby;
	const freeDates = selectMoveDates(planState, session);

	const handleSelect = (plannedDate: CalendarDate): void => {
		navigation.popTo("Tabs");
		moveSession(store, session, plannedDate);
		toasts.showToast({
			message: getText("sessionActions.moved", {
				name,
				date: formatDate(plannedDate, "shortDate"),
			}),
		});
	};

	return (
		<Sheet
			hobby={hobby}
			title={getText("move.title", { name })}
			caption={getText("move.subtitle", { date: formatDate(date, "longDate") })}
		>
			{freeDates.length === 0 && (
				<Banner icon="calendar-outline" message={getText("move.noFreeDay", { name })} />
			)}
			{listWeekStartDates(getMoveRange(date, planState.today)).map((weekStartDate) => (
				<MoveWeekPicker
					key={weekStartDate}
					weekStartDate={weekStartDate}
					freeDates={freeDates}
					onSelect={handleSelect}
				/>
			))}
		</Sheet>
	);
}
