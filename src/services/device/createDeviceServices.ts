import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { Services } from "../services";
import DateTimeField from "./DateTimeField";
import { lifecycle } from "./lifecycle";
import { requestConfirmation } from "./requestConfirmation";

export function createDeviceServices(): Services {
	return {
		storage: AsyncStorage,
		lifecycle,
		getNow: () => new Date(),
		createId: randomUUID,
		requestConfirmation,
		playHaptic: () => void impactAsync(ImpactFeedbackStyle.Light),
		DateTimeField,
	};
}
