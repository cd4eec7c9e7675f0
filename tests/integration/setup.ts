import { startTestServer } from "@dev/testing/server/startTestServer";

// These tests run the app's runtime without its screens.
jest.mock("react-native", () => ({}));

beforeAll(async () => {
	globalThis.server = await startTestServer();
});

afterAll(() => globalThis.server?.stop());
