import type { CalendarDate } from "@whittle/contract/primitives";
import type { ReactNode } from "react";
import AppText from "@/components/AppText";
import Banner from "@/components/Banner";
import Button from "@/components/Button";
import MissingSessionSheet from "@/components/sheet/MissingSessionSheet";
import Sheet from "@/components/sheet/Sheet";
import { listWeekStartDates } from "@/domain/calendar/dateRange";
import { getMoveRange } from "@/domain/planning/planWindow";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate, formatRelativeWeek } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { selectOpenEntries } from "@/store/selectors/entrySelectors";
import { selectMoveOptions } from "@/store/selectors/moveSelectors";
import { selectMoveDates } from "@/store/selectors/planSelectors";
import { selectSuggestedMoveDate } from "@/store/selectors/replanSelectors";
import type { ScreenProps } from "@/types/navigation";
import MoveWeekPicker from "../components/move/MoveWeekPicker";
import { useMoveSession } from "../hooks/useMoveSession";

export default function MoveSessionScreen({ route }: ScreenProps<"MoveSession">): ReactNode {
	const { sessionId, date } = route.params;
	const closeScreen = useCloseScreen();
	const moveSession = useMoveSession();
	const state = useFocusedUserState();
	const entry = selectOpenEntries(state, { startDate: date, endDate: date }).find(
		({ session }) => session.id === sessionId,
	);
	if (!entry) {
		return <MissingSessionSheet />;
	}

	const { session, hobby } = entry;
	const suggestedDate = selectSuggestedMoveDate(state, session);

	const handleSelect = (plannedDate: CalendarDate): void => {
		closeScreen();
		moveSession(entry, plannedDate);
	};

	return (
		<Sheet
			hobby={hobby}
			title={getText("move.title", { name: hobby.name })}
			caption={getText("move.subtitle", { date: formatDate(date, "longDate") })}
			footer={
				suggestedDate !== undefined && (
					<Button
						label={getText("move.confirm", { date: formatDate(suggestedDate, "shortDate") })}
						onPress={() => handleSelect(suggestedDate)}
					/>
				)
			}
		>
			{selectMoveDates(state, session).length === 0 && (
				<Banner icon="calendar-outline" message={getText("move.noFreeDay", { name: hobby.name })} />
			)}
			{listWeekStartDates(getMoveRange(date, state.today)).map((weekStartDate) => (
				<MoveWeekPicker
					key={weekStartDate}
					title={formatRelativeWeek(weekStartDate, state.today)}
					options={selectMoveOptions(state, entry, weekStartDate)}
					suggestedDate={suggestedDate}
					onSelect={handleSelect}
				/>
			))}
			<AppText variant="caption" color="textMuted" isCentered>
				{getText("move.legend")}
			</AppText>
		</Sheet>
	);
}
