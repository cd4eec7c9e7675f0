import { createFakeLifecycle } from "@dev/fakes/createFakeLifecycle";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import FakeDateTimeField from "@dev/fakes/FakeDateTimeField";
import { buildId } from "./builders";

export function createTestServices() {
	return {
		storage: createFakeStorage(),
		lifecycle: createFakeLifecycle(),
		getNow: () => new Date(),
		createId: () => buildId(),
		requestConfirmation: jest.fn().mockResolvedValue(true),
		playHaptic: jest.fn(),
		DateTimeField: FakeDateTimeField,
	};
}

export type TestServices = ReturnType<typeof createTestServices>;
