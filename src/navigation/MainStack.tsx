import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useUserState } from "@/hooks/useUserStore";
import FirstDownloadScreen from "@/screens/modules/Auth/screens/FirstDownloadScreen";
import ForgotPasswordScreen from "@/screens/modules/Auth/screens/ForgotPasswordScreen";
import SetNewPasswordScreen from "@/screens/modules/Auth/screens/SetNewPasswordScreen";
import CameraScreen from "@/screens/modules/Camera/screens/CameraScreen";
import ExtraSessionScreen from "@/screens/modules/Planner/screens/ExtraSessionScreen";
import HobbyEditorScreen from "@/screens/modules/Planner/screens/HobbyEditorScreen";
import MoveSessionScreen from "@/screens/modules/Planner/screens/MoveSessionScreen";
import PlanDayScreen from "@/screens/modules/Planner/screens/PlanDayScreen";
import DaySessionsScreen from "@/screens/modules/Progress/screens/DaySessionsScreen";
import HobbyDetailScreen from "@/screens/modules/Progress/screens/HobbyDetailScreen";
import HobbyJournalScreen from "@/screens/modules/Progress/screens/HobbyJournalScreen";
import MonthHobbiesScreen from "@/screens/modules/Progress/screens/MonthHobbiesScreen";
import WeekChartScreen from "@/screens/modules/Progress/screens/WeekChartScreen";
import RecordScreen from "@/screens/modules/Record/screens/RecordScreen";
import VoiceMemoScreen from "@/screens/modules/Record/screens/VoiceMemoScreen";
import BackupScreen from "@/screens/modules/Settings/screens/BackupScreen";
import DeleteAccountScreen from "@/screens/modules/Settings/screens/DeleteAccountScreen";
import MediaViewerScreen from "@/screens/modules/Viewer/screens/MediaViewerScreen";
import type { StackParams } from "@/types/navigation";
import LinkedContainer from "./LinkedContainer";
import MainTabs from "./MainTabs";
import { useReminderPrompts } from "./useReminderPrompts";

const Stack = createNativeStackNavigator<StackParams>();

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
				<Stack.Screen name="HobbyDetail" component={HobbyDetailScreen} />
				<Stack.Screen name="HobbyJournal" component={HobbyJournalScreen} />
				{/* A screen that can open from a modal must be one too, or iOS shows it underneath. */}
				<Stack.Group screenOptions={{ presentation: "modal" }}>
					<Stack.Screen name="WeekChart" component={WeekChartScreen} />
					<Stack.Screen name="HobbyEditor" component={HobbyEditorScreen} />
					<Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
					<Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
					<Stack.Screen name="SetNewPassword" component={SetNewPasswordScreen} />
				</Stack.Group>
				<Stack.Group screenOptions={{ presentation: "transparentModal", animation: "fade" }}>
					<Stack.Screen name="Record" component={RecordScreen} />
					<Stack.Screen name="VoiceMemo" component={VoiceMemoScreen} />
					<Stack.Screen name="PlanDay" component={PlanDayScreen} />
					<Stack.Screen name="MoveSession" component={MoveSessionScreen} />
					<Stack.Screen name="ExtraSession" component={ExtraSessionScreen} />
					<Stack.Screen name="MonthHobbies" component={MonthHobbiesScreen} />
					<Stack.Screen name="DaySessions" component={DaySessionsScreen} />
					<Stack.Screen name="Backup" component={BackupScreen} />
				</Stack.Group>
				<Stack.Group screenOptions={{ presentation: "fullScreenModal" }}>
					<Stack.Screen name="Camera">
						{(props) => <CameraScreen key={props.route.params.linkId} {...props} />}
					</Stack.Screen>
					<Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
				</Stack.Group>
			</Stack.Navigator>
		</LinkedContainer>
	);
}
