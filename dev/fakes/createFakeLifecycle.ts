import type { Lifecycle } from "@/services/system";
import { createEmitter } from "@/utils/createEmitter";

export type FakeLifecycle = Lifecycle & { enterForeground: () => void };

export function createFakeLifecycle(): FakeLifecycle {
	const foreground = createEmitter();
	return {
		subscribeToForeground: foreground.subscribe,
		enterForeground: foreground.emit,
		isInForeground: () => true,
		getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
		reloadApp: async () => {},
		openSystemSettings: async () => {},
	};
}
