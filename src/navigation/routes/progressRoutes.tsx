import DaySessionsScreen from "@/screens/modules/Progress/screens/DaySessionsScreen";
import HobbyDetailScreen from "@/screens/modules/Progress/screens/HobbyDetailScreen";
import HobbyJournalScreen from "@/screens/modules/Progress/screens/HobbyJournalScreen";
import MonthHobbiesScreen from "@/screens/modules/Progress/screens/MonthHobbiesScreen";
import WeekChartScreen from "@/screens/modules/Progress/screens/WeekChartScreen";
import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from "./signedInStack";

export const PROGRESS_ROUTES = (
	<>
		<Stack.Screen name="HobbyDetail" component={HobbyDetailScreen} />
		<Stack.Screen name="HobbyJournal" component={HobbyJournalScreen} />
		<Stack.Screen name="WeekChart" component={WeekChartScreen} options={MODAL_OPTIONS} />
		<Stack.Screen name="MonthHobbies" component={MonthHobbiesScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="DaySessions" component={DaySessionsScreen} options={SHEET_OPTIONS} />
	</>
);
