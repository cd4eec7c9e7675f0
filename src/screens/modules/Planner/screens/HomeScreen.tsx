import type { ReactNode } from "react";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import { useFocusedUserState } from "@/hooks/useFocusedUserState";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectCurrentStreakDays } from "@/store/selectors/streakSelectors";
import AddHobbyButton from "../components/home/AddHobbyButton";
import HomeContent from "../components/home/HomeContent";
import StreakButton from "../components/home/StreakButton";
import StarterHobbies from "../components/starters/StarterHobbies";

export default function HomeScreen(): ReactNode {
	const state = useFocusedUserState();
	const hasHobbies = selectHobbies(state).length > 0;
	const streakDays = selectCurrentStreakDays(state);

	return (
		<Screen floatingButton={hasHobbies && <AddHobbyButton />}>
			<ScreenTitle
				overline={formatDate(state.today, "longDate")}
				title={getText("calendar.today")}
				trailing={streakDays > 0 && <StreakButton streakDays={streakDays} />}
			/>
			{hasHobbies ? <HomeContent state={state} streakDays={streakDays} /> : <StarterHobbies />}
		</Screen>
	);
}
