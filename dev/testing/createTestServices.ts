import { createNanoEvents } from "nanoevents";
import { createFakeAmbientOutput } from "@dev/fakes/createFakeAmbientOutput";
import { createFakeLifecycle } from "@dev/fakes/createFakeLifecycle";
import { createFakeNotifications } from "@dev/fakes/createFakeNotifications";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import { createFakeWidget } from "@dev/fakes/createFakeWidget";
import FakeDateTimeField from "@dev/fakes/FakeDateTimeField";
import { buildId } from "./builders";
import { createOfflineApi } from "./createOfflineApi";
import { createTestMediaServices } from "./createTestMediaServices";
import { reportError } from "./reportedErrors";

/** With `previous`, the services start from a copy of what that launch left on the disk. */
export function createTestServices(previous?) {
	const emitter = createNanoEvents<{ url: (url: string) => void; reconnect: () => void }>();
	return {
		...createTestMediaServices(new Map(previous?.blobs)),
		storage: createFakeStorage(previous?.storage.values),
		lifecycle: createFakeLifecycle(),
		getNow: () => new Date(),
		createId: () => buildId(),
		reportError,
		requestConfirmation: jest.fn().mockResolvedValue(true),
		shareCsvFile: jest.fn().mockResolvedValue(undefined),
		playHaptic: jest.fn(),
		setAppearance: jest.fn(),
		subscribeToUrls: (listener) => emitter.on("url", listener),
		openUrl: (url) => emitter.emit("url", url),
		DateTimeField: FakeDateTimeField,
		api: createOfflineApi(),
		ambientOutput: createFakeAmbientOutput(),
		widget: createFakeWidget(),
		notifications: createFakeNotifications(),
		secureStorage: createFakeStorage(previous?.secureStorage.values),
		subscribeToReconnect: (listener) => emitter.on("reconnect", listener),
		emitReconnect: () => emitter.emit("reconnect"),
	};
}

export type TestServices = ReturnType<typeof createTestServices>;
