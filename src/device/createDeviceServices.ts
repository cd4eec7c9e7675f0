import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { Appearance } from "react-native";
import type { Services } from "@/services/services";
import { createAccountServices } from "./accountServices";
import { createAmbientOutput } from "./audio/createAmbientOutput";
import DateTimeField from "./DateTimeField";
import { lifecycle } from "./lifecycle";
import { mediaServices } from "./media/mediaServices";
import { createNotificationService } from "./notifications/createNotificationService";
import { reportError } from "./reportError";
import { requestConfirmation } from "./requestConfirmation";
import { shareCsvFile } from "./shareCsvFile";
import { subscribeToUrls } from "./subscribeToUrls";
import { createWidgetService } from "./widget/deviceWidget";

export function createDeviceServices(): Services {
	return {
		storage: AsyncStorage,
		lifecycle,
		getNow: () => new Date(),
		createId: randomUUID,
		reportError,
		requestConfirmation,
		shareCsvFile,
		playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light).catch(reportError),
		setAppearance: (appearance) =>
			Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance),
		subscribeToUrls,
		DateTimeField,
		ambientOutput: createAmbientOutput(),
		widget: createWidgetService(),
		notifications: createNotificationService(AsyncStorage),
		...createAccountServices(),
		...mediaServices,
	};
}
