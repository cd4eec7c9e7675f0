import { createNanoEvents } from "nanoevents";
import type { Lifecycle } from "@/services/system";

export type FakeLifecycle = Lifecycle & { enterForeground: () => void };

export function createFakeLifecycle(): FakeLifecycle {
	const emitter = createNanoEvents<{ foreground: () => void }>();
	const launchTimeZone = getTimeZone();
	return {
		subscribeToForeground: (listener) => emitter.on("foreground", listener),
		enterForeground: () => emitter.emit("foreground"),
		isInForeground: () => true,
		hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
		reloadApp: async () => {},
		openSystemSettings: async () => {},
		openWebPage: async () => {},
		getAppVersion: () => "1.2.3 (4)",
	};
}

function getTimeZone(): string {
	return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
