import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import IconButton from "@/components/IconButton";
import NoHobbiesState from "@/components/NoHobbiesState";
import Screen from "@/components/Screen";
import ScreenTitle from "@/components/ScreenTitle";
import { useToday, useUserState } from "@/hooks/useUserStore";
import { formatDate } from "@/i18n/formatDate";
import { getText } from "@/i18n/getText";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { FLOATING_SHADOW } from "@/theme/metrics";
import RunningStopwatch from "../components/home/RunningStopwatch";
import StreakButton from "../components/home/StreakButton";
import UpcomingSessionList from "../components/home/UpcomingSessionList";

export default function HomeScreen(): ReactNode {
	const navigation = useNavigation();
	const today = useToday();
	const hasHobbies = useUserState((state) => selectHobbies(state).length > 0);

	const addButton = (
		<IconButton
			icon="add"
			variant="primary"
			size={58}
			label={getText("hobby.add")}
			onPress={() => navigation.navigate("HobbyEditor")}
			style={styles.addButton}
		/>
	);
	return (
		<Screen floatingButton={hasHobbies && addButton}>
			<ScreenTitle
				overline={formatDate(today, "longDate")}
				title={getText("calendar.today")}
				trailing={hasHobbies && <StreakButton />}
			/>
			<RunningStopwatch />
			{hasHobbies ? <UpcomingSessionList /> : <NoHobbiesState />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	addButton: { alignSelf: "flex-end", boxShadow: FLOATING_SHADOW },
});
