import { Platform } from "react-native";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { buildRequest } from "./buildRequest";

jest.mock("expo-notifications", () => jest.requireActual("@dev/testing/fakeExpoNotifications"));

function buildTrigger(kind: string, fireAt: Date) {
	const payload = { kind, url: "whittle://home", sessionIds: [] };
	return buildRequest({ id: "id", fireAt, title: "Title", body: "Body", payload }).trigger;
}

beforeEach(() => {
	setTimeZone("Europe/Lisbon");
	jest.useFakeTimers({ now: new Date("2027-06-01T20:00") });
});

test("a reminder is a wall-clock time without a zone on iOS, and an instant on Android", () => {
	expect(buildTrigger("reminder", new Date("2027-06-02T07:15"))).toEqual(
		Platform.select({
			ios: { type: "calendar", year: 2027, month: 6, day: 2, hour: 7, minute: 15 },
			android: { type: "date", date: new Date("2027-06-02T06:15Z"), channelId: "reminder" },
		}),
	);
});

test("a countdown's end is an instant", () => {
	const fireAt = new Date("2027-06-01T20:24:30");

	expect(buildTrigger("countdown", fireAt)).toEqual({
		type: "date",
		date: fireAt,
		channelId: "countdown",
	});
});

test("a notification that is due is delivered immediately", () => {
	expect(buildTrigger("countdown", new Date())).toEqual({ channelId: "countdown" });
});
