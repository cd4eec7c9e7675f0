import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import FocusScreen from "@/screens/modules/Focus/screens/FocusScreen";
import HomeScreen from "@/screens/modules/Planner/screens/HomeScreen";
import PlanScreen from "@/screens/modules/Planner/screens/PlanScreen";
import ProgressScreen from "@/screens/modules/Progress/screens/ProgressScreen";
import SettingsScreen from "@/screens/modules/Settings/screens/SettingsScreen";
import type { TabParams } from "@/types/navigation";
import TabBar from "./TabBar";

const Tabs = createBottomTabNavigator<TabParams>();

export default function MainTabs(): ReactNode {
	return (
		<Tabs.Navigator
			screenOptions={{ headerShown: false }}
			tabBar={(props) => <TabBar {...props} />}
		>
			<Tabs.Screen name="Home" component={HomeScreen} />
			<Tabs.Screen name="Plan" component={PlanScreen} />
			<Tabs.Screen name="Progress" component={ProgressScreen} />
			<Tabs.Screen name="Focus" component={FocusScreen} />
			<Tabs.Screen name="Settings" component={SettingsScreen} />
		</Tabs.Navigator>
	);
}
