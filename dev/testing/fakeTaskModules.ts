import { DeviceEventEmitter } from "react-native";

// Replaces the native modules of expo-task-manager and expo-background-task, so it must be imported
// before either library.

const EXECUTE_EVENT = "TaskManager.executeTask";
const AVAILABLE_STATUS = 2;

/** The options of each task that the system has registered, by task name. */
export const registeredTasks = new Map();

const taskManagerModule = {
	addListener: () => {},
	removeListeners: () => {},
	EVENT_NAME: EXECUTE_EVENT,
	isTaskRegisteredAsync: async (taskName) => registeredTasks.has(taskName),
	notifyTaskFinishedAsync: jest.fn(),
};

export const backgroundTaskModule = {
	getStatusAsync: async () => AVAILABLE_STATUS,
	registerTaskAsync: jest.fn(async (taskName, options) => {
		registeredTasks.set(taskName, options);
	}),
};

/** Starts a task as the system does, and resolves to the result that the app reports. */
export function executeTask(taskName: string) {
	return new Promise((resolve) => {
		taskManagerModule.notifyTaskFinishedAsync.mockImplementationOnce((_taskName, { result }) =>
			resolve(result),
		);
		DeviceEventEmitter.emit(EXECUTE_EVENT, { executionInfo: { eventId: "event", taskName } });
	});
}

globalThis.expo.modules.ExpoTaskManager = taskManagerModule;
globalThis.expo.modules.ExpoBackgroundTask = backgroundTaskModule;
// Under jest-expo the library detects Expo Go, and warns that it runs no background tasks.
jest.mock("expo", () => ({ ...jest.requireActual("expo"), isRunningInExpoGo: () => false }));

beforeEach(() => registeredTasks.clear());
