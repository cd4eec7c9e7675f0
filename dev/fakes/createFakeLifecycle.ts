import { createNanoEvents } from "nanoevents";
import type { Lifecycle } from "@/services/system";

export type FakeLifecycle = Lifecycle & { enterForeground: () => void };

export function createFakeLifecycle(): FakeLifecycle {
	const emitter = createNanoEvents<{ foreground: () => void }>();
	return {
		subscribeToForeground: (listener) => emitter.on("foreground", listener),
		enterForeground: () => emitter.emit("foreground"),
		isInForeground: () => true,
		getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
		reloadApp: async () => {},
		openSystemSettings: async () => {},
	};
}
