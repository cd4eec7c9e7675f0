import type { ReactNode } from "react";
import { useUserState } from "@/hooks/useUserStore";
import FirstDownloadScreen from "@/screens/modules/Auth/screens/FirstDownloadScreen";
import LinkedContainer from "./LinkedContainer";
import MainTabs from "./MainTabs";
import { ACCOUNT_ROUTES } from "./routes/accountRoutes";
import { PLANNER_ROUTES } from "./routes/plannerRoutes";
import { PROGRESS_ROUTES } from "./routes/progressRoutes";
import { RECORD_ROUTES } from "./routes/recordRoutes";
import { Stack } from "./routes/signedInStack";
import { useReminderPrompts } from "./useReminderPrompts";

export default function MainStack(): ReactNode {
	const isAwaitingDownload = useUserState((state) => state.syncCheckpoint.isAwaitingDownload);
	useReminderPrompts();

	return (
		<LinkedContainer hasUserScreens={!isAwaitingDownload}>
			<Stack.Navigator screenOptions={{ headerShown: false }}>
				{isAwaitingDownload ? (
					<Stack.Screen name="FirstDownload" component={FirstDownloadScreen} />
				) : (
					<Stack.Screen name="Tabs" component={MainTabs} />
				)}
				{PLANNER_ROUTES}
				{RECORD_ROUTES}
				{PROGRESS_ROUTES}
				{ACCOUNT_ROUTES}
			</Stack.Navigator>
		</LinkedContainer>
	);
}
