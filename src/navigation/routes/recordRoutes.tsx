import CameraScreen from "@/screens/modules/Camera/screens/CameraScreen";
import RecordScreen from "@/screens/modules/Record/screens/RecordScreen";
import SessionMenuScreen from "@/screens/modules/Record/screens/SessionMenuScreen";
import VoiceMemoScreen from "@/screens/modules/Record/screens/VoiceMemoScreen";
import CompareScreen from "@/screens/modules/Viewer/screens/CompareScreen";
import MediaViewerScreen from "@/screens/modules/Viewer/screens/MediaViewerScreen";
import { FULL_SCREEN_OPTIONS, SHEET_OPTIONS, Stack } from "./signedInStack";

export const RECORD_ROUTES = (
	<>
		<Stack.Screen name="Record" component={RecordScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="SessionMenu" component={SessionMenuScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="VoiceMemo" component={VoiceMemoScreen} options={SHEET_OPTIONS} />
		<Stack.Screen name="Camera" options={FULL_SCREEN_OPTIONS}>
			{(props) => <CameraScreen key={props.route.params.linkId} {...props} />}
		</Stack.Screen>
		<Stack.Screen name="MediaViewer" component={MediaViewerScreen} options={FULL_SCREEN_OPTIONS} />
		<Stack.Screen name="Compare" component={CompareScreen} options={FULL_SCREEN_OPTIONS} />
	</>
);
