import NetInfo from "@react-native-community/netinfo";
import * as SecureStore from "expo-secure-store";
import { createNanoEvents } from "nanoevents";
import type { AccountServices } from "@/services/account";
import { createHttpApi } from "@/services/api/createHttpApi";

/** The background task needs the token while the phone is locked. A backup never includes it. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createAccountServices(): AccountServices {
	const apiUrl = process.env.EXPO_PUBLIC_API_URL;
	if (!apiUrl) {
		throw new Error(
			"EXPO_PUBLIC_API_URL must be set to the server's address when the app is bundled",
		);
	}
	// By default NetInfo polls a third-party address on iOS. Only the link state is needed here.
	NetInfo.configure({ reachabilityShouldRun: () => false });

	const emitter = createNanoEvents<{ reconnect: () => void }>();
	NetInfo.addEventListener(({ isConnected }) => {
		if (isConnected) {
			emitter.emit("reconnect");
		}
	});

	return {
		api: createHttpApi(apiUrl.replace(/\/$/, "")),
		secureStorage: {
			getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
			setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
			removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
		},
		subscribeToReconnect: (listener) => emitter.on("reconnect", listener),
	};
}
