import * as Linking from "expo-linking";
import { AppState } from "react-native";
import { subscribeToUrls } from "./subscribeToUrls";

jest.mock("expo-linking", () => ({
	addEventListener: jest.fn(),
	clearInitialURL: jest.fn(),
	getLinkingURL: jest.fn(),
}));

function setNativeUrl(url) {
	Linking.getLinkingURL.mockReturnValue(url);
	Linking.clearInitialURL.mockImplementation(() => Linking.getLinkingURL.mockReturnValue(null));
}

function enterForeground() {
	AppState.addEventListener.mock.lastCall[1]("active");
}

test("the launch URL is reported once", () => {
	const listener = jest.fn();
	setNativeUrl("whittle://camera");

	subscribeToUrls(listener);
	enterForeground();

	expect(listener.mock.calls).toEqual([["whittle://camera"]]);
});

test("a link that arrives as an event is not reported again on foreground", () => {
	const listener = jest.fn();
	setNativeUrl(null);
	subscribeToUrls(listener);
	const [, emitUrlEvent] = Linking.addEventListener.mock.lastCall;

	setNativeUrl("whittle://camera");
	emitUrlEvent({ url: "whittle://camera" });
	enterForeground();

	expect(listener.mock.calls).toEqual([["whittle://camera"]]);
});

test("a link that opens the app after a headless start is reported", () => {
	const listener = jest.fn();
	setNativeUrl(null);
	subscribeToUrls(listener);

	setNativeUrl("whittle://camera");
	enterForeground();

	expect(listener.mock.calls).toEqual([["whittle://camera"]]);
});
