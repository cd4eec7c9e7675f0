import type { ReactNode } from "react";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectCurrentStreakDays } from "@/store/selectors/streakSelectors";
import AddHobbyButton, { ADD_BUTTON_CLEARANCE } from "../components/home/AddHobbyButton";
import HomeContent from "../components/home/HomeContent";
import StreakButton from "../components/home/StreakButton";
import StarterHobbies from "../components/starters/StarterHobbies";
import { useBottomOverlap } from "../hooks/useBottomOverlap";

export default function HomeScreen(): ReactNode {
	const state = useFocusedUserState();
	const hasHobbies = selectHobbies(state).length > 0;
	const streakDays = selectCurrentStreakDays(state);
	// While a large card is in its corner, the floating button is in the header and covers no checkbox.
	const cardOverlap = useBottomOverlap(ADD_BUTTON_CLEARANCE);
	const isFloating = !cardOverlap.hasOverlap;
	const addButton = hasHobbies && <AddHobbyButton isFloating={isFloating} />;

	return (
		<Screen floatingButton={isFloating && addButton}>
			<ScreenTitle
				overline={formatDate(state.today, "longDate")}
				title={getText("calendar.today")}
				trailing={
					<>
						{streakDays > 0 && <StreakButton streakDays={streakDays} />}
						{!isFloating && addButton}
					</>
				}
			/>
			{hasHobbies ? (
				<HomeContent state={state} streakDays={streakDays} cardOverlap={cardOverlap} />
			) : (
				<StarterHobbies />
			)}
		</Screen>
	);
}
