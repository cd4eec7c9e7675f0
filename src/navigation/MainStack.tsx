import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import ExtraSessionScreen from "@/screens/modules/Planner/screens/ExtraSessionScreen";
import HobbyEditorScreen from "@/screens/modules/Planner/screens/HobbyEditorScreen";
import MoveSessionScreen from "@/screens/modules/Planner/screens/MoveSessionScreen";
import PlanDayScreen from "@/screens/modules/Planner/screens/PlanDayScreen";
import type { StackParams } from "@/types/navigation";
import MainTabs from "./MainTabs";

const Stack = createNativeStackNavigator<StackParams>();

export default function MainStack(): ReactNode {
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Tabs" component={MainTabs} />
			<Stack.Group screenOptions={{ presentation: "modal" }}>
				<Stack.Screen name="HobbyEditor" component={HobbyEditorScreen} />
			</Stack.Group>
			<Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
				<Stack.Screen name="PlanDay" component={PlanDayScreen} />
				<Stack.Screen name="MoveSession" component={MoveSessionScreen} />
				<Stack.Screen name="ExtraSession" component={ExtraSessionScreen} />
			</Stack.Group>
		</Stack.Navigator>
	);
}
