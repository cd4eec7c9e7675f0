import ExtraSessionScreen from "@/screens/modules/Planner/screens/ExtraSessionScreen";
import HobbyEditorScreen from "@/screens/modules/Planner/screens/HobbyEditorScreen";
import MoveSessionScreen from "@/screens/modules/Planner/screens/MoveSessionScreen";
import PlanDayScreen from "@/screens/modules/Planner/screens/PlanDayScreen";
import { MODAL_OPTIONS, SHEET_OPTIONS, Stack } from "./signedInStack";

export const PLANNER_ROUTES = (
	<>
		<Stack.Screen name="HobbyEditor" component={HobbyEditorScreen} options={MODAL_OPTIONS} />
		<Stack.Screen name="PlanDay" component={PlanDayScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="MoveSession" component={MoveSessionScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="ExtraSession" component={ExtraSessionScreen} options={SHEET_OPTIONS} />
	</>
);
