import GalleryScreen from "@/screens/modules/Journal/screens/GalleryScreen";
import JournalScreen from "@/screens/modules/Journal/screens/JournalScreen";
import DaySessionsScreen from "@/screens/modules/Progress/screens/DaySessionsScreen";
import HobbyDetailScreen from "@/screens/modules/Progress/screens/HobbyDetailScreen";
import MonthHobbiesScreen from "@/screens/modules/Progress/screens/MonthHobbiesScreen";
import WeekChartScreen from "@/screens/modules/Progress/screens/WeekChartScreen";
import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from "./signedInStack";

export const PROGRESS_ROUTES = (
	<>
		<Stack.Screen name="HobbyDetail" component={HobbyDetailScreen} />
		<Stack.Screen name="Journal" component={JournalScreen} />
		<Stack.Screen name="Gallery" component={GalleryScreen} />
		<Stack.Screen name="WeekChart" component={WeekChartScreen} options={MODAL_OPTIONS} />
		<Stack.Screen name="MonthHobbies" component={MonthHobbiesScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="DaySessions" component={DaySessionsScreen} options={SHEET_OPTIONS} />
	</>
);
