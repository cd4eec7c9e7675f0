import BusyDayScreen from "@/screens/modules/Planner/screens/BusyDayScreen";
import ExtraSessionScreen from "@/screens/modules/Planner/screens/ExtraSessionScreen";
import HobbyEditorScreen from "@/screens/modules/Planner/screens/HobbyEditorScreen";
import MoveSessionScreen from "@/screens/modules/Planner/screens/MoveSessionScreen";
import PlanDayScreen from "@/screens/modules/Planner/screens/PlanDayScreen";
import ReviewScreen from "@/screens/modules/Planner/screens/ReviewScreen";
import TimeOffScreen from "@/screens/modules/Planner/screens/TimeOffScreen";
import UnavailableDaysScreen from "@/screens/modules/Planner/screens/UnavailableDaysScreen";
import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from "./signedInStack";

export const PLANNER_ROUTES = (
	<>
		<Stack.Screen name="HobbyEditor" component={HobbyEditorScreen} options={MODAL_OPTIONS} />
		<Stack.Screen name="PlanDay" component={PlanDayScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="MoveSession" component={MoveSessionScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="ExtraSession" component={ExtraSessionScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="Review" component={ReviewScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="BusyDay" component={BusyDayScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="TimeOff" component={TimeOffScreen} options={SHEET_OPTIONS} />
		<Stack.Screen
			name="UnavailableDays"
			component={UnavailableDaysScreen}
			options={SHEET_OPTIONS}
		/>
	</>
);
