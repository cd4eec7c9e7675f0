import AsyncStorage from "@react-native-async-storage/async-storage";
import { v4 as createUuidV4 } from "uuid";
import { createAmbientOutput } from "@/device/audio/createAmbientOutput";
import { lifecycle } from "@/device/lifecycle";
import { reportError } from "@/device/reportError";
import { createHttpApi } from "@/services/api/createHttpApi";
import type { Services } from "@/services/services";
import { createFakeNotifications } from "@dev/fakes/createFakeNotifications";
import { createFakeWidget } from "@dev/fakes/createFakeWidget";
import packageJson from "../../../package.json";
import BrowserDateTimeField from "./BrowserDateTimeField";
import { createBrowserMediaServices, downloadUri } from "./createBrowserMediaServices";
import { subscribeToHashUrls } from "./subscribeToHashUrls";

export async function createPreviewServices(): Promise<Services> {
	return {
		...(await createBrowserMediaServices()),
		storage: AsyncStorage,
		lifecycle: {
			...lifecycle,
			openSystemSettings: async () => window.alert("A phone opens its system settings here."),
			getAppVersion: () => packageJson.version,
		},
		getNow: () => new Date(),
		createId: () => createUuidV4(),
		reportError,
		requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
		shareCsvFile: async (fileName, text) =>
			downloadUri(URL.createObjectURL(new Blob([text])), fileName),
		playHaptic: () => {},
		setAppearance: () => {},
		subscribeToUrls: subscribeToHashUrls,
		DateTimeField: BrowserDateTimeField,
		api: createHttpApi(
			`http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
		),
		ambientOutput: createAmbientOutput(),
		widget: createFakeWidget(),
		notifications: createFakeNotifications(),
		secureStorage: AsyncStorage,
		subscribeToReconnect(listener) {
			window.addEventListener("online", listener);
			return () => window.removeEventListener("online", listener);
		},
	};
}
