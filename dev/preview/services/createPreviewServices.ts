import AsyncStorage from "@react-native-async-storage/async-storage";
import { v4 as createUuidV4 } from "uuid";
import { lifecycle } from "@/services/device/lifecycle";
import type { Services } from "@/services/services";
import BrowserDateTimeField from "./BrowserDateTimeField";

export function createPreviewServices(): Services {
	return {
		storage: AsyncStorage,
		lifecycle: {
			...lifecycle,
			openSystemSettings: async () => window.alert("A phone opens its system settings here."),
		},
		getNow: () => new Date(),
		createId: () => createUuidV4(),
		requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
		playHaptic: () => {},
		DateTimeField: BrowserDateTimeField,
	};
}
